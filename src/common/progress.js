import {useLayoutEffect, useSyncExternalStore} from 'react';
import {afterPaint} from './afterPaint';
import {createSignal} from './signal';

const {subscribe, notify} = createSignal();
let running = 0;

function count(change) {
  running += change;
  notify();
}

export const useIsBusy = () => useSyncExternalStore(subscribe, () => running > 0);

export function useProgressWhile(isWaiting) {
  useLayoutEffect(() => {
    if (!isWaiting) return undefined;
    count(1);
    return () => count(-1);
  }, [isWaiting]);
}

// For an action that can hold the screen for longer than a tap should wait, such as opening a page.
// The progress bar is painted first, and goes in the frame that shows the result.
export function withProgress(action) {
  return async (...args) => {
    count(1);
    await new Promise(afterPaint);
    try {
      await action(...args);
    } finally {
      requestAnimationFrame(() => count(-1));
    }
  };
}

const warmed = new Set();

// For an action that is slow only the first time, when its code and styles are compiled.
export function withProgressAtFirst(name, action) {
  if (warmed.has(name)) return action;
  warmed.add(name);
  return withProgress(action);
}
