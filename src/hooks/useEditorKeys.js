import {useIsFocused} from 'expo-router';
import {useKeyDown} from '~/common/useKeyDown';

function commandOf({key, ctrlKey, metaKey, shiftKey, altKey}) {
  if (altKey) return undefined;
  if (!ctrlKey && !metaKey) return key === ' ' ? 'togglePlay' : undefined;
  if (key.toLowerCase() === 'z') return shiftKey ? 'redo' : 'undo';
  return ctrlKey && key.toLowerCase() === 'y' ? 'redo' : undefined;
}

// `commands` has togglePlay, undo and redo.
export function useEditorKeys(commands, enabled) {
  const isFocused = useIsFocused();
  useKeyDown(event => {
    const command = commandOf(event);
    const isHeldSpace = command === 'togglePlay' && event.repeat;
    if (command && !isHeldSpace) commands[command]();
    return command !== undefined;
  }, enabled && isFocused);
}
