import {BEATS_PER_BAR, SIXTEENTH} from '~/music/limits';
import {CLICK} from './sounds';

const DOWNBEAT = {notes: [77], velocity: 127};
const OTHER_BEAT = {notes: [72], velocity: 72};

// Files bring any velocity from 1 to 127. Even the softest melody note must carry over a chord.
const melodyVelocity = velocity => 76 + velocity / 6;

// What the scheduler plays: {beats, secondsPerBeat, loop, cues}.
// A cue is {lane: 'chords' | 'melody' | 'metronome', startBeat, durationBeats, notes, sound,
// velocity}. The chords come first, so a chord's cue has the chord's index.
export function buildScore(timeline, {sound, loop, metronome}) {
  const cue = (lane, {startBeat, durationBeats, pitches}, velocity) => {
    const notes = pitches.map(({midi}) => midi);
    return {lane, startBeat, durationBeats, notes, sound, velocity};
  };
  const clicks = Array.from({length: metronome ? timeline.totalBeats : 0}, (_, startBeat) => ({
    lane: 'metronome',
    startBeat,
    durationBeats: SIXTEENTH,
    sound: CLICK,
    ...(startBeat % BEATS_PER_BAR === 0 ? DOWNBEAT : OTHER_BEAT),
  }));
  return {
    beats: timeline.totalBeats,
    secondsPerBeat: 60 / timeline.tempo,
    loop,
    cues: [
      ...timeline.chords.map(chord => cue('chords', chord, chord.velocity)),
      ...timeline.melody.map(note => cue('melody', note, melodyVelocity(note.velocity))),
      ...clicks,
    ],
  };
}
