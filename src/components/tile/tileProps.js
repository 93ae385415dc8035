import {chordSymbol} from '~/music/theory/describe';

// Plain values, so that a tile whose chord did not change is not drawn again.
export const tileProps = (chord, {spelling}, symbolStyle) => ({
  symbol: chordSymbol(spelling, symbolStyle),
  numeral: chord.romanNumeral,
  harmonicFunction: chord.function,
  hasWarning: Boolean(chord.warning),
});
