import {pitchClass} from '../theory/pitch.js';
import {isSameChord} from '../theory/qualities.js';
import {BEATS_PER_BAR} from '../limits.js';
import {endBeat} from '../time.js';
import {hearSlot, holdsStrongNotes, melodyFit} from '../melody/melodyFit.js';
import {coloursAt} from './colours.js';
import {movesFrom} from './moves.js';
import {toneMask, triadOf, vocabularyOf} from './vocabulary.js';
import {weighChords} from './weights.js';

const IDEAS = 5;

// The Palette offers every colour, so those that Tension locks stay possible here, though unlikely.
const LOCKED_SHARE = 0.02;
const RULE_BREAKING = 0.01;
const HOLDING = 0.04;
const UNUSUAL_FORM = 0.05;
const UNKNOWN_CHORD = 1e-5;
const OPENING_TONIC = 4;
const MISSED_STRONG_NOTE = 1e-7;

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
  const isExact = exact.length > 0;
  return {
    readings: isExact ? exact : akin,
    form: isExact ? 1 : UNUSUAL_FORM,
    mask: toneMask(semitones, quality),
  };
}

const readingsByMode = {};

function hearChord({mode, tonic}, {root, quality}) {
  const semitones = pitchClass(root - tonic);
  const byRoot = ((readingsByMode[mode] ??= {})[quality] ??= []);
  return (byRoot[semitones] ??= findReadings(mode, semitones, quality));
}

function moveBetween(mode, from, to) {
  const weight = movesFrom(mode, from)[to.index];
  if (weight > 0) return weight;
  return from.family === to.family && from.target === undefined ? HOLDING : RULE_BREAKING;
}

// A neighbour that is missing, or foreign to the vocabulary, has no say.
function bestOver(readings, weigh) {
  let best = readings.length > 0 ? 0 : 1;
  for (let index = 0; index < readings.length; index++)
    best = Math.max(best, weigh(readings[index]));
  return best;
}

// Gives a function that weighs a chord of the vocabulary at `index`.
function weigherAt(project, index) {
  const {mode, chords, brightness, tension} = project;
  const readingsAt = at => (chords[at] ? hearChord(project, chords[at]).readings : []);
  const [before, after] = [readingsAt(index - 1), readingsAt(index + 1)];
  const shares = {};
  for (const [tag, share] of Object.entries(coloursAt(tension).shares))
    shares[tag] = share || LOCKED_SHARE;
  // Among sevenths, a seventh fits, wherever the dial stands.
  if ([before, after].some(([reading]) => reading?.hasSeventh))
    shares.seventh = Math.max(shares.seventh, 0.7);
  const {taste, rate} = weighChords(mode, brightness, shares);

  const weights = [];
  return chord =>
    (weights[chord.index] ??=
      taste[chord.index] *
      rate[chord.index] *
      (index === 0 && chord.isTonic ? OPENING_TONIC : 1) *
      bestOver(before, from => moveBetween(mode, from, chord)) *
      bestOver(after, to => moveBetween(mode, chord, to)));
}

function spanAt({chords}, index) {
  const last = chords[chords.length - 1];
  return chords[index] ?? {startBeat: last ? endBeat(last) : 0, durationBeats: BEATS_PER_BAR};
}

// Orders `choices`, any {root, quality}, for the slot `index`; chords.length means appending.
// The first five stand on different roots, and leave out the harmony that is there now.
export function rankChoices(project, index, choices) {
  const weigh = weigherAt(project, index);
  const slot = hearSlot(project.melody ?? [], spanAt(project, index), project);
  const ranked = choices
    .map(choice => {
      const {readings, form, mask} = hearChord(project, choice);
      let weight = readings.length > 0 ? form * bestOver(readings, weigh) : UNKNOWN_CHORD;
      if (slot.tones.length > 0) {
        weight *=
          Math.exp(melodyFit(slot, mask)) * (holdsStrongNotes(slot, mask) ? 1 : MISSED_STRONG_NOTE);
      }
      return {choice, weight};
    })
    .sort((a, b) => b.weight - a.weight);

  const current = project.chords[index];
  const [ideas, rest] = [[], []];
  for (const {choice} of ranked) {
    const isIdea =
      ideas.length < IDEAS &&
      !ideas.some(idea => idea.root === choice.root) &&
      !(current && isSameChord({...current, bass: null}, choice));
    (isIdea ? ideas : rest).push(choice);
  }
  return [...ideas, ...rest];
}
