import {BAR_RANGE, BEATS_PER_BAR, SIXTEENTH} from '../../src/music/limits.js';
import {harmonizeMelody} from '../../src/music/melody/harmonizeMelody.js';
import {medianMs, report} from '../support/measure.mjs';

const INPUTS = {tonic: 0, mode: 'ionian', chordsPerBar: 2, voicing: 'close', brightness: 50};

const melody = Array.from({length: (BAR_RANGE.max * BEATS_PER_BAR) / SIXTEENTH}, (_, index) => ({
  pitch: 64 + ((index * 7) % 17),
  startBeat: index * SIXTEENTH,
  durationBeats: SIXTEENTH,
}));

for (const tension of [0, 100]) {
  const ms = medianMs(() => harmonizeMelody(melody, {...INPUTS, tension}));
  report(`16 bars of sixteenths by half-bar, Tension ${tension} (ms)`, ms.toFixed(1));
}
