import Toast from 'react-native-toast-message';

export const showToast = (text, detail) => Toast.show({type: 'notice', text1: text, text2: detail});
