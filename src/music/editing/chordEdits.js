import {fitToGrid} from '../melody/register.js';
import {BEATS_PER_BAR} from '../limits.js';
import {pitchClass} from '../theory/pitch.js';

// Each edit gives the changes for reviseProject.

const withChordAt = ({chords}, index, fields) => ({
  chords: chords.map((chord, at) => (at === index ? {...chord, ...fields} : chord)),
});

// Puts {root, quality, bass, source} in the slot; the slot after the last one appends a bar.
export function placeChord(project, index, {root, quality, bass, source}) {
  const chord = {root, quality, bass, source};
  if (index < project.chords.length) return withChordAt(project, index, chord);
  return {chords: [...project.chords, {...chord, durationBeats: BEATS_PER_BAR}]};
}

export const resizeChord = (project, index, durationBeats) =>
  withChordAt(project, index, {durationBeats});

export function duplicateChord({chords}, index) {
  const {id, ...copy} = chords[index];
  return {chords: [...chords.slice(0, index + 1), copy, ...chords.slice(index + 1)]};
}

export const removeChord = ({chords}, index) => ({chords: chords.filter((_, at) => at !== index)});

export function moveChord(project, from, to) {
  const {chords} = removeChord(project, from);
  chords.splice(to, 0, project.chords[from]);
  return {chords};
}

// A new tonic transposes the music by the shorter way. A new mode or spelling only renames it.
export function changeKey(project, key) {
  const up = pitchClass((key.tonic ?? project.tonic) - project.tonic);
  if (up === 0) return key;
  const shift = up > 6 ? up - 12 : up;
  return {
    ...key,
    chords: project.chords.map(chord => ({
      ...chord,
      root: pitchClass(chord.root + shift),
      bass: Number.isInteger(chord.bass) ? pitchClass(chord.bass + shift) : null,
    })),
    melody: fitToGrid(project.melody.map(note => ({...note, pitch: note.pitch + shift}))),
  };
}
