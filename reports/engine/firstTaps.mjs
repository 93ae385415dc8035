// What the first tap of each kind costs in a fresh process, and then the same tap again.
import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {reviseProject} from '../../src/music/editing/revise.js';
import {DEFAULT_INPUTS} from '../../src/music/inputs.js';
import {MAX_CHORDS} from '../../src/music/limits.js';
import {percentile, report} from '../support/measure.mjs';
import {differentChords, SIXTEENTHS} from '../support/samples.mjs';
import {TAPS} from '../support/taps.mjs';

const PROCESSES = 5;
const TIMER = fileURLToPath(new URL('../support/timeTap.mjs', import.meta.url));
const BLANK = {...DEFAULT_INPUTS, name: 'Song', chords: [], melody: []};

const projects = {
  long: reviseProject(BLANK, {chords: differentChords(MAX_CHORDS, 16)}),
  tune: {...BLANK, melody: SIXTEENTHS, chordsPerBar: 2, tension: 90},
};

function timeInNewProcess(tap) {
  const input = JSON.stringify({tap, projects});
  return JSON.parse(execFileSync(process.execPath, [...process.execArgv, TIMER], {input}));
}

function median(runs, field) {
  const times = runs.map(run => run[field]);
  return percentile(times, 0.5).toFixed(1);
}

const allRuns = Object.keys(TAPS).flatMap(tap => {
  const runs = Array.from({length: PROCESSES}, () => timeInNewProcess(tap));
  report(`${tap}, first / again (ms)`, `${median(runs, 'first')} / ${median(runs, 'warm')}`);
  return runs;
});
report("Loading the engine's modules (ms)", median(allRuns, 'load'));
