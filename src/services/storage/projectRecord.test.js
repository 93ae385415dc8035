import fc from 'fast-check';
import {writeMidi} from '~/formats/midi/writeMidi';
import {writeMusicXml} from '~/formats/musicxml/writeMusicXml';
import {reviseProject} from '~/music/editing/revise';
import {detectKey} from '~/music/melody/detectKey';
import {measureScore} from '~/music/notation/measureScore';
import {chordSymbol} from '~/music/theory/describe';
import {buildTimeline} from '~/music/timeline';
// Saved by version 1. Every later release must open it, so it is never regenerated.
import savedByVersion1 from '../../../tests/fixtures/project-v1.json';
import {manyProjects, plainChords, storedLibrary} from '../../../tests/fixtures/projects';
import {encodeIndex, entryOfProject} from './indexRecord';
import {decodeProject, encodeProject} from './projectRecord';

const decode = record => decodeProject(savedByVersion1.id, JSON.stringify(record));

test('a project saved by version 1 opens whole', () => {
  const {project} = decode(savedByVersion1);
  const symbols = buildTimeline(project).chords.map(chord => chordSymbol(chord.spelling, 'ascii'));
  expect(symbols).toEqual(['Bbmaj7', 'G7/B', 'Cm7', 'F7', 'Bb']);
  expect(project).toMatchObject({name: 'Canción 🎹', tempo: 84, voicing: 'drop2'});
  expect(project.chords.map(chord => chord.startBeat)).toEqual([0, 4, 6, 8, 12]);
  expect(project.melody.map(note => note.pitch)).toEqual([74, 77, 76]);
  expect(JSON.parse(encodeProject(project))).toEqual(savedByVersion1);
});

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap(key => [
    [key],
    ...pathsIn(value[key]).map(path => [key, ...path]),
  ]);
}

test('a record with any one value replaced is refused, or safe to show, edit and export', () => {
  const ODD = [undefined, null, '', 'constructor', true, [], {}, -1, 0, 0.25, 0.3, 2, 64, 127, 1e9];
  let accepted = 0;
  for (const path of pathsIn(savedByVersion1)) {
    for (const odd of ODD) {
      const record = JSON.parse(JSON.stringify(savedByVersion1));
      path.slice(0, -1).reduce((value, key) => value[key], record)[path.at(-1)] = odd;
      const {project} = decode(record);
      if (!project) continue;
      accepted++;
      measureScore(buildTimeline(project), 'text');
      detectKey(project.melody);
      writeMidi(project, {includeMelody: true});
      writeMusicXml(project, {includeMelody: true});
      encodeProject(reviseProject(project, {chords: project.chords.slice(0, -1)}));
    }
  }
  expect(accepted).toBeGreaterThan(100);
});

test('any other text reads as unreadable', () => {
  const refused = fc.property(fc.oneof(fc.string(), fc.json()), text => {
    expect(decodeProject('song', text).problem).toMatch(/damaged|newer/);
  });
  fc.assert(refused, {seed: 1});
});

test("1,000 projects of 16 chords fit a browser's five million characters", () => {
  const pairs = storedLibrary(manyProjects(1000, {chords: plainChords(16)}));
  expect(pairs.flat().join('').length).toBeLessThan(4000000);
});

test("the index stays under Android's 2 MB a value, whatever the names and their number", () => {
  const longest = {name: '\u0001'.repeat(60), mode: 'harmonicMinor', kind: 'harmonization'};
  const entries = manyProjects(10000).map(project => entryOfProject({...project, ...longest}));
  expect(Buffer.byteLength(encodeIndex(entries))).toBeLessThan(2000000);
});
