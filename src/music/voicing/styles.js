// A pattern lists, from the lowest upper voice, how many chord tones each voice lies above the
// last: on C E G, '11' is C E G and '22' is C G E. `patterns` is keyed by the number of tones.
//
// The upper voices keep within `low`–`high` and span at least `span` semitones. To get under a
// melody they may narrow, and sink as far as `floor`. All else equal, they sit around `centre`.
const patterns = (ofThree, ofFour) => ({3: ofThree.split(' '), 4: ofFour.split(' ')});

export const STYLES = {
  close: {patterns: patterns('11', '111'), span: 0, floor: 48, low: 52, centre: 64, high: 79},
  drop2: {patterns: patterns('22', '212'), span: 0, floor: 43, low: 48, centre: 63, high: 79},
  open: {
    patterns: patterns('211 112 221 122', '232 321 123'),
    span: 15,
    floor: 43,
    low: 48,
    centre: 62,
    high: 77,
  },
  spread: {
    patterns: patterns(
      '2211 2112 1221 2221 2212 2122 1222 3211 3221 2111 1211',
      '2321 3212 2322 2232 3312 3321 3223 2212 2121 3111 2111',
    ),
    span: 24,
    floor: 43,
    low: 43,
    centre: 64,
    high: 81,
  },
};
