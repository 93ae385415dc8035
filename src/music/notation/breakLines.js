import {PHRASE_BARS} from '../limits.js';
import {FINAL_BARLINE_WIDTH, openingWidth} from './drawFrame.js';

export const LONGEST_LINE = 2 * PHRASE_BARS;
// More than a phrase goes on one line only with this much room to spare.
const LONG_LINE_EASE = 1.1;
// Sparse music stops short of the margin, rather than stretch further than this.
const MOST_STRETCH = 2.6;
// A line this nearly full is justified all the same.
const NEARLY_FULL = 0.8;

// The width that the widest bar needs on a line of its own.
export function narrowestLine({fifths, sizes}) {
  let widest = 0;
  for (let bar = 0; bar < sizes.length; bar++) {
    if (sizes[bar].leastWidth > widest) widest = sizes[bar].leastWidth;
  }
  return widest + openingWidth(fifths, true) + FINAL_BARLINE_WIDTH;
}

// Breaks a score into lines `width` wide: [{firstBar, count, fixed, music}], where `music` is the
// width that the bars ask for and `fixed` the rest. Eight bars are halved until they fit, so lines
// start where phrases do, and an edit moves no line outside its own eight bars.
export function breakLines({fifths, sizes}, width) {
  const lines = [];
  const firstOpening = openingWidth(fifths, true);
  const opening = openingWidth(fifths, false);
  const place = (firstBar, size) => {
    const count = Math.min(size, sizes.length - firstBar);
    if (count <= 0) return;
    const endBar = firstBar + count;
    let music = 0;
    let tight = 0;
    for (let index = firstBar; index < endBar; index++) {
      const bar = sizes[index];
      music += bar.width;
      tight += bar.leastWidth;
    }
    const ending = endBar === sizes.length ? FINAL_BARLINE_WIDTH : 0;
    const fixed = (firstBar === 0 ? firstOpening : opening) + ending;
    if (count === 1 || fixed + (count > PHRASE_BARS ? music * LONG_LINE_EASE : tight) <= width) {
      lines.push({firstBar, count, fixed, music});
    } else {
      place(firstBar, size / 2);
      place(firstBar + size / 2, size / 2);
    }
  };
  for (let bar = 0; bar < sizes.length; bar += LONGEST_LINE) place(bar, LONGEST_LINE);
  return lines;
}

// Lines fill the width, but a short last one keeps the spacing of the line before it.
export function lastLineWidth(lines, width) {
  const last = lines[lines.length - 1];
  const before = lines[lines.length - 2];
  if (before && last.count >= before.count) return width;
  const stretch = before ? Math.max(1, (width - before.fixed) / before.music) : MOST_STRETCH;
  const natural = last.fixed + last.music * stretch;
  return natural < width * NEARLY_FULL ? natural : width;
}
