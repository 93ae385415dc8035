import {GLYPHS} from './glyphs.js';
import {MIDDLE_LINE, NOTE, STAFF_HEIGHT, THICKNESS, TIE} from './metrics.js';
import {stackAccidentals} from './stackAccidentals.js';
import {DOWN, stemDirection, stemTip, UP} from './stems.js';

const HEADS = {whole: GLYPHS.noteheadWhole, half: GLYPHS.noteheadHalf};
const FLAGS = {
  eighth: {[UP]: GLYPHS.flag8thUp, [DOWN]: GLYPHS.flag8thDown},
  '16th': {[UP]: GLYPHS.flag16thUp, [DOWN]: GLYPHS.flag16thDown},
};
const RESTS = {
  whole: GLYPHS.restWhole,
  half: GLYPHS.restHalf,
  quarter: GLYPHS.restQuarter,
  eighth: GLYPHS.rest8th,
  '16th': GLYPHS.rest16th,
};
// How far from a head's centre its stem joins it.
const STEM_JOINT = 0.17;
const TIE_REACH = TIE.overHead + TIE.highestArch + THICKNESS.tie;

const boxOf = ({glyph, x, y}) => ({
  left: x,
  right: x + glyph.width,
  top: y + glyph.top,
  bottom: y + glyph.bottom,
});

function enclose(boxes) {
  const box = {left: 0, right: 0, top: Infinity, bottom: -Infinity};
  for (const {left, right, top, bottom} of boxes) {
    if (left < box.left) box.left = left;
    if (right > box.right) box.right = right;
    if (top < box.top) box.top = top;
    if (bottom > box.bottom) box.bottom = bottom;
  }
  return box;
}

// Going along the stem, a head a second from the last one crosses to the stem's other side.
function placeHeads(glyph, ys, direction) {
  const heads = ys.map(y => ({glyph, x: 0, y}));
  const alongStem = direction === UP ? heads : [...heads].reverse();
  for (let index = 1; index < heads.length; index++) {
    const before = alongStem[index - 1];
    if (before.x === 0 && Math.abs(alongStem[index].y - before.y) < 1) {
      alongStem[index].x = -direction * (glyph.width - THICKNESS.stem);
    }
  }
  return heads;
}

// Each ledger line is as wide as the heads on it and beyond it.
function placeLedgers(heads) {
  const ledgers = [];
  for (const outward of [UP, DOWN]) {
    for (let y = outward === UP ? -1 : STAFF_HEIGHT + 1; ; y += outward) {
      const beyond = heads.filter(head => (head.y - y) * outward >= 0);
      if (beyond.length === 0) break;
      const xs = beyond.map(head => head.x);
      ledgers.push({
        left: Math.min(...xs) - NOTE.ledgerOverhang,
        right: Math.max(...xs) + beyond[0].glyph.width + NOTE.ledgerOverhang,
        top: y - THICKNESS.ledger / 2,
        bottom: y + THICKNESS.ledger / 2,
      });
    }
  }
  return ledgers;
}

// A dot goes in its head's space or the one above; if that is taken, in the next one down.
function placeDots(ys, right) {
  let free = -Infinity;
  return [...ys].reverse().map(headY => {
    const y = Math.max(Math.ceil(headY) - 0.5, free);
    free = y + 1;
    return {glyph: GLYPHS.augmentationDot, x: right + NOTE.dotGap, y};
  });
}

function placeStem(heads, direction, tip) {
  const root = direction === UP ? heads[0] : heads[heads.length - 1];
  const x = direction === UP ? root.glyph.width - THICKNESS.stem : 0;
  return {x, root: root.y + direction * STEM_JOINT, tip, direction};
}

// A shape is a note, chord or rest around x = 0, the left edge of its main heads:
//   {marks: [{glyph, x, y}], heads (also among the marks, lowest first), ledgers: [box],
//    stem: {x, root, tip, direction} | null, box: {left, right, top, bottom}, tiedFrom, tiedTo}
// `ys` are the heads, lowest first, and `alters` their printed accidentals. A note under a `beam`
// has no flag, and its stem's tip waits for the beam's place in the system.
export function shapeNote({type, dots, tiedFrom, tiedTo}, ys, alters, beam) {
  const hasStem = type !== 'whole';
  const direction = hasStem ? (beam?.direction ?? stemDirection(ys)) : UP;
  const heads = placeHeads(HEADS[type] ?? GLYPHS.noteheadBlack, ys, direction);
  const ledgers = placeLedgers(heads);
  const flag = !beam && FLAGS[type]?.[direction];
  const tip = beam ? null : stemTip(ys, direction, flag);
  const stem = hasStem ? placeStem(heads, direction, tip) : null;
  const flags = flag ? [{glyph: flag, x: stem.x, y: tip}] : [];

  const headBoxes = heads.map(boxOf);
  const beforeDots = direction === UP ? [...headBoxes, ...flags.map(boxOf)] : headBoxes;
  const printed = ys
    .map((y, index) => ({y, alter: alters[index]}))
    .filter(({alter}) => alter !== null);
  const others = [
    ...flags,
    ...(dots ? placeDots(ys, enclose(beforeDots).right) : []),
    ...(printed.length ? stackAccidentals(printed, [...headBoxes, ...ledgers]) : []),
  ];

  const box = enclose([...headBoxes, ...ledgers, ...others.map(boxOf)]);
  const reaches = beam ? [beam.from, beam.to] : [];
  if (hasStem && !beam) reaches.push(tip);
  if (tiedFrom || tiedTo) reaches.push(ys[0] + TIE_REACH, ys[ys.length - 1] - TIE_REACH);
  box.top = Math.min(box.top, ...reaches);
  box.bottom = Math.max(box.bottom, ...reaches);
  return {marks: [...heads, ...others], heads, ledgers, stem, box, tiedFrom, tiedTo};
}

// A whole rest fills its bar, so it is `centred` there.
export function shapeRest({type, dots}) {
  const glyph = RESTS[type];
  const centred = type === 'whole';
  const rest = {glyph, x: 0, y: centred ? MIDDLE_LINE - 1 : MIDDLE_LINE};
  const marks = [rest, ...(dots ? placeDots([MIDDLE_LINE], glyph.width) : [])];
  return {marks, heads: [], ledgers: [], stem: null, box: enclose(marks.map(boxOf)), centred};
}
