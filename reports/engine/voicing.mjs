import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {Voicing} from 'tonal';
import {MAX_CHORDS, VOICINGS} from '../../src/music/limits.js';
import {chordSymbol} from '../../src/music/theory/describe.js';
import {pitchClassName} from '../../src/music/theory/key.js';
import {QUALITY_NAMES} from '../../src/music/theory/qualities.js';
import {voiceChords} from '../../src/music/voicing/voiceChords.js';
import {endToEnd, seededProjects} from '../../tests/support/seededProjects.js';
import {heapGrowthKb, medianMs, percentile, report} from '../support/measure.mjs';

const LEAST_SPEED_UP = 20;
const HEAP_LIMIT_KB = 512;
const TONAL_OPTIONS = {voices: 4, spacing: 'close', bass: 'root'};

// Steps of 5 roots and 1 quality never repeat a chord within 156, the worst case for the caches.
const progression = (length, offset) =>
  endToEnd(
    Array.from({length}, (_, index) => ({
      root: ((offset + index) * 5) % 12,
      quality: QUALITY_NAMES[(offset + index) % QUALITY_NAMES.length],
      durationBeats: 2,
    })),
  );

const eight = Array.from({length: 8}, (_, index) => progression(32, index * 32));
const symbols = eight.map(chords =>
  chords.map(({root, quality}) => chordSymbol({root: pitchClassName(root), quality}, 'ascii')),
);
const tonalMs = medianMs(() => symbols.forEach(each => Voicing.sequence(each, TONAL_OPTIONS)), 3);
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

// Only a new process has empty caches and uncompiled functions.
const FIRST_CALL = `
  const {voiceChords} = await import('./voiceChords.js');
  const [chords, options] = JSON.parse(process.argv[1]);
  const start = performance.now();
  voiceChords(chords, options);
  const ms = performance.now() - start;
  process.stdout.write(String(ms));`;

function firstCallMs(...voiceArguments) {
  const args = ['--input-type=module', '-e', FIRST_CALL, JSON.stringify(voiceArguments)];
  const cwd = fileURLToPath(new URL('../../src/music/voicing', import.meta.url));
  const run = () => Number(execFileSync(process.execPath, [...process.execArgv, ...args], {cwd}));
  return percentile(Array.from({length: 5}, run), 0.5);
}

const longest = progression(MAX_CHORDS, 0);
const melody = endToEnd(
  Array.from({length: 256}, (_, index) => ({pitch: 64 + ((index * 7) % 17), durationBeats: 0.25})),
);
for (const voicing of VOICINGS) {
  const what = `64 different chords under a melody, ${voicing}`;
  report(`${what}, first call (ms)`, firstCallMs(longest, {voicing, melody}).toFixed(1));
  report(`${what} (ms)`, medianMs(() => voiceChords(longest, {voicing, melody})).toFixed(1));
}

const projects = seededProjects(1000, 1);
const growth = heapGrowthKb(run => {
  const project = projects[run % projects.length];
  voiceChords(project.chords, project);
});
report(
  'Heap growth over 1,000 projects (KB)',
  growth.toFixed(0),
  `< ${HEAP_LIMIT_KB}`,
  growth < HEAP_LIMIT_KB,
);
