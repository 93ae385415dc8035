import {VOICINGS} from '../limits.js';
import {PITCH_CLASSES} from '../theory/pitch.js';
import {chordPitchClasses, QUALITIES, QUALITY_NAMES} from '../theory/qualities.js';
import {listVoicings} from './listVoicings.js';

const EVERY_CHORD = QUALITY_NAMES.flatMap(quality =>
  PITCH_CLASSES.flatMap(root => PITCH_CLASSES.map(bass => ({root, quality, bass}))),
);

const spanOf = notes => notes.at(-1) - notes[0];
const withBass = (upper, chord) => [36 + chord.bass, ...upper];
const everyGap = (notes, holds) => notes.slice(1).every((note, at) => holds(notes[at], note));

function isDropTwo([dropped, ...others]) {
  const close = [dropped + 12, ...others].sort((a, b) => a - b);
  return spanOf(close) < 12 && close.at(-2) === dropped + 12;
}

const FITS_STYLE = {
  close: upper => spanOf(upper) < 12,
  drop2: isDropTwo,
  open: upper => upper.length === 4 && spanOf(upper) > 12 && spanOf(upper) <= 24,
  spread: upper => upper.length === 5 && spanOf(upper) > 12 && spanOf(upper) <= 36,
};

const RULES = {
  'fits the style': (upper, chord, style) => FITS_STYLE[style](upper),
  'ascends, no higher than A5': (upper, chord) =>
    everyGap(withBass(upper, chord), (below, above) => below < above && above <= 81),
  'has nothing tighter than a fourth below C3': (upper, chord) =>
    everyGap(withBass(upper, chord), (below, above) => below >= 48 || above - below >= 5),
  'holds only chord tones': (upper, chord) =>
    upper.every(note => chordPitchClasses(chord).includes(note % 12)),
  'sounds every tone but the fifth of a ninth chord': (upper, chord) =>
    chordPitchClasses(chord).every(
      (tone, index) =>
        (chord.quality === '9' && index === 2) ||
        withBass(upper, chord).some(note => note % 12 === tone),
    ),
  'never doubles the seventh': (upper, chord) =>
    !QUALITIES[chord.quality].hasSeventh ||
    withBass(upper, chord).filter(note => note % 12 === chordPitchClasses(chord)[3]).length === 1,
};

describe.each(VOICINGS)('%s', style => {
  const lists = EVERY_CHORD.map(chord => ({chord, voicings: listVoicings(style, chord)}));

  test.each(Object.keys(RULES))('every voicing of every chord %s', rule => {
    const broken = lists.find(({chord, voicings}) =>
      voicings.some(({upper}) => !RULES[rule](upper, chord, style)),
    );
    expect(broken).toBeUndefined();
  });

  test('every chord can follow an outer fifth or octave without a parallel', () => {
    const trapped = lists.find(({voicings}) =>
      [0, 7].some(interval => voicings.every(({perfect}) => perfect === interval)),
    );
    expect(trapped).toBeUndefined();
  });
});

test('close triads take every inversion from E3 to G5', () => {
  const uppers = listVoicings('close', {root: 0, quality: 'maj'})
    .filter(({flaws}) => flaws === 0)
    .map(({upper}) => upper.join(' '));
  expect(uppers.sort()).toEqual([
    '52 55 60',
    '55 60 64',
    '60 64 67',
    '64 67 72',
    '67 72 76',
    '72 76 79',
  ]);
});
