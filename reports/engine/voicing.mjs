import {MAX_CHORDS, VOICINGS} from '../../src/music/limits.js';
import {voiceChords} from '../../src/music/voicing/voiceChords.js';
import {seededProjects} from '../../tests/support/seededProjects.js';
import {heapGrowthKb, medianMs, report} from '../support/measure.mjs';
import {differentChords, SIXTEENTHS} from '../support/samples.mjs';
import {tonalVoicingMs} from '../support/tonalVoicing.mjs';

const LEAST_SPEED_UP = 20;
const HEAP_LIMIT_KB = 512;
const PASSES = 5;

const eight = Array.from({length: 8}, (_, index) => differentChords(32, 2, index * 32));
const tonalMs = tonalVoicingMs(eight);
report("tonal's Voicing.sequence, 8 × 32 chords (ms)", tonalMs.toFixed(1));

for (const voicing of VOICINGS) {
  const ms = medianMs(() => eight.forEach(chords => voiceChords(chords, {voicing})));
  const speedUp = tonalMs / ms;
  report(
    `The same chords, ${voicing} (ms)`,
    ms.toFixed(1),
    `${speedUp.toFixed(0)}× faster, at least ${LEAST_SPEED_UP}×`,
    speedUp >= LEAST_SPEED_UP,
  );
}

const longest = differentChords(MAX_CHORDS, 2);
for (const voicing of VOICINGS) {
  const ms = medianMs(() => voiceChords(longest, {voicing, melody: SIXTEENTHS}));
  report(`64 different chords under a melody, ${voicing} (ms)`, ms.toFixed(1));
}

const projects = seededProjects(1000, 1);
function voiceProject(run) {
  const project = projects[run % projects.length];
  voiceChords(project.chords, project);
}
// The cache fills and clears by turns. Several passes tell that swing from a leak.
const growth = heapGrowthKb(voiceProject, PASSES * projects.length) / PASSES;
report(
  'Heap growth per 1,000 projects (KB)',
  growth.toFixed(0),
  `< ${HEAP_LIMIT_KB}`,
  growth < HEAP_LIMIT_KB,
);
