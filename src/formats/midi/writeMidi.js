import {BEATS_PER_BAR} from '../../music/limits.js';
import {chordSymbol} from '../../music/theory/describe.js';
import {MODES} from '../../music/theory/modes.js';
import {buildTimeline} from '../../music/timeline.js';
import {cleanText} from '../cleanText.js';
import {
  bigEndian,
  chunk,
  metaMessage,
  noteMessages,
  textMessage,
  TICKS_PER_BEAT,
  trackChunk,
} from './writeMidiTrack.js';

const FILE_TYPE = 1;
const TEXT = 0x01;
const TRACK_NAME = 0x03;
const MARKER = 0x06;
const TEMPO = 0x51;
const METER = 0x58;
const KEY_SIGNATURE = 0x59;
const MICROSECONDS_PER_MINUTE = 60_000_000;
// The beat as a power of two, MIDI clocks in a click, and 32nd notes in a beat.
const QUARTER_NOTE_BEAT = [2, 24, 8];
const CHORD_CHANNEL = 0;
const MELODY_CHANNEL = 1;

// MIDI knows only major and minor keys, so a mode goes by its tonic chord.
const minorFlag = mode => (MODES[mode].degrees[0].triad === 'min' ? 1 : 0);

const chordTrack = (title, {tempo, fifths, mode, chords}) => [
  textMessage(TRACK_NAME, 'Chords'),
  textMessage(TEXT, title),
  metaMessage(TEMPO, bigEndian(Math.round(MICROSECONDS_PER_MINUTE / tempo), 3)),
  metaMessage(METER, [BEATS_PER_BAR, ...QUARTER_NOTE_BEAT]),
  metaMessage(KEY_SIGNATURE, [fifths & 0xff, minorFlag(mode)]),
  ...chords.map(chord =>
    textMessage(MARKER, chordSymbol(chord.spelling, 'ascii'), chord.startBeat),
  ),
  ...noteMessages(chords, CHORD_CHANNEL),
];

const melodyTrack = melody => [
  textMessage(TRACK_NAME, 'Melody'),
  ...noteMessages(melody, MELODY_CHANNEL),
];

// A type 1 file: the chords, and a second track if there is a melody to include.
export function writeMidi(project, {includeMelody = true} = {}) {
  const timeline = buildTimeline(project);
  const tracks = [chordTrack(cleanText(project.name), timeline)];
  if (includeMelody && timeline.melody.length > 0) tracks.push(melodyTrack(timeline.melody));

  const header = [FILE_TYPE, tracks.length, TICKS_PER_BEAT].flatMap(value => bigEndian(value, 2));
  const chunks = tracks.map(messages => trackChunk(messages, timeline.totalBeats));
  return new Uint8Array(chunk('MThd', header).concat(...chunks));
}
