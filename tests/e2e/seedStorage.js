import {projectKeys, SETTINGS_KEY} from '../../src/services/storage/keys';
import {decodeProject} from '../../src/services/storage/projectRecord';
import {makeProject, storedLibrary} from '../fixtures/projects';

// Call before the first `goto`. Each project is given as makeProject's fields, so {} will do, and
// its id is 'song' unless given. `raw` adds or replaces stored values. A reload seeds nothing again.
//   await seedStorage(page, [{chords: [{root: 2, quality: 'm7'}]}]);
//   await page.goto('/editor?id=song');
export async function seedStorage(page, projects, {settings, raw = {}} = {}) {
  const pairs = [...storedLibrary(projects.map(makeProject)), ...Object.entries(raw)];
  if (settings) pairs.push([SETTINGS_KEY, JSON.stringify({version: 1, ...settings})]);
  await page.addInitScript(seeds => {
    if (location.protocol !== 'http:' || localStorage.getItem('seeded')) return;
    for (const [key, value] of [...seeds, ['seeded', '1']]) localStorage.setItem(key, value);
  }, pairs);
}

// The projects as they are stored now, in no order.
export async function storedProjects(page) {
  const values = await page.evaluate(() => ({...localStorage}));
  return projectKeys
    .idsIn(Object.keys(values))
    .map(id => decodeProject(id, values[projectKeys.keyOf(id)]).project);
}
