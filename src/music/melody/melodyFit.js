import {MODES} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {endBeat, overlaps} from '../time.js';
import {isStrongIn} from './strongBeats.js';

// Here a set of notes is a mask, with one bit for each pitch class counted from the tonic.

// What it costs to leave a note of the tune out of the chord, as log weights.
const COST = {each: 1.2, perBeat: 1.4, rubPerBeat: 2};

// A semitone between two notes of the mode passes; with a foreign note, as E♭ against E, it rubs.
function rubsAgainst(tone, scale) {
  return [pitchClass(tone - 1), pitchClass(tone + 1)]
    .filter(near => !scale.includes(near) || !scale.includes(tone))
    .reduce((mask, near) => mask | (1 << near), 0);
}

// What the tune does during a span:
//   sounding, strong  the masks of all its notes, and of those on beats 1 and 3
//   tones             [{bit, beats, rubs}] for each pitch class
export function hearSlot(melody, span, {tonic, mode}) {
  const tones = new Map();
  let [sounding, strong] = [0, 0];
  for (const note of melody) {
    if (!overlaps(note, span)) continue;
    const tone = pitchClass(note.pitch - tonic);
    const bit = 1 << tone;
    if (!tones.has(tone))
      tones.set(tone, {bit, beats: 0, rubs: rubsAgainst(tone, MODES[mode].semitones)});
    tones.get(tone).beats +=
      Math.min(endBeat(note), endBeat(span)) - Math.max(note.startBeat, span.startBeat);
    sounding |= bit;
    if (isStrongIn(note, span)) strong |= bit;
  }
  return {sounding, strong, tones: [...tones.values()]};
}

export const holdsStrongNotes = (slot, mask) => (slot.strong & mask) === slot.strong;

export const beatsCovered = (slot, mask) =>
  slot.tones.reduce((sum, {bit, beats}) => (mask & bit ? sum + beats : sum), 0);

// A log weight: 0 when the chord holds every note, and less for each that it leaves out.
// `implied` notes are not in the chord but belong to its harmony, and may last as long as they like.
export function melodyFit({tones}, mask, implied = 0) {
  let fit = 0;
  for (let index = 0; index < tones.length; index++) {
    const {bit, beats, rubs} = tones[index];
    if (mask & bit) continue;
    fit -= COST.each;
    if (!(implied & bit)) fit -= beats * (COST.perBeat + (mask & rubs ? COST.rubPerBeat : 0));
  }
  return fit;
}
