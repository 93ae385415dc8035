// Has MuseScore turn our MusicXML into MIDI, and compares the notes and tempo with our own MIDI.
// It also draws the pages, for a person to look at.
//   npm run check:musescore -- [folder for the files]
import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readFileSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {writeMidi} from '../src/formats/midi/writeMidi.js';
import {writeMusicXml} from '../src/formats/musicxml/writeMusicXml.js';
import {QUALITY_NAMES} from '../src/music/theory/qualities.js';
import {readMidiBack} from '../tests/support/readExports.js';
import {makeProject, seededProjects} from '../tests/support/seededProjects.js';

const SAMPLE_SIZE = 24;
const SIXTEENTH_TICKS = 120;

const everyQuality = makeProject({
  name: 'Every quality <R&B>',
  tonic: 3,
  spellFlats: true,
  chords: [
    ...QUALITY_NAMES.map((quality, index) => ({root: [3, 5, 8, 10][index % 4], quality})),
    {root: 3, quality: 'maj', bass: 7, durationBeats: 2},
    {root: 8, quality: 'add9', bass: 0, durationBeats: 4},
    {root: 10, quality: '7', bass: 8, durationBeats: 6},
  ],
});

const cases = [
  {name: 'qualities-text', project: everyQuality, symbolStyle: 'text'},
  {name: 'qualities-jazz', project: everyQuality, symbolStyle: 'jazz'},
  ...seededProjects(SAMPLE_SIZE, 3).map((project, index) => ({
    name: `seeded-${index}`,
    project,
    symbolStyle: index % 2 ? 'jazz' : 'text',
  })),
];

const folder = process.argv[2] ?? mkdtempSync(path.join(tmpdir(), 'musescore-'));
mkdirSync(folder, {recursive: true});
const file = (name, extension) => path.resolve(folder, `${name}.${extension}`);

const jobs = cases.map(({name, project, symbolStyle}) => {
  writeFileSync(file(name, 'musicxml'), writeMusicXml(project, {symbolStyle}));
  return {in: file(name, 'musicxml'), out: [file(name, 'mid'), file(name, 'png')]};
});
writeFileSync(file('jobs', 'json'), JSON.stringify(jobs));
execFileSync('mscore3', ['-r', '110', '-T', '10', '-j', file('jobs', 'json')], {
  env: {...process.env, QT_QPA_PLATFORM: 'offscreen'},
  stdio: 'pipe',
});

// MuseScore lifts each note a little early, so ends are rounded up to the grid.
function summary(bytes) {
  const {tempo, tracks} = readMidiBack(bytes);
  const notes = tracks.flatMap(track => track.notes);
  const endOf = ({end}) => Math.ceil(end / SIXTEENTH_TICKS) * SIXTEENTH_TICKS;
  return {tempo, notes: notes.map(note => `${note.start} ${note.pitch} ${endOf(note)}`).sort()};
}

for (const {name, project} of cases) {
  const ours = summary(writeMidi(project));
  const same = isDeepStrictEqual(ours, summary(readFileSync(file(name, 'mid'))));
  console.log(`${name.padEnd(16)} ${ours.notes.length} notes: ${same ? 'same' : 'DIFFERENT'}`);
  if (!same) process.exitCode = 1;
}
console.log(`Scores and pages are in ${folder}`);
