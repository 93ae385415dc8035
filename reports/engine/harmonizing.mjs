import {harmonizeMelody} from '../../src/music/melody/harmonizeMelody.js';
import {medianMs, report} from '../support/measure.mjs';
import {SIXTEENTHS} from '../support/samples.mjs';

const INPUTS = {tonic: 0, mode: 'ionian', chordsPerBar: 2, voicing: 'close', brightness: 50};

for (const tension of [0, 100]) {
  const ms = medianMs(() => harmonizeMelody(SIXTEENTHS, {...INPUTS, tension}));
  report(`16 bars of sixteenths by half-bar, Tension ${tension} (ms)`, ms.toFixed(1));
}
