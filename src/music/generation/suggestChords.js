import {BEATS_PER_BAR, DIAL_RANGE} from '../limits.js';
import {hearSlot, holdsStrongNotes, melodyFit} from '../melody/melodyFit.js';
import {degreeHolding} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {QUALITIES} from '../theory/qualities.js';
import {endBeat} from '../time.js';
import {coloursAt} from './colours.js';
import {foreignMove, moveWeight} from './moves.js';
import {toneMask, triadOf, vocabularyOf} from './vocabulary.js';
import {weighChords} from './weights.js';

const IDEAS = 5;

// The Palette offers every colour, so those that Tension locks stay possible here, though unlikely.
const LOCKED_SHARE = 0.02;
const RULE_BREAKING = 0.003;
const HOLDING = 0.005;
const UNUSUAL_FORM = {inMode: 0.04, outside: 0.002};
const UNKNOWN_CHORD = 1e-7;
const OPENING_TONIC = 4;

// The chords of the vocabulary that a chord can be heard as: itself, or else the same harmony in
// another form, as Cadd9 and Csus4 are heard as C.
function findReadings(mode, semitones, quality) {
  const onRoot = vocabularyOf(mode).filter(chord => chord.semitones === semitones);
  const exact = onRoot.filter(chord => chord.quality === quality);
  const triad = triadOf(quality);
  const akin = onRoot.filter(
    chord =>
      chord.target === undefined &&
      !chord.hasSeventh &&
      (triad ? chord.triad === triad : chord.colour === 'diatonic'),
  );
  const heard = {semitones, quality, mask: toneMask(semitones, quality)};
  if (exact.length > 0) return {...heard, readings: exact, form: 1};
  const form = UNUSUAL_FORM[degreeHolding(mode, semitones, quality) ? 'inMode' : 'outside'];
  return {...heard, readings: akin, form};
}

const readingsByMode = {};

function hearChord({mode, tonic}, {root, quality}) {
  const semitones = pitchClass(root - tonic);
  const byRoot = ((readingsByMode[mode] ??= {})[quality] ??= []);
  return (byRoot[semitones] ??= findReadings(mode, semitones, quality));
}

function bestOver(readings, weigh) {
  let best = 0;
  for (let index = 0; index < readings.length; index++)
    best = Math.max(best, weigh(readings[index]));
  return best;
}

function moveBetween(mode, from, to) {
  const weight = moveWeight(mode, from, to);
  if (weight > 0) return weight;
  return from.family === to.family ? HOLDING : RULE_BREAKING;
}

function weightAfter(mode, before, chord) {
  if (!before) return chord.isTonic ? OPENING_TONIC : 1;
  const resolvesSuspension = !triadOf(before.quality) && before.semitones === chord.semitones;
  if (resolvesSuspension) return 1;
  if (before.readings.length === 0) return foreignMove(before, chord);
  return bestOver(before.readings, from => moveBetween(mode, from, chord));
}

function weightBefore(mode, chord, after) {
  if (!after) return 1;
  if (after.readings.length > 0)
    return bestOver(after.readings, to => moveBetween(mode, chord, to));
  const isUnresolved = chord.target !== undefined && chord.target !== after.semitones;
  return isUnresolved ? RULE_BREAKING : foreignMove(chord, after);
}

// Gives a function that weighs a chord of the vocabulary at `index`.
function weigherAt(project, index) {
  const {mode, chords, brightness, tension} = project;
  const [before, after] = [chords[index - 1], chords[index + 1]].map(
    chord => chord && hearChord(project, chord),
  );
  const {shares} = coloursAt(tension);
  for (const tag of Object.keys(shares)) shares[tag] ||= LOCKED_SHARE;
  // Among sevenths, a seventh fits, wherever the dial stands.
  if ([before, after].some(chord => chord && QUALITIES[chord.quality].hasSeventh)) {
    shares.seventh = coloursAt(DIAL_RANGE.max).shares.seventh;
  }
  const {taste, rate} = weighChords(mode, brightness, shares);

  const weights = [];
  return chord =>
    (weights[chord.index] ??=
      taste[chord.index] *
      rate[chord.index] *
      weightAfter(mode, before, chord) *
      weightBefore(mode, chord, after));
}

function spanAt({chords}, index) {
  const last = chords[chords.length - 1];
  return chords[index] ?? {startBeat: last ? endBeat(last) : 0, durationBeats: BEATS_PER_BAR};
}

// Brings the best chord on each root forward, until there are enough ideas.
function spreadOverRoots(choices) {
  const [ideas, rest] = [[], []];
  for (const choice of choices) {
    const isIdea = ideas.length < IDEAS && !ideas.some(idea => idea.root === choice.root);
    (isIdea ? ideas : rest).push(choice);
  }
  return [...ideas, ...rest];
}

// Orders `choices`, any {root, quality}, for the slot `index`; chords.length means appending.
// Chords that hold the melody's strong-beat notes come before those that do not, and each of the two
// groups is led by different roots. The chord that is there now comes last.
export function rankChoices(project, index, choices) {
  const weigh = weigherAt(project, index);
  const slot = hearSlot(project.melody ?? [], spanAt(project, index), project);
  const ranked = choices
    .map(choice => {
      const {readings, form, mask} = hearChord(project, choice);
      const weight = readings.length > 0 ? form * bestOver(readings, weigh) : UNKNOWN_CHORD;
      return {choice, mask, weight: weight * Math.exp(melodyFit(slot, mask))};
    })
    .sort((a, b) => b.weight - a.weight);

  const current = project.chords[index];
  const [holding, missing, inPlace] = [[], [], []];
  for (const {choice, mask} of ranked) {
    if (choice.root === current?.root && choice.quality === current.quality) inPlace.push(choice);
    else (holdsStrongNotes(slot, mask) ? holding : missing).push(choice);
  }
  return [...spreadOverRoots(holding), ...spreadOverRoots(missing), ...inPlace];
}
