import {isCadenceChord, isHome} from './cadences.js';

export const MOST_SHORT_SLOTS = 4;

const SKELETONS = 14;
const EXTRA_FORMS = 20;
const NEWEST_COLOUR_BOOST = 12;
// Holding a chord is a last resort, for modes that have too few moves to fill a set.
const HELD = 1e-4;

function listWalks({chords, chance, rate, newest}, slots) {
  const homes = chords.filter(isHome);
  const closers = chords.filter(isCadenceChord);
  const found = [];
  function extend(walk, weight) {
    const left = slots - walk.length;
    if (left === 0) {
      const isColoured = walk.some(chord => chord.tag === newest);
      found.push({walk, weight: isColoured ? weight * NEWEST_COLOUR_BOOST : weight});
      return;
    }
    const from = walk[walk.length - 1];
    for (const to of left === 1 ? homes : left === 2 ? closers : chords) {
      const step = to === from ? HELD : chance[from.index][to.index];
      if (step > 0) extend([...walk, to], weight * step);
    }
  }
  for (const home of homes) extend([home], rate[home.index]);
  return found;
}

// Three or four slots allow so few progressions that random walks would miss some. All are listed,
// and drawn by weight without replacement: new skeletons first, then more forms of them.
export function drawShortWalks(chain, slots, random) {
  const drawn = listWalks(chain, slots)
    .map(({walk, weight}) => ({walk, turn: -Math.log(random()) / weight}))
    .sort((a, b) => a.turn - b.turn);
  const skeletons = new Set();
  const walks = [];
  for (const {walk} of drawn) {
    const skeleton = walk.reduce((id, chord) => id * 64 + chord.skeleton, 0);
    const isNew = skeletons.size < SKELETONS && !skeletons.has(skeleton);
    if (isNew) skeletons.add(skeleton);
    if (isNew || walks.length - skeletons.size < EXTRA_FORMS) walks.push(walk);
  }
  return walks;
}
