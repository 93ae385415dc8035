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

// Nothing to do on a device; see the web twin.
export function findSpeakers() {}

export function setEndedHandler(source, handler) {
  source.onEnded = handler;
}
