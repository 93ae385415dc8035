import fc from 'fast-check';
import {nameProblem, uniqueName} from './names';

test('a name has 1 to 60 characters once trimmed, and an emoji counts as one', () => {
  expect(nameProblem(' \n')).toBe('nameEmpty');
  expect(nameProblem(` ${'🎹'.repeat(60)} `)).toBeNull();
  expect(nameProblem('a'.repeat(61))).toBe('nameTooLong');
});

test.each([
  [' Song ', [], 'Song'],
  ['Song', ['Song'], 'Song (2)'],
  ['Song', ['Song', 'Song (2)'], 'Song (3)'],
  ['Song (2)', ['Song', 'Song (2)'], 'Song (3)'],
  ['Live (1999)', ['Live (1999)'], 'Live (1999) (2)'],
  ['🎹'.repeat(70), ['🎹'.repeat(60)], `${'🎹'.repeat(56)} (2)`],
])('%p among %p becomes %p', (text, taken, name) => {
  expect(uniqueName(text, new Set(taken))).toBe(name);
});

test('any text, taken again and again, gives valid and different names', () => {
  const texts = fc
    .string({unit: 'grapheme', maxLength: 80, size: 'max'})
    .filter(text => text.trim());
  const holds = fc.property(texts, text => {
    const taken = new Set();
    for (let count = 0; count < 12; count++) taken.add(uniqueName(text, taken));
    expect([...taken].map(nameProblem)).toEqual(Array(12).fill(null));
  });
  fc.assert(holds, {seed: 1});
});
