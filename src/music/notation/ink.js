import {createMemory} from '../memory.js';
import {THICKNESS} from './metrics.js';

// SVG path data, from staff spaces. Paths are written in whole hundredths of a space, which are
// quick to print and to parse. Every outline runs anticlockwise, as the glyphs' do, so that shapes
// can overlap within one filled path.
export const UNITS_PER_SPACE = 100;

export const units = spaces => Math.round(spaces * UNITS_PER_SPACE);

const point = (x, y) => `${units(x)} ${units(y)}`;

export const glyphAt = (glyph, x, y) => `M${units(x)} ${units(y)}${glyph.outline}`;

export function stretchedOutline({outline}, scaleX, scaleY) {
  let count = 0;
  const scale = value => ` ${Math.round(value * (count++ % 2 ? scaleY : scaleX) * 10) / 10}`;
  return outline.replace(/ ?-?\d+/g, scale);
}

export const rectangle = (left, top, width, height) =>
  `M${point(left, top)}v${units(height)}h${units(width)}v${-units(height)}z`;

// A band whose top edge runs from one point to another on its right.
export const slantedBand = (x1, y1, x2, y2, height) =>
  `M${point(x1, y1)}v${units(height)}L${point(x2, y2 + height)}v${-units(height)}z`;

const TIE_THICKNESS = units(THICKNESS.tie);
const TIE_TIP = units(THICKNESS.tie / 6);

// Its `length` and `arch` are in units.
function crescentOutline(length, arch) {
  const near = Math.min(Math.round(length / 4), units(2.5));
  const far = length - near;
  // A cubic curve rises three quarters of the way to its control points.
  const lower = Math.round((arch + TIE_THICKNESS / 2) / 0.75) - TIE_TIP;
  const upper = Math.round((arch - TIE_THICKNESS / 2) / 0.75) + TIE_TIP;
  const there = `c${near} ${lower} ${far} ${lower} ${length} 0`;
  const back = `c${-near} ${upper} ${-far} ${upper} ${-length} 0`;
  return `${there}v${-2 * TIE_TIP}${back}z`.replace(/ -/g, '-');
}

const recallCrescent = createMemory(200);
// No tie arches by half as many units.
const ARCHES = 1000;

// A tie between two points on one level. `arch` is negative for one that bends upward. The ties of
// a long chord are alike, so their outlines are kept.
export function crescent(x1, x2, y, arch) {
  const length = units(x2 - x1);
  const height = units(arch);
  const outline = recallCrescent(length * ARCHES + height, () => crescentOutline(length, height));
  return `M${units(x1)} ${units(y) + TIE_TIP}${outline}`;
}
