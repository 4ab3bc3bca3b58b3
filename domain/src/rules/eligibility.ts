import { DAY_MS, shiftInstant, type Instant } from './days.ts';

export const WEEKLY_REDEMPTIONS = 3;
export const REDEMPTION_WINDOW_MS = 7 * DAY_MS;

export interface Redeemer {
  coins: number;
  /** When the pending and fulfilled requests of the last 7 days were made, oldest first. */
  recentRequests: readonly Instant[];
}

export interface Offer {
  coinCost: number;
  stock: number;
}

export type Obstacle =
  | { code: 'sold_out' }
  | { code: 'weekly_limit'; until: Instant }
  | { code: 'insufficient_coins'; shortfall: number };

/** Why this member can't redeem this reward now, if anything stands in the way. The app and the server both ask here. */
export function obstacleTo(offer: Offer, redeemer: Redeemer): Obstacle | null {
  if (offer.stock < 1) return { code: 'sold_out' };
  const oldest = redeemer.recentRequests.at(-WEEKLY_REDEMPTIONS);
  if (oldest) return { code: 'weekly_limit', until: shiftInstant(oldest, REDEMPTION_WINDOW_MS) };
  if (redeemer.coins < offer.coinCost)
    return { code: 'insufficient_coins', shortfall: offer.coinCost - redeemer.coins };
  return null;
}
