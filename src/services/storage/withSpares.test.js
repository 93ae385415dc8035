import {File, Paths} from 'expo-file-system';
import fc from 'fast-check';
import {Platform} from 'react-native';
import {flushSaves, selectSaveFailed} from '~/redux/autosave';
import {deleteProject} from '~/redux/library';
import {editProject} from '~/redux/projects';
import {makeProject, manyProjects} from '../../../tests/fixtures/projects';
import {startApp, storageWith} from '../../../tests/fixtures/startApp';
import {createMemoryStorage} from '../../../tests/support/memoryStorage';
import {projectKeys} from './keys';
import {withSpares} from './withSpares';

// The file system is Expo's own in-memory mock.
const eraseFiles = () =>
  [...Paths.cache.list(), ...Paths.document.list()].forEach(entry => entry.delete());

const start = (storage, open) => startApp(withSpares(storage), {open});

async function changeTempo(storage, tempo) {
  const app = await start(storage, 'song');
  app.dispatch(editProject('song', {tempo}));
  await app.dispatch(flushSaves());
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  eraseFiles();
});

test('a library that has only been opened outlives the loss of the database', async () => {
  const storage = storageWith(manyProjects(3));
  const before = new Map(storage.values);
  await start(storage);
  storage.values.clear();
  expect((await start(storage)).names()).toEqual(['Song 1', 'Song 2', 'Song 3']);
  expect(storage.values).toEqual(before);
});

test('a lost project opens at its last save, even with no room to put it back', async () => {
  const storage = storageWith([makeProject()]);
  await changeTempo(storage, 77);
  storage.values.clear();
  storage.isFull = true;
  const app = await start(storage, 'song');
  expect([app.names(), app.project().tempo]).toEqual([['Song'], 77]);
});

test('a deleted project leaves no file, and does not return', async () => {
  const storage = storageWith([makeProject()]);
  await (await start(storage)).dispatch(deleteProject('song'));
  expect(Paths.cache.size + Paths.document.size).toBe(0);
  expect((await start(storage)).names()).toEqual([]);
});

test('a spare that is cut off halfway fails no save, and the one before stays whole', async () => {
  const storage = storageWith([makeProject()]);
  await changeTempo(storage, 77);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (text) {
    this.write(text.slice(0, 20));
    throw new Error('No space left on device');
  });
  expect((await changeTempo(storage, 88)).select(selectSaveFailed)).toBe(false);
  expect((await start(storage, 'song')).project().tempo).toBe(88);
  storage.values.clear();
  expect((await start(storage, 'song')).project().tempo).toBe(77);
});

test('spares lie where no cloud backup reaches', async () => {
  await start(storageWith([makeProject()]));
  const used = [Paths.cache, Paths.document].map(folder => folder.size > 0);
  expect(used).toEqual(Platform.OS === 'ios' ? [true, false] : [false, true]);
});

test('an id from a link reaches no other file', async () => {
  for (const folder of [Paths.cache, Paths.document]) new File(folder, 'other').write('text');
  expect(await withSpares(createMemoryStorage()).get(projectKeys.keyOf('../other'))).toBeNull();
});

test('whichever side loses its data between two starts, every project is as last saved', () => {
  const key = fc.constantFrom('a', 'b', 'c').map(projectKeys.keyOf);
  const step = fc.tuple(fc.constantFrom('set', 'set', 'remove', 'forget', 'wipe', 'purge'), key);
  const property = fc.asyncProperty(fc.array(step, {maxLength: 12}), async steps => {
    eraseFiles();
    const {values, ...memory} = createMemoryStorage();
    const [storage, model] = [withSpares(memory), createMemoryStorage()];
    const losses = {
      forget: lost => values.delete(lost),
      wipe: () => values.clear(),
      purge: eraseFiles,
    };
    for (const [index, [name, stepKey]] of steps.entries()) {
      if (losses[name]) losses[name](stepKey);
      else await Promise.all([storage, model].map(side => side[name](stepKey, `♭ ${index}`)));
      const keys = await storage.keys();
      const pairs = await Promise.all(keys.map(async each => [each, await storage.get(each)]));
      expect(pairs.sort()).toEqual([...model.values].sort());
    }
  });
  return fc.assert(property, {seed: 1, numRuns: 100});
});
