import type { Pause, RoutePoint } from '@fitness/domain/rules/route';
import { ACTIVITY_SOURCES, ACTIVITY_TYPES } from '@fitness/domain/schemas/activities';
import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

export const activities = sqliteTable(
  'activities',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    type: text({ enum: ACTIVITY_TYPES }).notNull(),
    source: text({ enum: ACTIVITY_SOURCES }).notNull(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    distanceM: real().notNull(),
    durationS: integer().notNull(),
    reps: integer(),
    pauses: text({ mode: 'json' }).$type<Pause[]>().notNull(),
    route: text({ mode: 'json' }).$type<RoutePoint[]>().notNull(),
  },
  (table) => [uniqueIndex('activities_by_client_id').on(table.userId, table.clientId)],
);
