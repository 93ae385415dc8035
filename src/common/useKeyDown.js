import {useEffect, useEffectEvent} from 'react';
import {hearKeys} from './hardwareKeys';

// Hears keys pressed outside text fields. `onKey` gets {key, ctrlKey, metaKey, shiftKey, altKey,
// repeat}, as a browser names them, and returns true for a key that it took.
export function useKeyDown(onKey, enabled = true) {
  const hear = useEffectEvent(onKey);
  useEffect(() => (enabled ? hearKeys(event => hear(event)) : undefined), [enabled]);
}
