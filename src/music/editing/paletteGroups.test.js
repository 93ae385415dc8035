import {chordSymbol} from '../theory/describe.js';
import {MODE_NAMES} from '../theory/modes.js';
import {PITCH_CLASSES} from '../theory/pitch.js';
import {QUALITY_NAMES} from '../theory/qualities.js';
import {chordsOnRoot, paletteGroups} from './paletteGroups.js';

const C_MAJOR = {tonic: 0, mode: 'ionian', spellFlats: false};
const TAG_OF_GROUP = {
  diatonic: 'diatonic',
  sevenths: 'seventh',
  secondaryDominants: 'secondaryDominant',
  borrowed: 'borrowed',
  tritoneSubs: 'tritoneSub',
};

const distinct = values => [...new Set(values)];

test.each(MODE_NAMES)('in %s, each group holds its own kind of chord, once each', mode => {
  for (const tonic of PITCH_CLASSES) {
    const groups = paletteGroups({...C_MAJOR, tonic, mode});
    expect(groups.map(group => group.name)).toEqual(Object.keys(TAG_OF_GROUP));
    for (const {name, chords} of groups) {
      expect(distinct(chords.map(chord => chord.tag))).toEqual([TAG_OF_GROUP[name]]);
      expect(distinct(chords.map(chord => chord.romanNumeral))).toHaveLength(chords.length);
    }
  }
});

test('C major offers the chords that a textbook lists', () => {
  const symbols = Object.fromEntries(
    paletteGroups(C_MAJOR).map(({name, chords}) => [
      name,
      chords.map(chord => chordSymbol(chord.spelling, 'text')),
    ]),
  );
  expect(symbols.diatonic.slice(0, 6)).toEqual(['C', 'Dm', 'Em', 'F', 'G', 'Am']);
  expect(symbols.secondaryDominants).toEqual(['A7', 'B7', 'C7', 'D7', 'E7']);
  expect(symbols.borrowed).toEqual(expect.arrayContaining(['Fm', 'A♭', 'B♭']));
  expect(symbols.tritoneSubs).toEqual(expect.arrayContaining(['D♭7', 'A♭7']));
});

test('any root offers every quality, named by the chord that follows', () => {
  const before = root => chordsOnRoot(C_MAJOR, 2, {root, quality: 'maj'});
  const numeralOfD7 = chords => chords.find(chord => chord.quality === '7').romanNumeral;
  expect(before(7).map(chord => chord.quality)).toEqual(QUALITY_NAMES);
  expect(numeralOfD7(before(7))).toBe('V7/V');
  expect(numeralOfD7(before(5))).toBe('II7');
});
