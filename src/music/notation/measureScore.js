import {BAR_RANGE} from '../limits.js';
import {barsNeeded} from '../time.js';
import {BASS, TREBLE} from './clefs.js';
import {canEstimate, estimateBars} from './estimateBars.js';
import {measureBars, measureBlankBar} from './measureBars.js';

// Short music is mostly in sight, and a melody's rhythms cannot be estimated.
const countMeasured = ({chords, melody, bars}) =>
  bars > BAR_RANGE.max && canEstimate(chords) ? barsNeeded(melody) : bars;

function reachOf(bars, staff, {above = 0, below = 0} = {}) {
  for (let index = 0; index < bars.length; index++) {
    above = Math.max(above, bars[index].voices[staff].above);
    below = Math.max(below, bars[index].voices[staff].below);
  }
  return {above, below};
}

// What a page must know of a timeline's notation:
//   {fifths, clefs: top to bottom, reaches: each staff's ink {above, below} its lines, isEmpty,
//    sizes: each bar's {width, leastWidth}, barsBetween(firstBar, endBar): see measureBars}
// The chords of long music are only estimated, so that a bar is not shaped until it is drawn. Empty
// music has one blank bar.
export function measureScore(timeline, symbolStyle) {
  const isEmpty = timeline.bars === 0;
  const measured = isEmpty
    ? [measureBlankBar()]
    : measureBars(timeline, symbolStyle, 0, countMeasured(timeline));
  const {sizes, treble, bass} = estimateBars(timeline, symbolStyle, measured.length);
  const hasMelody = timeline.melody.length > 0;
  const estimated = hasMelody ? [undefined, treble, bass] : [treble, bass];
  return {
    fifths: timeline.fifths,
    clefs: hasMelody ? [TREBLE, TREBLE, BASS] : [TREBLE, BASS],
    reaches: estimated.map((reach, staff) => reachOf(measured, staff, reach)),
    isEmpty,
    sizes: measured.concat(sizes),
    barsBetween: (firstBar, endBar) =>
      measured
        .slice(firstBar, endBar)
        .concat(measureBars(timeline, symbolStyle, Math.max(firstBar, measured.length), endBar)),
  };
}
