import type { EarlierTerms } from '@fitness/domain/rules/completion';
import { KINDS } from '@fitness/domain/rules/kinds';
import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { communities } from './communities.ts';

export const challenges = sqliteTable(
  'challenges',
  {
    id: text().primaryKey(),
    communityId: text()
      .notNull()
      .references(() => communities.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    title: text().notNull(),
    kind: text({ enum: KINDS }).notNull(),
    goal: real().notNull(),
    unit: text().notNull(),
    xpReward: integer().notNull(),
    coinReward: integer().notNull(),
    earlierTerms: text({ mode: 'json' }).$type<EarlierTerms[]>().notNull().default([]),
    startDate: text().notNull(),
    endDate: text(),
    participantCount: integer().notNull().default(0),
    createdAt: text().notNull(),
  },
  (table) => [uniqueIndex('challenges_by_client_id').on(table.communityId, table.clientId)],
);
export type ChallengeRow = typeof challenges.$inferSelect;
