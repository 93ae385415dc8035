import {BEATS_PER_BAR} from '../../music/limits.js';
import {meterBeats} from '../../music/melody/importedBars.js';

// Writers round the lengths of tuplets, so times that should be equal can be a little apart.
const TIE_STEPS_PER_BEAT = 48;
const BAR_TOLERANCE = 1 / 16;
const MOST_UNISON_VOICES = 4;

// One part while it is being read. `position` and `barLength` count beats from `barStart`.
// `written` has the bar's notes in file order, each as {note, voice, tiedFrom, tiedTo}.
export const createPart = () => ({
  name: null,
  isOnDrumChannel: false,
  hasDrumClef: false,
  divisions: null,
  transposition: 0,
  staffTranspositions: null,
  meter: null,
  writtenKey: null,
  keySignature: null,
  barCount: 0,
  barStart: 0,
  barLength: 0,
  position: 0,
  isImplicitBar: false,
  startsImplicit: false,
  written: [],
  openTies: null,
  notes: [],
  meters: [],
});

export function moveBy(part, beats) {
  const position = part.position + beats;
  part.position = position > 0 ? position : 0;
  if (position > part.barLength) part.barLength = position;
}

export function stretchBar(part, factor) {
  part.position *= factor;
  part.barLength *= factor;
  for (const {note} of part.written) {
    note.startBeat = part.barStart + (note.startBeat - part.barStart) * factor;
    note.durationBeats *= factor;
  }
}

const tieKey = (pitch, beat) => Math.round(beat * TIE_STEPS_PER_BEAT) * 128 + pitch;

// The note that ends where this one starts and is tied on, from the same voice if there is one.
function takeTiedNote({openTies}, {note, voice}) {
  const key = tieKey(note.pitch, note.startBeat);
  const waiting = openTies?.get(key);
  if (!waiting) return undefined;
  const recent = waiting.slice(-MOST_UNISON_VOICES);
  const choice = Math.max(0, recent.map(tie => tie.voice).indexOf(voice));
  const [tie] = waiting.splice(choice - recent.length, 1);
  if (waiting.length === 0) openTies.delete(key);
  return tie.note;
}

function addNote(part, written) {
  const {note, voice} = written;
  const earlier = written.tiedFrom ? takeTiedNote(part, written) : undefined;
  const end = note.startBeat + note.durationBeats;
  if (earlier) earlier.durationBeats = end - earlier.startBeat;
  else part.notes.push(note);
  if (!written.tiedTo) return;
  const key = tieKey(note.pitch, end);
  part.openTies ??= new Map();
  if (!part.openTies.has(key)) part.openTies.set(key, []);
  part.openTies.get(key).push({note: earlier ?? note, voice});
}

const isShort = meter => meter.beats !== null && meter.barBeats < meterBeats(meter) - BAR_TOLERANCE;

// A repeat sign or a line break can cut one bar into two short ones.
function completesLastBar({meters, barStart, barCount}, bar) {
  const last = meters.at(-1);
  return (
    barCount > 1 &&
    isShort(last) &&
    isShort(bar) &&
    Math.abs(barStart - last.startBeat + bar.barBeats - meterBeats(bar)) < BAR_TOLERANCE
  );
}

function addBar(part, barBeats) {
  const {beats = null, beatType = null} = part.meter ?? {};
  const bar = {startBeat: part.barStart, barBeats, beats, beatType};
  const last = part.meters.at(-1);
  const isSameMeter = last?.beats === beats && last.beatType === beatType;
  if (isSameMeter && completesLastBar(part, bar))
    last.barBeats = bar.startBeat + barBeats - last.startBeat;
  else if (!isSameMeter || Math.abs(last.barBeats - barBeats) > 1e-9) part.meters.push(bar);
}

// A bar lasts as long as its content, and an empty one as long as its meter.
export function closeBar(part) {
  part.written.sort((a, b) => a.note.startBeat - b.note.startBeat);
  for (const written of part.written) addNote(part, written);
  const barBeats = part.barLength || (part.meter ? meterBeats(part.meter) : BEATS_PER_BAR);
  addBar(part, barBeats);
  if (part.barCount++ === 0) part.startsImplicit = part.isImplicitBar;
  part.barStart += barBeats;
  part.position = part.barLength = part.written.length = 0;
}

// A first bar that falls short of its meter, or of the next bar if it has no real meter of its own.
function findPickup({meters: [first, second], startsImplicit}) {
  if (!second) return startsImplicit && isShort(first) ? first.barBeats : 0;
  if (second.startBeat > first.barBeats + BAR_TOLERANCE) return 0;
  const hasNoRealMeter = startsImplicit || first.beats === null || first.beats === 1;
  const isShorterThanNext = first.barBeats < second.barBeats - BAR_TOLERANCE;
  return isShort(first) || (hasNoRealMeter && isShorterThanNext) ? first.barBeats : 0;
}

export function finishPart(part) {
  const {name, notes, meters, keySignature} = part;
  return {name, notes, meters, pickupBeats: findPickup(part), keySignature};
}
