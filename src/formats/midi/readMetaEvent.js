import {meterBeats} from '../../music/melody/importedBars.js';
import {decodeText, tidyName} from '../reading.js';

const TRACK_NAME = 0x03;
const TEMPO = 0x51;
const METER = 0x58;
const KEY_SIGNATURE = 0x59;
const MAX_NAME_BYTES = 1024;
const SHORTEST_BEAT_POWER = 6;

// Adds what one meta event says to the track. Values that make no sense are passed over, since
// they leave the notes intact.
export function readMetaEvent(track, type, bytes, at, length, startBeat) {
  if (type === TRACK_NAME) {
    track.name ??= tidyName(decodeText(bytes.subarray(at, at + Math.min(length, MAX_NAME_BYTES))));
  } else if (type === TEMPO && length >= 3) {
    const microseconds = (bytes[at] << 16) | (bytes[at + 1] << 8) | bytes[at + 2];
    if (microseconds > 0) track.tempos.push({startBeat, tempo: 60e6 / microseconds});
  } else if (type === METER && length >= 2) {
    if (bytes[at] === 0 || bytes[at + 1] > SHORTEST_BEAT_POWER) return;
    const beats = bytes[at];
    const beatType = 1 << bytes[at + 1];
    track.meters.push({startBeat, barBeats: meterBeats({beats, beatType}), beats, beatType});
  } else if (type === KEY_SIGNATURE && length >= 2) {
    const fifths = (bytes[at] << 24) >> 24;
    const mode = ['major', 'minor'][bytes[at + 1]] ?? null;
    if (Math.abs(fifths) <= 7) track.keys.push({startBeat, signature: {fifths, mode}});
  }
}
