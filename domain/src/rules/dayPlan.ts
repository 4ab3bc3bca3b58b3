import { coinsUnderCap, termsOn } from './completion.ts';
import { MAX_ADDED_CHALLENGES } from './counting.ts';
import { daysBetween, shiftDay, weekdayOf, type Day } from './days.ts';
import { fitOf } from './fit.ts';
import { trackOf } from './kinds.ts';
import type { Challenge } from '../schemas/challenges.ts';
import type { Habits, Today, TodayItem } from '../schemas/progress.ts';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const COMFORTABLE_COUNT = 6;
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

/** What today has paid, to removed challenges too, and what `items` can still add before the cap. */
function coinsWith(items: TodayItem[], { date, coinsEarned, paidChallengeIds }: Today): number {
  const unpaid = items.filter(({ challengeId }) => !paidChallengeIds.includes(challengeId));
  return coinsEarned + totalOf(unpaid, date, 'coinReward');
}

/** The coins of completions that the server has yet to confirm. */
export function unconfirmedCoins(today: Today): number {
  const completed = today.challenges.filter((item) => item.completed);
  return coinsUnderCap(coinsWith(completed, today) - today.coinsEarned, today.coinsEarned, today.coinCap);
}

/** A removed challenge that paid today keeps its slot until tomorrow. */
export function hasRoomFor(challengeId: string, today: Today): boolean {
  const added = addedItems(today).filter(({ challenge }) => phaseOf(challenge, today.date).name !== 'ended');
  const taken = new Set([challengeId, ...today.paidChallengeIds, ...added.map((item) => item.challengeId)]);
  return taken.size <= MAX_ADDED_CHALLENGES;
}

export function planOfDay(today: Today, habits: Habits | undefined): DayPlan {
  const { challenges, date, coinCap } = today;
  const items = challenges.filter((item) => isOnDay(item, date));
  const due = items.map(({ challenge }) => challenge);
  const tracks = [...new Set(due.map(trackOf))];
  const coins = coinsWith(items, today);
  const stretches = due.filter((challenge) => habits && fitOf(challenge, habits).label === 'stretch');
  return {
    count: items.length,
    xp: totalOf(items, date, 'xpReward'),
    coins: Math.min(coins, coinCap),
    overCap: Math.max(coins, totalOf(items, date, 'coinReward')) > coinCap,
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

/** What this challenge adds once all the member's others are done: on a day with the terms of `day`, and today. */
export function realCoinGain(challenge: Challenge, today: Today, day: Day): { usual: number; today: number } {
  const { challenges, date, coinCap } = today;
  const others = challenges.filter((item) => item.challengeId !== challenge.id && isOnDay(item, date));
  return {
    usual: coinsUnderCap(termsOn(challenge, day).coinReward, totalOf(others, day, 'coinReward'), coinCap),
    today: coinsUnderCap(termsOn(challenge, date).coinReward, coinsWith(others, today), coinCap),
  };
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
