import {BEATS_PER_BAR} from '../limits.js';
import {drawLongWalks} from './longWalks.js';
import {phraseLengths} from './phrases.js';
import {pickDistinct} from './pickDistinct.js';
import {seededRandom} from './random.js';
import {rateWalk, smoothnessOf, totalScore} from './score.js';
import {drawShortWalks, MOST_SHORT_SLOTS} from './shortWalks.js';
import {buildChain} from './weights.js';
import {writeOut} from './writeOut.js';

const SET_SIZE = 8;
const FEWEST_SLOTS = 3;

// inputs  {tonic, spellFlats, mode, bars, chordsPerBar, voicing, brightness, tension}
// seed    a 32-bit integer
// Gives up to eight [{score, parts: {flow, cadence, smoothness, variety}, chords}], best first.
export function generateCandidates(inputs, seed) {
  const {bars, chordsPerBar} = inputs;
  // Two slots cannot hold both the opening tonic and a cadence, so the first bar is split.
  const isSplit = bars * chordsPerBar < FEWEST_SLOTS;
  const slots = isSplit ? FEWEST_SLOTS : bars * chordsPerBar;
  const beatsOfSlot = slot => BEATS_PER_BAR / (isSplit && slot < 2 ? 2 : chordsPerBar);

  const chain = buildChain(inputs);
  const random = seededRandom(seed);
  const walks =
    slots <= MOST_SHORT_SLOTS
      ? drawShortWalks(chain, slots, random)
      : drawLongWalks(chain, phraseLengths(slots, chordsPerBar), SET_SIZE, random);
  const rated = walks.map(walk => {
    const parts = rateWalk(chain, walk);
    return {walk, parts, score: totalScore(parts)};
  });

  // Voicing costs the most and moves the score least, so only the finalists get it.
  return pickDistinct(rated, SET_SIZE)
    .map(({walk, parts: {flow, cadence, variety}}) => {
      const chords = writeOut(walk, beatsOfSlot, inputs);
      const parts = {flow, cadence, smoothness: smoothnessOf(chords), variety};
      return {score: totalScore(parts), parts, chords};
    })
    .sort((a, b) => b.score - a.score);
}
