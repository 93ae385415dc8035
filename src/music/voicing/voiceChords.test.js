import fc from 'fast-check';
import {chordsArb, endToEnd, melodyArb} from '../../../tests/support/seededProjects.js';
import {VOICINGS} from '../limits.js';
import {PITCH_CLASSES} from '../theory/pitch.js';
import {bassPitchClass, chordPitchClasses} from '../theory/qualities.js';
import {listVoicings} from './listVoicings.js';
import {motionBetween} from './motion.js';
import {voiceChords} from './voiceChords.js';

const RUNS = {seed: 4, numRuns: 150};
const optionsArb = fc.record({
  voicing: fc.constantFrom(...VOICINGS),
  melody: fc.option(melodyArb, {nil: undefined, freq: 2}),
});

const notesOf = (chords, options) => voiceChords(chords, options).map(chord => chord.voicedNotes);
const onRoots = (roots, quality = 'maj') =>
  endToEnd(roots.map(root => ({root, quality, durationBeats: 4})));
const changesIn = chain => chain.slice(1).map((notes, index) => [chain[index], notes]);
const upperMotion = ([from, to]) => motionBetween(from.slice(1), to.slice(1));

function isParallel([from, to]) {
  const [before, after] = [from, to].map(notes => (notes.at(-1) - notes[0]) % 12);
  return before === after && [0, 7].includes(after) && from.at(-1) !== to.at(-1);
}

test('puts the right bass in C2–C3, and never moves the outer voices in parallel', () => {
  fc.assert(
    fc.property(chordsArb(), optionsArb, (chords, options) => {
      const chain = notesOf(chords, options);
      expect(chain.map(([bass]) => bass % 12)).toEqual(chords.map(bassPitchClass));
      expect(chain.filter(([bass, next]) => bass < 36 || bass > 48 || next - bass < 4)).toEqual([]);
      expect(changesIn(chain).filter(isParallel)).toEqual([]);
    }),
    RUNS,
  );
});

// Every close position of a triad in E3–G5, found without the code under test.
function closePositions(chord) {
  const tones = chordPitchClasses(chord);
  const ladder = Array.from({length: 28}, (_, step) => 52 + step).filter(note =>
    tones.includes(note % 12),
  );
  return ladder.slice(2).map((_, index) => [36 + chord.root, ...ladder.slice(index, index + 3)]);
}

function leastMoves(from, chord) {
  const legal = closePositions(chord).filter(to => !isParallel([from, to]));
  const least = Math.min(...legal.map(to => upperMotion([from, to])));
  return {least, choices: legal.filter(to => upperMotion([from, to]) === least)};
}

function leastTotal(from, [chord, ...rest]) {
  if (!chord) return 0;
  const {least, choices} = leastMoves(from, chord);
  return least + Math.min(...choices.map(to => leastTotal(to, rest)));
}

test('takes the least motion at each step, and the start and ties that move least in all', () => {
  const triadArb = fc.record({root: fc.nat(11), quality: fc.constantFrom('maj', 'min', 'dim')});
  fc.assert(
    fc.property(fc.array(triadArb, {minLength: 2, maxLength: 9}), chords => {
      const changes = changesIn(notesOf(chords, {voicing: 'close'}));
      const steps = changes.map(upperMotion);
      expect(steps).toEqual(changes.map(([from], at) => leastMoves(from, chords[at + 1]).least));
      const totals = closePositions(chords[0]).map(start => leastTotal(start, chords.slice(1)));
      expect(steps.reduce((sum, step) => sum + step)).toBe(Math.min(...totals));
    }),
    RUNS,
  );
});

test.each(VOICINGS)(
  '%s: of all its voicings, a chord takes the least flawed, then the nearest',
  voicing => {
    fc.assert(
      fc.property(chordsArb(2, 16), chords => {
        const chain = notesOf(chords, {voicing});
        const beaten = changesIn(chain).filter(([from, to], at) => {
          const costs = new Map(
            listVoicings(voicing, chords[at + 1])
              .map(({upper, flaws}) => ({notes: [to[0], ...upper], flaws}))
              .filter(({notes}) => !isParallel([from, notes]))
              .map(({notes, flaws}) => [`${notes}`, flaws * 1000 + upperMotion([from, notes])]),
          );
          return costs.get(`${to}`) !== Math.min(...costs.values());
        });
        expect(beaten).toEqual([]);
        // The second time, every step comes from memory.
        expect(notesOf(chords, {voicing})).toEqual(chain);
      }),
      RUNS,
    );
  },
);

test.each(VOICINGS)('%s: 64 chords that keep climbing or falling stay in range', voicing => {
  for (const step of PITCH_CLASSES) {
    const roots = Array.from({length: 64}, (_, index) => (index * step) % 12);
    const uppers = notesOf(onRoots(roots, '7'), {voicing}).flatMap(notes => notes.slice(1));
    expect(Math.min(...uppers)).toBeGreaterThanOrEqual(voicing === 'spread' ? 43 : 48);
    expect(Math.max(...uppers)).toBeLessThanOrEqual(81);
  }
});

test.each(VOICINGS)('%s: major sevenths have no minor ninth and no semitone on top', voicing => {
  fc.assert(
    fc.property(fc.array(fc.nat(11), {minLength: 1}), roots => {
      const clashes = notesOf(onRoots(roots, 'maj7'), {voicing}).filter(
        notes => notes.at(-1) - notes.at(-2) === 1 || notes.some(note => notes.includes(note + 13)),
      );
      expect(clashes).toEqual([]);
    }),
    RUNS,
  );
});

test('spread spans two octaves or more, and open less', () => {
  const spans = voicing =>
    notesOf(onRoots([0, 7, 2, 5, 10, 3, 11]), {voicing}).map(notes => notes.at(-1) - notes[1]);
  expect(Math.min(...spans('spread'))).toBeGreaterThanOrEqual(24);
  expect(Math.max(...spans('open'))).toBeLessThan(24);
});

test('a bass on C takes the octave nearer to its neighbour', () => {
  const basses = roots => notesOf(onRoots(roots), {voicing: 'close'}).map(([bass]) => bass);
  expect(basses([0, 9, 7, 0])).toEqual([48, 45, 43, 48]);
  expect(basses([0, 2, 5, 0])).toEqual([36, 38, 41, 36]);
});

test('keeps the voicings before an edit, and leads on from them without parallels', () => {
  fc.assert(
    fc.property(chordsArb(1, 8), chordsArb(0, 8), optionsArb, (head, tail, options) => {
      const kept = voiceChords(head, {voicing: options.voicing});
      const chain = notesOf(endToEnd([...kept, ...tail]), {...options, keep: kept.length});
      expect(chain.slice(0, kept.length)).toEqual(kept.map(chord => chord.voicedNotes));
      expect(changesIn(chain).filter(isParallel)).toEqual([]);
    }),
    RUNS,
  );
});

test('leads from a kept voicing by the least motion', () => {
  const [first, second] = onRoots([0, 5]);
  const chords = [{...first, voicedNotes: [48, 67, 72, 76]}, second];
  expect(notesOf(chords, {voicing: 'close', keep: 1})[1]).toEqual([41, 69, 72, 77]);
});

test.each([
  ['close', 66],
  ['drop2', 76],
  ['open', 76],
  ['spread', 80],
])('%s: any chords stay under a tune as low as MIDI %i', (voicing, pitch) => {
  fc.assert(
    fc.property(chordsArb(1, 16), chords => {
      const melody = [{pitch, startBeat: 0, durationBeats: 256}];
      expect(Math.max(...notesOf(chords, {voicing, melody}).flat())).toBeLessThan(pitch);
    }),
    RUNS,
  );
});

test('ducks under each note that sounds over a chord, in whatever order the notes come', () => {
  const melody = [
    {pitch: 62, startBeat: 7, durationBeats: 2},
    {pitch: 84, startBeat: 0, durationBeats: 7},
  ];
  const [, ...ducked] = notesOf(onRoots([0, 5, 0]), {voicing: 'close', melody});
  expect(Math.max(...ducked.flat())).toBeLessThan(62);
});

test('stays low under a tune that it cannot clear', () => {
  const melody = [{pitch: 55, startBeat: 0, durationBeats: 16}];
  const chain = notesOf(onRoots([0, 5, 2, 0]), {voicing: 'open', melody});
  expect(Math.max(...chain.flat())).toBeLessThan(72);
});

test('gives new chords with their other fields, and shares nothing between calls', () => {
  const chords = Object.freeze([Object.freeze({id: 'a', root: 0, quality: 'maj'})]);
  const [voiced] = voiceChords(chords);
  expect(voiced).toEqual({...chords[0], voicedNotes: [48, 60, 64, 67]});
  voiced.voicedNotes.fill(0);
  expect(notesOf(chords)).toEqual([[48, 60, 64, 67]]);
  expect(voiceChords([], {voicing: 'open'})).toEqual([]);
});
