// The staff's share of an edit: from a timeline to the path data of the systems in sight.
import {reviseProject} from '../../src/music/editing/revise.js';
import {MAX_CHORDS, VOICINGS} from '../../src/music/limits.js';
import {QUALITY_NAMES} from '../../src/music/theory/qualities.js';
import {buildTimeline} from '../../src/music/timeline.js';
import {engrave} from '../support/engrave.mjs';
import {heapGrowthKb, medianMs, report} from '../support/measure.mjs';
import {differentChords, SIXTEENTHS} from '../support/samples.mjs';

const RUNS = 21;
const EMPTY = {
  tonic: 0,
  spellFlats: true,
  mode: 'ionian',
  voicing: 'spread',
  chords: [],
  melody: [],
};

const PROJECTS = {
  '4 chords': {chords: differentChords(4, 4)},
  '64 four-bar chords': {chords: differentChords(MAX_CHORDS, 16)},
  '16 bars of sixteenths': {chords: differentChords(32, 2), melody: SIXTEENTHS},
};

const replaceSecond = ({chords}, run) => ({
  chords: chords.map((chord, index) =>
    index === 1 ? {...chord, root: run % 12, quality: QUALITY_NAMES[run % 13]} : chord,
  ),
});

// No bar is the same as in any run before it.
const changeEveryBar = (_, run) => ({tonic: run % 12, voicing: VOICINGS[Math.floor(run / 12)]});

function edited(project, edit, count) {
  return Array.from({length: count}, (_, run) =>
    buildTimeline(reviseProject(project, edit(project, run))),
  );
}

for (const [name, fields] of Object.entries(PROJECTS)) {
  const project = reviseProject(EMPTY, fields);
  for (const [what, edit, limit] of [
    ['one chord replaced', replaceSecond, 15],
    ['every bar changed', changeEveryBar, 50],
  ]) {
    const timelines = edited(project, edit, RUNS);
    const ms = medianMs(run => engrave(timelines[run]), RUNS);
    report(`Staff, ${name}, ${what}`, `${ms.toFixed(1)} ms`, `≤ ${limit} ms`, ms <= limit);
  }
}

const variants = edited(reviseProject(EMPTY, PROJECTS['4 chords']), replaceSecond, 156);
const growth = heapGrowthKb(run => engrave(variants[run % variants.length]));
report(
  'Staff, heap growth over 1000 edits',
  `${growth.toFixed(0)} KB`,
  '≤ 1000 KB',
  growth <= 1000,
);
