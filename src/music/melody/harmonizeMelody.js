import {halfCadenceWeight, isHome} from '../generation/cadences.js';
import {showsColour} from '../generation/score.js';
import {buildChain} from '../generation/weights.js';
import {writeOut} from '../generation/writeOut.js';
import {BEATS_PER_BAR} from '../limits.js';
import {barsNeeded} from '../time.js';
import {beatsCovered, hearSlot, holdsStrongNotes, melodyFit} from './melodyFit.js';

export const H = {
  flow: 1,
  holdBar: -1.2,
  holdMid: -0.5,
  start: 2,
  end: 2,
  half: 0.7,
  home: 0.5,
  primary: 0.5,
  colour: 1,
  sev: 0,
};
const UNRESOLVED = -1000;

function admitted(chords, slot) {
  const holding = chords.filter(chord => holdsStrongNotes(slot, chord.mask));
  if (holding.length > 0) return holding;
  const free = chords.filter(chord => chord.target === undefined);
  const most = Math.max(...free.map(chord => beatsCovered(slot, chord.mask)));
  return chords.filter(chord => beatsCovered(slot, chord.mask) >= most);
}

export function harmonizeMelody(melody, inputs) {
  const {chordsPerBar} = inputs;
  const durationBeats = BEATS_PER_BAR / chordsPerBar;
  const count = barsNeeded(melody) * chordsPerBar;
  if (count === 0) return [];
  const chain = buildChain(inputs);
  const notes = [...melody].sort((a, b) => a.startBeat - b.startBeat);
  let paths = [];
  for (let index = 0; index < count; index++) {
    const slot = hearSlot(notes, {startBeat: index * durationBeats, durationBeats}, inputs);
    const inPhrase = index % (4 * chordsPerBar);
    const hold = index % chordsPerBar === 0 ? H.holdBar : H.holdMid;
    paths = admitted(chain.chords, slot).map(chord => {
      let [before, best] = [null, index === 0 ? 0 : -Infinity];
      for (const path of paths) {
        const from = path.chord;
        const chance = chain.chance[from.index][chord.index];
        const holds = from.family === chord.family && from.target === undefined;
        const total =
          path.total +
          (holds
            ? hold
            : chance > 0
              ? H.flow * Math.log(chance)
              : from.target === undefined
                ? -8
                : UNRESOLVED);
        if (total > best) [before, best] = [path, total];
      }
      let total = best + melodyFit(slot, chord.mask);
      if (isHome(chord)) total += index === 0 ? H.start : index === count - 1 ? H.end : H.home;
      if (chord.semitones === 7) total += H.primary;
      if (inPhrase === 4 * chordsPerBar - 1 && index < count - 1)
        total += H.half * halfCadenceWeight(chord);
      if (showsColour(chord, chain.newest)) total += H.colour;
      if (index === count - 1 && chord.target !== undefined) total += UNRESOLVED;
      return {chord, before, total};
    });
  }
  const walk = [];
  for (let path = paths.reduce((a, b) => (b.total > a.total ? b : a)); path; path = path.before)
    walk.unshift(path.chord);
  return writeOut(walk, () => durationBeats, inputs, notes);
}
