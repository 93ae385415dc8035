// Run as a process of its own, so that caches are empty and no function is compiled yet. Reads
// {tap, projects} and prints {load, first, warm}, in milliseconds.
import {readFileSync} from 'node:fs';
import {medianMs} from './measure.mjs';

const {tap, projects} = JSON.parse(readFileSync(0, 'utf8'));
const start = performance.now();
const {TAPS} = await import('./taps.mjs');
const load = performance.now() - start;
const work = TAPS[tap](projects);
console.log(JSON.stringify({load, first: medianMs(work, 1), warm: medianMs(work, 5)}));
