import {INDEX_KEY, projectKeys} from '../../src/services/storage/keys';
import {button} from './chordPages';
import {expect, test} from './fixtures';
import {openBlankMelody, tapCell} from './melodyRoll';
import {seedStorage, storedProjects} from './seedStorage';

const NOTE = {pitch: 72, startBeat: 0, durationBeats: 1};
const TUNE = {chords: [], melody: [NOTE]};
const SONG_KEY = projectKeys.keyOf('song');

const rows = page => page.getByTestId('project-row');
const notes = page => page.getByTestId('roll-note');
const banner = page => page.getByText("Couldn't save");
const storedValue = (page, key) => page.evaluate(name => localStorage.getItem(name), key);

async function storedTunes(page) {
  const projects = await storedProjects(page);
  return Object.fromEntries(projects.map(({name, melody}) => [name, melody.map(n => n.startBeat)]));
}

async function openTune(page) {
  await page.goto('/melody?id=song');
  await expect(notes(page)).toHaveCount(1);
  return page;
}

async function drawNote(page, beat) {
  const count = await notes(page).count();
  await tapCell(page, NOTE.pitch, beat);
  await expect(notes(page)).toHaveCount(count + 1);
}

// However slow the machine, the autosave's one-second timer then cannot be what saved the work.
const stallAutosave = page =>
  page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) => start(run, ms === 1000 ? 1e9 : ms, ...rest);
  });

// Uses up the browser's real quota.
const fillStorage = page =>
  page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      const longer = filler + 'x'.repeat(size);
      try {
        localStorage.setItem('filler', longer);
        filler = longer;
      } catch {
        // Too much, so try half.
      }
    }
  });

// Reads of `key` throw until `window.isMended` is set.
const breakReading = (page, key) =>
  page.addInitScript(broken => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (name) {
      if (name === broken && !window.isMended) throw new Error('Refused');
      return getItem.call(this, name);
    };
  }, key);

test('an edit made 200 ms before the tab closes is there', async ({page, context}) => {
  await seedStorage(page, [TUNE]);
  await stallAutosave(await openTune(page));
  await drawNote(page, 2);
  await page.waitForTimeout(200);
  expect(await storedTunes(page)).toEqual({Song: [0]});
  await page.close();

  const next = await context.newPage();
  await next.goto('/melody?id=song');
  await expect(notes(next)).toHaveCount(2);
});

test('the write happens inside the pagehide event, and on leaving the page', async ({page}) => {
  await seedStorage(page, [TUNE]);
  await stallAutosave(await openTune(page));
  await drawNote(page, 2);
  const written = await page.evaluate(key => {
    window.dispatchEvent(new Event('pagehide'));
    return JSON.parse(localStorage.getItem(key)).melody.length;
  }, SONG_KEY);
  expect(written).toBe(2);

  await drawNote(page, 4);
  await button(page, 'Back').click();
  await expect.poll(() => storedTunes(page)).toEqual({Song: [0, 2, 4]});
});

test('storage full: the banner is on every page, export works, and Retry saves', async ({page}) => {
  await seedStorage(page, [TUNE]);
  await fillStorage(await openTune(page));
  await drawNote(page, 2);
  await expect(banner(page)).toBeVisible();
  await button(page, 'Harmonize').click();
  await expect(page).toHaveURL('/editor?id=song');
  await expect(banner(page)).toBeVisible();

  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await page.getByTestId('export-confirm').click();
  expect((await download).suggestedFilename()).toMatch(/^Song-.*\.mid$/);
  await expect(page).toHaveURL('/editor?id=song');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/melody?id=song');
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText(/· [1-9]\d* chords?/);
  for (const name of ['Settings', 'New Progression']) {
    await button(page, name).click();
    await expect(banner(page)).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Retry').click();
  await expect(banner(page)).toBeVisible();
  expect(await storedTunes(page)).toEqual({Song: [0]});
  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Retry').click();
  await expect(banner(page)).toBeHidden();
  expect(await storedTunes(page)).toEqual({Song: [0, 2]});
});

test('storage full: closing the tab asks first, and deleting a project makes room', async ({
  page,
}) => {
  await seedStorage(page, [TUNE, {id: 'old', name: 'Old'}]);
  await stallAutosave(await openTune(page));
  await fillStorage(page);
  await drawNote(page, 2);
  const question = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await question).dismiss();

  await button(page, 'Back').click();
  await button(page, 'Actions for Old').click();
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await button(page, 'Delete').click();
  await expect(banner(page)).toBeHidden();
  await expect.poll(() => storedTunes(page)).toEqual({Song: [0, 2]});
});

test("two tabs keep, and show, each other's new projects", async ({page, context}) => {
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) await openBlankMelody(tab);
  for (const tab of tabs) {
    await drawNote(tab, 0);
    await button(tab, 'Back').click();
  }
  for (const tab of tabs) await expect(rows(tab)).toHaveCount(2);
  await page.reload();
  await expect(rows(page)).toHaveCount(2);
});

test('two tabs on one project: a change is followed, and a conflict keeps both', async ({
  page,
  context,
}) => {
  await seedStorage(page, [TUNE]);
  await stallAutosave(await openTune(page));
  const other = await openTune(await context.newPage());
  await drawNote(other, 2);
  await expect(notes(page)).toHaveCount(2);

  await drawNote(page, 4);
  await drawNote(other, 6);
  await expect(page.getByText('Your version is kept as “Song (2)”.')).toBeVisible();
  await expect.poll(() => storedTunes(other)).toEqual({Song: [0, 2, 6], 'Song (2)': [0, 2, 4]});
});

test('a project deleted in another tab closes, and leaves a copy', async ({page, context}) => {
  await seedStorage(page, [TUNE]);
  await stallAutosave(await openTune(page));
  await drawNote(page, 2);
  const other = await context.newPage();
  await other.goto('/');
  await button(other, 'Actions for Song').click();
  await other.getByRole('menuitem', {name: 'Delete'}).click();
  await button(other, 'Delete').click();

  await expect(page.getByText('Your version is kept as “Song”.')).toBeVisible();
  for (const tab of [page, other]) await expect(rows(tab)).toHaveCount(1);
  await page.close();
  expect(await storedTunes(other)).toEqual({Song: [0, 2]});
  expect(await storedValue(other, SONG_KEY)).toBeNull();
});

test('with a damaged index, unreadable projects are listed and the rest open', async ({page}) => {
  const raw = {
    [INDEX_KEY]: '{"version":1,"proj',
    [projectKeys.keyOf('torn')]: '{"version":1,"na',
    [projectKeys.keyOf('later')]: '{"version":9,"name":"Later"}',
  };
  await seedStorage(page, [TUNE], {raw});
  await page.goto('/');
  await expect(rows(page)).toHaveText([/Song/, /Later.*newer version/, /Unknown project.*damaged/]);
  await rows(page).nth(1).click();
  await expect(page.getByText('Update the app to open it.')).toBeVisible();
  await button(page, 'Go back').click();
  await rows(page).first().click();
  await expect(notes(page)).toHaveCount(1);
  await button(page, 'Back').click();

  await button(page, 'Actions for Unknown project').click();
  await expect(page.getByRole('menuitem')).toHaveText(['Delete']);
  await page.getByRole('menuitem').click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveCount(2);
  const laterKey = projectKeys.keyOf('later');
  expect(await storedValue(page, laterKey)).toBe(raw[laterKey]);
});

test('a failed read of the index is an error with Retry, not an empty library', async ({page}) => {
  await seedStorage(page, [TUNE]);
  await breakReading(page, INDEX_KEY);
  await page.goto('/');
  await expect(page.getByText("Couldn't load your projects")).toBeVisible();
  await expect(page.getByText('No projects yet')).toBeHidden();
  await page.evaluate(() => (window.isMended = true));
  await button(page, 'Retry').click();
  await expect(rows(page)).toHaveCount(1);
});

test('a link to a project offers Retry if the read fails, and the Library if it is gone', async ({
  page,
}) => {
  await seedStorage(page, [TUNE]);
  await breakReading(page, SONG_KEY);
  await page.goto('/melody?id=song');
  await expect(page.getByText("Couldn't open this project")).toBeVisible();
  await page.evaluate(() => (window.isMended = true));
  await button(page, 'Retry').click();
  await expect(notes(page)).toHaveCount(1);

  for (const link of ['/editor?id=gone', '/editor']) {
    await page.goto(link);
    await expect(page).toHaveURL('/');
    await expect(rows(page)).toHaveCount(1);
  }
});
