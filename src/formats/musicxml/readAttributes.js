import {damaged} from '../refusal.js';
import {stretchBar} from './scorePart.js';
import {attribute, readNumber} from './xmlText.js';

const MODE_WORDS = /^(major|minor|ionian|dorian|phrygian|lydian|mixolydian|aeolian|locrian)$/;

// The signature that a transposing part sounds in, with at most seven accidentals.
function soundingKey({writtenKey, transposition}) {
  if (!writtenKey || transposition % 12 === 0) return writtenKey;
  const sharps = (((writtenKey.fifths + 7 * Math.round(transposition)) % 12) + 12) % 12;
  return {...writtenKey, fifths: sharps > 6 ? sharps - 12 : sharps};
}

function keyElements(score) {
  let fifths, mode;
  return {
    key: {
      open: () => (fifths = mode = null),
      close() {
        if (!Number.isInteger(fifths)) return;
        score.currentPart().writtenKey = {fifths, mode};
        score.keySignature ??= {fifths, mode};
      },
    },
    fifths: {text: text => (fifths = parseFloat(text))},
    mode: {text: text => (mode = MODE_WORDS.exec(text.trim().toLowerCase())?.[0] ?? null)},
  };
}

// A meter may add up, as 3+2 over 8 or as 2/4 + 3/8.
function meterElements(score) {
  let meter, beats, isAlternative;
  function addFraction(beatType) {
    if (isAlternative || !(beats > 0 && beatType > 0 && beats * beatType < Infinity)) return;
    const common = Math.max(beatType, meter?.beatType ?? 0);
    const before = meter ? (meter.beats * common) / meter.beatType : 0;
    meter = {beats: before + (beats * common) / beatType, beatType: common};
  }
  return {
    time: {
      open: () => (meter = beats = isAlternative = null),
      close: () => (score.currentPart().meter = meter),
    },
    interchangeable: {open: () => (isAlternative = true)},
    beats: {text: text => (beats = text.split('+').reduce((sum, term) => sum + Number(term), 0))},
    'beat-type': {text: text => addFraction(Number(text))},
  };
}

function transposeElements(score) {
  let staff, semitones;
  return {
    transpose: {
      open(tag) {
        staff = attribute(tag, 'number');
        semitones = 0;
      },
      close() {
        const part = score.currentPart();
        if (staff) {
          part.staffTranspositions ??= new Map();
          part.staffTranspositions.set(Number(staff), semitones);
        } else {
          part.staffTranspositions = null;
          part.transposition = semitones;
        }
      },
    },
    chromatic: {text: text => (semitones += readNumber(text))},
    'octave-change': {text: text => (semitones += 12 * readNumber(text))},
  };
}

// Handlers for <attributes> and what it holds.
export function attributeElements(score) {
  return {
    attributes: {
      close() {
        const part = score.currentPart();
        const hasBegun = part.notes.length > 0 || part.written.length > 0;
        if (!hasBegun) part.keySignature = soundingKey(part);
      },
    },
    divisions: {
      text(text) {
        const part = score.currentPart();
        const divisions = readNumber(text);
        if (divisions <= 0) throw damaged('A beat has no divisions');
        // Some writers state the divisions only after the first voice of the first bar.
        if (part.divisions === null) stretchBar(part, score.divisions / divisions);
        score.divisions = part.divisions = divisions;
      },
    },
    sign: {text: text => (score.currentPart().hasDrumClef = text.trim() === 'percussion')},
    ...keyElements(score),
    ...meterElements(score),
    ...transposeElements(score),
  };
}
