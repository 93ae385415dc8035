import {Pressable} from 'react-native';

const PRESSED = {opacity: 0.5};
const DISABLED = {opacity: 0.35};

// Everything tappable is built on this, so that it has a role, a label and a pressed look.
export function Touchable({label, role = 'button', disabled = false, style, ...rest}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...rest}
    />
  );
}
