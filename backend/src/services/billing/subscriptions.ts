import type { Query } from '@fitness/domain/schemas/api';
import type { Subscription } from '@fitness/domain/schemas/billing';
import type { Page } from '@fitness/domain/schemas/fields';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { subscriptions } from '../../models/billing.ts';
import { communities } from '../../models/communities.ts';
import type { MemberContext } from '../context.ts';

export const subscriptionKey = (userId: string, offerId: string): SQL | undefined =>
  and(eq(subscriptions.userId, userId), eq(subscriptions.offerId, offerId));

export function stopRenewing({ db, userId }: MemberContext, offerId: string): void {
  db.update(subscriptions).set({ renews: false }).where(subscriptionKey(userId, offerId)).run();
}

export function listSubscriptions(
  { db, now, settings, userId }: MemberContext,
  { cursor }: Query<'GET /billing/subscriptions'>,
): Page<Subscription> {
  const rows = db
    .select({
      ...getTableColumns(subscriptions),
      communityName: communities.name,
      hidden: communities.hidden,
    })
    .from(subscriptions)
    .leftJoin(communities, eq(communities.id, subscriptions.communityId))
    .where(
      and(
        eq(subscriptions.userId, userId),
        gt(subscriptions.expiresAt, now),
        gt(subscriptions.offerId, readCursor(cursor, z.string()) ?? ''),
      ),
    )
    .orderBy(subscriptions.offerId)
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ offerId }) => offerId,
    (row) => {
      const renewable = settings.BILLING === 'local' && !row.hidden;
      return { ...row, renewable, renews: row.renews && renewable };
    },
  );
}
