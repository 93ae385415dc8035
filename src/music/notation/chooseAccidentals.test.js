import {Note} from 'tonal';
import {chooseAccidentals, lettersLeftAltered} from './chooseAccidentals.js';

// A word is a chord, such as 'C4,E4'; '~' in front ties it from the piece before.
const barOf = text =>
  text.split(' ').map(word => ({
    tiedFrom: word[0] === '~',
    event: {
      pitches: word
        .replace('~', '')
        .split(',')
        .map(Note.get)
        .map(({letter, alt, oct}) => ({step: letter, alter: alt, octave: oct})),
    },
  }));

test.each([
  ['the key signature needs none', 2, 'F#4 C#5 G4', [null, null, null]],
  ['one lasts the bar, until cancelled', 0, 'F#4 F#4 F4 F4', [1, null, 0, null]],
  ['one holds in its own octave only', 0, 'F#4 F#5', [1, 1]],
  ['another octave gets a reminder', 0, 'F#4 F5', [1, 0]],
  ['a note tied over the barline lends none', 0, '~F#4 F#4', [null, 1]],
  ['a note tied over the barline is cancelled', 0, '~F#4 F4', [null, 0]],
  ['a tie within the bar changes nothing', 0, 'F#4 ~F#4 F#4', [1, null, null]],
  ['doubles are printed against a single', -6, 'Bbb3 Bb3', [-2, -1]],
  ['two notes on one line both get one', 0, 'C4,C#4', [0, 1]],
])('%s', (_, fifths, text, expected) => {
  expect(chooseAccidentals(barOf(text), fifths).flat()).toEqual(expected);
});

test.each([
  ['a return to the key gets one reminder', 0, 'F#4 | F4 F4', [0, null]],
  ['so does a return to its sharp, in any octave', 1, 'F4 | F#5', [1]],
  ['a letter already restored needs none', 0, 'F#4 F4 | F4', [null]],
  ['other letters need none', 0, 'D4,F#4,A4 | D4,G4,B4', [null, null, null]],
  ['a tie carries the reminder on, to other octaves too', 0, 'F#4 | ~F#4 F5', [null, 0]],
  ['a tied natural is restated, then cancelled', 1, 'F4 | ~F4 F4 F#4', [null, 0, 1]],
])('after a barline, %s', (_, fifths, text, expected) => {
  const [before, bar] = text.split(' | ').map(barOf);
  const altered = lettersLeftAltered(before, fifths);
  expect(chooseAccidentals(bar, fifths, altered).flat()).toEqual(expected);
});
