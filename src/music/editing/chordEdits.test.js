import fc from 'fast-check';
import {makeProject} from '../../../tests/fixtures/projects.js';
import {MELODY_PITCH_RANGE, VOICINGS} from '../limits.js';
import {MODE_NAMES} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {QUALITY_NAMES} from '../theory/qualities.js';
import {
  changeKey,
  duplicateChord,
  moveChord,
  placeChord,
  removeChord,
  resizeChord,
} from './chordEdits.js';
import {reviseProject} from './revise.js';

const check = (...property) => fc.assert(fc.property(...property), {seed: 1, numRuns: 100});

const anyPitchClass = fc.nat(11);
const anyBeats = fc.constantFrom(2, 4, 6, 16);
const anyChord = fc.record({
  root: anyPitchClass,
  quality: fc.constantFrom(...QUALITY_NAMES),
  bass: fc.option(anyPitchClass, {freq: 2}),
  durationBeats: anyBeats,
});
const tuneOf = pitches =>
  pitches.map((pitch, index) => ({pitch, startBeat: 2 * index, durationBeats: 2}));
const anyProject = fc
  .record({
    tonic: anyPitchClass,
    mode: fc.constantFrom(...MODE_NAMES),
    voicing: fc.constantFrom(...VOICINGS),
    chords: fc.array(anyChord, {minLength: 1, maxLength: 8}),
    melody: fc.array(fc.integer(MELODY_PITCH_RANGE), {maxLength: 8}).map(tuneOf),
  })
  .map(makeProject);

// Each gives its changes and the first slot that it touches.
const EDITS = {
  replace: (project, {at, chord}) => [placeChord(project, at, chord), at],
  append: (project, {count, chord}) => [placeChord(project, count, chord), count],
  resize: (project, {at, chord}) => [resizeChord(project, at, chord.durationBeats), at],
  duplicate: (project, {at}) => [duplicateChord(project, at), at + 1],
  remove: (project, {at}) => [removeChord(project, at), at],
  move: (project, {at, to}) => [moveChord(project, at, to), Math.min(at, to)],
};

const voicingsOf = chords => chords.map(chord => chord.voicedNotes);
const pluck = ({chords}, field) => chords.map(chord => chord[field]);

test.each(Object.keys(EDITS))('%s leaves no gap, and keeps the voicings before it', name => {
  check(anyProject, fc.nat(), fc.nat(), anyChord, (project, at, to, chord) => {
    const count = project.chords.length;
    const [changes, first] = EDITS[name](project, {at: at % count, to: to % count, count, chord});
    const {chords} = reviseProject(project, changes);

    let startBeat = 0;
    chords.forEach((placed, index) => {
      expect(placed).toMatchObject({index, startBeat});
      expect(pitchClass(placed.voicedNotes[0])).toBe(placed.bass ?? placed.root);
      startBeat += placed.durationBeats;
    });
    expect(voicingsOf(chords.slice(0, first))).toEqual(voicingsOf(project.chords.slice(0, first)));
  });
});

test('each edit changes the slot that it names', () => {
  const project = makeProject();
  const after = (changes, field = 'root') => pluck(reviseProject(project, changes), field);
  const dMinor = {root: 2, quality: 'min'};
  expect(after(placeChord(project, 2, dMinor))).toEqual([0, 9, 2, 7]);
  expect(after(placeChord(project, 4, dMinor))).toEqual([0, 9, 5, 7, 2]);
  expect(after(duplicateChord(project, 1))).toEqual([0, 9, 9, 5, 7]);
  expect(after(removeChord(project, 1))).toEqual([0, 5, 7]);
  expect(after(moveChord(project, 0, 2))).toEqual([9, 5, 0, 7]);
  expect(after(resizeChord(project, 1, 6), 'durationBeats')).toEqual([4, 6, 4, 4]);
});

test('a new tonic transposes chords and melody, and keeps numerals and warnings', () => {
  check(anyProject, anyPitchClass, (project, tonic) => {
    const moved = reviseProject(project, changeKey(project, {tonic}));
    const shifted = pitch => (pitch === null ? null : pitchClass(pitch + tonic - project.tonic));
    for (const field of ['root', 'bass']) {
      expect(pluck(moved, field)).toEqual(pluck(project, field).map(shifted));
    }
    for (const field of ['romanNumeral', 'warning']) {
      expect(pluck(moved, field)).toEqual(pluck(project, field));
    }
    project.melody.forEach((note, index) => {
      const {pitch} = moved.melody[index];
      expect(pitchClass(pitch)).toBe(shifted(note.pitch));
      expect(pitch).toBeGreaterThanOrEqual(MELODY_PITCH_RANGE.min);
      expect(pitch).toBeLessThanOrEqual(MELODY_PITCH_RANGE.max);
    });
  });
});

test('a new tonic gives no bass to a stored chord that lacks the field', () => {
  const project = makeProject();
  const chords = project.chords.map(({bass, ...chord}) => chord);
  const moved = reviseProject(project, changeKey({...project, chords}, {tonic: 2}));
  expect(pluck(moved, 'bass')).toEqual([null, null, null, null]);
});

test('a new mode keeps every note', () => {
  check(anyProject, fc.constantFrom(...MODE_NAMES), (project, mode) => {
    const renamed = reviseProject(project, changeKey(project, {mode}));
    expect(renamed.mode).toBe(mode);
    expect(voicingsOf(renamed.chords)).toEqual(voicingsOf(project.chords));
  });
});

test('warnings follow edits to the chords and the tune', () => {
  // C E, A C, F A, G B over C Am F G.
  const project = makeProject({melody: tuneOf([72, 76, 69, 72, 65, 69, 67, 71])});
  const warned = changes => pluck(reviseProject(project, changes), 'warning');
  expect(warned({})).toEqual([false, false, false, false]);
  expect(warned(placeChord(project, 1, {root: 7, quality: 'maj'}))).toEqual([
    false,
    true,
    false,
    false,
  ]);
  expect(warned(moveChord(project, 2, 3))).toEqual([false, false, true, true]);
  expect(warned({melody: tuneOf([74])})).toEqual([true, false, false, false]);
});

test('a new tempo leaves the very same chords, so nothing is drawn again', () => {
  check(anyProject, project => {
    const faster = reviseProject(project, {tempo: project.tempo + 1});
    expect(faster.tempo).toBe(project.tempo + 1);
    expect(faster.chords).toBe(project.chords);
  });
});
