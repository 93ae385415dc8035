import {memo} from 'react';

// Keeps its last children on show while `isHeld`, so that something else is painted first.
export const Held = memo(
  function Held({children}) {
    return children;
  },
  (_, next) => next.isHeld,
);
