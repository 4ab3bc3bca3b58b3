import { meetsGoal } from './completion.ts';
import { weekdayOf } from './days.ts';
import { valuesFor, type Goal } from './fit.ts';
import { trackOf } from './kinds.ts';
import { effortOf } from './tally.ts';
import type { Habits } from '../schemas/progress.ts';

export const RUN_DAYS = 7;
const EASY_MARGIN = 1.1;
const LONGEST_STEP_UP = 2;

export interface Run {
  direction: 'up' | 'down';
  reached: number;
  days: number;
}

/** A week of easy wins, or of misses, on the member's own weekdays. */
export function runOf(goal: Goal, weekdays: readonly number[], habits: Habits): Run | null {
  const values = valuesFor(goal, habits).filter((_, index) => {
    const day = habits.days[index];
    return day !== undefined && index >= habits.days.length - RUN_DAYS && weekdays.includes(weekdayOf(day));
  });
  const days = values.length;
  const reached = values.filter((value) => meetsGoal(value, goal.goal)).length;
  const easy = values.filter((value) => value >= goal.goal * EASY_MARGIN).length;
  if (days < 3) return null;
  if (reached >= days * 0.85 && easy * 2 >= days) return { direction: 'up', reached, days };
  return reached <= days * 0.3 ? { direction: 'down', reached, days } : null;
}

/** The nearest harder or easier goal of the same kind, at most twice as hard. Custom goals don't compare, nor do meals and protein. */
export function nextStep<Item extends Goal>(
  from: Goal,
  direction: Run['direction'],
  candidates: readonly Item[],
): Item | undefined {
  const gap = (other: Goal): number => (effortOf(other) - effortOf(from)) * (direction === 'up' ? 1 : -1);
  return candidates
    .filter(
      (other) =>
        trackOf(other) === trackOf(from) &&
        (from.kind !== 'nutrition' || other.unit === from.unit) &&
        effortOf(other) <= effortOf(from) * LONGEST_STEP_UP &&
        gap(other) > 0,
    )
    .sort((a, b) => gap(a) - gap(b))[0];
}
