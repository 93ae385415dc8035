import {memo, startTransition, useEffect, useMemo, useState} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {chordsOnRoot, paletteGroups} from '~/music/editing/paletteGroups';
import {rankChoices} from '~/music/generation/suggestChords';
import {spellLoneNote} from '~/music/theory/describe';
import {PITCH_CLASSES, withAccidentalSigns} from '~/music/theory/pitch';
import {Choice} from '../basics/Choice';
import {Strong} from '../basics/Text';
import {PaletteChord} from './PaletteChord';
import {CHIP_GAP, usePaletteLayout} from './usePaletteLayout';

const BEST_FITS = 5;
// How many groups exist after each step.
const GROWTH = [2, 5, Infinity];

const idOf = chord => `${chord.root} ${chord.quality}`;

// The groups arrive a few at a time, so the first are there to tap at once.
export function PaletteGroups({project, index, symbolStyle, picked, bass, actions}) {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step < GROWTH.length - 1) startTransition(() => setStep(step + 1));
  }, [step]);

  const layout = usePaletteLayout();
  const groups = useMemo(() => paletteGroups(project), [project]);
  const bestFits = useMemo(() => {
    const listed = new Map(groups.flatMap(({chords}) => chords).map(chord => [idOf(chord), chord]));
    return rankChoices(project, index, [...listed.values()]).slice(0, BEST_FITS);
  }, [groups, index, project]);
  const pickedId = picked && idOf(picked);

  return [
    ...groups.map(({name, chords}) => (
      <ListedGroup
        key={name}
        {...{name, chords, layout, symbolStyle, bestFits}}
        pickedId={chords.map(idOf).find(id => id === pickedId)}
        onPick={actions.pickListed}
      />
    )),
    <Group key="any" name="any" layout={layout}>
      <AnyChord {...{project, index, layout, symbolStyle, pickedId}} onPick={actions.pickAny} />
    </Group>,
    <Group key="bass" name="bass" layout={layout}>
      <Bass project={project} value={bass} onChange={actions.pickBass} />
    </Group>,
  ].slice(0, GROWTH[step]);
}

const ListedGroup = memo(function ListedGroup({name, ...chords}) {
  return (
    <Group name={name} layout={chords.layout}>
      <Chords {...chords} />
    </Group>
  );
});

function Group({name, layout: {nameWidth}, children}) {
  const {t} = useTranslation();
  const title = t(`editor.groups.${name}`);
  return (
    <Section role="group" aria-label={title} $isBeside={nameWidth > 0}>
      <Strong style={nameWidth > 0 && [BESIDE, {width: nameWidth}]}>{title}</Strong>
      <Members $isBeside={nameWidth > 0}>{children}</Members>
    </Section>
  );
}

const Chords = memo(function Chords({chords, bestFits, pickedId, ...shared}) {
  const {t} = useTranslation();
  return (
    <Chips>
      {chords.map(chord => (
        <PaletteChord
          key={idOf(chord)}
          {...shared}
          chord={chord}
          isPicked={pickedId === idOf(chord)}
          bestFitHint={bestFits?.includes(chord) ? t('editor.bestFit') : undefined}
        />
      ))}
    </Chips>
  );
});

function useNoteOptions(project, labelKey) {
  const {t} = useTranslation();
  return useMemo(
    () =>
      PITCH_CLASSES.map(pitch => {
        const text = withAccidentalSigns(spellLoneNote(project, pitch));
        return {value: pitch, text, label: t(labelKey, {note: text})};
      }),
    [labelKey, project, t],
  );
}

function AnyChord({project, index, ...shared}) {
  const {t} = useTranslation();
  const {isPhone} = useScreenSize();
  const [root, setRoot] = useState(project.chords[index]?.root ?? project.tonic);
  const chords = useMemo(
    () => chordsOnRoot(project, root, project.chords[index + 1]),
    [index, project, root],
  );
  return (
    <>
      <Choice
        symbols
        hideLabel
        label={t('editor.root')}
        columns={isPhone ? 6 : undefined}
        options={useNoteOptions(project, 'editor.rootNote')}
        value={root}
        onChange={setRoot}
      />
      <Chords {...shared} chords={chords} />
    </>
  );
}

const Bass = memo(function Bass({project, ...choice}) {
  const {t} = useTranslation();
  const notes = useNoteOptions(project, 'editor.bassNote');
  return (
    <Choice
      symbols
      hideLabel
      label={t('editor.groups.bass')}
      options={[{value: null, text: t('editor.rootInBass')}, ...notes]}
      {...choice}
    />
  );
});

const BESIDE = {paddingTop: space.tight, paddingRight: space.tight};

const Section = styled.View`
  flex-direction: ${props => (props.$isBeside ? 'row' : 'column')};
  row-gap: ${space.tight}px;
`;

const Members = styled.View`
  ${props => props.$isBeside && 'flex: 1;'}
  gap: ${CHIP_GAP}px;
`;

const Chips = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${CHIP_GAP}px;
`;
