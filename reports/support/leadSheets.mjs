import {pitchClass} from '../../src/music/theory/pitch.js';
import {readLeadSheets} from '../../tests/support/corpus.js';

function triadOf(root, pitchClasses) {
  const has = semitones => pitchClasses.includes(pitchClass(root + semitones));
  if (has(4)) return has(8) && !has(7) ? 'aug' : 'maj';
  if (has(3)) return has(6) && !has(7) ? 'dim' : 'min';
  return has(5) ? 'sus4' : 'maj';
}

// The lead sheets, with notes and chords as the app has them. Each chord is reduced to its triad.
export const readTunes = () =>
  readLeadSheets().map(({melody, chords, ...tune}) => ({
    ...tune,
    melody: melody.map(([pitch, startBeat, durationBeats]) => ({pitch, startBeat, durationBeats})),
    chords: chords.map(([root, pitchClasses, startBeat, durationBeats]) => ({
      root,
      quality: triadOf(root, pitchClasses),
      startBeat,
      durationBeats,
    })),
  }));
