import fc from 'fast-check';
import {Note} from 'tonal';
import {detectKey} from './detectKey.js';

const tune = (names, shift = 0) =>
  names.split(' ').map((name, index) => ({
    pitch: Note.midi(`${name}4`) + shift,
    startBeat: index,
    durationBeats: 1,
  }));

const TUNES = [
  ['C E G', 0, 'ionian'],
  ['A C E', 9, 'aeolian'],
  ['E E F G G F E D C C D E D C C C', 0, 'ionian'],
  ['A B C D E F E D C B G B A E A A', 9, 'aeolian'],
  ['A B C E F# G# A E C D B G# A E A A', 9, 'aeolian'],
  ['A G# A C E F E D F E G# B F E G# B A A A A', 9, 'harmonicMinor'],
  ['D F A B A G F D B A B C A F E C D A D D', 2, 'dorian'],
  ['G B D F G F D B G A F D G B F A G D G G', 7, 'mixolydian'],
];

test('an empty melody is in C major', () => {
  expect(detectKey([])).toEqual({tonic: 0, mode: 'ionian'});
});

test.each(TUNES)('%s has its key in every transposition and order', (names, tonic, mode) => {
  fc.assert(
    fc.property(fc.nat(11), shift => {
      expect(detectKey(tune(names, shift).reverse())).toEqual({tonic: (tonic + shift) % 12, mode});
    }),
    {seed: 7, numRuns: 24},
  );
});

test('a signature settles a tune that could be in either key', () => {
  const unsure = tune('G A C D G C D G');
  expect(detectKey(unsure, {fifths: 1, mode: null})).toEqual({tonic: 7, mode: 'ionian'});
  expect(detectKey(unsure, {fifths: -2, mode: 'minor'})).toEqual({tonic: 7, mode: 'aeolian'});
  expect(detectKey(unsure, {fifths: -1, mode: 'dorian'})).toEqual({tonic: 7, mode: 'dorian'});
});

test('a default signature or mode does not outweigh the notes', () => {
  const inG = tune('G B D B C A F# A G D B A G D G G');
  expect(detectKey(inG, {fifths: 0, mode: 'major'})).toEqual({tonic: 7, mode: 'ionian'});
  const inGMinor = tune(TUNES[3][0], -2);
  expect(detectKey(inGMinor, {fifths: -2, mode: 'major'})).toEqual({tonic: 7, mode: 'aeolian'});
});
