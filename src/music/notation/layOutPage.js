import {BEATS_PER_BAR} from '../limits.js';
import {endBeat} from '../time.js';
import {breakLines, lastLineWidth, LONGEST_LINE, narrowestLine} from './breakLines.js';
import {STAFF_HEIGHT, VERTICAL} from './metrics.js';

// Pixels to a staff space, largest first. Whole numbers keep staff lines even and sharp.
const SCALES = [12, 11, 10, 9, 8, 7, 6];
// Music is smaller than this only on a phone, or where nothing else fits.
const SMALL = 7;
const LARGEST_TO_SCROLL = 9;
const PHONE_WIDTH = 520;
const MARGIN = 4;

// Every system has the same staves, as far apart as the highest and lowest ink of the score asks:
//   {tops: each staff's top line, height}
function frameFor({reaches}) {
  const room = (least, reach) => Math.max(least, Math.ceil(reach));
  const tops = [VERTICAL.symbolRow + room(VERTICAL.above, reaches[0].above) + VERTICAL.symbolRise];
  for (let staff = 1; staff < reaches.length; staff++) {
    const ink = reaches[staff - 1].below + reaches[staff].above;
    tops.push(tops[staff - 1] + STAFF_HEIGHT + room(VERTICAL.between, ink + VERTICAL.clearance));
  }
  const last = reaches.length - 1;
  const below = room(VERTICAL.below, reaches[last].below + VERTICAL.clearance);
  return {tops, height: tops[last] + STAFF_HEIGHT + below};
}

// The largest scale that shows everything. Failing that, the largest at which a system fits the
// box and most lines hold four bars (two on a phone). A bar is never wider than the box.
function chooseScale(score, frame, width, height, linesAt) {
  const largest = width / narrowestLine(score);
  const scales = SCALES.filter(scale => scale <= largest && scale * frame.height <= height);
  if (scales.length === 0) return Math.min(largest, SCALES[SCALES.length - 1]);

  const isPhone = width < PHONE_WIDTH;
  const fullLines = Math.ceil(score.sizes.length / (isPhone ? 2 : 4));
  const hasAtMost = (lines, scale) =>
    score.sizes.length <= lines * LONGEST_LINE && linesAt(scale).length <= lines;
  const showsAll = scale =>
    scale >= SMALL &&
    hasAtMost(Math.min(Math.floor(height / (scale * frame.height)), fullLines), scale);
  const fillsLines = scale =>
    scale <= LARGEST_TO_SCROLL && (scale >= SMALL || isPhone) && hasAtMost(fullLines * 1.25, scale);
  return scales.find(showsAll) ?? scales.find(fillsLines) ?? Math.min(scales[0], SMALL);
}

// Sets a score (see measureScore) in a box of pixels:
//   {score, frame, systems: [{firstBar, count, width, isLast}]} in staff spaces, and in pixels
//   {scale, left, top: the first system's corner, systemHeight, height: of all there is to scroll}
// Music smaller than the box is centred in it.
export function layOutPage(score, box) {
  const frame = frameFor(score);
  const pixels = box.width - 2 * MARGIN;
  const tried = {};
  const linesAt = scale => (tried[scale] ??= breakLines(score, pixels / scale));
  const scale = chooseScale(score, frame, pixels, box.height, linesAt);
  const width = pixels / scale;
  const lines = linesAt(scale);
  const systems = lines.map(({firstBar, count}, index) => {
    const isLast = index === lines.length - 1;
    return {
      firstBar,
      count,
      width: isLast && !score.isEmpty ? lastLineWidth(lines, width) : width,
      isLast,
    };
  });

  const systemHeight = frame.height * scale;
  const top = Math.max(0, Math.floor((box.height - systems.length * systemHeight) / 2));
  const left = MARGIN + Math.round(((width - systems[0].width) * scale) / 2);
  const height = top + systems.length * systemHeight;
  return {score, frame, systems, scale, left, top, systemHeight, height};
}

export const systemTop = (page, index) => page.top + index * page.systemHeight;

// The indexes of the systems that lie between two heights on the page.
export function systemsBetween({systems, top, systemHeight}, from, to) {
  const first = Math.max(0, Math.floor((from - top) / systemHeight));
  const end = Math.min(systems.length, Math.ceil((to - top) / systemHeight));
  return Array.from({length: Math.max(0, end - first)}, (_, index) => first + index);
}

// The heights on the page between which a span of beats is written: {top, bottom}.
export function extentOf(page, span) {
  const systemsBefore = isBefore =>
    page.systems.filter(({firstBar}) => isBefore(firstBar * BEATS_PER_BAR)).length;
  return {
    top: systemTop(page, systemsBefore(beat => beat <= span.startBeat) - 1),
    bottom: systemTop(
      page,
      systemsBefore(beat => beat < endBeat(span)),
    ),
  };
}
