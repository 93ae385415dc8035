import fc from 'fast-check';
import {zipSync} from 'fflate';
import {
  meterEvent,
  midiFile,
  noteEvents,
  refusedAs,
  tempoEvent,
  track,
  utf8,
  xmlMeter,
  xmlNote,
  xmlScore,
} from '../../tests/support/importFiles.js';
import {expectPlayableMelody} from '../../tests/support/importChecks.js';
import {shapeImport} from '../music/melody/shapeImport.js';
import {readMusicFile, readMusicFileInSteps} from './readMusicFile.js';
import {MAX_FILE_BYTES, Refusal} from './refusal.js';

const MEGABYTE = 1024 * 1024;
// Where an archive's first entry states its unpacked size.
const OWN_SIZE_OFFSET = 22;
const BAR =
  xmlNote('C4', 1) + xmlNote('E4', 1, '<chord/>') + xmlNote('G4', 2, '<tie type="start"/>');

const container = path =>
  utf8(`<container><rootfiles><rootfile full-path="${path}"/></rootfiles></container>`);
const zip = entries => zipSync(entries, {mtime: '2020-01-01'});
const mxlOf = score => zip({'META-INF/container.xml': container('a.xml'), 'a.xml': score});
const scale = count =>
  Array.from({length: count}, (_, index) => noteEvents(60 + (index % 12), 240)).flat();

const xml = utf8(xmlScore([xmlMeter(3, 4) + BAR, xmlNote('G4', 3, '<tie type="stop"/>'), BAR]));
const SAMPLES = {
  MIDI: midiFile([track([tempoEvent(0, 100), meterEvent(0, 3, 4)]), track(scale(12))]),
  MusicXML: xml,
  mxl: mxlOf(xml),
};

function readOrRefuse(bytes) {
  try {
    return readMusicFile(bytes);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

// Rewrites the unpacked size that the archive's directory gives for its last entry.
function claimingSize(archive, size) {
  const changed = Buffer.from(archive);
  changed.writeUInt32LE(size, changed.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(changed);
}

test.each([
  ['tooLarge', 'a file over 5 MB', new Uint8Array(MAX_FILE_BYTES + 1)],
  [
    'tooLarge',
    'an archive that claims over 50 MB',
    claimingSize(mxlOf([xml, {level: 0}]), 51 * MEGABYTE),
  ],
  ['damaged', 'an archive without its score', zip({'META-INF/container.xml': container('a.xml')})],
  ['notMusic', 'an empty file', new Uint8Array(0)],
  ['notMusic', 'text', utf8('Dear diary, <score-partwise> is a tag.')],
  ['notMusic', 'other XML', utf8('<?xml version="1.0"?><!DOCTYPE html><html></html>')],
  ['notMusic', 'another archive', zip({'word/document.xml': utf8('<document/>')})],
  ['noNotes', 'a score of rests', utf8(xmlScore(['<note><rest/><duration>4</duration></note>']))],
  ['noNotes', 'drums', midiFile([track(noteEvents(36, 480, 9))])],
])('gives %s for %s', (reason, _, bytes) => {
  expect(() => readMusicFile(bytes)).toThrow(refusedAs(reason));
});

test.each([
  [
    'that its container names',
    {'b.xml': utf8('<b/>'), 'META-INF/container.xml': container('s/ü.xml'), 's/ü.xml': xml},
  ],
  ['without a container', {'__MACOSX/._a.xml': utf8('?'), 'a.musicxml': xml}],
  ['stored without compression', {'a.xml': [xml, {level: 0}]}],
])('reads the score in an archive %s', (_, entries) => {
  expect(readMusicFile(zip(entries))).toEqual(readMusicFile(xml));
});

describe('an archive that understates its size', () => {
  const padded = megabytes =>
    zip({'a.xml': Buffer.concat([xml, Buffer.alloc(megabytes * MEGABYTE, ' ')])});

  function progressAtRefusal(archive) {
    let reached = 0;
    const read = () => {
      for (const progress of readMusicFileInSteps(archive)) reached = progress;
    };
    expect(read).toThrow(refusedAs('damaged'));
    return reached;
  }

  test("is refused unopened when the entry's own header says more", () => {
    expect(progressAtRefusal(claimingSize(padded(2), MEGABYTE))).toBe(0);
  });

  test('is refused early when filler is on course to pass 50 MB', () => {
    const archive = Buffer.from(claimingSize(padded(60), 49 * MEGABYTE));
    archive.writeUInt32LE(49 * MEGABYTE, OWN_SIZE_OFFSET);
    expect(progressAtRefusal(new Uint8Array(archive))).toBeLessThan(0.1);
  });

  test('is refused on outgrowing a size that both headers state', () => {
    const archive = Buffer.from(claimingSize(padded(1), 100));
    archive.writeUInt32LE(100, OWN_SIZE_OFFSET);
    expect(progressAtRefusal(new Uint8Array(archive))).toBe(0);
  });

  test('is told from one that is honest about its filler', () => {
    expect(readMusicFile(padded(6))).toEqual(readMusicFile(xml));
  });
});

test('refuses an archive in which one note has become another', () => {
  const archive = Buffer.from(mxlOf([xml, {level: 0}]));
  archive.write('D', archive.indexOf('C</step>'));
  expect(() => readMusicFile(new Uint8Array(archive))).toThrow(refusedAs('damaged'));
});

const longXml = utf8(xmlScore(new Array(2000).fill(BAR)));
test.each([
  ['MIDI', midiFile([track(scale(12000)), track(scale(12000))])],
  ['MusicXML', longXml],
  ['mxl', mxlOf(longXml)],
])('progress through a long %s file rises in small steps', (_, bytes) => {
  const progress = [0, ...readMusicFileInSteps(bytes), 1];
  const rises = progress.slice(1).map((value, index) => value - progress[index]);
  expect(Math.min(...rises)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...rises)).toBeLessThan(0.2);
});

describe.each(Object.entries(SAMPLES))('a damaged %s file', (format, sample) => {
  const whole = readMusicFile(sample);

  test('cut short anywhere gives all its notes or a refusal', () => {
    for (let length = 0; length < sample.length; length++) {
      expect([whole, null]).toContainEqual(readOrRefuse(sample.slice(0, length)));
    }
  });

  test('gives a melody or a refusal, whichever bytes change', () => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(...utf8('0019.-e<>/"&\0\x7f')));
    const inserted = fc.array(byte, {maxLength: 2});
    const edit = fc.tuple(fc.nat(sample.length - 1), fc.nat(2), inserted);
    const overwrite = fc.tuple(fc.nat(sample.length - 1), fc.constant(1), fc.tuple(byte));
    const edits = fc.array(fc.oneof(edit, overwrite), {minLength: 1, maxLength: 3});
    fc.assert(
      fc.property(edits, changes => {
        const bytes = [...sample];
        for (const [at, removed, added] of changes) bytes.splice(at, removed, ...added);
        const file = readOrRefuse(Uint8Array.from(bytes));
        file?.parts.forEach((_, index) => expectPlayableMelody(shapeImport(file, index)));
        // Only an archive has a checksum, by which to tell changed notes from written ones.
        if (format === 'mxl') expect([whole, null]).toContainEqual(file);
      }),
      {seed: 7, numRuns: 1500},
    );
  });
});
