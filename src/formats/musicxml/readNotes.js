import {clamp, DEFAULT_VELOCITY, VELOCITY_RANGE} from '../../music/limits.js';
import {damaged} from '../refusal.js';
import {moveBy} from './scorePart.js';
import {attribute, readNumber} from './xmlText.js';

const STEP_SEMITONES = new Map(Object.entries({C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11}));
const LONGEST_BEATS = 1e6;

// A note's `dynamics` is a percentage of this velocity.
const FORTE = 90;

function readVelocity(tag) {
  const dynamics = Number(attribute(tag, 'dynamics'));
  return dynamics > 0
    ? clamp(Math.round((dynamics * FORTE) / 100), VELOCITY_RANGE)
    : DEFAULT_VELOCITY;
}

// Handlers for the elements that sound or take time. They add to `score.part`.
export function noteElements(score) {
  let noteTag, step, alter, octave, duration, voice, staff;
  let isPitched, isInChord, isGrace, isCue, tiedFrom, tiedTo;
  let chordStart = 0;

  function beginNote(tag) {
    noteTag = tag;
    step = octave = duration = NaN;
    alter = 0;
    voice = staff = '1';
    isPitched = isInChord = isGrace = isCue = tiedFrom = tiedTo = false;
  }

  function lengthInBeats(part) {
    const beats = duration / (part.divisions ?? score.divisions);
    if (beats >= 0 && beats < LONGEST_BEATS) return beats;
    throw damaged('A duration is missing or makes no sense');
  }

  function endNote() {
    if (isGrace) return;
    const part = score.currentPart();
    const durationBeats = lengthInBeats(part);
    if (!isInChord) {
      chordStart = part.position;
      moveBy(part, durationBeats);
    }
    const isDrum = part.isOnDrumChannel && part.hasDrumClef;
    if (!isPitched || isCue || isDrum || durationBeats === 0) return;
    const transposition = part.staffTranspositions?.get(Number(staff)) ?? part.transposition;
    const pitch = Math.round(12 * (octave + 1) + step + alter + transposition);
    if (!(pitch >= 0 && pitch < 128)) throw damaged('A pitch is missing or out of range');
    const startBeat = part.barStart + Math.min(chordStart, part.position);
    const note = {pitch, startBeat, durationBeats, velocity: readVelocity(noteTag)};
    part.written.push({note, voice, tiedFrom, tiedTo});
  }

  // <tie> is the sound and <tied> the curve, but some writers give only one of them.
  const tie = {
    open(tag) {
      const type = attribute(tag, 'type');
      tiedFrom ||= type === 'stop';
      tiedTo ||= type === 'start';
    },
  };

  const move = direction => ({
    open: () => (duration = NaN),
    close() {
      const part = score.currentPart();
      moveBy(part, direction * lengthInBeats(part));
    },
  });

  return {
    note: {open: beginNote, close: endNote},
    pitch: {open: () => (isPitched = true)},
    chord: {open: () => (isInChord = true)},
    grace: {open: () => (isGrace = true)},
    cue: {open: () => (isCue = true)},
    step: {
      text: text =>
        (step = STEP_SEMITONES.get(text) ?? STEP_SEMITONES.get(text.trim().toUpperCase())),
    },
    alter: {text: text => (alter = text.trim() ? readNumber(text) : 0)},
    octave: {text: text => (octave = readNumber(text))},
    duration: {text: text => (duration = readNumber(text))},
    voice: {text: text => (voice = text)},
    staff: {text: text => (staff = text)},
    tie,
    tied: tie,
    backup: move(-1),
    forward: move(1),
  };
}
