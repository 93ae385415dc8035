// The storage interface on a Map. As in a browser, each call takes effect before it returns.
//   calls      every call so far, as [name, key]
//   isFull     makes `set` throw
//   intercept  (name, key) => may throw, or give a promise that the call waits for
export function createMemoryStorage(values = new Map()) {
  function call(name, act) {
    return async (key, value) => {
      storage.calls.push([name, key]);
      const delay = storage.intercept?.(name, key);
      if (delay) await delay;
      return act(key, value);
    };
  }
  const storage = {
    values,
    calls: [],
    isFull: false,
    intercept: null,
    get: call('get', key => values.get(key) ?? null),
    set: call('set', (key, value) => {
      if (storage.isFull) throw new Error('Storage is full');
      values.set(key, value);
    }),
    remove: call('remove', key => void values.delete(key)),
    keys: call('keys', () => [...values.keys()]),
    peek: () => undefined,
    watch: () => {},
  };
  return storage;
}

// One browser tab's view of `values`. `hear(key)` delivers the news of another tab's write.
export function createTabStorage(values) {
  const storage = createMemoryStorage(values);
  storage.peek = key => values.get(key) ?? null;
  storage.watch = listener => {
    storage.hear = listener;
  };
  return storage;
}
