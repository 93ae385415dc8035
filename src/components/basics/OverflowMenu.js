import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {withProgressAtFirst} from '~/common/progress';
import {moveFocus} from './focus';
import {IconButton} from './IconButton';
import {OpenMenu} from './OpenMenu';

// A "…" button. `getItems()` gives [{label, icon, onSelect, disabled?, danger?}].
// The menu is built only when opened, since lists show many of these.
export function OverflowMenu({label, getItems, style}) {
  const [isOpen, setOpen] = useState(false);
  const button = useRef(null);
  const open = () => withProgressAtFirst('menu', setOpen)(true);
  const close = () => {
    setOpen(false);
    moveFocus(button.current);
  };
  return (
    <View style={style}>
      <IconButton ref={button} icon={faEllipsis} label={label} onPress={open} />
      {isOpen && (
        <OpenMenu label={label} items={getItems()} onClose={close} onGone={() => setOpen(false)} />
      )}
    </View>
  );
}
