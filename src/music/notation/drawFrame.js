import {createMemory} from '../memory.js';
import {keySignatureYs} from './clefs.js';
import {GLYPHS} from './glyphs.js';
import {glyphAt, rectangle, stretchedOutline} from './ink.js';
import {OPENING, STAFF_HEIGHT, THICKNESS} from './metrics.js';
import {accidentalGlyph} from './stackAccidentals.js';

const STAFF_LINES = [0, 1, 2, 3, 4];
const CLEF_X = OPENING.brace + OPENING.beforeClef;
const KEY_X = CLEF_X + OPENING.clef;
const FINAL_GAP = 0.4;

// The room that the final barline takes beyond an ordinary one.
export const FINAL_BARLINE_WIDTH = FINAL_GAP + THICKNESS.finalBarline;

const keyGlyph = fifths => accidentalGlyph(Math.sign(fifths));
const keyStep = fifths => keyGlyph(fifths).width + OPENING.betweenSharps;
const meterX = fifths => KEY_X + Math.abs(fifths) * keyStep(fifths) + (fifths && OPENING.afterKey);

// Where the first bar of a system begins.
export const openingWidth = (fifths, hasMeter) => meterX(fifths) + (hasMeter ? OPENING.meter : 0);

// `tops` holds the y of each staff's top line.
export function drawStaffLines(tops, right) {
  const {staffLine} = THICKNESS;
  const line = y => rectangle(OPENING.brace, y - staffLine / 2, right - OPENING.brace, staffLine);
  return tops.flatMap(top => STAFF_LINES.map(y => line(top + y))).join('');
}

function upright(left, width, firstTop, lastTop) {
  const height = lastTop + STAFF_HEIGHT - firstTop + THICKNESS.staffLine;
  return rectangle(left, firstTop - THICKNESS.staffLine / 2, width, height);
}

// A barline runs through the grand staff, and through the melody's staff apart.
function across(tops, left, width) {
  const grand = upright(left, width, tops[tops.length - 2], tops[tops.length - 1]);
  return tops.length > 2 ? upright(left, width, tops[0], tops[0]) + grand : grand;
}

export const drawBarline = (tops, right) =>
  across(tops, right - THICKNESS.barline, THICKNESS.barline);

// The thick stroke that makes the barline at `x` a final one.
export const drawEnding = (tops, x) => across(tops, x + FINAL_GAP, THICKNESS.finalBarline);

const recallBrace = createMemory(8);

function drawBrace(trebleTop, bassTop) {
  const bottom = bassTop + STAFF_HEIGHT;
  const stretched = recallBrace(bottom - trebleTop, () => {
    const {brace} = GLYPHS;
    const scaleX = (OPENING.brace - OPENING.braceGap) / brace.width;
    return {outline: stretchedOutline(brace, scaleX, (trebleTop - bottom) / brace.top)};
  });
  return glyphAt(stretched, 0, bottom);
}

// Brace, clefs, key signature and, on the first system, the meter.
export function drawOpening({clefs, fifths}, tops, hasMeter) {
  const bassTop = tops[tops.length - 1];
  let ink = drawBrace(tops[tops.length - 2], bassTop);
  ink += upright(OPENING.brace, THICKNESS.barline, tops[0], bassTop);
  clefs.forEach((clef, staff) => {
    const top = tops[staff];
    ink += glyphAt(clef.glyph, CLEF_X, top + clef.y);
    keySignatureYs(fifths, clef).forEach((y, index) => {
      ink += glyphAt(keyGlyph(fifths), KEY_X + index * keyStep(fifths), top + y);
    });
    if (hasMeter) for (const y of [1, 3]) ink += glyphAt(GLYPHS.timeSig4, meterX(fifths), top + y);
  });
  return ink;
}
