// expo-key-event's native module, after its Swift and Kotlin: keys reach a hidden view, which asks
// for the focus only when it is made. Importing this file installs it.
import {Platform, TextInput} from 'react-native';

const isIos = Platform.OS === 'ios';

// [HID usage on iOS, KeyEvent code on Android, the character on each]
const KEYS = {
  space: [44, 62, ' ', ' '],
  y: [28, 53, 'y', 'y'],
  z: [29, 54, 'z', 'z'],
  slash: [56, 76, '/', '/'],
  escape: [41, 111, 'UIKeyInputEscape', ''],
  unmapped: [999, 999, null, ''],
};

const listeners = new Set();
const FIELD = {};
const views = [];
let focused = null;

globalThis.expo.modules.ExpoKeyEvent = {
  startListening() {
    // Android adds a view on every call, and can remove only the newest.
    if (isIos && views.length > 0) return;
    focused = {};
    views.push(focused);
  },
  stopListening() {
    if (views.pop() === focused) focused = null;
  },
  addListener(name, listener) {
    if (name === 'onKeyPress') listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },
};

function characterOf(plain, {ctrlKey, metaKey, shiftKey}) {
  if (!/^[a-z]$/.test(plain)) return plain;
  if (!isIos && (ctrlKey || metaKey)) return '';
  if (ctrlKey) return String.fromCharCode(plain.charCodeAt(0) - 96);
  return shiftKey && !metaKey ? plain.toUpperCase() : plain;
}

export const keyboard = {
  // `place` is the key of a US keyboard that lies there. Only iOS's codes depend on it.
  press(name, {place = name, ...held} = {}) {
    if (!views.includes(focused)) return;
    const flags = {ctrlKey: false, metaKey: false, shiftKey: false, altKey: false, repeat: false};
    const event = {
      key: String(isIos ? KEYS[place][0] : KEYS[name][1]),
      character: characterOf(KEYS[name][isIos ? 2 : 3], held),
      eventType: 'press',
      ...flags,
      ...held,
    };
    for (const listener of listeners) listener(event);
  },
  focusField() {
    focused = FIELD;
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(FIELD);
  },
  blurField() {
    if (focused === FIELD) focused = null;
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(null);
  },
  isInField: () => focused === FIELD,
  viewCount: () => views.length,
};
