import {makeProject} from '../fixtures/projects';
import {expectedNotes, readMidiBack, readScoreBack} from '../support/readExports';
import {confirmExport, openExport} from './exportSheet';
import {expect, test} from './fixtures';
import {seedStorage} from './seedStorage';

const TUNE = {
  name: 'Night drive',
  tempo: 96,
  melody: [72, 76, 77, 74].map((pitch, bar) => ({pitch, startBeat: bar * 4, durationBeats: 3})),
};

const radio = (page, name) => page.getByRole('radio', {name, exact: true});

async function openSheetOf(page, fields) {
  await seedStorage(page, [fields]);
  await page.goto('/editor?id=song');
  await openExport(page);
}

test('acceptance check 10: MIDI with the melody has two tracks at the project tempo', async ({
  page,
}) => {
  await openSheetOf(page, TUNE);
  await expect(radio(page, 'MIDI')).toBeChecked();
  await expect(radio(page, 'Yes')).toBeChecked();

  const {name, bytes} = await confirmExport(page);
  const {header, tempo, tracks} = readMidiBack(bytes);
  const {chords, melody} = expectedNotes(makeProject(TUNE));
  expect(name).toBe('Night-drive-C-major.mid');
  expect(header).toMatchObject({format: 1, numTracks: 2, ticksPerBeat: 480});
  expect(tempo).toBe(96);
  expect(tracks.map(track => track.notes)).toEqual([chords, melody]);
  await expect(page).toHaveURL(/editor\/?\?id=song/);
});

test('acceptance check 12: a project with all chords deleted cannot be exported', async ({
  page,
}) => {
  await seedStorage(page, [{chords: [{root: 0, quality: 'maj'}]}]);
  await page.goto('/editor?id=song');
  await page.getByRole('button', {name: 'Options for C'}).tap();
  await page.getByRole('menuitem', {name: 'Delete'}).tap();
  await expect(page.getByRole('button', {name: 'Export', exact: true})).toBeDisabled();

  await page.goto('/export?id=song');
  await expect(page.getByTestId('export-confirm')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('no chords to export');
});

test('the melody can be left out, under another file name', async ({page}) => {
  await openSheetOf(page, TUNE);
  await radio(page, 'No').tap();
  await page.getByLabel('File name').fill('Chords only');
  const {name, bytes} = await confirmExport(page);
  expect(name).toBe('Chords-only-C-major.mid');
  expect(readMidiBack(bytes).tracks).toHaveLength(1);
});

test('a project without a melody is not asked about one', async ({page}) => {
  await openSheetOf(page, {});
  await expect(page.getByRole('radiogroup')).toHaveCount(1);
  await expect(page.getByText('Include melody')).toBeHidden();
});

for (const [title, stem] of [
  ['R&B <demo> a/b', 'R-B-demo-a-b'],
  ['小星星 100% #1', '小星星-100-1'],
  ['..', 'Untitled'],
]) {
  test(`MusicXML of "${title}" has the safe name shown, and its title intact`, async ({page}) => {
    const project = {...TUNE, name: title, tonic: 6, spellFlats: false};
    const fileName = `${stem}-Fsharp-major.musicxml`;
    await openSheetOf(page, project);
    await radio(page, 'MusicXML').tap();
    await expect(page.getByText(`Exports as ${fileName}`)).toBeVisible();

    const {name, bytes} = await confirmExport(page);
    const {score, parts} = readScoreBack(bytes);
    const {chords, melody} = expectedNotes(makeProject(project));
    expect(name).toBe(fileName);
    expect(score.one('work').one('work-title').text).toBe(title);
    expect(parts.map(part => part.notes)).toEqual([melody, chords]);
  });
}

test('the sheet holds keyboard focus, and Escape closes it even from the name field', async ({
  page,
}) => {
  await openSheetOf(page, TUNE);
  const focusedInSheet = page
    .getByRole('dialog', {name: 'Export'})
    .and(page.locator(':focus-within'));
  for (let presses = 0; presses < 12; presses++) {
    await expect(focusedInSheet).toHaveCount(1);
    await page.keyboard.press('Tab');
  }
  await page.getByLabel('File name').press('Escape');
  await expect(page.getByTestId('export-confirm')).toBeHidden();
  await expect(page).toHaveURL(/editor\/?\?id=song/);
});

test("after a reload, closing leads to the project's Editor", async ({page}) => {
  await openSheetOf(page, TUNE);
  await page.reload();
  await page.getByRole('button', {name: 'Close'}).tap();
  await expect(page.getByTestId('chord-tile')).toHaveCount(4);
  await expect(page).toHaveURL(/editor\/?\?id=song/);
});

test('a link to a missing project leads to the Library', async ({page}) => {
  await page.goto('/export?id=gone');
  await expect(page.getByText('No projects yet')).toBeVisible();
});
