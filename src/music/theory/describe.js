import {Note} from 'tonal';
import {createMemory} from '../memory.js';
import {keyNumber, spellKey} from './key.js';
import {CHROMATIC_FIFTHS, degreeAt, MODE_NAMES} from './modes.js';
import {bassDegree} from './numerals.js';
import {fifthsOfName, nameOfFifths, pitchClass, withAccidentalSigns} from './pitch.js';
import {
  bassPitchClass,
  CHORD_COUNT,
  chordNumber,
  chordPitchClasses,
  QUALITIES,
} from './qualities.js';
import {chordRole} from './roles.js';

const accidentalCount = name => name.length - 1;

const nameAbove = (name, fifths) => nameOfFifths(fifthsOfName(name) + fifths);

function spellTones(tonicName, rootFifths, quality) {
  const stackOn = root => {
    const fifths = fifthsOfName(root);
    return QUALITIES[quality].fifths.map(tone => nameOfFifths(fifths + tone));
  };
  const root = nameAbove(tonicName, rootFifths);
  if (accidentalCount(root) > 1) return stackOn(Note.simplify(root));
  const tones = stackOn(root);
  return tones.some(tone => accidentalCount(tone) > 2) ? stackOn(Note.enharmonic(root)) : tones;
}

// A note that is in no chord: as the key spells it, without a double accidental foreign to the key.
export function spellLoneNote(key, pitch) {
  const semitones = pitchClass(pitch - key.tonic);
  const name = nameAbove(spellKey(key).tonicName, CHROMATIC_FIFTHS[semitones]);
  return accidentalCount(name) > 1 && !degreeAt(key.mode, semitones) ? Note.simplify(name) : name;
}

const RESOLUTIONS = 6;

// Below RESOLUTIONS. Only the end, or a next chord a fifth or a semitone below, can change a role.
function resolutionNumber(chord, next) {
  if (!next) return 0;
  const fall = pitchClass(chord.root - next.root);
  if (fall !== 7 && fall !== 1) return 1;
  return (fall === 7 ? 2 : 4) + (QUALITIES[next.quality].hasMinorThird ? 1 : 0);
}

const idOf = (setting, chord, resolution) =>
  (setting * CHORD_COUNT + chordNumber(chord)) * RESOLUTIONS + resolution;

const recallRole = createMemory(1000);

// A role is the same on every tonic, so transposing works none out again.
function roleOf({tonic, mode}, chord, next) {
  const relative = ({root, quality}) => ({semitones: pitchClass(root - tonic), quality});
  const inC = {root: pitchClass(chord.root - tonic), quality: chord.quality};
  const id = idOf(MODE_NAMES.indexOf(mode), inC, resolutionNumber(chord, next));
  return recallRole(id, () => chordRole(mode, relative(chord), next && relative(next)));
}

function describe(key, chord, next) {
  const role = roleOf(key, chord, next);
  const tones = spellTones(spellKey(key).tonicName, role.rootFifths, chord.quality);
  const description = {
    romanNumeral: role.numeral,
    function: role.function,
    tag: role.tag,
    spelling: {root: tones[0], quality: chord.quality, bass: null, tones},
  };

  const bass = bassPitchClass(chord);
  if (bass === chord.root) return description;
  const toneIndex = chordPitchClasses(chord).indexOf(bass);
  const isChordTone = toneIndex >= 0;
  const bassFifths = isChordTone
    ? role.rootFifths + QUALITIES[chord.quality].fifths[toneIndex]
    : CHROMATIC_FIFTHS[pitchClass(bass - key.tonic)];
  description.romanNumeral += `/${bassDegree(bassFifths)}`;
  description.spelling.bass = isChordTone ? tones[toneIndex] : spellLoneNote(key, bass);
  return description;
}

const recall = createMemory(1000);

// What {root, quality, bass} means in a key, before `next` (if any):
//   {romanNumeral, function: 'T' | 'S' | 'D' | 'other', tag, spelling}
//   tag       diatonic seventh secondaryDominant borrowed tritoneSub chromatic
//   spelling  {root: 'Bb', quality, bass: 'D' | null, tones: ['Bb', 'D', 'F']}
// The result is shared, so it must not be changed.
export function describeChord(key, chord, next) {
  const id = idOf(keyNumber(key), chord, resolutionNumber(chord, next));
  return recall(id, () => describe(key, chord, next));
}

// `style` is 'text' (Cmaj7), 'jazz' (CΔ7) or 'ascii' (Bbm7b5).
export function chordSymbol({root, quality, bass}, style = 'text') {
  if (style === 'ascii') {
    return root + QUALITIES[quality].text.replace('♭', 'b') + (bass ? `/${bass}` : '');
  }
  const slash = bass ? `/${withAccidentalSigns(bass)}` : '';
  return withAccidentalSigns(root) + QUALITIES[quality][style] + slash;
}
