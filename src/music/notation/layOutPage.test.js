import {makeProject, seededProjects} from '../../../tests/support/seededProjects.js';
import {buildTimeline} from '../timeline.js';
import {drawSystem, stretchOf} from './drawSystem.js';
import {UNITS_PER_SPACE} from './ink.js';
import {extentOf, layOutPage, systemsBetween} from './layOutPage.js';
import {measureScore} from './measureScore.js';
import {TEXT_SIZE} from './metrics.js';
import {symbolWidth} from './spacing.js';

const WIDE = {width: 1100, height: 400};
const TALL = {width: 760, height: 700};
const PHONE = {width: 358, height: 260};
const BOXES = [WIDE, TALL, {width: 680, height: 300}, PHONE];

const pageOf = (timeline, box) => layOutPage(measureScore(timeline, 'text'), box);
const drawAll = page => page.systems.map((_, index) => drawSystem(page, index));
const triads = (roots, durationBeats = 4) =>
  buildTimeline(makeProject({chords: roots.map(root => ({root, quality: 'maj', durationBeats}))}));
const cadences = count => Array.from({length: count}, (_, index) => [0, 5, 7, 0][index % 4]);

const CASES = seededProjects(48, 6).map((project, index) => {
  const timeline = buildTimeline(project);
  const box = BOXES[index % BOXES.length];
  const page = pageOf(timeline, box);
  return {timeline, box, page, drawings: drawAll(page)};
});

// Where each command of a path ends, in staff spaces.
function pointsOf(path) {
  let [x, y] = [0, 0];
  return path.match(/[a-y][^a-z]*/gi).map(command => {
    const numbers = command.match(/-?[\d.]+/g).map(number => number / UNITS_PER_SPACE);
    if (command[0] === 'h') x += numbers[0];
    else if (command[0] === 'v') y += numbers[0];
    else if (command[0] < 'a') [x, y] = numbers.slice(-2);
    else [x, y] = [x + numbers.at(-2), y + numbers.at(-1)];
    return {x, y};
  });
}

test('every bar is on one system, and no system is wider than the box', () => {
  for (const {timeline, box, page} of CASES) {
    let next = 0;
    for (const {firstBar, count, width} of page.systems) {
      expect(firstBar).toBe(next);
      expect(page.left + width * page.scale).toBeLessThanOrEqual(box.width);
      next += count;
    }
    expect(next).toBe(timeline.bars);
  }
});

test('ink stays inside its system, and chord symbols clear it and each other', () => {
  for (const {ink, width, height, symbols} of CASES.flatMap(({drawings}) => drawings)) {
    expect(ink).not.toMatch(/NaN|Infinity|undefined/);
    const ceiling = symbols.length > 0 ? symbols[0].y + 0.9 : 0;
    const isInside = ({x, y}) => x >= 0 && x <= width + 0.02 && y >= ceiling && y <= height;
    expect(pointsOf(ink).filter(point => !isInside(point))).toEqual([]);
    symbols.forEach(({text, x, y}, index) => {
      expect(x + symbolWidth(text)).toBeLessThan(symbols[index + 1]?.x ?? width);
      expect(y).toBeGreaterThan(TEXT_SIZE.symbol);
    });
  }
});

test("a chord's highlight covers its symbol, on just the systems that hold the chord", () => {
  for (const {timeline, page, drawings} of CASES) {
    const symbols = drawings.flatMap(drawing => drawing.symbols);
    timeline.chords.forEach((chord, index) => {
      const {top, bottom} = extentOf(page, chord);
      const holding = drawings.flatMap((drawing, at) => (stretchOf(drawing, chord) ? [at] : []));
      expect(systemsBetween(page, top + 1, bottom - 1)).toEqual(holding);
      const {left, right} = stretchOf(drawings[holding[0]], chord);
      expect(left).toBeLessThan(symbols[index].x);
      expect(right).toBeGreaterThan(symbols[index].x);
    });
  }
});

test.each([
  ['four bars fill one wide line', 4, WIDE, [4]],
  ['eight bars take two lines where there is height', 8, TALL, [4, 4]],
  ['eight bars share a line rather than scroll', 8, WIDE, [8]],
  ['a phone has two bars a line', 6, PHONE, [2, 2, 2]],
])('%s', (_, bars, box, expected) => {
  const page = pageOf(triads(cadences(bars)), box);
  expect(page.systems.map(system => system.count)).toEqual(expected);
  expect(page.systemHeight).toBeLessThanOrEqual(box.height);
});

test('one bar is centred, not stretched across the page', () => {
  const {systems, scale, left} = pageOf(triads([0]), WIDE);
  expect(systems[0].width * scale).toBeLessThan(WIDE.width / 2);
  expect(2 * left + systems[0].width * scale).toBeCloseTo(WIDE.width, -1);
});

test('an edit leaves the other systems as the same objects', () => {
  const before = drawAll(pageOf(triads(cadences(8)), TALL));
  const after = drawAll(pageOf(triads([...cadences(7), 5]), TALL));
  expect(after[0]).toBe(before[0]);
  expect(after[1].ink).not.toBe(before[1].ink);
});
