import {requireOptionalNativeModule} from 'expo';
import {BackHandler, Platform, TextInput} from 'react-native';

// expo-key-event's own hooks throw in Expo Go, and the first to unmount deafens the rest. Its
// native module hears through one hidden view, for as long as that view holds the focus.
const native = requireOptionalNativeModule('ExpoKeyEvent');

const FIELD_CHECK_MS = 250;
const ESCAPE_ECHO_MS = 500;
const CONTROL_TO_LETTER = 96;
// HID usages on iOS, and KeyEvent codes on Android.
const KEYS_BY_CODE = Platform.select({
  ios: {28: 'y', 29: 'z', 41: 'Escape', 44: ' '},
  android: {53: 'y', 54: 'z', 62: ' ', 111: 'Escape'},
});

const listeners = new Set();
let disconnect = null;

// A code is a place on an iPad's keyboard, so a letter comes from the character, which follows the
// layout. With Ctrl, iOS gives a control character, and Android gives none.
function keyOf({key, character, ctrlKey}) {
  const typed = character?.length === 1 ? character.charCodeAt(0) : 0;
  const letter = String.fromCharCode(ctrlKey && typed < 32 ? typed + CONTROL_TO_LETTER : typed);
  if (/[a-z]/i.test(letter)) return letter;
  return KEYS_BY_CODE[key] ?? 'Unidentified';
}

// The module consumes no key, and some Android devices follow an unconsumed Escape with Back.
function ignoreBackBriefly() {
  const guard = BackHandler.addEventListener('hardwareBackPress', () => true);
  setTimeout(() => guard.remove(), ESCAPE_ECHO_MS);
}

function tellListeners(press) {
  const {ctrlKey, metaKey, shiftKey, altKey, repeat} = press;
  const event = {key: keyOf(press), ctrlKey, metaKey, shiftKey, altKey, repeat};
  const takers = [...listeners].filter(listener => listener(event));
  if (event.key === 'Escape' && takers.length > 0) ignoreBackBriefly();
}

const isTyping = () => TextInput.State.currentlyFocusedInput() !== null;

// Only a new view asks for the focus.
function takeFocus() {
  if (isTyping()) return;
  native.stopListening();
  native.startListening();
}

function connect() {
  const presses = native.addListener('onKeyPress', tellListeners);
  // A text field takes the focus and never hands it back. No app-wide event says when it is done:
  // with a hardware keyboard, there may be no soft one to hide.
  let wasTyping = isTyping();
  const fieldCheck = setInterval(() => {
    if (wasTyping) takeFocus();
    wasTyping = isTyping();
  }, FIELD_CHECK_MS);

  return () => {
    clearInterval(fieldCheck);
    presses.remove();
    native.stopListening();
  };
}

// Gives the function that ends the listening. Expo Go lacks the module, and hears nothing.
export function hearKeys(listener) {
  if (!native) return () => {};
  if (listeners.size === 0) disconnect = connect();
  listeners.add(listener);
  takeFocus();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) disconnect();
  };
}
