import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(text, detail) {
  Toast.show({type: 'notice', text1: text, text2: detail});
  AccessibilityInfo.announceForAccessibility(detail ? `${text}. ${detail}` : text);
}
