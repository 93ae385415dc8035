import {plainChords} from '../fixtures/projects';
import {button, chooseFromMenu, expectTiles, openSong, radio, tiles} from './chordPages';
import {expect, test} from './fixtures';
import {centreOf, drag, touchDown} from './touch';

const sheet = page => page.getByRole('dialog');

async function expectSheetUp(page) {
  const lane = await page.getByTestId('chord-lane').boundingBox();
  const gap = async () => (await sheet(page).boundingBox()).y - lane.y - lane.height;
  await expect.poll(gap).toBe(32);
}

test('a tap acts once, and a held control looks pressed', async ({page}) => {
  await openSong(page, {tempo: 100});
  const faster = button(page, 'Increase Tempo');
  await faster.tap();
  const finger = await touchDown(page, await centreOf(faster));
  await expect(faster).toHaveCSS('opacity', '0.5');
  await finger.lift();
  await expect(faster).toHaveCSS('opacity', '1');
  await expect(page.getByRole('textbox', {name: 'Tempo'})).toHaveValue('102');
});

test('a tap ends the typing before it acts', async ({page}) => {
  await page.goto('/generator');
  const length = page.getByRole('textbox', {name: 'Length'});
  await length.fill('99');
  await button(page, 'Decrease Length').tap();
  await expect(length).toHaveValue('15');
  await length.fill('99');
  await button(page, 'Generate').tap();
  await expect(tiles(page)).toHaveCount(16);
});

test('a finger that scrolls or slides off presses nothing', async ({page}) => {
  await openSong(page, {chords: plainChords(24)});
  const tile = await centreOf(tiles(page).nth(5));
  await drag(page, tile, {x: tile.x - 300, y: tile.y});
  const clear = await centreOf(button(page, 'Clear'));
  await drag(page, clear, {x: clear.x, y: clear.y + 300});
  await expect
    .poll(() => page.getByTestId('chord-lane').evaluate(lane => lane.scrollLeft))
    .toBeGreaterThan(0);
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect(sheet(page)).toBeHidden();
});

test('a tile dragged by mouse moves, and opens no Palette', async ({page}) => {
  await openSong(page);
  const [from, to] = await Promise.all([0, 1].map(index => centreOf(tiles(page).nth(index))));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(to.x, to.y, {steps: 10});
  await page.mouse.up();
  await expectTiles(page, 'Am C F G');
  await expect(sheet(page)).toBeHidden();
  await tiles(page).first().click();
  await expect(sheet(page)).toBeVisible();
});

test('a sheet opens again after a swipe, a tap beside it, and a tap above it', async ({page}) => {
  await openSong(page);
  const swipeDown = async () => {
    const {x, y, width} = await sheet(page).boundingBox();
    await drag(page, {x: x + width / 2, y: y - 8}, {x: x + width / 2, y: 800});
  };
  const tapAt = (x, y) => () => page.touchscreen.tap(x, y);
  for (const close of [swipeDown, tapAt(20, 500), swipeDown, tapAt(590, 30)]) {
    await tiles(page).first().tap();
    await expectSheetUp(page);
    await close();
    await expect(sheet(page)).toBeHidden();
  }
});

test('scrolling a chord into view leaves the sheet below the lane', async ({page}) => {
  await openSong(page);
  await tiles(page).first().tap();
  await radio(page, 'Bass E').evaluate(chip => chip.scrollIntoView());
  await expectSheetUp(page);
});

test('a menu gives the focus back, with a ring only for the keyboard', async ({page}) => {
  await openSong(page);
  await chooseFromMenu(page, 0, 'Move right');
  const focused = page.locator(':focus');
  await expectTiles(page, 'Am C F G');
  await expect(focused).toHaveAccessibleName('Options for C');
  await expect(focused).toHaveCSS('outline-style', 'none');
  await button(page, 'Undo').tap();
  await expectTiles(page, 'C Am F G');
  await button(page, 'Redo').tap();
  await expectTiles(page, 'Am C F G');
  await expect(focused).toHaveCSS('outline-style', 'none');
  await button(page, 'Options for F').press('Enter');
  await expect(page.getByRole('menu')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(focused).toHaveAccessibleName('Options for F');
  await expect(focused).toHaveCSS('outline-style', 'auto');
});

test('a sheet stays in sight when its room shrinks, as under a keyboard', async ({page}) => {
  await openSong(page);
  await button(page, 'Export').tap();
  await expect(radio(page, /MIDI/)).toBeInViewport();
  for (const height of [300, 820]) {
    await page.setViewportSize({width: 1180, height});
    const bottom = async () =>
      (await sheet(page).evaluate(body => body.getBoundingClientRect())).bottom;
    await expect.poll(bottom).toBeCloseTo(height, 0);
    await expect(page.getByTestId('export-confirm')).toBeInViewport({ratio: 1});
  }
});

test('the keyboard works a sheet, and gets its place back', async ({page}) => {
  await openSong(page);
  await button(page, /^Key:/).press('Enter');
  await expect(sheet(page)).toBeFocused();
  await radio(page, 'D').press('Enter');
  await radio(page, 'Dorian').press('Space');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Key: D Dorian')).toBeFocused();
});

test('opening a page paints progress first, and takes it away', async ({page}) => {
  await page.goto('/');
  await button(page, 'New Progression').waitFor();
  await page.evaluate(() => {
    window.shown = [];
    requestAnimationFrame(function look() {
      const roles = ['progressbar', 'slider'].filter(role =>
        document.querySelector(`[role=${role}]`),
      );
      window.shown.push(roles.join());
      requestAnimationFrame(look);
    });
  });
  await button(page, 'New Progression').tap();
  await expect(button(page, 'Generate')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  expect(await page.evaluate(() => window.shown)).toContain('progressbar');
});
