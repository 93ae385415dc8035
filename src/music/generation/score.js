import {motionBetween} from '../voicing/motion.js';
import {cadenceStrength} from './cadences.js';

// A walk is a list of chords from the vocabulary.

const MISSING_SIGNATURE = 0.88;
const NEWEST_COLOUR_PART = 0.3;
const OLDER_COLOURS_PART = 0.12;
// The part of its flow that a walk loses if every chord opposes a Brightness of 0 or 100.
const WRONG_LIGHT = 0.55;
// Smoothness is a half when each voice moves this many semitones at each change.
const HALFWAY_MOTION = 5;

function countColours(walk) {
  const counts = {seventh: 0, secondaryDominant: 0, borrowed: 0, tritoneSub: 0, diatonic: 0};
  for (let slot = 0; slot < walk.length; slot++) {
    counts[walk[slot].colour]++;
    if (walk[slot].hasSeventh) counts.seventh++;
  }
  return counts;
}

// 1 within half a chord of what is wanted, and 0 with none at all.
function closeness(count, wanted) {
  if (count === 0) return 0;
  const miss = Math.max(0, Math.abs(count - Math.max(1, wanted)) - 0.5);
  return 1 / (1 + miss / Math.max(2, wanted));
}

// A move is measured against the others from its chord, so a forced one, such as a dominant's
// resolution, fits at any Brightness. This weighs the chords themselves, between the two tonics.
function lightFit({lean, lights}, walk) {
  let light = 0;
  for (let slot = 1; slot < walk.length - 1; slot++) light += lights[walk[slot].index];
  return 1 - (WRONG_LIGHT * (Math.abs(lean) - (lean * light) / (walk.length - 2))) / 2;
}

// The fit to the walk's weights: move by move, and in how much of each colour there is.
function flowOf({fit, newest, shares, chords}, walk) {
  const slots = walk.length;
  let [sum, weakest] = [0, 1];
  for (let slot = 1; slot < slots; slot++) {
    const move = fit[walk[slot - 1].index][walk[slot].index];
    sum += move;
    if (move < weakest) weakest = move;
  }
  let moves = 0.8 * (sum / (slots - 1)) + 0.2 * weakest;
  const isSignature = chord => chord.family.isSignature;
  if (!walk.some(isSignature) && chords.some(isSignature)) moves *= MISSING_SIGNATURE;
  if (!newest) return moves;

  const counts = countColours(walk);
  const newestFit = closeness(counts[newest], shares[newest] * slots);
  const seventhFit = closeness(counts.seventh, shares.seventh * slots);
  const chromatic = shares.secondaryDominant + shares.borrowed + shares.tritoneSub;
  const chromaticFit =
    chromatic > 0 ? closeness(slots - counts.diatonic, chromatic * slots) : seventhFit;
  return (
    (1 - NEWEST_COLOUR_PART - OLDER_COLOURS_PART) * moves +
    NEWEST_COLOUR_PART * newestFit +
    (OLDER_COLOURS_PART * (seventhFit + chromaticFit)) / 2
  );
}

// Enough different chords for the length, and no holding one or rocking between two.
function varietyOf(walk) {
  const slots = walk.length;
  const seen = new Set();
  let stalls = 0;
  for (let slot = 0; slot < slots; slot++) {
    const {harmony} = walk[slot];
    seen.add(harmony);
    if (slot > 0 && walk[slot] === walk[slot - 1]) stalls += 2;
    else if (slot > 2 && harmony === walk[slot - 2].harmony) {
      stalls += walk[slot - 1].harmony === walk[slot - 3].harmony ? 1.5 : 0.4;
    }
  }
  const wanted = Math.min(slots - 1, 4 + Math.floor(slots / 8));
  return Math.min(1, seen.size / wanted) ** 2 * Math.max(0, 1 - (2 * stalls) / (slots + 2));
}

// The parts of the score that need no voicing.
export const rateWalk = (chain, walk) => ({
  flow: flowOf(chain, walk) * lightFit(chain, walk),
  cadence: cadenceStrength(walk[walk.length - 3], walk[walk.length - 2]),
  variety: varietyOf(walk),
});

export function smoothnessOf(chords) {
  let [motion, voices] = [0, 0];
  let before = chords[0].voicedNotes.slice(1);
  for (let index = 1; index < chords.length; index++) {
    const upper = chords[index].voicedNotes.slice(1);
    motion += motionBetween(before, upper);
    voices += Math.max(before.length, upper.length);
    before = upper;
  }
  return 1 / (1 + motion / voices / HALFWAY_MOTION);
}

export const totalScore = ({flow, cadence, smoothness = 0, variety}) =>
  0.4 * flow + 0.3 * cadence + 0.2 * smoothness + 0.1 * variety;
