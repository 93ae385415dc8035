import {endBeat, soundsAt} from '~/music/time';
import {LEAD} from './timing';

// Seconds of music handed to the audio thread in advance: JavaScript can stall this long unheard.
const LOOKAHEAD = 1;
// Time to build the first chord before it is due.
const START_DELAY = 2 * LEAD;

// Plays a score (see buildScore) from its top. It reads no clock: `now` is the audio time.
// A `position` counts beats and keeps growing as the loop comes round; a `beat` is within the score.
export function createScheduler(player, firstScore, startedAt) {
  let score = firstScore;
  // Times are worked out from here and never added up, so the loop cannot drift.
  let anchor = {time: startedAt + START_DELAY, position: 0};
  let scheduledTo = 0;
  // Handed to the player and not yet over: {lane, position, endTime, voice}.
  let booked = [];

  const timeOf = position => anchor.time + (position - anchor.position) * score.secondsPerBeat;
  const positionAt = time =>
    anchor.position + Math.max(0, time - anchor.time) / score.secondsPerBeat;
  const beatOf = position =>
    score.loop && position > 0 ? position % score.beats : Math.min(position, score.beats);
  const cueIndexAt = (lane, beat) =>
    score.cues.findIndex(cue => cue.lane === lane && soundsAt(cue, beat));

  function book({lane, notes, sound, velocity, durationBeats}, position, now) {
    const endTime = timeOf(position + durationBeats);
    let start = timeOf(position);
    // After a long stall, join the notes that should still be sounding and let the others go.
    if (start < now) {
      start = now + LEAD;
      if (lane === 'metronome' || endTime < start + LEAD) return;
    }
    const voice = player.play(notes, endTime - start, sound, start, velocity);
    booked.push({lane, position, endTime, voice});
  }

  // Books the window from where the last one ended to LOOKAHEAD from now.
  function advance(now) {
    booked = booked.filter(({endTime}) => endTime > now);
    if (score.beats === 0) return;
    const [from, to] = [scheduledTo, positionAt(now + LOOKAHEAD)];
    const passOf = position => (score.loop ? Math.max(0, Math.floor(position / score.beats)) : 0);
    for (let pass = passOf(Math.max(from, positionAt(now))); pass <= passOf(to); pass++) {
      for (const cue of score.cues) {
        const position = pass * score.beats + cue.startBeat;
        if (from <= position && position < to) book(cue, position, now);
      }
    }
    scheduledTo = to;
  }

  // A sounding note is not struck again. It lasts as long as whatever now stands in its place.
  function refit(held) {
    const cue = score.cues[cueIndexAt(held.lane, anchor.position)];
    const isUnderway = cue && cue.startBeat < anchor.position;
    const endTime = isUnderway ? timeOf(endBeat(cue)) : anchor.time;
    held.voice.releaseAt(endTime);
    return {...held, position: -Infinity, endTime};
  }

  // Swaps in an edited score at the playhead, taking back what was booked beyond it.
  function change(nextScore, now) {
    const time = Math.max(now + LEAD, anchor.time);
    if (timeOf(scheduledTo) < time) advance(now);
    const position = positionAt(time);
    let beat = beatOf(position);
    score = nextScore;
    // With the playhead left beyond the end, a loop starts again on the next beat.
    if (score.loop && beat >= score.beats) beat -= Math.ceil(beat);
    anchor = {time, position: beat};
    scheduledTo = beat;
    for (const entry of booked) if (entry.position >= position) entry.voice.releaseAt(0);
    booked = booked.filter(entry => entry.position < position && entry.endTime > time).map(refit);
    advance(now);
  }

  function stop() {
    for (const {voice} of booked) voice.stop();
    booked = [];
  }

  return {
    advance,
    change,
    stop,
    chordIndexAt: now => cueIndexAt('chords', beatOf(positionAt(now))),
    isOver: now => score.beats === 0 || (!score.loop && positionAt(now) >= score.beats),
  };
}
