import {expectedNotes, readMidiBack} from '../support/readExports';
import {button, expectTiles, radio, swapChord, tileFaces, tiles, tileSymbols} from './chordPages';
import {confirmExport, openExport} from './exportSheet';
import {expect, test} from './fixtures';
import {storedProjects} from './seedStorage';
import {centreOf, drag} from './touch';

const C_MAJOR_TRIADS = ['C', 'Dm', 'Em', 'F', 'G', 'Am', 'Bdim', 'B°'];

const dial = (page, name) => page.getByRole('slider', {name});
const valueOf = async knob => Number(await knob.getAttribute('aria-valuenow'));
const position = (page, rank) => page.getByText(`${rank} of 8`, {exact: true});
const staleMark = page => page.getByText('Settings changed');

async function setDial(knob, tens) {
  await knob.press('Home');
  for (let step = 0; step < tens; step++) await knob.press('PageUp');
  await expect(knob).toHaveAttribute('aria-valuenow', String(tens * 10));
}

async function generate(page) {
  await button(page, 'Generate').tap();
  await expect(position(page, 1)).toBeVisible();
  await expect(tiles(page).first()).toBeVisible();
}

async function slide(page, knob, pixels) {
  const from = await centreOf(knob);
  await drag(page, from, {x: from.x + pixels, y: from.y});
}

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.getByRole('button', {name: /^New progression/i}).tap();
  await expect(button(page, 'Keep')).toBeDisabled();
});

test('acceptance check 2: no tension gives triads from C to a cadence on C', async ({page}) => {
  await radio(page, 'C').tap();
  await radio(page, 'Ionian').tap();
  await page.getByRole('textbox', {name: 'Length'}).fill('4');
  await setDial(dial(page, 'Tension'), 0);
  await generate(page);

  const symbols = await tileSymbols(page);
  expect(symbols).toHaveLength(4);
  expect(C_MAJOR_TRIADS).toEqual(expect.arrayContaining(symbols));
  expect(symbols.join(' ')).toMatch(/^C \S+ (G|F|Bdim|B°) C$/);
});

test('acceptance check 3: Regenerate goes down the scores and wraps', async ({page}) => {
  await generate(page);
  const best = await tileSymbols(page);
  const scores = [];
  for (let rank = 1; rank <= 8; rank++) {
    await expect(position(page, rank)).toBeVisible();
    scores.push(Number((await page.getByTestId('score').innerText()).match(/\d+/)[0]));
    await button(page, 'Regenerate').tap();
  }
  await expect(position(page, 1)).toBeVisible();
  await expectTiles(page, best.join(' '));
  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
});

test('acceptance check 4: high tension brings chords from outside the key', async ({page}) => {
  await setDial(dial(page, 'Tension'), 9);
  const tags = [];
  for (let set = 0; set < 5; set++) {
    await generate(page);
    tags.push(...(await tileFaces(page)).map(face => face[3]));
  }
  expect(tags.join()).toMatch(/secondary dominant|borrowed|tritone sub/);
});

test('a kept and edited progression is exported with its stored voicing', async ({page}) => {
  await generate(page);
  const symbols = await tileSymbols(page);
  await button(page, 'Keep').tap();
  await expect(button(page, 'Add chord')).toBeVisible();
  await expectTiles(page, symbols.join(' '));
  await swapChord(page, 1, 'A7');
  await expect
    .poll(async () => (await storedProjects(page))[0]?.chords[1])
    .toMatchObject({root: 9, source: 'palette'});

  await openExport(page);
  const {name, bytes} = await confirmExport(page);
  const [project] = await storedProjects(page);
  expect(name).toMatch(/\.mid$/);
  expect(readMidiBack(bytes).tracks.map(track => track.notes)).toEqual([
    expectedNotes(project).chords,
  ]);
});

test('a dial follows a slide on its knob, a tap on its ring and the keyboard', async ({page}) => {
  const knob = dial(page, 'Brightness');
  await slide(page, knob, 260);
  await expect.poll(() => valueOf(knob)).toBe(100);
  await knob.tap({position: {x: 52, y: 11}});
  await expect.poll(() => valueOf(knob)).toBe(50);
  for (const [key, value] of [
    ['ArrowUp', 51],
    ['PageDown', 41],
    ['ArrowLeft', 40],
    ['End', 100],
    ['ArrowRight', 100],
    ['Home', 0],
  ]) {
    await knob.press(key);
    await expect.poll(() => valueOf(knob)).toBe(value);
  }
});

test('a button takes the tap that follows a quick dial drag', async ({page}) => {
  const target = await centreOf(button(page, 'Generate'));
  await slide(page, dial(page, 'Tension'), 400);
  await page.touchscreen.tap(target.x, target.y);
  await expect(position(page, 1)).toBeVisible();
  await expect(staleMark(page)).toBeHidden();
  expect(await valueOf(dial(page, 'Tension'))).toBe(100);
});

test('changed inputs mark the candidate as stale until Generate', async ({page}) => {
  await generate(page);
  const symbols = await tileSymbols(page);
  await expect(staleMark(page)).toBeHidden();
  await radio(page, 'Dorian').tap();
  await expect(staleMark(page)).toBeVisible();
  await expectTiles(page, symbols.join(' '));
  await generate(page);
  await expect(staleMark(page)).toBeHidden();
  await expect(page.getByText('C Dorian')).toBeVisible();
});

test('the inputs and the candidate are still there after the Editor', async ({page}) => {
  await radio(page, 'D').tap();
  await setDial(dial(page, 'Tension'), 7);
  await generate(page);
  await button(page, 'Regenerate').tap();
  await button(page, 'Keep').tap();
  await expect(button(page, 'Add chord')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(position(page, 2)).toBeVisible();
  await expect(radio(page, 'D')).toBeChecked();
  expect(await valueOf(dial(page, 'Tension'))).toBe(70);
});

test('a reload keeps the inputs and drops the set, and Back still leaves', async ({page}) => {
  const choices = ['Flats', 'E♭', 'Dorian', '2', 'Open'];
  for (const name of choices) await radio(page, name).tap();
  await button(page, 'Increase Length').tap();
  await button(page, 'Decrease Tempo').tap();
  await setDial(dial(page, 'Brightness'), 0);
  await setDial(dial(page, 'Tension'), 7);
  await generate(page);
  await expect(page).toHaveURL(url => url.searchParams.get('inputs')?.includes('"tension":70'));

  await page.reload();
  for (const name of choices) await expect(radio(page, name)).toBeChecked();
  await expect(page.getByRole('textbox', {name: 'Length'})).toHaveValue('5');
  await expect(page.getByRole('textbox', {name: 'Tempo'})).toHaveValue('99');
  expect(await valueOf(dial(page, 'Brightness'))).toBe(0);
  expect(await valueOf(dial(page, 'Tension'))).toBe(70);
  await expect(button(page, 'Keep')).toBeDisabled();
  await page.goBack();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('inputs in the address count only where they make sense', async ({page}) => {
  const open = text => page.goto(`/generator?inputs=${encodeURIComponent(text)}`);
  await open(JSON.stringify({tonic: 2, mode: 'locrian', bars: 999, tension: '70', id: 'x'}));
  await generate(page);
  await expect(page.getByText('D Ionian')).toBeVisible();
  await expect(tiles(page)).toHaveCount(4);
  expect(await valueOf(dial(page, 'Tension'))).toBe(30);

  await open('{"tonic":2');
  await expect(radio(page, 'C')).toBeChecked();
});
