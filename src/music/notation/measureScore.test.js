import {makeProject, seededProjects} from '../../../tests/support/seededProjects.js';
import {chordSymbol} from '../theory/describe.js';
import {buildTimeline} from '../timeline.js';
import {keySignatureYs} from './clefs.js';
import {GLYPHS} from './glyphs.js';
import {measureBars} from './measureBars.js';
import {measureScore} from './measureScore.js';
import {justify} from './spacing.js';

const TIMELINES = seededProjects(168, 5).map(buildTimeline);

const allBars = score => score.barsBetween(0, score.sizes.length);

const ALTERS = new Map([
  [GLYPHS.accidentalDoubleFlat, -2],
  [GLYPHS.accidentalFlat, -1],
  [GLYPHS.accidentalNatural, 0],
  [GLYPHS.accidentalSharp, 1],
  [GLYPHS.accidentalDoubleSharp, 2],
]);
const WHITE_KEYS = [0, 2, 4, 5, 7, 9, 11];

// Plays a staff as a musician would, from heads, signs and ties alone: [{beat, midi}].
function sightRead(score, staff) {
  const {fifths, clefs} = score;
  const clef = clefs[staff];
  // The G clef curls round G4, and the F clef's dots enclose F3.
  const stepAt = y => (clef.glyph === GLYPHS.gClef ? 32 : 24) + (clef.y - y) * 2;
  const inKey = keySignatureYs(fifths, clef).map(y => stepAt(y) % 7);
  return allBars(score).flatMap(({voices}, bar) => {
    const inForce = new Map();
    const {shapes, beats} = voices[staff];
    return shapes.flatMap(({marks, heads, tiedFrom}, index) => {
      if (tiedFrom) return [];
      for (const {glyph, y} of marks) if (ALTERS.has(glyph)) inForce.set(y, ALTERS.get(glyph));
      return heads.map(({y}) => {
        const step = stepAt(y);
        const alter = inForce.get(y) ?? (inKey.includes(step % 7) ? Math.sign(fifths) : 0);
        const midi = 12 * (Math.floor(step / 7) + 1) + WHITE_KEYS[step % 7] + alter;
        return {beat: bar * 4 + beats[index], midi};
      });
    });
  });
}

const inOrder = notes => notes.map(({beat, midi}) => beat * 1000 + midi).sort((a, b) => a - b);

test('the page reads back as the notes that sound', () => {
  for (const timeline of TIMELINES) {
    const score = measureScore(timeline, 'text');
    const read = score.clefs.flatMap((_, staff) => sightRead(score, staff));
    const sounding = [...timeline.chords, ...timeline.melody].flatMap(({startBeat, pitches}) =>
      pitches.map(({midi}) => ({beat: startBeat, midi})),
    );
    expect(inOrder(read)).toEqual(inOrder(sounding));
  }
});

test.each(['text', 'jazz'])('each chord has one %s symbol, on its own beat', style => {
  for (const timeline of TIMELINES) {
    const shown = allBars(measureScore(timeline, style)).flatMap(({symbols}, bar) =>
      symbols.map(({beat, text}) => [bar * 4 + beat, text]),
    );
    expect(shown).toEqual(
      timeline.chords.map(({startBeat, spelling}) => [startBeat, chordSymbol(spelling, style)]),
    );
  }
});

// The heads of a second share their stem.
const TOUCH = 0.14;
const collide = (a, b) =>
  Math.min(a.x + a.glyph.width, b.x + b.glyph.width) - Math.max(a.x, b.x) > TOUCH &&
  Math.min(a.y + a.glyph.bottom, b.y + b.glyph.bottom) >
    Math.max(a.y + a.glyph.top, b.y + b.glyph.top) + 0.01;

test('at its tightest, no head, sign, dot or rest meets another or a barline', () => {
  const faults = [];
  for (const bar of new Set(TIMELINES.flatMap(each => allBars(measureScore(each, 'text'))))) {
    const [{xs}] = justify([bar], 0, bar.leastWidth);
    for (const {shapes, beats} of bar.voices) {
      const marks = shapes.flatMap((shape, index) =>
        shape.marks.map(mark => ({...mark, x: mark.x + xs.get(beats[index])})),
      );
      marks.forEach((mark, index) => {
        const isInside = mark.x > 0 && mark.x + mark.glyph.width < bar.leastWidth;
        const isClear = marks.slice(0, index).every(other => !collide(mark, other));
        if (!isInside || !isClear) faults.push(bar.id);
      });
    }
  }
  expect(faults).toEqual([]);
});

describe('long music', () => {
  const LONG = TIMELINES.filter(({bars}) => bars > 16).map((timeline, index) => {
    const style = index % 2 ? 'text' : 'jazz';
    const exact = measureBars(timeline, style, 0, timeline.bars);
    return {score: measureScore(timeline, style), exact};
  });
  const ROUNDING = 1e-9;

  test('is never estimated narrower or lower than it is', () => {
    const faults = LONG.flatMap(({score: {sizes, reaches}, exact}) => {
      expect(sizes).toHaveLength(exact.length);
      const exceeds = (real, bound, fields) =>
        fields.some(field => !(real[field] <= bound[field] + ROUNDING));
      return exact.filter(
        (bar, index) =>
          exceeds(bar, sizes[index], ['width', 'leastWidth']) ||
          bar.voices.some((voice, staff) => exceeds(voice, reaches[staff], ['above', 'below'])),
      );
    });
    expect(LONG.length).toBeGreaterThan(50);
    expect(faults.map(bar => bar.id)).toEqual([]);
  });

  test('is estimated within 2% of its width overall', () => {
    const total = bars => bars.reduce((sum, bar) => sum + bar.width, 0);
    const estimated = total(LONG.flatMap(({score}) => score.sizes));
    expect(estimated / total(LONG.flatMap(({exact}) => exact))).toBeLessThan(1.02);
  });

  test('has the same ties and courtesy accidentals when each bar is shaped alone', () => {
    for (const {score, exact} of LONG) {
      const alone = exact.flatMap((_, bar) => score.barsBetween(bar, bar + 1));
      expect(alone.map(bar => bar.id)).toEqual(exact.map(bar => bar.id));
    }
  });

  test('is measured in full if its chords leave the half bars', () => {
    const chords = Array(32).fill({root: 1, quality: 'm7', durationBeats: 3});
    const score = measureScore(buildTimeline(makeProject({chords})), 'text');
    expect(score.sizes.map(size => size.width)).toEqual(allBars(score).map(bar => bar.width));
  });
});

describe('a second', () => {
  const headXs = voicedNotes => {
    const project = makeProject({chords: [{root: 0, quality: 'sus2', durationBeats: 2}]});
    project.chords[0].voicedNotes = voicedNotes;
    const [shape] = allBars(measureScore(buildTimeline(project), 'text'))[0].voices[0].shapes;
    return shape.heads.map(head => Math.sign(head.x));
  };

  test('has its upper head to the right of a rising stem', () => {
    expect(headXs([48, 60, 62, 67])).toEqual([0, 1, 0]);
  });

  test('has its lower head to the left of a falling stem', () => {
    expect(headXs([48, 72, 74, 79])).toEqual([-1, 0, 0]);
  });
});
