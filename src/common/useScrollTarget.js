import {useMemo, useRef} from 'react';

const FRESH_MS = 300;

// For a ScrollView given `ref`. Android scrolls before it mounts what the same render added, and so
// stops at the old end. Call `repeat` when the content's size changes.
export function useScrollTarget() {
  const ref = useRef(null);
  const latest = useRef(null);
  return useMemo(
    () => ({
      ref,
      scrollTo(target) {
        latest.current = {target, time: Date.now()};
        ref.current?.scrollTo(target);
      },
      repeat() {
        const {target, time} = latest.current ?? {};
        if (Date.now() - time < FRESH_MS) ref.current?.scrollTo(target);
      },
    }),
    [],
  );
}
