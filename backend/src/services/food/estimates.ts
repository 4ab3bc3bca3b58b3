import { ESTIMATES_A_DAY, resized } from '@fitness/domain/rules/nutrition';
import type { Answer } from '@fitness/domain/schemas/api';
import { foodValues, MAX_GRAMS, MIN_GRAMS, type FoodValues } from '@fitness/domain/schemas/food';
import { z } from 'zod';

import { cleanImage } from '../../core/images.ts';
import { askModel, modelUnavailable } from '../../core/model.ts';
import { withinAllowance } from '../coach/allowance.ts';
import type { MemberContext, Store } from '../context.ts';

const PHOTO_SIDE = 768;
const INSTRUCTION = `List the foods in this photo, estimating each portion. Answer with JSON alone, in this form:
{"items":[{"name":"…","grams":0,"kcal":0,"proteinG":0,"carbsG":0,"fatG":0}]}. With no food in it, answer {"items":[]}.`;

/** A weight that the log doesn't take, such as a pinch of salt, becomes the nearest that it does. */
const item = foodValues
  .extend({ grams: z.number().positive() })
  .transform((food) => {
    const grams = Math.min(Math.max(food.grams, MIN_GRAMS), MAX_GRAMS);
    return { ...food, ...resized(food, grams), grams };
  })
  .pipe(foodValues);

/** An unusable item is left out, unless that leaves none. */
const estimate = z.object({
  items: z
    .array(item.nullable().catch(null))
    .max(30)
    .refine((items) => items.length === 0 || items.some(Boolean))
    .transform((items) => items.filter((food) => food !== null)),
});

function readEstimate(reply: string): FoodValues[] {
  try {
    // Models wrap JSON in prose or fences, whatever they are told.
    return estimate.parse(JSON.parse(reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1))).items;
  } catch {
    throw modelUnavailable(new Error("The model's estimate was not in the form that was asked for"));
  }
}

export async function estimateFoods(
  store: Store<MemberContext>,
  photo: Uint8Array,
): Promise<Answer<'POST /food/estimate'>> {
  const settings = store.read((ctx) => ctx.settings);
  if (!settings.COACH_URL) return { items: [], standIn: true };
  return withinAllowance(store, 'estimate', ESTIMATES_A_DAY, async () => {
    const url = `data:image/jpeg;base64,${(await cleanImage(photo, PHOTO_SIDE, 'jpeg')).toString('base64')}`;
    const reply = await askModel(settings, [
      {
        role: 'user',
        content: [
          { type: 'text', text: INSTRUCTION },
          { type: 'image_url', image_url: { url } },
        ],
      },
    ]);
    return { items: readEstimate(reply), standIn: false };
  });
}
