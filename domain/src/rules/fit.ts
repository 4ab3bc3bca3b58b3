import { meetsGoal } from './completion.ts';
import { trackOf } from './kinds.ts';
import { EMPTY_TALLY, valueOf } from './tally.ts';
import type { Challenge } from '../schemas/challenges.ts';
import type { Habits } from '../schemas/progress.ts';

export const FIT_DAYS = 14;
const MIN_RECORDED_DAYS = 5;
const EASY_SHARE = 0.85;
const GOOD_SHARE = 0.45;

export type Goal = Pick<Challenge, 'id' | 'kind' | 'unit' | 'goal'>;

export type Fit =
  | { label: 'unknown' }
  | { label: 'easy' | 'good' | 'stretch'; reached: number; days: number; typical: number };

/** The member's value on each of `habits.days`, in the goal's unit. */
export function valuesFor(goal: Goal, { days, tallies }: Habits): number[] {
  const recorded = tallies[trackOf(goal)];
  return days.map((_, index) => valueOf(recorded?.[index] ?? EMPTY_TALLY, goal));
}

/** Days before the member's first record are left out, rather than counted as misses. */
export function fitOf(goal: Goal, habits: Habits): Fit {
  if (!habits.tallies[trackOf(goal)]) return { label: 'unknown' };
  const values = valuesFor(goal, habits).slice(habits.days.length - habits.knownDays);
  const recorded = values.filter((value) => value > 0).sort((a, b) => a - b);
  if (recorded.length < MIN_RECORDED_DAYS) return { label: 'unknown' };

  const reached = values.filter((value) => meetsGoal(value, goal.goal)).length;
  const share = reached / values.length;
  return {
    label: share >= EASY_SHARE ? 'easy' : share >= GOOD_SHARE ? 'good' : 'stretch',
    reached,
    days: values.length,
    typical: recorded[Math.floor(recorded.length / 2)] ?? 0,
  };
}
