import {generateCandidates} from '../../src/music/generation/generateCandidates.js';
import {triadOf} from '../../src/music/generation/vocabulary.js';
import {DEFAULT_INPUTS} from '../../src/music/inputs.js';
import {MODE_NAMES} from '../../src/music/theory/modes.js';
import {pitchClass} from '../../src/music/theory/pitch.js';
import {readTunes} from '../support/leadSheets.mjs';
import {mean, report} from '../support/measure.mjs';
import {NEWEST_AT} from '../support/samples.mjs';

const SETS = 200;
const BASE = {...DEFAULT_INPUTS, bars: 8, tension: 0};
const FLAT_ROOTS = [1, 3, 8, 10];
const SIGNATURES = {dorian: 'IV', phrygian: '♭II', lydian: 'II', mixolydian: '♭VII'};
const TRIAD_COUNT = 12 * 4;

const firstSeed = Date.now() % 2 ** 31;
const setsFor = changes =>
  Array.from({length: SETS}, (_, run) =>
    generateCandidates({...BASE, ...changes}, firstSeed + run).map(({chords}) => chords),
  );
const percentOf = (items, test) => 100 * mean(items.map(item => Number(test(item))));
const percent = value => `${value.toFixed(1)}%`;
const triadName = ({root, quality}) => `${root} ${triadOf(quality) ?? 'maj'}`;

for (const [tension, tag] of Object.entries(NEWEST_AT)) {
  const shares = ['ionian', 'aeolian'].flatMap(mode =>
    [4, 8].map(bars =>
      percentOf(setsFor({mode, bars, tension: Number(tension)}), ([first]) =>
        first.some(chord => chord.tag === tag),
      ),
    ),
  );
  const least = Math.min(...shares);
  report(
    `#1 has a ${tag} at Tension ${tension}, worst of four`,
    percent(least),
    '≥ 90%',
    least >= 90,
  );
}

const chordShare = (changes, test) => percentOf(setsFor(changes).flat(2), test);

const [dark, bright] = [0, 100].map(brightness =>
  chordShare({tension: 70, brightness}, chord => FLAT_ROOTS.includes(chord.root)),
);
report('♭II, ♭III, ♭VI, ♭VII at Tension 70, Brightness 0', percent(dark), '≥ 10%', dark >= 10);
report('The same at Brightness 100', percent(bright), '≤ a third of that', dark >= 3 * bright);

for (const mode of MODE_NAMES) {
  const [low, high] = [0, 100].map(brightness =>
    chordShare({mode, brightness}, chord => chord.quality === 'maj'),
  );
  const target = mode === 'ionian' ? ['up ≥ 10 points', high - low >= 10] : [];
  report(
    `Major chords, Brightness 0 to 100, ${mode}`,
    `${low.toFixed(0)}% → ${high.toFixed(0)}%`,
    ...target,
  );
}

for (const [mode, numeral] of Object.entries(SIGNATURES)) {
  const share = percentOf(setsFor({mode}).flat(), chords =>
    chords.some(chord => chord.romanNumeral === numeral),
  );
  report(`Candidates with ${numeral} in ${mode}`, percent(share));
}

const sets = setsFor({});
const different = mean(sets.flat().map(chords => new Set(chords.map(triadName)).size));
report('Different chords in a candidate', different.toFixed(2), '≥ 4', different >= 4);
report('Diminished chords', percent(percentOf(sets.flat(2), chord => chord.quality === 'dim')));

const slotsApart = (a, b) =>
  a.filter((chord, slot) => triadName(chord) !== triadName(b[slot])).length;
const nearest = Math.min(
  ...[...sets, ...setsFor({tension: 30})].flatMap(set =>
    set.flatMap((a, index) => set.slice(0, index).map(b => slotsApart(a, b))),
  ),
);
report('Fewest slots between two of a set, sevenths aside', nearest, '≥ 2', nearest >= 2);

const changesIn = names =>
  names.slice(1).flatMap((name, index) => (name === names[index] ? [] : [[names[index], name]]));

const sheetChanges = readTunes()
  .filter(({mode}) => mode === 'ionian')
  .flatMap(({chords, tonic}) =>
    changesIn(chords.map(chord => triadName({...chord, root: pitchClass(chord.root - tonic)}))),
  );
const counts = {};
for (const [from, to] of sheetChanges) {
  for (const key of [from, `${from} ${to}`]) counts[key] = (counts[key] ?? 0) + 1;
}
const bitsOf = ([from, to]) =>
  -Math.log2(((counts[`${from} ${to}`] ?? 0) + 0.5) / ((counts[from] ?? 0) + TRIAD_COUNT / 2));
const surprise = mean(sets.flat().flatMap(chords => changesIn(chords.map(triadName)).map(bitsOf)));
report(
  'Surprise of the changes against the lead sheets (bits)',
  surprise.toFixed(2),
  '≤ 2.6',
  surprise <= 2.6,
);
