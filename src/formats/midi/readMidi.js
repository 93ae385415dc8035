import {hasMark} from '../reading.js';
import {damaged} from '../refusal.js';
import {createDrumChannels} from './drumChannels.js';
import {createHeldNotes} from './heldNotes.js';
import {convertSecondsToBeats, inForceAt, inTimeOrder, readBars} from './midiTime.js';
import {readTrack} from './readTrack.js';

const CHUNK_HEADER_BYTES = 8;
const FILE_HEADER_BYTES = 14;
const ONE_TRACK = 0;
const SEPARATE_SEQUENCES = 2;
const CHUNKS_PER_STEP = 128;
const STEP_BYTES = 16384;
const FRAME_RATES = {24: 24, 25: 25, 29: 30000 / 1001, 30: 30};

function readHeader(bytes, view) {
  if (bytes.length < FILE_HEADER_BYTES || !hasMark(bytes, 0, 'MThd')) {
    throw damaged('The MIDI header is incomplete');
  }
  const end = CHUNK_HEADER_BYTES + view.getUint32(4);
  const format = view.getUint16(8);
  const isSmpte = bytes[12] >= 0x80;
  const ticksPerBeat = isSmpte ? FRAME_RATES[256 - bytes[12]] * bytes[13] : view.getUint16(12);
  if (end < FILE_HEADER_BYTES || format > SEPARATE_SEQUENCES || !(ticksPerBeat > 0)) {
    throw damaged('The MIDI header makes no sense');
  }
  return {end, format, trackCount: view.getUint16(10), isSmpte, ticksPerBeat};
}

// Where the next chunk starts. Some writers overstate a track's length, which is harmless once its
// end-of-track event has come. Without that event, the length is all there is to trust.
function endOfChunk(bytes, track, statedEnd) {
  if (track.isClosed) return hasMark(bytes, track.end, 'MTrk') ? track.end : statedEnd;
  if (statedEnd === bytes.length || hasMark(bytes, statedEnd, 'MTrk')) return statedEnd;
  throw damaged('A track is cut short');
}

function* readTracks(bytes, view, header) {
  const song = {
    bytes,
    ticksPerBeat: header.ticksPerBeat,
    channelMask: header.format === ONE_TRACK ? 15 : 0,
    held: createHeldNotes(),
    drums: createDrumChannels(),
  };
  const tracks = [];
  let at = header.end;
  let lastStep = at;
  for (let chunks = 1; at + CHUNK_HEADER_BYTES <= bytes.length; chunks++) {
    if (chunks % CHUNKS_PER_STEP === 0 || at - lastStep > STEP_BYTES) {
      lastStep = at;
      yield at / bytes.length;
    }
    const start = at + CHUNK_HEADER_BYTES;
    const statedEnd = start + view.getUint32(at + 4);
    if (hasMark(bytes, at, 'MTrk')) {
      const track = yield* readTrack(song, start, Math.min(statedEnd, bytes.length));
      tracks.push(track);
      at = endOfChunk(bytes, track, statedEnd);
    } else {
      at = statedEnd;
    }
  }
  if (tracks.length < header.trackCount) throw damaged('A track is missing');
  return tracks;
}

export function* readMidi(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const header = readHeader(bytes, view);
  const tracks = yield* readTracks(bytes, view, header);
  if (header.isSmpte) yield* convertSecondsToBeats(tracks);

  const keys = inTimeOrder(tracks, 'keys');
  const sharedBars = header.format === SEPARATE_SEQUENCES ? null : readBars(tracks);
  const parts = [];
  for (const track of tracks) {
    const {meters, pickupBeats} = sharedBars ?? readBars([track]);
    for (const notes of track.voices.filter(Boolean)) {
      const {startBeat} = notes[0];
      const key = inForceAt(track.keys, startBeat) ?? inForceAt(keys, startBeat) ?? keys[0];
      const keySignature = key?.signature ?? null;
      parts.push({name: track.name, notes, meters, pickupBeats, keySignature});
      if (parts.length % CHUNKS_PER_STEP === 0) yield 1;
    }
  }
  return {
    parts,
    tempo: inTimeOrder(tracks, 'tempos')[0]?.tempo ?? null,
    keySignature: keys[0]?.signature ?? null,
  };
}
