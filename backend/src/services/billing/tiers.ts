import { dayOf, type Instant } from '@fitness/domain/rules/days';
import type { Tier } from '@fitness/domain/rules/prices';
import type { WasEliteOn } from '@fitness/domain/rules/streak';
import { and, eq, gt, gte, lte } from 'drizzle-orm';

import { newId } from '../../core/ids.ts';
import { param, prepared } from '../../db/prepared.ts';
import { users, type UserRow } from '../../models/accounts.ts';
import { subscriptions, tierPeriods } from '../../models/billing.ts';
import { localMember } from '../accounts/users.ts';
import type { Context, MemberContext } from '../context.ts';
import { subscriptionKey } from './subscriptions.ts';

const elitePeriod = prepared((db) =>
  db
    .select({ id: tierPeriods.id })
    .from(tierPeriods)
    .where(
      and(
        eq(tierPeriods.userId, param('userId')),
        eq(tierPeriods.tier, 'elite'),
        lte(tierPeriods.firstDay, param('day')),
        gte(tierPeriods.lastDay, param('day')),
      ),
    )
    .prepare(),
);

export function eliteDaysOf({ db }: Context, userId: string): WasEliteOn {
  return (day) => elitePeriod(db).get({ userId, day }) !== undefined;
}

export function tierAt({ tier, tierExpiresAt }: UserRow, now: Instant): Tier {
  return tierExpiresAt !== null && tierExpiresAt <= now ? 'free' : tier;
}

/** A new plan replaces the old from today. Earlier days keep the tier that they had. */
export function grantTier(ctx: MemberContext, tier: Tier, expiresAt: Instant): void {
  const { db, userId } = ctx;
  const { today, zone } = localMember(ctx);
  db.update(users).set({ tier, tierExpiresAt: expiresAt }).where(eq(users.id, userId)).run();
  db.update(tierPeriods)
    .set({ lastDay: today })
    .where(and(eq(tierPeriods.userId, userId), gt(tierPeriods.lastDay, today)))
    .run();
  db.insert(tierPeriods)
    .values({ id: newId(), userId, tier, firstDay: today, lastDay: dayOf(expiresAt, zone) })
    .run();
  db.delete(subscriptions)
    .where(subscriptionKey(userId, tier === 'pro' ? 'elite' : 'pro'))
    .run();
}
