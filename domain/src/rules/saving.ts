import { daysBetween, type Day } from './days.ts';

export const EARNING_WINDOW_DAYS = 14;
const MIN_EARNING_DAYS = 3;

/** Coins a day, from the first day that paid in the window until yesterday. Null with too little to go on. */
export function earningRate(days: readonly { date: Day; coins: number }[], today: Day): number | null {
  const paid = days.filter(
    ({ date, coins }) => coins > 0 && date < today && daysBetween(date, today) <= EARNING_WINDOW_DAYS,
  );
  if (paid.length < MIN_EARNING_DAYS) return null;
  const span = Math.max(...paid.map(({ date }) => daysBetween(date, today)));
  return paid.reduce((sum, { coins }) => sum + coins, 0) / span;
}

export function daysToSave(shortfall: number, coinsADay: number | null): number | null {
  return coinsADay === null ? null : Math.ceil(shortfall / coinsADay);
}
