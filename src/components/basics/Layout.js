import styled from 'styled-components/native';
import {colors, radii, space} from '~/common/theme';

// Hides a view more cheaply than taking it down, which can then wait.
export const OFF_SCREEN = {transform: [{translateX: -10000}]};

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space.gap}px;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const Column = styled.View`
  gap: ${space.gap}px;
`;

export const Fill = styled.View`
  flex: 1;
`;

export const Panel = styled.View`
  padding: ${space.phoneGutter}px;
  border-radius: ${radii.panel}px;
  background-color: ${colors.card};
`;
