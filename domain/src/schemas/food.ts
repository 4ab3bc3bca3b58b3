import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, day, id, instantInput, line } from './fields.ts';
import { MEALS } from '../rules/kinds.ts';

export const FOOD_METHODS = ['photo', 'barcode', 'manual'] as const;

const macroGrams = z.number().min(0).max(3000);

const foodInput = z.object({
  meal: z.enum(MEALS),
  name: line(1, 100),
  grams: z.number().min(1, 'Enter from 1 to 3,000 grams').max(3000, 'Enter from 1 to 3,000 grams'),
  kcal: z.number().min(0).max(30_000),
  proteinG: macroGrams,
  carbsG: macroGrams,
  fatG: macroGrams,
  method: z.enum(FOOD_METHODS).default('manual'),
  productCode: line(8, 14).nullish(),
});

const foodEntry = z.object({
  id,
  userId: id,
  clientId: z.string(),
  date: day,
  meal: z.enum(MEALS),
  name: z.string(),
  grams: z.number(),
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
  method: z.enum(FOOD_METHODS),
  productCode: z.string().nullable(),
});
export type FoodEntry = z.infer<typeof foodEntry>;

export const foodEndpoints = {
  'POST /food': {
    summary: 'Log a food',
    body: foodInput.extend({ clientId, occurredAt: instantInput.optional() }),
    response: foodEntry,
  },
} as const satisfies Endpoints;
