import {useState} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {useStableActions} from '~/common/useLatestCallback';
import {chordSymbol, describeChord} from '~/music/theory/describe';
import {Button} from '../basics/Button';
import {Row} from '../basics/Layout';
import {Sheet} from '../basics/Sheet';
import {Caption} from '../basics/Text';
import {BEST_FIT_LEGEND_ID, Star} from './PaletteChord';
import {PaletteGroups} from './PaletteGroups';
import {PALETTE_WIDTH} from './usePaletteLayout';

// Chooses the chord for slot `index`; the slot after the last chord appends.
// `onHear` and `onCommit` get {root, quality, bass, source}.
export function Palette({project, index, symbolStyle, clearTop, onHear, onCommit, onClose}) {
  const {t} = useTranslation();
  const current = project.chords[index];
  const next = project.chords[index + 1];

  const [picked, setPicked] = useState(current);
  // Null until the user sets it: the old chord's bass does not carry over to a new one.
  const [chosenBass, setChosenBass] = useState(null);

  const hear = chord => {
    setPicked(chord);
    onHear(chord);
  };
  const pick = ({root, quality}, source) => hear({root, quality, bass: chosenBass, source});
  const actions = useStableActions({
    pickListed: chord => pick(chord, 'palette'),
    pickAny: chord => pick(chord, 'manual'),
    pickBass(bass) {
      setChosenBass(bass);
      if (picked) hear({...picked, bass, source: 'manual'});
    },
    commit: () => onCommit(picked),
  });

  return (
    <Sheet
      title={current ? t('editor.chordNumber', {number: index + 1}) : t('editor.newChord')}
      detail={picked && chordSymbol(describeChord(project, picked, next).spelling, symbolStyle)}
      height={800}
      maxWidth={PALETTE_WIDTH}
      clearTop={clearTop}
      onClose={onClose}
      action={
        <Button
          label={t(current ? 'editor.replace' : 'editor.add')}
          disabled={!picked}
          onPress={actions.commit}
        />
      }>
      <Legend>
        <Star aria-hidden allowFontScaling={false}>
          ★
        </Star>
        <LegendText id={BEST_FIT_LEGEND_ID}>{t('editor.bestFit')}</LegendText>
      </Legend>
      <PaletteGroups
        {...{project, index, symbolStyle, picked, actions}}
        bass={picked ? picked.bass : chosenBass}
      />
    </Sheet>
  );
}

const Legend = styled(Row)`
  gap: 6px;
  margin-bottom: -4px;
`;

const LegendText = styled(Caption)`
  flex: 1;
`;
