import {MOST_SHORT_SLOTS} from './shortWalks.js';

// What a progression loses, in score, for each one picked that it matches throughout, and for each
// that closes the same way.
const LIKENESS_COST = 0.03;
const SAME_CLOSE_COST = 0.012;
const TOO_CLOSE_COST = 1;

function slotsApart(a, b) {
  let apart = 0;
  for (let slot = 0; slot < a.length; slot++) if (a[slot].skeleton !== b[slot].skeleton) apart++;
  return apart;
}

// Takes `count` of the [{walk, score}], each the best that is unlike those before it. Near twins
// are taken only when nothing else is left.
export function pickDistinct(entries, count) {
  const slots = entries[0].walk.length;
  const leastApart = slots <= MOST_SHORT_SLOTS ? 1 : Math.max(2, Math.floor(slots / 4));
  const rivals = entries.map(entry => ({entry, worth: entry.score, nearest: leastApart}));
  const merit = ({worth, nearest}) => worth + nearest * TOO_CLOSE_COST;
  const picked = [];
  while (picked.length < count && rivals.length > 0) {
    const best = rivals.reduce((a, b) => (merit(b) > merit(a) ? b : a));
    rivals.splice(rivals.indexOf(best), 1);
    picked.push(best.entry);
    const {walk} = best.entry;
    for (const rival of rivals) {
      const apart = slotsApart(walk, rival.entry.walk);
      rival.nearest = Math.min(rival.nearest, apart);
      rival.worth -= LIKENESS_COST * (1 - apart / slots);
      if (walk[slots - 2].semitones === rival.entry.walk[slots - 2].semitones)
        rival.worth -= SAME_CLOSE_COST;
    }
  }
  return picked;
}
