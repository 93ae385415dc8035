// A device enlarges text by itself, by the window's `fontScale`; see the web twin.
export {Text as ScalingText, TextInput as ScalingInput} from 'react-native';

export const TEXT_ZOOM = 1;
