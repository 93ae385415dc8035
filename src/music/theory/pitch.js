import {Interval, Note} from 'tonal';

// Spelling works on the line of fifths: from C, G is 1, F is -1, F♯ is 6 and G♭ is -6.
export const fifthsOfInterval = name => Interval.get(name).coord[0];

// tonal parses names on every call, so its answers are kept. There are a few dozen of each.
const names = new Map();
const notes = new Map();

function keep(answers, question, answer) {
  answers.set(question, answer);
  return answer;
}

// -2 → 'Bb'
export function nameOfFifths(fifths) {
  return names.get(fifths) ?? keep(names, fifths, Note.transposeFifths('C', fifths));
}

// 'Bb' → {letter: 'B', alt: -1, chroma: 10, coord: [fifths]}
export function noteNamed(name) {
  return notes.get(name) ?? keep(notes, name, Note.get(name));
}

export const fifthsOfName = name => noteNamed(name).coord[0];

export const pitchClass = semitones => ((semitones % 12) + 12) % 12;

export const semitonesOfFifths = fifths => pitchClass(fifths * 7);

export const PITCH_CLASSES = Array.from({length: 12}, (_, index) => index);

// 'Bb' → 'B♭'
export const withAccidentalSigns = name =>
  name.length === 1 ? name : name[0] + name.slice(1).replace(/b/g, '♭').replace(/#/g, '♯');
