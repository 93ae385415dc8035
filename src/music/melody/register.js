import {MELODY_PITCH_RANGE} from '../limits.js';

const {min, max} = MELODY_PITCH_RANGE;

function foldIn(pitch) {
  if (pitch < min) return pitch + 12 * Math.ceil((min - pitch) / 12);
  if (pitch > max) return pitch - 12 * Math.ceil((pitch - max) / 12);
  return pitch;
}

// Smallest moves first, so that a tune that fits stays where it is.
const OCTAVE_SHIFTS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5].map(octaves => octaves * 12);

// Moves a tune by whole octaves to where most of it lies on the grid, and folds the strays in.
export function fitToGrid(notes) {
  const strays = OCTAVE_SHIFTS.map(
    shift => notes.filter(({pitch}) => pitch + shift < min || pitch + shift > max).length,
  );
  const shift = OCTAVE_SHIFTS[strays.indexOf(Math.min(...strays))];
  return notes.map(note => ({...note, pitch: foldIn(note.pitch + shift)}));
}
