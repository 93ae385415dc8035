import {generateCandidates} from '../../src/music/generation/generateCandidates.js';
import {rankChoices} from '../../src/music/generation/suggestChords.js';
import {DEFAULT_INPUTS} from '../../src/music/inputs.js';
import {VOICINGS} from '../../src/music/limits.js';
import {MODE_NAMES} from '../../src/music/theory/modes.js';
import {PITCH_CLASSES} from '../../src/music/theory/pitch.js';
import {QUALITY_NAMES} from '../../src/music/theory/qualities.js';
import {heapGrowthKb, medianMs, report} from '../support/measure.mjs';
import {tonalVoicingMs} from '../support/tonalVoicing.mjs';

const LEAST_SPEED_UP = 5;
const HEAP_LIMIT_KB = 512;
const LARGEST = {...DEFAULT_INPUTS, bars: 16, chordsPerBar: 2, tension: 90};

const results = generateCandidates(LARGEST, 0);
const tonalMs = tonalVoicingMs(results.map(({chords}) => chords));
report("tonal's Voicing.sequence on one set's results (ms)", tonalMs.toFixed(1));

for (const voicing of VOICINGS) {
  const ms = medianMs(seed => generateCandidates({...LARGEST, voicing}, seed));
  const speedUp = tonalMs / ms;
  report(
    `Generate, 16 bars × 2 at Tension 90, ${voicing} (ms)`,
    ms.toFixed(1),
    `${speedUp.toFixed(1)}× faster, at least ${LEAST_SPEED_UP}×`,
    speedUp >= LEAST_SPEED_UP,
  );
}

for (const tension of [0, 90]) {
  const inputs = {...LARGEST, bars: 4, chordsPerBar: 1, tension};
  report(
    `Generate, 4 bars at Tension ${tension} (ms)`,
    medianMs(seed => generateCandidates(inputs, seed)).toFixed(1),
  );
}

const project = {...LARGEST, chords: results[0].chords, melody: []};
const choices = PITCH_CLASSES.flatMap(root => QUALITY_NAMES.map(quality => ({root, quality})));
report(
  `Ranking ${choices.length} chords for the Palette (ms)`,
  medianMs(index => rankChoices(project, index, choices)).toFixed(2),
);

const growth = heapGrowthKb(run => {
  const mode = MODE_NAMES[run % MODE_NAMES.length];
  generateCandidates({...LARGEST, mode, bars: 2 + (run % 15), tension: run % 101}, run);
});
report(
  'Heap growth over 1,000 runs (KB)',
  growth.toFixed(0),
  `< ${HEAP_LIMIT_KB}`,
  growth < HEAP_LIMIT_KB,
);
