import {useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo, BackHandler, Keyboard} from 'react-native';

const MODAL_OPENING_MS = 80;

export function moveFocus(view) {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

// Android raises no keyboard for a field whose modal is still opening.
export function focusField(field) {
  const timer = setTimeout(() => field.focus(), MODAL_OPENING_MS);
  return () => clearTimeout(timer);
}

// For the view that a sheet lies over.
export const coveredProps = isCovered => ({'aria-hidden': isCovered});

// Props for a sheet's view. Android's back button and VoiceOver's escape gesture call `onClose`.
export function useModalFocus(onClose) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    // The newest listener is asked first, so the navigator does not hear this press.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return {accessibilityViewIsModal: true, onAccessibilityEscape: onClose};
}
