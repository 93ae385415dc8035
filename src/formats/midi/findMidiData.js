import {hasMark} from '../reading.js';
import {damaged} from '../refusal.js';

const RIFF_HEADER_BYTES = 12;
const MAC_BINARY_HEADER_BYTES = 128;

function unwrapRiff(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let at = RIFF_HEADER_BYTES;
  while (at + 8 <= bytes.length) {
    const length = view.getUint32(at + 4, true);
    if (hasMark(bytes, at, 'data')) return bytes.subarray(at + 8, at + 8 + length);
    at += 8 + length + (length % 2);
  }
  throw damaged('The RIFF wrapper holds no MIDI data');
}

// The Standard MIDI File in these bytes, without any wrapper, or null if they are not MIDI.
export function findMidiData(bytes) {
  if (hasMark(bytes, 0, 'MThd')) return bytes;
  if (hasMark(bytes, 0, 'RIFF') && hasMark(bytes, 8, 'RMID')) return unwrapRiff(bytes);
  const isMacBinary = bytes[0] === 0 && hasMark(bytes, MAC_BINARY_HEADER_BYTES, 'MThd');
  return isMacBinary ? bytes.subarray(MAC_BINARY_HEADER_BYTES) : null;
}
