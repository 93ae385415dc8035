import {strToU8} from 'fflate';

export const TICKS_PER_BEAT = 480;

const META = 0xff;
const END_OF_TRACK = 0x2f;
const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const RELEASE_VELOCITY = 64;

// A message is {tick, order, bytes}. At one tick, notes end first: a note that the next chord shares
// would otherwise be cut off as it starts.
const ORDER = {noteOff: 0, meta: 1, noteOn: 2};

const toTicks = beats => Math.round(beats * TICKS_PER_BEAT);

export const bigEndian = (value, size) =>
  Array.from({length: size}, (_, index) => (value >> (8 * (size - 1 - index))) & 0xff);

function variableLength(value) {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

export const chunk = (id, body) => [...strToU8(id), ...bigEndian(body.length, 4)].concat(body);

export const metaMessage = (type, data, beat = 0) => ({
  tick: toTicks(beat),
  order: ORDER.meta,
  bytes: [META, type, ...variableLength(data.length), ...data],
});

export const textMessage = (type, text, beat) => metaMessage(type, strToU8(text), beat);

// `events` are a timeline's chords or melody.
export function noteMessages(events, channel) {
  const messages = [];
  for (const {startBeat, durationBeats, velocity, pitches} of events) {
    const start = toTicks(startBeat);
    const end = Math.max(start + 1, toTicks(startBeat + durationBeats));
    for (const {midi} of pitches) {
      messages.push(
        {tick: start, order: ORDER.noteOn, bytes: [NOTE_ON | channel, midi, velocity]},
        {tick: end, order: ORDER.noteOff, bytes: [NOTE_OFF | channel, midi, RELEASE_VELOCITY]},
      );
    }
  }
  return messages;
}

export function trackChunk(messages, totalBeats) {
  const body = [];
  let now = 0;
  const inOrder = [...messages, metaMessage(END_OF_TRACK, [], totalBeats)].sort(
    (a, b) => a.tick - b.tick || a.order - b.order,
  );
  for (const {tick, bytes} of inOrder) {
    body.push(...variableLength(tick - now), ...bytes);
    now = tick;
  }
  return chunk('MTrk', body);
}
