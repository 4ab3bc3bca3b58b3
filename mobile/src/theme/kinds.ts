import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Kind } from '@fitness/domain/rules/kinds';

import type { Accent } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const kindLooks: Record<Kind, { icon: IconName; accent: Accent }> = {
  steps: { icon: 'footsteps', accent: 'blue' },
  workout: { icon: 'fitness', accent: 'red' },
  run: { icon: 'stopwatch', accent: 'orange' },
  walk: { icon: 'walk', accent: 'orange' },
  ride: { icon: 'bicycle', accent: 'orange' },
  pushups: { icon: 'barbell', accent: 'red' },
  reading: { icon: 'book', accent: 'violet' },
  meditation: { icon: 'leaf', accent: 'cyan' },
  nutrition: { icon: 'nutrition', accent: 'green' },
  custom: { icon: 'sparkles', accent: 'indigo' },
};
