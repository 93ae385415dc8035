import {BEATS_PER_BAR} from '../limits.js';
import {createMemory} from '../memory.js';
import {chordSymbol} from '../theory/describe.js';
import {BASS, TREBLE} from './clefs.js';
import {divideBetweenStaves} from './grandStaff.js';
import {shapeStaff} from './shapeStaff.js';
import {spaceBar} from './spacing.js';

const recallBar = createMemory(600);

const SILENCE = {id: '', shapes: [], beats: [0], beams: [], above: 0, below: 0};
const NO_SYMBOLS = [];

// [{beat, text}] for each bar in which a chord starts.
function symbolsByBar(chords, symbolStyle) {
  const bars = [];
  for (const {startBeat, spelling} of chords) {
    const symbols = (bars[Math.floor(startBeat / BEATS_PER_BAR)] ??= []);
    symbols.push({beat: startBeat % BEATS_PER_BAR, text: chordSymbol(spelling, symbolStyle)});
  }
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

// All of a timeline's notation that does not depend on the page:
//   {fifths, clefs: top to bottom, isEmpty, bars: [{id, voices, symbols, ...spaceBar()}]}
// Bars that look alike have the same id and are worked out once, so an edit costs only the bars
// that it changes. Empty music has one blank bar.
export function measureScore({fifths, chords, melody, bars: count}, symbolStyle) {
  const clefs = [TREBLE, BASS];
  if (count === 0) return {fifths, clefs, isEmpty: true, bars: [measureBar([SILENCE, SILENCE])]};

  const {treble, bass} = divideBetweenStaves(chords);
  const lines = [treble, bass];
  if (melody.length > 0) {
    clefs.unshift(TREBLE);
    lines.unshift(melody);
  }
  const staves = lines.map((events, staff) => shapeStaff(events, count, clefs[staff], fifths));
  const symbols = symbolsByBar(chords, symbolStyle);
  const bars = staves[0].map((_, index) => {
    const voices = staves.map(staff => staff[index]);
    return measureBar(voices, symbols[index]);
  });
  return {fifths, clefs, isEmpty: false, bars};
}
