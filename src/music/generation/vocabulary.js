import {degreeHolding, MODES} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {QUALITIES} from '../theory/qualities.js';
import {chordRole} from '../theory/roles.js';

// `degrees` is how much the mode uses each of its seven triads. `signature` is the root, in
// semitones, of the chord that tells the mode from its neighbours.
const CHARACTER = {
  ionian: {degrees: [1, 0.6, 0.3, 1, 1, 0.8, 0.03]},
  dorian: {degrees: [1, 0.45, 0.7, 1.2, 0.6, 0.02, 0.8], signature: 5},
  phrygian: {degrees: [1, 1.2, 0.55, 0.6, 0.02, 0.55, 0.75], signature: 1},
  lydian: {degrees: [1, 1.2, 0.5, 0.02, 0.7, 0.6, 0.35], signature: 2},
  mixolydian: {degrees: [1, 0.45, 0.02, 1, 0.6, 0.45, 1.2], signature: 10},
  aeolian: {degrees: [1, 0.06, 0.7, 0.9, 0.65, 1, 0.9], signature: 8},
  harmonicMinor: {degrees: [1, 0.14, 0.05, 1, 1.1, 0.9, 0.06], signature: 7},
};

// The chords that songs do borrow, each a loan in the modes that lack it. `shade` runs from the
// modal side (-1) to the parallel major (1). `onlyIn` keeps a loan to tonics of that quality.
const LOANS = [
  {semitones: 1, qualities: ['maj', 'maj7'], weight: 0.35, shade: -1},
  {semitones: 2, qualities: ['dim', 'm7b5'], weight: 0.12, shade: 0},
  {semitones: 2, qualities: ['min', 'm7'], weight: 0.35, shade: 0.6},
  {semitones: 2, qualities: ['maj'], weight: 0.3, shade: 1, onlyIn: 'maj'},
  {semitones: 3, qualities: ['maj', 'maj7'], weight: 0.55, shade: -0.8},
  {semitones: 4, qualities: ['min', 'm7'], weight: 0.25, shade: 0.6, onlyIn: 'maj'},
  {semitones: 5, qualities: ['min', 'm7'], weight: 0.9, shade: -0.1},
  {semitones: 5, qualities: ['maj', 'maj7'], weight: 0.7, shade: 0.8, onlyIn: 'maj'},
  {semitones: 5, qualities: ['maj', '7'], weight: 0.8, shade: 0.8, onlyIn: 'min'},
  {semitones: 7, qualities: ['min', 'm7'], weight: 0.25, shade: -0.5},
  {semitones: 7, qualities: ['maj', '7'], weight: 0.9, shade: 0.8},
  {semitones: 8, qualities: ['maj', 'maj7'], weight: 0.9, shade: -0.8},
  {semitones: 10, qualities: ['maj', '7'], weight: 1, shade: -0.8},
  {semitones: 10, qualities: ['min', 'm7'], weight: 0.15, shade: -1, onlyIn: 'min'},
];

export const TRIAD_SHADE = {maj: 1, min: -1, dim: -0.5, aug: 0};

// The steps on the line of fifths from a note to its sharp.
export const CHROMATIC_SEMITONE = 7;

const TONIC_AS_DOMINANT = -1;

// The triad under a chord. A suspended chord has none.
export function triadOf(quality) {
  const {semitones, hasMinorThird, hasPerfectFifth} = QUALITIES[quality];
  if (hasMinorThird) return hasPerfectFifth ? 'min' : 'dim';
  if (!semitones.includes(4)) return undefined;
  return hasPerfectFifth ? 'maj' : 'aug';
}

// One bit for each pitch class, counted from the tonic.
export const toneMask = (semitones, quality) =>
  QUALITIES[quality].semitones.reduce((mask, tone) => mask | (1 << ((semitones + tone) % 12)), 0);

// A family is one harmony with and without its seventh.
function diatonicFamilies(mode) {
  const {degrees, signature} = CHARACTER[mode];
  return MODES[mode].degrees.map(({semitones, triad, seventh}, step) => ({
    colour: 'diatonic',
    semitones,
    qualities: seventh ? [triad, seventh] : [triad],
    weight: degrees[step],
    shade: step === 0 ? 0 : TRIAD_SHADE[triad],
    isSignature: semitones === signature,
  }));
}

function borrowedFamilies(mode) {
  const tonicTriad = MODES[mode].degrees[0].triad;
  return LOANS.filter(
    ({semitones, qualities, onlyIn = tonicTriad}) =>
      onlyIn === tonicTriad && !degreeHolding(mode, semitones, qualities[0]),
  ).map(loan => ({...loan, colour: 'borrowed'}));
}

// The dominants of every major or minor degree. A ninth would clash with a minor target's key.
function pointingFamilies(mode, targets) {
  return targets.flatMap(({semitones: target, qualities: [triad], weight, shade}) => {
    if (!QUALITIES[triad].hasPerfectFifth) return [];
    const family = (colour, above, qualities) => {
      const semitones = pitchClass(target + above);
      const chromatic = qualities.filter(quality => !degreeHolding(mode, semitones, quality));
      return {
        colour,
        semitones,
        qualities: chromatic,
        target,
        weight: weight ** 0.5,
        shade: shade / 2,
      };
    };
    const substitute = family('tritoneSub', 1, ['7', '9']);
    if (target === 0) return [substitute];
    const qualities = triad === 'maj' ? ['maj', '7', '9'] : ['maj', '7'];
    return [family('secondaryDominant', 7, qualities), substitute];
  });
}

function listChords(mode) {
  const diatonic = diatonicFamilies(mode);
  const families = [...diatonic, ...borrowedFamilies(mode), ...pointingFamilies(mode, diatonic)];
  const chords = [];
  for (const family of families) {
    const {semitones, target, colour} = family;
    // Before its own root, a chord points nowhere.
    const next = {semitones: target ?? semitones, quality: 'maj'};
    for (const quality of family.qualities) {
      const role = chordRole(mode, {semitones, quality}, next);
      const triad = triadOf(quality);
      const skeleton = semitones * 4 + Object.keys(TRIAD_SHADE).indexOf(triad);
      chords.push({
        index: chords.length,
        family,
        colour,
        semitones,
        quality,
        target,
        triad,
        skeleton,
        harmony: semitones === 0 && target !== undefined ? TONIC_AS_DOMINANT : skeleton,
        tag: role.tag,
        function: role.function,
        hasSeventh: QUALITIES[quality].hasSeventh,
        hasPerfectFifth: QUALITIES[quality].hasPerfectFifth,
        isTonic: semitones === 0 && colour === 'diatonic',
        mask: toneMask(semitones, quality),
        fifths: QUALITIES[quality].fifths.map(tone => role.rootFifths + tone),
      });
    }
  }
  return chords;
}

const vocabularies = {};

// Every chord that the generator knows in a mode, at any Tension:
//   semitones, quality  its root above the tonic, and its quality
//   colour              diatonic, secondaryDominant, borrowed or tritoneSub
//   target              the root that must come next, for a chord that points at one
//   skeleton            a number that chords share if they differ only by a seventh or ninth
//   harmony             the skeleton, except that V7/IV is not heard as one more I
//   fifths              its tones on the line of fifths
// A chord with two readings, such as II and V/V, is listed once for each.
export const vocabularyOf = mode => (vocabularies[mode] ??= listChords(mode));
