import {centreOf} from '../../tests/e2e/touch';
import {percentile} from '../support/measure.mjs';

export async function slowDown(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate: 4});
}

// Runs in the page: from the finger lifting to the paint after `selector` appears or changes.
function watch(selector) {
  const look = () => [...document.querySelectorAll(selector)];
  const before = look();
  window.tapTime = new Promise(resolve => {
    let start;
    addEventListener('pointerup', event => (start = event.timeStamp), {capture: true, once: true});
    const observer = new MutationObserver(records => {
      const now = look();
      const isInside = ({target}) => now.some(element => element.contains(target));
      if (!start || (now.length === before.length && !records.some(isInside))) return;
      observer.disconnect();
      requestAnimationFrame(() => {
        const afterPaint = new MessageChannel();
        afterPaint.port1.onmessage = () => resolve(performance.now() - start);
        afterPaint.port2.postMessage(null);
      });
    });
    const everything = {subtree: true, childList: true, attributes: true, characterData: true};
    observer.observe(document.body, everything);
  });
}

const SETTLE_MS = 250;

async function settledCentre(locator) {
  await locator.scrollIntoViewIfNeeded();
  await locator.hover({trial: true});
  return centreOf(locator);
}

// Collects tap times by name. A target is a locator or a point.
export function stopwatch(page, title) {
  const times = new Map();
  return {
    async tap(name, target, selector) {
      // The search for the target is over before the clock starts, so it is not timed.
      const {x, y} = target.tap ? await settledCentre(target) : target;
      await page.waitForTimeout(SETTLE_MS);
      await page.evaluate(watch, selector);
      await page.touchscreen.tap(x, y);
      this.add(name, await page.evaluate(() => window.tapTime));
    },
    add: (name, ms) => times.set(name, [...(times.get(name) ?? []), ms]),
    print() {
      console.log(`\n${title}: median / 95th percentile`);
      for (const [name, all] of times) {
        const [median, worst] = [0.5, 0.95].map(share => percentile(all, share).toFixed(0));
        console.log(`  ${name.padEnd(24)} ${median.padStart(5)} / ${worst.padStart(5)} ms`);
      }
    },
  };
}

export const ROUNDS = Array.from({length: Number(process.env.ROUNDS ?? 10)}, (_, round) => round);
