const BAND_WIDTH = 20;

// Each Tension band unlocks one colour. While it is the newest, its share of the chords grows from
// `first` to `last`; in the bands above, it settles at `later`.
const COLOURS = [
  {tag: 'seventh', first: 0.2, last: 0.75, later: 0.75},
  {tag: 'secondaryDominant', first: 0.11, last: 0.27, later: 0.1},
  {tag: 'borrowed', first: 0.14, last: 0.34, later: 0.12},
  {tag: 'tritoneSub', first: 0.1, last: 0.23},
];

// The highest Tension of each band but the last.
export const BAND_TOPS = COLOURS.map((_, band) => (band + 1) * BAND_WIDTH);
export const BORROWING_BAND = COLOURS.findIndex(({tag}) => tag === 'borrowed') + 1;

// 0 for plain triads, and one more for each colour unlocked.
export const tensionBand = tension => BAND_TOPS.filter(top => tension > top).length;

// What a Tension asks for: {newest: a tag or undefined, shares: {tag: share, 0 while locked}}.
export function coloursAt(tension) {
  const band = tensionBand(tension);
  const progress = tension / BAND_WIDTH - band;
  const shares = {};
  COLOURS.forEach(({tag, first, last, later}, index) => {
    if (index + 1 === band) shares[tag] = first + (last - first) * progress;
    else shares[tag] = index < band ? later : 0;
  });
  return {newest: COLOURS[band - 1]?.tag, shares};
}
