import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, day, id, instantInput, line } from './fields.ts';
import { pictureUpload } from './pictures.ts';
import { MEALS } from '../rules/kinds.ts';
import { hasEnoughKcal, portionOf } from '../rules/nutrition.ts';

export const FOOD_METHODS = ['photo', 'barcode', 'manual'] as const;

const upTo = (max: number): z.ZodNumber =>
  z
    .number()
    .min(0)
    .max(max, `Enter at most ${max.toLocaleString('en')}`);

export const MIN_GRAMS = 1;
export const MAX_GRAMS = 3000;
const GRAMS_RANGE = 'Enter from 1 to 3,000 grams';

export const foodValues = z.object({
  name: line(1, 100),
  grams: z.number().min(MIN_GRAMS, GRAMS_RANGE).max(MAX_GRAMS, GRAMS_RANGE),
  kcal: upTo(30_000),
  proteinG: upTo(3000),
  carbsG: upTo(3000),
  fatG: upTo(3000),
});
export type FoodValues = z.infer<typeof foodValues>;

const mealFood = z.object({ meal: z.enum(MEALS), ...foodValues.shape });

export const foodLine = z.object({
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
export type FoodLine = z.infer<typeof foodLine>;

const foodEntry = foodLine.extend({ id, userId: id });
export type FoodEntry = z.infer<typeof foodEntry>;

// Pure fat has about 900.
export const MAX_KCAL_PER_100G = 950;

export const productValues = z.object({
  name: line(1, 100),

  kcalPer100g: upTo(MAX_KCAL_PER_100G),
  proteinPer100g: upTo(100),
  carbsPer100g: upTo(100),
  fatPer100g: upTo(100),
});

export const TOO_FEW_KCAL =
  'Too few calories for these macros. Check them, and leave sweeteners out of the carbs.';

// Labels round each figure, so a true one can add up to a little over 100.
export const MAX_MACRO_GRAMS = 110;
export const productInput = productValues
  .refine((values) => values.proteinPer100g + values.carbsPer100g + values.fatPer100g <= MAX_MACRO_GRAMS, {
    path: ['fatPer100g'],
    error: 'Protein, carbs and fat add up to more than 100 g',
  })
  .refine((values) => hasEnoughKcal(portionOf(values, 100)), { path: ['kcalPer100g'], error: TOO_FEW_KCAL });

const product = productValues.extend({ code: z.string(), addedBy: id });
export type Product = z.infer<typeof product>;

const symbology = z
  .string()
  .max(40)
  .optional()
  .describe('Such as upc_e or ean8, which tells 8-digit codes apart');

export const foodEndpoints = {
  'POST /food': {
    summary: 'Log a food',
    body: mealFood.extend({
      method: z.enum(FOOD_METHODS).default('manual'),
      productCode: line(8, 14).nullish(),
      clientId,
      occurredAt: instantInput.optional(),
    }),
    response: foodEntry,
  },
  'PUT /food/:clientId': { summary: 'Correct a food. `GET /today` lists them.', body: mealFood },
  'DELETE /food/:clientId': { summary: 'Delete a food. What it paid stays paid.' },
  'POST /food/estimate': {
    summary: "Estimate a photo's foods. Neither the photo nor the estimate is stored.",
    ...pictureUpload,
    response: z.object({
      items: z.array(foodValues),
      standIn: z.boolean().describe('No model is set, so there are no items'),
    }),
  },
  'GET /products/:code': { summary: 'Look up a barcode', query: z.object({ symbology }), response: product },
  'POST /products': {
    summary: 'Add a product for everyone. Only whoever added one can change it; others get it back as it is.',
    rate: 'costly',
    body: productInput.safeExtend({ code: z.string().max(40), symbology }),
    response: product,
  },
} as const satisfies Endpoints;
