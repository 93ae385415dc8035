import {Note} from 'tonal';
import {BEATS_PER_BAR} from './limits.js';
import {describeChord, spellLoneNote} from './theory/describe.js';
import {spellKey} from './theory/key.js';
import {degreeAt} from './theory/modes.js';
import {noteNamed, pitchClass} from './theory/pitch.js';
import {barsNeeded, byStart, endBeat} from './time.js';

const CHORD_VELOCITY = 76;

// The octave follows the letter, so MIDI 71 spelled C♭ is C♭5.
const spelledPitch = (midi, {letter, alt}) => ({
  midi,
  step: letter,
  alter: alt,
  octave: Math.floor((midi - alt) / 12) - 1,
});

// A chord's notes (see noteNamed), indexed by pitch class.
function notesOfChord({tones, bass}) {
  const notes = new Array(12);
  const names = bass ? [bass, ...tones] : tones;
  for (let index = 0; index < names.length; index++) {
    const note = noteNamed(names[index]);
    notes[note.chroma] = note;
  }
  return notes;
}

function soundsAs(pitches, voicedNotes) {
  if (pitches.length !== voicedNotes.length) return false;
  let voice = 0;
  while (voice < pitches.length && pitches[voice].midi === voicedNotes[voice]) voice++;
  return voice === pitches.length;
}

// Most chords come through an edit as they were, so each spelling keeps its last pitches.
const lastPitches = new WeakMap();

function spellVoicing(key, spelling, voicedNotes) {
  const last = lastPitches.get(spelling);
  if (last && soundsAs(last, voicedNotes)) return last;
  const notes = notesOfChord(spelling);
  const pitches = voicedNotes.map(midi =>
    spelledPitch(midi, notes[midi % 12] ?? noteNamed(spellLoneNote(key, midi))),
  );
  lastPitches.set(spelling, pitches);
  return pitches;
}

// A chromatic note that rises a semitone is the next note's leading tone: D C♯ D, not D D♭ D.
function nameOutsideChord(key, midi, nextMidi) {
  const isChromatic = !degreeAt(key.mode, pitchClass(midi - key.tonic));
  if (!isChromatic || nextMidi !== midi + 1) return spellLoneNote(key, midi);
  const leadingTone = Note.transpose(spellLoneNote(key, nextMidi), '-2m');
  return Math.abs(noteNamed(leadingTone).alt) > 1 ? spellLoneNote(key, midi) : leadingTone;
}

function spellMelody(key, melody, chords) {
  if (melody.length === 0) return [];
  const chordNotes = chords.map(chord => notesOfChord(chord.spelling));
  let under = 0;
  return [...melody]
    .sort(byStart)
    .map(({pitch, startBeat, durationBeats, velocity}, index, notes) => {
      while (under < chords.length && endBeat(chords[under]) <= startBeat) under++;
      const inChord = chordNotes[under]?.[pitchClass(pitch)];
      const note = inChord ?? noteNamed(nameOutsideChord(key, pitch, notes[index + 1]?.pitch));
      return {startBeat, durationBeats, velocity, pitches: [spelledPitch(pitch, note)]};
    });
}

// The one spelled form of a project, which feeds sound, staff and files:
//   {tonicName, mode, fifths, tempo, bars, totalBeats, chords, melody}
//   an event  {startBeat, durationBeats, velocity, pitches: [{midi, step, alter, octave}]}
// Chords and melody notes are both events. A chord's pitches ascend from the bass, and it also has
// its `spelling` (see describeChord). Both are shared, so they must not be changed. Chords are in
// the project's order.
export function buildTimeline(project) {
  const chords = project.chords.map((chord, index) => {
    const {spelling} = describeChord(project, chord, project.chords[index + 1]);
    return {
      startBeat: chord.startBeat,
      durationBeats: chord.durationBeats,
      velocity: CHORD_VELOCITY,
      pitches: spellVoicing(project, spelling, chord.voicedNotes),
      spelling,
    };
  });
  const melody = spellMelody(project, project.melody ?? [], chords);
  const bars = barsNeeded(chords.concat(melody));
  const {mode, tempo} = project;
  return {
    ...spellKey(project),
    mode,
    tempo,
    bars,
    totalBeats: bars * BEATS_PER_BAR,
    chords,
    melody,
  };
}
