import {TurboModuleRegistry} from 'react-native';

// Expo Go lacks the native module, and there even a caught import of the library is fatal.
export function nativeAudio() {
  if (!TurboModuleRegistry.get('AudioAPIModule')) {
    throw new Error('Sound needs a development or release build.');
  }
  return require('react-native-audio-api');
}
