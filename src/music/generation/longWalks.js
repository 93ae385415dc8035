import {halfCadenceWeight, isCadenceChord, isDominant, isHome, isSubmediant} from './cadences.js';
import {planPhrases} from './phrases.js';

const DRAWS = 64;
const EVEN_DRAWS = 128;
const SEESAW = 0.25;
const UNVARIED = 0.1;
// A number, so that the hot loop compares like with like.
const NO_ROOT = -1;

// Weights for a phrase's last chord and the one before it.
const ENDINGS = {
  half: [halfCadenceWeight],
  deceptive: [isSubmediant, isDominant],
  final: [isHome, isCadenceChord],
};

// reach[n][chord] is the chance of making the ending from that chord, n slots before the last.
// Weighting each step by it steers the walk there, with no dead ends and no retries.
function extendReach(reach, {vocabulary, chords, chance, exits}, ending, length) {
  for (let left = reach.length; left < length; left++) {
    const row = new Float64Array(vocabulary.length);
    const ahead = reach[left - 1];
    for (const chord of chords) {
      const allowed = left < ending.length ? Number(ending[left](chord)) : 1;
      if (allowed === 0) continue;
      let onward = ahead ? 0 : 1;
      if (ahead) {
        const open = exits[chord.index];
        const chances = chance[chord.index];
        for (let exit = 0; exit < open.length; exit++)
          onward += chances[open[exit]] * ahead[open[exit]];
      }
      row[chord.index] = allowed * onward;
    }
    reach.push(row);
  }
  return reach;
}

function createWalker(chain, random) {
  const {vocabulary, chance, exits, rate} = chain;
  const tables = {half: [], deceptive: [], final: []};
  const homes = chain.chords.filter(isHome).map(chord => chord.index);
  const roots = vocabulary.map(chord => chord.semitones);
  const running = new Float64Array(vocabulary.length);

  // Undefined if no chord leads to the ending from here. `unvaried` is the root that would carry a
  // restatement on when it is time to depart from it.
  function step(walk, reach, unvaried) {
    const from = walk[walk.length - 1];
    const open = from ? exits[from.index] : homes;
    const chances = from ? chance[from.index] : rate;
    const justLeft = walk[walk.length - 2]?.semitones ?? NO_ROOT;
    let total = 0;
    for (let exit = 0, count = open.length; exit < count; exit++) {
      const to = open[exit];
      const root = roots[to];
      const weight = chances[to] * reach[to];
      total += root === unvaried ? weight * UNVARIED : root === justLeft ? weight * SEESAW : weight;
      running[exit] = total;
    }
    if (total === 0) return undefined;
    const drawn = random() * total;
    let exit = 0;
    while (running[exit] < drawn) exit++;
    return vocabulary[open[exit]];
  }

  function addPhrase(walk, {length, ending, restates, kept}) {
    const reach = extendReach(tables[ending], chain, ENDINGS[ending], length);
    let isEchoing = restates >= 0;
    for (let slot = 0; slot < length; slot++) {
      const ahead = reach[length - 1 - slot];
      const echo = isEchoing ? walk[restates + slot] : undefined;
      isEchoing &&=
        slot < kept && chance[walk[walk.length - 1].index][echo.index] * ahead[echo.index] > 0;
      const chord = isEchoing ? echo : step(walk, ahead, echo?.semitones ?? NO_ROOT);
      if (!chord) return false;
      walk.push(chord);
    }
    return true;
  }

  // A mode with no V or no submediant has no deceptive cadence.
  return phrases => {
    const walk = [];
    const isWhole = phrases.every(
      phrase =>
        addPhrase(walk, phrase) ||
        (phrase.ending === 'deceptive' && addPhrase(walk, {...phrase, ending: 'half'})),
    );
    return isWhole ? walk : undefined;
  };
}

// The same moves, all equally likely.
const levelled = chain => ({...chain, chance: chain.chance.map(row => row.map(Math.sign))});

// Draws different progressions, phrase by phrase. Where the weights keep to too few, rare moves get
// an even chance. Where the pauses themselves leave too few, as in six bars of Lydian, the rest are
// one long phrase: five slots or more then always allow `atLeast`.
export function drawLongWalks(chain, lengths, atLeast, random) {
  const walks = new Map();
  function draw(walkThrough, phrases) {
    const walk = walkThrough(planPhrases(phrases, random));
    if (walk) walks.set(String.fromCharCode(...walk.map(chord => chord.index)), walk);
  }

  const byWeight = createWalker(chain, random);
  for (let count = 0; count < DRAWS; count++) draw(byWeight, lengths);
  if (walks.size < atLeast) {
    const evenly = createWalker(levelled(chain), random);
    for (let count = 0; count < EVEN_DRAWS && walks.size < atLeast; count++) draw(evenly, lengths);
  }
  while (walks.size < atLeast) draw(byWeight, [lengths.reduce((sum, length) => sum + length)]);
  return [...walks.values()];
}
