import {BAR_RANGE, BEATS_PER_BAR, SIXTEENTH} from '../limits.js';

// A time this near a barline is on it: a played note may come early, or be let go late.
const NEAR = SIXTEENTH / 2;
const ROUNDING = 1e-6;

// The quarter notes in a full bar of this meter, or null if it is not stated.
export const meterBeats = ({beats, beatType}) => (beats === null ? null : (4 * beats) / beatType);

function firstBar(meters, beat) {
  const index = Math.max(
    0,
    meters.findLastIndex(meter => meter.startBeat <= beat),
  );
  const {startBeat, barBeats} = meters[index];
  return {index, start: startBeat + Math.floor((beat - startBeat) / barBeats) * barBeats};
}

// The file's bars that fit on the grid, from the one where the part enters:
// [{start, length, scale, offset, isCommonTime}]. A beat in a bar lands `offset + scale * beat`
// into its bar on the grid.
export function layOutBars({meters, pickupBeats}, entryBeat) {
  let {index, start} = firstBar(meters, entryBeat + NEAR - ROUNDING);
  const bars = [];
  while (bars.length < BAR_RANGE.max) {
    while (meters[index + 1]?.startBeat <= start + ROUNDING) index++;
    const isPickup = start === 0 && pickupBeats > 0;
    const meter = (isPickup && meters[1]) || meters[index];
    const untilNextMeter = (meters[index + 1]?.startBeat ?? Infinity) - start;
    const length = Math.min(meters[index].barBeats, untilNextMeter);
    const fullLength = Math.max(length, meterBeats(meter) ?? meter.barBeats);
    const scale = Math.min(1, BEATS_PER_BAR / fullLength);
    const mayBeShort = isPickup || untilNextMeter === Infinity;
    const isCommonTime =
      (meter.beats === null || (meter.beats === 4 && meter.beatType === 4)) &&
      Math.abs((mayBeShort ? fullLength : length) - BEATS_PER_BAR) < NEAR;
    const offset = isPickup ? BEATS_PER_BAR - length * scale : 0;
    bars.push({start, length, scale, offset, isCommonTime});
    start += length;
  }
  return bars;
}

export const endOfBars = bars => bars.at(-1).start + bars.at(-1).length;

function placeIn(bars, index, beat) {
  if (index < 0) return bars.length * BEATS_PER_BAR;
  const {start, length, scale, offset} = bars[index];
  return index * BEATS_PER_BAR + offset + scale * Math.min(length, beat - start);
}

// Where a note's start and end land on the grid. At a barline, a start belongs to the bar after it
// and an end to the bar before, which matters when padding lies between them.
export function placeStart(bars, beat) {
  const index = bars.findIndex(({start, length}) => beat < start + length - NEAR + ROUNDING);
  return placeIn(bars, index, beat);
}

export function placeEnd(bars, beat) {
  const index = bars.findIndex(({start, length}) => beat < start + length + NEAR);
  return placeIn(bars, index, beat);
}
