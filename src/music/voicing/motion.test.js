import fc from 'fast-check';
import {motionBetween} from './motion.js';

test('pairs chords of one size in order', () => {
  expect(motionBetween([60, 64, 67], [59, 62, 67])).toBe(3);
});

test('pairs each note of the larger chord with its nearest, whichever comes first', () => {
  const notes = size =>
    fc
      .uniqueArray(fc.integer({min: 36, max: 84}), {minLength: size, maxLength: size})
      .map(list => list.sort((a, b) => a - b));
  fc.assert(
    fc.property(notes(5), notes(3), (larger, smaller) => {
      const nearest = larger.map(note => Math.min(...smaller.map(other => Math.abs(note - other))));
      const total = nearest.reduce((sum, step) => sum + step);
      expect([motionBetween(larger, smaller), motionBetween(smaller, larger)]).toEqual([
        total,
        total,
      ]);
    }),
    {seed: 1},
  );
});
