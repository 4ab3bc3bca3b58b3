import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';
import { challenges } from './challenges.ts';

/** A member's standing choice about one challenge: the winner among its changes. */
export const picks = sqliteTable(
  'picks',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    challengeId: text()
      .notNull()
      .references(() => challenges.id),
    track: text().notNull(),
    added: integer({ mode: 'boolean' }).notNull(),
    at: text().notNull(),
    on: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.challengeId] }),
    index('picks_by_challenge').on(table.challengeId),
  ],
);

/** Every add and removal, so that late records and late changes give the same result in any order. */
export const pickChanges = sqliteTable(
  'pick_changes',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    challengeId: text()
      .notNull()
      .references(() => challenges.id),
    at: text().notNull(),
    on: text().notNull(),
    added: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.challengeId, table.at] })],
);
