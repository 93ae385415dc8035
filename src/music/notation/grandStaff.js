const MIDDLE_C = 60;
const OCTAVE = 12;
const FULL_LEFT_HAND = 3;
// F3 and E4: three ledger lines below the treble staff, and two above the bass staff.
const LOWEST_TREBLE = 53;
const HIGHEST_BASS = 64;
// A close chord from G3 up reads best whole, in the right hand.
const LOWEST_CLOSE_CHORD = 55;

// How awkward it is to give the lowest `count` pitches to the left hand: the semitones by which a
// hand spans more than an octave, half of those by which a staff crosses middle C, and two for each
// note that crowds the left hand.
function awkwardness(pitches, count) {
  const leftTop = pitches[count - 1].midi;
  const rightBottom = pitches[count].midi;
  const leftSpan = leftTop - pitches[0].midi;
  const rightSpan = pitches[pitches.length - 1].midi - rightBottom;
  const stretch = Math.max(0, leftSpan - OCTAVE) + Math.max(0, rightSpan - OCTAVE);
  const crowding = 2 * Math.max(0, count - FULL_LEFT_HAND);
  return stretch + crowding + Math.max(0, MIDDLE_C - rightBottom, leftTop - MIDDLE_C + 1) / 2;
}

// How many of a chord's ascending pitches go on the bass staff. The bass note always does.
export function countOnBassStaff(pitches) {
  if (pitches.length > 1) {
    const lowest = pitches[1].midi;
    const isClose = pitches[pitches.length - 1].midi - lowest <= OCTAVE;
    if (isClose && lowest >= LOWEST_CLOSE_CHORD) return 1;
  }
  let best = pitches.length;
  let least = Infinity;
  for (let count = 1; count < pitches.length; count++) {
    if (pitches[count].midi < LOWEST_TREBLE) continue;
    if (count > 1 && pitches[count - 1].midi > HIGHEST_BASS) continue;
    const cost = awkwardness(pitches, count);
    if (cost < least) {
      best = count;
      least = cost;
    }
  }
  return best;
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
