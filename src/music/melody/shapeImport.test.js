import fc from 'fast-check';
import {triples} from '../../../tests/support/importFiles.js';
import {expectPlayableMelody} from '../../../tests/support/importChecks.js';
import {shapeImport} from './shapeImport.js';

const meter = (startBeat, beats, beatType, barBeats = (4 * beats) / beatType) => ({
  startBeat,
  barBeats,
  beats,
  beatType,
});

function shape(written, {tempo = null, ...part} = {}) {
  const notes = written
    .map(([pitch, startBeat, durationBeats]) => ({pitch, startBeat, durationBeats, velocity: 80}))
    .sort((a, b) => a.startBeat - b.startBeat);
  const plain = {notes, meters: [meter(0, 4, 4)], pickupBeats: 0, keySignature: null};
  return shapeImport({tempo, parts: [{...plain, ...part}]}, 0);
}
const melodyOf = (written, part) => triples(shape(written, part).melody);
const run = (pitches, step, length = step, from = 0) =>
  pitches.map((pitch, index) => [pitch, from + index * step, length]);

describe('the top line', () => {
  const TUNE = [
    [76, 0, 2],
    [74, 2, 1],
    [72, 3, 1],
  ];

  test.each([
    [
      'block chords',
      [
        [60, 0, 4],
        [64, 0, 4],
        [67, 2, 2],
      ],
    ],
    ['a moving bass', run([48, 55, 52, 55, 48, 55, 52, 55], 0.5)],
    [
      'an inner voice that moves early',
      [
        [67, 0, 1.5],
        [65, 1.5, 2.5],
      ],
    ],
    [
      'a chord struck just ahead',
      [
        [48, 1.86, 2],
        [55, 1.9, 2],
      ],
    ],
    ['its own double', TUNE],
  ])('is found above %s', (_, accompaniment) => {
    expect(melodyOf([...accompaniment, ...TUNE])).toEqual(TUNE);
  });

  test('leaves the left hand out of its rests', () => {
    const detached = run([79, 77, 76, 72], 1, 0.5);
    expect(melodyOf([...run([48, 55, 52, 55, 48, 55, 52, 55], 0.5), ...detached])).toEqual(
      detached,
    );
  });

  test('follows the tune down when it stays there', () => {
    const low = run([55, 57, 59, 60, 59, 57], 1, 1, 2);
    expect(melodyOf([[79, 0, 2], [52, 0, 2], ...low])).toEqual([[79, 0, 2], ...low]);
  });

  test('takes a rolled chord on its beat', () => {
    expect(
      melodyOf([
        [48, 0, 2],
        [55, 0.08, 2],
        [64, 0.16, 1.84],
      ]),
    ).toEqual([[64, 0, 2]]);
  });

  test.each([
    [1, 1.3],
    [0.5, 0.7],
    [0.25, 0.35],
  ])('keeps legato notes %f beats apart', (step, length) => {
    const pitches = [72, 71, 69, 67, 69, 71, 72, 60];
    expect(melodyOf(run(pitches, step, length)).slice(0, -1)).toEqual(
      run(pitches, step).slice(0, -1),
    );
  });
});

describe('the snap', () => {
  test('closes the gaps that early releases leave, and keeps staccato', () => {
    expect(
      melodyOf([
        [60, 0, 3.8],
        [62, 4, 0.85],
        [64, 5, 0.49],
        [65, 6, 0.75],
        [67, 7, 1],
      ]),
    ).toEqual([
      [60, 0, 4],
      [62, 4, 1],
      [64, 5, 0.5],
      [65, 6, 0.75],
      [67, 7, 1],
    ]);
  });

  test('keeps triplets, and short notes that have room', () => {
    expect(melodyOf(run([60, 62, 64], 1 / 3))).toEqual([
      [60, 0, 0.25],
      [62, 0.25, 0.5],
      [64, 0.75, 0.25],
    ]);
    expect(
      melodyOf([
        [60, 0, 0.9],
        [62, 0.9, 0.1],
        [64, 1, 1],
      ]),
    ).toEqual([
      [60, 0, 0.75],
      [62, 0.75, 0.25],
      [64, 1, 1],
    ]);
    expect(
      melodyOf([
        [60, 0, 0.125],
        [62, 0.125, 0.875],
      ]),
    ).toEqual([
      [60, 0, 0.25],
      [62, 0.25, 0.75],
    ]);
  });

  test('keeps the notes on the grid when a run is too fast for it', () => {
    expect(melodyOf(run([60, 62, 64, 65, 67], 0.125))).toEqual(run([60, 64, 67], 0.25));
  });

  test('gives triggers a length, unless there are real notes', () => {
    expect(melodyOf(run([60, 62], 1, 0))).toEqual(run([60, 62], 1, 0.25));
    expect(
      melodyOf([
        [80, 0, 0],
        [60, 4, 1],
      ]),
    ).toEqual([[60, 0, 1]]);
  });
});

describe('bars', () => {
  test('empty ones go before the trim, and the rests of the first stay', () => {
    const notes = run(new Array(63).fill(60), 1, 1, 81);
    expect(shape(notes)).toMatchObject({bars: 16, notices: []});
    expect(melodyOf(notes)[0]).toEqual([60, 1, 1]);
    expect(shape([...notes, [62, 144, 1]])).toMatchObject({bars: 16, notices: ['trimmed']});
  });

  test('a note held past the last is cut, with a notice', () => {
    expect(shape([[60, 0, 70]])).toMatchObject({
      melody: [{durationBeats: 64}],
      notices: ['trimmed'],
    });
  });

  test('a note played just ahead of its bar does not keep the bar before', () => {
    expect(melodyOf([[60, 7.95, 1]])).toEqual([[60, 0, 1]]);
  });

  test.each([
    ['short', [meter(0, 4, 4, 1), meter(1, 4, 4)]],
    ['in a meter of its own', [meter(0, 1, 4), meter(1, 4, 4)]],
  ])('a pickup that is %s ends a bar of its own', (_, meters) => {
    const {melody, notices} = shape(
      [
        [67, 0, 1],
        [72, 1, 4],
      ],
      {meters, pickupBeats: 1},
    );
    expect([triples(melody), notices]).toEqual([
      [
        [67, 3, 1],
        [72, 4, 4],
      ],
      [],
    ]);
  });

  test('short ones are padded, and a held note crosses the padding', () => {
    const waltz = [
      [60, 0, 2],
      [62, 2, 1.02],
      [64, 2.97, 4.03],
    ];
    const {melody, notices} = shape(waltz, {meters: [meter(0, 3, 4)]});
    expect([triples(melody), notices]).toEqual([
      [
        [60, 0, 2],
        [62, 2, 1],
        [64, 4, 5],
      ],
      ['meter'],
    ]);
  });

  test('long ones are scaled, through changes of meter', () => {
    const meters = [meter(0, 12, 8), meter(6, 2, 4), meter(8, 4, 4)];
    expect(
      melodyOf(
        [
          [60, 0, 3],
          [62, 3, 3],
          [64, 6, 2],
          [65, 8, 4],
        ],
        {meters},
      ),
    ).toEqual([
      [60, 0, 2],
      [62, 2, 2],
      [64, 4, 2],
      [65, 8, 4],
    ]);
  });

  test('a meter outside the kept bars, or a short last bar, brings no notice', () => {
    const meters = [meter(0, 3, 4), meter(6, 4, 4), meter(10, 4, 4, 3)];
    expect(
      shape(
        [
          [60, 6, 4],
          [62, 10, 3],
        ],
        {meters},
      ).notices,
    ).toEqual([]);
  });
});

test('moves the tune onto the grid by octaves', () => {
  expect(melodyOf(run([28, 31, 35], 1))).toEqual(run([52, 55, 59], 1));
});

test.each([
  [null, null],
  [99.6, 100],
  [20, 40],
  [999, 240],
])('a tempo of %p becomes %p', (tempo, expected) => {
  expect(shape([[60, 0, 1]], {tempo}).tempo).toBe(expected);
});

test.each([
  [-6, true],
  [6, false],
])('a signature of %i spells the tonic', (fifths, spellFlats) => {
  const {key} = shape(run([66, 70, 73], 1), {keySignature: {fifths, mode: null}});
  expect(key).toEqual({tonic: 6, mode: 'ionian', spellFlats});
});

test('any notes in any meter become a playable melody', () => {
  const beats = most => fc.nat(most * 96).map(ticks => ticks / 96);
  const notes = fc.array(fc.tuple(fc.nat(127), beats(80), beats(6)), {
    minLength: 1,
    size: 'medium',
  });
  fc.assert(
    fc.property(
      notes,
      fc.integer({min: 1, max: 13}),
      fc.constantFrom(2, 4, 8, 64),
      (written, count, type) =>
        expectPlayableMelody(shape(written, {meters: [meter(0, count, type)]})),
    ),
    {seed: 7, numRuns: 500},
  );
});
