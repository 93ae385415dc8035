import fc from 'fast-check';
import {endBeat} from '../time.js';
import {
  changeMelody,
  fitNote,
  importedFields,
  newNote,
  noteAt,
  putNote,
  removeNote,
  suggestKey,
} from './melodyEdits.js';

const BARS = 2;
const draw = (melody, pitch, beat, beats = 1) =>
  putNote(melody, newNote({melody, bars: BARS}, {pitch, beat}, beats));
const tuneOf = pitches => pitches.reduce((melody, pitch, beat) => draw(melody, pitch, beat), []);
const brief = melody => melody.map(note => [note.pitch, note.startBeat, note.durationBeats]);

const G_MAJOR = tuneOf([67, 71, 74, 72, 71, 69, 66, 67]);

test('any edits leave one note at a time, in order and inside the grid', () => {
  const sixteenths = (min, max) => fc.integer({min, max}).map(count => count / 4);
  const edit = fc.record({
    pitch: fc.integer({min: 60, max: 62}),
    beat: sixteenths(0, BARS * 16 - 1),
    beats: sixteenths(-8, 40),
    deletes: fc.boolean(),
  });
  function apply(melody, {beats, deletes, ...cell}) {
    const note = noteAt(melody, cell);
    if (!note) return draw(melody, cell.pitch, cell.beat, beats);
    if (deletes) return removeNote(melody, note);
    return putNote(melody, fitNote({melody, bars: BARS}, note, beats));
  }
  fc.assert(
    fc.property(fc.array(edit, {minLength: 1, maxLength: 40, size: 'max'}), edits => {
      edits.reduce(apply, []).forEach((note, index, melody) => {
        expect(note.durationBeats).toBeGreaterThanOrEqual(0.25);
        expect(endBeat(note)).toBeLessThanOrEqual(melody[index + 1]?.startBeat ?? BARS * 4);
      });
    }),
    {seed: 1},
  );
});

test('a new note ends the one still sounding, and stops short of the next', () => {
  const melody = draw(draw([], 60, 0, 2), 67, 2);
  expect(brief(draw(melody, 64, 1.5))).toEqual([
    [60, 0, 1.5],
    [64, 1.5, 0.5],
    [67, 2, 1],
  ]);
});

test('a new note replaces one that starts with it', () => {
  expect(brief(draw(tuneOf([60]), 62, 0))).toEqual([[62, 0, 1]]);
});

test('the key follows the tune until it is chosen or has chords', () => {
  const free = {keyChosen: false, chords: []};
  expect(changeMelody(free, G_MAJOR)).toMatchObject({tonic: 7, mode: 'ionian'});
  expect(changeMelody(free, [])).toEqual({melody: []});
  expect(changeMelody({...free, keyChosen: true}, G_MAJOR)).toEqual({melody: G_MAJOR});
  expect(changeMelody({...free, chords: [{}]}, G_MAJOR)).toEqual({melody: G_MAJOR});
});

test("an import keeps a key that only the file's signature gave", () => {
  const tune = {melody: G_MAJOR, bars: BARS, tempo: null, key: suggestKey(G_MAJOR)};
  expect(importedFields(tune).keyChosen).toBe(false);
  const key = {tonic: 4, mode: 'aeolian', spellFlats: false};
  expect(importedFields({...tune, key, tempo: 72})).toMatchObject({
    ...key,
    tempo: 72,
    keyChosen: true,
  });
});
