import type { Reward } from '@fitness/domain/schemas/rewards';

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
