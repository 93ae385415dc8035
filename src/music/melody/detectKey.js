import {MODES} from '../theory/modes.js';
import {PITCH_CLASSES, pitchClass} from '../theory/pitch.js';

const DEGREE_WEIGHTS = [3, 2.3, 2.8, 2.1, 3, 2, 1.7];

export function detectKey(melody) {
  const keys = ['ionian', 'aeolian'].flatMap(mode => PITCH_CLASSES.map(tonic => ({tonic, mode})));
  const scores = keys.map(({tonic, mode}) =>
    melody.reduce((sum, {pitch, durationBeats}) => {
      const degree = MODES[mode].semitones.indexOf(pitchClass(pitch - tonic));
      return sum + durationBeats * (DEGREE_WEIGHTS[degree] ?? 0);
    }, 0),
  );
  return keys[scores.indexOf(Math.max(...scores))];
}
