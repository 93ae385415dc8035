import {createMemory} from '../memory.js';
import {describeChord} from '../theory/describe.js';
import {keyNumber} from '../theory/key.js';
import {MODE_NAMES, MODES} from '../theory/modes.js';
import {pitchClass} from '../theory/pitch.js';
import {chordNumber, QUALITIES, QUALITY_NAMES} from '../theory/qualities.js';

// The parallel major and minors lend their sevenths too; the other modes, triads alone.
const SEVENTH_LENDERS = ['ionian', 'aeolian', 'harmonicMinor'];

const chordsOf = (key, mode, stack) =>
  MODES[mode].degrees
    .filter(degree => degree[stack])
    .map(degree => ({root: pitchClass(key.tonic + degree.semitones), quality: degree[stack]}));

const isStable = chord => QUALITIES[chord.quality].hasPerfectFifth;

const entry = (key, chord, next) => ({...chord, ...describeChord(key, chord, next)});

// The chords of some modes on C, each once, by rising root.
function chordsOnC(modes, stack) {
  const chords = modes.flatMap(mode => chordsOf({tonic: 0}, mode, stack));
  const distinct = new Map(chords.map(chord => [chordNumber(chord), chord]));
  return [...distinct.values()].sort((a, b) => a.root - b.root);
}

const LENT_TRIADS = chordsOnC(MODE_NAMES, 'triad').filter(isStable);
const LENT_SEVENTHS = chordsOnC(SEVENTH_LENDERS, 'seventh');

function borrowedChords(key) {
  // Before itself, a chord resolves nowhere, so it reads as borrowed if it can.
  const borrowed = chords =>
    chords
      .map(({root, quality}) => ({root: pitchClass(key.tonic + root), quality}))
      .map(chord => entry(key, chord, chord))
      .filter(({tag}) => tag === 'borrowed');
  const sevenths = borrowed(LENT_SEVENTHS).filter(chord => chord.function !== 'T');
  return [...borrowed(LENT_TRIADS), ...sevenths];
}

function listGroups(key) {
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

const recall = createMemory(4);

// [{name, chords}], each chord a {root, quality} with its description (see describeChord).
// The result is shared, so it must not be changed.
export const paletteGroups = key => recall(keyNumber(key), () => listGroups(key));

export const chordsOnRoot = (key, root, next) =>
  QUALITY_NAMES.map(quality => entry(key, {root, quality}, next));
