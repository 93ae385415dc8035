import {INDEX_KEY, projectKeys, SETTINGS_KEY} from '~/services/storage/keys';
import {DEFAULT_SETTINGS} from '~/services/storage/settingsStore';
import {makeProject, manyProjects} from '../../tests/fixtures/projects';
import {delayOnce, failOnce, startApp, storageWith} from '../../tests/fixtures/startApp';
import {flushSaves} from './autosave';
import {deleteProject, duplicateProject, loadLibrary, selectLibraryStatus} from './library';
import {selectRows} from './libraryState';
import {openProject} from './opening';
import {createProject, editProject, renameProject, selectProject} from './projects';
import {changeSettings, selectSettings} from './settings';
import {createAppStore} from './store';

const SONG_KEY = projectKeys.keyOf('song');
const THREE = ['Song 1', 'Song 2', 'Song 3'];
const INDEX_ALONE = [
  ['get', SETTINGS_KEY],
  ['keys', undefined],
  ['get', INDEX_KEY],
];

beforeEach(() => jest.useFakeTimers());

test('save three, fail the index read once, restart, create a fourth: four projects', async () => {
  const first = await startApp();
  for (const name of THREE) first.dispatch(createProject({name}));
  await first.dispatch(flushSaves());
  const before = new Map(first.storage.values);

  failOnce(first.storage, 'get', INDEX_KEY);
  const app = await startApp(first.storage);
  expect(app.select(selectLibraryStatus)).toBe('failed');
  expect(app.storage.values).toEqual(before);
  app.dispatch(createProject({name: 'Song 4'}));
  await app.dispatch(flushSaves());

  expect((await app.restart()).names().sort()).toEqual([...THREE, 'Song 4']);
  await app.dispatch(loadLibrary());
  expect(app.names().sort()).toEqual([...THREE, 'Song 4']);
});

test('a project made while the library loads overwrites nothing and gets a free name', async () => {
  const storage = storageWith([makeProject()]);
  const release = delayOnce(storage, 'get', INDEX_KEY);
  const {dispatch, getState} = createAppStore({storage});
  dispatch(loadLibrary());
  const id = dispatch(createProject({name: 'Song'}));
  dispatch(editProject(id, {tempo: 50}));
  expect(selectProject(getState(), id).tempo).toBe(50);
  release();
  await dispatch(flushSaves());
  expect((await startApp(storage)).names()).toEqual(['Song (2)', 'Song']);
});

test('a project opens and saves though the library failed to load', async () => {
  const storage = storageWith([makeProject(), ...manyProjects(3)]);
  failOnce(storage, 'keys');
  const app = await startApp(storage, {open: 'song'});
  await app.dispatch(renameProject('song', 'Renamed'));
  expect((await app.restart()).names()).toEqual(['Renamed', ...THREE]);
});

test('1,000 projects are listed from the index alone, also after edits', async () => {
  const projects = manyProjects(1000);
  const app = await startApp(storageWith(projects));
  expect(app.storage.calls).toEqual(INDEX_ALONE);
  expect(app.names()).toEqual(projects.map(project => project.name));

  await app.dispatch(renameProject(projects[500].id, 'Renamed'));
  await app.dispatch(deleteProject(projects[0].id));
  const next = await app.restart();
  expect(next.storage.calls).toEqual(INDEX_ALONE);
  expect(next.names().slice(0, 2)).toEqual(['Renamed', 'Song 2']);
});

test.each([
  ['missing', () => undefined],
  ['cut short', text => text.slice(0, 99)],
  ['not a record', () => 'null'],
  ['from a newer version', () => '{"version":2,"projects":[]}'],
  ['wrong in one entry', text => text.replace('"ionian"', '7')],
  ['full of rubbish', () => '{"version":1,"projects":[null,4,[],{"id":"ghost"}]}'],
])('an index that is %s is rebuilt', async (_, damage) => {
  const storage = storageWith(manyProjects(3));
  const text = damage(storage.values.get(INDEX_KEY));
  if (text) storage.values.set(INDEX_KEY, text);
  else storage.values.delete(INDEX_KEY);
  const app = await startApp(storage);
  expect(app.names()).toEqual(THREE);
  expect((await app.restart()).storage.calls).toEqual(INDEX_ALONE);
});

test('a row that is stale with no mark to say so is mended when its project opens', async () => {
  const storage = storageWith([makeProject()]);
  storage.values.set(SONG_KEY, storage.values.get(SONG_KEY).replace('"Song"', '"Later"'));
  const app = await startApp(storage, {open: 'song'});
  expect((await app.restart({open: null})).names()).toEqual(['Later']);
});

test.each([
  ['damaged', text => text.slice(0, 200)],
  ['damaged', () => ''],
  ['newer', text => text.replace('"version":1', '"version":2')],
])('a %s project is listed and left untouched until it is deleted', async (problem, damage) => {
  const [other] = manyProjects(1);
  const storage = storageWith([makeProject(), other]);
  const text = damage(storage.values.get(SONG_KEY));
  storage.values.set(SONG_KEY, text);
  const first = await startApp(storage);
  expect(await first.dispatch(openProject('song'))).toMatchObject({problem});

  const app = await first.restart({open: other.id});
  expect(app.project()).toEqual({...other, chords: expect.any(Array)});
  expect(app.select(selectRows)).toContainEqual(expect.objectContaining({name: 'Song', problem}));
  await expect(app.dispatch(renameProject('song', 'Other'))).rejects.toThrow(problem);
  await expect(app.dispatch(duplicateProject('song'))).rejects.toThrow(problem);
  await app.dispatch(flushSaves());
  expect(storage.values.get(SONG_KEY)).toBe(text);

  await app.dispatch(deleteProject('song'));
  expect((await app.restart()).names()).toEqual(['Song 1']);
});

test('a failed read of a project is not taken for damage', async () => {
  const app = await startApp(storageWith([makeProject()]));
  failOnce(app.storage, 'get', SONG_KEY);
  await expect(app.dispatch(openProject('song'))).rejects.toThrow();
  expect(app.select(selectRows)[0].problem).toBeUndefined();
  expect(await app.dispatch(openProject('song'))).toHaveProperty('project');
});

test('opening neither re-voices nor writes, and unknown fields outlive an edit', async () => {
  const song = makeProject({mood: 'calm', chords: [{root: 0, quality: 'maj', lyric: 'la'}]});
  song.chords[0].voicedNotes = [36, 76, 79, 84];
  const app = await startApp(storageWith([song]), {open: 'song'});
  await app.dispatch(flushSaves());
  expect(app.project()).toEqual(song);
  expect(app.storage.calls).toEqual([...INDEX_ALONE, ['get', SONG_KEY]]);

  app.dispatch(editProject('song', {tempo: 50}));
  await app.dispatch(flushSaves());
  expect((await app.restart()).project()).toEqual({
    ...song,
    tempo: 50,
    updatedAt: expect.any(String),
  });
});

test('damaged settings read as the defaults', async () => {
  const storage = storageWith([]);
  storage.values.set(SETTINGS_KEY, '{"sound":');
  expect((await startApp(storage)).select(selectSettings)).toEqual(DEFAULT_SETTINGS);
});

test('settings from a newer version give what is known, and keep the rest', async () => {
  const storage = storageWith([]);
  const newer = {version: 2, sound: 'harp', defaultLength: 8, theme: 'dark'};
  storage.values.set(SETTINGS_KEY, JSON.stringify(newer));
  const app = await startApp(storage);
  expect(app.select(selectSettings)).toEqual({...DEFAULT_SETTINGS, defaultLength: 8});
  app.dispatch(changeSettings({locale: 'es'}));
  await app.dispatch(flushSaves());
  expect(JSON.parse(storage.values.get(SETTINGS_KEY))).toEqual({...newer, locale: 'es'});
});
