import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {colors} from '~/common/theme';

export const Icon = memo(function Icon({icon, size = 16, color = colors.text}) {
  return <FontAwesomeIcon icon={icon} size={size} color={color} />;
});
