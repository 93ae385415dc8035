import {expectedNotes, readScoreBack} from '../../../tests/support/readExports.js';
import {makeProject, seededProjects} from '../../../tests/support/seededProjects.js';
import {buildTimeline} from '../../music/timeline.js';
import {writeMusicXml} from './writeMusicXml.js';

const C = {root: 0, quality: 'maj'};
const BEATS_OF_TYPE = {whole: 4, half: 2, quarter: 1, eighth: 0.5, '16th': 0.25};

const note = (pitch, startBeat, durationBeats) => ({pitch, startBeat, durationBeats, velocity: 90});
const exported = (fields, options) =>
  readScoreBack(writeMusicXml(makeProject({chords: [C], ...fields}), options));
const harmonyOf = (chord, options) =>
  exported({chords: [chord]}, options).parts[0].harmonies[0].node;
const textsIn = node => node.children.map(child => child.text);
const notesIn = part => part.measures.flatMap(measure => measure.all('note'));

describe('seeded projects', () => {
  const scores = seededProjects(40, 2).map(project => ({
    project,
    ...readScoreBack(writeMusicXml(project)),
  }));

  test('hold the exact notes, the melody on top', () => {
    for (const {project, parts} of scores) {
      const {chords, melody} = expectedNotes(project);
      expect(parts.map(part => part.notes)).toEqual(melody.length ? [melody, chords] : [chords]);
    }
  });

  test('fill every bar of every voice', () => {
    for (const {project, parts} of scores) {
      const everyBar = sums => Array(buildTimeline(project).bars).fill(sums);
      expect(parts.at(-1).barSums).toEqual(everyBar({1: 1920, 5: 1920}));
      if (parts.length > 1) expect(parts[0].barSums).toEqual(everyBar({1: 1920}));
    }
  });

  test('draw each note as long as it sounds, and each tie that sounds', () => {
    const tieTypes = ties => ties.map(tie => tie.attributes.type).join();
    const wrong = scores
      .flatMap(({parts}) => parts.flatMap(notesIn))
      .filter(({one, all}) => {
        const drawn = BEATS_OF_TYPE[one('type').text] * (one('dot') ? 1.5 : 1);
        const tiesAgree = tieTypes(all('tie')) === tieTypes(one('notations')?.all('tied') ?? []);
        return drawn * 4 !== Number(one('duration').text) || !tiesAgree;
      });
    expect(wrong).toEqual([]);
  });

  test('have one harmony for each chord, on its beat, in the top part only', () => {
    for (const {project, parts} of scores) {
      const [top, ...others] = parts.map(part => part.harmonies.map(({at}) => at / 480));
      expect(top).toEqual(project.chords.map(chord => chord.startBeat));
      expect(others.flat()).toEqual([]);
    }
  });
});

test.each([
  ['maj', 'major', false],
  ['min', 'minor', true],
  ['dim', 'diminished', true],
  ['aug', 'augmented', true],
  ['sus2', 'suspended-second', false],
  ['sus4', 'suspended-fourth', false],
  ['7', 'dominant', false],
  ['maj7', 'major-seventh', true],
  ['m7', 'minor-seventh', true],
  ['m7b5', 'half-diminished', true],
  ['dim7', 'diminished-seventh', true],
  ['9', 'dominant-ninth', false],
  ['add9', 'major', false],
])('%s is %s', (quality, kind, hasSymbol) => {
  const [text, jazz] = ['text', 'jazz'].map(symbolStyle =>
    harmonyOf({root: 0, quality}, {symbolStyle}).one('kind'),
  );
  expect([text.text, jazz.text]).toEqual([kind, kind]);
  expect(text.attributes['use-symbols']).toBeUndefined();
  expect(jazz.attributes['use-symbols']).toBe(hasSymbol ? 'yes' : undefined);
});

test('writes a slash bass before the added ninth', () => {
  const {children} = harmonyOf({root: 3, quality: 'add9', bass: 10});
  expect(children.map(child => [child.name, ...textsIn(child)])).toEqual([
    ['root', 'E', '-1'],
    ['kind'],
    ['bass', 'B', '-1'],
    ['degree', '9', '0', 'add'],
  ]);
});

test.each([
  [{tonic: 6, spellFlats: true}, 71, ['C', '-1', '5']],
  [{tonic: 1, spellFlats: false}, 60, ['B', '1', '3']],
])('spelling crosses the octave in %j', (key, pitch, written) => {
  const chords = [{root: key.tonic, quality: 'maj'}];
  const {parts} = exported({...key, chords, melody: [note(pitch, 0, 4)]});
  expect(textsIn(notesIn(parts[0])[0].one('pitch'))).toEqual(written);
});

test.each([
  ['ionian', '2', 'major'],
  ['dorian', '0', 'dorian'],
  ['harmonicMinor', '-1', 'minor'],
])('states the tempo, and the key of D %s', (mode, ...key) => {
  const [first] = exported({tonic: 2, mode, tempo: 132}).parts[0].measures;
  expect(textsIn(first.one('attributes').one('key'))).toEqual(key);
  expect(first.one('direction').one('sound').attributes.tempo).toBe('132');
});

test.each([
  ['R&B <demo>', 'R&B <demo>'],
  ['&amp; "小星星" 🎹 ]]>', '&amp; "小星星" 🎹 ]]>'],
  ['a\u0000\u001b\ud83c\uffffb\nc', 'ab c'],
])('keeps the title %j, less what XML forbids', (name, title) => {
  expect(exported({name}).score.one('work').one('work-title').text).toBe(title);
});

test('leaves the melody out when asked', () => {
  const {parts} = exported({melody: [note(72, 0, 1)]}, {includeMelody: false});
  expect(parts).toHaveLength(1);
  expect(parts[0].harmonies).toHaveLength(1);
});

test('makes one voice of a melody that is unsorted, overlapping and off the grid', () => {
  const {parts} = exported({melody: [note(74, 1.02, 0.98), note(72, 0, 3)]});
  expect(parts[0].notes).toEqual(
    expectedNotes({chords: [], melody: [note(72, 0, 1), note(74, 1, 1)]}).melody,
  );
});

test('prints an accidental once in a bar, and cancels it', () => {
  const melody = [78, 78, 77, 76].map((pitch, beat) => note(pitch, beat, 1));
  const signs = notesIn(exported({melody}).parts[0]).map(each => each.one('accidental')?.text);
  expect(signs).toEqual(['sharp', undefined, 'natural', undefined]);
});

test('beams short notes within a beat', () => {
  const {parts} = exported({melody: [note(72, 0, 0.75), note(74, 0.75, 0.25)]});
  const beams = notesIn(parts[0]).map(each => each.all('beam').map(beam => beam.text));
  expect(beams.slice(0, 2)).toEqual([['begin'], ['end', 'backward hook']]);
});

test('puts four bars on a line when there are only chords', () => {
  const {measures} = exported({chords: Array(9).fill(C)}).parts[0];
  const lineStarts = measures.filter(measure => measure.one('print'));
  expect(lineStarts.map(measure => measure.attributes.number)).toEqual(['5', '9']);
});
