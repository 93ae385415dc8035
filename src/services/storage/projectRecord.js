import {
  BAR_RANGE,
  BEATS_PER_BAR,
  CHORD_BEATS_RANGE,
  DIAL_RANGE,
  MAX_CHORDS,
  SIXTEENTH,
  TEMPO_RANGE,
  VELOCITY_RANGE,
  VOICINGS,
} from '~/music/limits';
import {MODE_NAMES} from '~/music/theory/modes';
import {QUALITY_NAMES} from '~/music/theory/qualities';
import {
  FORMAT_VERSION,
  isBoolean,
  isDate,
  isText,
  listOf,
  oneOf,
  orAbsent,
  parseRecord,
  shaped,
  within,
} from './checks';

const MELODY_BEATS = BAR_RANGE.max * BEATS_PER_BAR;
const isPitchClass = within({min: 0, max: 11});
const isMidiNote = within({min: 0, max: 127});

const isChord = shaped({
  id: isText,
  root: isPitchClass,
  quality: oneOf(QUALITY_NAMES),
  bass: orAbsent(isPitchClass),
  durationBeats: within(CHORD_BEATS_RANGE),
  romanNumeral: isText,
  function: oneOf(['T', 'S', 'D', 'other']),
  tag: orAbsent(isText),
  warning: orAbsent(isBoolean),
  voicedNotes: listOf(isMidiNote, {min: 2, max: 12}),
});

const isNote = shaped({
  id: isText,
  pitch: isMidiNote,
  startBeat: within({min: 0, max: MELODY_BEATS, step: SIXTEENTH}),
  durationBeats: within({min: SIXTEENTH, max: MELODY_BEATS, step: SIXTEENTH}),
  velocity: within(VELOCITY_RANGE),
});

// The fields that a Library row shows too.
export const HEADING_CHECKS = {
  name: isText,
  tonic: isPitchClass,
  spellFlats: isBoolean,
  mode: oneOf(MODE_NAMES),
  kind: oneOf(['progression', 'harmonization']),
  updatedAt: isDate,
};

export const FIELD_CHECKS = {
  ...HEADING_CHECKS,
  createdAt: isDate,
  tempo: within(TEMPO_RANGE),
  voicing: oneOf(VOICINGS),
  brightness: within(DIAL_RANGE),
  tension: within(DIAL_RANGE),
  chordsPerBar: oneOf([1, 2]),
  bars: within(BAR_RANGE),
};

const isProject = shaped({
  ...FIELD_CHECKS,
  chords: listOf(isChord, {max: MAX_CHORDS}),
  melody: listOf(isNote, {max: MELODY_BEATS / SIXTEENTH}),
});

// What follows from an event's place in the record is left out. JSON skips `undefined`.
export function encodeProject(project) {
  // A bug elsewhere must show as a failed save, not replace a good record with an unreadable one.
  if (!isProject(project)) throw new Error(`Project ${project.id} could not be read back`);
  return JSON.stringify({
    version: FORMAT_VERSION,
    ...project,
    chords: project.chords.map(chord => ({
      ...chord,
      projectId: undefined,
      index: undefined,
      startBeat: undefined,
    })),
    melody: project.melody.map(note => ({...note, projectId: undefined})),
  });
}

// Gives a reading: {id, text} with either `project` or `problem`: 'missing' | 'damaged' | 'newer'.
// An unreadable one has its `name`, if that much can be made out.
export function decodeProject(id, text) {
  if (text === null) return {id, text, problem: 'missing'};
  const {version, ...record} = parseRecord(text);
  if (version !== FORMAT_VERSION || !isProject(record)) {
    const problem = Number.isInteger(version) && version > FORMAT_VERSION ? 'newer' : 'damaged';
    return {id, text, problem, name: isText(record.name) ? record.name : undefined};
  }

  let startBeat = 0;
  const chords = record.chords.map((chord, index) => {
    const placed = {...chord, projectId: id, index, startBeat};
    startBeat += chord.durationBeats;
    return placed;
  });
  const melody = record.melody.map(note => ({...note, projectId: id}));
  return {id, text, project: {...record, id, chords, melody}};
}
