const MIDDLE_C = 60;
// G3, under the treble staff's second ledger line.
const LOWEST_TREBLE = 55;
const WIDEST_HAND = 14;

// How many of a chord's ascending pitches go on the bass staff. Upper voices that one hand can
// hold stay together on the treble staff; others divide at middle C.
function countOnBassStaff(pitches) {
  if (pitches.length < 2) return pitches.filter(({midi}) => midi < MIDDLE_C).length;
  const lowest = pitches[1].midi;
  const top = pitches[pitches.length - 1].midi;
  if (lowest >= LOWEST_TREBLE && top - lowest <= WIDEST_HAND) return 1;
  const divide = top >= MIDDLE_C ? MIDDLE_C : LOWEST_TREBLE;
  return Math.max(1, pitches.filter(({midi}) => midi < divide).length);
}

// A timeline's chords as two voices, {treble, bass}, each ready for splitIntoBars. Their events are
// the chords with that staff's pitches only; a chord with none there is left out, and so rests.
export function divideBetweenStaves(chords) {
  const treble = [];
  const bass = [];
  for (const chord of chords) {
    const {pitches} = chord;
    const count = countOnBassStaff(pitches);
    if (count > 0) bass.push({...chord, pitches: pitches.slice(0, count)});
    if (count < pitches.length) treble.push({...chord, pitches: pitches.slice(count)});
  }
  return {treble, bass};
}
