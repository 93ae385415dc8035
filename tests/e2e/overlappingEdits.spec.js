import {plainChords} from '../fixtures/projects';
import {button, chooseFromMenu, expectTiles, gripOf, openSong, tiles} from './chordPages';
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

test('under a busy melody, an edit shows progress until the staff has it', async ({page}) => {
  const melody = Array.from({length: 128}, (_, index) => ({
    pitch: 72,
    startBeat: index / 2,
    durationBeats: 0.5,
  }));
  await openSong(page, {chords: plainChords(16), melody});
  const symbols = page.getByTestId('staff').getByText('Am');
  await expect(symbols.first()).toBeVisible();
  const showedProgress = await button(page, 'Clear').evaluate(async clear => {
    clear.click();
    await Promise.resolve();
    return document.querySelector('[role=progressbar]') !== null;
  });
  expect(showedProgress).toBe(true);
  await expect(page.getByRole('progressbar')).toBeHidden();
  expect(await symbols.count()).toBe(0);
});
