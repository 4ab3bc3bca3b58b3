import type { Kind, Meal, Source } from './kinds.ts';

/** One member's records of one track on one day, added up. Distances are metres; nutrition is grams of protein. */
export interface Tally {
  /** The highest reading of the health store, which reports totals. */
  health: number;
  /** The sum of everything else. */
  logged: number;
  meals: Meal[];
}

export interface Tallied {
  source: Source;
  value: number;
  meal?: Meal | null;
}

export const EMPTY_TALLY: Tally = { health: 0, logged: 0, meals: [] };

const METRES_IN: Partial<Record<string, number>> = { km: 1000, mi: 1609.344 };

// Keeps 0.1 + 0.7 from falling short of 0.8, whatever the order of the sum.
const dropFloatNoise = (value: number): number => Math.round(value * 1e6) / 1e6;

export function addToTally(tally: Tally, { source, value, meal }: Tallied): Tally {
  if (source === 'health') return { ...tally, health: Math.max(tally.health, value) };
  return {
    health: tally.health,
    logged: dropFloatNoise(tally.logged + value),
    meals: meal && !tally.meals.includes(meal) ? [...tally.meals, meal] : tally.meals,
  };
}

export function removeFromTally(tally: Tally, manualValue: number): Tally {
  return addToTally(tally, { source: 'manual', value: -manualValue });
}

export function tallyOf(records: readonly Tallied[]): Tally {
  return records.reduce(addToTally, EMPTY_TALLY);
}

/** A goal in its track's own measure, so that 3 km and 2 mi compare. */
export function effortOf({ kind, unit, goal }: { kind: Kind; unit: string; goal: number }): number {
  return goal * (kind === 'custom' ? 1 : (METRES_IN[unit] ?? 1));
}

/** The day's value in a challenge's own unit. */
export function valueOf(tally: Tally, { kind, unit }: { kind: Kind; unit: string }): number {
  if (kind === 'nutrition' && unit === 'meals') return tally.meals.length;
  const divisor = kind === 'custom' ? 1 : (METRES_IN[unit] ?? 1);
  return dropFloatNoise(Math.max(tally.health, tally.logged) / divisor);
}
