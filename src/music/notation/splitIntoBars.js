import {BEATS_PER_BAR, SIXTEENTH} from '../limits.js';

// Everything here is counted in sixteenths.
const BAR = BEATS_PER_BAR / SIXTEENTH;

const every = step => Array.from({length: BAR / step}, (_, index) => index * step);

// Longest first. A value may start at any of `starts`. At one of `alone` it hides a beat, which
// reads well only if nothing more is tied to it in the bar.
const value = (length, type, dots, starts, alone = []) => ({length, type, dots, starts, alone});

const NOTE_VALUES = [
  value(16, 'whole', 0, [0]),
  value(12, 'half', 1, [0, 4]),
  value(8, 'half', 0, [0, 8], [4]),
  value(6, 'quarter', 1, [2, 10], [0, 8]),
  value(4, 'quarter', 0, every(4), [2, 10]),
  value(3, 'eighth', 1, [...every(4), 1, 5, 9, 13]),
  value(2, 'eighth', 0, [...every(2), 1, 5, 9, 13]),
  value(1, '16th', 0, every(1)),
];

// Rests never hide a beat.
const REST_VALUES = [
  value(16, 'whole', 0, [0]),
  value(8, 'half', 0, every(8)),
  value(4, 'quarter', 0, every(4)),
  value(3, 'eighth', 1, every(4)),
  value(2, 'eighth', 0, every(2)),
  value(1, '16th', 0, every(1)),
];

function longestValue(values, place, room) {
  for (let index = 0; ; index++) {
    const candidate = values[index];
    const {length, starts, alone} = candidate;
    if (length <= room && starts.includes(place)) return candidate;
    if (length === room && alone.includes(place)) return candidate;
  }
}

function snap(event) {
  const start = Math.round(event.startBeat / SIXTEENTH);
  const end = Math.round((event.startBeat + event.durationBeats) / SIXTEENTH);
  return {event, start: Math.max(0, start), end: Math.max(end, start + 1)};
}

// Writes one voice in 4/4. Gives, for each of `bars` bars, the pieces that fill it:
//   {startBeat, durationBeats, type: 'whole' | 'half' | 'quarter' | 'eighth' | '16th', dots,
//    event: null for a rest, tiedFrom, tiedTo}
// `startBeat` counts from the start of the music. A silent bar is one whole rest. Events snap to
// sixteenths, and each ends where the next begins; of two that begin together, the longer stays.
// A `range` asks for some of the bars only.
export function splitIntoBars(events, bars, range = {firstBar: 0, endBar: bars}) {
  const {firstBar, endBar} = range;
  const total = bars * BAR;
  const result = [];
  for (let bar = firstBar; bar < endBar; bar++) result.push([]);

  const write = (event, start, end) => {
    const stop = Math.min(end, endBar * BAR);
    for (let at = Math.max(start, firstBar * BAR); at < stop;) {
      const place = at % BAR;
      const room = Math.min(end - at, BAR - place);
      const {length, type, dots} = longestValue(event ? NOTE_VALUES : REST_VALUES, place, room);
      result[(at - place) / BAR - firstBar].push({
        startBeat: at * SIXTEENTH,
        durationBeats: length * SIXTEENTH,
        type,
        dots,
        event,
        tiedFrom: event !== null && at > start,
        tiedTo: event !== null && at + length < end,
      });
      at += length;
    }
  };

  const spans = events.map(snap).sort((a, b) => a.start - b.start || a.end - b.end);
  let written = 0;
  spans.forEach(({event, start, end}, index) => {
    const stop = Math.min(end, spans[index + 1]?.start ?? total, total);
    if (stop <= start) return;
    write(null, written, start);
    write(event, start, stop);
    written = stop;
  });
  write(null, written, total);
  return result;
}
