import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {colors} from '~/common/theme';
import {KeyboardRoom} from './KeyboardRoom';
import {Fill} from './Layout';
import {Toasts} from './Toasts';

// A browser's focus trap lands here first, and would outline the whole screen.
const BEHIND = [StyleSheet.absoluteFill, {outlineWidth: 0, outlineStyle: 'solid'}];

// Covers the page and holds focus. Escape and Android's back button call `onClose`.
export function ModalLayer({label, onClose, children}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}>
      <GestureHandlerRootView>
        {children}
        <Toasts />
      </GestureHandlerRootView>
    </Modal>
  );
}

// Dims the page, and keeps its children above the keyboard.
export function Scrim({onPress, children}) {
  return (
    <Dimmed>
      <Fill>
        <Pressable style={BEHIND} aria-hidden tabIndex={-1} onPress={onPress} />
        {children}
      </Fill>
    </Dimmed>
  );
}

const Dimmed = styled(KeyboardRoom)`
  background-color: ${colors.scrim};
`;
