import {Note} from 'tonal';
import {createMemory} from '../memory.js';
import {spellKey} from './key.js';
import {CHROMATIC_FIFTHS, degreeAt} from './modes.js';
import {bassDegree} from './numerals.js';
import {fifthsOfName, nameOfFifths, pitchClass, withAccidentalSigns} from './pitch.js';
import {bassPitchClass, chordPitchClasses, QUALITIES} from './qualities.js';
import {chordRole} from './roles.js';

const accidentalCount = name => name.length - 1;

const nameAbove = (name, fifths) => nameOfFifths(fifthsOfName(name) + fifths);

function spellTones(tonicName, rootFifths, quality) {
  const stackOn = root => QUALITIES[quality].fifths.map(tone => nameAbove(root, tone));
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

function describe(key, chord, next) {
  const relative = ({root, quality}) => ({semitones: pitchClass(root - key.tonic), quality});
  const role = chordRole(key.mode, relative(chord), next && relative(next));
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

// Only a next chord a fifth or a semitone below can change a role.
function resolutionOf(chord, next) {
  if (!next) return 'end';
  const fall = pitchClass(chord.root - next.root);
  return fall === 7 || fall === 1 ? `${fall}${QUALITIES[next.quality].hasMinorThird}` : '';
}

const recall = createMemory(1000);

// What {root, quality, bass} means in a key, before `next` (if any):
//   {romanNumeral, function: 'T' | 'S' | 'D' | 'other', tag, spelling}
//   tag       diatonic seventh secondaryDominant borrowed tritoneSub chromatic
//   spelling  {root: 'Bb', quality, bass: 'D' | null, tones: ['Bb', 'D', 'F']}
// The result is shared, so it must not be changed.
export function describeChord(key, chord, next) {
  const id = `${key.tonic} ${key.spellFlats} ${key.mode} ${chord.root} ${chord.quality} ${chord.bass} ${resolutionOf(chord, next)}`;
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
