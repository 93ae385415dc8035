import {CHROMATIC_FIFTHS, degreeAt, degreeHolding, MODE_NAMES} from './modes.js';
import {degreeNumeral, stepOfFifths} from './numerals.js';
import {pitchClass} from './pitch.js';
import {QUALITIES} from './qualities.js';

// Here a chord is {semitones, quality}, its root counted from the tonic.
// A role is {tag, function, numeral, rootFifths}.

const FUNCTION_OF_STEP = ['T', 'S', 'T', 'S', 'D', 'T', 'D'];
const FLAT_SIXTH = -4;
const FLAT_FIFTH = -6;
const DOMINANT = 7;

// The two kinds of chord that point at another: how far above it they stand, and how they read.
const SECONDARY = {tag: 'secondaryDominant', name: 'V', above: 7, fifths: 1};
const SUBSTITUTE = {tag: 'tritoneSub', name: 'subV', above: 1, fifths: -5};
const QUALITIES_OF = {secondaryDominant: ['maj', '7', '9'], tritoneSub: ['7', '9']};

function roleOnDegree(tag, rootFifths, quality) {
  const byStep = rootFifths === FLAT_SIXTH ? 'S' : FUNCTION_OF_STEP[stepOfFifths(rootFifths)];
  return {
    tag,
    function: tag === 'chromatic' ? 'other' : byStep,
    numeral: degreeNumeral(rootFifths, quality) + QUALITIES[quality].figure,
    rootFifths,
  };
}

function diatonicRole(mode, {semitones, quality}) {
  const degree = degreeHolding(mode, semitones, quality);
  const tag = QUALITIES[quality].hasSeventh ? 'seventh' : 'diatonic';
  return degree && roleOnDegree(tag, degree.fifths, quality);
}

function borrowedRole({semitones, quality}) {
  const lender = MODE_NAMES.find(mode => degreeHolding(mode, semitones, quality));
  return lender && roleOnDegree('borrowed', CHROMATIC_FIFTHS[semitones], quality);
}

// Diminished chords lead upward, so they take sharps (♯i°); a major chord on the tritone is ♭V.
function chromaticRole({semitones, quality}) {
  const {isDiminished, hasMinorThird} = QUALITIES[quality];
  let fifths = CHROMATIC_FIFTHS[semitones];
  if (isDiminished && fifths < -2) fifths += 12;
  if (!hasMinorThird && semitones === 6) fifths = FLAT_FIFTH;
  return roleOnDegree('chromatic', fifths, quality);
}

function pointingRole(kind, mode, chord, target) {
  if (!target || !QUALITIES_OF[kind.tag].includes(chord.quality)) return undefined;
  if (pitchClass(chord.semitones - target.semitones) !== kind.above) return undefined;
  const aimsAtTonic = target.semitones === 0;
  // The dominant of the tonic is plain V, borrowed where the mode has v.
  if (aimsAtTonic && kind === SECONDARY) return undefined;

  const degree = degreeAt(mode, target.semitones);
  const targetFifths = CHROMATIC_FIFTHS[target.semitones];
  // In a chain such as A7 D7 G, the target keeps the name that the key gives it: V7/ii.
  const targetQuality = degree && target.semitones !== DOMINANT ? degree.triad : target.quality;
  const targetName = aimsAtTonic ? '' : `/${degreeNumeral(targetFifths, targetQuality)}`;
  return {
    tag: kind.tag,
    function: 'D',
    numeral: kind.name + QUALITIES[chord.quality].figure + targetName,
    rootFifths: targetFifths + kind.fifths,
  };
}

// A dominant that does not resolve still points at the key's own major or minor chord.
function unresolvedRole(kind, mode, chord) {
  const degree = degreeAt(mode, pitchClass(chord.semitones - kind.above));
  if (!degree || !QUALITIES[degree.triad].hasPerfectFifth) return undefined;
  return pointingRole(kind, mode, chord, {semitones: degree.semitones, quality: degree.triad});
}

// In C major, D7 is V7/V before G or with nothing after it, and the borrowed II7 before F.
export function chordRole(mode, chord, next) {
  const awaitsTarget = !next && QUALITIES[chord.quality].hasSeventh;
  return (
    diatonicRole(mode, chord) ||
    pointingRole(SECONDARY, mode, chord, next) ||
    pointingRole(SUBSTITUTE, mode, chord, next) ||
    (awaitsTarget && unresolvedRole(SECONDARY, mode, chord)) ||
    borrowedRole(chord) ||
    unresolvedRole(SECONDARY, mode, chord) ||
    unresolvedRole(SUBSTITUTE, mode, chord) ||
    chromaticRole(chord)
  );
}
