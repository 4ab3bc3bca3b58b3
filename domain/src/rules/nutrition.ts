import type { Day } from './days.ts';
import type { FoodLine, Product } from '../schemas/food.ts';

export const NUTRIENTS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;
export type Nutrients = Record<(typeof NUTRIENTS)[number], number>;

export const MAX_FOODS_A_DAY = 100;
export const ESTIMATES_A_DAY = 20;
const ROUNDING_KCAL = 10;

const toTenths = (value: number): number => Math.round(value * 10) / 10;

export function portionOf(product: Omit<Product, 'code' | 'name' | 'addedBy'>, grams: number): Nutrients {
  const share = (per100g: number): number => Math.round(per100g * grams) / 100;
  return {
    kcal: share(product.kcalPer100g),
    proteinG: share(product.proteinPer100g),
    carbsG: share(product.carbsPer100g),
    fatG: share(product.fatPer100g),
  };
}

export function resized(food: Nutrients & { grams: number }, grams: number): Nutrients {
  return Object.fromEntries(
    NUTRIENTS.map((name) => [name, Math.round((food[name] * grams * 100) / food.grams) / 100]),
  ) as Nutrients;
}

/** Fibre and sweeteners are carbs with few calories, and labels round, so half of what the macros hold is enough. */
export function hasEnoughKcal({ kcal, proteinG, carbsG, fatG }: Nutrients): boolean {
  return kcal + ROUNDING_KCAL >= (4 * proteinG + 4 * carbsG + 9 * fatG) / 2;
}

export function sumNutrients(foods: readonly Nutrients[]): Nutrients {
  return Object.fromEntries(
    NUTRIENTS.map((name) => [name, toTenths(foods.reduce((sum, food) => sum + food[name], 0))]),
  ) as Nutrients;
}

export type FoodChange = { type: 'food'; entry: FoodLine } | { type: 'deleteFood'; clientId: string };

export function applyToFoods(foods: FoodLine[], change: FoodChange, date: Day): FoodLine[] {
  if (change.type === 'deleteFood') return foods.filter(({ clientId }) => clientId !== change.clientId);
  const { entry } = change;
  if (entry.date < date) return foods;
  return foods.some(({ clientId }) => clientId === entry.clientId)
    ? foods.map((food) => (food.clientId === entry.clientId ? entry : food))
    : [...foods, entry];
}
