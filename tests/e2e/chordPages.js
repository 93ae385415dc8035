import {expect} from './fixtures';
import {seedStorage} from './seedStorage';
import {centreOf} from './touch';

export const button = (page, name) => page.getByRole('button', {name, exact: true});
export const radio = (page, name) => page.getByRole('radio', {name, exact: true});
export const tiles = page => page.getByTestId('chord-tile');

// The upper part of a tile, clear of its menu button.
export async function gripOf(page, index) {
  const {x, y} = await centreOf(tiles(page).nth(index));
  return {x, y: y - 24};
}

// For each drawn tile, what a screen reader says: [symbol, numeral, function, tag?].
export const tileFaces = page =>
  tiles(page).evaluateAll(all =>
    all.map(tile => tile.querySelector('[aria-label]').ariaLabel.split(', ')),
  );

export const tileSymbols = async page => (await tileFaces(page)).map(([symbol]) => symbol);

export const expectTiles = (page, symbols) =>
  expect.poll(async () => (await tileSymbols(page)).join(' ')).toBe(symbols);

export async function openSong(page, fields = {}) {
  await seedStorage(page, [fields]);
  await page.goto('/editor?id=song');
  await expect(button(page, 'Add chord')).toBeVisible();
}

// In the open Palette, which lists some chords twice.
export const pickChord = (page, symbol) => button(page.getByRole('dialog'), symbol).first().tap();

export async function confirmPalette(page, action) {
  await button(page, action).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function swapChord(page, index, symbol) {
  await tiles(page).nth(index).tap();
  await pickChord(page, symbol);
  await confirmPalette(page, 'Replace');
}

export async function chooseFromMenu(page, index, item) {
  await tiles(page).nth(index).getByRole('button', {name: 'Options for'}).tap();
  await page.getByRole('menuitem', {name: item}).tap();
  await expect(page.getByRole('menu')).toBeHidden();
}
