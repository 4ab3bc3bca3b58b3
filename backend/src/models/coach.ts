import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

/** How often a member has used the model on one of their days. */
export const modelUses = sqliteTable(
  'model_uses',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    date: text().notNull(),
    purpose: text({ enum: ['coach', 'estimate'] }).notNull(),
    used: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.purpose] })],
);
