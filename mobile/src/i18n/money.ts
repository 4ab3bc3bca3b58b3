import { PRICE_CURRENCY } from '@fitness/domain/rules/prices';
import type { Reward } from '@fitness/domain/schemas/rewards';

import { t } from '.';

export function formatMoney(cents: number, currency: string): string {
  return (cents / 100).toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: cents % 100 === 0 ? 0 : 2,
  });
}

export function faceValueOf({ faceCents, currency }: Pick<Reward, 'faceCents' | 'currency'>): string | null {
  return faceCents && currency ? formatMoney(faceCents, currency) : null;
}

export function monthlyPrice(cents: number): string {
  return t('billing.monthly', { price: formatMoney(cents, PRICE_CURRENCY) });
}
