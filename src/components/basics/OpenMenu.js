import {Component, createContext, use, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Menu, MenuOptions, MenuTrigger, renderers} from 'react-native-popup-menu';
import styled from 'styled-components/native';
import {useProgressWhile} from '~/common/progress';
import {colors, radii, shadows, sizes, space} from '~/common/theme';
import {useKeyDown} from '~/common/useKeyDown';
import {useScreenSize} from '~/common/useScreenSize';
import {moveFocus} from './focus';
import {Icon} from './Icon';
import {OFF_SCREEN} from './Layout';
import {Body} from './Text';
import {Touchable} from './Touchable';

const WIDTH = 220;
const PADDING = 6;
const LARGEST_TEXT = 1.6;
const CARD = {borderRadius: radii.menu, shadowOpacity: 0, elevation: 0, boxShadow: shadows.raised};

// The library mounts a menu twice, first out of sight to measure it. That one is left blank.
const IsPlaced = createContext(false);

// A menu at its parent's place, open while it is mounted. `onGone` follows a tap outside it, and
// comes late, by when a dialog may hold the focus.
export function OpenMenu({label, items, onClose, onGone}) {
  const menu = useRef(null);
  useEffect(() => {
    menu.current.open();
  }, []);
  useKeyDown(({key}) => {
    if (key === 'Escape') onClose();
    return key === 'Escape';
  });
  const size = {
    width: WIDTH * Math.min(useScreenSize().textScale, LARGEST_TEXT),
    height: items.length * sizes.touch + 2 * PADDING,
  };

  return (
    <Menu ref={menu} renderer={Card} style={StyleSheet.absoluteFill} onClose={onGone}>
      <MenuTrigger disabled customStyles={{TriggerTouchableComponent: View}} />
      <MenuOptions optionsContainerStyle={{...CARD, ...size}}>
        <Items {...{label, items, onClose}} />
      </MenuOptions>
    </Menu>
  );
}

// The library keeps a closed menu on show until its backdrop has faded, but calls `close` at once.
class Card extends Component {
  state = {isClosed: false};

  close = () => this.setState({isClosed: true});

  render() {
    const {isClosed} = this.state;
    return (
      <IsPlaced value>
        <renderers.NotAnimatedContextMenu
          {...this.props}
          aria-hidden={isClosed}
          style={[this.props.style, isClosed && OFF_SCREEN]}
        />
      </IsPlaced>
    );
  }
}

function Items({label, items, onClose}) {
  const isPlaced = use(IsPlaced);
  useProgressWhile(!isPlaced);
  const list = useRef(null);
  useEffect(() => moveFocus(list.current), []);
  if (!isPlaced) return null;
  return (
    <List ref={list} role="menu" aria-label={label} tabIndex={-1} collapsable={false}>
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
          <ItemText maxFontSizeMultiplier={LARGEST_TEXT} numberOfLines={1} $danger={danger}>
            {text}
          </ItemText>
        </Item>
      ))}
    </List>
  );
}

const List = styled.View`
  padding: ${PADDING}px 0;
  outline-width: 0;
  outline-style: solid;
`;

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.gap}px;
  height: ${sizes.touch}px;
  padding: 0 ${space.phoneGutter}px;
`;

const ItemText = styled(Body)`
  flex: 1;
  color: ${props => (props.$danger ? colors.danger : colors.text)};
`;
