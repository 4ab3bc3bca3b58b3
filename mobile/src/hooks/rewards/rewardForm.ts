import { rewardInput } from '@fitness/domain/schemas/rewardAdmin';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { z } from 'zod';

import { t } from '../../i18n';
import { orBlank, typedNumber } from '../formFields';

const { shape } = rewardInput;
const whole = typedNumber({ whole: true });

export const REWARD_FORM = z
  .object({
    ...shape,
    coinCost: whole.pipe(shape.coinCost),
    stock: whole.pipe(shape.stock.unwrap()),
    minLevel: whole.pipe(shape.minLevel.unwrap()),
    faceCents: orBlank(
      typedNumber({ whole: false, scale: 100 }).pipe(shape.faceCents.unwrap().unwrap()),
      null,
    ),
    currency: orBlank(shape.currency.unwrap().unwrap(), null),
    countries: orBlank(
      z
        .string()
        .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
        .pipe(shape.countries.unwrap()),
      [],
    ),
  })
  .refine(({ faceCents, currency }) => !faceCents || currency, {
    path: ['currency'],
    error: t('common.required'),
  });

const NEW_REWARD = {
  title: '',
  brand: '',
  kind: 'gift_card',
  delivery: 'pool',
  category: 'other',
  currency: 'USD',
  arrival: '',
  instructions: '',
  terms: '',
} as const;

export function rewardFormValues(reward: Reward | undefined): z.input<typeof REWARD_FORM> {
  return {
    ...(reward ?? NEW_REWARD),
    coinCost: String(reward?.coinCost ?? ''),
    stock: String(reward?.stock ?? 0),
    minLevel: String(reward?.minLevel ?? 1),
    faceCents: reward?.faceCents ? String(reward.faceCents / 100) : '',
    currency: (reward ?? NEW_REWARD).currency ?? '',
    countries: reward?.countries.join(', ') ?? '',
  };
}
