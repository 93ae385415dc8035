import {BEATS_PER_BAR} from '../../music/limits.js';
import {byStart} from '../../music/time.js';

const DEFAULT_TEMPO = 120;
const NO_METER = {startBeat: 0, barBeats: BEATS_PER_BAR, beats: null, beatType: null};

export const inTimeOrder = (tracks, list) => tracks.flatMap(track => track[list]).sort(byStart);

// The last of these events that starts at or before the beat.
export function inForceAt(events, beat) {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (events[middle].startBeat <= beat) low = middle + 1;
    else high = middle;
  }
  return events[low - 1];
}

// Tracks timed in SMPTE frames are read in seconds. This moves them to beats, by their tempos.
export function* convertSecondsToBeats(tracks) {
  const clock = [{startBeat: 0, beatsBefore: 0, tempo: DEFAULT_TEMPO}];
  const toBeats = (seconds, from = inForceAt(clock, seconds)) =>
    from.beatsBefore + ((seconds - from.startBeat) * from.tempo) / 60;
  for (const {startBeat, tempo} of inTimeOrder(tracks, 'tempos')) {
    clock.push({startBeat, beatsBefore: toBeats(startBeat, clock.at(-1)), tempo});
  }
  let converted = 0;
  for (const {voices, tempos, meters, keys} of tracks) {
    for (const events of [...voices, tempos, meters, keys]) {
      for (const event of events ?? []) {
        const seconds = event.startBeat;
        event.startBeat = toBeats(seconds);
        if (event.durationBeats) {
          event.durationBeats = toBeats(seconds + event.durationBeats) - event.startBeat;
        }
        if (++converted % 2048 === 0) yield 1;
      }
    }
  }
}

// Notation programs write a pickup as one short bar in a meter of its own. A first bar of several
// beats counts only if the next meter then holds, as it does not in music of changing meters.
function findPickup([first, second, third]) {
  if (!second || second.startBeat > first.barBeats || second.startBeat >= second.barBeats) return 0;
  const secondHolds = !third || third.startBeat - second.startBeat > second.barBeats;
  return first.beats === 1 || secondHolds ? second.startBeat : 0;
}

// The {meters, pickupBeats} that these tracks state between them.
export function readBars(tracks) {
  const meters = [NO_METER];
  for (const meter of inTimeOrder(tracks, 'meters')) {
    if (meters.at(-1).startBeat === meter.startBeat) meters.pop();
    const last = meters.at(-1);
    const isRestated =
      last?.beats === meter.beats &&
      last.beatType === meter.beatType &&
      (meter.startBeat - last.startBeat) % last.barBeats === 0;
    if (!isRestated) meters.push(meter);
  }
  return {meters, pickupBeats: findPickup(meters)};
}
