import { CATEGORIES, DELIVERIES, REWARD_KINDS } from '@fitness/domain/rules/shelves';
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
    /** For manual delivery. A pool's stock is in its lots. */
    stock: integer().notNull(),
    brand: text().notNull().default(''),
    category: text({ enum: CATEGORIES }).notNull().default('other'),
    faceCents: integer(),
    currency: text(),
    imageUrl: text(),
    minLevel: integer().notNull().default(1),
    countries: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    terms: text().notNull().default(''),
    instructions: text().notNull().default(''),
    arrival: text().notNull().default(''),
    archived: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('rewards_by_client_id').on(table.createdBy, table.clientId),
    check('stock_not_negative', sql`${table.stock} >= 0`),
  ],
);
export type RewardRow = typeof rewards.$inferSelect;
