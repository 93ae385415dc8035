import Animated from 'react-native-reanimated';

// A view that takes `transition` styles.
export const SlidingView = Animated.View;
