import { isRunning, meetsGoal, termsOn } from './completion.ts';
import { addedItems } from './dayPlan.ts';
import { dayOf, type Day, type Instant } from './days.ts';
import { trackOf } from './kinds.ts';
import { applyToFoods, type FoodChange } from './nutrition.ts';
import { applyToPicks, UNTOUCHED, type PickListChange } from './pickList.ts';
import { addToTally, EMPTY_TALLY, removeFromTally, tallyOf, valueOf } from './tally.ts';
import type { FoodLine } from '../schemas/food.ts';
import type { Log, Today, TodayItem } from '../schemas/progress.ts';

/** A write that the phone has stored, and the server may or may not have seen. */
export type PendingChange =
  { type: 'log'; log: Log } | { type: 'undo'; clientId: string } | FoodChange | PickListChange;

/** The server's Today with the pending changes laid over it. One that the server already has counts once. */
export function projectToday(server: Today, pending: readonly PendingChange[], now: Instant): Today {
  const phoneDate = dayOf(now, server.timezone);
  const isNewDay = phoneDate > server.date;
  const date: Day = isNewDay ? phoneDate : server.date;
  const base = isNewDay
    ? { ...server, tallies: {}, logs: [], foods: [], paidChallengeIds: [], coinsEarned: 0 }
    : server;
  const tallies: Today['tallies'] = { ...base.tallies };
  let logs: Log[] = base.logs;
  let foods: FoodLine[] = base.foods;
  let items = addedItems(server).map((item) => (isNewDay ? { ...item, ...UNTOUCHED } : item));

  for (const change of pending) {
    if (change.type === 'log') {
      const { log } = change;
      if (
        dayOf(log.occurredAt, server.timezone) < date ||
        logs.some(({ clientId }) => clientId === log.clientId)
      )
        continue;
      logs = [log, ...logs];
      tallies[log.track] = addToTally(tallies[log.track] ?? EMPTY_TALLY, log);
    } else if (change.type === 'undo') {
      const target = logs.find(({ clientId, undone }) => clientId === change.clientId && !undone);
      if (!target) continue;
      logs = logs.map((log) => (log === target ? { ...log, undone: true } : log));
      tallies[target.track] = removeFromTally(tallies[target.track] ?? EMPTY_TALLY, target.value);
    } else if (change.type === 'food' || change.type === 'deleteFood') {
      foods = applyToFoods(foods, change, date);
      tallies.nutrition = tallyOf(
        foods.map(({ proteinG, meal }) => ({ source: 'food', value: proteinG, meal })),
      );
    } else {
      items = applyToPicks(items, change);
    }
  }
  items.sort((a, b) => a.position - b.position);

  const isActive = (item: TodayItem): boolean => !item.lapsed && isRunning(item.challenge, date);
  const withProgress = (item: TodayItem): TodayItem => {
    const value = valueOf(tallies[trackOf(item.challenge)] ?? EMPTY_TALLY, item.challenge);
    const { goal } = termsOn(item.challenge, date);
    return {
      ...item,
      value,
      goal,
      completed: base.paidChallengeIds.includes(item.challengeId) || meetsGoal(value, goal),
    };
  };
  return {
    ...base,
    date,
    tallies,
    logs,
    foods,
    challenges: items.filter(isActive).map(withProgress),
    inactive: items.filter((item) => !isActive(item)),
  };
}
