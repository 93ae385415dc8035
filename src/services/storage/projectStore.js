import {decodeIndex, encodeIndex, entryOfReading, newestFirst} from './indexRecord';
import {INDEX_KEY, markKeys, projectKeys} from './keys';
import {decodeProject, encodeProject} from './projectRecord';

// The projects are the truth, and the index is a summary that may lag: a save leaves a mark, and
// `list` catches up on the marked projects. So a save costs the same in a library of any size.
// The caller must not let `list` overlap a write.
export function createProjectStore(storage) {
  let isIndexBehind = false;

  const read = async id => decodeProject(id, await storage.get(projectKeys.keyOf(id)));

  function mark(id) {
    isIndexBehind = true;
    return storage.set(markKeys.keyOf(id), '1');
  }

  // Both writes start before this returns. Gives {text} if the project was written, and `failed`
  // unless its mark was too.
  async function write(project) {
    const text = encodeProject(project);
    const [marking, writing] = await Promise.allSettled([
      mark(project.id),
      storage.set(projectKeys.keyOf(project.id), text),
    ]);
    if (writing.status === 'rejected') return {failed: true};
    return {text, failed: marking.status === 'rejected'};
  }

  // Needs no free space. An entry whose project is gone counts for nothing.
  async function remove(id) {
    await storage.remove(projectKeys.keyOf(id));
    isIndexBehind = true;
  }

  // Gives a reading if the stored project is no longer `knownText`. Only another tab does that.
  function changedElsewhere(id, knownText) {
    const text = storage.peek(projectKeys.keyOf(id));
    return text === undefined || text === knownText ? undefined : decodeProject(id, text);
  }

  async function writeIndex(entries, oldText, marked) {
    const text = encodeIndex(entries);
    if (text !== (oldText ?? encodeIndex([]))) await storage.set(INDEX_KEY, text);
    await Promise.all(marked.map(id => storage.remove(markKeys.keyOf(id))));
  }

  // Gives every project's entry, newest first, and brings the index up to date.
  // Rejects, having written nothing, if any read fails.
  async function list() {
    const [keys, indexText] = await Promise.all([storage.keys(), storage.get(INDEX_KEY)]);
    const indexed = new Map(decodeIndex(indexText).map(entry => [entry.id, entry]));
    const marked = new Set(markKeys.idsIn(keys));
    const entries = [];
    const doubtful = [];
    for (const id of projectKeys.idsIn(keys)) {
      const entry = indexed.get(id);
      if (entry && !entry.problem && !marked.has(id)) entries.push(entry);
      else doubtful.push(id);
    }
    for (const reading of await Promise.all(doubtful.map(read))) {
      if (reading.text !== null) entries.push(entryOfReading(reading, indexed.get(reading.id)));
    }
    entries.sort(newestFirst);

    // An index that cannot be written loses nothing: the marks stay for the next try.
    const [indexing] = await Promise.allSettled([writeIndex(entries, indexText, [...marked])]);
    isIndexBehind = indexing.status === 'rejected';
    return entries;
  }

  // Never rejects, for the same reason.
  async function catchUpIndex() {
    if (isIndexBehind) await Promise.allSettled([list()]);
  }

  return {read, write, mark, remove, changedElsewhere, list, catchUpIndex};
}
