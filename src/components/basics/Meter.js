import styled from 'styled-components/native';
import {colors} from '~/common/theme';

// A bar filled to `percent`.
export function Meter({percent, height, ...rest}) {
  return (
    <Track $height={height} {...rest}>
      <Level $height={height} style={{width: `${percent}%`}} />
    </Track>
  );
}

const Track = styled.View`
  height: ${props => props.$height}px;
  border-radius: ${props => props.$height / 2}px;
  background-color: ${colors.line};
`;

const Level = styled(Track)`
  background-color: ${colors.primary};
`;
