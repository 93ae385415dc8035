import {BEATS_PER_BAR, SIXTEENTH} from '../limits.js';
import {createMemory} from '../memory.js';
import {beamGroups, beamJoints} from './beams.js';
import {chooseAccidentals, lettersLeftAltered} from './chooseAccidentals.js';
import {staffY} from './clefs.js';
import {STAFF_HEIGHT} from './metrics.js';
import {shapeNote, shapeRest, withTies} from './shapeNote.js';
import {splitIntoBars} from './splitIntoBars.js';
import {placeBeam} from './stems.js';

const recallShape = createMemory(1000);
const recallVoice = createMemory(400);

// An event with what all its pieces share: its heads' `ys`, and a `look` that names its pitches.
function onStaff({startBeat, durationBeats, pitches}, clef) {
  const ys = [];
  let look = '';
  for (let index = 0; index < pitches.length; index++) {
    ys.push(staffY(pitches[index], clef));
    look += pitches[index].step + pitches[index].midi;
  }
  return {startBeat, durationBeats, pitches, ys, look};
}

// A note's shape is the same wherever it stands, and most recur from key to key.
function shapeOf(piece, alters, beamDirection) {
  if (!piece.event) return shapeRest(piece);
  const {ys} = piece.event;
  let id = `${piece.type}${piece.dots} ${beamDirection ?? ''}`;
  for (let index = 0; index < ys.length; index++) id += ` ${ys[index] * 2}:${alters[index]}`;
  const untied = recallShape(id, () => shapeNote(piece, ys, alters, beamDirection));
  return withTies(untied, piece);
}

function placeBeams(bar) {
  return beamGroups(bar).map(group => {
    const joints = beamJoints(group);
    const hasSixteenths = joints.some(levels => levels.length > 1);
    const ys = group.map(piece => piece.event.ys);
    return {first: bar.indexOf(group[0]), joints, ...placeBeam(ys, hasSixteenths)};
  });
}

function shapeVoice(id, bar, fifths, alteredBefore) {
  const alters = chooseAccidentals(bar, fifths, alteredBefore);
  const beams = placeBeams(bar);
  const shapes = [];
  const beats = [];
  let above = 0;
  let below = 0;
  const beamDirections = new Array(bar.length);
  for (const {first, joints, direction, from, to} of beams) {
    beamDirections.fill(direction, first, first + joints.length);
    above = Math.max(above, -from, -to);
    below = Math.max(below, from - STAFF_HEIGHT, to - STAFF_HEIGHT);
  }
  for (let index = 0; index < bar.length; index++) {
    const shape = shapeOf(bar[index], alters[index], beamDirections[index]);
    above = Math.max(above, -shape.box.top);
    below = Math.max(below, shape.box.bottom - STAFF_HEIGHT);
    shapes.push(shape);
    beats.push(bar[index].startBeat % BEATS_PER_BAR);
  }
  return {id, shapes, beats, beams, above, below, altered: lettersLeftAltered(bar, fifths)};
}

function lookOf(bar) {
  let look = '';
  for (let index = 0; index < bar.length; index++) {
    const {durationBeats, event, tiedFrom, tiedTo} = bar[index];
    look += ` ${durationBeats / SIXTEENTH}${tiedFrom ? '(' : ':'}${event ? event.look : ''}`;
    if (tiedTo) look += ')';
  }
  return look;
}

// One staff's events as a voice for each bar in a range of a timeline's, ready to be spaced:
//   {id, shapes, beats: each shape's beat in the bar, above, below: the ink's reach beyond the staff,
//    beams: [{first: a shape's index, joints, direction, from, to}], altered: see lettersLeftAltered}
// Voices that look alike have the same id and are worked out once.
export function shapeStaff(events, clef, {fifths, bars: count}, {firstBar, endBar}) {
  const placed = events.map(event => onStaff(event, clef));
  const opening = `${clef.topStep} ${fifths}`;
  const bars = splitIntoBars(placed, count, {firstBar: Math.max(0, firstBar - 1), endBar});
  let altered = firstBar > 0 ? lettersLeftAltered(bars.shift(), fifths) : '';
  return bars.map(bar => {
    const id = opening + altered + lookOf(bar);
    const voice = recallVoice(id, () => shapeVoice(id, bar, fifths, altered));
    altered = voice.altered;
    return voice;
  });
}
