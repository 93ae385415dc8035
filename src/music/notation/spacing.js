import {BEATS_PER_BAR, SIXTEENTH} from '../limits.js';
import {LETTER_WIDTHS} from './glyphs.js';
import {SPACING, TEXT_SIZE} from './metrics.js';

export const symbolWidth = text =>
  [...text].reduce((sum, letter) => sum + LETTER_WIDTHS[letter], 0) * TEXT_SIZE.symbol;

// Widens the gaps from column `from` to column `to` evenly, until they add up to `distance`.
function keepApart(columns, {from, to, distance}) {
  let lacking = distance;
  for (let index = from; index < to; index++) lacking -= columns[index].least;
  if (lacking <= 0) return;
  for (let index = from; index < to; index++) columns[index].least += lacking / (to - from);
}

function noteDistance(shape, next) {
  if (!next) return shape.box.right + SPACING.beforeBarline;
  return shape.box.right + (shape.tiedTo ? SPACING.forTie : SPACING.betweenNotes) - next.box.left;
}

// Lines up a bar's voices (see shapeVoice) and chord symbols ({beat, text}) in columns:
//   {lead: from the barline to the first column, width: what the bar asks for, leastWidth,
//    columns: [{beat, overhang: its ink to the left, least, ideal}]}
// `least` is the gap to the next column that avoids collisions; `ideal` shows the time between.
export function spaceBar(voices, symbols) {
  const beats = [...new Set(voices.flatMap(voice => voice.beats))].sort((a, b) => a - b);
  const columns = beats.map((beat, index) => {
    const sixteenths = ((beats[index + 1] ?? BEATS_PER_BAR) - beat) / SIXTEENTH;
    return {beat, overhang: 0, least: 0, ideal: SPACING.sixteenth * Math.sqrt(sixteenths)};
  });
  const columnAt = beat => (beat === undefined ? beats.length : beats.indexOf(beat));

  const needs = symbols.map(({beat, text}, index) => ({
    from: columnAt(beat),
    to: columnAt(symbols[index + 1]?.beat),
    distance: symbolWidth(text) + SPACING.betweenSymbols,
  }));
  for (const voice of voices) {
    voice.shapes.forEach((shape, index) => {
      const from = columnAt(voice.beats[index]);
      const distance = noteDistance(shape, voice.shapes[index + 1]);
      needs.push({from, to: columnAt(voice.beats[index + 1]), distance});
      columns[from].overhang = Math.max(columns[from].overhang, -shape.box.left);
    });
  }
  // Neighbours first, since the room that they take also serves the longer spans.
  needs.sort((a, b) => a.to - a.from - (b.to - b.from));
  for (const need of needs) keepApart(columns, need);

  const lead = Math.max(SPACING.afterBarline, columns[0].overhang + SPACING.barlineToAccidental);
  const widthAt = stretch =>
    columns.reduce((sum, {least, ideal}) => sum + Math.max(least, ideal * stretch), lead);
  return {lead, columns, width: widthAt(1), leastWidth: widthAt(SPACING.tightest)};
}

// The factor on every ideal gap that fills `room`, when no gap may be less than its least.
function stretchToFill(columns, room) {
  const ideal = columns.reduce((sum, column) => sum + column.ideal, 0);
  const stretch = room / ideal;
  const free = columns.filter(column => column.least <= column.ideal * stretch);
  if (free.length === columns.length || free.length === 0) return stretch;
  const held = columns.filter(column => !free.includes(column));
  return stretchToFill(free, room - held.reduce((sum, column) => sum + column.least, 0));
}

// Spreads spaced bars from `left` to `right`. Gives each {left, right, xs: a Map from beat to x}.
export function justify(bars, left, right) {
  const room = bars.reduce((rest, bar) => rest - bar.lead, right - left);
  const stretch = stretchToFill(
    bars.flatMap(bar => bar.columns),
    room,
  );
  let x = left;
  return bars.map(({lead, columns}) => {
    const start = x;
    const xs = new Map();
    x += lead;
    for (const {beat, least, ideal} of columns) {
      xs.set(beat, x);
      x += Math.max(least, ideal * stretch);
    }
    return {left: start, right: x, xs};
  });
}
