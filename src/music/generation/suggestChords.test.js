import fc from 'fast-check';
import {Note} from 'tonal';
import {harmonyInputs} from '../../../tests/support/harmonyRules.js';
import {chordsArb, makeProject, melodyArb} from '../../../tests/support/seededProjects.js';
import {missesStrongNote} from '../melody/strongBeats.js';
import {pitchClassName} from '../theory/key.js';
import {PITCH_CLASSES} from '../theory/pitch.js';
import {QUALITY_NAMES} from '../theory/qualities.js';
import {rankChoices} from './suggestChords.js';

const CHOICES = PITCH_CLASSES.flatMap(root => QUALITY_NAMES.map(quality => ({root, quality})));

function projectOf(text, fields) {
  const chords = (text.match(/\S+/g) ?? []).map(name => {
    const [root, quality = 'maj'] = name.split(':');
    return {root: Note.chroma(root), quality};
  });
  return makeProject({brightness: 50, tension: 0, chords, ...fields});
}

const bestFive = (project, index) => rankChoices(project, index, CHOICES).slice(0, 5);
const nameOf = ({root, quality}) => `${pitchClassName(root, true)}:${quality}`;

test.each([
  ['an empty project opens on the tonic', '', 0, 'C:maj'],
  ['a ii–V goes home', 'D:m7 G:7', 2, 'C:maj7'],
  ['a secondary dominant resolves', 'C A:7', 2, 'D:m7'],
  ['a passing diminished chord rises', 'C C#:dim7', 2, 'D:m7'],
  ['V is prepared', 'C F G C', 1, 'D:min'],
])('%s', (_, text, index, best) => {
  expect(nameOf(bestFive(projectOf(text), index)[0])).toBe(best);
});

test('the next chord has a say, and Tension brings its dominant forward', () => {
  const before = next => bestFive(projectOf(`C F ${next}`, {tension: 60}), 1).map(nameOf);
  expect(before('A:min')).toContain('E:7');
  expect(before('G')).not.toContain('E:7');
});

test('under a melody, the best five hold its strong-beat notes', () => {
  const melody = [{pitch: 69, startBeat: 4, durationBeats: 4}];
  const project = projectOf('C F G C', {melody});
  const misses = choice => missesStrongNote({...project.chords[1], ...choice}, melody);
  expect(bestFive(project, 1).filter(misses)).toEqual([]);
});

test('chords that hold the strong-beat notes repeat a root before any that misses one', () => {
  const melody = [64, 60].map((pitch, at) => ({pitch, startBeat: 4 + 2 * at, durationBeats: 2}));
  const choices = projectOf('C D D:min E:min F G A:min C:maj7 F:maj7 A:m7').chords;
  const best = rankChoices(projectOf('C F G C', {melody}), 1, choices).slice(0, 5);
  expect(best.map(nameOf).sort()).toEqual(['A:m7', 'A:min', 'C:maj', 'C:maj7', 'F:maj7']);
  expect(new Set(best.slice(0, 3).map(({root}) => root)).size).toBe(3);
});

test('any place gets every choice back: those that hold the tune first, on different roots', () => {
  const projectArb = fc.record({
    ...harmonyInputs,
    chords: chordsArb(0, 6),
    melody: fc.oneof(fc.constant([]), melodyArb),
  });
  fc.assert(
    fc.property(projectArb, fc.nat(), (project, place) => {
      const index = place % (project.chords.length + 1);
      const ranked = rankChoices(project, index, CHOICES);
      expect([ranked.length, new Set(ranked).size]).toEqual([CHOICES.length, CHOICES.length]);
      const current = project.chords[index];
      if (current) expect(nameOf(ranked.pop())).toBe(nameOf(current));
      const end = project.chords.reduce((sum, chord) => sum + chord.durationBeats, 0);
      const span = current ?? {startBeat: end, durationBeats: 4};
      const holding = ranked.filter(
        choice => !missesStrongNote({...span, ...choice, bass: null}, project.melody),
      );
      expect(ranked.slice(0, holding.length)).toEqual(holding);
      const rootsIn = chords => new Set(chords.map(({root}) => root)).size;
      expect(rootsIn(holding.slice(0, 5))).toBe(Math.min(5, rootsIn(holding)));
    }),
    {seed: 1, numRuns: 300},
  );
});
