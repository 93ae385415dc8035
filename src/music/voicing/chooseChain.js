import {createMemory} from '../memory.js';
import {LIST_COUNT} from './listVoicings.js';
import {motionBetween} from './motion.js';

// One point of penalty outweighs any motion.
const PENALTY_WEIGHT = 1000;
const NONE = 1 << 29;
const NO_TIES = [];

// A chain is its last link: {voicing, index: the voicing's in its slot, cost, offCentre, before},
// with totals for the whole chain.
const isBetter = (cost, offCentre, rival) =>
  !rival || cost < rival.cost || (cost === rival.cost && offCentre < rival.offCentre);

function openChains({voicings, penalties}) {
  const least = Math.min(...penalties);
  return voicings
    .map((voicing, index) => ({
      voicing,
      index,
      cost: 0,
      offCentre: voicing.offCentre,
      before: null,
    }))
    .filter(({index}) => penalties[index] === least);
}

// The cheapest step from a voicing into a slot: {cost, ties: the indexes that have that cost}.
function cheapestStep({upper, top, sum, perfect}, {voicings, penalties}) {
  let cost = NONE;
  let ties = NO_TIES;
  for (let index = 0; index < voicings.length; index++) {
    const penalty = penalties[index] * PENALTY_WEIGHT;
    if (penalty > cost) continue;
    const next = voicings[index];
    const rise = next.top - top;
    if (perfect !== null && next.perfect === perfect && rise !== 0) continue;
    // Voices that pair off move at least as far as the top one and the sum of the others do.
    const drift = next.sum - sum - rise;
    const atLeast = (rise < 0 ? -rise : rise) + (drift < 0 ? -drift : drift);
    if (penalty + atLeast > cost && next.upper.length === upper.length) continue;
    const step = penalty + motionBetween(upper, next.upper);
    if (step === cost) ties.push(index);
    if (step >= cost) continue;
    cost = step;
    ties = [index];
  }
  return {cost, ties};
}

const recallSteps = createMemory(300);

// The steps worked out so far from each voicing of one slot into the next. An edit brings few new
// neighbours together, so the rest of the chain is followed without measuring any motion.
function knownSteps(from, to) {
  if (from?.id === undefined || to.id === undefined) return [];
  return recallSteps(from.id * LIST_COUNT + to.id, () => new Array(from.voicings.length));
}

// Each chain goes on to its cheapest next voicing, or to all that tie. Where chains meet, the
// better one survives, so there are never more chains than voicings.
function extendChains(chains, slot, steps) {
  const {voicings} = slot;
  const arrivals = new Array(voicings.length);
  for (let chainIndex = 0; chainIndex < chains.length; chainIndex++) {
    const before = chains[chainIndex];
    const step = (steps[before.index] ??= cheapestStep(before.voicing, slot));
    const cost = before.cost + step.cost;
    for (let tie = 0; tie < step.ties.length; tie++) {
      const index = step.ties[tie];
      const voicing = voicings[index];
      const offCentre = before.offCentre + voicing.offCentre;
      if (isBetter(cost, offCentre, arrivals[index])) {
        arrivals[index] = {voicing, index, cost, offCentre, before};
      }
    }
  }
  return arrivals.filter(Boolean);
}

// Picks one voicing from each slot, {voicings, penalties}: without parallels in the outer voices,
// then with the least penalty, then with the least motion from the one before. The first choice
// and all ties go to the chain that moves least overall. `lead` is a fixed voicing to start from.
// A slot that depends on its style and chord alone has their listNumber as its `id`.
export function chooseChain(slots, lead) {
  let chains = lead
    ? [{voicing: lead, index: 0, cost: 0, offCentre: 0, before: null}]
    : openChains(slots[0]);
  for (let index = lead ? 0 : 1; index < slots.length; index++) {
    const before = index > 0 ? slots[index - 1] : undefined;
    chains = extendChains(chains, slots[index], knownSteps(before, slots[index]));
  }

  let link = chains.reduce((best, chain) =>
    isBetter(chain.cost, chain.offCentre, best) ? chain : best,
  );
  const chosen = new Array(slots.length);
  for (let index = slots.length - 1; index >= 0; index--, link = link.before) {
    chosen[index] = link.voicing;
  }
  return chosen;
}
