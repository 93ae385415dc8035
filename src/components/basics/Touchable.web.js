import {unstable_createElement as createElement} from 'react-native-web';
import {pressOnLift} from './pressOnLift';
import './Touchable.css';

pressOnLift();

// In a browser Pressable renders again on every hover, focus, press and release, all before the
// click. Here the style sheet shows those states.
export function Touchable({label, role = 'button', disabled = false, onPress, ...rest}) {
  const {accessibilityHint, accessibilityState, ...forBrowser} = rest;
  return createElement('button', {
    role,
    'aria-label': label,
    'aria-disabled': disabled,
    onClick: onPress,
    ...forBrowser,
  });
}
