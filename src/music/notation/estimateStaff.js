import {alterInKey, staffY} from './clefs.js';
import {GLYPHS} from './glyphs.js';
import {NOTE, STAFF_HEIGHT, THICKNESS, TIE_REACH} from './metrics.js';
import {accidentalGlyph} from './stackAccidentals.js';
import {DOWN, stemDirection, stemTip, UP} from './stems.js';

const {ledgerOverhang, accidentalGap} = NOTE;
const HEAD = GLYPHS.noteheadHalf;
const CROSSED_HEAD = HEAD.width - THICKNESS.stem;

// What is known of a staff as its chords pass: the `top` and `bottom` of its ink, and for each
// letter its alteration `inKey` and the last bar in which it may need a sign.
export function openStaff(clef, fifths) {
  const letters = {};
  for (const step of 'CDEFGAB') letters[step] = {inKey: alterInKey(step, fifths), signUntil: -1};
  return {clef, letters, top: 0, bottom: STAFF_HEIGHT};
}

export const reachOfStaff = ({top, bottom}) => ({above: -top, below: bottom - STAFF_HEIGHT});

function cover(staff, top, bottom) {
  if (top < staff.top) staff.top = top;
  if (bottom > staff.bottom) staff.bottom = bottom;
}

// Puts `pitches` from `first` up to `end` on a staff, and widens their chord's `outline` (see
// estimateBars) to hold them. Every sign that may be printed is given a column of its own.
export function addToStaff(staff, outline, pitches, first, end) {
  if (first === end) return;
  const {clef, letters} = staff;
  const lowest = staffY(pitches[first], clef);
  let y = lowest;
  let signs = 0;
  let hasSecond = false;
  for (let index = first; index < end; index++) {
    const {step, alter} = pitches[index];
    const letter = letters[step];
    const rise = index + 1 < end ? y - staffY(pitches[index + 1], clef) : null;
    if (alter !== letter.inKey) letter.signUntil = outline.lastBar + 1;
    if (outline.firstBar <= letter.signUntil || rise === 0) {
      const glyph = accidentalGlyph(alter);
      signs += glyph.width + accidentalGap;
      cover(staff, y + glyph.top, y + glyph.bottom);
    }
    if (rise === null) break;
    if (rise < 1) hasSecond = true;
    y -= rise;
  }

  const highest = y;
  const reach = outline.lastBar > outline.firstBar ? TIE_REACH : HEAD.bottom;
  cover(staff, highest - reach, lowest + reach);
  const ledger = highest <= -1 || lowest >= STAFF_HEIGHT + 1 ? ledgerOverhang : 0;
  let left = ledger;
  if (outline.hasHalfNote) {
    const ys = [lowest, highest];
    const direction = stemDirection(ys);
    const tip = stemTip(ys, direction, false);
    cover(staff, tip, tip);
    if (hasSecond && direction === DOWN) left += CROSSED_HEAD;
    const crossed = hasSecond && direction === UP ? CROSSED_HEAD : 0;
    outline.halfNoteRight = Math.max(outline.halfNoteRight, HEAD.width + crossed + ledger);
  }
  if (left > outline.tiedOverhang) outline.tiedOverhang = left;
  if (left + signs > outline.overhang) outline.overhang = left + signs;
}
