import {Note} from 'tonal';
import {BEATS_PER_BAR} from './limits.js';
import {describeChord, spellLoneNote} from './theory/describe.js';
import {spellKey} from './theory/key.js';
import {degreeAt} from './theory/modes.js';
import {noteNamed, pitchClass} from './theory/pitch.js';
import {QUALITIES} from './theory/qualities.js';
import {barsNeeded, byStart, endBeat} from './time.js';

const CHORD_VELOCITY = 76;

// The octave follows the letter, so MIDI 71 spelled C♭ is C♭5.
function spelledPitch(midi, name) {
  const {letter, alt} = noteNamed(name);
  return {midi, step: letter, alter: alt, octave: Math.floor((midi - alt) / 12) - 1};
}

function nameInChord(midi, spelling) {
  if (!spelling) return undefined;
  const {root, quality, tones, bass} = spelling;
  const tone = QUALITIES[quality].semitones.indexOf(pitchClass(midi - noteNamed(root).chroma));
  if (tone >= 0) return tones[tone];
  return bass && noteNamed(bass).chroma === pitchClass(midi) ? bass : undefined;
}

// A chromatic note that rises a semitone is the next note's leading tone: D C♯ D, not D D♭ D.
function nameOutsideChord(key, midi, nextMidi) {
  const isChromatic = !degreeAt(key.mode, pitchClass(midi - key.tonic));
  if (!isChromatic || nextMidi !== midi + 1) return spellLoneNote(key, midi);
  const leadingTone = Note.transpose(spellLoneNote(key, nextMidi), '-2m');
  return Math.abs(noteNamed(leadingTone).alt) > 1 ? spellLoneNote(key, midi) : leadingTone;
}

function spellMelody(key, melody, chords) {
  let under = 0;
  return [...melody]
    .sort(byStart)
    .map(({pitch, startBeat, durationBeats, velocity}, index, notes) => {
      while (under < chords.length && endBeat(chords[under]) <= startBeat) under++;
      const name =
        nameInChord(pitch, chords[under]?.spelling) ??
        nameOutsideChord(key, pitch, notes[index + 1]?.pitch);
      return {startBeat, durationBeats, velocity, pitches: [spelledPitch(pitch, name)]};
    });
}

// The one spelled form of a project, which feeds sound, staff and files:
//   {tonicName, mode, fifths, tempo, bars, totalBeats, chords, melody}
//   an event  {startBeat, durationBeats, velocity, pitches: [{midi, step, alter, octave}]}
// Chords and melody notes are both events. A chord's pitches ascend from the bass, and it also has
// its `spelling` (see describeChord). Chords are in the project's order.
export function buildTimeline(project) {
  const chords = project.chords.map((chord, index) => {
    const {spelling} = describeChord(project, chord, project.chords[index + 1]);
    return {
      startBeat: chord.startBeat,
      durationBeats: chord.durationBeats,
      velocity: CHORD_VELOCITY,
      pitches: chord.voicedNotes.map(midi =>
        spelledPitch(midi, nameInChord(midi, spelling) ?? spellLoneNote(project, midi)),
      ),
      spelling,
    };
  });
  const melody = spellMelody(project, project.melody ?? [], chords);
  const bars = barsNeeded([...chords, ...melody]);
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
