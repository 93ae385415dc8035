import fc from 'fast-check';
import {Note} from 'tonal';
import {chordSymbol, describeChord} from './describe.js';
import {prefersFlats, spellKey} from './key.js';
import {MODE_NAMES} from './modes.js';
import {PITCH_CLASSES} from './pitch.js';
import {chordPitchClasses, QUALITY_NAMES} from './qualities.js';

const keyOf = (name, mode = 'ionian') => ({
  tonic: Note.chroma(name),
  spellFlats: name.endsWith('b'),
  mode,
});
function chordOf(text) {
  const [root, quality = 'maj', bass] = text.split(' ');
  return {root: Note.chroma(root), quality, bass: bass ? Note.chroma(bass) : null};
}
const read = (key, chord, next) => describeChord(key, chordOf(chord), next && chordOf(next));

test.each([
  [keyOf('C'), 'A maj7', 'A C# E G#'],
  [keyOf('C'), 'C m7', 'C Eb G Bb'],
  [keyOf('D'), 'A#', 'Bb D F'],
  [keyOf('Gb'), 'B', 'Cb Eb Gb'],
  [keyOf('G#', 'harmonicMinor'), 'D#', 'D# F## A#'],
  [keyOf('C'), 'Db dim7', 'C# E G Bb'],
  [keyOf('C'), 'B 7', 'B D# F# A'],
])('spells by key and role: %j %s', (key, chord, tones) => {
  expect(read(key, chord).spelling.tones.join(' ')).toBe(tones);
});

test('a root that would need a double flat takes its twin and keeps its numeral', () => {
  const {spelling, romanNumeral} = read(keyOf('Db'), 'A 7', 'Ab 7');
  expect([chordSymbol(spelling), romanNumeral]).toEqual(['A7', 'subV7/V']);
});

test.each([
  ['ionian', 'A 7', 'D min', 'V7/ii D secondaryDominant'],
  ['ionian', 'A 7', 'G', 'V7/ii D secondaryDominant'],
  ['ionian', 'D 7', undefined, 'V7/V D secondaryDominant'],
  ['ionian', 'D 7', 'F', 'II7 S borrowed'],
  ['ionian', 'Db 7', 'C', 'subV7 D tritoneSub'],
  ['ionian', 'Bb 7', 'C', '♭VII7 D borrowed'],
  ['ionian', 'F min', 'C', 'iv S borrowed'],
  ['ionian', 'B m7b5', 'C', 'viiø7 D seventh'],
  ['ionian', 'C maj E', 'F', 'I/3 T diatonic'],
  ['ionian', 'Gb', 'C', '♭V other chromatic'],
  ['aeolian', 'G 7', 'C min', 'V7 D borrowed'],
  ['aeolian', 'D dim', 'G', 'ii° S diatonic'],
  ['lydian', 'D', 'G', 'II S diatonic'],
  ['harmonicMinor', 'Eb aug', 'Ab', '♭III+ T diatonic'],
])('in C %s, %s before %s is %s', (mode, chord, next, expected) => {
  const role = read(keyOf('C', mode), chord, next);
  expect(`${role.romanNumeral} ${role.function} ${role.tag}`).toBe(expected);
});

test('in C minor, the major triads on A♭, A, B♭ and B get four numerals', () => {
  const numerals = ['Ab', 'A', 'Bb', 'B'].map(
    root => read(keyOf('C', 'aeolian'), root).romanNumeral,
  );
  expect(numerals).toEqual(['♭VI', 'VI', '♭VII', 'VII']);
});

test.each(MODE_NAMES)('two different chords never share a numeral in %s', mode => {
  const chords = PITCH_CLASSES.flatMap(root => QUALITY_NAMES.map(quality => ({root, quality})));
  const nexts = [undefined, ...chords.filter(({quality}) => ['maj', 'min'].includes(quality))];
  const owners = new Map();
  const shared = [];
  for (const chord of chords) {
    for (const next of nexts) {
      const {romanNumeral} = describeChord(keyOf('C', mode), chord, next);
      if ((owners.get(romanNumeral) ?? chord) !== chord) shared.push(romanNumeral);
      owners.set(romanNumeral, chord);
    }
  }
  expect(shared).toEqual([]);
});

test('every spelling sounds as its chord and can be written down', () => {
  const pitch = fc.integer({min: 0, max: 11});
  const key = fc.record({
    tonic: pitch,
    spellFlats: fc.boolean(),
    mode: fc.constantFrom(...MODE_NAMES),
  });
  const chord = fc.record({
    root: pitch,
    quality: fc.constantFrom(...QUALITY_NAMES),
    bass: fc.option(pitch),
  });
  fc.assert(
    fc.property(key, chord, chord, (inKey, first, next) => {
      const {root, bass, tones} = describeChord(inKey, first, next).spelling;
      expect(tones.map(Note.chroma)).toEqual(chordPitchClasses(first));
      expect(Note.chroma(bass ?? root)).toBe(first.bass ?? first.root);
      expect(root.length).toBeLessThanOrEqual(2);
      expect(Math.max(...tones.map(tone => tone.length))).toBeLessThanOrEqual(3);
      expect(Math.abs(spellKey(inKey).fifths)).toBeLessThanOrEqual(7);
    }),
    {seed: 1, numRuns: 3000},
  );
});

test('a key past seven accidentals is shown as its twin', () => {
  expect(spellKey(keyOf('D#'))).toEqual({tonicName: 'Eb', fifths: -3});
  expect(spellKey(keyOf('Db', 'aeolian'))).toEqual({tonicName: 'C#', fifths: 4});
  expect([keyOf('C#'), keyOf('Ab', 'aeolian')].map(prefersFlats)).toEqual([true, false]);
});

test('symbols come in three styles', () => {
  const {spelling} = read(keyOf('F', 'aeolian'), 'Bb m7b5 Db');
  expect(['text', 'jazz', 'ascii'].map(style => chordSymbol(spelling, style))).toEqual([
    'B♭m7♭5/D♭',
    'B♭ø7/D♭',
    'Bbm7b5/Db',
  ]);
});
