import {nativeAudio} from './nativeAudio';

export function createContext(sampleRate) {
  const {AudioContext, AudioManager} = nativeAudio();
  // Heard with the silent switch on, and alongside other music apps.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  return new AudioContext({sampleRate});
}

export function setEndedHandler(source, handler) {
  source.onEnded = handler;
}
