import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {Component, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Menu, MenuOptions, MenuTrigger, renderers} from 'react-native-popup-menu';
import styled from 'styled-components/native';
import {colors, radii, shadows, sizes, space} from '~/common/theme';
import {useKeyDown} from '~/common/useKeyDown';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {moveFocus} from './focus';
import {Body} from './Text';
import {Touchable} from './Touchable';

const CARD = {
  width: 220,
  borderRadius: radii.menu,
  shadowOpacity: 0,
  elevation: 0,
  boxShadow: shadows.raised,
};

// A "…" button. `getItems()` gives [{label, icon, onSelect, disabled?, danger?}].
// The menu is built only when opened, since lists show many of these.
export function OverflowMenu({label, getItems, style}) {
  const [isOpen, setOpen] = useState(false);
  const button = useRef(null);
  const close = () => {
    setOpen(false);
    moveFocus(button.current);
  };
  return (
    <View style={style}>
      <IconButton ref={button} icon={faEllipsis} label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <OpenMenu label={label} items={getItems()} onClose={close} onGone={() => setOpen(false)} />
      )}
    </View>
  );
}

// The library keeps a closed menu on show until its backdrop has faded, but calls `close` at once.
class Card extends Component {
  state = {isClosed: false};
  close = () => this.setState({isClosed: true});
  render() {
    return !this.state.isClosed && <renderers.NotAnimatedContextMenu {...this.props} />;
  }
}

function MenuList(props) {
  const list = useRef(null);
  useEffect(() => moveFocus(list.current), []);
  return <Items ref={list} role="menu" tabIndex={-1} {...props} />;
}

// `onGone` comes late, by when a dialog may hold the focus.
function OpenMenu({label, items, onClose, onGone}) {
  const menu = useRef(null);
  useEffect(() => {
    menu.current.open();
  }, []);
  useKeyDown(({key}) => {
    if (key === 'Escape') onClose();
    return key === 'Escape';
  });

  return (
    <Menu ref={menu} renderer={Card} style={StyleSheet.absoluteFill} onClose={onGone}>
      <MenuTrigger disabled customStyles={{TriggerTouchableComponent: View}} />
      <MenuOptions optionsContainerStyle={CARD}>
        <MenuList aria-label={label}>
          {items.map(({label: text, icon, onSelect, disabled, danger}) => (
            <Item
              key={text}
              role="menuitem"
              label={text}
              disabled={disabled}
              onPress={() => {
                onClose();
                onSelect();
              }}>
              <Icon icon={icon} size={14} color={danger ? colors.danger : colors.text} />
              <ItemText $danger={danger}>{text}</ItemText>
            </Item>
          ))}
        </MenuList>
      </MenuOptions>
    </Menu>
  );
}

const Items = styled.View`
  padding: 6px 0;
  outline-width: 0;
  outline-style: solid;
`;

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.gap}px;
  min-height: ${sizes.touch}px;
  padding: 0 ${space.phoneGutter}px;
`;

const ItemText = styled(Body)`
  flex: 1;
  color: ${props => (props.$danger ? colors.danger : colors.text)};
`;
