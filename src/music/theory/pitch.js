import {Interval} from 'tonal';

// Spelling works on the line of fifths: from C, G is 1, F is -1, F♯ is 6 and G♭ is -6.
export const fifthsOfInterval = name => Interval.get(name).coord[0];

export const pitchClass = semitones => ((semitones % 12) + 12) % 12;

export const semitonesOfFifths = fifths => pitchClass(fifths * 7);

export const PITCH_CLASSES = Array.from({length: 12}, (_, index) => index);

// 'Bb' → 'B♭'
export const withAccidentalSigns = name =>
  name[0] + name.slice(1).replace(/b/g, '♭').replace(/#/g, '♯');
