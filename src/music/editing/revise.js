import {missesStrongNote, strongNotesOf} from '../melody/strongBeats.js';
import {describeChord} from '../theory/describe.js';
import {isSameChord} from '../theory/qualities.js';
import {endBeat} from '../time.js';
import {chooseNotes} from '../voicing/voiceChords.js';

const WHAT_SHAPES_CHORDS = ['chords', 'melody', 'voicing', 'tonic', 'spellFlats', 'mode'];

const isSameSpan = (a, b) => a.startBeat === b.startBeat && a.durationBeats === b.durationBeats;

function firstChangedBeat(before, after) {
  for (let index = 0; index < Math.max(before.length, after.length); index++) {
    const [was, now] = [before[index], after[index]];
    if (was && now && was.pitch === now.pitch && isSameSpan(was, now)) continue;
    return Math.min(was?.startBeat ?? Infinity, now?.startBeat ?? Infinity);
  }
  return Infinity;
}

// How many leading chords the edit left alone. Timing matters only under a melody.
function countUntouched(before, after, chords) {
  if (before.voicing !== after.voicing) return 0;
  const melodyChange = firstChangedBeat(before.melody, after.melody);
  const touched = chords.findIndex((chord, index) => {
    const was = before.chords[index];
    if (!was || !isSameChord(was, chord) || endBeat(chord) > melodyChange) return true;
    return after.melody.length > 0 && !isSameSpan(was, chord);
  });
  return touched < 0 ? chords.length : touched;
}

function placeChords(project) {
  const strongNotes = strongNotesOf(project.melody);
  let startBeat = 0;
  return project.chords.map((chord, index) => {
    const {
      romanNumeral,
      function: role,
      tag,
    } = describeChord(project, chord, project.chords[index + 1]);
    const bass = chord.bass === chord.root ? null : (chord.bass ?? null);
    const placed = {...chord, bass, index, startBeat, romanNumeral, function: role, tag};
    placed.warning = missesStrongNote(placed, strongNotes);
    startBeat += chord.durationBeats;
    return placed;
  });
}

// Every edit passes through here. `changes` holds any of the project's fields; a chord in it needs
// only root, quality and durationBeats. Beats, numerals, warnings and voicings are worked out anew,
// but the voicings before the first changed chord stay.
export function reviseProject(project, changes) {
  const revised = {...project, ...changes};
  if (WHAT_SHAPES_CHORDS.every(field => revised[field] === project[field])) return revised;
  const chords = placeChords(revised);
  const keep = countUntouched(project, revised, chords);
  for (let index = 0; index < keep; index++) {
    chords[index].voicedNotes = project.chords[index].voicedNotes;
  }
  const {voicing, melody} = revised;
  chooseNotes(chords, {voicing, melody, keep}).forEach((notes, index) => {
    chords[keep + index].voicedNotes = notes;
  });
  return {...revised, chords};
}
