import {damaged} from '../refusal.js';
import {hold, OVERLAP, releaseAll, releaseOldest} from './heldNotes.js';
import {readMetaEvent} from './readMetaEvent.js';

const BYTES_PER_STEP = 16384;
const END_OF_TRACK = 0x2f;
const CONTROL_CHANGE = 0xb;
const PROGRAM_CHANGE = 0xc;
const CHANNEL_PRESSURE = 0xd;
const BANK_SELECT = 0;

// Data bytes after the system messages F0 to FF, which some recorders leave in a track.
const SYSTEM_DATA_BYTES = [0, 1, 2, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];

// Reads the variable-length number at `cursor.at`, and moves past it.
function readNumber(bytes, cursor) {
  let value = 0;
  for (let count = 0; count < 4; count++) {
    const byte = bytes[cursor.at++];
    value = (value << 7) | (byte & 0x7f);
    if (byte < 0x80) return value;
  }
  throw damaged('A delta time or length does not end');
}

// Reads a meta, sysex or system event, whose status byte lies just before `cursor.at`.
function readSystemEvent(song, track, cursor, status, beat) {
  const {bytes} = song;
  if (status === 0xff) {
    const type = bytes[cursor.at++];
    if (type === END_OF_TRACK) {
      track.isClosed = true;
      cursor.at = Math.min(cursor.at + 1, cursor.end);
      return;
    }
    const length = readNumber(bytes, cursor);
    readMetaEvent(track, type, bytes, cursor.at, length, beat);
    cursor.at += length;
  } else if (status === 0xf0 || status === 0xf7) {
    const length = readNumber(bytes, cursor);
    song.drums.readSysex(bytes, cursor.at);
    cursor.at += length;
  } else {
    cursor.at += SYSTEM_DATA_BYTES[status & 15];
  }
}

// Reads a channel message other than a note, and gives the offset after it.
function readControl({bytes, drums}, status, first, at) {
  const kind = status >> 4;
  if (kind === PROGRAM_CHANGE || kind === CHANNEL_PRESSURE) return at;
  if (first >= 0x80) throw damaged('A message is cut short by the next');
  if (kind === CONTROL_CHANGE && first === BANK_SELECT) drums.selectBank(status & 15, bytes[at]);
  return at + 1;
}

// Reads events up to the byte `stop`. This is the hot loop: a plain note makes no calls, and reads
// as few tables as it can.
function readEvents(song, track, cursor, stop) {
  const {bytes, ticksPerBeat, held, channelMask} = song;
  const {onKey} = held;
  let {at, tick, runningStatus} = cursor;
  let beat = tick / ticksPerBeat;
  // The list that takes the notes of `notesStatus`.
  let notes = null;
  let notesStatus = 0;

  while (at < stop) {
    let delta = bytes[at++];
    if (delta !== 0) {
      if (delta >= 0x80) {
        const low = bytes[at++];
        delta = ((delta & 0x7f) << 7) | low;
        if (low >= 0x80) {
          cursor.at = at - 2;
          delta = readNumber(bytes, cursor);
          at = cursor.at;
        }
      }
      tick += delta;
      beat = tick / ticksPerBeat;
    }

    let first = bytes[at++];
    if (first >= 0x80) {
      if (first >= 0xf0) {
        cursor.at = at;
        readSystemEvent(song, track, cursor, first, beat);
        at = cursor.at;
        if (track.isClosed) break;
        notesStatus = 0;
        continue;
      }
      runningStatus = first;
      first = bytes[at++];
    }
    if (runningStatus >= 0xa0) {
      at = readControl(song, runningStatus, first, at);
      notesStatus = 0;
      continue;
    }

    const velocity = bytes[at++];
    if (runningStatus === 0 || (first | velocity) >= 0x80) throw damaged('A note is garbled');
    const key = ((runningStatus & 15) << 7) | first;
    const sounding = onKey[key];
    if (runningStatus >= 0x90 && velocity !== 0) {
      if (runningStatus !== notesStatus) {
        if (song.drums.isDrums[runningStatus & 15]) continue;
        notes = track.voices[runningStatus & channelMask] ??= [];
        notesStatus = runningStatus;
      }
      const note = {pitch: first, startBeat: beat, durationBeats: 0, velocity};
      notes.push(note);
      if (sounding === null) onKey[key] = note;
      else hold(held, key, note);
    } else if (sounding === OVERLAP) {
      releaseOldest(held, key, beat);
    } else if (sounding) {
      sounding.durationBeats = beat - sounding.startBeat;
      onKey[key] = null;
    }
  }
  cursor.at = at;
  cursor.tick = tick;
  cursor.runningStatus = runningStatus;
}

// Reads the events between two offsets into {name, voices, tempos, meters, keys, isClosed, end}.
// `voices` has the notes by channel where channels count as tracks, and otherwise all at index 0.
// `isClosed` says that an end-of-track event came, and `end` is the offset where reading stopped.
export function* readTrack(song, start, end) {
  const track = {name: null, voices: [], tempos: [], meters: [], keys: [], isClosed: false, end};
  const cursor = {at: start, end, tick: 0, runningStatus: 0};
  while (cursor.at < end && !track.isClosed) {
    if (cursor.at > start) yield cursor.at / song.bytes.length;
    readEvents(song, track, cursor, Math.min(end, cursor.at + BYTES_PER_STEP));
  }
  if (cursor.at > end) throw damaged('An event runs past the end of its track');
  releaseAll(song.held, cursor.tick / song.ticksPerBeat);
  track.end = cursor.at;
  return track;
}
