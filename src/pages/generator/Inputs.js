import {memo, useCallback} from 'react';
import styled from 'styled-components/native';
import {space} from '~/common/theme';
import {Column, Row} from '~/components/basics/Layout';
import {HarmonyControls} from '~/components/harmony/HarmonyControls';
import {KeyPicker} from '~/components/harmony/KeyPicker';
import {LengthStepper, TempoStepper} from '~/components/harmony/Steppers';

const HALF = {flex: 1};

export const Inputs = memo(function Inputs({inputs, onChange, inTwoColumns}) {
  const changeLength = useCallback(bars => onChange({bars}), [onChange]);
  const changeTempo = useCallback(tempo => onChange({tempo}), [onChange]);
  const half = inTwoColumns ? HALF : undefined;
  return (
    <Frame $inTwoColumns={inTwoColumns}>
      <Column style={half}>
        <KeyPicker value={inputs} onChange={onChange} />
        <Row>
          <LengthStepper style={HALF} value={inputs.bars} onChange={changeLength} />
          <TempoStepper style={HALF} value={inputs.tempo} onChange={changeTempo} />
        </Row>
      </Column>
      <Column style={half}>
        <HarmonyControls value={inputs} onChange={onChange} />
      </Column>
    </Frame>
  );
});

const Frame = styled.View`
  flex-direction: ${props => (props.$inTwoColumns ? 'row' : 'column')};
  row-gap: ${space.gap}px;
  column-gap: ${space.gutter}px;
`;
