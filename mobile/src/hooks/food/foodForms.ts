import { hasEnoughKcal } from '@fitness/domain/rules/nutrition';
import {
  foodValues,
  MAX_KCAL_PER_100G,
  MAX_MACRO_GRAMS,
  productInput,
  productValues,
  TOO_FEW_KCAL,
} from '@fitness/domain/schemas/food';
import { z } from 'zod';

import { t } from '../../i18n';
import { orBlank, typedNumber } from '../formFields';

const amount = typedNumber({ whole: false });
const optional = orBlank(amount, 0);
const entry = foodValues.shape;
const label = productValues.shape;

const foodFields = z.object({
  name: entry.name,
  grams: amount.pipe(entry.grams),
  kcal: amount.pipe(entry.kcal),
  proteinG: optional.pipe(entry.proteinG),
  carbsG: optional.pipe(entry.carbsG),
  fatG: optional.pipe(entry.fatG),
});

// Catches a slip such as 10 g for 100 g.
export const FOOD_FORM = foodFields
  .refine(
    ({ grams, kcal, proteinG, carbsG, fatG }) =>
      100 * kcal <= MAX_KCAL_PER_100G * grams && 100 * (proteinG + carbsG + fatG) <= MAX_MACRO_GRAMS * grams,
    { path: ['grams'], error: t('food.tooLight') },
  )
  .refine(hasEnoughKcal, { path: ['kcal'], error: TOO_FEW_KCAL });

export const PORTION_FORM = foodFields.pick({ grams: true });

export const PRODUCT_FORM = z
  .object({
    name: label.name,
    kcalPer100g: amount.pipe(label.kcalPer100g),
    proteinPer100g: optional.pipe(label.proteinPer100g),
    carbsPer100g: optional.pipe(label.carbsPer100g),
    fatPer100g: optional.pipe(label.fatPer100g),
  })
  .pipe(productInput);
