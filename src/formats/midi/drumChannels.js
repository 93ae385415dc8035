import {hasMark} from '../reading.js';

const GM_DRUM_CHANNEL = 9;
const GM2_DRUM_BANK = 120;
const XG_DRUM_BANK = 127;

// Each way of making a channel play drums sets a bit of its own.
const BY_NUMBER = 1;
const BY_BANK = 2;
const BY_GS_MESSAGE = 4;

// Roland numbers its parts with the drum part first.
const GS_PART_CHANNELS = [9, 0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15];

// Follows which channels play drums: `isDrums[channel]` is not 0 for those.
export function createDrumChannels() {
  const isDrums = new Uint8Array(16);
  isDrums[GM_DRUM_CHANNEL] = BY_NUMBER;
  let isXg = false;

  function mark(channel, bit, isOn) {
    isDrums[channel] = isOn ? isDrums[channel] | bit : isDrums[channel] & ~bit;
  }

  return {
    isDrums,
    selectBank(channel, bank) {
      mark(channel, BY_BANK, bank === GM2_DRUM_BANK || (isXg && bank === XG_DRUM_BANK));
    },
    readSysex(bytes, at) {
      const isYamaha = bytes[at] === 0x43;
      const isRoland = bytes[at] === 0x41;
      if (isYamaha && hasMark(bytes, at + 2, '\x4c\0\0\x7e')) isXg = true;
      const setsGsPart =
        isRoland && hasMark(bytes, at + 2, '\x42\x12\x40') && bytes[at + 5] >> 4 === 1;
      if (setsGsPart && bytes[at + 6] === 0x15) {
        mark(GS_PART_CHANNELS[bytes[at + 5] & 15], BY_GS_MESSAGE, bytes[at + 7] > 0);
      }
    },
  };
}
