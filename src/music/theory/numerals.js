import {QUALITIES} from './qualities.js';

const ROMAN = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

// 0 for the tonic, up to 6, whatever the accidental.
export const stepOfFifths = fifths => (((fifths * 4) % 7) + 7) % 7;

function accidentalOf(fifths) {
  const alteration = Math.floor((fifths + 1) / 7);
  return (alteration < 0 ? '♭' : '♯').repeat(Math.abs(alteration));
}

export function degreeNumeral(fifths, quality) {
  const roman = ROMAN[stepOfFifths(fifths)];
  return accidentalOf(fifths) + (QUALITIES[quality].hasMinorThird ? roman.toLowerCase() : roman);
}

// A slash bass is a scale degree in digits (I/3), so it cannot be read as a target (V/iii).
export const bassDegree = fifths => accidentalOf(fifths) + (stepOfFifths(fifths) + 1);
