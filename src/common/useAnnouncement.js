import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

// Has a device's screen reader say `text` when it appears or changes. A browser needs a live role.
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
