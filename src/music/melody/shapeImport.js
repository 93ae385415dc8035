import {BAR_RANGE, BEATS_PER_BAR, clamp, SIXTEENTH, TEMPO_RANGE} from '../limits.js';
import {prefersFlats, spellKey} from '../theory/key.js';
import {barsNeeded, endBeat} from '../time.js';
import {detectKey} from './detectKey.js';
import {endOfBars, layOutBars, placeEnd, placeStart} from './importedBars.js';
import {fitToGrid} from './register.js';
import {snapLine} from './snapLine.js';
import {topLine} from './topLine.js';

const GRID_BEATS = BAR_RANGE.max * BEATS_PER_BAR;

// Every key struck on every sixteenth. More than that is noise, and would only take time.
const MOST_NOTES = (128 * GRID_BEATS) / SIXTEENTH;

const isHeard = note => note.durationBeats > 0;

// The heard notes that start before `lastBeat`. A part made only of triggers, which have no
// length, keeps those.
function openingNotes(notes, entry, lastBeat) {
  const opening = notes.slice(entry, entry + MOST_NOTES).filter(note => note.startBeat < lastBeat);
  return opening.some(isHeard) ? opening.filter(isHeard) : opening;
}

// The file's own spelling holds where its signature is the key's, as with G♭ against F♯.
function spelledKey(key, signature) {
  const asInFile = {...key, spellFlats: signature?.fifths < 0};
  const isSignatureOfKey = spellKey(asInFile).fifths === signature?.fifths;
  return isSignatureOfKey ? asInFile : {...key, spellFlats: prefersFlats(key)};
}

// Turns one part of a file from readMusicFile into a melody for the grid:
// {melody, bars, tempo, key: {tonic, mode, spellFlats}, notices: ['trimmed' | 'meter']}
export function shapeImport(file, partIndex) {
  const part = file.parts[partIndex];
  const entry = Math.max(0, part.notes.findIndex(isHeard));
  const bars = layOutBars(part, part.notes[entry].startBeat);
  const lastBeat = endOfBars(bars);
  const line = topLine(openingNotes(part.notes, entry, lastBeat));
  const onGrid = line.map(note => ({
    ...note,
    start: placeStart(bars, note.start),
    end: placeEnd(bars, note.end),
  }));
  const melody = fitToGrid(snapLine(onGrid, GRID_BEATS));
  const barCount = barsNeeded(melody);

  const notices = [];
  const lastNote = part.notes.at(-1);
  const lastEnd = Math.max(endBeat(lastNote), line.at(-1).end);
  if (lastNote.startBeat >= lastBeat || lastEnd >= lastBeat + SIXTEENTH) notices.push('trimmed');
  if (bars.slice(0, barCount).some(bar => !bar.isCommonTime)) notices.push('meter');

  return {
    melody,
    bars: clamp(barCount, BAR_RANGE),
    tempo: file.tempo === null ? null : clamp(Math.round(file.tempo), TEMPO_RANGE),
    key: spelledKey(detectKey(melody, part.keySignature), part.keySignature),
    notices,
  };
}
