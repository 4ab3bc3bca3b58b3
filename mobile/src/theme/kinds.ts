import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Kind } from '@fitness/domain/rules/kinds';
import type { Category } from '@fitness/domain/rules/shelves';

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

export const categoryLooks: Record<Category, { icon: IconName; accent: Accent }> = {
  food: { icon: 'cafe', accent: 'orange' },
  shopping: { icon: 'bag-handle', accent: 'blue' },
  books: { icon: 'book', accent: 'violet' },
  gear: { icon: 'cube', accent: 'cyan' },
  giving: { icon: 'heart', accent: 'red' },
  other: { icon: 'gift', accent: 'indigo' },
};

export const permissionIcons = {
  health: 'heart',
  motion: 'footsteps',
  location: 'location',
  camera: 'camera',
  notifications: 'notifications',
} as const;
