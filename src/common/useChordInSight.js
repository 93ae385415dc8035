import {useLayoutEffect} from 'react';
import {useLatestCallback} from './useLatestCallback';

// Calls `reveal(index)` for each new `spotlight` ({index}), and for each chord as it sounds.
export function useChordInSight({selectedIndex, soundingIndex, spotlight}, reveal) {
  const show = useLatestCallback(reveal);
  // The chord being edited stays in sight while the loop plays on.
  const followed = selectedIndex === undefined ? soundingIndex : null;
  useLayoutEffect(() => show(followed), [show, followed]);
  useLayoutEffect(() => show(spotlight?.index), [show, spotlight]);
}
