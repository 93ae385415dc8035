import {centreOf, touchDown} from '../../tests/e2e/touch';
import {percentile} from '../support/measure.mjs';

// How long the finger rests on the glass, and the pause before it comes down.
const REST_MS = Number(process.env.REST_MS ?? 60);
const PAUSE_MS = 250;

export const rounds = (count = 20) =>
  Array.from({length: Number(process.env.ROUNDS ?? count)}, (_, round) => round);

export async function slowDown(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate: 4});
}

// Runs in the page. Times from the finger lifting to the paint of the first frame in which
// `selector` has changed, gone, or come into sight, and likewise for a progress bar before it.
function watch(selector) {
  const look = () => [...document.querySelectorAll(selector)];
  const isInSight = element => {
    const {top, left, right} = element.getBoundingClientRect();
    return right > 0 && top < innerHeight && left < innerWidth;
  };
  const before = look().filter(isInSight).length;
  let hasChanged = false;
  const observer = new MutationObserver(records => {
    hasChanged ||= look().some(element => records.some(({target}) => element.contains(target)));
  });

  window.tapTimes = new Promise(resolve => {
    let progress;
    // A new observer is told of a size after the frame's animations, and before its paint.
    const inNextFrame = start => {
      const sizes = new ResizeObserver(() => {
        sizes.disconnect();
        onFrame(start);
      });
      sizes.observe(document.body);
    };
    function onFrame(start) {
      const count = look().filter(isInSight).length;
      const isDone = count !== before || (hasChanged && count > 0);
      const isBusy = document.querySelector('[role=progressbar]') !== null;
      const afterPaint = new MessageChannel();
      afterPaint.port1.onmessage = () => {
        const elapsed = performance.now() - start;
        if (isBusy) progress ??= elapsed;
        if (!isDone) return inNextFrame(start);
        observer.disconnect();
        resolve({result: elapsed, answer: progress ?? elapsed});
      };
      afterPaint.port2.postMessage(null);
    }
    const onLift = ({timeStamp}) => {
      const everything = {subtree: true, childList: true, attributes: true, characterData: true};
      observer.observe(document.body, everything);
      inNextFrame(timeStamp);
    };
    addEventListener('pointerup', onLift, {capture: true, once: true});
  });
}

async function settledCentre(locator) {
  await locator.scrollIntoViewIfNeeded();
  await locator.hover({trial: true});
  return centreOf(locator);
}

const summary = times =>
  [0.5, 0.95, 1].map(share => percentile(times, share).toFixed(0).padStart(5)).join(' /');

// Collects times by name. A target is a locator or a point.
export function stopwatch(page, title) {
  const times = new Map();
  const add = (name, result, answer = result) =>
    times.set(name, [...(times.get(name) ?? []), {result, answer}]);

  // `touch` puts a finger down, and gives it.
  async function gesture(name, touch, selector) {
    await page.waitForTimeout(PAUSE_MS);
    await page.evaluate(watch, selector);
    await (await touch()).lift();
    const {result, answer} = await page.evaluate(() => window.tapTimes);
    add(name, result, answer);
  }

  async function tap(name, target, selector) {
    // The search for the target is over before the clock starts, so it is not timed.
    const point = target.tap ? await settledCentre(target) : target;
    const touch = async () => {
      const finger = await touchDown(page, point);
      await new Promise(resolve => setTimeout(resolve, REST_MS));
      return finger;
    };
    await gesture(name, touch, selector);
  }

  function print() {
    console.log(`\n${title}: median / 95th percentile / slowest, in ms`);
    for (const [name, all] of times) {
      const showsProgress = all.some(({result, answer}) => answer < result);
      const progress = showsProgress ? `   progress ${summary(all.map(time => time.answer))}` : '';
      console.log(`  ${name.padEnd(18)}${summary(all.map(time => time.result))}${progress}`);
    }
  }

  return {add, gesture, tap, print};
}
