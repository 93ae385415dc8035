import {LEVEL_FROM} from '~/assets/samples/samples';
import {setEndedHandler, startLooping} from './context';
import {CLICK} from './sounds';
import {LEAD} from './timing';

// `attack` is a ramp's length in seconds; `decay` and `release` are time constants. The levels
// leave room for a chord, the melody, the metronome and an audition at once.
const ENVELOPES = {
  piano: {level: 1.05, attack: 0.002, decay: 4, release: 0.06},
  pad: {level: 0.7, attack: 0.06, release: 0.12},
  electricPiano: {level: 0.85, attack: 0.002, decay: 3.5, release: 0.05},
  [CLICK]: {level: 0.6, attack: 0.001, release: 0.01},
};
// After eight time constants a release is 70 dB down.
const TAIL = 8;

function createSource(context, {buffer, pitch, loopFrame}, note, start) {
  const source = context.createBufferSource();
  // The buffer goes first: on devices, setting it resets the loop's end.
  source.buffer = buffer;
  const rate = 2 ** ((note - pitch) / 12);
  source.playbackRate.value = rate;
  if (loopFrame) {
    // Engines round this down to a frame, hence the nudge. A bigger one makes Chromium click.
    source.loopStart = (loopFrame + 1e-7) / buffer.sampleRate;
    source.loopEnd = buffer.duration;
    startLooping(context, source, start + source.loopStart / rate);
  }
  return source;
}

// A voice is the notes of one chord: sources → envelope → gate → output. The release has a node of
// its own, so that moving it never disturbs the attack or the decay.
export function startVoice(context, bank, {notes, sound, start, end, velocity}, onEnded) {
  const {level, attack, decay, release} = ENVELOPES[sound];
  const samples = notes.map(note => bank.nearest(sound, note));
  const envelope = context.createGain();
  const gate = context.createGain();
  // A chord is as loud as a single note, whatever its size.
  const gain = (level * velocity) / 127 / Math.sqrt(notes.length);
  envelope.gain.value = 0;
  envelope.gain.setValueAtTime(0, start);
  envelope.gain.linearRampToValueAtTime(gain, start + attack);
  if (decay) envelope.gain.setTargetAtTime(0, start + LEVEL_FROM, decay);
  envelope.connect(gate);
  gate.connect(context.destination);

  const sources = new Set(
    notes.map((note, index) => createSource(context, samples[index], note, start)),
  );
  let releaseTime = Infinity;

  function free(source) {
    setEndedHandler(source, null);
    source.disconnect();
    // On devices each source holds its own copy of the sample.
    source.buffer = null;
    sources.delete(source);
    if (sources.size > 0) return;
    envelope.disconnect();
    gate.disconnect();
    onEnded();
  }

  // Moves the release, unless it has begun. A voice released by its start never sounds.
  function releaseAt(time) {
    if (releaseTime <= Math.max(start, context.currentTime)) return;
    if (releaseTime < Infinity) gate.gain.cancelScheduledValues(releaseTime);
    releaseTime = time;
    if (time > start) gate.gain.setTargetAtTime(0, time, release);
    for (const source of sources) source.stop(time > start ? time + TAIL * release : start);
  }

  for (const source of sources) {
    setEndedHandler(source, () => free(source));
    source.connect(envelope);
    source.start(start);
  }
  releaseAt(end);

  function stop() {
    const soonest = context.currentTime + LEAD;
    if (soonest < releaseTime) releaseAt(soonest);
  }

  return {releaseAt, stop};
}
