import {useCallback, useMemo} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {space} from '~/common/theme';
import {BAND_TOPS, BORROWING_BAND, tensionBand} from '~/music/generation/colours';
import {Choice} from '../basics/Choice';
import {Column, Row, WrappingRow} from '../basics/Layout';
import {Dial} from '../dial/Dial';
import {VoicingChoice} from './VoicingChoice';

const BRIGHTNESS_MARKS = [35, 65];
const CHORDS_PER_BAR = [1, 2].map(count => ({value: count, text: String(count)}));

function brightnessLevel(brightness, borrows) {
  if (brightness < BRIGHTNESS_MARKS[0]) return borrows ? 'darkBorrowing' : 'dark';
  if (brightness > BRIGHTNESS_MARKS[1]) return borrows ? 'brightBorrowing' : 'bright';
  return 'even';
}

// `onChange` gets the changed one of {chordsPerBar, voicing, brightness, tension}.
export function HarmonyControls({value, onChange}) {
  const {t} = useTranslation();
  const change = useMemo(
    () => ({
      chordsPerBar: chordsPerBar => onChange({chordsPerBar}),
      voicing: voicing => onChange({voicing}),
      brightness: brightness => onChange({brightness}),
      tension: tension => onChange({tension}),
    }),
    [onChange],
  );
  const borrows = tensionBand(value.tension) >= BORROWING_BAND;
  const describeBrightness = useCallback(
    brightness => t(`music.brightnessLevels.${brightnessLevel(brightness, borrows)}`),
    [borrows, t],
  );
  const describeTension = useCallback(
    tension => t(`music.tensionLevels.${tensionBand(tension)}`),
    [t],
  );

  return (
    <Column>
      <WrappingRow>
        <Choice
          label={t('music.chordsPerBar')}
          options={CHORDS_PER_BAR}
          value={value.chordsPerBar}
          onChange={change.chordsPerBar}
        />
        <Voicings value={value.voicing} onChange={change.voicing} />
      </WrappingRow>
      <Dials>
        <Dial
          label={t('music.brightness')}
          value={value.brightness}
          marks={BRIGHTNESS_MARKS}
          describe={describeBrightness}
          onChange={change.brightness}
        />
        <Dial
          label={t('music.tension')}
          value={value.tension}
          marks={BAND_TOPS}
          describe={describeTension}
          onChange={change.tension}
        />
      </Dials>
    </Column>
  );
}

const Voicings = styled(VoicingChoice)`
  flex-grow: 1;
  max-width: 100%;
`;

const Dials = styled(Row)`
  align-items: flex-start;
  margin-top: ${space.tight}px;
`;
