// A browser runs transitions by itself, and Reanimated's wrapper doubles the cost of a tile.
export {View as SlidingView} from 'react-native';
