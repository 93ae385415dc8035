import {buildTimeline} from './timeline.js';

function spell(pitches) {
  const melody = pitches.map((pitch, startBeat) => ({pitch, startBeat, durationBeats: 1}));
  const project = {tonic: 0, spellFlats: false, mode: 'ionian', chords: [], melody};
  return buildTimeline(project).melody.map(({pitches: [{step, alter}]}) => `${step}${alter}`);
}

test('each chord has its own notes, also where the same chord recurs in another voicing', () => {
  const voicings = [
    [48, 60, 64, 67],
    [48, 60, 64, 67, 72],
    [48, 60, 64, 67],
    [48, 64, 67, 72],
    [36, 55, 60, 64],
  ];
  const chords = voicings.map((voicedNotes, bar) => ({
    root: 0,
    quality: 'maj',
    startBeat: bar * 4,
    durationBeats: 4,
    voicedNotes,
  }));
  const timeline = buildTimeline({tonic: 0, spellFlats: false, mode: 'ionian', chords});
  expect(timeline.chords.map(({pitches}) => pitches.map(({midi}) => midi))).toEqual(voicings);
});

test('a chromatic note is sharp when it rises a semitone, and flat when it falls', () => {
  expect(spell([62, 61, 62])).toEqual(['D0', 'C1', 'D0']);
  expect(spell([62, 61, 60])).toEqual(['D0', 'D-1', 'C0']);
  expect(spell([67, 68, 69])).toEqual(['G0', 'G1', 'A0']);
});
