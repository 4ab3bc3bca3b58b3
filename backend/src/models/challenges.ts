import type { EarlierTerms } from '@fitness/domain/rules/completion';
import { KINDS } from '@fitness/domain/rules/kinds';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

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
    /** Its row in `challenge_search`, the full-text index that triggers keep. Counts up with age. */
    seq: integer().notNull().default(0),
    searchText: text().notNull().default(''),
  },
  // The indexes for sorting are on expressions, and are written in the migration `choosing_challenges`.
  (table) => [
    uniqueIndex('challenges_by_client_id').on(table.communityId, table.clientId),
    index('challenges_by_seq').on(table.seq),
    index('challenges_by_start').on(table.startDate),
  ],
);
export type ChallengeRow = typeof challenges.$inferSelect;
