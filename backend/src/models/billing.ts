import { TIERS } from '@fitness/domain/rules/prices';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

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
