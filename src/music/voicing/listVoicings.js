import {createMemory} from '../memory.js';
import {pitchClass} from '../theory/pitch.js';
import {CHORD_COUNT, chordNumber} from '../theory/qualities.js';
import {lowestBass} from './bassLine.js';
import {listShapes} from './shapes.js';
import {STYLES} from './styles.js';

const OCTAVE = 12;
const FIFTH = 7;
const FOURTH = 5;
const WHOLE_TONE = 2;
const C3 = 48;
const G3 = 55;

// Below C3 nothing is tighter than a fourth, and only a fifth on the bass rings clear.
function isMuddy(bass, bottom, lowestGap) {
  if (bottom >= C3) return bottom - bass < FOURTH;
  return bottom - bass !== FIFTH || lowestGap < FOURTH;
}

function countLowSeconds(upper) {
  let count = 0;
  for (let voice = 1; upper[voice - 1] < G3 && voice < upper.length; voice++) {
    if (upper[voice] - upper[voice - 1] <= WHOLE_TONE) count++;
  }
  return count;
}

// The outer voices' interval if it is a fifth or an octave of any size, which must not be repeated.
export function perfectInterval(bass, top) {
  const interval = (top - bass) % OCTAVE;
  return interval === 0 || interval === FIFTH ? interval : null;
}

function placeShapes(styleName, chord, mostFlaws) {
  const {floor, low, centre, high} = STYLES[styleName];
  const {root, quality} = chord;
  const bass = lowestBass(chord);
  const shapes = listShapes(styleName, quality, pitchClass(bass - root));
  const floorToRoot = pitchClass(root - floor);
  const voicings = [];
  for (let index = 0; index < shapes.length; index++) {
    const shape = shapes[index];
    if (shape.flaws > mostFlaws) continue;
    const {notes} = shape;
    const span = notes[notes.length - 1] - notes[0];
    const first = floor + ((floorToRoot + notes[0]) % OCTAVE);
    for (let bottom = first; bottom + span <= high; bottom += OCTAVE) {
      let flaws = bottom < low ? shape.flaws + 1 : shape.flaws;
      if (flaws > mostFlaws || isMuddy(bass, bottom, notes[1] - notes[0])) continue;
      const upper = notes.slice();
      const shift = bottom - notes[0];
      let sum = 0;
      for (let voice = 0; voice < upper.length; voice++) {
        upper[voice] += shift;
        sum += upper[voice];
      }
      if (bottom < G3) flaws += countLowSeconds(upper);
      if (flaws > mostFlaws) continue;
      const top = bottom + span;
      const offCentre = Math.abs(bottom + top - 2 * centre);
      voicings.push({upper, top, sum, perfect: perfectInterval(bass, top), flaws, offCentre});
    }
  }
  return voicings;
}

const STYLE_NAMES = Object.keys(STYLES);

export const LIST_COUNT = STYLE_NAMES.length * CHORD_COUNT;

// Below LIST_COUNT, and different for each style and chord.
export const listNumber = (styleName, chord) =>
  chordNumber(chord) * STYLE_NAMES.length + STYLE_NAMES.indexOf(styleName);

const recall = createMemory(300);

// Every playable way to voice {root, quality, bass} in a style:
//   [{upper: MIDI notes above the bass, top, sum: of `upper`, perfect, flaws, offCentre}]
// The result is shared, so it must not be changed.
export const listVoicings = (styleName, chord) =>
  recall(listNumber(styleName, chord), () => placeShapes(styleName, chord, Infinity));

// Those of listVoicings that can be chosen with no tune above. A flaw is then accepted only to avoid
// parallels, so only if all the flawless voicings have the same perfect interval.
export function listContenders(styleName, chord) {
  const flawless = placeShapes(styleName, chord, 0);
  const canAvoidParallels = flawless.some(
    ({perfect}) => perfect === null || perfect !== flawless[0].perfect,
  );
  return canAvoidParallels ? flawless : listVoicings(styleName, chord);
}
