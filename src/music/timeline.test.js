import {buildTimeline} from './timeline.js';

function spell(pitches) {
  const melody = pitches.map((pitch, startBeat) => ({pitch, startBeat, durationBeats: 1}));
  const project = {tonic: 0, spellFlats: false, mode: 'ionian', chords: [], melody};
  return buildTimeline(project).melody.map(({pitches: [{step, alter}]}) => `${step}${alter}`);
}

test('a chromatic note is sharp when it rises a semitone, and flat when it falls', () => {
  expect(spell([62, 61, 62])).toEqual(['D0', 'C1', 'D0']);
  expect(spell([62, 61, 60])).toEqual(['D0', 'D-1', 'C0']);
  expect(spell([67, 68, 69])).toEqual(['G0', 'G1', 'A0']);
});
