// A browser has transitions of its own, which keeps Reanimated out of the first script.
export { View as GlidingView } from 'react-native';

export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
