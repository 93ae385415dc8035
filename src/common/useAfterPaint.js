import {useEffect, useState} from 'react';
import {afterPaint} from './afterPaint';

// Gives `value` one paint late, starting from `initial`. useDeferredValue may render before the
// paint, or in slices with a frame between each.
export function useAfterPaint(value, initial = value) {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    if (value !== painted) return afterPaint(() => setPainted(value));
  }, [value, painted]);
  return painted;
}

// Whether `value` has changed since the last paint.
export const useIsUnpainted = value => useAfterPaint(value) !== value;
