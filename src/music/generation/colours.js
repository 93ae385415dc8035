const BAND_WIDTH = 20;

// Each Tension band unlocks one colour. While it is the newest, its share of the chords grows from
// `first` to `last`; in the bands above, it settles at `later`.
const COLOURS = [
  {tag: 'seventh', first: 0.2, last: 0.75, later: 0.75},
  {tag: 'secondaryDominant', first: 0.11, last: 0.27, later: 0.1},
  {tag: 'borrowed', first: 0.14, last: 0.34, later: 0.12},
  {tag: 'tritoneSub', first: 0.1, last: 0.23},
];

// What a Tension asks for: {newest: a tag or undefined, shares: {tag: share, 0 while locked}}.
export function coloursAt(tension) {
  const band = Math.ceil(tension / BAND_WIDTH) - 1;
  const progress = tension / BAND_WIDTH - band;
  const shares = {};
  COLOURS.forEach(({tag, first, last, later}, index) => {
    if (index + 1 === band) shares[tag] = first + (last - first) * progress;
    else shares[tag] = index < band ? later : 0;
  });
  return {newest: COLOURS[band - 1]?.tag, shares};
}
