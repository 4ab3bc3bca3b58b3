import { REDEMPTION_STATUSES, REWARD_KINDS } from '@fitness/domain/schemas/rewards';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';
import { rewards } from './rewards.ts';

export const redemptions = sqliteTable(
  'redemptions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    rewardId: text()
      .notNull()
      .references(() => rewards.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    // As the reward stood when it was redeemed.
    title: text().notNull(),
    kind: text({ enum: REWARD_KINDS }).notNull(),
    coins: integer().notNull(),
    status: text({ enum: REDEMPTION_STATUSES }).notNull(),
    note: text(),
    reason: text(),
    cancelled: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    endedAt: text(),
  },
  (table) => [
    uniqueIndex('redemptions_by_client_id').on(table.userId, table.clientId),
    index('redemptions_by_user').on(table.userId, table.createdAt, table.id),
    index('redemptions_by_status').on(table.status, table.createdAt, table.id),
  ],
);
export type RedemptionRow = typeof redemptions.$inferSelect;
