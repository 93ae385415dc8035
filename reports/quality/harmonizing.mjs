import {startingInputs} from '../../src/music/inputs.js';
import {harmonizeMelody} from '../../src/music/melody/harmonizeMelody.js';
import {endBeat} from '../../src/music/time.js';
import {readTunes} from '../support/leadSheets.mjs';
import {report} from '../support/measure.mjs';
import {NEWEST_AT} from '../support/samples.mjs';

const GRIDS = [
  {name: 'bar', chordsPerBar: 1, floor: 61},
  {name: 'half-bar', chordsPerBar: 2, floor: 66},
];

const tunes = readTunes();

const harmonize = ({melody, tonic, mode}, changes) =>
  harmonizeMelody(melody, {...startingInputs('harmonization'), tonic, mode, ...changes});

// The percentage of the time in which our root is the transcriber's.
function agreement(someTunes, chordsPerBar) {
  let [agreed, total] = [0, 0];
  for (const tune of someTunes) {
    const ours = harmonize(tune, {chordsPerBar});
    for (const theirs of tune.chords) {
      total += theirs.durationBeats;
      for (const chord of ours.filter(each => each.root === theirs.root)) {
        const from = Math.max(theirs.startBeat, chord.startBeat);
        agreed += Math.max(0, Math.min(endBeat(theirs), endBeat(chord)) - from);
      }
    }
  }
  return (100 * agreed) / total;
}

function shareOfChords(changes, test) {
  const chords = tunes.flatMap(tune => harmonize(tune, changes));
  return `${((100 * chords.filter(test).length) / chords.length).toFixed(1)}%`;
}

for (const {name, chordsPerBar, floor} of GRIDS) {
  const all = agreement(tunes, chordsPerBar);
  report(`The transcriber's root, by ${name}`, `${all.toFixed(1)}%`, `≥ ${floor}%`, all >= floor);
  for (const source of new Set(tunes.map(tune => tune.source))) {
    const some = tunes.filter(tune => tune.source === source);
    report(`  ${source}, ${some.length} tunes`, `${agreement(some, chordsPerBar).toFixed(1)}%`);
  }
  report(
    '  chords with a warning',
    shareOfChords({chordsPerBar}, chord => chord.warning),
  );
}

for (const brightness of [0, 50, 100]) {
  report(
    `Major chords at Brightness ${brightness}`,
    shareOfChords({brightness}, chord => chord.quality === 'maj'),
  );
}
for (const [tension, tag] of Object.entries(NEWEST_AT)) {
  report(
    `Chords tagged ${tag} at Tension ${tension}`,
    shareOfChords({tension: Number(tension)}, chord => chord.tag === tag),
  );
}
