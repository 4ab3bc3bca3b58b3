import { mondayOf, monthOf, type Day } from './days.ts';

export const PERIODS = ['week', 'month', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** Names the board that a progress date falls on. */
export function boardOf(period: Period, day: Day): string {
  if (period === 'all') return period;
  return period === 'week' ? mondayOf(day) : monthOf(day);
}
