import type { Kind } from '@fitness/domain/rules/kinds';
import { TIERS } from '@fitness/domain/rules/prices';
import { ROLES } from '@fitness/domain/schemas/accounts';
import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    email: text().notNull(),
    emailKey: text().notNull().unique(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    nameKey: text().notNull().unique(),
    avatarUrl: text(),
    interests: text({ mode: 'json' }).$type<Kind[]>().notNull().default([]),
    role: text({ enum: ROLES }).notNull().default('member'),
    tier: text({ enum: TIERS }).notNull().default('free'),
    tierExpiresAt: text(),
    xp: integer().notNull().default(0),
    coins: integer().notNull().default(0),
    // Where challenge coins came from, for the operator's fraud check.
    coinsEarned: integer().notNull().default(0),
    coinsFromManual: integer().notNull().default(0),
    coinsFromLate: integer().notNull().default(0),
    coinsFromOwn: integer().notNull().default(0),
    streakCurrent: integer().notNull().default(0),
    streakBest: integer().notNull().default(0),
    lastStreakDate: text(),
    lastFrozenDate: text(),
    timezone: text().notNull(),
    timezoneChangedAt: text(),
    country: text(),
    savingFor: text(),
    redemptionsPaused: integer({ mode: 'boolean' }).notNull().default(false),
    onboarded: integer({ mode: 'boolean' }).notNull().default(false),
    modelNoticeRead: integer({ mode: 'boolean' }).notNull().default(false),
    morningReminder: text(),
    streakReminder: text(),
    createdAt: text().notNull(),
    deletedAt: text(),
  },
  (table) => [check('balance_not_negative', sql`${table.coins} >= 0`)],
);
export type UserRow = typeof users.$inferSelect;

export const tokens = sqliteTable(
  'tokens',
  {
    hash: text().primaryKey(),
    use: text({ enum: ['access', 'refresh', 'reset'] }).notNull(),
    userId: text()
      .notNull()
      .references(() => users.id),
    deviceId: text().notNull(),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('tokens_by_device').on(table.userId, table.deviceId),
    index('tokens_by_expiry').on(table.expiresAt),
  ],
);
