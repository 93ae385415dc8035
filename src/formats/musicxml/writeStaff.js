import {BEATS_PER_BAR, SIXTEENTH} from '../../music/limits.js';
import {beamGroups, beamJoints} from '../../music/notation/beams.js';
import {splitIntoBars} from '../../music/notation/splitIntoBars.js';
import {endBeat} from '../../music/time.js';
import {element} from './writeElement.js';
import {writeHarmony} from './writeHarmony.js';

export const toDivisions = beats => Math.round(beats / SIXTEENTH);

// Notation editors keep four voices for each staff.
const VOICES_PER_STAFF = 4;

function beamsByPiece(bar) {
  const beams = new Map();
  for (const group of beamGroups(bar)) {
    beamJoints(group).forEach((joints, index) => {
      const levels = joints.map((joint, level) => element('beam', joint, `number="${level + 1}"`));
      beams.set(group[index], levels.join(''));
    });
  }
  return beams;
}

const ties = (name, {tiedFrom, tiedTo}) =>
  (tiedFrom ? element(name, '', 'type="stop"') : '') +
  (tiedTo ? element(name, '', 'type="start"') : '');

const writePitch = ({step, alter, octave}) =>
  element(
    'pitch',
    element('step', step) + (alter ? element('alter', alter) : '') + element('octave', octave),
  );

// One line for a rest, or one for each pitch.
function writePiece(piece, staffNumber, beams = '') {
  const duration = element('duration', toDivisions(piece.durationBeats));
  const voice = element('voice', (staffNumber - 1) * VOICES_PER_STAFF + 1);
  const value = element('type', piece.type) + element('dot').repeat(piece.dots);
  const staff = element('staff', staffNumber);
  if (!piece.event) {
    const rest = element('rest', '', piece.durationBeats === BEATS_PER_BAR ? 'measure="yes"' : '');
    return [element('note', rest + duration + voice + value + staff)];
  }

  const timing = duration + ties('tie', piece) + voice + value;
  const notations = piece.tiedFrom || piece.tiedTo ? element('notations', ties('tied', piece)) : '';
  return piece.event.pitches.map((pitch, index) => {
    const [joined, beam] = index === 0 ? ['', beams] : [element('chord'), ''];
    return element('note', joined + writePitch(pitch) + timing + staff + beam + notations);
  });
}

// One voice on one staff, as lines of markup for each bar. `symbols` are the chords whose symbols
// stand above this staff.
export function writeStaff({events, staffNumber, symbols = []}, {bars, symbolStyle}) {
  let nextSymbol = 0;
  return splitIntoBars(events, bars).map(bar => {
    const beams = beamsByPiece(bar);
    const lines = [];
    for (const piece of bar) {
      while (nextSymbol < symbols.length && symbols[nextSymbol].startBeat < endBeat(piece)) {
        const {spelling, startBeat} = symbols[nextSymbol++];
        lines.push(writeHarmony(spelling, symbolStyle, toDivisions(startBeat - piece.startBeat)));
      }
      lines.push(...writePiece(piece, staffNumber, beams.get(piece)));
    }
    return lines;
  });
}
