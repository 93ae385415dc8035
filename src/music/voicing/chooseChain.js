import {motionBetween} from './motion.js';

// One point of penalty outweighs any motion.
const PENALTY_WEIGHT = 1000;
const NONE = 1 << 29;

// A chain is its last link: {voicing, cost, offCentre, before}, with totals for the whole chain.
const isBetter = (cost, offCentre, rival) =>
  !rival || cost < rival.cost || (cost === rival.cost && offCentre < rival.offCentre);

function openChains({voicings, penalties}) {
  const least = Math.min(...penalties);
  return voicings
    .filter((_, index) => penalties[index] === least)
    .map(voicing => ({voicing, cost: 0, offCentre: voicing.offCentre, before: null}));
}

// Each chain goes on to its cheapest next voicing, or to all that tie. Where chains meet, the
// better one survives, so there are never more chains than voicings.
function extendChains(chains, {voicings, penalties}) {
  const count = voicings.length;
  const arrivals = new Array(count);
  const ties = [];
  for (let chainIndex = 0; chainIndex < chains.length; chainIndex++) {
    const before = chains[chainIndex];
    const {upper, top, perfect} = before.voicing;
    let least = NONE;
    let tieCount = 0;
    for (let index = 0; index < count; index++) {
      const penalty = penalties[index] * PENALTY_WEIGHT;
      if (penalty > least) continue;
      const next = voicings[index];
      if (perfect !== null && next.perfect === perfect && next.top !== top) continue;
      const step = penalty + motionBetween(upper, next.upper);
      if (step > least) continue;
      if (step < least) tieCount = 0;
      least = step;
      ties[tieCount++] = index;
    }
    for (let tie = 0; tie < tieCount; tie++) {
      const index = ties[tie];
      const voicing = voicings[index];
      const cost = before.cost + least;
      const offCentre = before.offCentre + voicing.offCentre;
      if (isBetter(cost, offCentre, arrivals[index])) {
        arrivals[index] = {voicing, cost, offCentre, before};
      }
    }
  }
  return arrivals.filter(Boolean);
}

// Picks one voicing from each slot, {voicings, penalties}: without parallels in the outer voices,
// then with the least penalty, then with the least motion from the one before. The first choice
// and all ties go to the chain that moves least overall. `lead` is a fixed voicing to start from.
export function chooseChain(slots, lead) {
  let chains = lead && [{voicing: lead, cost: 0, offCentre: 0, before: null}];
  for (const slot of slots) chains = chains ? extendChains(chains, slot) : openChains(slot);

  let link = chains.reduce((best, chain) =>
    isBetter(chain.cost, chain.offCentre, best) ? chain : best,
  );
  const chosen = new Array(slots.length);
  for (let index = slots.length - 1; index >= 0; index--, link = link.before) {
    chosen[index] = link.voicing;
  }
  return chosen;
}
