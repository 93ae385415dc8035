import {button} from './chordPages';
import {readdirSync} from 'node:fs';
import {SOUNDS} from '../../src/services/audio/sounds';
import {expect, test} from './fixtures';
import {expectSound, level, listenIn} from './listening';
import {seedStorage} from './seedStorage';

const SAMPLE_COUNT = readdirSync('src/assets/samples').filter(file =>
  file.endsWith('.flac'),
).length;

const samplesFetched = page =>
  page.evaluate(
    () =>
      performance.getEntriesByType('resource').filter(({name}) => name.endsWith('.flac')).length,
  );
const expectSilence = page => expect.poll(() => level(page)).toBe(0);
const setBroken = (page, isBroken) => page.evaluate(is => (window.heard.isBroken = is), isBroken);

async function openEditor(page, settings) {
  await seedStorage(page, [{tempo: 120}], {settings});
  await page.goto('/editor?id=song');
  await expect(page.getByTestId('chord-tile')).toHaveCount(4);
}

async function playLoop(page) {
  await page.getByRole('switch', {name: 'Loop'}).tap();
  await button(page, 'Play').tap();
  await expectSound(page);
}

test.beforeEach(({page}) => page.addInitScript(listenIn));

for (const sound of SOUNDS) {
  test(`${sound} first sounds after the network is cut`, async ({page, context}) => {
    await openEditor(page, {sound});
    await expect.poll(() => samplesFetched(page)).toBe(SAMPLE_COUNT);
    await context.setOffline(true);
    const isOpen = () => window.heard.contexts.some(({state}) => state !== 'closed');
    await expect.poll(() => page.evaluate(isOpen)).toBe(false);
    await page.getByTestId('chord-tile').first().tap();
    await expectSound(page);
    await expectSilence(page);
  });
}

test('Play sounds each chord a bar apart, and stops by itself', async ({page}) => {
  await seedStorage(page, [{tempo: 240}]);
  await page.goto('/editor?id=song');
  await button(page, 'Play').tap();
  await expectSound(page);
  await expect(button(page, 'Play')).toBeVisible();
  await expectSilence(page);
  const times = await page.evaluate(() => [...new Set(window.heard.starts)]);
  expect(times.map(time => Math.round((time - times[0]) * 1000))).toEqual([0, 1000, 2000, 3000]);
});

test('a tapped chord does not stop playback, and Stop does', async ({page}) => {
  await openEditor(page, {sound: 'pad'});
  await playLoop(page);
  await page.getByTestId('chord-tile').nth(1).tap();
  await page.waitForTimeout(3000);
  await expectSound(page);
  await page.keyboard.press('Escape');
  await button(page, 'Stop').tap();
  await expectSilence(page);
});

for (const name of ['Back', 'Export']) {
  test(`leaving by ${name} stops playback`, async ({page}) => {
    await openEditor(page, {sound: 'pad'});
    await playLoop(page);
    await button(page, name).tap();
    await expectSilence(page);
  });
}

test('the background stops playback, and Play works on return', async ({page}) => {
  const setVisibility = value =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await openEditor(page, {sound: 'pad'});
  await playLoop(page);
  await setVisibility('hidden');
  await expect(button(page, 'Play')).toBeVisible();
  await expect.poll(() => level(page)).toBeLessThan(0.001);
  await setVisibility('visible');
  await button(page, 'Play').tap();
  await expectSound(page);
});

test('Regenerate during playback plays the next candidate', async ({page}) => {
  await seedStorage(page, [], {settings: {sound: 'pad'}});
  await page.goto('/generator');
  await button(page, 'Generate').tap();
  await playLoop(page);
  await button(page, 'Regenerate').tap();
  await expect(page.getByText('2 of 8')).toBeVisible();
  await page.waitForTimeout(1500);
  await expect(button(page, 'Stop')).toBeVisible();
  await expectSound(page);
});

test('failed output shows one toast, and editing goes on', async ({page}) => {
  const toast = page.getByText('Couldn’t play sound');
  await openEditor(page);
  await setBroken(page, true);
  await button(page, 'Play').tap();
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();

  await button(page, 'Play').tap();
  await button(page, 'Add chord').tap();
  await page.getByRole('button', {name: /^Dm\b/}).first().tap();
  await button(page, 'Add').tap();
  await expect(page.getByTestId('chord-tile')).toHaveCount(5);
  await expect(toast).not.toBeInViewport({timeout: 100});

  await setBroken(page, false);
  await page.getByTestId('chord-tile').first().tap();
  await expectSound(page);
  await setBroken(page, true);
  await page.getByRole('button', {name: /^Dm\b/}).last().tap();
  await expect(toast).toBeInViewport();
});
