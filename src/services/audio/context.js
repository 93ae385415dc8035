import {interrupt} from './interruptions';
import {nativeAudio} from './nativeAudio';
import {LEAD} from './timing';

let routeWatch;

export function createContext(sampleRate) {
  const {AudioContext, AudioManager} = nativeAudio();
  // Heard with the silent switch on, and alongside other music apps.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  // Left alone, the engine would play on through the speaker when headphones are pulled out.
  routeWatch ??= AudioManager.addSystemEventListener('routeChange', ({reason}) => {
    if (reason === 'OldDeviceUnavailable') interrupt();
  });
  return new AudioContext({sampleRate});
}

// Nothing to do on a device; see the web twin.
export function findSpeakers() {}

export function setEndedHandler(source, handler) {
  source.onEnded = handler;
}

// This engine jumps a looping source straight into its loop, past the attack. So the loop is
// switched on only once the source has got there by itself, which it does at `time`.
export function startLooping(context, source, time) {
  if (!source.buffer || context.state === 'closed') return;
  const wait = time + LEAD - context.currentTime;
  if (wait > 0) setTimeout(() => startLooping(context, source, time), 1000 * Math.max(wait, LEAD));
  else source.loop = true;
}
