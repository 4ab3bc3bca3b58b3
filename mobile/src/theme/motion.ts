import Animated from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

/** A view that takes CSS transitions in its style. */
export const GlidingView = Animated.View;
