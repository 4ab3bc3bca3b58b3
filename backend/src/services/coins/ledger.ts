import type { LedgerReason } from '@fitness/domain/schemas/coins';
import { eq, sql } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { users } from '../../models/accounts.ts';
import { ledger } from '../../models/coins.ts';
import type { Context } from '../context.ts';

interface Movement {
  userId: string;
  delta: number;
  reason: LedgerReason;
  refId: string;
  title: string;
  withheld?: number;
}

const shiftBalance = prepared((db) =>
  db
    .update(users)
    .set({ coins: sql`${users.coins} + ${param('delta')}` })
    .where(eq(users.id, param('userId')))
    .returning({ balance: users.coins })
    .prepare(),
);

const appendRow = prepared((db) =>
  db
    .insert(ledger)
    .values({
      userId: param('userId'),
      delta: param('delta'),
      reason: param('reason'),
      refId: param('refId'),
      title: param('title'),
      withheld: param('withheld'),
      balance: param('balance'),
      createdAt: param('now'),
    })
    .prepare(),
);

/** The only writer of coins. SQLite refuses a second row for one cause, and a balance below zero. */
export function moveCoins({ db, now }: Context, movement: Movement): void {
  const { balance } = shiftBalance(db).get({ userId: movement.userId, delta: movement.delta });
  appendRow(db).run({ withheld: 0, ...movement, balance, now });
}
