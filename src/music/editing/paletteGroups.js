import {describeChord} from '../theory/describe.js';
import {MODE_NAMES, MODES} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {isSameChord, QUALITIES, QUALITY_NAMES} from '../theory/qualities.js';

// The parallel major and minors lend their sevenths too; the other modes, triads alone.
const SEVENTH_LENDERS = ['ionian', 'aeolian', 'harmonicMinor'];

const chordsOf = (key, mode, stack) =>
  MODES[mode].degrees
    .filter(degree => degree[stack])
    .map(degree => ({root: pitchClass(key.tonic + degree.semitones), quality: degree[stack]}));

const isStable = chord => QUALITIES[chord.quality].hasPerfectFifth;

const entry = (key, chord, next) => ({...chord, ...describeChord(key, chord, next)});

function borrowedChords(key) {
  const fromTonic = (a, b) => pitchClass(a.root - key.tonic) - pitchClass(b.root - key.tonic);
  const triads = MODE_NAMES.flatMap(mode => chordsOf(key, mode, 'triad')).filter(isStable);
  const sevenths = SEVENTH_LENDERS.flatMap(mode => chordsOf(key, mode, 'seventh'));
  // Before itself, a chord resolves nowhere, so it reads as borrowed if it can.
  const borrowed = chords =>
    chords
      .filter((chord, index) => chords.findIndex(other => isSameChord(other, chord)) === index)
      .map(chord => entry(key, chord, chord))
      .filter(({tag}) => tag === 'borrowed')
      .sort(fromTonic);
  return [...borrowed(triads), ...borrowed(sevenths).filter(chord => chord.function !== 'T')];
}

// [{name, chords}], each chord a {root, quality} with its description (see describeChord).
export function paletteGroups(key) {
  const triads = chordsOf(key, key.mode, 'triad');
  const dominantsAbove = (semitones, tag) =>
    triads
      .filter(isStable)
      .map(target => entry(key, {root: pitchClass(target.root + semitones), quality: '7'}, target))
      .filter(chord => chord.tag === tag);
  return [
    {name: 'diatonic', chords: triads.map(chord => entry(key, chord))},
    {name: 'sevenths', chords: chordsOf(key, key.mode, 'seventh').map(chord => entry(key, chord))},
    {name: 'secondaryDominants', chords: dominantsAbove(7, 'secondaryDominant')},
    {name: 'borrowed', chords: borrowedChords(key)},
    {name: 'tritoneSubs', chords: dominantsAbove(1, 'tritoneSub')},
  ];
}

export const chordsOnRoot = (key, root, next) =>
  QUALITY_NAMES.map(quality => entry(key, {root, quality}, next));
