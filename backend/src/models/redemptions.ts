import { CATEGORIES, DELIVERIES, REWARD_KINDS } from '@fitness/domain/rules/shelves';
import { REDEMPTION_STATUSES } from '@fitness/domain/schemas/rewards';
import { sql } from 'drizzle-orm';
import { blob, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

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
    category: text({ enum: CATEGORIES }).notNull().default('other'),
    faceCents: integer(),
    currency: text(),
    delivery: text({ enum: DELIVERIES }).notNull().default('manual'),
    instructions: text().notNull().default(''),
    coins: integer().notNull(),

    status: text({ enum: REDEMPTION_STATUSES }).notNull(),
    note: text(),
    reason: text(),
    cancelled: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    endedAt: text(),
    updatedAt: text(),
    unseen: integer({ mode: 'boolean' }).notNull().default(false),
    sealedAddress: blob({ mode: 'buffer' }),
    codesSent: integer().notNull().default(0),
    expiresOn: text(),
    revealedAt: text(),
    usedAt: text(),
    problem: text(),
    reportedAt: text(),
    answer: text(),
    answeredAt: text(),
    replacedAt: text(),
    /** It was pending in a backup that was then restored, so it may have been sent meanwhile. */
    restored: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('redemptions_by_client_id').on(table.userId, table.clientId),
    index('redemptions_by_user').on(table.userId, table.createdAt, table.id),
    index('redemptions_by_status').on(table.status, table.createdAt, table.id),
    index('redemptions_unseen')
      .on(table.userId)
      .where(sql`unseen`),
    index('redemptions_with_address')
      .on(table.endedAt)
      .where(sql`sealed_address is not null`),
    index('redemptions_reported')
      .on(table.createdAt, table.id)
      .where(sql`reported_at is not null and answered_at is null`),
  ],
);
export type RedemptionRow = typeof redemptions.$inferSelect;
