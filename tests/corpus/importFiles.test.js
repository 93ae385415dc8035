import {readdirSync, readFileSync} from 'node:fs';
import {readMusicFile} from '~/formats/readMusicFile';
import {shapeImport} from '~/music/melody/shapeImport';
import {corpusPath} from '../support/corpus';
import {expectPlayableMelody} from '../support/importChecks';

const files = ['midi', 'musicxml'].flatMap(folder =>
  readdirSync(corpusPath('import-files', folder))
    .filter(name => !name.endsWith('.json'))
    .map(name => {
      const path = corpusPath('import-files', folder, name);
      const expected = JSON.parse(readFileSync(path.replace(/\.\w+$/, '.expected.json'), 'utf8'));
      return {name, bytes: new Uint8Array(readFileSync(path)), expected};
    }),
);
const withNotes = files.filter(({expected}) => expected.parts.length > 0);

const rounded = notes =>
  notes
    .map(note => note.map(value => Math.round(value * 1e6) / 1e6))
    .sort((a, b) => a[1] - b[1] || a[0] - b[0] || a[2] - b[2]);
const roughly = notes => notes.map(note => note.map(value => expect.closeTo(value, 4)));
const asTriples = notes =>
  rounded(notes.map(note => [note.pitch, note.startBeat, note.durationBeats]));

test('the corpus is complete', () => {
  expect(files.length).toBeGreaterThanOrEqual(48);
});

test.each(files.filter(file => !withNotes.includes(file)))('$name has no notes', ({bytes}) => {
  expect(() => readMusicFile(bytes)).toThrow(expect.objectContaining({reason: 'noNotes'}));
});

describe.each(withNotes)('$name', ({bytes, expected}) => {
  test('gives its parts and notes', () => {
    const {parts} = readMusicFile(bytes);
    expect(parts.map(part => part.notes.length)).toEqual(
      expected.parts.map(part => part.noteCount),
    );
    expected.parts.forEach(({name, nameBytesHex, notes}, index) => {
      if (!nameBytesHex) expect(parts[index].name).toBe(name);
      expect(asTriples(parts[index].notes).slice(0, notes.length)).toEqual(roughly(notes));
    });
  });

  test('gives its tempo, key, meter and pickup', () => {
    const {tempo, keySignature, parts} = readMusicFile(bytes);
    expect(tempo).toEqual(expected.tempoBpm && expect.closeTo(expected.tempoBpm, 2));
    expect(keySignature).toEqual(expected.key);
    const stated = parts[0].meters.filter(meter => meter.beats);
    const meters = new Set(stated.map(({beats, beatType}) => `${beats}/${beatType}`));
    expect([...meters]).toEqual(expected.allMeters.map(meter => meter.join('/')));
    if (expected.pickupQuarterNotes !== null) {
      expect(parts[0].pickupBeats).toBe(expected.pickupQuarterNotes);
    }
  });

  test('shapes each part into a melody', () => {
    const file = readMusicFile(bytes);
    file.parts.forEach((_, index) => expectPlayableMelody(shapeImport(file, index)));
  });
});
