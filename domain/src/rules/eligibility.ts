import { DAY_MS, shiftInstant, type Instant } from './days.ts';

export const WEEKLY_REDEMPTIONS = 3;
export const REDEMPTION_WINDOW_MS = 7 * DAY_MS;

export interface Redeemer {
  coins: number;
  level: number;
  country: string | null;
  /** An operator has paused redemptions, for everyone or for this account. */
  paused: boolean;
  /** When the pending and fulfilled requests of the last 7 days were made, oldest first. */
  recentRequests: readonly Instant[];
}

export interface Offer {
  coinCost: number;
  stock: number;
  minLevel: number;
  /** Empty where it can be used anywhere. */
  countries: readonly string[];
  archived: boolean;
}

export type Obstacle =
  | { code: 'archived' | 'paused' | 'wrong_country' | 'sold_out' }
  | { code: 'level_too_low'; level: number }
  | { code: 'weekly_limit'; until: Instant }
  | { code: 'insufficient_coins'; shortfall: number };

export function usableIn({ countries }: Pick<Offer, 'countries'>, country: string | null): boolean {
  return countries.length === 0 || (country !== null && countries.includes(country));
}

/** Why this member can't redeem this reward now, if anything stands in the way. The app and the server both ask here. */
export function obstacleTo(offer: Offer, redeemer: Redeemer): Obstacle | null {
  if (offer.archived) return { code: 'archived' };
  if (redeemer.paused) return { code: 'paused' };
  if (!usableIn(offer, redeemer.country)) return { code: 'wrong_country' };
  if (offer.stock < 1) return { code: 'sold_out' };
  if (redeemer.level < offer.minLevel) return { code: 'level_too_low', level: offer.minLevel };
  const oldest = redeemer.recentRequests.at(-WEEKLY_REDEMPTIONS);
  if (oldest) return { code: 'weekly_limit', until: shiftInstant(oldest, REDEMPTION_WINDOW_MS) };
  if (redeemer.coins < offer.coinCost)
    return { code: 'insufficient_coins', shortfall: offer.coinCost - redeemer.coins };
  return null;
}
