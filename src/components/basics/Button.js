import {memo} from 'react';
import styled from 'styled-components/native';
import {colors, radii, sizes, space} from '~/common/theme';
import {Icon} from './Icon';
import {Strong} from './Text';
import {Touchable} from './Touchable';

const LOOKS = {
  solid: {ground: colors.primaryStrong, ink: colors.onPrimary},
  soft: {ground: colors.primarySoft, ink: colors.primaryDeep},
  plain: {ground: 'transparent', ink: colors.primaryStrong},
  danger: {ground: colors.danger, ink: colors.onPrimary},
};

export const Button = memo(function Button({label, icon, look = 'solid', ...rest}) {
  const {ground, ink} = LOOKS[look];
  return (
    <Frame label={label} $ground={ground} {...rest}>
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Label $ink={ink}>{label}</Label>
    </Frame>
  );
});

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.tight}px;
  min-height: ${sizes.touch}px;
  padding: 4px 18px;
  border-radius: ${radii.control}px;
  background-color: ${props => props.$ground};
`;

const Label = styled(Strong)`
  flex-shrink: 1;
  text-align: center;
  color: ${props => props.$ink};
`;
