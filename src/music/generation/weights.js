import {coloursAt} from './colours.js';
import {lightsOf} from './light.js';
import {movesFrom} from './moves.js';
import {vocabularyOf} from './vocabulary.js';

// How many times likelier a chord of full shade is at its own end of the Brightness dial.
const DIATONIC_TILT = 2.2;
const BORROWED_TILT = 5;

// Turns a colour's share into a weight against the diatonic chords, which are easier to reach.
const COLOUR_GAIN = {secondaryDominant: 8, borrowed: 8, tritoneSub: 11};
const DOMINANT_FORMS = {maj: 0.15, 7: 1, 9: 0.25};

// Brightness from -1 to 1, to set against a chord's `shade`.
export const leanOf = brightness => brightness / 50 - 1;

function tasteOf({colour, weight, shade, isSignature}, brightness) {
  const lean = leanOf(brightness);
  if (colour === 'borrowed') return weight * BORROWED_TILT ** (lean * shade);
  if (isSignature && lean < 0) return weight * DIATONIC_TILT ** (-lean / 3);
  return weight * DIATONIC_TILT ** (lean * shade);
}

// The part of its family's weight that a chord takes.
function formShare(chord, seventhShare) {
  const {qualities} = chord.family;
  if (chord.target !== undefined) {
    const total = qualities.reduce((sum, quality) => sum + DOMINANT_FORMS[quality], 0);
    return DOMINANT_FORMS[chord.quality] / total;
  }
  if (qualities.length === 1) return 1;
  let share = seventhShare;
  // V7 and diminished chords want their seventh most. I7 and Vmaj7 suggest another key.
  const [isV, seventh] = [chord.semitones === 7, qualities[1]];
  if (chord.triad === 'dim' || (isV && seventh === '7')) share = 1 - (1 - share) ** 3;
  else if ((chord.isTonic && seventh === '7') || (isV && seventh === 'maj7')) share /= 4;
  return chord.hasSeventh ? share : 1 - share;
}

// What the dials make of each chord in the mode's vocabulary:
//   taste  how well it suits the mode and Brightness, among the chords of its colour
//   rate   how often Tension wants that colour and form; 0 while it is locked
export function weighChords(mode, brightness, shares) {
  const chords = vocabularyOf(mode);
  const raw = chords.map(chord => tasteOf(chord.family, brightness));
  const [best, total] = [{}, {}];
  chords.forEach(({colour, family}, index) => {
    best[colour] = Math.max(best[colour] ?? 0, raw[index]);
    total[colour] = (total[colour] ?? 0) + raw[index] / family.qualities.length;
  });
  const scale = colour => (colour === 'diatonic' ? 1 : best[colour]);
  const colourRate = colour =>
    colour === 'diatonic'
      ? 1
      : (COLOUR_GAIN[colour] * shares[colour] * best[colour]) / total[colour];
  return {
    taste: chords.map(({colour}, index) => raw[index] / scale(colour)),
    rate: chords.map(chord => colourRate(chord.colour) * formShare(chord, shares.seventh)),
  };
}

// The Markov chain for a mode and both dials. `chords` are the unlocked ones, and every table is
// indexed by a chord's `index`:
//   chance[from][to]  the probability of the move
//   fit[from][to]     0–1: the move against the best one from there, however rare its colour
//   exits[from]       the indexes with a chance above 0
export function buildChain({mode, brightness, tension}) {
  const {newest, shares} = coloursAt(tension);
  const {taste, rate} = weighChords(mode, brightness, shares);
  const vocabulary = vocabularyOf(mode);
  const chords = vocabulary.filter(chord => rate[chord.index] > 0);
  const [chance, fit, exits] = [[], [], []];
  for (const from of chords) {
    const moves = movesFrom(mode, from);
    const chances = new Float64Array(vocabulary.length);
    const fits = new Float64Array(vocabulary.length);
    const open = [];
    let [total, best] = [0, 0];
    for (let to = 0; to < moves.length; to++) {
      if (moves[to] === 0 || rate[to] === 0) continue;
      open.push(to);
      fits[to] = moves[to] * taste[to];
      chances[to] = fits[to] * rate[to];
      total += chances[to];
      if (fits[to] > best) best = fits[to];
    }
    for (let exit = 0; exit < open.length; exit++) {
      chances[open[exit]] /= total;
      fits[open[exit]] = Math.sqrt(fits[open[exit]] / best);
    }
    [chance[from.index], fit[from.index], exits[from.index]] = [chances, fits, open];
  }
  const [lean, lights] = [leanOf(brightness), lightsOf(mode)];
  return {vocabulary, chords, newest, shares, lean, lights, taste, rate, chance, fit, exits};
}
