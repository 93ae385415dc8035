import {beamGroups, beamJoints} from './beams.js';
import {chooseAccidentals} from './chooseAccidentals.js';
import {staffY} from './clefs.js';
import {createMemory} from './memory.js';
import {STAFF_HEIGHT} from './metrics.js';
import {shapeNote, shapeRest} from './shapeNote.js';
import {placeBeam} from './stems.js';

const recallShape = createMemory(2000);

// Without a beam, a note's shape is the same wherever it stands, and most recur from key to key.
function shapeOf(piece, ys, alters, beam) {
  if (!piece.event) return shapeRest(piece);
  if (beam) return shapeNote(piece, ys, alters, beam);
  let id = `${piece.type}${piece.dots}${piece.tiedFrom}${piece.tiedTo}`;
  for (let index = 0; index < ys.length; index++) id += ` ${ys[index] * 2}:${alters[index]}`;
  return recallShape(id, () => shapeNote(piece, ys, alters));
}

// One staff's bar (see splitIntoBars), ready to be spaced:
//   {shapes, beats: each shape's beat in the bar, above, below: the ink's reach beyond the staff,
//    beams: [{first: a shape's index, joints, direction, from, to}]}
export function shapeVoice(bar, clef, fifths, alteredBefore) {
  const ys = bar.map(({event}) => event?.pitches.map(pitch => staffY(pitch, clef)));
  const alters = chooseAccidentals(bar, fifths, alteredBefore);

  const beamOver = [];
  const beams = beamGroups(bar).map(group => {
    const first = bar.indexOf(group[0]);
    const joints = beamJoints(group);
    const hasSixteenths = joints.some(levels => levels.length > 1);
    const beam = {
      first,
      joints,
      ...placeBeam(ys.slice(first, first + group.length), hasSixteenths),
    };
    for (let index = 0; index < group.length; index++) beamOver[first + index] = beam;
    return beam;
  });

  let above = 0;
  let below = 0;
  const shapes = bar.map((piece, index) => {
    const shape = shapeOf(piece, ys[index], alters[index], beamOver[index]);
    above = Math.max(above, -shape.box.top);
    below = Math.max(below, shape.box.bottom - STAFF_HEIGHT);
    return shape;
  });
  return {shapes, beats: bar.map(piece => piece.startBeat - bar[0].startBeat), beams, above, below};
}
