import type { Lapse } from '@fitness/domain/rules/counting';
import { PRICE_TIERS } from '@fitness/domain/rules/prices';
import { MEMBERSHIP_STATUSES } from '@fitness/domain/schemas/communities';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

export const communities = sqliteTable(
  'communities',
  {
    id: text().primaryKey(),
    creatorId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    name: text().notNull(),
    description: text().notNull(),
    coverUrl: text(),
    priceTier: text({ enum: PRICE_TIERS }).notNull(),
    memberCount: integer().notNull().default(0),
    hidden: integer({ mode: 'boolean' }).notNull().default(false),
    coinsStopped: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('communities_by_client_id').on(table.creatorId, table.clientId),
    index('communities_by_size').on(table.memberCount, table.id),
  ],
);
export type CommunityRow = typeof communities.$inferSelect;

export const memberships = sqliteTable(
  'memberships',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    communityId: text()
      .notNull()
      .references(() => communities.id),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
    paid: integer({ mode: 'boolean' }).notNull(),
    joinedAt: text().notNull(),
    expiresAt: text(),
    /** Lapses that a renewal has ended. A late log from inside one doesn't count. */
    pastLapses: text({ mode: 'json' }).$type<Lapse[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.communityId] }),
    index('memberships_by_community').on(table.communityId),
    index('memberships_by_expiry')
      .on(table.expiresAt)
      .where(sql`status = 'active' and expires_at is not null`),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;
