import {readMidiBack, readScoreBack} from '../support/readExports';
import {confirmExport, openExport} from './exportSheet';
import {expect, test} from './fixtures';

const ROUTES = ['/', '/generator', '/editor', '/melody', '/export', '/settings'];

test("every route's page starts with a policy that allows only its own origin", async ({
  request,
}) => {
  for (const route of ROUTES) {
    const html = await (await request.get(route)).text();
    const [, policy] = /<head>\s*<meta http-equiv="Content-Security-Policy" content="(.*?)"/.exec(
      html,
    );
    expect(policy.split('; ')).toEqual([
      "default-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      "object-src 'none'",
      "base-uri 'none'",
      "form-action 'none'",
    ]);
  }
});

test('the browser enforces the policy, and a breach fails the test that meets it', async ({
  page,
  faults,
}) => {
  await page.goto('/');
  // Outside the app's origin, yet it needs no network.
  await expect(page.evaluate(() => fetch('data:,hello'))).rejects.toThrow('Failed to fetch');
  await expect.poll(() => faults.join()).toContain('Content Security Policy');
  faults.length = 0;
});

function countNotesStarted() {
  const {start} = AudioBufferSourceNode.prototype;
  window.notesStarted = 0;
  AudioBufferSourceNode.prototype.start = function (...args) {
    window.notesStarted += 1;
    start.apply(this, args);
  };
}

test('acceptance check 11: generate, play, edit and export work with the network cut', async ({
  page,
  context,
}) => {
  const tap = (name, role = 'button') => page.getByRole(role, {name, exact: true}).tap();
  const notesStarted = () => page.evaluate(() => window.notesStarted);
  async function expectSound(act) {
    const before = await notesStarted();
    await act();
    await expect.poll(notesStarted).toBeGreaterThan(before);
  }

  const requests = [];
  context.on('request', request => requests.push(request.url()));
  await page.addInitScript(countNotesStarted);
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  // Samples load after the first page shows, so wait until requests have stopped coming.
  await expect(async () => {
    requests.length = 0;
    await page.waitForTimeout(2000);
    expect(requests).toEqual([]);
  }).toPass();
  await context.setOffline(true);

  await tap('Settings');
  for (const sound of ['Electric piano', 'Piano', 'Pad'])
    await expectSound(() => tap(sound, 'radio'));
  await tap('Back');

  await tap('New Progression');
  await tap('Generate');
  await expect(page.getByText('1 of 8')).toBeVisible();
  await tap('Keep');
  await expect(page).toHaveURL(/editor/);
  await tap('Metronome', 'switch');
  await expectSound(() => tap('Play'));
  await tap('Stop');

  await page.getByTestId('chord-tile').nth(1).tap();
  await tap('A7');
  await tap('Replace');
  await expect(page.getByTestId('chord-tile').nth(1)).toContainText('A7');

  await openExport(page);
  const [chordTrack] = readMidiBack((await confirmExport(page)).bytes).tracks;
  expect(chordTrack.all('marker')[1].text).toBe('A7');
  await openExport(page);
  await tap('MusicXML', 'radio');
  expect(readScoreBack((await confirmExport(page)).bytes).parts[0].harmonies).toHaveLength(4);

  expect(requests).toEqual([]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
