import {damaged} from '../refusal.js';
import {releaseAll, STILL_HELD} from './heldNotes.js';
import {readMetaEvent} from './readMetaEvent.js';

const BYTES_PER_STEP = 16384;
const END_OF_TRACK = 0x2f;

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

// Reads events up to the byte `stop`. This is the hot loop, so note events make no calls.
function readEvents(song, track, cursor, stop) {
  const {bytes, ticksPerBeat, drums, channelMask} = song;
  const {struck, released, used} = song.held;
  const {isDrums} = drums;
  const {voices} = track;
  let {at, tick, runningStatus} = cursor;

  while (at < stop) {
    const delta = bytes[at];
    if (delta < 0x80) {
      tick += delta;
      at++;
    } else if (bytes[at + 1] < 0x80) {
      tick += ((delta & 0x7f) << 7) | bytes[at + 1];
      at += 2;
    } else {
      cursor.at = at;
      tick += readNumber(bytes, cursor);
      at = cursor.at;
    }

    let first = bytes[at++];
    if (first >= 0xf0) {
      cursor.at = at;
      readSystemEvent(song, track, cursor, first, tick / ticksPerBeat);
      at = cursor.at;
      if (track.isClosed) break;
      continue;
    }
    if (first >= 0x80) {
      runningStatus = first;
      first = bytes[at++];
    }

    if (runningStatus >= 0xa0) {
      // Program change (Cn) and channel pressure (Dn) have one data byte; the rest have two.
      if (runningStatus >= 0xc0 && runningStatus < 0xe0) continue;
      if (first >= 0x80) throw damaged('A message is cut short by the next');
      const selectsBank = first === 0 && runningStatus >> 4 === 0xb;
      if (selectsBank) drums.selectBank(runningStatus & 15, bytes[at]);
      at++;
      continue;
    }

    const velocity = bytes[at++];
    if (runningStatus === 0 || (first | velocity) >= 0x80) throw damaged('A note is garbled');
    const channel = runningStatus & 15;
    const key = (channel << 7) | first;
    const onKey = struck[key];
    if (runningStatus >= 0x90 && velocity > 0) {
      if (isDrums[channel]) continue;
      const startBeat = tick / ticksPerBeat;
      const note = {pitch: first, startBeat, durationBeats: STILL_HELD, velocity};
      (voices[channel & channelMask] ??= []).push(note);
      if (onKey) {
        onKey.push(note);
      } else {
        struck[key] = [note];
        used.push(key);
      }
    } else if (onKey && released[key] < onKey.length) {
      const note = onKey[released[key]++];
      note.durationBeats = tick / ticksPerBeat - note.startBeat;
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
