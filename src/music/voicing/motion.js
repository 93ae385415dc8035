function motionToNearest(larger, smaller) {
  let total = 0;
  let nearest = 0;
  for (let index = 0; index < larger.length; index++) {
    const note = larger[index];
    while (nearest + 1 < smaller.length && smaller[nearest + 1] - note < note - smaller[nearest]) {
      nearest++;
    }
    const step = note - smaller[nearest];
    total += step < 0 ? -step : step;
  }
  return total;
}

// Semitones moved between two ascending lists of MIDI notes. Lists of one size pair off in order;
// otherwise each note of the larger pairs with its nearest.
export function motionBetween(notesA, notesB) {
  const size = notesA.length;
  if (size > notesB.length) return motionToNearest(notesA, notesB);
  if (size < notesB.length) return motionToNearest(notesB, notesA);
  let total = 0;
  for (let index = 0; index < size; index++) {
    const step = notesA[index] - notesB[index];
    total += step < 0 ? -step : step;
  }
  return total;
}
