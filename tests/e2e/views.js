import {manyProjects} from '../fixtures/projects';
import {button, chooseFromMenu, openSong, radio, tiles} from './chordPages';
import {seedStorage} from './seedStorage';

const TUNE = {
  kind: 'harmonization',
  melody: [{pitch: 64, startBeat: 0, durationBeats: 2, velocity: 96}],
};

async function openLibrary(page) {
  await seedStorage(page, manyProjects(3));
  await page.goto('/');
  return page.getByTestId('project-row').first();
}

const libraryDialog = (item, action) => async page => {
  await button(await openLibrary(page), /^Actions for/).tap();
  await page.getByRole('menuitem', {name: item}).tap();
  return button(page, action);
};

async function openMelody(page) {
  await seedStorage(page, [TUNE]);
  await page.goto('/melody?id=song');
  return page.getByTestId('roll-note');
}

// Every page, sheet and dialog. Each opens its view, and gives something that shows once it is ready.
export const VIEWS = {
  async 'empty Library'(page) {
    await page.goto('/');
    return page.getByText('No projects yet');
  },
  Library: openLibrary,
  'rename dialog': libraryDialog('Rename', 'Save'),
  'delete dialog': libraryDialog('Delete', 'Delete'),
  async Generator(page) {
    await page.goto('/generator');
    await button(page, 'Generate').tap();
    return tiles(page).first();
  },
  async Editor(page) {
    await openSong(page, TUNE);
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
    await button(page, /C Ionian/).tap();
    return radio(page, 'Dorian');
  },
  async 'Export sheet'(page) {
    await openSong(page, TUNE);
    await button(page, 'Export').tap();
    return page.getByTestId('export-confirm');
  },
  Melody: openMelody,
  async "melody's key sheet"(page) {
    await openMelody(page);
    await button(page, /^Key:/).tap();
    return radio(page, 'Dorian');
  },
  async "melody's options sheet"(page) {
    await page.setViewportSize({width: 390, height: 844});
    await openMelody(page);
    await button(page, 'Options').tap();
    return page.getByRole('slider', {name: 'Tension'});
  },
  async Settings(page) {
    await page.goto('/settings');
    return radio(page, 'Piano');
  },
};
