import { TRAIL_ACTIONS } from '@fitness/domain/schemas/programme';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

export const trail = sqliteTable('trail', {
  id: integer().primaryKey(),
  actorId: text()
    .notNull()
    .references(() => users.id),
  action: text({ enum: TRAIL_ACTIONS }).notNull(),
  subject: text().notNull(),
  /** Names are looked up when read, so that a deleted account leaves none here. */
  memberId: text().references(() => users.id),
  detail: text().notNull(),
  at: text().notNull(),
});

/** A row means that the switch is on. */
export const switches = sqliteTable('switches', { name: text({ enum: ['redemptionsPaused'] }).primaryKey() });
