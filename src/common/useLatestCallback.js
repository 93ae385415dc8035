import {useCallback, useLayoutEffect, useRef, useState} from 'react';

// A function that never changes and runs the newest `callback`, so memoised parts stay put.
export function useLatestCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}

// The same for an object of functions, whose names must not change.
export function useStableActions(actions) {
  const run = useLatestCallback((name, args) => actions[name](...args));
  const stable = name => [name, (...args) => run(name, args)];
  return useState(() => Object.fromEntries(Object.keys(actions).map(stable)))[0];
}
