import {BAR_RANGE, MELODY_PITCH_RANGE, SIXTEENTH} from '../../src/music/limits.js';

// What must hold for any result of shapeImport.
export function expectPlayableMelody({melody, bars}) {
  const isOnGrid = beats => Number.isInteger(beats / SIXTEENTH);
  const isSound = ({pitch, startBeat, durationBeats, velocity}, index) =>
    Number.isInteger(pitch) &&
    pitch >= MELODY_PITCH_RANGE.min &&
    pitch <= MELODY_PITCH_RANGE.max &&
    velocity >= 1 &&
    velocity <= 127 &&
    isOnGrid(startBeat) &&
    isOnGrid(durationBeats) &&
    startBeat >= 0 &&
    durationBeats > 0 &&
    startBeat + durationBeats <= (melody[index + 1]?.startBeat ?? bars * 4);
  expect(melody.filter((note, index) => !isSound(note, index))).toEqual([]);
  expect(melody.length).toBeGreaterThan(0);
  expect(bars).toBeGreaterThanOrEqual(BAR_RANGE.min);
  expect(bars).toBeLessThanOrEqual(BAR_RANGE.max);
}
