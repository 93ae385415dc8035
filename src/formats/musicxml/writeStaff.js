import {BEATS_PER_BAR, SIXTEENTH} from '../../music/limits.js';
import {beamGroups, beamJoints} from '../../music/notation/beams.js';
import {chooseAccidentals, lettersLeftAltered} from '../../music/notation/chooseAccidentals.js';
import {splitIntoBars} from '../../music/notation/splitIntoBars.js';
import {endBeat} from '../../music/time.js';
import {element} from './writeElement.js';
import {writeHarmony} from './writeHarmony.js';

export const toDivisions = beats => Math.round(beats / SIXTEENTH);

// Notation editors keep four voices for each staff.
const VOICES_PER_STAFF = 4;
const ACCIDENTALS = {'-2': 'flat-flat', '-1': 'flat', 0: 'natural', 1: 'sharp', 2: 'double-sharp'};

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
function writePiece(piece, staffNumber, accidentals, beams = '') {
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
    const sign = ACCIDENTALS[accidentals[index]];
    const look = (sign ? element('accidental', sign) : '') + staff + beam + notations;
    return element('note', joined + writePitch(pitch) + timing + look);
  });
}

// One voice on one staff, as lines of markup for each bar. `symbols` are the chords whose symbols
// stand above this staff.
export function writeStaff({events, staffNumber, symbols = []}, {bars, fifths, symbolStyle}) {
  let nextSymbol = 0;
  let altered = '';
  return splitIntoBars(events, bars).map(bar => {
    const beams = beamsByPiece(bar);
    const accidentals = chooseAccidentals(bar, fifths, altered);
    altered = lettersLeftAltered(bar, fifths);
    const lines = [];
    bar.forEach((piece, index) => {
      while (nextSymbol < symbols.length && symbols[nextSymbol].startBeat < endBeat(piece)) {
        const {spelling, startBeat} = symbols[nextSymbol++];
        lines.push(writeHarmony(spelling, symbolStyle, toDivisions(startBeat - piece.startBeat)));
      }
      lines.push(...writePiece(piece, staffNumber, accidentals[index], beams.get(piece)));
    });
    return lines;
  });
}
