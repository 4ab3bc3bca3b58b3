import { COACH_ROLES } from '@fitness/domain/schemas/coach';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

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

export const coachMessages = sqliteTable(
  'coach_messages',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    /** A question and its reply share these. */
    clientId: text().notNull(),
    requestHash: text().notNull(),
    role: text({ enum: COACH_ROLES }).notNull(),
    text: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('coach_by_client_id').on(table.userId, table.clientId, table.role),
    index('coach_by_user').on(table.userId, table.id),
  ],
);
