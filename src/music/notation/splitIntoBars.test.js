import fc from 'fast-check';
import {endToEnd, melodyArb} from '../../../tests/support/seededProjects.js';
import {barsNeeded, endBeat} from '../time.js';
import {beamGroups, beamJoints} from './beams.js';
import {splitIntoBars} from './splitIntoBars.js';

const BEATS = {whole: 4, half: 2, quarter: 1, eighth: 0.5, '16th': 0.25};
const SEEDED = {seed: 5, numRuns: 150};

const note = (startBeat, durationBeats) => ({startBeat, durationBeats});
const name = ({event, type, dots, tiedTo}) =>
  `${event ? '' : 'r:'}${type}${'.'.repeat(dots)}${tiedTo ? '~' : ''}`;
const written = (events, bars = barsNeeded(events)) =>
  splitIntoBars(events, bars)
    .map(bar => bar.map(name).join(' '))
    .join(' | ');

test.each([
  [0, 3, 'half. r:quarter'],
  [1, 2, 'r:quarter half r:quarter'],
  [1, 2.5, 'r:quarter quarter~ quarter. r:eighth'],
  [1.5, 1, 'r:quarter r:eighth eighth~ eighth r:eighth r:quarter'],
  [0.5, 1, 'r:eighth quarter r:eighth r:half'],
  [0, 1.75, 'quarter~ eighth. r:16th r:half'],
  [0.75, 0.5, 'r:eighth. 16th~ 16th r:16th r:eighth r:half'],
  [3, 1, 'r:half r:quarter quarter'],
  [2, 8, 'r:half half~ | whole~ | half r:half'],
  [4, 4, 'r:whole | whole'],
])('a note from beat %d for %d beats is written %s', (start, length, expected) => {
  expect(written([note(start, length)])).toBe(expected);
});

test('off-grid notes snap, and overlapping ones give way to the next', () => {
  expect(written([note(1.98, 3), note(0.04, 3), note(2, 0.01)], 1)).toBe('half half');
  expect(written([note(0, 0.01)])).toBe('16th r:16th r:eighth r:quarter r:half');
});

test('any input fills every bar exactly, with values that match their lengths', () => {
  const beat = fc.double({min: 0, max: 20, noNaN: true});
  const anySpans = fc.array(fc.record({startBeat: beat, durationBeats: beat}));
  fc.assert(
    fc.property(fc.oneof(anySpans, melodyArb), events => {
      splitIntoBars(events, 4).forEach((bar, index) => {
        let at = index * 4;
        for (const piece of bar) {
          expect(piece.startBeat).toBe(at);
          at += BEATS[piece.type] * (piece.dots ? 1.5 : 1);
          expect(endBeat(piece)).toBe(at);
        }
        expect(at).toBe(index * 4 + 4);
      });
    }),
    SEEDED,
  );
});

test('joining the ties gives back the notes, and nothing off the beat hides beat 3', () => {
  fc.assert(
    fc.property(melodyArb, melody => {
      const pieces = splitIntoBars(melody, barsNeeded(melody)).flat();
      const starts = pieces.filter(piece => piece.event && !piece.tiedFrom);
      const ends = pieces.filter(piece => piece.event && !piece.tiedTo);
      expect(starts.map(piece => piece.startBeat)).toEqual(melody.map(each => each.startBeat));
      expect(ends.map(endBeat)).toEqual(melody.map(endBeat));
      const overBeat3 = pieces.filter(
        ({startBeat, durationBeats}) => startBeat % 4 < 2 && (startBeat % 4) + durationBeats > 2,
      );
      expect(overBeat3.filter(piece => piece.startBeat % 1 || piece.durationBeats < 2)).toEqual([]);
    }),
    SEEDED,
  );
});

describe('beams', () => {
  const groupsOf = (...lengths) =>
    beamGroups(splitIntoBars(endToEnd(lengths.map(durationBeats => ({durationBeats}))), 1)[0]);

  test('join four eighths in half a bar, and otherwise keep within a beat', () => {
    const groups = groupsOf(0.5, 0.5, 0.5, 0.5, 0.5, 0.5, 0.5, 0.25, 0.25);
    expect(groups.map(group => group.length)).toEqual([4, 2, 3]);
    expect(groupsOf(1, 0.5, 0.5, 0.5, 0.5).map(group => group.length)).toEqual([2, 2]);
    expect(groupsOf(0.5, 1, 0.5)).toEqual([]);
  });

  test('give a lone sixteenth a hook that points into the group', () => {
    expect(beamJoints(groupsOf(0.25, 0.5, 0.25)[0])).toEqual([
      ['begin', 'forward hook'],
      ['continue'],
      ['end', 'backward hook'],
    ]);
  });
});
