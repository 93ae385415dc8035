import {createMemory} from '../memory.js';
import {pitchClass} from '../theory/pitch.js';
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

function placeShapes(styleName, {root, quality}, bass) {
  const {floor, low, centre, high} = STYLES[styleName];
  const voicings = [];
  for (const {notes, flaws} of listShapes(styleName, quality, pitchClass(bass - root))) {
    const span = notes[notes.length - 1] - notes[0];
    const first = floor + pitchClass(root + notes[0] - floor);
    for (let bottom = first; bottom + span <= high; bottom += OCTAVE) {
      if (isMuddy(bass, bottom, notes[1] - notes[0])) continue;
      const upper = notes.slice();
      const shift = bottom - notes[0];
      for (let voice = 0; voice < upper.length; voice++) upper[voice] += shift;
      const top = bottom + span;
      voicings.push({
        upper,
        top,
        perfect: perfectInterval(bass, top),
        flaws: flaws + countLowSeconds(upper) + (bottom < low ? 1 : 0),
        offCentre: Math.abs(bottom + top - 2 * centre),
      });
    }
  }
  return voicings;
}

const recall = createMemory(300);

// Every playable way to voice {root, quality, bass} in a style:
//   [{upper: MIDI notes above the bass, top, perfect, flaws, offCentre}]
// The result is shared, so it must not be changed.
export function listVoicings(styleName, chord) {
  const bass = lowestBass(chord);
  const id = `${styleName} ${chord.root} ${chord.quality} ${bass}`;
  return recall(id, () => placeShapes(styleName, chord, bass));
}
