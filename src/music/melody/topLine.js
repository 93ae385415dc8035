import {BEATS_PER_BAR} from '../limits.js';
import {endBeat} from '../time.js';

// In beats: how far apart the notes of one played chord may start, and how long a finger may stay
// on the note before in legato.
const CHORD_SPREAD = 0.2;
const LEGATO_OVERLAP = 0.45;
const OCTAVE = 12;

const offBeat = beat => Math.abs(beat - Math.round(beat));

// A note on top is {pitch, velocity, start, end, exposedAt}. It is exposed when the last higher
// note ends. If that took a while, it must then stay on top for about as long to count.
const isMostlyCovered = (note, until) =>
  until - note.exposedAt < 0.6 * (note.exposedAt - note.start);

function isChordToneUnder(lower, note) {
  const lead = note.start - lower.start;
  return lead < CHORD_SPREAD && lower.end - note.start >= lead;
}

// Whether a note that starts under a higher one follows it in the tune, played legato.
function followsLegato(previous, note) {
  const overlap = note.exposedAt - note.start;
  return (
    overlap < LEGATO_OVERLAP &&
    overlap < note.start - previous.start &&
    !isMostlyCovered(note, note.end)
  );
}

// Adds a note to the line, in place of lower ones that turn out to be its accompaniment.
function rise(line, note) {
  let chordStart = note.start;
  while (line.length > 0) {
    const lower = line.at(-1);
    if (lower.pitch > note.pitch) break;
    const isChordTone = isChordToneUnder(lower, note);
    if (!isChordTone && !isMostlyCovered(lower, note.start)) break;
    line.pop();
    if (lower.pitch === note.pitch) note.end = Math.max(note.end, lower.end);
    else note.under = Math.max(note.under, lower.pitch);
    // A rolled chord belongs on the beat, whichever of its notes falls there.
    if (isChordTone && offBeat(lower.start) < offBeat(chordStart)) chordStart = lower.start;
  }
  if (note.start - chordStart < 2 * CHORD_SPREAD) note.start = chordStart;
  line.push(note);
}

// Each note that starts on top. `under` is the highest pitch that starts beneath it, or -1.
function skyline(notes) {
  const coveredUntil = new Float64Array(128).fill(-Infinity);
  const line = [];
  for (const source of notes) {
    const {pitch, velocity, startBeat: start} = source;
    const end = endBeat(source);
    const exposedAt = Math.max(start, coveredUntil[pitch]);
    const note = {pitch, velocity, start, end, exposedAt, under: -1};
    const previous = line.at(-1);
    if (exposedAt === start || followsLegato(previous, note)) rise(line, note);
    else previous.under = Math.max(previous.under, pitch);
    for (let lower = pitch - 1; lower >= 0 && coveredUntil[lower] < end; lower--) {
      coveredUntil[lower] = end;
    }
  }
  return line;
}

// While the tune takes a breath, the left hand is on top. It is told by lying more than an octave
// below the tune, nearer to what sounded under the tune, with the tune back within a bar.
function withoutLeftHand(line) {
  const tune = [];
  let next = 0;
  line.forEach((note, index) => {
    const last = tune.at(-1);
    const drop = last ? last.pitch - note.pitch : 0;
    if (drop > OCTAVE && last.under >= 0 && Math.abs(note.pitch - last.under) < drop) {
      const isInBreath = later => later.start <= last.end + BEATS_PER_BAR;
      next = Math.max(next, index + 1);
      while (line[next] && isInBreath(line[next]) && last.pitch - line[next].pitch > OCTAVE) next++;
      if (isInBreath(line[next] ?? line.at(-1))) return;
    }
    tune.push(note);
  });
  return tune;
}

// Reduces notes, in order of start, to the tune on top: [{pitch, velocity, start, end}] in beats.
// A note may still overlap the next.
export const topLine = notes => withoutLeftHand(skyline(notes));
