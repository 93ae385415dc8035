import {button, chooseFromMenu, expectTiles, gripOf, openSong, radio, tiles} from './chordPages';
import {expect, test} from './fixtures';
import {touchDown} from './touch';

const undoByKey = page => page.keyboard.press('Control+z');

for (const [item, result] of [
  ['Delete', 'Am F G'],
  ['Duplicate', 'C C Am F G'],
  ['Move right', 'Am C F G'],
  ['Move left', 'C Am F G'],
]) {
  test(`${item} acts on the menu's own chord, after an undo has moved it`, async ({page}) => {
    await openSong(page);
    await chooseFromMenu(page, 0, 'Move right');
    await button(page, 'Options for C').tap();
    await expect(page.getByRole('menu')).toBeVisible();
    await undoByKey(page);
    await expectTiles(page, 'C Am F G');
    await page.getByRole('menuitem', {name: item}).tap();
    await expect(page.getByRole('menu')).toBeHidden();
    await expectTiles(page, result);
  });
}

test('an undo that removes the dragged chord ends the drag', async ({page}) => {
  await openSong(page);
  await chooseFromMenu(page, 3, 'Duplicate');
  await expectTiles(page, 'C Am F G G');
  // Waits until the menu's backdrop has faded.
  await tiles(page).nth(4).hover({trial: true});
  const target = await gripOf(page, 1);
  const finger = await touchDown(page, await gripOf(page, 4));
  await finger.hold();
  await finger.moveTo(target);
  await expect(tiles(page).nth(4)).toHaveCSS('opacity', '0.3');
  await undoByKey(page);
  await expectTiles(page, 'C Am F G');
  await finger.lift();
  await button(page, 'Redo').tap();
  await expectTiles(page, 'C Am F G G');
});

test('a tap on a tile whose chord has just gone does nothing', async ({page}) => {
  await openSong(page);
  await chooseFromMenu(page, 3, 'Duplicate');
  await tiles(page)
    .nth(4)
    .evaluate(async tile => {
      document.querySelector('[aria-label=Undo]').click();
      await Promise.resolve();
      tile.querySelector('button').click();
    });
  await expectTiles(page, 'C Am F G');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an edit is on the staff in the next frame, and the lane follows', async ({page}) => {
  await openSong(page);
  await expect(page.getByTestId('staff')).toHaveText('CAmFG');
  const firstFrame = await button(page, 'Clear').evaluate(async clear => {
    clear.click();
    await new Promise(requestAnimationFrame);
    return {
      staff: document.querySelector('[data-testid=staff]').textContent,
      tiles: document.querySelectorAll('[data-testid=chord-tile]').length,
    };
  });
  expect(firstFrame).toEqual({staff: '', tiles: 4});
  await expect(tiles(page)).toHaveCount(0);
});

test('after edits within one frame, the lane and the controls show the last', async ({page}) => {
  await openSong(page);
  await button(page, /^Key:/).tap();
  await radio(page, 'Dorian').waitFor();
  await page.evaluate(async () => {
    for (const tonic of ['E', 'F', 'D']) {
      document.querySelector(`[role=radio][aria-label=${tonic}]`).click();
      await Promise.resolve();
    }
  });
  await expect(radio(page, 'D')).toBeChecked();
  await button(page, 'Close').tap();
  await expect(button(page, 'Key: D Ionian')).toBeVisible();
  await expectTiles(page, 'D Bm G A');
  await expect(page.getByTestId('staff')).toHaveText('DBmGA');
});

test('a dropped tile never shows in its old place', async ({page}) => {
  await openSong(page);
  const target = await gripOf(page, 1);
  const {x} = await tiles(page).nth(1).boundingBox();
  const finger = await touchDown(page, await gripOf(page, 0));
  await finger.hold();
  await finger.moveTo(target);
  const dragged = await tiles(page).first().elementHandle();
  await expect.poll(async () => (await dragged.boundingBox()).x).toBe(x);
  await dragged.evaluate(tile => {
    window.places = new Set();
    requestAnimationFrame(function look() {
      window.places.add(tile.getBoundingClientRect().x);
      requestAnimationFrame(look);
    });
  });
  await finger.lift();
  await expectTiles(page, 'Am C F G');
  await expect(tiles(page).nth(1)).toHaveCSS('opacity', '1');
  expect(await page.evaluate(() => [...window.places])).toEqual([x]);
});
