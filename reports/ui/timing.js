import {setTimeout as sleep} from 'node:timers/promises';
import {touchDown} from '../../tests/e2e/touch';
import {percentile} from '../support/measure.mjs';

// How long the finger rests on the glass, and the pause after it lifts.
const REST_MS = Number(process.env.REST_MS ?? 60);
const PAUSE_MS = 250;
const ROUNDS = Number(process.env.ROUNDS ?? 20);

export async function slowDown(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate: 4});
}

// Runs in the page. Times from the next such event to the paint of the first frame in which
// `selector` has changed, gone, or come into sight, with nothing still in progress. Likewise for a
// first answer before it: a progress bar, or a sheet whose content is still to come.
function watch([selector, eventType]) {
  const inSight = query =>
    [...document.querySelectorAll(query)].filter(element => {
      const {top, left, right} = element.getBoundingClientRect();
      return right > 0 && top < innerHeight && left < innerWidth;
    });
  const countSheets = () => inSight('[role=dialog]').length;
  const before = {results: inSight(selector).length, sheets: countSheets()};
  const changes = [];
  const observer = new MutationObserver(records => changes.push(...records));
  const hasChanged = element =>
    changes.some(change => change.attributeName !== 'data-held' && element.contains(change.target));

  // A task of this priority is the first to run after the frame, so it sees what was painted.
  const nextPaint = () =>
    new Promise(resolve => {
      requestAnimationFrame(() => window.scheduler.postTask(resolve, {priority: 'user-blocking'}));
    });

  async function follow({timeStamp}) {
    const everything = {subtree: true, childList: true, attributes: true, characterData: true};
    observer.observe(document.body, everything);
    for (let answer; ;) {
      await nextPaint();
      const elapsed = performance.now() - timeStamp;
      if (elapsed > 20000) throw new Error(`A tap left this as it was: ${selector}`);
      const results = inSight(selector);
      const isBusy = inSight('[role=progressbar]').length > 0;
      const isDone = !isBusy && (results.length !== before.results || results.some(hasChanged));
      if (isDone || isBusy || countSheets() > before.sheets) answer ??= elapsed;
      if (!isDone) continue;
      observer.disconnect();
      return {result: elapsed, answer};
    }
  }

  window.tapTimes = new Promise(resolve => {
    addEventListener(eventType, event => resolve(follow(event)), {capture: true, once: true});
  });
}

// Playwright's search by role would fill the page's heap, and the taps would pay to collect it.
export const named = name => `[aria-label="${name}"]`;

// Runs in the page. The middle of the first match that a finger can reach, once it has come to rest.
async function settledCentre(selector) {
  for (let last, tries = 0; tries < 200; tries++) {
    await new Promise(resolve => setTimeout(resolve, 50));
    const points = [...document.querySelectorAll(selector)].map(element => {
      const {x, y, width, height} = element.getBoundingClientRect();
      const point = {x: x + width / 2, y: y + height / 2};
      return element.contains(document.elementFromPoint(point.x, point.y)) && point;
    });
    const point = points.find(Boolean);
    if (point && point.x === last?.x && point.y === last?.y) return point;
    last = point;
  }
  throw new Error(`Nothing to tap: ${selector}`);
}

export const locate = (page, selector) => page.evaluate(settledCentre, selector);

// Runs in a page.
function timeSums() {
  const start = performance.now();
  for (let step = 0; step < 2e6; step++) window.sum = (window.sum * 31 + step) % 1000;
  return performance.now() - start;
}

// Chromium slows a page by interrupting it, and a virtual machine can make that cost more than asked.
async function measureSlowdown(browser) {
  const blank = await browser.newPage();
  const medianTime = async () => {
    const times = [];
    while (times.length < 9) times.push(await blank.evaluate(timeSums));
    return percentile(times, 0.5);
  };
  const atFullSpeed = await medianTime();
  await slowDown(blank);
  const slowdown = (await medianTime()) / atFullSpeed;
  await blank.close();
  return slowdown;
}

const summary = times =>
  [0.5, 0.95, 1].map(share => percentile(times, share).toFixed(0).padStart(5)).join(' /');

// Collects times by name. A target is a selector or a point.
export function stopwatch(page, title) {
  const times = new Map();
  const add = (name, result, answer = result) =>
    times.set(name, [...(times.get(name) ?? []), {result, answer}]);

  async function time(name, eventType, act, selector) {
    await page.evaluate(watch, [selector, eventType]);
    await act();
    // Asking any sooner would make the page answer the test in the middle of the tap.
    await sleep(PAUSE_MS);
    const {result, answer} = await page.evaluate(() => window.tapTimes);
    add(name, result, answer);
  }

  // `touch` puts a finger down, and gives it.
  const gesture = (name, touch, selector) =>
    time(name, 'pointerup', async () => (await touch()).lift(), selector);

  async function tap(name, target, selector) {
    // The search for the target is over before the clock starts, so it is not timed.
    const point = typeof target === 'string' ? await locate(page, target) : target;
    const touch = async () => {
      const finger = await touchDown(page, point);
      await sleep(REST_MS);
      return finger;
    };
    await gesture(name, touch, selector);
  }

  // Plays `round(number)` again and again, and prints the times.
  async function repeat(round) {
    const slowdown = await measureSlowdown(page.context().browser());
    for (let number = 0; number < ROUNDS; number++) await round(number);
    print(`${title}, slowed ${slowdown.toFixed(1)}×`);
  }

  function print(heading) {
    console.log(`\n${heading}: median / 95th percentile / slowest, in ms`);
    for (const [name, all] of times) {
      const showsProgress = all.some(({result, answer}) => answer < result);
      const progress = showsProgress
        ? `   first answer ${summary(all.map(time => time.answer))}`
        : '';
      console.log(`  ${name.padEnd(18)}${summary(all.map(time => time.result))}${progress}`);
      if (process.env.EVERY_TAP) console.log(all.map(time => Math.round(time.result)).join(' '));
    }
  }

  return {add, time, gesture, tap, repeat};
}
