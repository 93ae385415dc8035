export const DIAL_SIZE = 104;
export const SWEEP_DEGREES = 270;

const CENTRE = DIAL_SIZE / 2;
const KNOB_RADIUS = 30;
const PIXELS_PER_UNIT = 2;

export function limit(value) {
  'worklet';
  return Math.min(100, Math.max(0, value));
}

export function isOnRing({x, y}) {
  'worklet';
  return Math.hypot(x - CENTRE, y - CENTRE) > KNOB_RADIUS;
}

// Runs past 0 and 100 in the gap at the bottom of the ring.
export function valueAt({x, y}) {
  'worklet';
  const degreesFromTop = (Math.atan2(x - CENTRE, CENTRE - y) * 180) / Math.PI;
  return 50 + (degreesFromTop / SWEEP_DEGREES) * 100;
}

// A finger on the ring turns it, and never jumps the gap. One on the knob slides up or right.
export function valueAfterMove(value, move, onRing) {
  'worklet';
  if (!onRing) return limit(value + (move.changeX - move.changeY) / PIXELS_PER_UNIT);
  const pointed = valueAt(move);
  return Math.abs(pointed - value) > 50 ? value : limit(pointed);
}
