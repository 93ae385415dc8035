import {useEffect, useEffectEvent} from 'react';

// Hears keys pressed outside text fields. `onKey` returns true for a key that it took.
export function useKeyDown(onKey, enabled = true) {
  const hear = useEffectEvent(event => {
    if (event.target.tagName === 'INPUT' || !onKey(event)) return;
    event.preventDefault();
    event.stopPropagation();
  });
  useEffect(() => {
    if (!enabled) return undefined;
    const listener = event => hear(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [enabled]);
}
