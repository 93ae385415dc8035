import {AppState} from 'react-native';
import {INDEX_KEY, projectKeys, SETTINGS_KEY} from '~/services/storage/keys';
import {makeProject, manyProjects} from '../../tests/fixtures/projects';
import {delayOnce, failOnce, startApp, storageWith} from '../../tests/fixtures/startApp';
import {flushSaves, selectSaveFailed} from './autosave';
import {deleteProject} from './library';
import {createProject, editProject, renameProject} from './projects';
import {changeSettings, selectSettings} from './settings';

const SONG_KEY = projectKeys.keyOf('song');
const wait = ms => jest.advanceTimersByTimeAsync(ms);
const storedTempo = app => JSON.parse(app.storage.values.get(SONG_KEY)).tempo;
const openSong = (others = []) => startApp(storageWith([makeProject(), ...others]), {open: 'song'});

beforeEach(() => jest.useFakeTimers());

test('an edit is saved after one second, even while editing goes on', async () => {
  const app = await openSong();
  app.dispatch(editProject('song', {tempo: 50}));
  await wait(999);
  app.dispatch(editProject('song', {tempo: 51}));
  expect(storedTempo(app)).toBe(100);
  await wait(1);
  expect(storedTempo(app)).toBe(51);
});

test('a new project is saved at once', async () => {
  const app = await startApp();
  app.dispatch(createProject({name: 'Fresh'}));
  expect((await app.restart()).names()).toEqual(['Fresh']);
});

test.each(['background', 'inactive'])(
  'edit, go to "%s" 200 ms later, end the app: the edit is there',
  async state => {
    const app = await openSong();
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    app.dispatch(editProject('song', {tempo: 50}));
    await wait(200);
    onAppState(state);
    expect(storedTempo(app)).toBe(50);
    expect((await app.restart()).project().tempo).toBe(50);
  },
);

test('an autosave among 1,000 projects touches only its own two keys', async () => {
  const app = await openSong(manyProjects(1000));
  app.storage.calls.length = 0;
  app.dispatch(editProject('song', {tempo: 50}));
  await wait(5000);
  expect(app.storage.calls).toEqual([
    ['set', 'chords:changed:song'],
    ['set', SONG_KEY],
  ]);
});

test('a slow old write never lands over a newer one', async () => {
  const app = await openSong();
  const release = delayOnce(app.storage, 'set', SONG_KEY);
  for (const tempo of [50, 60]) {
    app.dispatch(editProject('song', {tempo}));
    await wait(1000);
  }
  release();
  await wait(0);
  expect(storedTempo(app)).toBe(60);
});

test('neither a running nor a waiting save brings a deleted project back', async () => {
  const app = await openSong();
  const release = delayOnce(app.storage, 'set', SONG_KEY);
  app.dispatch(editProject('song', {tempo: 50}));
  await wait(1000);
  app.dispatch(deleteProject('song'));
  app.dispatch(editProject('song', {tempo: 60}));
  release();
  await wait(5000);
  expect([...app.storage.values]).toEqual([[INDEX_KEY, '{"version":1,"projects":[]}']]);
});

test('with storage full the work stays in the Library, and the banner until Retry works', async () => {
  const app = await openSong();
  app.storage.isFull = true;
  app.dispatch(createProject({name: 'Unsaved'}));
  await wait(10);
  await app.dispatch(renameProject('song', 'Renamed'));
  await app.dispatch(flushSaves());
  expect(app.select(selectSaveFailed)).toBe(true);
  expect(app.names()).toEqual(['Renamed', 'Unsaved']);

  app.storage.isFull = false;
  await app.dispatch(flushSaves());
  expect(app.select(selectSaveFailed)).toBe(false);
  expect((await app.restart()).names()).toEqual(['Renamed', 'Unsaved']);
});

test('deleting needs no free space, and the room that it makes is used at once', async () => {
  const [first, second] = manyProjects(2);
  const app = await openSong([first, second]);
  app.storage.isFull = true;
  app.dispatch(editProject('song', {tempo: 50}));
  await app.dispatch(deleteProject(first.id));
  expect((await app.restart()).names().sort()).toEqual(['Song', 'Song 2']);

  app.storage.isFull = false;
  await app.dispatch(deleteProject(second.id));
  expect([app.select(selectSaveFailed), storedTempo(app)]).toEqual([false, 50]);
});

test('a failed delete rejects, and keeps the project with its edits', async () => {
  const app = await openSong();
  app.dispatch(editProject('song', {tempo: 50}));
  failOnce(app.storage, 'remove', SONG_KEY);
  await expect(app.dispatch(deleteProject('song'))).rejects.toThrow();
  await wait(1000);
  expect([app.names(), storedTempo(app)]).toEqual([['Song'], 50]);
});

test('a project that could not be read back is a failed save, and the good record stays', async () => {
  const app = await openSong();
  app.dispatch(editProject('song', {tempo: NaN}));
  await wait(1000);
  expect([app.select(selectSaveFailed), storedTempo(app)]).toEqual([true, 100]);
});

test('a setting that cannot be saved applies, shows the banner and is saved by Retry', async () => {
  const app = await startApp();
  failOnce(app.storage, 'set', SETTINGS_KEY);
  app.dispatch(changeSettings({sound: 'pad'}));
  await wait(0);
  expect([app.select(selectSettings).sound, app.select(selectSaveFailed)]).toEqual(['pad', true]);
  await app.dispatch(flushSaves());
  expect(app.select(selectSaveFailed)).toBe(false);
  expect((await app.restart()).select(selectSettings).sound).toBe('pad');
});
