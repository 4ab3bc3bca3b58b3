import { daysBetween, monthOf, shiftDay, type Day } from './days.ts';

export interface Streak {
  streakCurrent: number;
  streakBest: number;
  lastStreakDate: Day | null;
  /** The last missed day that an Elite freeze bridged. */
  lastFrozenDate: Day | null;
}

export type WasEliteOn = (day: Day) => boolean;

export const NO_STREAK: Streak = {
  streakCurrent: 0,
  streakBest: 0,
  lastStreakDate: null,
  lastFrozenDate: null,
};

function linkTo(streak: Streak, day: Day, wasEliteOn: WasEliteOn): 'direct' | 'frozen' | 'broken' {
  if (streak.lastStreakDate === null) return 'broken';
  const gap = daysBetween(streak.lastStreakDate, day);
  if (gap <= 1) return 'direct';
  const missed = shiftDay(day, -1);
  const freezeSpent = streak.lastFrozenDate !== null && monthOf(streak.lastFrozenDate) === monthOf(missed);
  return gap === 2 && !freezeSpent && wasEliteOn(missed) ? 'frozen' : 'broken';
}

/** The streak after the first completion of `day`, which is later than every day counted so far. */
export function advanceStreak(streak: Streak, day: Day, wasEliteOn: WasEliteOn): Streak {
  const link = linkTo(streak, day, wasEliteOn);
  const streakCurrent = link === 'broken' ? 1 : streak.streakCurrent + 1;
  return {
    streakCurrent,
    streakBest: Math.max(streak.streakBest, streakCurrent),
    lastStreakDate: day,
    lastFrozenDate: link === 'frozen' ? shiftDay(day, -1) : streak.lastFrozenDate,
  };
}

/** What the member sees: 0 once a day has been missed. */
export function streakShownOn(streak: Streak, today: Day, wasEliteOn: WasEliteOn): number {
  return linkTo(streak, today, wasEliteOn) === 'broken' ? 0 : streak.streakCurrent;
}
