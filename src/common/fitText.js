// How wide the symbol font's letters are at most, as a share of its size.
const LETTER_WIDTHS = [
  ['Iij°', 0.4],
  ['asuvdgø/F', 0.59],
  ['BE0123456789', 0.63],
  ['m', 0.82],
];
const WIDEST_OTHER = 0.75;

const widthOf = new Map(
  LETTER_WIDTHS.flatMap(([letters, width]) => [...letters].map(letter => [letter, width])),
);

// The largest size, up to `largest`, at which the text fits the width.
export function fitFontSize(text, width, largest) {
  let total = 0;
  for (const letter of text) total += widthOf.get(letter) ?? WIDEST_OTHER;
  return Math.min(largest, Math.floor(width / total));
}
