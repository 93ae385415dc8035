import {button} from './chordPages';
import {confirmExport, openExport} from './exportSheet';
import {expect, test} from './fixtures';
import {seedStorage} from './seedStorage';

const radio = (page, name) => page.getByRole('radio', {name, exact: true});
const heading = (page, name) => page.getByRole('heading', {name, exact: true});

test('every setting is kept after a reload', async ({page}) => {
  const choices = ['Pad', 'Drop-2', 'CΔ7', 'English'];
  await page.goto('/settings');
  for (const name of choices) await radio(page, name).tap();
  await page.getByRole('textbox', {name: 'Default length'}).fill('12');
  await page.reload();
  for (const name of choices) await expect(radio(page, name)).toBeChecked();
  await expect(page.getByRole('textbox', {name: 'Default length'})).toHaveValue('12');
});

test('Spanish applies at once, on every page', async ({page}) => {
  await page.goto('/');
  await button(page, 'Settings').tap();
  await radio(page, 'Español').tap();
  await expect(heading(page, 'Ajustes')).toBeVisible();
  await button(page, 'Atrás').tap();
  await expect(heading(page, 'Biblioteca')).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(heading(page, 'Biblioteca')).toBeVisible();
});

test.describe('on a Spanish device', () => {
  test.use({locale: 'es-MX'});

  test("the language starts as the device's, and can return to it", async ({page}) => {
    await page.goto('/settings');
    await expect(radio(page, 'Automático')).toBeChecked();
    await radio(page, 'English').tap();
    await expect(heading(page, 'Settings')).toBeVisible();
    await radio(page, 'Automatic').tap();
    await expect(heading(page, 'Ajustes')).toBeVisible();
  });
});

test('the symbol style reaches tiles, staff, Palette and MusicXML without a reload', async ({
  page,
}) => {
  await seedStorage(page, [{chords: [{root: 0, quality: 'maj7'}]}]);
  await page.goto('/');
  await button(page, 'Settings').tap();
  await radio(page, 'CΔ7').tap();
  await button(page, 'Back').tap();
  await page.getByTestId('project-row').tap();

  await expect(page.getByTestId('chord-tile')).toContainText('CΔ7');
  await expect(page.getByTestId('staff')).toContainText('CΔ7');
  await page.getByTestId('chord-tile').tap();
  await expect(button(page, 'FΔ7')).toBeVisible();
  await button(page, 'Close').tap();
  await openExport(page);
  await radio(page, 'MusicXML').tap();
  expect(String((await confirmExport(page)).bytes)).toContain('use-symbols="yes"');
});

test('new defaults reach the Generator, even after it was set otherwise', async ({page}) => {
  await page.goto('/');
  await button(page, 'New Progression').tap();
  await radio(page, 'Open').tap();
  await button(page, 'Back').tap();

  await button(page, 'Settings').tap();
  await radio(page, 'Drop-2').tap();
  await page.getByRole('textbox', {name: 'Default length'}).fill('8');
  await button(page, 'Back').tap();

  await button(page, 'New Progression').tap();
  await expect(radio(page, 'Drop-2')).toBeChecked();
  await expect(page.getByRole('textbox', {name: 'Length'})).toHaveValue('8');
});

test('each licence can be read, with no link out', async ({page}) => {
  await page.goto('/settings');
  for (const [work, words] of [
    ['Rubik', 'The Rubik Project Authors'],
    ['M PLUS 1p', 'The M+ Project Authors'],
    ['Bravura', 'Steinberg Media Technologies'],
    ['FluidR3', 'Frank Wen'],
    ['Font Awesome', 'Creative Commons Attribution 4.0'],
  ]) {
    await expect(page.getByText(words)).toBeHidden();
    await page.getByRole('button', {name: work}).tap();
    await expect(page.getByText(words)).toBeVisible();
  }
  await expect(page.getByRole('link')).toHaveCount(0);
});
