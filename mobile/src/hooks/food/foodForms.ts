import { foodValues, productInput, productValues } from '@fitness/domain/schemas/food';
import { z } from 'zod';

import { orBlank, typedNumber } from '../formFields';

const amount = typedNumber({ whole: false });
const optional = orBlank(amount, 0);
const entry = foodValues.shape;
const label = productValues.shape;

export const FOOD_FORM = z.object({
  name: entry.name,
  grams: amount.pipe(entry.grams),
  kcal: amount.pipe(entry.kcal),
  proteinG: optional.pipe(entry.proteinG),
  carbsG: optional.pipe(entry.carbsG),
  fatG: optional.pipe(entry.fatG),
});

export const PORTION_FORM = FOOD_FORM.pick({ grams: true });

export const PRODUCT_FORM = z
  .object({
    name: label.name,
    kcalPer100g: amount.pipe(label.kcalPer100g),
    proteinPer100g: optional.pipe(label.proteinPer100g),
    carbsPer100g: optional.pipe(label.carbsPer100g),
    fatPer100g: optional.pipe(label.fatPer100g),
  })
  .pipe(productInput);
