export const BEATS_PER_BAR = 4;
export const PHRASE_BARS = 4;
export const SIXTEENTH = 0.25;
export const MAX_CHORDS = 64;
export const BAR_RANGE = {min: 2, max: 16};
export const TEMPO_RANGE = {min: 40, max: 240};
export const DIAL_RANGE = {min: 0, max: 100};
export const CHORD_BEATS_RANGE = {min: 2, max: 16, step: 2};
export const MELODY_PITCH_RANGE = {min: 48, max: 84};
export const VELOCITY_RANGE = {min: 1, max: 127};
// Of a drawn note, and of an imported one whose file states none.
export const DEFAULT_VELOCITY = 96;
export const VOICINGS = ['spread', 'close', 'open', 'drop2'];

export const clamp = (value, {min, max}) => Math.min(max, Math.max(min, value));
