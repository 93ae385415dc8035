import {showToast} from '~/common/toast';
import {projectKeys, SETTINGS_KEY} from '~/services/storage/keys';
import {makeProject, storedLibrary} from '../../tests/fixtures/projects';
import {startApp} from '../../tests/fixtures/startApp';
import {createTabStorage} from '../../tests/support/memoryStorage';
import {flushSaves} from './autosave';
import {deleteProject} from './library';
import {createProject, editProject, undo} from './projects';
import {changeSettings, selectSettings} from './settings';

jest.mock('~/common/toast');

const SONG_KEY = projectKeys.keyOf('song');
const wait = ms => jest.advanceTimersByTimeAsync(ms);
let here;
let there;

function storedTempos() {
  const {values} = here.storage;
  const records = projectKeys
    .idsIn([...values.keys()])
    .map(id => JSON.parse(values.get(projectKeys.keyOf(id))));
  return Object.fromEntries(records.map(({name, tempo}) => [name, tempo]));
}

function saveTempo(tab, tempo) {
  tab.dispatch(editProject('song', {tempo}));
  return tab.dispatch(flushSaves());
}

beforeEach(async () => {
  jest.useFakeTimers();
  showToast.mockClear();
  const values = new Map(storedLibrary([makeProject()]));
  here = await startApp(createTabStorage(values), {open: 'song'});
  there = await startApp(createTabStorage(values), {open: 'song'});
});

test('tabs that hear nothing of each other erase neither projects nor settings', async () => {
  here.dispatch(createProject({name: 'Here'}));
  there.dispatch(createProject({name: 'There'}));
  await Promise.all([here.dispatch(flushSaves()), there.dispatch(flushSaves())]);
  here.dispatch(changeSettings({sound: 'pad'}));
  await wait(0);
  there.dispatch(changeSettings({locale: 'es'}));
  await wait(0);
  const next = await here.restart();
  expect(next.names().sort()).toEqual(['Here', 'Song', 'There']);
  expect(next.select(selectSettings)).toMatchObject({sound: 'pad', locale: 'es'});
});

test.each([
  ['each key', keys => keys],
  ['that anything may have changed', () => [null]],
])('a tab with nothing unsaved follows the other, hearing %s', async (_, news) => {
  const id = there.dispatch(createProject({name: 'There'}));
  there.dispatch(changeSettings({sound: 'pad'}));
  await saveTempo(there, 50);
  news([projectKeys.keyOf(id), SETTINGS_KEY, SONG_KEY]).forEach(key => here.storage.hear(key));
  await wait(0);
  expect(here.names().sort()).toEqual(['Song', 'There']);
  expect([here.project().tempo, here.select(selectSettings).sound]).toEqual([50, 'pad']);
  expect(showToast).not.toHaveBeenCalled();
  here.dispatch(undo('song'));
  expect(here.project().tempo).toBe(100);
});

test.each([
  ['hears of it', () => here.storage.hear(SONG_KEY)],
  ['closes without hearing', () => here.dispatch(flushSaves())],
])('both versions of one project are kept when the later tab %s', async (_, finish) => {
  here.dispatch(editProject('song', {tempo: 60}));
  await saveTempo(there, 50);
  finish();
  await wait(0);
  expect(storedTempos()).toEqual({Song: 50, 'Song (2)': 60});
  expect(showToast).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('Song (2)'));
});

test.each([
  ['hears of it', () => here.storage.hear(SONG_KEY)],
  ['hears that anything may have changed', () => here.storage.hear(null)],
  ['autosaves without hearing', () => wait(5000)],
  ['closes without hearing', () => here.dispatch(flushSaves())],
])('unsaved edits to a deleted project become a copy when their tab %s', async (_, finish) => {
  here.dispatch(editProject('song', {tempo: 60}));
  await there.dispatch(deleteProject('song'));
  await finish();
  await wait(0);
  expect([storedTempos(), here.names()]).toEqual([{Song: 60}, ['Song']]);
  expect(here.storage.values.has(SONG_KEY)).toBe(false);
  expect(showToast).toHaveBeenCalledTimes(1);
});

test('a deleted project with nothing unsaved is gone from both tabs', async () => {
  await there.dispatch(deleteProject('song'));
  here.storage.hear(SONG_KEY);
  await wait(5000);
  expect([storedTempos(), here.names()]).toEqual([{}, []]);
  expect(showToast).not.toHaveBeenCalled();
});

test('a record that a newer version wrote meanwhile is not overwritten', async () => {
  const newer = '{"version":2,"name":"Song","tempo":"swing"}';
  here.storage.values.set(SONG_KEY, newer);
  await saveTempo(here, 60);
  expect(storedTempos()).toEqual({Song: 'swing', 'Song (2)': 60});
});
