import { BATCH_STATES } from '@fitness/domain/schemas/giftCodes';
import { sql } from 'drizzle-orm';
import {
  blob,
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { redemptions } from './redemptions.ts';
import { rewards } from './rewards.ts';

/** Stands for "no expiry", so that such codes sort last. */
export const NEVER = '9999-12-31';

/** One import. Its codes count only while it is active, so one update activates or voids them all. */
export const codeBatches = sqliteTable(
  'code_batches',
  {
    id: text().primaryKey(),
    rewardId: text()
      .notNull()
      .references(() => rewards.id),
    state: text({ enum: BATCH_STATES }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('code_batches_by_reward').on(table.rewardId, table.state),
    index('code_batches_by_state').on(table.state),
  ],
);

/** A batch's codes of one expiry day, counted, so that reading the stock never counts codes. */
export const codeLots = sqliteTable(
  'code_lots',
  {
    batchId: text()
      .notNull()
      .references(() => codeBatches.id),
    expiresOn: text().notNull(),
    size: integer().notNull(),
    free: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.batchId, table.expiresOn] }),
    check('lot_not_negative', sql`${table.free} >= 0`),
  ],
);

/** Free without a redemption, reserved with one, and gone for good once sent. */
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
    /** Null for a code that an operator typed. */
    batchId: text().references(() => codeBatches.id),
    expiresOn: text().notNull().default(NEVER),
    sentAt: text(),
    replacedAt: text(),
  },
  (table) => [
    uniqueIndex('one_code_a_redemption')
      .on(table.redemptionId)
      .where(sql`redemption_id is not null and replaced_at is null`),
    index('free_codes')
      .on(table.batchId, table.expiresOn)
      .where(sql`redemption_id is null`),
  ],
);
export type GiftCodeRow = typeof giftCodes.$inferSelect;
