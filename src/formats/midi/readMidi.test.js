import {
  ascii,
  chunk,
  eventBytes,
  meta,
  meterEvent,
  midiFile,
  noteEvents,
  refusedAs,
  tempoEvent,
  track,
  triples,
  utf8,
} from '../../../tests/support/importFiles.js';
import {readMusicFile} from '../readMusicFile.js';

const TUNE = [...noteEvents(60, 480), ...noteEvents(62, 240)];
const TUNE_NOTES = [
  [60, 0, 1],
  [62, 1, 0.5],
];

const read = (events, options) => readMusicFile(midiFile([track(events)], options));
const notesOf = bytes => readMusicFile(bytes).parts.map(part => triples(part.notes));
const notesIn = (events, options) => notesOf(midiFile([track(events)], options));
const sysex = (delta, data) => [delta, 0xf0, data.length + 1, ...data, 0xf7];

describe('events', () => {
  test('running status outlasts meta, sysex and stray system messages', () => {
    const events = [
      [0, 0x90, 60, 100],
      meta(0, 0x01, ascii('text')),
      [480, 60, 0],
      sysex(0, [0x7e, 0x7f, 9, 1]),
      [0, 62, 100],
      [0, 0xf2, 1, 2],
      [0, 0xf8],
      [240, 62, 0],
    ];
    expect(notesIn(events)).toEqual([TUNE_NOTES]);
  });

  test('other channel messages take their own number of bytes', () => {
    const others = [
      [0, 0xc0, 5],
      [0, 6],
      [0, 0xd0, 9],
      [0, 0xa0, 60, 1],
      [0, 0xb0, 7, 200],
      [0, 0xe0, 0, 64],
    ];
    expect(notesIn([...others, ...TUNE])).toEqual([TUNE_NOTES]);
  });

  test('overlapping notes on one key end in the order they began', () => {
    const events = [
      [0, 0x90, 60, 90],
      [480, 60, 90],
      [240, 60, 0],
      [480, 60, 0],
      [0, 60, 0],
    ];
    expect(notesIn(events)).toEqual([
      [
        [60, 0, 1.5],
        [60, 1, 1.5],
      ],
    ]);
  });

  test('a lost note-off does not lengthen the notes after it', () => {
    const events = [
      [0, 0x90, 60, 90],
      [480, 60, 90],
      [480, 60, 0],
      [960, 60, 90],
      [480, 60, 0],
      [0, 64, 90],
      meta(960, 0x01, []),
    ];
    expect(notesIn(events)).toEqual([
      [
        [60, 0, 2],
        [60, 1, 1],
        [60, 4, 1],
        [64, 5, 2],
      ],
    ]);
  });

  test('gives the name, the first tempo and the signature', () => {
    const file = read([
      meta(0, 0x03, [...utf8(' Flöte\0')]),
      tempoEvent(0, 100),
      meta(0, 0x59, [0xfd, 1]),
      ...TUNE,
      tempoEvent(0, 60),
    ]);
    const keySignature = {fifths: -3, mode: 'minor'};
    expect(file).toMatchObject({tempo: 100, keySignature, parts: [{name: 'Flöte', keySignature}]});
  });

  test('passes over a tempo, meter or signature that makes no sense', () => {
    const file = read([
      meta(0, 0x51, [0, 0, 0]),
      meta(0, 0x58, [0, 2]),
      meta(0, 0x59, [99, 0]),
      ...TUNE,
    ]);
    expect(file).toMatchObject({
      tempo: null,
      keySignature: null,
      parts: [{meters: [{beats: null}]}],
    });
  });

  test('SMPTE time follows the tempo changes', () => {
    const events = [
      tempoEvent(0, 60),
      ...noteEvents(60, 1000),
      tempoEvent(0, 120),
      ...noteEvents(62, 250),
    ];
    expect(notesIn(events, {division: 0xe728})).toEqual([TUNE_NOTES]);
  });
});

describe('parts', () => {
  const twoChannels = [
    ...noteEvents(60, 480, 3),
    ...noteEvents(64, 480, 1),
    ...noteEvents(36, 480, 9),
  ];

  test('are the channels of a type-0 file, and the tracks of others', () => {
    expect(notesIn(twoChannels, {format: 0})).toEqual([[[64, 1, 1]], [[60, 0, 1]]]);
    expect(notesIn(twoChannels)).toEqual([
      [
        [60, 0, 1],
        [64, 1, 1],
      ],
    ]);
  });

  const xgOn = sysex(0, [0x43, 0x10, 0x4c, 0, 0, 0x7e, 0]);
  test.each([
    ['GM2', [[0, 0xb0, 0, 120]]],
    ['XG', [xgOn, [0, 0xb0, 0, 127]]],
    ['GS', [sysex(0, [0x41, 0x10, 0x42, 0x12, 0x40, 0x11, 0x15, 2, 0x18])]],
  ])('leave out a channel that %s turns to drums', (_, setUp) => {
    expect(() => read([...setUp, ...TUNE])).toThrow(refusedAs('noNotes'));
  });

  test('keep bank 127 outside XG, where it holds instruments', () => {
    expect(notesIn([[0, 0xb0, 0, 127], ...TUNE])).toEqual([TUNE_NOTES]);
  });

  test.each([
    ['1/4 before 4/4', [meterEvent(0, 1, 4), meterEvent(480, 4, 4)], 1],
    ['3/8 before 6/8', [meterEvent(0, 3, 8), meterEvent(720, 6, 8)], 1.5],
    ['4/4 restated early', [meterEvent(0, 4, 4), meterEvent(480, 4, 4)], 1],
    ['two bars of 2/4', [meterEvent(0, 2, 4), meterEvent(1920, 4, 4)], 0],
    ['changing meters', [meterEvent(0, 3, 4), meterEvent(1440, 4, 4), meterEvent(1920, 5, 4)], 0],
  ])('find the pickup of %s', (_, meters, pickupBeats) => {
    expect(readMusicFile(midiFile([track(meters), track(TUNE)])).parts).toMatchObject([
      {pickupBeats},
    ]);
  });
});

describe('chunks', () => {
  const plain = [...midiFile([track(TUNE)])];
  const overstated = track(TUNE).map((byte, index) => (index === 7 ? byte + 5 : byte));

  test.each([
    [
      'a RIFF wrapper',
      [...ascii('RIFF\0\0\0\0RMIDDISP\x01\0\0\0x\0data'), plain.length, 0, 0, 0, ...plain],
    ],
    ['a MacBinary header', [...new Uint8Array(128), ...plain]],
    ['padding at the end', [...plain, ...new Array(40).fill(0x1a)]],
    ['an unknown chunk', midiFile([chunk('XFIH', [1, 2, 3]), track(TUNE)], {trackCount: 1})],
    ['no end-of-track event', midiFile([chunk('MTrk', eventBytes(TUNE))])],
    ['an overstated track length', midiFile([overstated, track([])])],
  ])('reads a file with %s', (_, bytes) => {
    expect(notesOf(Uint8Array.from(bytes))).toEqual([TUNE_NOTES]);
  });

  test.each([
    ['a missing track', midiFile([track(TUNE)], {trackCount: 2})],
    ['no ticks to the beat', midiFile([track(TUNE)], {division: 0})],
    ['data before any status', midiFile([track([[0, 60, 100], ...TUNE])])],
    ['an endless delta time', midiFile([chunk('MTrk', [0x81, 0x81, 0x81, 0x81, 0, 0x90, 60, 1])])],
    ['a meta event longer than its track', midiFile([track([...TUNE, [0, 0xff, 1, 99]])])],
  ])('refuses a file with %s', (_, bytes) => {
    expect(() => readMusicFile(bytes)).toThrow(refusedAs('damaged'));
  });
});
