import { coinsUnderCap, termsOn } from './completion.ts';
import { daysBetween, shiftDay, weekdayOf, type Day } from './days.ts';
import { fitOf } from './fit.ts';
import { trackOf } from './kinds.ts';
import type { Challenge } from '../schemas/challenges.ts';
import type { Habits, Today, TodayItem } from '../schemas/progress.ts';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const COMFORTABLE_COUNT = 6;
const COMFORTABLE_STRETCHES = 2;
const ENDING_SOON_DAYS = 7;
const CHANGE_SHOWN_DAYS = 3;

export interface DayPlan {
  count: number;
  xp: number;
  /** What the cap lets through. */
  coins: number;
  overCap: boolean;
  /** Challenges that one record counts for together. */
  overlaps: Challenge[][];
  overloaded: boolean;
  emptyWeekdays: number[];
}

export function isOnDay({ weekdays }: Pick<TodayItem, 'weekdays'>, day: Day): boolean {
  return weekdays.includes(weekdayOf(day));
}

export function addedItems({ challenges, inactive }: Today): TodayItem[] {
  return [...challenges, ...inactive];
}

function totalOf(items: TodayItem[], day: Day, reward: 'xpReward' | 'coinReward'): number {
  return items.reduce((sum, { challenge }) => sum + termsOn(challenge, day)[reward], 0);
}

export function planOfDay({ challenges, date, coinCap }: Today, habits: Habits | undefined): DayPlan {
  const items = challenges.filter((item) => isOnDay(item, date));
  const due = items.map(({ challenge }) => challenge);
  const tracks = [...new Set(due.map(trackOf))];
  const coins = totalOf(items, date, 'coinReward');
  const stretches = due.filter((challenge) => habits && fitOf(challenge, habits).label === 'stretch');
  return {
    count: items.length,
    xp: totalOf(items, date, 'xpReward'),
    coins: Math.min(coins, coinCap),
    overCap: coins > coinCap,
    overlaps: tracks
      .map((track) => due.filter((challenge) => trackOf(challenge) === track))
      .filter((group) => group.length > 1),
    overloaded: due.length > COMFORTABLE_COUNT || stretches.length > COMFORTABLE_STRETCHES,
    emptyWeekdays:
      challenges.length === 0
        ? []
        : WEEKDAYS.filter((day) => !challenges.some(({ weekdays }) => weekdays.includes(day))),
  };
}

/** What this challenge adds to a day on which all the member's others are done. */
export function realCoinGain(challenge: Challenge, { challenges, date, coinCap }: Today): number {
  const others = challenges.filter((item) => item.challengeId !== challenge.id && isOnDay(item, date));
  return coinsUnderCap(termsOn(challenge, date).coinReward, totalOf(others, date, 'coinReward'), coinCap);
}

export type Phase =
  { name: 'running' } | { name: 'upcoming' | 'ended'; date: Day } | { name: 'endingSoon'; daysLeft: number };

export function phaseOf({ startDate, endDate }: Pick<Challenge, 'startDate' | 'endDate'>, today: Day): Phase {
  if (endDate !== null && endDate < today) return { name: 'ended', date: endDate };
  if (today < startDate) return { name: 'upcoming', date: startDate };
  const daysLeft = endDate === null ? Infinity : daysBetween(today, endDate);
  return daysLeft < ENDING_SOON_DAYS ? { name: 'endingSoon', daysLeft } : { name: 'running' };
}

/** The first day of the creator's new terms, while that is ahead or recent. */
export function termsChangeOf({ earlierTerms }: Challenge, today: Day): Day | null {
  const last = earlierTerms.at(-1);
  return last && daysBetween(last.until, today) <= CHANGE_SHOWN_DAYS ? shiftDay(last.until, 1) : null;
}
