import { TIERS } from '@fitness/domain/rules/prices';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';
import { communities } from './communities.ts';

/** The days on which a member held a paid tier, both ends included. */
export const tierPeriods = sqliteTable(
  'tier_periods',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    tier: text({ enum: TIERS }).notNull(),
    firstDay: text().notNull(),
    lastDay: text().notNull(),
  },
  (table) => [index('tier_periods_by_user').on(table.userId, table.lastDay)],
);

export const subscriptions = sqliteTable(
  'subscriptions',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    offerId: text().notNull(),
    communityId: text().references(() => communities.id),
    cents: integer().notNull(),
    expiresAt: text().notNull(),
    renews: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.offerId] }),
    index('subscriptions_by_expiry').on(table.expiresAt),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** One simulated payment. */
export const purchases = sqliteTable(
  'purchases',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    communityId: text().references(() => communities.id),
    cents: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.clientId] }),
    index('purchases_by_community').on(table.communityId, table.createdAt),
  ],
);
