import { usableIn, type Redeemer } from './eligibility.ts';
import { comparisonKey } from './names.ts';
import { matchesSearch } from './search.ts';
import type { Reward } from '../schemas/rewards.ts';

export const REWARD_KINDS = ['gift_card', 'item'] as const;
export const DELIVERIES = ['manual', 'pool'] as const;
export const CATEGORIES = ['food', 'shopping', 'books', 'gear', 'giving', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];
export const SHELF_ORDERS = ['cheapest', 'dearest', 'newest', 'name'] as const;

/** One brand's denominations, cheapest first. */
export interface Shelf {
  id: string;
  rewards: [Reward, ...Reward[]];
}

export interface ShelfFilter {
  search: string;
  category: Category | null;
  affordable: boolean;
  order: (typeof SHELF_ORDERS)[number];
}

export function brandOf({ brand, title }: Reward): string {
  return brand || title;
}

export function groupByBrand(rewards: readonly Reward[]): Shelf[] {
  const shelves = new Map<string, Shelf>();
  for (const reward of [...rewards].sort((a, b) => a.coinCost - b.coinCost)) {
    const id = comparisonKey(brandOf(reward));
    const shelf = shelves.get(id);
    if (shelf) shelf.rewards.push(reward);
    else shelves.set(id, { id, rewards: [reward] });
  }
  return [...shelves.values()];
}

const newestOf = ({ rewards }: Shelf): number =>
  Math.max(...rewards.map(({ createdAt }) => Date.parse(createdAt)));
const dearestOf = ({ rewards }: Shelf): number => Math.max(...rewards.map(({ coinCost }) => coinCost));

const isSoldOut = ({ rewards }: Shelf): boolean => rewards.every(({ stock }) => stock < 1);

const ORDERS: Record<ShelfFilter['order'], (a: Shelf, b: Shelf) => number> = {
  cheapest: (a, b) => a.rewards[0].coinCost - b.rewards[0].coinCost,
  dearest: (a, b) => dearestOf(b) - dearestOf(a),
  newest: (a, b) => newestOf(b) - newestOf(a),
  name: (a, b) => a.id.localeCompare(b.id),
};

/** Until a member has chosen a country, they see every country's rewards. What is sold out comes last. */
export function shelvesFor(
  rewards: readonly Reward[],
  { search, category, affordable, order }: ShelfFilter,
  { coins, country }: Redeemer,
): Shelf[] {
  const shown = rewards.filter(
    (reward) =>
      (country === null || usableIn(reward, country)) &&
      (category === null || reward.category === category) &&
      (!affordable || reward.coinCost <= coins) &&
      matchesSearch(`${reward.brand} ${reward.title}`, search),
  );
  return groupByBrand(shown).sort(
    (a, b) => Number(isSoldOut(a)) - Number(isSoldOut(b)) || ORDERS[order](a, b),
  );
}
