import AxeBuilder from '@axe-core/playwright';
import {openSong} from './chordPages';
import {expect, test} from './fixtures';
import {VIEWS} from './views';

const SIZES = [
  {width: 1180, height: 820},
  {width: 820, height: 1180},
  {width: 390, height: 844},
];

async function seriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

async function doubleText(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', {fontSizes: {standard: 32}});
}

// Runs in the page. The text that spills out of its control, or off the screen with no way to it.
function spilledText() {
  const isOutside = (inner, outer, [start, end]) =>
    inner[start] < outer[start] - 1 || inner[end] > outer[end] + 1;
  const isInScroller = (element, axis) =>
    element &&
    (getComputedStyle(element)[axis] === 'auto' || isInScroller(element.parentElement, axis));
  const screen = document.body.getBoundingClientRect();
  const texts = [...document.querySelectorAll('span, h1, h2')].filter(
    text => text.checkVisibility() && !text.closest('[data-testid=piano-roll]'),
  );
  const spills = text => {
    const box = text.getBoundingClientRect();
    const control = text.closest('button')?.getBoundingClientRect();
    return Object.entries({overflowX: ['left', 'right'], overflowY: ['top', 'bottom']}).some(
      ([axis, edges]) =>
        (control && isOutside(box, control, edges)) ||
        (isOutside(box, screen, edges) && !isInScroller(text, axis)),
    );
  };
  // The Palette's star sits on its chip's corner.
  return texts.filter(spills).flatMap(({textContent}) => (textContent === '★' ? [] : textContent));
}

for (const [name, open] of Object.entries(VIEWS)) {
  test(`the ${name} has no serious accessibility violation`, async ({page}) => {
    await expect(await open(page)).toBeVisible();
    // Contrast reads low while a view fades in.
    await expect.poll(() => seriousViolations(page), {timeout: 20000}).toEqual([]);
  });

  test(`the ${name} holds text of twice the size`, async ({page}) => {
    await doubleText(page);
    await expect(await open(page)).toBeVisible();
    for (const size of SIZES) {
      await page.setViewportSize(size);
      await expect.poll(() => page.evaluate(spilledText)).toEqual([]);
    }
  });
}

test("text follows the browser's font size", async ({page}) => {
  await doubleText(page);
  await openSong(page);
  await expect(page.getByText('C Ionian')).toHaveCSS('font-size', '28px');
  await expect(page.getByTestId('chord-tile').getByText('Am')).toHaveCSS('font-size', '39px');
});
