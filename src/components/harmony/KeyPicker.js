import {memo, useCallback} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {pitchClassName} from '~/music/theory/key';
import {MODE_NAMES} from '~/music/theory/modes';
import {PITCH_CLASSES, withAccidentalSigns} from '~/music/theory/pitch';
import {Choice} from '../basics/Choice';
import {Column} from '../basics/Layout';

const EVERYDAY_NAMES = {ionian: 'major', aeolian: 'minor'};

// `onChange` gets the changed one of {tonic, spellFlats, mode}.
export const KeyPicker = ({value: {tonic, spellFlats, mode}, onChange}) => (
  <Pickers {...{tonic, spellFlats, mode, onChange}} />
);

const Pickers = memo(function Pickers({tonic, spellFlats, mode, onChange}) {
  const {t} = useTranslation();
  const {textScale} = useScreenSize();
  const pickTonic = useCallback(picked => onChange({tonic: picked}), [onChange]);
  const pickSpelling = useCallback(picked => onChange({spellFlats: picked}), [onChange]);
  const pickMode = useCallback(picked => onChange({mode: picked}), [onChange]);
  return (
    <Column>
      <TonicRow>
        <Tonics
          symbols
          label={t('music.tonic')}
          columns={6}
          options={PITCH_CLASSES.map(pitch => ({
            value: pitch,
            text: withAccidentalSigns(pitchClassName(pitch, spellFlats)),
          }))}
          value={tonic}
          onChange={pickTonic}
        />
        <Spellings
          symbols
          quiet
          $textScale={textScale}
          label={t('music.spelling')}
          columns={1}
          options={[
            {value: false, text: '♯', label: t('music.sharps')},
            {value: true, text: '♭', label: t('music.flats')},
          ]}
          value={spellFlats}
          onChange={pickSpelling}
        />
      </TonicRow>
      <Choice
        label={t('music.mode')}
        options={MODE_NAMES.map(name => ({
          value: name,
          text: t(`music.modes.${name}`),
          note: EVERYDAY_NAMES[name] && t(`music.${EVERYDAY_NAMES[name]}`),
        }))}
        value={mode}
        onChange={pickMode}
      />
    </Column>
  );
});

const TonicRow = styled.View`
  flex-direction: row;
  gap: ${space.gap}px;
`;

const Tonics = styled(Choice)`
  flex: 1;
`;

const Spellings = styled(Choice)`
  width: ${props => 50 * props.$textScale}px;
`;
