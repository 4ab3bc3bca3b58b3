export const PRICE_TIERS = ['free', 'monthly_1', 'monthly_2', 'monthly_3'] as const;
export type PriceTier = (typeof PRICE_TIERS)[number];

export const TIERS = ['free', 'pro', 'elite'] as const;
export type Tier = (typeof TIERS)[number];

export const PRICE_CURRENCY = 'USD';

export const MEMBERSHIP_CENTS: Record<PriceTier, number> = {
  free: 0,
  monthly_1: 299,
  monthly_2: 499,
  monthly_3: 999,
};
