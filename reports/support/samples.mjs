// Inputs that several reports share.
import {QUALITY_NAMES} from '../../src/music/theory/qualities.js';
import {endToEnd} from '../../tests/support/seededProjects.js';

// Steps of 5 roots and 1 quality never repeat a chord within 156, the worst case for the caches.
export const differentChords = (count, durationBeats, offset = 0) =>
  endToEnd(
    Array.from({length: count}, (_, index) => ({
      root: ((offset + index) * 5) % 12,
      quality: QUALITY_NAMES[(offset + index) % QUALITY_NAMES.length],
      durationBeats,
    })),
  );

// The longest melody: 16 bars of sixteenths.
export const SIXTEENTHS = endToEnd(
  Array.from({length: 256}, (_, index) => ({
    pitch: 64 + ((index * 7) % 17),
    durationBeats: 0.25,
    velocity: 90,
  })),
);

// A Tension in the middle of each band, and the colour that the band adds.
export const NEWEST_AT = {30: 'seventh', 50: 'secondaryDominant', 70: 'borrowed', 90: 'tritoneSub'};
