import {GLYPHS} from './glyphs.js';

const LETTER_STEPS = {C: 0, D: 1, E: 2, F: 3, G: 4, A: 5, B: 6};
const SHARP_ORDER = 'FCGDAEB';
// On the treble staff.
const SHARP_YS = [0, 1.5, -0.5, 1, 2.5, 0.5, 2];
const FLAT_YS = [2, 0.5, 2.5, 1, 3, 1.5, 3.5];

const stepsAboveC0 = ({step, octave}) => octave * 7 + LETTER_STEPS[step];

const clef = (glyph, y, topLine, keyDrop) => ({glyph, y, topStep: stepsAboveC0(topLine), keyDrop});

export const TREBLE = clef(GLYPHS.gClef, 3, {step: 'F', octave: 5}, 0);
export const BASS = clef(GLYPHS.fClef, 1, {step: 'A', octave: 3}, 1);

export const staffY = (pitch, {topStep}) => (topStep - stepsAboveC0(pitch)) / 2;

export const keySignatureYs = (fifths, {keyDrop}) =>
  (fifths > 0 ? SHARP_YS : FLAT_YS).slice(0, Math.abs(fifths)).map(y => y + keyDrop);

// What the key signature does to a letter: -1, 0 or 1.
export function alterInKey(step, fifths) {
  const order = SHARP_ORDER.indexOf(step);
  if (order < fifths) return 1;
  return order >= SHARP_ORDER.length + fifths ? -1 : 0;
}
