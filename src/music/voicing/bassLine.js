import {bassPitchClass} from '../theory/qualities.js';

const C2 = 36;
const C3 = 48;
const E3 = 52;

export const lowestBass = chord => C2 + bassPitchClass(chord);

// In C2–C3 only C has two places. It takes the one nearer to `neighbour`, the bass beside it,
// unless C3 would crowd the upper voices.
export function placeBass(chord, upper, neighbour) {
  const bass = lowestBass(chord);
  return bass === C2 && upper[0] >= E3 && C3 - neighbour <= neighbour - C2 ? C3 : bass;
}

// With no bass before it, an opening C looks ahead to the first other bass note.
export function openingNeighbour(chords) {
  const other = chords.find(chord => lowestBass(chord) !== C2);
  return other ? lowestBass(other) : C3;
}
