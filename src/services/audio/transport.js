import {createScheduler} from './scheduler';
import {buildScore} from './score';

const TICK_MS = 25;
// A clock that stands still for two seconds has lost its output.
const FROZEN_TICKS = 2000 / TICK_MS;

export const STOPPED = {isPlaying: false, soundingIndex: null};

// Runs the scheduler against the player's clock. A piece is {timeline, sound, loop, metronome}.
// `onChange` hears {isPlaying, soundingIndex}, and only when one of them changes.
export function createTransport(player, {onChange, onWorking, onFailure}) {
  let status = STOPPED;
  let scheduler = null;
  let timer = null;
  let latestRequest = 0;
  let clock = {time: null, stillFor: 0};

  function report(isPlaying, soundingIndex) {
    if (isPlaying === status.isPlaying && soundingIndex === status.soundingIndex) return;
    status = {isPlaying, soundingIndex};
    onChange(status);
  }

  function silence() {
    clearInterval(timer);
    scheduler?.stop();
    scheduler = null;
  }

  function stop() {
    latestRequest++;
    silence();
    report(false, null);
  }

  function fail(error) {
    stop();
    onFailure(error);
  }

  function watchClock(now) {
    if (clock.time !== null && now > clock.time) onWorking();
    clock = {time: now, stillFor: now === clock.time ? clock.stillFor + 1 : 0};
    if (clock.stillFor < FROZEN_TICKS) return;
    player.reset();
    throw new Error('The audio clock has stopped.');
  }

  function tick() {
    try {
      const now = player.now();
      watchClock(now);
      if (scheduler.isOver(now)) return stop();
      scheduler.advance(now);
      const index = scheduler.chordIndexAt(now);
      report(true, index < 0 ? null : index);
    } catch (error) {
      fail(error);
    }
  }

  // Starts the piece, or carries on with it from the playhead if one is playing.
  async function play({timeline, ...options}) {
    if (!timeline?.totalBeats) return stop();
    const request = ++latestRequest;
    report(true, status.soundingIndex);
    try {
      await player.prepare(options.sound);
      if (request !== latestRequest) return;
      const score = buildScore(timeline, options);
      if (scheduler) return scheduler.change(score, player.now());
      scheduler = createScheduler(player, score, player.now());
      clock = {time: null, stillFor: 0};
      timer = setInterval(tick, TICK_MS);
      // The first tick marks the first chord, so the Play button does not wait for the page to turn.
      scheduler.advance(player.now());
    } catch (error) {
      if (request === latestRequest) fail(error);
    }
  }

  function update(piece, {fromTop = false} = {}) {
    if (!status.isPlaying) return;
    if (fromTop) silence();
    play(piece);
  }

  return {toggle: piece => (status.isPlaying ? stop() : play(piece)), update, stop};
}
