export {Path, Svg, Text} from 'react-native-svg';
