// Runs in the browser: the app's player, scheduler and samples on an OfflineAudioContext, and the
// measurements made of the result.
import {SAMPLE_RATE} from '~/assets/samples/samples';
import {createPlayer} from '~/services/audio/createPlayer';
import {createScheduler} from '~/services/audio/scheduler';
import {buildScore} from '~/services/audio/score';

export {playableTimeline} from '../support/recordingPlayer';

const TICK = 0.1;
const frames = seconds => Math.round(seconds * SAMPLE_RATE);
const part = (wave, from, to) => wave.subarray(frames(from), frames(to));

export const range = (from, to, step = 1) =>
  Array.from({length: Math.floor((to - from) / step) + 1}, (_, index) => from + index * step);

// `script(player)` starts the sound, and may return a function to call at each tick.
export async function render(seconds, script) {
  const context = new OfflineAudioContext(1, frames(seconds), SAMPLE_RATE);
  const sources = {made: 0, alive: 0, mostAlive: 0};
  window.AudioContext = class {
    state = 'running';
    destination = context.destination;
    get currentTime() {
      return context.currentTime;
    }
    suspend = async () => {};
    createGain = () => context.createGain();
    createBufferSource() {
      const source = context.createBufferSource();
      sources.made++;
      sources.mostAlive = Math.max(sources.mostAlive, ++sources.alive);
      source.disconnect = () => {
        sources.alive--;
        AudioNode.prototype.disconnect.call(source);
      };
      return source;
    }
  };
  const player = createPlayer();
  await player.preload();
  await player.prepare('piano');
  const tick = script(player);
  for (const time of tick ? range(TICK, seconds - TICK, TICK) : []) {
    context.suspend(time).then(() => {
      tick(context.currentTime);
      context.resume();
    });
  }
  const wave = (await context.startRendering()).getChannelData(0);
  return {wave, sources};
}

// `atTick(now, {change, stop, player})` can edit or interrupt. `origin` is the first beat's time.
export async function perform(seconds, timeline, options, atTick) {
  let origin;
  const rendered = await render(seconds, player => {
    const play = (...args) => ((origin ??= args[3]), player.play(...args));
    const scheduler = createScheduler({play}, buildScore(timeline, options), 0);
    let isStopped = false;
    const controls = {
      player,
      change: edited => scheduler.change(buildScore(edited, options), player.now()),
      stop: () => ((isStopped = true), scheduler.stop()),
    };
    scheduler.advance(0);
    return now => {
      atTick?.(now, controls);
      if (!isStopped) scheduler.advance(now);
    };
  });
  return {...rendered, origin};
}

export const peak = wave => wave.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

export function decibels(wave, from, to) {
  const span = part(wave, from, to);
  return 10 * Math.log10(span.reduce((sum, value) => sum + value * value, 1e-20) / span.length);
}

// When the wave first passes `level` after `from`.
export const onset = (wave, from, level) =>
  (frames(from) + wave.subarray(frames(from)).findIndex(value => Math.abs(value) > level)) /
  SAMPLE_RATE;

// How far the first two partials lie from the note, and their share of the whole sound's power.
export function tuning(wave, from, to, note) {
  const span = part(wave, from, to);
  const windowed = span.map((value, at) => value * Math.sin((Math.PI * at) / span.length));
  const powerAt = hertz => {
    const turn = 2 * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
    let last = 0;
    let before = 0;
    for (let at = 0; at < windowed.length; at++) {
      const next = windowed[at] + turn * last - before;
      before = last;
      last = next;
    }
    return last * last + before * before - turn * last * before;
  };
  const hertz = 440 * 2 ** ((note - 69) / 12);
  let [total, moment] = [0, 0];
  for (const cents of range(-150, 150, 0.5)) {
    const tried = hertz * 2 ** (cents / 1200);
    const power = powerAt(tried) + 2 * powerAt(2 * tried);
    total += power;
    moment += power * cents;
  }
  const stepInBins = (hertz * (2 ** (0.5 / 1200) - 1) * span.length) / SAMPLE_RATE;
  const whole = windowed.reduce((sum, value) => sum + value * value, 0) * span.length;
  return {cents: moment / total, share: (2 * total * stepInBins) / whole};
}

// A click is a sudden burst of treble. This gives the worst 10 ms after `from`, as a multiple of
// the treble in the 300 ms before it.
export function worstBurst(wave, from) {
  const treble = wave.map((value, at) =>
    at < 3 ? 0 : value - 3 * wave[at - 1] + 3 * wave[at - 2] - wave[at - 3],
  );
  const blocks = range(0, wave.length / SAMPLE_RATE - 0.02, 0.01).map(time =>
    peak(part(treble, time, time + 0.01)),
  );
  const inaudible = 3e-4;
  const ratios = range(Math.round(from * 100), blocks.length - 1).map(
    at => blocks[at] / Math.max(inaudible, ...blocks.slice(Math.max(0, at - 30), at)),
  );
  return Math.max(...ratios);
}
