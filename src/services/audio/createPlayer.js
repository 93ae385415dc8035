import {findSpeakers} from './context';
import {createOutput} from './output';
import {createSampleBank} from './sampleBank';
import {startVoice} from './sampler';
import {CLICK, SOUNDS} from './sounds';
import {LEAD} from './timing';

const DEFAULT_VELOCITY = 76;
const IDLE_MS = 30000;

// The audio interface. Notes are MIDI numbers; times are seconds on the audio clock. When output
// fails, `prepare` rejects, and `now` and `play` throw.
export function createPlayer() {
  const bank = createSampleBank();
  const voices = new Set();
  const output = createOutput({onDiscard: () => voices.clear()});
  let idleTimer = null;
  let usedSinceCheck = false;
  let sleepWhenSilent = false;

  function suspend() {
    clearInterval(idleTimer);
    idleTimer = null;
    output.suspend();
  }

  // An open output drains the battery even while it is silent.
  function checkIdle() {
    if (!usedSinceCheck) suspend();
    usedSinceCheck = false;
  }

  // Does what would slow the first sound. What fails here is tried again, and reported, by `prepare`.
  async function preload() {
    await Promise.allSettled([CLICK, ...SOUNDS].map(bank.load));
    await Promise.allSettled([findSpeakers()]);
  }

  // Wakes the output and waits for the sound's samples. Call it from a tap, before `play`.
  async function prepare(sound) {
    sleepWhenSilent = false;
    usedSinceCheck = true;
    const opened = output.open().then(() => (idleTimer ??= setInterval(checkIdle, IDLE_MS)));
    await Promise.all([opened, bank.load(sound), bank.load(CLICK)]);
  }

  const isReady = sound => !sleepWhenSilent && output.isRunning() && bank.has(sound);

  function now() {
    usedSinceCheck = true;
    return output.current().currentTime;
  }

  // Returns the voice: releaseAt(time) moves its end, and stop() releases it now.
  function play(notes, duration, sound, startTime, velocity = DEFAULT_VELOCITY) {
    if (notes.length === 0) throw new RangeError('There are no notes to play.');
    const time = now();
    const start = Math.max(time, startTime ?? time + LEAD);
    const spec = {notes, sound, start, end: start + duration, velocity};
    const voice = startVoice(output.current(), bank, spec, () => {
      voices.delete(voice);
      if (sleepWhenSilent && voices.size === 0) suspend();
    });
    voices.add(voice);
    return voice;
  }

  function stop() {
    for (const voice of voices) voice.stop();
  }

  // For the background, where Android runs no timers: the last voice to end suspends the output.
  function sleep() {
    stop();
    sleepWhenSilent = true;
    if (voices.size === 0) suspend();
  }

  return {preload, prepare, isReady, now, play, stop, sleep, reset: () => output.discard()};
}
