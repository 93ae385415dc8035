import {BEATS_PER_BAR, SIXTEENTH} from '../limits.js';
import {LETTER_WIDTHS} from './glyphs.js';
import {SPACING, TEXT_SIZE} from './metrics.js';

export function symbolWidth(text) {
  const widths = LETTER_WIDTHS;
  let width = 0;
  for (let index = 0; index < text.length; index++) width += widths[text[index]];
  return width * TEXT_SIZE.symbol;
}

export const symbolDistance = text => symbolWidth(text) + SPACING.betweenSymbols;

export const idealGap = beats => SPACING.sixteenth * Math.sqrt(beats / SIXTEENTH);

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

// Every beat on which some voice has a shape, in order.
function sharedBeats(voices) {
  const beats = voices[0].beats.slice();
  for (let staff = 1; staff < voices.length; staff++) {
    const own = voices[staff].beats;
    for (let index = 0; index < own.length; index++) {
      if (!beats.includes(own[index])) beats.push(own[index]);
    }
  }
  return beats.length > voices[0].beats.length ? beats.sort((a, b) => a - b) : beats;
}

const columnAt = (beats, beat) => (beat === undefined ? beats.length : beats.indexOf(beat));

// The bar that holds these columns; see spaceBar.
export function sizeColumns(columns) {
  const {afterBarline, barlineToAccidental, tightest} = SPACING;
  const lead = Math.max(afterBarline, columns[0].overhang + barlineToAccidental);
  let width = lead;
  let leastWidth = lead;
  for (let index = 0; index < columns.length; index++) {
    const {least, ideal} = columns[index];
    width += Math.max(least, ideal);
    leastWidth += Math.max(least, ideal * tightest);
  }
  return {lead, columns, width, leastWidth};
}

// Lines up a bar's voices (see shapeStaff) and chord symbols ({beat, text}) in columns:
//   {lead: from the barline to the first column, width: what the bar asks for, leastWidth,
//    columns: [{beat, overhang: its ink to the left, least, ideal}]}
// `least` is the gap to the next column that avoids collisions; `ideal` shows the time between.
export function spaceBar(voices, symbols) {
  const beats = sharedBeats(voices);
  const columns = beats.map((beat, index) => {
    const ideal = idealGap((beats[index + 1] ?? BEATS_PER_BAR) - beat);
    return {beat, overhang: 0, least: 0, ideal};
  });

  const needs = symbols.map(({beat, text}, index) => ({
    from: columnAt(beats, beat),
    to: columnAt(beats, symbols[index + 1]?.beat),
    distance: symbolDistance(text),
  }));
  for (let staff = 0; staff < voices.length; staff++) {
    const {shapes, beats: own} = voices[staff];
    for (let index = 0; index < shapes.length; index++) {
      const from = columnAt(beats, own[index]);
      const distance = noteDistance(shapes[index], shapes[index + 1]);
      needs.push({from, to: columnAt(beats, own[index + 1]), distance});
      columns[from].overhang = Math.max(columns[from].overhang, -shapes[index].box.left);
    }
  }
  // Neighbours first, since the room that they take also serves the longer spans.
  if (columns.length > 1) needs.sort((a, b) => a.to - a.from - (b.to - b.from));
  for (let index = 0; index < needs.length; index++) keepApart(columns, needs[index]);
  return sizeColumns(columns);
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
