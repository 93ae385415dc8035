import {button} from './chordPages';
import {expect, test} from './fixtures';
import {cell, dragAlong, drawBeats, openBlankMelody, shownNotes, tapCell} from './melodyRoll';
import {drag} from './touch';

const C_E_G = [60, 64, 67];

const expectNotes = (page, ...notes) => expect.poll(() => shownNotes(page)).toEqual(notes);
const keyButton = page => page.getByRole('button', {name: /^Key: /});
const firstTile = page => page.getByTestId('chord-tile').first();

test.beforeEach(({page}) => openBlankMelody(page));

test('acceptance check 8: C, E and G are harmonized by a chord with C and E', async ({page}) => {
  await expect(button(page, 'Harmonize')).toBeDisabled();
  await drawBeats(page, C_E_G);
  await expectNotes(page, [60, 0, 1], [64, 1, 1], [67, 2, 1]);
  await page.getByRole('radio', {name: '1', exact: true}).tap();
  await button(page, 'Harmonize').tap();
  await expect(page).toHaveURL(/\/editor\?id=/);
  await expect(firstTile(page).getByText(/^C(maj7)?$/)).toBeVisible();
});

test('a tap draws, a second tap deletes, and one note sounds at a time', async ({page}) => {
  await tapCell(page, 60, 0);
  await tapCell(page, 62, 0.5);
  await expectNotes(page, [60, 0, 0.5], [62, 0.5, 1]);
  await tapCell(page, 62, 1);
  await expectNotes(page, [60, 0, 0.5]);
  await button(page, 'Undo').tap();
  await expectNotes(page, [60, 0, 0.5], [62, 0.5, 1]);
});

test('a drag sets the length, as one undo step, and new notes take it', async ({page}) => {
  await tapCell(page, 60, 0);
  await dragAlong(page, 60, [0.75, 1.75]);
  await tapCell(page, 64, 3);
  await expectNotes(page, [60, 0, 2], [64, 3, 2]);
  await dragAlong(page, 60, [1, 6]);
  await expectNotes(page, [60, 0, 3], [64, 3, 2]);
  await button(page, 'Undo').tap();
  await expectNotes(page, [60, 0, 2], [64, 3, 2]);
});

test('a held finger or a mouse draws and sets the length at once', async ({page}) => {
  await dragAlong(page, 67, [0, 2.25], {longPress: true});
  await expectNotes(page, [67, 0, 2.5]);

  const [from, to] = [await cell(page, 65, 4), await cell(page, 65, 4.5)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 5});
  await page.mouse.up();
  await expectNotes(page, [67, 0, 2.5], [65, 4, 0.75]);
});

test('the roll scrolls both ways, by touch and wheel, without drawing', async ({page}) => {
  await tapCell(page, 67, 6);
  const start = await cell(page, 67, 6);
  const moved = async axis => (await cell(page, 67, 6))[axis] - start[axis];

  await drag(page, start, {x: start.x, y: start.y + 150});
  await expect.poll(() => moved('y')).toBeGreaterThanOrEqual(149);
  await drag(page, {x: 700, y: 200}, {x: 400, y: 200});
  await expect.poll(() => moved('x')).toBeLessThanOrEqual(-299);
  await expect(page.getByTestId('roll-bar-3')).toBeInViewport();

  await page.mouse.move(400, 400);
  await page.mouse.wheel(-5000, 5000);
  await expect(page.getByTestId('roll-key-48')).toBeInViewport({ratio: 0.9});
  await expect.poll(() => moved('x')).toBe(0);
  await tapCell(page, 48, 0);
  await expectNotes(page, [48, 0, 1], [67, 6, 1]);
});

test('the first note makes the project in place, and it survives a reload', async ({page}) => {
  await page.mouse.move(400, 400);
  await page.mouse.wheel(0, -5000);
  await expect(page.getByTestId('roll-key-84')).toBeInViewport();
  await drawBeats(page, [84, 83]);
  await expect(page).toHaveURL(/\/melody\?id=/);
  await expectNotes(page, [84, 0, 1], [83, 1, 1]);

  // Autosave runs a second after the edit.
  await page.waitForTimeout(1500);
  await page.reload();
  await expectNotes(page, [84, 0, 1], [83, 1, 1]);
  await expect(page.getByTestId('roll-note').first()).toBeInViewport();
});

test('backing out of a blank tune leaves no project', async ({page}) => {
  await button(page, 'Increase Tempo').tap();
  await button(page, 'Back').tap();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('the length stops at the last bar that has a note', async ({page}) => {
  await tapCell(page, 60, 8);
  await button(page, 'Decrease Length').tap();
  await expect(button(page, 'Decrease Length')).toBeDisabled();
  await expect(page.getByText('first delete the notes in bar 3')).toBeVisible();
  await expectNotes(page, [60, 8, 1]);
});

test('the key follows the notes until it is chosen, and can follow them again', async ({page}) => {
  await drawBeats(page, [62, 66, 69, 67, 66, 64, 61, 62]);
  await expect(keyButton(page)).toHaveAccessibleName('Key: D Ionian');
  const notes = await shownNotes(page);

  await keyButton(page).tap();
  await page.getByRole('radio', {name: 'Dorian'}).click();
  await button(page, 'Close').click();
  await expectNotes(page, ...notes);
  await tapCell(page, 62, 8);
  await expect(keyButton(page)).toHaveAccessibleName('Key: D Dorian');

  await keyButton(page).tap();
  await button(page, 'Use the suggested key').click();
  await button(page, 'Close').click();
  await expect(keyButton(page)).toHaveAccessibleName('Key: D Ionian');
});

test('harmonizing again is one undo step, and piles up no pages', async ({page}) => {
  await drawBeats(page, C_E_G);
  await button(page, 'Harmonize').tap();

  await button(page, 'Melody').tap();
  await drawBeats(page, [62, 66, 69]);
  await button(page, 'Harmonize').tap();
  await expect(firstTile(page).getByText(/^D(maj7)?$/)).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(firstTile(page).getByText(/^C(maj7)?$/)).toBeVisible();

  await button(page, 'Back').tap();
  await expectNotes(page, [62, 0, 1], [66, 1, 1], [69, 2, 1]);
  await button(page, 'Back').tap();
  await expect(page.getByTestId('project-row')).toHaveCount(1);
  await expect(page.getByTestId('project-row')).toBeVisible();
});

test('the keyboard draws, lengthens and deletes', async ({page}) => {
  const roll = page.getByTestId('piano-roll');
  await roll.focus();
  for (const key of ['ArrowUp', 'ArrowUp', 'ArrowRight', 'Enter', 'Shift+ArrowRight']) {
    await page.keyboard.press(key);
  }
  await expectNotes(page, [62, 0.25, 1.25]);
  await expect(roll).toHaveAccessibleName(/D4, bar 1, beat 1.25: note, length 1.25/);
  await page.keyboard.press('Enter');
  await expectNotes(page);
});

test('on a phone the options are in a sheet', async ({page}) => {
  await drawBeats(page, C_E_G);
  await page.setViewportSize({width: 390, height: 844});
  await expect(button(page, 'Harmonize')).toBeInViewport({ratio: 1});
  await button(page, 'Options').tap();
  await expect(page.getByRole('slider', {name: 'Tension'})).toBeInViewport();
});
