import { blob, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { redemptions } from './redemptions.ts';
import { rewards } from './rewards.ts';

export const giftCodes = sqliteTable(
  'gift_codes',
  {
    id: integer().primaryKey(),
    rewardId: text()
      .notNull()
      .references(() => rewards.id),
    fingerprint: text().notNull().unique(),
    /** The code, PIN and link, as JSON sealed by the vault. */
    sealed: blob({ mode: 'buffer' }).notNull(),
    redemptionId: text().references(() => redemptions.id),
  },
  (table) => [index('gift_codes_by_redemption').on(table.redemptionId)],
);
