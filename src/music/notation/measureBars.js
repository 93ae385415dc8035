import {BEATS_PER_BAR} from '../limits.js';
import {createMemory} from '../memory.js';
import {chordSymbol} from '../theory/describe.js';
import {BASS, TREBLE} from './clefs.js';
import {divideBetweenStaves} from './grandStaff.js';
import {shapeStaff} from './shapeStaff.js';
import {spaceBar} from './spacing.js';

const recallBar = createMemory(200);

const SILENCE = {id: '', shapes: [], beats: [0], beams: [], above: 0, below: 0};
const NO_SYMBOLS = [];

function eventsBetween(events, firstBar, endBar) {
  const from = firstBar * BEATS_PER_BAR;
  const to = endBar * BEATS_PER_BAR;
  const found = [];
  for (let index = 0; index < events.length && events[index].startBeat < to; index++) {
    const event = events[index];
    if (event.startBeat + event.durationBeats > from) found.push(event);
  }
  return found;
}

// [{beat, text}] for each bar in which a chord starts, counted from `firstBar`.
function symbolsByBar(chords, symbolStyle, firstBar) {
  const bars = [];
  chords.forEach(({startBeat, spelling}) => {
    const bar = Math.floor(startBeat / BEATS_PER_BAR) - firstBar;
    if (bar < 0) return;
    bars[bar] ??= [];
    bars[bar].push({beat: startBeat % BEATS_PER_BAR, text: chordSymbol(spelling, symbolStyle)});
  });
  return bars;
}

function measureBar(voices, symbols = NO_SYMBOLS) {
  let id = '';
  for (let staff = 0; staff < voices.length; staff++) id += `${voices[staff].id}|`;
  for (let index = 0; index < symbols.length; index++) {
    id += ` ${symbols[index].beat}${symbols[index].text}`;
  }
  return recallBar(id, () => {
    const {lead, columns, width, leastWidth} = spaceBar(voices, symbols);
    return {id, voices, symbols, lead, columns, width, leastWidth};
  });
}

export const measureBlankBar = () => measureBar([SILENCE, SILENCE]);

// Shapes and spaces a timeline's bars from `firstBar` up to `endBar`:
//   [{id, voices: top to bottom, symbols, ...spaceBar()}]
// Bars that look alike have the same id and are worked out once.
export function measureBars(timeline, symbolStyle, firstBar, endBar) {
  if (endBar <= firstBar) return [];
  const {melody} = timeline;
  const shape = (events, clef) => shapeStaff(events, clef, timeline, {firstBar, endBar});
  // The bar before decides the first one's courtesy accidentals.
  const near = events => eventsBetween(events, firstBar - 1, endBar);
  const chords = near(timeline.chords);
  const {treble, bass} = divideBetweenStaves(chords);
  const staves = [shape(treble, TREBLE), shape(bass, BASS)];
  if (melody.length > 0) staves.unshift(shape(near(melody), TREBLE));
  const symbols = symbolsByBar(chords, symbolStyle, firstBar);
  return staves[0].map((_, index) => {
    const voices = staves.map(staff => staff[index]);
    return measureBar(voices, symbols[index]);
  });
}
