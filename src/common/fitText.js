// The symbol font's letters average this share of its size in width.
const LETTER_WIDTH = 0.64;

// The largest size, up to `largest`, at which the text fits the width.
export const fitFontSize = (text, width, largest) =>
  Math.min(largest, Math.floor(width / (text.length * LETTER_WIDTH)));
