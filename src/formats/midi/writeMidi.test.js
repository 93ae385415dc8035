import {expectedNotes, readMidiBack} from '../../../tests/support/readExports.js';
import {makeProject, seededProjects} from '../../../tests/support/seededProjects.js';
import {buildTimeline} from '../../music/timeline.js';
import {writeMidi} from './writeMidi.js';

const C = {root: 0, quality: 'maj'};
const MELODY = [
  {pitch: 79, startBeat: 2, durationBeats: 0.25, velocity: 40},
  {pitch: 76, startBeat: 0, durationBeats: 2, velocity: 100},
];

const exported = (fields, options) =>
  readMidiBack(writeMidi(makeProject({chords: [C], ...fields}), options));
const texts = (track, type) => track.all(type).map(({text}) => text);

test('an outside reader finds the exact notes, tempo and length of 252 seeded projects', () => {
  for (const project of seededProjects(252, 1)) {
    const {header, tempo, tracks} = readMidiBack(writeMidi(project));
    const {chords, melody} = expectedNotes(project);
    const voices = melody.length > 0 ? [chords, melody] : [chords];
    const lastBarline = buildTimeline(project).bars * 1920;
    expect(header).toEqual({format: 1, numTracks: voices.length, ticksPerBeat: 480});
    expect(tempo).toBe(project.tempo);
    expect(tracks.map(track => track.notes)).toEqual(voices);
    expect(tracks.map(track => track.all('endOfTrack')[0].tick)).toEqual(
      voices.map(() => lastBarline),
    );
  }
});

test('names the tracks, and gives each its own channel and the velocities that play', () => {
  const {tracks} = exported({melody: MELODY});
  expect(tracks.map(track => texts(track, 'trackName'))).toEqual([['Chords'], ['Melody']]);
  expect(tracks[0].all('noteOn')[0]).toMatchObject({channel: 0, velocity: 76});
  expect(tracks[1].all('noteOn')).toMatchObject([
    {channel: 1, velocity: 100},
    {channel: 1, velocity: 40},
  ]);
});

test('eight bars end at tick 15360, though the melody stops early', () => {
  const {tracks} = exported({chords: Array(8).fill(C), melody: MELODY});
  expect(tracks.map(track => track.all('endOfTrack')[0].tick)).toEqual([15360, 15360]);
});

test('has one track when the melody is left out or absent', () => {
  expect(exported({melody: MELODY}, {includeMelody: false}).tracks).toHaveLength(1);
  expect(exported({melody: undefined}, {includeMelody: true}).tracks).toHaveLength(1);
});

test('marks each chord in ASCII, whatever the symbol style', () => {
  const chords = [
    {root: 10, quality: 'maj7', durationBeats: 2},
    {...C, bass: 4},
    {root: 6, quality: 'm7b5'},
  ];
  expect(exported({chords}, {symbolStyle: 'jazz'}).tracks[0].all('marker')).toMatchObject([
    {tick: 0, text: 'Bbmaj7'},
    {tick: 960, text: 'C/E'},
    {tick: 2880, text: 'F#m7b5'},
  ]);
});

test.each([
  [{tonic: 3, spellFlats: true, mode: 'ionian'}, -3, 0],
  [{tonic: 6, mode: 'harmonicMinor'}, 3, 1],
  [{tonic: 2, mode: 'dorian'}, 0, 1],
  [{tonic: 2, mode: 'mixolydian'}, 1, 0],
])('writes the meter and the signature of %j', (fields, key, scale) => {
  const [track] = exported(fields).tracks;
  expect(track.all('keySignature')).toMatchObject([{tick: 0, key, scale}]);
  expect(track.all('timeSignature')).toMatchObject([{tick: 0, numerator: 4, denominator: 4}]);
});

test('holds the title in UTF-8, with its length in bytes', () => {
  const name = '小星星'.repeat(20);
  const [text] = texts(exported({name}).tracks[0], 'text');
  expect(Buffer.from(text, 'latin1').toString()).toBe(name);
});
