import {isDominant} from '../generation/cadences.js';
import {buildChain, leanOf} from '../generation/weights.js';
import {writeOut} from '../generation/writeOut.js';
import {BEATS_PER_BAR} from '../limits.js';
import {barsNeeded} from '../time.js';
import {listPlaces, placeWeight} from './chordPlaces.js';
import {beatsCovered, hearSlot, holdsStrongNotes, melodyFit} from './melodyFit.js';

// Log weights. The chain's chances count for a little less than in the generator, since the tune
// leads. The dials count for more, or the tune's plainest chords would always win.
const CHAIN_WEIGHT = 0.9;
const BRIGHTNESS_PULL = 1;
const COLOUR_PULL = {secondaryDominant: 10, borrowed: 10, tritoneSub: 20};
const UNSTABLE_CHORD = -2;
const MEDIANT = -0.8;
const HOLDING_DOMINANT = -0.5;
const CHANGING_FORM = {adding: -0.4, dropping: -2};
const ROOT_OVER_MAJOR_SEVENTH = -2;
const UNUSUAL_MOVE = -7;
// Only when the strong-beat rule leaves no way to resolve.
const UNRESOLVED = -1000;

const DOMINANT_SEVENTH = 1 << 5;

// The chords that hold the slot's strong-beat notes, or else those that cover most of the tune.
function admittedChords(chords, slot) {
  const holding = chords.filter(chord => holdsStrongNotes(slot, chord.mask));
  if (holding.length > 0) return holding;
  // A chord that must resolve may find no way to, so it does not set the bar.
  const free = chords.filter(chord => chord.target === undefined);
  const most = Math.max(...free.map(chord => beatsCovered(slot, chord.mask)));
  return chords.filter(chord => beatsCovered(slot, chord.mask) >= most);
}

// What a chord gains in any slot.
function standingOf(chord, brightness) {
  let standing = BRIGHTNESS_PULL * leanOf(brightness) * chord.family.shade;
  if (!chord.hasPerfectFifth) standing += UNSTABLE_CHORD;
  else if (chord.function === 'T' && !chord.isTonic) standing += MEDIANT;
  return standing;
}

function moveWeight({chance, shares}, from, to, hold) {
  const probability = chance[from.index][to.index];
  if (probability > 0) {
    const pull = to.colour === 'diatonic' ? 0 : COLOUR_PULL[to.colour] * shares[to.colour];
    return CHAIN_WEIGHT * Math.log(probability) + pull;
  }
  if (from.target !== undefined) return UNRESOLVED;
  if (from.family !== to.family) return UNUSUAL_MOVE;
  const form = from === to ? 0 : CHANGING_FORM[to.hasSeventh ? 'adding' : 'dropping'];
  return hold + form + (isDominant(to) ? HOLDING_DOMINANT : 0);
}

function fitUnder(slot, chord) {
  const grates = chord.quality === 'maj7' && slot.strong & (1 << chord.semitones);
  const implied = isDominant(chord) ? DOMINANT_SEVENTH : 0;
  return melodyFit(slot, chord.mask, implied) + (grates ? ROOT_OVER_MAJOR_SEVENTH : 0);
}

// Viterbi's search. A path is its last link: {chord, total, before}.
function bestWalk(chain, slots, places, brightness) {
  const standings = chain.vocabulary.map(chord => standingOf(chord, brightness));
  let paths = [];
  slots.forEach((slot, index) => {
    const place = places[index];
    paths = admittedChords(chain.chords, slot).map(chord => {
      let before;
      let total =
        index === 0 ? Math.log(chain.rate[chord.index] * chain.taste[chord.index]) : -Infinity;
      for (let path = 0; path < paths.length; path++) {
        const arriving =
          paths[path].total + moveWeight(chain, paths[path].chord, chord, place.hold);
        if (arriving > total) {
          total = arriving;
          before = paths[path];
        }
      }
      total += standings[chord.index] + placeWeight(place, chord) + fitUnder(slot, chord);
      if (index === slots.length - 1 && chord.target !== undefined) total += UNRESOLVED;
      return {chord, total, before};
    });
  });

  const walk = [];
  const best = paths.reduce((a, b) => (b.total > a.total ? b : a));
  for (let path = best; path; path = path.before) walk.unshift(path.chord);
  return walk;
}

// inputs  {tonic, spellFlats, mode, chordsPerBar, voicing, brightness, tension}
// Gives a chord for every bar or half bar of the melody, voiced under it. A chord that misses a
// strong-beat note has `warning: true`.
export function harmonizeMelody(melody, inputs) {
  if (melody.length === 0) return [];
  const {chordsPerBar} = inputs;
  const durationBeats = BEATS_PER_BAR / chordsPerBar;
  const slots = Array.from({length: barsNeeded(melody) * chordsPerBar}, (_, index) =>
    hearSlot(melody, {startBeat: index * durationBeats, durationBeats}, inputs),
  );
  const places = listPlaces(melody, slots, chordsPerBar);
  const walk = bestWalk(buildChain(inputs), slots, places, inputs.brightness);
  return writeOut(walk, () => durationBeats, inputs, melody);
}
