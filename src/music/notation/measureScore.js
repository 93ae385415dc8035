import {chordSymbol} from '../theory/describe.js';
import {lettersLeftAltered} from './chooseAccidentals.js';
import {BASS, TREBLE} from './clefs.js';
import {divideBetweenStaves} from './grandStaff.js';
import {createMemory} from './memory.js';
import {shapeVoice} from './shapeVoice.js';
import {spaceBar} from './spacing.js';
import {splitIntoBars} from './splitIntoBars.js';

const recallBar = createMemory(600);

const SILENCE = {shapes: [], beats: [0], beams: [], above: 0, below: 0};

// `look` holds all that an event adds to the page, so that equal bars can be told at a glance.
function withLook({startBeat, durationBeats, pitches, spelling}, symbolStyle) {
  const symbol = spelling ? chordSymbol(spelling, symbolStyle) : '';
  let look = symbol;
  for (const {step, midi} of pitches) look += step + midi;
  return {startBeat, durationBeats, pitches, symbol, look};
}

const alteredBefore = (bars, index, fifths) => lettersLeftAltered(bars[index - 1] ?? [], fifths);

function barId(staves, index, fifths) {
  let id = `${fifths}`;
  for (const {bars} of staves) {
    id += `|${alteredBefore(bars, index, fifths)}`;
    for (const {durationBeats, event, tiedFrom, tiedTo} of bars[index]) {
      id += ` ${durationBeats}${tiedFrom ? '(' : ':'}${event ? event.look : ''}${tiedTo ? ')' : ''}`;
    }
  }
  return id;
}

// A chord may lie on either staff alone, so both are searched for where it starts.
function symbolsIn(pieces, barStart) {
  const starts = pieces.filter(({event, tiedFrom}) => event?.symbol && !tiedFrom);
  const texts = new Map(starts.map(({startBeat, event}) => [startBeat - barStart, event.symbol]));
  return [...texts].map(([beat, text]) => ({beat, text})).sort((a, b) => a.beat - b.beat);
}

function measureBar(id, staves, index, fifths) {
  const pieces = staves.map(({bars}) => bars[index]);
  const voices = staves.map(({clef, bars}) =>
    shapeVoice(bars[index], clef, fifths, alteredBefore(bars, index, fifths)),
  );
  const symbols = symbolsIn(pieces.flat(), pieces[0][0].startBeat);
  return {id, voices, symbols, ...spaceBar(voices, symbols)};
}

function blankBar() {
  const voices = [SILENCE, SILENCE];
  return {id: '', voices, symbols: [], ...spaceBar(voices, [])};
}

// All of a timeline's notation that does not depend on the page:
//   {fifths, clefs: top to bottom, isEmpty, bars: [{id, voices, symbols, ...spaceBar()}]}
// Bars that look alike have the same id and are worked out once, so an edit costs only the bars
// that it changes. Empty music has one blank bar.
export function measureScore({fifths, chords, melody, bars: count}, symbolStyle) {
  if (count === 0) return {fifths, clefs: [TREBLE, BASS], isEmpty: true, bars: [blankBar()]};

  const staff = (clef, events) => ({
    clef,
    bars: splitIntoBars(
      events.map(event => withLook(event, symbolStyle)),
      count,
    ),
  });
  const {treble, bass} = divideBetweenStaves(chords);
  const staves = [staff(TREBLE, treble), staff(BASS, bass)];
  if (melody.length > 0) staves.unshift(staff(TREBLE, melody));

  const bars = Array.from({length: count}, (_, index) => {
    const id = barId(staves, index, fifths);
    return recallBar(id, () => measureBar(id, staves, index, fifths));
  });
  return {fifths, clefs: staves.map(({clef}) => clef), isEmpty: false, bars};
}
