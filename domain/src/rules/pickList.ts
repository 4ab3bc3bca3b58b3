import { WEEKDAYS } from './dayPlan.ts';
import type { Challenge } from '../schemas/challenges.ts';
import type { TodayItem } from '../schemas/progress.ts';

export type Plan = Pick<TodayItem, 'position' | 'weekdays' | 'reminder'>;

export type PickListChange =
  | { type: 'add'; challenge: Challenge; plan?: Plan }
  | { type: 'remove'; challengeId: string }
  | { type: 'swap'; challengeId: string; challenge: Challenge }
  | { type: 'plan'; challengeId: string; plan: Partial<Plan> }
  | { type: 'order'; challengeIds: string[] };

export const UNTOUCHED = { value: 0, completed: false, xpGranted: 0, coinsGranted: 0 };

/** The named items trade places among themselves, so a removed one keeps its place for an Undo. */
export function reordered<Item extends { challengeId: string; position: number }>(
  items: readonly Item[],
  challengeIds: readonly string[],
): Item[] {
  const order = [...new Set(challengeIds)].filter((id) =>
    items.some(({ challengeId }) => challengeId === id),
  );
  const places = items
    .filter(({ challengeId }) => order.includes(challengeId))
    .map(({ position }) => position)
    .sort((a, b) => a - b);
  return items.map((item) => ({
    ...item,
    position: places[order.indexOf(item.challengeId)] ?? item.position,
  }));
}

function withAdded(items: TodayItem[], challenge: Challenge, plan: Plan | undefined): TodayItem[] {
  if (items.some(({ challengeId }) => challengeId === challenge.id)) return items;
  const last = Math.max(0, ...items.map((item) => item.position));
  const { position, weekdays, reminder } = plan ?? { position: last + 1, weekdays: WEEKDAYS, reminder: null };
  return [
    ...items,
    {
      ...UNTOUCHED,
      challengeId: challenge.id,
      challenge,
      goal: challenge.goal,
      lapsed: false,
      position,
      weekdays,
      reminder,
    },
  ];
}

export function applyToPicks(items: TodayItem[], change: PickListChange): TodayItem[] {
  if (change.type === 'add') return withAdded(items, change.challenge, change.plan);
  if (change.type === 'order') return reordered(items, change.challengeIds);
  const target = items.find(({ challengeId }) => challengeId === change.challengeId);
  if (change.type === 'plan')
    return items.map((item) => (item === target ? { ...item, ...change.plan } : item));
  const others = items.filter((item) => item !== target);
  return change.type === 'swap' ? withAdded(others, change.challenge, target) : others;
}
