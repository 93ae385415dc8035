import {View} from 'react-native';
import {pressOnLift} from './pressOnLift';
import './Touchable.css';

pressOnLift();

const MARK = {touchable: ''};

// In a browser Pressable renders again on every hover, focus, press and release, all before the
// click. Here the style sheet shows those states.
export function Touchable({label, role = 'button', disabled = false, onPress, ...rest}) {
  // A button hears these keys by itself.
  const pressByKey = event => {
    if (role === 'button' || (event.key !== 'Enter' && event.key !== ' ')) return;
    event.preventDefault();
    event.currentTarget.click();
  };
  return (
    <View
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      dataSet={MARK}
      onClick={disabled ? undefined : onPress}
      onKeyDown={pressByKey}
      {...rest}
    />
  );
}
