import { MEALS, SOURCES, type Meal } from '@fitness/domain/rules/kinds';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';
import { challenges } from './challenges.ts';
import { communities } from './communities.ts';

/** Everything that counts towards a goal: typed logs, health readings, activities and foods. */
export const logs = sqliteTable(
  'logs',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    source: text({ enum: SOURCES }).notNull(),
    requestHash: text().notNull(),
    track: text().notNull(),
    date: text().notNull(),
    value: real().notNull(),
    meal: text({ enum: MEALS }),
    occurredAt: text().notNull(),
    undone: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.clientId, table.source] }),
    index('logs_by_day').on(table.userId, table.date),
  ],
);
export type LogRow = typeof logs.$inferSelect;

/** Kept whether or not a challenge is added. */
export const dailyTotals = sqliteTable(
  'daily_totals',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    date: text().notNull(),
    track: text().notNull(),
    health: real().notNull(),
    logged: real().notNull(),
    meals: text({ mode: 'json' }).$type<Meal[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.track] })],
);

export const dailyProgress = sqliteTable(
  'daily_progress',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    date: text().notNull(),
    challengeId: text()
      .notNull()
      .references(() => challenges.id),
    value: real().notNull(),
    completedAt: text(),
    xpGranted: integer().notNull(),
    coinsGranted: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.challengeId] })],
);

/** One row for each day that paid, with the streak as it stood after that day: a late day recounts from there. */
export const activeDays = sqliteTable(
  'active_days',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    date: text().notNull(),
    xp: integer().notNull(),
    coins: integer().notNull(),
    streakCurrent: integer().notNull(),
    streakBest: integer().notNull(),
    lastFrozenDate: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

export const scores = sqliteTable(
  'scores',
  {
    communityId: text()
      .notNull()
      .references(() => communities.id),
    board: text().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id),
    xp: integer().notNull(),
    /** The number of the grant that brought the score here. The lower one wins a tie. */
    reached: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.communityId, table.board] }),
    index('scores_by_rank').on(table.communityId, table.board, sql`${table.xp} desc`, table.reached),
  ],
);

export const counters = sqliteTable('counters', { name: text().primaryKey(), value: integer().notNull() });
