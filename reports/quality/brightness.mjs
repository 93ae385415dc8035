import {generateCandidates} from '../../src/music/generation/generateCandidates.js';
import {triadOf} from '../../src/music/generation/vocabulary.js';
import {DEFAULT_INPUTS} from '../../src/music/inputs.js';
import {MODE_NAMES} from '../../src/music/theory/modes.js';
import {mean, report} from '../support/measure.mjs';
import {NEWEST_AT} from '../support/samples.mjs';

const SEEDS = 40;
const TENSIONS = [0, ...Object.keys(NEWEST_AT).map(Number)];
const FLOORS = {4: 90, 8: 98};

const firstSeed = Date.now() % 2 ** 31;
const percentOf = (items, test) => 100 * mean(items.map(item => Number(test(item))));
const triads = chords => chords.map(({root, quality}) => root + triadOf(quality)).join();
const differs = ({ends: [dark, bright]}) => triads(dark) !== triads(bright);

// The #1 at Brightness 0 and at 100, from the same seed.
const pairsFor = inputs =>
  Array.from({length: SEEDS}, (_, run) => ({
    newest: NEWEST_AT[inputs.tension],
    ends: [0, 100].map(
      brightness =>
        generateCandidates({...DEFAULT_INPUTS, ...inputs, brightness}, firstSeed + run)[0].chords,
    ),
  }));

const atBothEnds = (pairs, share) =>
  [0, 1]
    .map(end => `${mean(pairs.map(pair => share(pair.ends[end], pair))).toFixed(0)}%`)
    .join(' → ');

for (const [bars, floor] of Object.entries(FLOORS)) {
  const settings = MODE_NAMES.flatMap(mode =>
    TENSIONS.map(tension => ({
      name: `${mode} at Tension ${tension}`,
      pairs: pairsFor({mode, tension, bars: Number(bars)}),
    })),
  );
  const all = settings.flatMap(({pairs}) => pairs);
  const changed = percentOf(all, differs);
  report(
    `#1 of ${bars} bars differs at Brightness 0 and 100, sevenths aside`,
    `${changed.toFixed(1)}%`,
    `≥ ${floor}%`,
    changed >= floor,
  );
  for (const {name, pairs} of settings) {
    const share = percentOf(pairs, differs);
    if (share < floor) report(`  ${name}`, `${share.toFixed(0)}%`);
  }
  report(
    '  minor chords between its tonics',
    atBothEnds(all, chords =>
      percentOf(chords.slice(1, -1), chord => triadOf(chord.quality) === 'min'),
    ),
  );
  report(
    "  has its band's newest colour",
    atBothEnds(
      all.filter(({newest}) => newest),
      (chords, {newest}) => 100 * chords.some(chord => chord.tag === newest),
    ),
  );
}
