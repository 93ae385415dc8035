import {pitchClass} from '../theory/pitch.js';
import {bassPitchClass, chordPitchClasses} from '../theory/qualities.js';
import {endBeat} from '../time.js';

const STRONG_BEAT_SPACING = 2;

// Whether the note sounds on beat 1 or 3 of a bar, somewhere within the span.
export function isStrongIn(note, span) {
  const from = Math.max(note.startBeat, span.startBeat);
  const firstStrongBeat = Math.ceil(from / STRONG_BEAT_SPACING) * STRONG_BEAT_SPACING;
  return firstStrongBeat < endBeat(note) && firstStrongBeat < endBeat(span);
}

export function missesStrongNote(chord, melody) {
  const tones = [...chordPitchClasses(chord), bassPitchClass(chord)];
  return melody.some(note => isStrongIn(note, chord) && !tones.includes(pitchClass(note.pitch)));
}
