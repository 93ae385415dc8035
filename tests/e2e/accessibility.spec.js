import AxeBuilder from '@axe-core/playwright';
import {manyProjects} from '../fixtures/projects';
import {button, chooseFromMenu, openSong, radio, tiles} from './chordPages';
import {expect, test} from './fixtures';
import {seedStorage} from './seedStorage';

async function seriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

// Each opens a view, and gives something that shows once it is ready.
const VIEWS = {
  async Library(page) {
    await seedStorage(page, manyProjects(3));
    await page.goto('/');
    return page.getByTestId('project-row').first();
  },
  async Generator(page) {
    await page.goto('/generator');
    await button(page, 'Generate').tap();
    return tiles(page).first();
  },
  async Editor(page) {
    await openSong(page);
    return tiles(page).first();
  },
  async Palette(page) {
    await openSong(page);
    await tiles(page).first().tap();
    return radio(page, 'Bass E');
  },
  async 'tile menu'(page) {
    await openSong(page);
    await button(page, 'Options for C').tap();
    return page.getByRole('menu');
  },
  async 'duration sheet'(page) {
    await openSong(page);
    await chooseFromMenu(page, 0, 'Change duration');
    return radio(page, '2 bars');
  },
  async 'key sheet'(page) {
    await openSong(page);
    await button(page, 'Key: C Ionian').tap();
    return radio(page, 'Dorian');
  },
};

for (const [name, open] of Object.entries(VIEWS)) {
  test(`the ${name} has no serious accessibility violation`, async ({page}) => {
    await expect(await open(page)).toBeVisible();
    // Contrast reads low while a view fades in.
    await expect.poll(() => seriousViolations(page), {timeout: 20000}).toEqual([]);
  });
}
