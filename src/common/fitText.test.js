import {readFileSync} from 'node:fs';
import {parse} from 'opentype.js';
import {chordsOnRoot} from '~/music/editing/paletteGroups';
import {chordSymbol} from '~/music/theory/describe';
import {PITCH_CLASSES} from '~/music/theory/pitch';
import {fitFontSize} from './fitText';

test('every symbol and numeral fits its width in the bundled font', () => {
  const font = parse(new Uint8Array(readFileSync('src/assets/fonts/ChordSymbols.ttf')).buffer);
  const widthAt = (text, size) =>
    [...text].reduce((sum, letter) => sum + font.charToGlyph(letter).advanceWidth, 0) *
    (size / font.unitsPerEm);
  const texts = PITCH_CLASSES.flatMap(tonic =>
    PITCH_CLASSES.flatMap(root => chordsOnRoot({tonic, mode: 'ionian', spellFlats: false}, root)),
  ).flatMap(({spelling, romanNumeral}) => [
    chordSymbol(spelling, 'text'),
    chordSymbol({...spelling, bass: 'Gb'}, 'jazz'),
    romanNumeral,
  ]);
  expect(texts.filter(text => widthAt(text, fitFontSize(text, 60, 26)) > 60)).toEqual([]);
});
