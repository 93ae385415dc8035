import {findMidiData} from './midi/findMidiData.js';
import {readMidi} from './midi/readMidi.js';
import {readMusicXml} from './musicxml/readMusicXml.js';
import {isZip, unpackScore} from './musicxml/unpackScore.js';
import {asStretch} from './reading.js';
import {MAX_FILE_BYTES, Refusal} from './refusal.js';

const UNPACKING_SHARE = 0.7;

function* readByContent(bytes) {
  if (isZip(bytes)) {
    const score = yield* asStretch(unpackScore(bytes), 0, UNPACKING_SHARE);
    return yield* asStretch(readMusicXml(score), UNPACKING_SHARE, 1);
  }
  const midi = findMidiData(bytes);
  return yield* midi ? readMidi(midi) : readMusicXml(bytes);
}

// readMusicFile as a generator that yields its progress, from 0 to 1, every few milliseconds.
export function* readMusicFileInSteps(bytes) {
  if (bytes.length > MAX_FILE_BYTES) throw new Refusal('tooLarge', 'The file is over 5 MB');
  const file = yield* readByContent(bytes);
  if (file.parts.length === 0) throw new Refusal('noNotes', 'The file has no pitched notes');
  return file;
}

// Reads MIDI or MusicXML as it is written, or throws a Refusal. A beat is a quarter note.
//   the file   {parts, tempo, keySignature}: the first tempo and signature stated, or null
//   a part     {name, notes, meters, pickupBeats, keySignature}: the signature as the part sounds
//   a note     {pitch, startBeat, durationBeats, velocity}, in order of startBeat
//   a meter    {startBeat, barBeats, beats, beatType}: bars of `barBeats` run from startBeat to
//              the next meter. `beats` and `beatType` are null where the file states none.
//   a signature  {fifths, mode}, where mode is 'major', 'minor', a church mode or null
export function readMusicFile(bytes) {
  const steps = readMusicFileInSteps(bytes);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
