import AsyncStorage from '@react-native-async-storage/async-storage';
import {peek, watch} from './otherTabs';
import {withSpares} from './withSpares';

// The storage interface. Values are strings, and `get` gives null for an absent key.
// In a browser, `set` has written by the time that it returns its promise.
export const deviceStorage = withSpares({
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  peek,
  watch,
});
