import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {space} from '~/common/theme';
import {useLatestCallback} from '~/common/useLatestCallback';
import {useScreenSize} from '~/common/useScreenSize';
import {chordsOnRoot, paletteGroups} from '~/music/editing/paletteGroups';
import {rankChoices} from '~/music/generation/suggestChords';
import {chordSymbol, describeChord, spellLoneNote} from '~/music/theory/describe';
import {PITCH_CLASSES, withAccidentalSigns} from '~/music/theory/pitch';
import {Button} from '../basics/Button';
import {Choice} from '../basics/Choice';
import {Row} from '../basics/Layout';
import {Sheet} from '../basics/Sheet';
import {Caption, Strong} from '../basics/Text';
import {BEST_FIT_LEGEND_ID, PaletteChord, Star} from './PaletteChord';

const BEST_FITS = 5;
const SHEET_WIDTH = 1040;
const GROUP_NAME_WIDTH = 112;
const CHIP_GAP = 6;
const NARROWEST_CHIP = 78;

const idOf = chord => `${chord.root} ${chord.quality}`;

function useChipWidth() {
  const {width, gutter, isPhone} = useScreenSize();
  const room = Math.min(width, SHEET_WIDTH) - 2 * gutter - (isPhone ? 0 : GROUP_NAME_WIDTH);
  // The margin leaves room for a desktop browser's scrollbar.
  const usable = room - space.phoneGutter + CHIP_GAP;
  return Math.floor(usable / Math.floor(usable / (NARROWEST_CHIP + CHIP_GAP))) - CHIP_GAP;
}

// The sheet shows at once, and its groups follow in pairs, a frame apart, while it slides in.
function useGrowingCount(total) {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= total) return undefined;
    const frame = requestAnimationFrame(() => setCount(count + 2));
    return () => cancelAnimationFrame(frame);
  }, [count, total]);
  return count;
}

// Chooses the chord for slot `index`; the slot after the last chord appends.
// `onHear` and `onCommit` get {root, quality, bass, source}.
export function Palette({project, index, symbolStyle, clearTop, onHear, onCommit, onClose}) {
  const {t} = useTranslation();
  const {isPhone} = useScreenSize();
  const current = project.chords[index];
  const next = project.chords[index + 1];

  const [picked, setPicked] = useState(current);
  // Undefined until the user sets it: the old chord's bass does not carry over to a new one.
  const [chosenBass, setChosenBass] = useState(undefined);
  const [root, setRoot] = useState(current?.root ?? project.tonic);

  const hear = chord => {
    setPicked(chord);
    onHear(chord);
  };
  const pickFrom = source => chord =>
    hear({root: chord.root, quality: chord.quality, bass: chosenBass ?? null, source});
  const pickListed = useLatestCallback(pickFrom('palette'));
  const pickAny = useLatestCallback(pickFrom('manual'));
  const pickBass = useLatestCallback(bass => {
    setChosenBass(bass);
    if (picked) hear({...picked, bass, source: 'manual'});
  });

  const groups = useMemo(() => paletteGroups(project), [project]);
  const onRoot = useMemo(() => chordsOnRoot(project, root, next), [next, project, root]);
  const bestFits = useMemo(() => {
    const listed = new Map(groups.flatMap(({chords}) => chords).map(chord => [idOf(chord), chord]));
    return rankChoices(project, index, [...listed.values()]).slice(0, BEST_FITS);
  }, [groups, index, project]);

  const chipWidth = useChipWidth();
  const chips = (chords, onPick) => (
    <Chips>
      {chords.map(chord => (
        <PaletteChord
          key={idOf(chord)}
          {...{chord, symbolStyle, onPick}}
          width={chipWidth}
          isPicked={Boolean(picked) && idOf(picked) === idOf(chord)}
          bestFitHint={bestFits.includes(chord) ? t('editor.bestFit') : undefined}
        />
      ))}
    </Chips>
  );
  const group = (name, content) => (
    <Group key={name} role="group" aria-label={t(`editor.groups.${name}`)} $isPhone={isPhone}>
      <GroupName $isPhone={isPhone}>{t(`editor.groups.${name}`)}</GroupName>
      <GroupContent $isPhone={isPhone}>{content}</GroupContent>
    </Group>
  );
  const noteOptions = labelKey =>
    PITCH_CLASSES.map(pitch => {
      const text = withAccidentalSigns(spellLoneNote(project, pitch));
      return {value: pitch, text, label: t(labelKey, {note: text})};
    });

  const sections = [
    ...groups.map(({name, chords}) => group(name, chips(chords, pickListed))),
    group(
      'any',
      <>
        <Choice
          symbols
          hideLabel
          label={t('editor.root')}
          columns={isPhone ? 6 : undefined}
          options={noteOptions('editor.rootNote')}
          value={root}
          onChange={setRoot}
        />
        {chips(onRoot, pickAny)}
      </>,
    ),
    group(
      'bass',
      <Choice
        symbols
        hideLabel
        label={t('editor.groups.bass')}
        options={[{value: null, text: t('editor.rootInBass')}, ...noteOptions('editor.bassNote')]}
        value={picked ? picked.bass : (chosenBass ?? null)}
        onChange={pickBass}
      />,
    ),
  ];
  const shownCount = useGrowingCount(sections.length);
  const pickedSymbol =
    picked && chordSymbol(describeChord(project, picked, next).spelling, symbolStyle);
  const title = current ? t('editor.chordNumber', {number: index + 1}) : t('editor.newChord');

  return (
    <Sheet
      title={title}
      detail={pickedSymbol}
      height={700}
      maxWidth={SHEET_WIDTH}
      clearTop={clearTop}
      onClose={onClose}
      action={
        <Button
          label={t(current ? 'editor.replace' : 'editor.add')}
          disabled={!picked}
          onPress={() => onCommit(picked)}
        />
      }>
      <Legend>
        <Star aria-hidden allowFontScaling={false}>
          ★
        </Star>
        <Caption id={BEST_FIT_LEGEND_ID}>{t('editor.bestFit')}</Caption>
      </Legend>
      {sections.slice(0, shownCount)}
    </Sheet>
  );
}

const Legend = styled(Row)`
  gap: 6px;
  margin-bottom: -4px;
`;

const Group = styled.View`
  flex-direction: ${props => (props.$isPhone ? 'column' : 'row')};
  row-gap: ${space.tight}px;
`;

const GroupName = styled(Strong)`
  ${props => (props.$isPhone ? '' : `width: ${GROUP_NAME_WIDTH}px; padding: 8px 8px 0 0;`)}
`;

const GroupContent = styled.View`
  ${props => (props.$isPhone ? '' : 'flex: 1;')}
  gap: ${CHIP_GAP}px;
`;

const Chips = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${CHIP_GAP}px;
`;
