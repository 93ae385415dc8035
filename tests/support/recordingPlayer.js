// The audio interface's stand-in. `calls` holds {notes, duration, sound, start, end, velocity} for
// each play; `end` follows releases. Set `failure` to an error to make output fail.
//   jest.mock('~/services/audio/player', () => ({
//     player: require('../../tests/support/recordingPlayer').createRecordingPlayer(),
//   }));
export function createRecordingPlayer(clock = () => Date.now() / 1000) {
  const release = call => (call.end = Math.min(call.end, clock()));

  function check() {
    if (player.failure) throw player.failure;
  }

  const player = {
    calls: [],
    failure: null,
    // Leaves out the calls that were taken back before they began.
    heard: () => player.calls.filter(({start, end}) => end > start),
    preload: async () => {},
    prepare: async () => check(),
    isReady: () => !player.failure,
    now() {
      check();
      return clock();
    },
    play(notes, duration, sound, start = clock(), velocity) {
      check();
      const call = {notes, duration, sound, start, end: start + duration, velocity};
      player.calls.push(call);
      return {releaseAt: time => (call.end = time), stop: () => release(call)};
    },
    stop: () => player.calls.forEach(release),
    sleep: () => player.stop(),
    reset: () => player.stop(),
  };
  return player;
}

// A timeline with just what playback reads. Chords and melody notes are [notes, beats], end to end.
export function playableTimeline(chords, {tempo = 120, melody = []} = {}) {
  const endToEnd = (spans, velocity) => {
    let startBeat = 0;
    return spans.map(([notes, durationBeats]) => {
      const event = {startBeat, durationBeats, velocity, pitches: notes.map(midi => ({midi}))};
      startBeat += durationBeats;
      return event;
    });
  };
  const length = spans => spans.reduce((sum, [, beats]) => sum + beats, 0);
  const totalBeats = 4 * Math.ceil(Math.max(length(chords), length(melody)) / 4);
  return {tempo, totalBeats, chords: endToEnd(chords, 76), melody: endToEnd(melody, 100)};
}
