import {Note} from 'tonal';
import {createMemory} from '../memory.js';
import {MODE_NAMES, MODES} from './modes.js';
import {fifthsOfName, withAccidentalSigns} from './pitch.js';

const MOST_ACCIDENTALS = 7;

export const pitchClassName = (pitch, spellFlats) =>
  (spellFlats ? Note.fromMidi : Note.fromMidiSharps)(pitch + 60).slice(0, -1);

// A key is any record with {tonic, spellFlats, mode}, such as a project. Each has its own number.
export const keyNumber = ({tonic, spellFlats, mode}) =>
  (MODE_NAMES.indexOf(mode) * 12 + tonic) * 2 + (spellFlats ? 1 : 0);

function chooseSpelling({tonic, spellFlats, mode}) {
  const spell = flats => {
    const tonicName = pitchClassName(tonic, flats);
    return {tonicName, fifths: fifthsOfName(tonicName) + MODES[mode].signatureShift};
  };
  const asked = spell(spellFlats);
  return Math.abs(asked.fifths) > MOST_ACCIDENTALS ? spell(!spellFlats) : asked;
}

const recall = createMemory(200);

// Gives {tonicName: 'Eb', fifths: -3}, where `fifths` is the signature: sharps up, flats down.
// The result is shared, so it must not be changed.
export const spellKey = key => recall(keyNumber(key), () => chooseSpelling(key));

export const tonicLabel = key => withAccidentalSigns(spellKey(key).tonicName);

// The spelling that gives the key the shorter signature.
export function prefersFlats({tonic, mode}) {
  const signature = spellFlats => spellKey({tonic, mode, spellFlats}).fifths;
  return Math.abs(signature(true)) <= Math.abs(signature(false)) && signature(true) < 0;
}
