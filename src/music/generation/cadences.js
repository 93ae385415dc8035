const isStable = chord => chord.target === undefined && chord.hasPerfectFifth;

// Mixolydian's I7 is diatonic, but no place to begin or end.
export const isHome = chord => chord.isTonic && chord.quality !== '7';

// A borrowed v gives up the leading note, so it is a passing colour and makes no cadence.
export const isDominant = chord =>
  chord.semitones === 7 &&
  isStable(chord) &&
  (chord.triad === 'maj' || chord.colour === 'diatonic');

export const isCadenceChord = chord =>
  isDominant(chord) || (chord.semitones === 5 && isStable(chord));

// How well a chord ends a phrase that is left open. Modes also pause on their ♭VII or ♭II.
export function halfCadenceWeight(chord) {
  if (isDominant(chord)) return 1;
  const isModal = chord.colour === 'diatonic' && (chord.semitones === 10 || chord.semitones === 1);
  return isModal ? 0.5 : 0;
}

export const isSubmediant = chord =>
  (chord.semitones === 8 || chord.semitones === 9) && isStable(chord);

// 0–1 for the last chords. The mode's own V closes hardest, then its signature IV or a borrowed V.
// A close is stronger when another chord has prepared it, best of all a subdominant before V.
export function cadenceStrength(approach, chord) {
  const isAuthentic = isDominant(chord);
  let strength = 0.76;
  if (isAuthentic && chord.triad === 'maj') strength = chord.colour === 'diatonic' ? 0.9 : 0.83;
  if (chord.family.isSignature && !isAuthentic) strength = 0.86;
  if (approach.isTonic || approach.skeleton === chord.skeleton) return strength - 0.1;
  const leadsIn = !isAuthentic || approach.function === 'S' || approach.target !== undefined;
  return strength + (leadsIn ? 0.1 : 0.04);
}
