import {BEATS_PER_BAR, clamp, DEFAULT_VELOCITY, SIXTEENTH} from '../limits.js';
import {detectKey} from '../melody/detectKey.js';
import {prefersFlats, spellKey} from '../theory/key.js';
import {soundsAt} from '../time.js';

// A melody is in time order, one note at a time. A cell is a place on the grid: {pitch, beat}.
export const noteAt = (melody, {pitch, beat}) =>
  melody.find(note => note.pitch === pitch && soundsAt(note, beat));

// The note at the length nearest `beats` that stops short of the next note and the grid's end.
export function fitNote({melody, bars}, note, beats) {
  const next = melody.find(other => other.startBeat > note.startBeat);
  const room = (next?.startBeat ?? bars * BEATS_PER_BAR) - note.startBeat;
  return {...note, durationBeats: clamp(beats, {min: SIXTEENTH, max: room})};
}

export const newNote = (tune, {pitch, beat}, beats) =>
  fitNote(tune, {pitch, startBeat: beat, velocity: DEFAULT_VELOCITY}, beats);

// Takes a fitted note. It replaces one that starts with it, and ends one that is still sounding.
export function putNote(melody, note) {
  const {startBeat} = note;
  const endInTime = other =>
    soundsAt(other, startBeat) ? {...other, durationBeats: startBeat - other.startBeat} : other;
  return [
    ...melody.filter(other => other.startBeat < startBeat).map(endInTime),
    note,
    ...melody.filter(other => other.startBeat > startBeat),
  ];
}

export const removeNote = (melody, note) =>
  melody.filter(other => other.startBeat !== note.startBeat);

// {tonic, mode, spellFlats}, or null while there are no notes to go by.
export function suggestKey(melody) {
  if (melody.length === 0) return null;
  const {tonic, mode} = detectKey(melody);
  return {tonic, mode, spellFlats: prefersFlats({tonic, mode})};
}

// The key follows the tune, unless the user chose it or chords are already labelled by it.
export function changeMelody({keyChosen, chords}, melody) {
  return keyChosen || chords.length > 0 ? {melody} : {melody, ...suggestKey(melody)};
}

// The project fields for a tune from shapeImport. A key that the notes alone would not give came
// from the file's signature, so it counts as chosen and outlasts later edits.
export function importedFields({melody, bars, tempo, key}) {
  const suggested = suggestKey(melody);
  const keyChosen =
    key.mode !== suggested.mode || spellKey(key).tonicName !== spellKey(suggested).tonicName;
  return {melody, bars, tempo, ...key, keyChosen};
}
