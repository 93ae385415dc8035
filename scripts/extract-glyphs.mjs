// Writes src/music/notation/glyphs.js: the Bravura outlines that the staff draws, and the widths of
// the chord-symbol font's letters, so that layout never has to measure text.
import {copyFileSync, readFileSync, writeFileSync} from 'node:fs';
import opentype from 'opentype.js';
import prettier from 'prettier';

const BRAVURA = 'node_modules/@vexflow-fonts/bravura';
const OUTPUT = 'src/music/notation/glyphs.js';
const SYMBOL_LETTERS = 'ABCDEFGadgijmsu24579/+−°øΔ♭♯';
// A music font's em is four staff spaces, and outlines are in hundredths of a space.
const EM = 400;

// Names and code points are SMuFL's.
const CODE_POINTS = {
  brace: 0xe000,
  gClef: 0xe050,
  fClef: 0xe062,
  timeSig4: 0xe084,
  noteheadWhole: 0xe0a2,
  noteheadHalf: 0xe0a3,
  noteheadBlack: 0xe0a4,
  augmentationDot: 0xe1e7,
  flag8thUp: 0xe240,
  flag8thDown: 0xe241,
  flag16thUp: 0xe242,
  flag16thDown: 0xe243,
  accidentalFlat: 0xe260,
  accidentalNatural: 0xe261,
  accidentalSharp: 0xe262,
  accidentalDoubleSharp: 0xe263,
  accidentalDoubleFlat: 0xe264,
  restWhole: 0xe4e3,
  restHalf: 0xe4e4,
  restQuarter: 0xe4e5,
  rest8th: 0xe4e6,
  rest16th: 0xe4e7,
};

const readFont = file => opentype.parse(new Uint8Array(readFileSync(file)).buffer);

// How far an outline may stray: an eighth of a point at the staff's largest scale.
const TOLERANCE = 1;

const offLine = ([x, y], [endX, endY]) =>
  Math.abs(x * endY - y * endX) / (Math.hypot(endX, endY) || 1);

// A cubic curve's three points, from its start, or fewer that draw nearly the same.
function simplestCurve([first, second, end]) {
  // A cubic curve strays at most three quarters of the way to its control points.
  if (0.75 * Math.max(offLine(first, end), offLine(second, end)) <= TOLERANCE) return [end];
  const axes = [0, 1];
  const twist = axes.map(axis => end[axis] - 3 * second[axis] + 3 * first[axis]);
  if ((Math.hypot(...twist) * Math.sqrt(3)) / 36 > TOLERANCE) return [first, second, end];
  return [axes.map(axis => Math.round((3 * (first[axis] + second[axis]) - end[axis]) / 4)), end];
}

function writeStroke(points) {
  if (points.length > 1) return (points.length === 2 ? 'q' : 'c') + points.flat().join(' ');
  const [[x, y]] = points;
  if (x === 0) return y === 0 ? '' : `v${y}`;
  return y === 0 ? `h${x}` : `l${x} ${y}`;
}

// Relative commands only, so that one move in front puts the glyph anywhere. Contours are left
// open: filling closes them. Every copy is parsed when it is painted, so shorter is quicker.
function relativeOutline(commands) {
  let pen = [0, 0];
  let outline = '';
  const fromPen = (x, y) => [Math.round(x) - pen[0], Math.round(y) - pen[1]];
  for (const {type, x1, y1, x2, y2, x, y} of commands) {
    if (type === 'Z') continue;
    const end = fromPen(x, y);
    if (type === 'M') outline += `m${end.join(' ')}`;
    else if (type === 'L') outline += writeStroke([end]);
    else outline += writeStroke(simplestCurve([fromPen(x1, y1), fromPen(x2, y2), end]));
    pen = [Math.round(x), Math.round(y)];
  }
  return outline.replaceAll(' -', '-');
}

function extract(font, codePoint) {
  const path = font.charToGlyph(String.fromCodePoint(codePoint)).getPath(0, 0, EM);
  const {x2, y1, y2} = path.getBoundingBox();
  const [width, top, bottom] = [x2, y1, y2].map(value => Math.round(value) / 100);
  return {width, top, bottom, outline: relativeOutline(path.commands)};
}

const bravura = readFont(`${BRAVURA}/bravura.otf`);
const glyphs = Object.entries(CODE_POINTS).map(([name, code]) => [name, extract(bravura, code)]);

const symbols = readFont('src/assets/fonts/ChordSymbols.ttf');
const widths = [...SYMBOL_LETTERS].map(letter => [letter, symbols.getAdvanceWidth(letter, 1)]);

const source = `// Written by scripts/extract-glyphs.mjs.

// From Bravura, © Steinberg Media Technologies GmbH, under the SIL Open Font License 1.1.
// Bounds are in staff spaces from the glyph's origin, y downward; outlines are in hundredths.
export const GLYPHS = ${JSON.stringify(Object.fromEntries(glyphs))};

// In ems of the chord-symbol font.
export const LETTER_WIDTHS = ${JSON.stringify(
  Object.fromEntries(widths.map(([letter, width]) => [letter, Number(width.toFixed(3))])),
)};
`;
const style = await prettier.resolveConfig(OUTPUT);
writeFileSync(OUTPUT, await prettier.format(source, {...style, filepath: OUTPUT}));
copyFileSync(`${BRAVURA}/LICENSE.txt`, 'src/assets/licenses/Bravura-OFL.txt');
