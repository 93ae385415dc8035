// A key is a channel and a pitch: channel * 128 + pitch.
const KEY_COUNT = 16 * 128;

export const OVERLAP = 'overlap';

// `onKey[key]` is the note that the key holds, null once it is released, or undefined if the track
// has not used it. Where it is OVERLAP, `overlaps` has the key's {notes, releasedCount}, which end
// in the order they began. All tracks share one table, and `used` lets a tiny one clear it cheaply.
export const createHeldNotes = () => ({
  onKey: new Array(KEY_COUNT).fill(undefined),
  overlaps: new Map(),
  used: [],
});

// Holds a note on a key that is new to the track, or is still down.
export function hold({onKey, overlaps, used}, key, note) {
  const held = onKey[key];
  if (held === undefined) used.push(key);
  else if (held === OVERLAP) overlaps.get(key).notes.push(note);
  else overlaps.set(key, {notes: [held, note], releasedCount: 0});
  onKey[key] = held === undefined ? note : OVERLAP;
}

export function releaseOldest({onKey, overlaps}, key, beat) {
  const overlap = overlaps.get(key);
  const note = overlap.notes[overlap.releasedCount++];
  note.durationBeats = beat - note.startBeat;
  if (overlap.releasedCount === overlap.notes.length) onKey[key] = null;
}

// With a note-off missing, pairing in order gives each later note its successor's end. A synth
// stops a key at the first note-off, so do that; with none to come, stop at the next strike.
function mendUnreleased({notes, releasedCount}, lastBeat) {
  const releases = notes.slice(0, releasedCount).map(note => note.startBeat + note.durationBeats);
  let next = 0;
  notes.forEach((note, index) => {
    while (next < releasedCount && releases[next] <= note.startBeat + 1e-9) next++;
    const end = releases[next] ?? notes[index + 1]?.startBeat ?? lastBeat;
    note.durationBeats = end - note.startBeat;
  });
}

// Ends the notes that a track left held, and clears the table for the next track.
export function releaseAll({onKey, overlaps, used}, lastBeat) {
  for (const key of used) {
    const held = onKey[key];
    if (held === OVERLAP) mendUnreleased(overlaps.get(key), lastBeat);
    else if (held) held.durationBeats = lastBeat - held.startBeat;
    onKey[key] = undefined;
  }
  used.length = 0;
}
