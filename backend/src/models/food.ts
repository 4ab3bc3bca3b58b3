import { MEALS } from '@fitness/domain/rules/kinds';
import { FOOD_METHODS } from '@fitness/domain/schemas/food';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

export const foodEntries = sqliteTable(
  'food_entries',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    date: text().notNull(),
    meal: text({ enum: MEALS }).notNull(),
    name: text().notNull(),
    grams: real().notNull(),
    kcal: real().notNull(),
    proteinG: real().notNull(),
    carbsG: real().notNull(),
    fatG: real().notNull(),
    method: text({ enum: FOOD_METHODS }).notNull(),
    productCode: text(),
    deleted: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('food_by_client_id').on(table.userId, table.clientId),
    index('food_by_day').on(table.userId, table.date),
  ],
);

export const products = sqliteTable('products', {
  gtin: text().primaryKey(),
  code: text().notNull(),
  name: text().notNull(),
  kcalPer100g: real().notNull(),
  proteinPer100g: real().notNull(),
  carbsPer100g: real().notNull(),
  fatPer100g: real().notNull(),
  addedBy: text()
    .notNull()
    .references(() => users.id),
});
