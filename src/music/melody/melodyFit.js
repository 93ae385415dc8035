import {MODES} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {endBeat, overlaps} from '../time.js';
import {isStrongIn} from './strongBeats.js';

// Here a chord is a mask, with one bit for each of its pitch classes counted from the tonic.

export const P = {tone: 1.5, off: 0.7, step: 0.6, strong: 1, clash: 1.5};

// A note that is reached and left by step needs less support than one that leaps.
function isPassing(melody, index) {
  const isStep = other =>
    other &&
    Math.abs(other.pitch - melody[index].pitch) <= 2 &&
    other.pitch !== melody[index].pitch;
  return isStep(melody[index + 1]);
}

// What the tune does during a span:
//   strong  the mask of its notes on beats 1 and 3
//   tones   [{bit, beats, weight, rubs}] for each pitch class, where `rubs` masks the notes a
//           semitone away that would contradict it, as E♭ does E in C major
export function hearSlot(melody, span, {tonic, mode}) {
  const scale = MODES[mode].semitones;
  const tones = new Map();
  let strong = 0;
  melody.forEach((note, index) => {
    if (!overlaps(note, span)) return;
    const tone = pitchClass(note.pitch - tonic);
    if (!tones.has(tone)) {
      const rubs = [pitchClass(tone - 1), pitchClass(tone + 1)]
        .filter(near => !scale.includes(near) || !scale.includes(tone))
        .reduce((mask, near) => mask | (1 << near), 0);
      tones.set(tone, {bit: 1 << tone, beats: 0, weight: 0, rubs});
    }
    const beats = Math.min(endBeat(note), endBeat(span)) - Math.max(note.startBeat, span.startBeat);
    const heard = tones.get(tone);
    heard.beats += beats;
    heard.weight +=
      beats *
      (Number.isInteger(note.startBeat) ? 1 : P.off) *
      (isPassing(melody, index) ? P.step : 1);
    if (isStrongIn(note, span)) strong |= 1 << tone;
  });
  return {strong, tones: [...tones.values()]};
}

export const holdsStrongNotes = (slot, mask) => (slot.strong & mask) === slot.strong;

export const beatsCovered = (slot, mask) =>
  slot.tones.reduce((sum, {bit, beats}) => (mask & bit ? sum + beats : sum), 0);

// A log weight: 0 when the chord holds every note, and less for each that it leaves out.
export function melodyFit({tones}, mask) {
  let fit = 0;
  for (let index = 0; index < tones.length; index++) {
    const {bit, beats, weight, rubs} = tones[index];
    if (!(mask & bit)) fit -= P.tone * weight + (mask & rubs ? P.clash * beats : 0);
  }
  return fit;
}
