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

export const PLAN_CENTS: Record<Tier, number> = { free: 0, pro: 499, elite: 999 };

/** `pro`, `elite`, or a community's membership. */
export type OfferId = Exclude<Tier, 'free'> | `community:${string}`;

export function communityOf(offerId: string): string | undefined {
  return /^community:(.+)$/.exec(offerId)?.[1];
}
