import {projectKeys} from './keys';
import {canSpare, spareFiles} from './spareFiles';

const idsIn = keys => projectKeys.idsIn(keys).filter(canSpare);

function without(ids, others) {
  const excluded = new Set(others);
  return ids.filter(id => !excluded.has(id));
}

// AsyncStorage can drop values without a word: Android deletes a database that fails to open, and
// iOS forgets a value whose file fails to read. This is `storage` with a spare of each project.
export function withSpares(storage) {
  async function get(key) {
    const [id] = idsIn([key]);
    return (await storage.get(key)) ?? (id ? spareFiles.get(id) : null);
  }

  async function set(key, value) {
    await storage.set(key, value);
    // The work is saved, whether or not there is room for its spare.
    await Promise.allSettled(idsIn([key]).map(id => spareFiles.set(id, value)));
  }

  // The spare goes first, or it could bring the project back.
  async function remove(key) {
    await Promise.all(idsIn([key]).map(spareFiles.remove));
    await storage.remove(key);
  }

  async function restore(id) {
    await storage.set(projectKeys.keyOf(id), await spareFiles.get(id));
  }

  async function makeSpare(id) {
    const text = await storage.get(projectKeys.keyOf(id));
    if (text !== null) await spareFiles.set(id, text);
  }

  // Also copies each project that only one side has. A copy that fails waits for the next call.
  async function keys() {
    const [stored, spareIds] = await Promise.all([storage.keys(), spareFiles.ids()]);
    const lost = without(spareIds, idsIn(stored));
    const alone = without(idsIn(stored), spareIds);
    await Promise.allSettled([...lost.map(restore), ...alone.map(makeSpare)]);
    return [...stored, ...lost.map(projectKeys.keyOf)];
  }

  return {...storage, get, set, remove, keys};
}
