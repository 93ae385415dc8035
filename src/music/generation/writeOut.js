import {reviseProject} from '../editing/revise.js';
import {pitchClass} from '../theory/pitch.js';

// Turns a walk into a project's chords, named and voiced just as any edit would leave them.
export function writeOut(walk, beatsOfSlot, {tonic, spellFlats, mode, voicing}, melody = []) {
  const chords = walk.map(({semitones, quality}, slot) => ({
    root: pitchClass(tonic + semitones),
    quality,
    durationBeats: beatsOfSlot(slot),
    source: 'generated',
  }));
  return reviseProject({tonic, spellFlats, mode, voicing, melody, chords: []}, {chords}).chords;
}
