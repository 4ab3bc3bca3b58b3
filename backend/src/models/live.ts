import { SESSION_KINDS } from '@fitness/domain/rules/liveRoom';
import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';
import { communities } from './communities.ts';

export const liveSessions = sqliteTable(
  'live_sessions',
  {
    id: text().primaryKey(),
    communityId: text()
      .notNull()
      .references(() => communities.id),
    hostId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    title: text().notNull(),
    kind: text({ enum: SESSION_KINDS }).notNull(),
    startsAt: text().notNull(),
    /** When the host cancelled or ended it. The status follows from this and the time. */
    closedAt: text(),
  },
  (table) => [
    uniqueIndex('sessions_by_client_id').on(table.communityId, table.clientId),
    index('sessions_by_start').on(table.communityId, table.startsAt, table.id),
  ],
);
