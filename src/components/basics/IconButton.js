import {memo} from 'react';
import styled from 'styled-components/native';
import {sizes} from '~/common/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const IconButton = memo(function IconButton({icon, color, iconSize = 18, ...rest}) {
  return (
    <Circle {...rest}>
      <Icon icon={icon} size={iconSize} color={color} />
    </Circle>
  );
});

const Circle = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${sizes.touch}px;
  height: ${sizes.touch}px;
  border-radius: ${sizes.touch}px;
`;
