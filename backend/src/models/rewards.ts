import { DELIVERIES, REWARD_KINDS } from '@fitness/domain/schemas/rewards';
import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

export const rewards = sqliteTable(
  'rewards',
  {
    id: text().primaryKey(),
    createdBy: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    title: text().notNull(),
    kind: text({ enum: REWARD_KINDS }).notNull(),
    delivery: text({ enum: DELIVERIES }).notNull(),
    coinCost: integer().notNull(),
    stock: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('rewards_by_client_id').on(table.createdBy, table.clientId),
    check('stock_not_negative', sql`${table.stock} >= 0`),
  ],
);
export type RewardRow = typeof rewards.$inferSelect;
