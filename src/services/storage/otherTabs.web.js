// Reads without a promise, so that a closing tab can check and write within one event.
export const peek = key => window.localStorage.getItem(key);

// Calls `listener` with each key that another tab changes, or with null if any may have changed.
export function watch(listener) {
  window.addEventListener('storage', event => listener(event.key));
  // A page in the back/forward cache hears no storage events.
  window.addEventListener('pageshow', event => {
    if (event.persisted) listener(null);
  });
}
