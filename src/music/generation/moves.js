import {pitchClass} from '../theory/pitch.js';
import {chordRole} from '../theory/roles.js';
import {isCadenceChord} from './cadences.js';
import {CHROMATIC_SEMITONE, triadOf, vocabularyOf} from './vocabulary.js';

const FUNCTION_FLOW = {
  T: {T: 0.55, S: 1, D: 0.6},
  S: {T: 0.4, S: 0.35, D: 1},
  D: {T: 1, S: 0.2, D: 0.15},
};

// By the semitones that the root rises: falling fifths and thirds and rising steps are strongest.
const ROOT_MOTION = [0, 0.7, 0.85, 0.4, 0.4, 1, 0.06, 0.8, 0.85, 0.85, 0.5, 0.55];

// Moves that songs make far more or less often than function and root motion predict. They
// replace the computed weight. Keys are the two triads, with roots in semitones above the tonic.
const IDIOMS = {
  '0maj 4min': 0.6, // I iii
  '4min 0maj': 0.1,
  '4min 9min': 0.9,
  '7maj 4min': 0.25,
  '7maj 5maj': 0.25, // V IV
  '7maj 9min': 0.65,
  '2min 9min': 0.15,
  '2min 4min': 0.3,
  '5maj 0maj': 0.5,
  '5maj 5min': 0.9, // IV iv
  '5min 0maj': 1,
  '7min 5maj': 0.6,
  '7min 5min': 0.35,
  '0maj 10maj': 0.8, // I ♭VII
  '0min 10maj': 0.6,
  '10maj 5maj': 0.9,
  '10maj 8maj': 0.55,
  '10maj 7maj': 0.3,
  '8maj 10maj': 1.1, // ♭VI ♭VII
  '8maj 7maj': 0.9,
  '8maj 3maj': 0.6,
  '8maj 5min': 0.55,
  '7maj 8maj': 0.55,
  '7min 8maj': 0.75,
  '0min 3maj': 0.6, // i ♭III
  '0maj 3maj': 0.6,
  '3maj 10maj': 0.7,
  '3maj 0min': 0.2,
  '5maj 0min': 0.9, // Dorian IV i
  '1maj 0min': 1.2, // Phrygian ♭II i
  '1maj 0maj': 0.9,
  '1maj 3maj': 0.55,
  '1maj 5min': 0.35,
  '1maj 7maj': 0.5,
  '3maj 1maj': 0.9,
  '5min 1maj': 0.6,
  '10min 1maj': 0.3,
  '2maj 0maj': 1, // Lydian II I
  '2maj 4min': 0.6,
  '2maj 5maj': 0.9,
  '2maj 7maj': 0.55,
  '7maj 2maj': 0.35,
};

const FIFTH_DOWN = 5;
const CROSS_RELATION = 0.2;
const UNRESOLVED_SEVENTH = 0.5;
const DOUBLING_BACK = 0.12;

const rise = (from, to) => pitchClass(to.semitones - from.semitones);

// One chord has a note that the other sharpens or flattens, as A♭ in iv against A in vi.
const contradicts = (from, to) =>
  from.fifths.some(
    tone =>
      to.fifths.includes(tone + CHROMATIC_SEMITONE) ||
      to.fifths.includes(tone - CHROMATIC_SEMITONE),
  );

function plainMove(from, to) {
  const idiom = IDIOMS[`${from.semitones}${from.triad} ${to.semitones}${to.triad}`];
  if (idiom) return idiom;
  const weight = FUNCTION_FLOW[from.function][to.function] * ROOT_MOTION[rise(from, to)];
  return !from.isTonic && !to.isTonic && contradicts(from, to) ? weight * CROSS_RELATION : weight;
}

// A dominant is as welcome as its target would be. A substitute is best reached from a semitone
// above, so that the bass slides down, or from the tonic.
function moveToDominant(from, to, chords) {
  const target = chords.find(chord => chord.semitones === to.target);
  const welcome = from.semitones === to.target ? DOUBLING_BACK : plainMove(from, target) ** 0.5;
  const interval = rise(from, to);
  if (from.colour === 'borrowed') return interval === 0 ? 0 : welcome * CROSS_RELATION;
  if (to.colour === 'tritoneSub') {
    if (interval === 0) return 0;
    return welcome * (interval === 11 ? 1.4 : from.isTonic && interval !== 6 ? 0.8 : 0.4);
  }
  if (interval === 0) return from.skeleton === to.skeleton && !to.hasSeventh ? 0 : welcome * 0.8;
  return welcome * ROOT_MOTION[interval] ** 0.5;
}

// A chain of dominants is rarer than a plain arrival, and so is arriving on a borrowed chord.
function resolution(from, to) {
  if (to.semitones !== from.target || !to.hasPerfectFifth) return 0;
  if (to.colour === 'diatonic') return 1;
  if (to.colour === 'borrowed') return isCadenceChord(to) ? 0.7 : 0;
  return to.colour === 'secondaryDominant' && from.target !== 0 ? 0.7 : 0;
}

// A diminished chord rises a semitone or falls a fifth; on the leading note it only rises.
function resolvesDiminished(from, to) {
  const interval = rise(from, to);
  if (to.target !== undefined || !to.hasPerfectFifth) return false;
  return interval === 1 || (interval === FIFTH_DOWN && from.semitones !== 11);
}

// How well one chord of the vocabulary follows another, whatever the dials: about 1 for the
// strongest moves, and 0 for those that break a rule or stay on the same harmony.
export function moveWeight(mode, from, to) {
  if (from.target !== undefined) return resolution(from, to);
  if (from.triad === 'dim') return resolvesDiminished(from, to) ? plainMove(from, to) : 0;
  const interval = rise(from, to);
  // A loan must not come out as the dominant of the next chord, which is another colour.
  const mayPoint = from.colour === 'borrowed' && (interval === FIFTH_DOWN || interval === 11);
  if (mayPoint && chordRole(mode, from, to).tag !== from.tag) return 0;
  if (to.target !== undefined) return moveToDominant(from, to, vocabularyOf(mode));
  const hangs = from.quality === '7' && interval !== FIFTH_DOWN && to.function !== 'T';
  return plainMove(from, to) * (hangs ? UNRESOLVED_SEVENTH : 1);
}

// For chords that the vocabulary lacks, given as {semitones, quality}: only the roots decide.
export function foreignMove(from, to) {
  const interval = rise(from, to);
  if (triadOf(from.quality) === 'dim') return interval === 1 ? 1 : ROOT_MOTION[interval] / 20;
  return Math.max(ROOT_MOTION[interval] ** 2, 0.05);
}

const rows = {};

// The moveWeight from one chord to each of the vocabulary.
export function movesFrom(mode, from) {
  rows[mode] ??= [];
  return (rows[mode][from.index] ??= vocabularyOf(mode).map(to => moveWeight(mode, from, to)));
}
