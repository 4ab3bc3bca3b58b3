import { LEDGER_REASONS } from '@fitness/domain/schemas/coins';
import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

/** Append-only: triggers refuse updates and deletions. */
export const ledger = sqliteTable(
  'ledger',
  {
    id: integer().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    delta: integer().notNull(),
    reason: text({ enum: LEDGER_REASONS }).notNull(),
    refId: text().notNull(),
    title: text().notNull(),
    withheld: integer().notNull(),
    balance: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('ledger_pays_once').on(table.userId, table.reason, table.refId),
    index('ledger_by_user').on(table.userId),
    // Nearly every row is a challenge's; this finds the few others without passing over those.
    index('ledger_other_than_challenges')
      .on(table.userId)
      .where(sql`reason != 'challenge'`),
    check('running_balance_not_negative', sql`${table.balance} >= 0`),
  ],
);
