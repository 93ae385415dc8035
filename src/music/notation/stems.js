import {MIDDLE_LINE, NOTE, STAFF_HEIGHT} from './metrics.js';

// A direction is a sign on the y axis.
export const UP = -1;
export const DOWN = 1;

// The head farthest from the middle line decides.
export const stemDirection = ys =>
  Math.max(...ys) - MIDDLE_LINE > MIDDLE_LINE - Math.min(...ys) ? UP : DOWN;

const farthest = (direction, ...ys) => (direction === UP ? Math.min(...ys) : Math.max(...ys));

// Where a stem without a beam ends. From ledger lines it reaches the middle line.
export function stemTip(ys, direction, hasFlag) {
  const last = farthest(direction, ...ys);
  const full = last + direction * (hasFlag ? NOTE.flaggedStem : NOTE.stem);
  const leavesStaff = full < -1 || full > STAFF_HEIGHT + 1;
  const tip = leavesStaff && !hasFlag ? last + direction * NOTE.shortStem : full;
  return farthest(direction, tip, MIDDLE_LINE);
}

// The beam over a group of notes, each given as its heads' ys: {direction, from, to}, with the y of
// its outer edge at the first stem and the last. It follows the tune gently, and lies level when
// an inner note comes nearest to it.
export function placeBeam(notes, hasSixteenths) {
  const direction = stemDirection(notes.flat());
  const ys = notes.map(heads => farthest(direction, ...heads));
  const first = ys[0];
  const last = ys[ys.length - 1];
  const isLevel = farthest(direction, ...ys) !== farthest(direction, first, last);
  const climb = Math.min(Math.abs(last - first) / 2, NOTE.steepestBeam);
  const slope = isLevel ? 0 : Math.sign(last - first) * climb;

  const length = NOTE.beamedStem + (hasSixteenths ? NOTE.beamPitch / 3 : 0);
  const starts = ys.map(
    (y, index) =>
      farthest(direction, y + direction * length, MIDDLE_LINE) - (slope * index) / (ys.length - 1),
  );
  // On quarter spaces, a beam sits on a staff line, straddles it or hangs from it.
  const from = Math.round(farthest(direction, ...starts) * 4) / 4;
  return {direction, from, to: from + slope};
}
