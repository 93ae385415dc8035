// SVG path data, from staff spaces. Paths are written in whole hundredths of a space, which are
// quick to print and to parse. Every outline runs anticlockwise, as the glyphs' do, so that shapes
// can overlap within one filled path.
export const UNITS_PER_SPACE = 100;

export const units = spaces => Math.round(spaces * UNITS_PER_SPACE);

const point = (x, y) => `${units(x)} ${units(y)}`;

export const glyphAt = (glyph, x, y) => `M${point(x, y)}${glyph.outline}`;

export function stretchedGlyphAt(glyph, x, y, scaleX, scaleY) {
  let count = 0;
  const scale = value => ` ${(value * (count++ % 2 ? scaleY : scaleX)).toFixed(1)}`;
  return `M${point(x, y)}${glyph.outline.replace(/-?\d+/g, scale)}`;
}

export const rectangle = (left, top, width, height) =>
  `M${point(left, top)}v${units(height)}h${units(width)}v${-units(height)}z`;

// A band whose top edge runs from one point to another on its right.
export const slantedBand = (x1, y1, x2, y2, height) =>
  `M${point(x1, y1)}v${units(height)}L${point(x2, y2 + height)}v${-units(height)}z`;

// A crescent between two points on one level. `arch` is negative for one that bends upward.
export function crescent(x1, x2, y, arch, thickness) {
  const shoulder = Math.min((x2 - x1) / 4, 2.5);
  // A cubic curve rises three quarters of the way to its control points.
  const lower = y + (arch + thickness / 2) / 0.75;
  const upper = y + (arch - thickness / 2) / 0.75;
  const tip = thickness / 6;
  return (
    `M${point(x1, y + tip)}` +
    `C${point(x1 + shoulder, lower)} ${point(x2 - shoulder, lower)} ${point(x2, y + tip)}` +
    `L${point(x2, y - tip)}` +
    `C${point(x2 - shoulder, upper)} ${point(x1 + shoulder, upper)} ${point(x1, y - tip)}z`
  );
}
