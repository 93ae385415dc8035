// Runs async tasks one after another. When idle it starts a task in the caller's own tick, which
// is all the time that a closing tab has.
export function createQueue() {
  let unfinished = 0;
  let last;
  return async task => {
    const before = last;
    let finish;
    last = new Promise(resolve => {
      finish = resolve;
    });
    if (unfinished++ > 0) await before;
    try {
      return await task();
    } finally {
      unfinished--;
      finish();
    }
  };
}
