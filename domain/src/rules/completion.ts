import { daysBetween, type Day } from './days.ts';

export const LATE_PAY_DAYS = 7;

export interface Terms {
  goal: number;
  xpReward: number;
  coinReward: number;
}

/** Terms that a creator has since changed. They hold through `until`. */
export interface EarlierTerms extends Terms {
  until: Day;
}

/** `earlierTerms` is in order of `until`; the challenge's own fields are its newest terms. */
export function termsOn(
  challenge: Terms & { earlierTerms: readonly EarlierTerms[]; coinsStopped: boolean },
  day: Day,
): Terms {
  const { goal, xpReward, coinReward } =
    challenge.earlierTerms.find(({ until }) => day <= until) ?? challenge;
  return { goal, xpReward, coinReward: challenge.coinsStopped ? 0 : coinReward };
}

export function isRunning(
  { startDate, endDate }: { startDate: Day; endDate: Day | null },
  day: Day,
): boolean {
  return startDate <= day && (endDate === null || day <= endDate);
}

export function meetsGoal(value: number, goal: number): boolean {
  return value >= goal;
}

export function stillPays(day: Day, today: Day): boolean {
  return daysBetween(day, today) <= LATE_PAY_DAYS;
}

/** The grant that crosses the daily cap pays the remainder. */
export function coinsUnderCap(reward: number, earnedThatDay: number, cap: number): number {
  return Math.max(0, Math.min(reward, cap - earnedThatDay));
}
