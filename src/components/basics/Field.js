import styled from 'styled-components/native';
import {Caption} from './Text';

export function Field({label, children, style}) {
  return (
    <Frame style={style}>
      {label ? <Caption>{label}</Caption> : null}
      {children}
    </Frame>
  );
}

const Frame = styled.View`
  gap: 6px;
`;
