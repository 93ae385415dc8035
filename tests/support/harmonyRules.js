// The rules of harmony, read afresh from roots and qualities, with none of the generator's tables.
import fc from 'fast-check';
import {VOICINGS} from '../../src/music/limits.js';
import {MODE_NAMES, MODES} from '../../src/music/theory/modes.js';
import {pitchClass} from '../../src/music/theory/pitch.js';
import {chordPitchClasses} from '../../src/music/theory/qualities.js';

const TRIADS = ['maj', 'min', 'dim', 'aug'];

const dialArb = fc.oneof(fc.nat(100), fc.constantFrom(0, 20, 21, 40, 41, 60, 61, 80, 81, 100));

export const harmonyInputs = {
  tonic: fc.nat(11),
  spellFlats: fc.boolean(),
  mode: fc.constantFrom(...MODE_NAMES),
  chordsPerBar: fc.constantFrom(1, 2),
  voicing: fc.constantFrom(...VOICINGS),
  brightness: dialArb,
  tension: dialArb,
};

const isInMode = ({tonic, mode}, chord) =>
  chordPitchClasses(chord).every(tone => MODES[mode].semitones.includes(pitchClass(tone - tonic)));

// The lowest Tension at which a chord may come before `next`.
export function leastTension(key, chord, next) {
  if (isInMode(key, chord)) return TRIADS.includes(chord.quality) ? 0 : 21;
  const fall = next && pitchClass(chord.root - next.root);
  const isDominant = ['7', '9'].includes(chord.quality);
  if (fall === 7 && next.root !== key.tonic && (isDominant || chord.quality === 'maj')) return 41;
  if (fall === 1 && isDominant) return 81;
  return MODE_NAMES.some(mode => isInMode({...key, mode}, chord)) ? 61 : Infinity;
}
