import { WEEKDAYS } from '@fitness/domain/rules/dayPlan';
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
    // These outlast a removal, so adding again restores them. Each has the time of its latest change.
    position: integer().notNull().default(0),
    positionAt: text().notNull().default(''),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull().default(WEEKDAYS),
    weekdaysAt: text().notNull().default(''),
    reminder: text(),
    reminderAt: text().notNull().default(''),
    adviceFrom: text().notNull().default(''),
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

/** Every time zone in which someone has had the challenge. Triggers fill it, so that an edit needn't visit each taker. */
export const takerZones = sqliteTable(
  'taker_zones',
  {
    challengeId: text()
      .notNull()
      .references(() => challenges.id),
    zone: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.challengeId, table.zone] })],
);

export type PickRow = typeof picks.$inferSelect;

export const dismissals = sqliteTable(
  'dismissals',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    challengeId: text()
      .notNull()
      .references(() => challenges.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.challengeId] })],
);
