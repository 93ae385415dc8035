import {triples} from '../../tests/support/importFiles.js';
import {makeProject, seededProjects} from '../../tests/support/seededProjects.js';
import {newNote} from '../music/editing/melodyEdits.js';
import {shapeImport} from '../music/melody/shapeImport.js';
import {writeMidi} from './midi/writeMidi.js';
import {writeMusicXml} from './musicxml/writeMusicXml.js';
import {readMusicFile} from './readMusicFile.js';

const projects = seededProjects(60, 7).filter(project => project.melody.length > 0);

describe.each([
  ['MIDI', writeMidi, 1],
  ['MusicXML', writeMusicXml, 0],
])('exported as %s', (_, write, melodyPart) => {
  const importBack = project => shapeImport(readMusicFile(write(project)), melodyPart);

  test('a melody comes back unchanged, with its tempo', () => {
    expect(projects.length).toBeGreaterThan(10);
    for (const project of projects) {
      const {melody, tempo, notices} = importBack(project);
      expect([triples(melody), tempo, notices]).toEqual([
        triples(project.melody),
        project.tempo,
        [],
      ]);
    }
  });

  test('a drawn note keeps its velocity', () => {
    const melody = [newNote({melody: [], bars: 2}, {pitch: 72, beat: 3}, 2)];
    const project = makeProject({chords: [{root: 0, quality: 'maj'}], melody});
    expect(importBack(project).melody).toEqual(melody);
  });
});
