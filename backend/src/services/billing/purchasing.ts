import { HOUR_MS, latest, monthAfter, shiftInstant } from '@fitness/domain/rules/days';
import {
  communityOf,
  MEMBERSHIP_CENTS,
  PLAN_CENTS,
  type OfferId,
  type Tier,
} from '@fitness/domain/rules/prices';
import type { Body } from '@fitness/domain/schemas/api';
import { and, eq, gt, lte } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { rowWriter } from '../../db/prepared.ts';
import { purchases, subscriptions, type SubscriptionRow } from '../../models/billing.ts';
import { admit, loadJoinable } from '../communities/membership.ts';
import { loadCommunity } from '../communities/ownership.ts';
import { findMembership } from '../communities/standing.ts';
import type { Context, MemberContext } from '../context.ts';
import { stopRenewing, subscriptionKey } from './subscriptions.ts';
import { grantTier } from './tiers.ts';

// Ahead of the expiry by more than the chores' interval, so that a renewal leaves no gap.
const RENEWAL_LEAD_MS = HOUR_MS;

const saveSubscription = rowWriter(subscriptions, [subscriptions.userId, subscriptions.offerId]);

function activate(ctx: MemberContext, subscription: SubscriptionRow): void {
  saveSubscription(ctx.db, subscription);
  const { communityId, offerId, expiresAt } = subscription;
  if (communityId) admit(ctx, communityId, expiresAt);
  else grantTier(ctx, offerId as Tier, expiresAt);
}

/** A running subscription keeps the price that it began with. */
function priceOf(ctx: MemberContext, offerId: OfferId, running: SubscriptionRow | undefined): number {
  const communityId = communityOf(offerId);
  if (!communityId) return PLAN_CENTS[offerId as Tier];
  const { priceTier, creatorId } = loadJoinable(ctx, communityId);
  const membership = findMembership(ctx, communityId);
  const isInForFree = creatorId === ctx.userId || (membership?.status === 'active' && !membership.paid);
  const cents = running?.cents ?? MEMBERSHIP_CENTS[priceTier];
  if (isInForFree || cents === 0)
    throw new Problem(409, 'nothing_to_buy', 'You can be in this community for free.');
  return cents;
}

/** Buying what is still running costs nothing, and turns its renewal back on. */
export function recordEntitlement(ctx: MemberContext, request: Body<'POST /billing/entitlements'>): void {
  const { db, now, userId } = ctx;
  const { clientId, offerId } = request;
  if (ctx.settings.BILLING !== 'local')
    throw new Problem(403, 'billing_unavailable', "Purchases aren't available on this server.");
  if (
    isRepeat(
      db
        .select()
        .from(purchases)
        .where(and(eq(purchases.userId, userId), eq(purchases.clientId, clientId)))
        .get(),
      request,
    )
  )
    return;

  const communityId = communityOf(offerId) ?? null;
  const running = db
    .select()
    .from(subscriptions)
    .where(and(subscriptionKey(userId, offerId), gt(subscriptions.expiresAt, now)))
    .get();
  const cents = priceOf(ctx, offerId, running);
  if (cents !== (request.cents ?? cents))
    throw new Problem(409, 'price_changed', 'The price has changed. Look at it again.');
  db.insert(purchases)
    .values({
      userId,
      clientId,
      requestHash: requestHashOf(request),
      communityId,
      cents: running ? 0 : cents,
      createdAt: now,
    })
    .run();
  activate(ctx, {
    userId,
    offerId,
    communityId,
    cents,
    expiresAt: running?.expiresAt ?? monthAfter(now),
    renews: true,
  });
}

/** The stand-in for a store's renewals, each at the price that the member agreed to. */
export function renewSubscriptions(ctx: Context): void {
  if (ctx.settings.BILLING !== 'local') return;
  const { db, now } = ctx;
  const due = db
    .select()
    .from(subscriptions)
    .where(
      and(eq(subscriptions.renews, true), lte(subscriptions.expiresAt, shiftInstant(now, RENEWAL_LEAD_MS))),
    )
    .all();
  for (const subscription of due) {
    const { userId, communityId, cents, expiresAt } = subscription;
    const member: MemberContext = { ...ctx, userId, role: 'member', deviceId: 'renewal' };
    const community = communityId ? loadCommunity(ctx, communityId) : undefined;
    if (community?.hidden || community?.priceTier === 'free') {
      stopRenewing(member, subscription.offerId);
      if (!community.hidden) admit(member, community.id, null);
      continue;
    }
    db.insert(purchases)
      .values({ userId, clientId: newId(), requestHash: '', communityId, cents, createdAt: now })
      .run();
    activate(member, { ...subscription, expiresAt: monthAfter(latest(now, expiresAt)) });
  }
}
