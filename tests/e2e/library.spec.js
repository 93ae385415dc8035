import {button} from './chordPages';
import AxeBuilder from '@axe-core/playwright';
import {manyProjects} from '../fixtures/projects';
import {expect, test} from './fixtures';
import {seedStorage, storedProjects} from './seedStorage';

const rows = page => page.getByTestId('project-row');

async function choose(page, name, action) {
  await button(page, `Actions for ${name}`).click();
  await page.getByRole('menuitem', {name: action}).click();
}

test('acceptance check 1: a fresh install shows "No projects yet" and two New buttons', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page.getByRole('button', {name: /^New /})).toHaveText([
    'New Progression',
    'New Harmonization',
  ]);
  await expect(button(page, 'Import File')).toBeVisible();

  await button(page, 'New Harmonization').click();
  await expect(page).toHaveURL('/melody');
  await page.goBack();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await button(page, 'New Progression').click();
  await expect(page).toHaveURL('/generator');
});

test('rows are newest first, and open the Editor or an unharmonized tune', async ({page}) => {
  const melody = [{pitch: 72, startBeat: 0, durationBeats: 1}];
  await seedStorage(page, [
    {name: 'Verse', tonic: 10, spellFlats: true, mode: 'dorian', updatedAt: '2020-03-04T12:00:00Z'},
    {id: 'tune', name: 'Tune', chords: [], melody},
  ]);
  await page.goto('/');
  await expect(rows(page)).toHaveText([
    /Tune.*C Ionian · 0 chords/,
    /Verse.*B♭ Dorian · 4 chords.*Mar 4, 2020/,
  ]);
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);

  await rows(page).first().click();
  await expect(page).toHaveURL('/melody?id=tune');
  await page.goBack();
  await rows(page).last().click();
  await expect(page.getByTestId('chord-tile')).toHaveCount(4);
  await page.goBack();
  await expect(rows(page).last()).toContainText('Mar 4, 2020');
});

test('rename, duplicate and delete last through a restart', async ({page}) => {
  await seedStorage(page, [{}]);
  await page.goto('/');
  await choose(page, 'Song', 'Rename');
  const field = page.getByRole('textbox', {name: 'Name'});
  await expect(field).toBeFocused();
  await field.fill('   ');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await field.fill('x'.repeat(61));
  await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
  await field.fill('  <b>Hook</b> ');
  await field.press('Enter');

  await choose(page, '<b>Hook</b>', 'Duplicate');
  await choose(page, '<b>Hook</b>', 'Duplicate');
  await choose(page, '<b>Hook</b> (2)', 'Delete');
  await button(page, 'Cancel').click();
  await expect(rows(page)).toHaveCount(3);
  await choose(page, '<b>Hook</b>', 'Delete');
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveCount(2);

  await page.reload();
  await expect(rows(page)).toContainText(['<b>Hook</b> (3)', '<b>Hook</b> (2)']);
});

test('a delete that storage refuses is shown, and the row stays', async ({page}) => {
  await seedStorage(page, [{}]);
  await page.goto('/');
  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('Refused');
    };
  });
  await choose(page, 'Song', 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText("Couldn't delete this project")).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
  expect(await storedProjects(page)).toHaveLength(1);
});

test('dates and words follow the language', async ({page}) => {
  await seedStorage(page, [{updatedAt: '2020-01-15T12:00:00Z'}], {settings: {locale: 'es'}});
  await page.goto('/');
  await expect(rows(page)).toHaveText(/C Jónico · 4 acordes.*15 ene 2020/);
});

test('1,000 projects open from the index, and only rows near the screen are drawn', async ({
  page,
}) => {
  await seedStorage(page, manyProjects(1000));
  await page.addInitScript(() => {
    const {getItem} = Storage.prototype;
    window.keysRead = [];
    Storage.prototype.getItem = function (key) {
      window.keysRead.push(key);
      return getItem.call(this, key);
    };
  });
  await page.goto('/');
  await expect(rows(page).first()).toContainText('Song 1');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100000);
    await expect(button(page, 'Actions for Song 1000')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  expect(await rows(page).count()).toBeLessThan(120);
  expect(await page.evaluate(() => window.keysRead.filter(key => key.includes('project')))).toEqual(
    [],
  );

  await choose(page, 'Song 1000', 'Duplicate');
  await expect(button(page, 'Actions for Song 1000 (2)')).toBeInViewport();
});
