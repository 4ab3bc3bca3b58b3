export const KINDS = [
  'steps',
  'workout',
  'run',
  'walk',
  'ride',
  'pushups',
  'reading',
  'meditation',
  'nutrition',
  'custom',
] as const;
export type Kind = (typeof KINDS)[number];

export const KIND_NAMES: Record<Kind, string> = {
  steps: 'steps',
  workout: 'workouts',
  run: 'running',
  walk: 'walking',
  ride: 'cycling',
  pushups: 'push-ups',
  reading: 'reading',
  meditation: 'meditation',
  nutrition: 'nutrition',
  custom: 'other habits',
};

export const SOURCES = ['health', 'gps', 'camera', 'food', 'manual'] as const;
export type Source = (typeof SOURCES)[number];

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const MAX_INTERESTS = 5;

interface KindRule {
  source: Source;
  /** Empty where the creator names the unit. */
  units: readonly string[];
  /** The most that one goal or one log may hold, in the kind's units. */
  max: number;
  whole: boolean;
}

export const KIND_RULES: Record<Kind, KindRule> = {
  steps: { source: 'health', units: ['steps'], max: 200_000, whole: true },
  workout: { source: 'health', units: ['minutes'], max: 1500, whole: false },
  run: { source: 'gps', units: ['km', 'mi'], max: 500, whole: false },
  walk: { source: 'gps', units: ['km', 'mi'], max: 500, whole: false },
  ride: { source: 'gps', units: ['km', 'mi'], max: 1000, whole: false },
  pushups: { source: 'camera', units: ['reps'], max: 5000, whole: true },
  reading: { source: 'manual', units: ['pages'], max: 5000, whole: true },
  meditation: { source: 'manual', units: ['minutes'], max: 1500, whole: false },
  nutrition: { source: 'food', units: ['meals', 'g protein'], max: 1000, whole: false },
  custom: { source: 'manual', units: [], max: 1_000_000, whole: false },
};

/** Health kinds take typed logs too, for members who have no health data. */
export function takesManualLogs(kind: Kind): boolean {
  const { source } = KIND_RULES[kind];
  return source === 'manual' || source === 'health';
}

export function unitFitsKind(kind: Kind, unit: string): boolean {
  return kind === 'custom' || KIND_RULES[kind].units.includes(unit);
}

/** What a member's records add up under: the kind, or the challenge itself where it is custom. */
export function trackOf(challenge: { id: string; kind: Kind }): string {
  return challenge.kind === 'custom' ? challenge.id : challenge.kind;
}
