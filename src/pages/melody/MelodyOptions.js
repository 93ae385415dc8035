import {memo, useMemo} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {Column, WrappingRow} from '~/components/basics/Layout';
import {Caption} from '~/components/basics/Text';
import {HarmonyControls} from '~/components/harmony/HarmonyControls';
import {LengthStepper, TempoStepper} from '~/components/harmony/Steppers';
import {BAR_RANGE} from '~/music/limits';

export const MelodyOptions = memo(function MelodyOptions(props) {
  const {tempo, bars, fewestBars, setBars, setTempo, setHarmony, ...harmony} = props;
  const {t} = useTranslation();
  const range = useMemo(() => ({...BAR_RANGE, min: fewestBars}), [fewestBars]);
  return (
    <>
      <Column>
        <WrappingRow>
          <Length value={bars} range={range} onChange={setBars} />
          <Tempo value={tempo} onChange={setTempo} />
        </WrappingRow>
        {bars === fewestBars && bars > BAR_RANGE.min && (
          <Caption>{t('melody.lastBarInUse', {bar: bars})}</Caption>
        )}
      </Column>
      <HarmonyControls value={harmony} onChange={setHarmony} />
    </>
  );
});

const Length = styled(LengthStepper)`
  flex-grow: 1;
`;

const Tempo = styled(TempoStepper)`
  flex-grow: 1;
`;
