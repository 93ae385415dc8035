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

const ALL_TIME = {startBeat: 0, durationBeats: Infinity};

export const strongNotesOf = melody => melody.filter(note => isStrongIn(note, ALL_TIME));

export function missesStrongNote(chord, melody) {
  const {startBeat} = chord;
  const end = endBeat(chord);
  for (let index = 0; index < melody.length; index++) {
    const note = melody[index];
    // Most notes lie elsewhere, and this runs for every chord on every edit.
    if (note.startBeat >= end || note.startBeat + note.durationBeats <= startBeat) continue;
    if (!isStrongIn(note, chord)) continue;
    const tone = pitchClass(note.pitch);
    if (tone !== bassPitchClass(chord) && !chordPitchClasses(chord).includes(tone)) return true;
  }
  return false;
}
