import {clamp} from '../limits.js';
import {crescent} from './ink.js';
import {MIDDLE_LINE, TIE} from './metrics.js';
import {DOWN, UP} from './stems.js';

const ARCH_PER_SPACE = 0.11;
const ARCH_RANGE = {min: TIE.lowestArch, max: TIE.highestArch};
// Inside a chord a tie must stay clear of its neighbours.
const INNER_ARCH_RANGE = {min: TIE.lowestArch, max: 0.55};

const awayFromMiddle = y => (y > MIDDLE_LINE ? DOWN : UP);

// A lone note's tie bends away from its stems, and upward if they disagree. A chord's ties bend
// away from its centre, and those of a second away from each other.
function tieDirection(shapes, index) {
  const {heads} = shapes[0];
  const {y} = heads[index];
  if (heads.length === 1) {
    const stems = shapes.filter(shape => shape.stem);
    if (stems.length === 0) return awayFromMiddle(y);
    return stems.every(({stem}) => stem.direction === UP) ? DOWN : UP;
  }
  if (index === 0) return DOWN;
  if (index === heads.length - 1 || heads[index - 1].y - y < 1) return UP;
  if (y - heads[index + 1].y < 1) return DOWN;
  const fromCentre = index - (heads.length - 1) / 2;
  return fromCentre === 0 ? awayFromMiddle(y) : -Math.sign(fromCentre);
}

// Where a tie leaves (`side` 1) or meets (`side` -1) a head.
function tieEnd({shape, x}, index, side, direction, isOuter) {
  const head = shape.heads[index];
  const centre = head.x + head.glyph.width / 2;
  const {stem, marks} = shape;
  if (isOuter) {
    const isBlocked = stem?.direction === direction && (stem.x - centre) * side > 0;
    return x + (isBlocked ? stem.x + side * 2 * TIE.endGap : centre + side * TIE.endGap);
  }
  let edge = -Infinity;
  for (let at = 0; at < marks.length; at++) {
    const mark = marks[at];
    if (mark.y <= head.y - 1 || mark.y >= head.y + 1) continue;
    edge = Math.max(edge, side > 0 ? mark.x + mark.glyph.width : -mark.x);
  }
  return x + side * (edge + TIE.endGap);
}

// A tie that peaks on a staff line is lost in it, so its arch is eased into the nearer space.
function clearOfLines(y, direction, arch) {
  const peak = y + direction * arch;
  const line = Math.round(peak);
  if (line < 0 || line > 2 * MIDDLE_LINE || Math.abs(peak - line) >= 0.25) return arch;
  const toLine = (line - y) * direction;
  return toLine + 0.3 <= TIE.highestArch ? toLine + 0.3 : toLine - 0.3;
}

// Either note is missing where the tie crosses to another system; it then runs to `left` or `right`.
function drawTiesBetween(from, to, top, left, right) {
  const shapes = from && to ? [from.shape, to.shape] : [(from ?? to).shape];
  const {heads} = shapes[0];
  const {overHead, besideHead} = TIE;
  let ink = '';
  for (let index = 0; index < heads.length; index++) {
    const direction = tieDirection(shapes, index);
    const isOuter = index === (direction === UP ? heads.length - 1 : 0);
    const x1 = from ? tieEnd(from, index, 1, direction, isOuter) : left;
    const x2 = to ? tieEnd(to, index, -1, direction, isOuter) : right;
    const y = heads[index].y + direction * (isOuter ? overHead : besideHead);
    const arch = clamp((x2 - x1) * ARCH_PER_SPACE, isOuter ? ARCH_RANGE : INNER_ARCH_RANGE);
    ink += crescent(x1, x2, top + y, direction * clearOfLines(y, direction, arch));
  }
  return ink;
}

// The ties among one staff's notes ({shape, x}) in a system whose music runs from `left` to `right`.
export function drawTies(notes, top, left, right) {
  let ink = notes[0]?.shape.tiedFrom ? drawTiesBetween(null, notes[0], top, left, right) : '';
  notes.forEach((note, index) => {
    if (note.shape.tiedTo) ink += drawTiesBetween(note, notes[index + 1], top, left, right);
  });
  return ink;
}
