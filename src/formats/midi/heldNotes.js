// A key is a channel and a pitch: channel * 128 + pitch.
const KEY_COUNT = 16 * 128;

export const STILL_HELD = -1;

// `struck[key]` has the key's notes in the track being read, and `released[key]` how many of them
// have ended. So notes that overlap on one key end in the order they began. `used` lists the keys
// that have notes. All tracks share one table, so that a tiny track costs little.
export const createHeldNotes = () => ({
  struck: new Array(KEY_COUNT).fill(null),
  released: new Int32Array(KEY_COUNT),
  used: [],
});

// With a note-off missing, pairing in order gives each later note its successor's end. A synth
// stops a key at the first note-off, so do that; with none to come, stop at the next strike.
function mendUnreleased(notes, releasedCount, lastBeat) {
  const releases = notes.slice(0, releasedCount).map(note => note.startBeat + note.durationBeats);
  let next = 0;
  notes.forEach((note, index) => {
    while (next < releasedCount && releases[next] <= note.startBeat + 1e-9) next++;
    const end = releases[next] ?? notes[index + 1]?.startBeat ?? lastBeat;
    note.durationBeats = end - note.startBeat;
  });
}

// Ends the notes that a track left held, and clears the table for the next track.
export function releaseAll({struck, released, used}, lastBeat) {
  for (const key of used) {
    if (released[key] < struck[key].length) mendUnreleased(struck[key], released[key], lastBeat);
    struck[key] = null;
    released[key] = 0;
  }
  used.length = 0;
}
