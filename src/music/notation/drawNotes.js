import {glyphAt, rectangle, slantedBand} from './ink.js';
import {NOTE, THICKNESS} from './metrics.js';
import {UP} from './stems.js';

// A note here is a shape (see shapeNote) in its place: {shape, x}. `top` is its staff's top line.
const drawStem = ({shape: {stem}, x}, tip, top) =>
  rectangle(x + stem.x, top + Math.min(stem.root, tip), THICKNESS.stem, Math.abs(tip - stem.root));

export function drawNote(note, top) {
  const {marks, ledgers, stem} = note.shape;
  let ink = stem && stem.tip !== null ? drawStem(note, stem.tip, top) : '';
  for (const {glyph, x, y} of marks) ink += glyphAt(glyph, note.x + x, top + y);
  for (const {left, right, top: y} of ledgers) {
    ink += rectangle(note.x + left, top + y, right - left, THICKNESS.ledger);
  }
  return ink;
}

// The beams of a group, and the stems that reach them. `notes` are those of the beam's bar.
export function drawBeam({first, joints, direction, from, to}, notes, top) {
  const group = notes.slice(first, first + joints.length);
  const xs = group.map(({shape, x}) => x + shape.stem.x);
  const edgeAt = x => from + ((to - from) * (x - xs[0])) / (xs[xs.length - 1] - xs[0]);
  const stroke = (level, left, right) => {
    const drop = top - direction * level * NOTE.beamPitch - (direction === UP ? 0 : THICKNESS.beam);
    const end = right + THICKNESS.stem;
    return slantedBand(left, edgeAt(left) + drop, end, edgeAt(right) + drop, THICKNESS.beam);
  };

  let ink = '';
  const begun = [];
  joints.forEach((levels, index) => {
    const x = xs[index];
    // Stopping inside the beam keeps the stem's corner from showing on a slope.
    ink += drawStem(group[index], edgeAt(x) - (direction * THICKNESS.beam) / 2, top);
    levels.forEach((joint, level) => {
      if (joint === 'begin') begun[level] = x;
      if (joint === 'end') ink += stroke(level, begun[level], x);
      if (joint === 'forward hook') ink += stroke(level, x, x + NOTE.beamHook);
      if (joint === 'backward hook') ink += stroke(level, x - NOTE.beamHook, x);
    });
  });
  return ink;
}
