import { REPORT_STATUSES } from '@fitness/domain/schemas/reports';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { users } from './accounts.ts';

export const bugReports = sqliteTable(
  'bug_reports',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    text: text().notNull(),
    device: text().notNull(),
    screenshotUrl: text(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('new'),
    coinsGranted: integer().notNull().default(0),
    /** In the member's own calendar. */
    paidMonth: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('reports_by_client_id').on(table.userId, table.clientId),
    index('reports_by_status').on(table.status, table.id),
  ],
);
