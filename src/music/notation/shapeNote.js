import {GLYPHS} from './glyphs.js';
import {MIDDLE_LINE, NOTE, STAFF_HEIGHT, THICKNESS, TIE_REACH} from './metrics.js';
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

const boxOf = ({glyph, x, y}) => ({
  left: x,
  right: x + glyph.width,
  top: y + glyph.top,
  bottom: y + glyph.bottom,
});

// Widens `box` to hold the `others`.
function enclose(others, box = {left: 0, right: 0, top: Infinity, bottom: -Infinity}) {
  for (let index = 0; index < others.length; index++) {
    const {left, right, top, bottom} = others[index];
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
  const alongStem = direction === UP ? heads : heads.slice().reverse();
  for (let index = 1; index < heads.length; index++) {
    const before = alongStem[index - 1];
    if (before.x === 0 && Math.abs(alongStem[index].y - before.y) < 1) {
      alongStem[index].x = -direction * (glyph.width - THICKNESS.stem);
    }
  }
  return heads;
}

// Each ledger line is as wide as the heads on it and beyond it.
function addLedgers(ledgers, heads, firstY, outward) {
  for (let y = firstY; ; y += outward) {
    let left = Infinity;
    let right = -Infinity;
    for (let index = 0; index < heads.length; index++) {
      const head = heads[index];
      if ((head.y - y) * outward < 0) continue;
      if (head.x < left) left = head.x;
      if (head.x > right) right = head.x;
    }
    if (left > right) return;
    ledgers.push({
      left: left - NOTE.ledgerOverhang,
      right: right + heads[0].glyph.width + NOTE.ledgerOverhang,
      top: y - THICKNESS.ledger / 2,
      bottom: y + THICKNESS.ledger / 2,
    });
  }
}

function placeLedgers(heads) {
  const ledgers = [];
  addLedgers(ledgers, heads, -1, UP);
  addLedgers(ledgers, heads, STAFF_HEIGHT + 1, DOWN);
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
// `ys` are the heads, lowest first, and `alters` their printed accidentals. A note with a
// `beamDirection` has no flag, and its stem's tip waits for the beam's place in the system.
export function shapeNote({type, dots}, ys, alters, beamDirection) {
  const hasStem = type !== 'whole';
  const direction = hasStem ? (beamDirection ?? stemDirection(ys)) : UP;
  const heads = placeHeads(HEADS[type] ?? GLYPHS.noteheadBlack, ys, direction);
  const ledgers = placeLedgers(heads);
  const flag = !beamDirection && FLAGS[type]?.[direction];
  const tip = hasStem && !beamDirection ? stemTip(ys, direction, flag) : null;
  const stem = hasStem ? placeStem(heads, direction, tip) : null;
  const obstacles = heads.map(boxOf).concat(ledgers);

  const others = flag ? [{glyph: flag, x: stem.x, y: tip}] : [];
  if (dots) {
    const beforeDots = direction === UP ? heads.concat(others) : heads;
    others.push(...placeDots(ys, enclose(beforeDots.map(boxOf)).right));
  }
  if (alters.some(alter => alter !== null)) {
    const signs = ys.map((y, index) => ({y, alter: alters[index]}));
    const printed = signs.filter(({alter}) => alter !== null);
    others.push(...stackAccidentals(printed, obstacles));
  }

  const box = enclose(others.map(boxOf), enclose(obstacles));
  if (tip !== null) {
    box.top = Math.min(box.top, tip);
    box.bottom = Math.max(box.bottom, tip);
  }
  return {marks: heads.concat(others), heads, ledgers, stem, box, tiedFrom: false, tiedTo: false};
}

// A note's shape with its piece's ties, and room for them.
export function withTies(shape, {tiedFrom, tiedTo}) {
  if (!tiedFrom && !tiedTo) return shape;
  const {marks, heads, ledgers, stem, box} = shape;
  const top = Math.min(box.top, heads[heads.length - 1].y - TIE_REACH);
  const bottom = Math.max(box.bottom, heads[0].y + TIE_REACH);
  const {left, right} = box;
  return {marks, heads, ledgers, stem, box: {left, right, top, bottom}, tiedFrom, tiedTo};
}

// A whole rest fills its bar, so it is `centred` there.
export function shapeRest({type, dots}) {
  const glyph = RESTS[type];
  const centred = type === 'whole';
  const rest = {glyph, x: 0, y: centred ? MIDDLE_LINE - 1 : MIDDLE_LINE};
  const marks = [rest, ...(dots ? placeDots([MIDDLE_LINE], glyph.width) : [])];
  return {marks, heads: [], ledgers: [], stem: null, box: enclose(marks.map(boxOf)), centred};
}
