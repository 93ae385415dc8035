import {GLYPHS} from './glyphs.js';
import {NOTE} from './metrics.js';

const SIGNS = {
  [-2]: GLYPHS.accidentalDoubleFlat,
  [-1]: GLYPHS.accidentalFlat,
  0: GLYPHS.accidentalNatural,
  1: GLYPHS.accidentalSharp,
  2: GLYPHS.accidentalDoubleSharp,
};

export const accidentalGlyph = alter => SIGNS[alter];

// Highest, lowest, next highest and so on: the order in which engravers move out from a chord.
const outsideIn = ascending =>
  ascending.map((_, turn) => ascending[turn % 2 ? turn >> 1 : ascending.length - 1 - (turn >> 1)]);

// Puts each of a chord's accidentals ({alter, y}, lowest first) as near to it as the others and the
// `obstacles` ({left, right, top, bottom}) allow. Gives [{glyph, x, y}].
export function stackAccidentals(accidentals, obstacles) {
  const taken = [...obstacles];
  return outsideIn(accidentals).map(({alter, y}) => {
    const glyph = accidentalGlyph(alter);
    const top = y + glyph.top;
    const bottom = y + glyph.bottom;
    const room = glyph.width + NOTE.accidentalGap;
    const inTheWay = taken
      .filter(box => box.top < bottom && top < box.bottom)
      .sort((a, b) => b.right - a.right);
    let x = -room;
    for (const box of inTheWay) {
      if (x < box.right + NOTE.accidentalGap) x = Math.min(x, box.left - room);
    }
    taken.push({left: x, right: x + glyph.width, top, bottom});
    return {glyph, x, y};
  });
}
