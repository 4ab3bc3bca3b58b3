import { dayOf, monthOf, monthsEnding, shiftDay, type Instant } from '@fitness/domain/rules/days';
import type { Query } from '@fitness/domain/schemas/api';
import type { CoinMonth, LedgerRow } from '@fitness/domain/schemas/coins';
import type { Page } from '@fitness/domain/schemas/fields';
import { and, desc, eq, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import type { Db } from '../../db/connection.ts';
import { param, prepared } from '../../db/prepared.ts';
import { ledger } from '../../models/coins.ts';
import { redemptions } from '../../models/redemptions.ts';
import { localMember } from '../accounts/users.ts';
import type { MemberContext } from '../context.ts';
import { daysPaidAfter } from '../progress/activeDays.ts';

const CHART_MONTHS = 6;
const notFromChallenges = sql`${ledger.reason} != 'challenge'`;

const pageWhere = (
  filter?: SQL,
): ((db: Db) => { all(values: Record<string, unknown>): (typeof ledger.$inferSelect)[] }) =>
  prepared((db) =>
    db
      .select()
      .from(ledger)
      .where(and(eq(ledger.userId, param('userId')), lt(ledger.id, param('before')), filter))
      .orderBy(desc(ledger.id))
      .limit(PAGE_FETCH)
      .prepare(),
  );
// The plus keeps SQLite from taking the index by reason, which would sort the member's whole history.
const hasReason = sql`+${ledger.reason} = ${param('reason')}`;
const everyRow = pageWhere();
const challengeRows = pageWhere(hasReason);
const otherRows = pageWhere(and(notFromChallenges, hasReason));

export function listLedger(
  { db, userId }: MemberContext,
  { cursor, reason }: Query<'GET /me/ledger'>,
): Page<LedgerRow> {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const page = !reason ? everyRow : reason === 'challenge' ? challengeRows : otherRows;
  return toPage(
    page(db).all({ userId, before, reason }),
    ({ id }) => id,
    (row) => ({ ...row, id: String(row.id) }),
  );
}

/** Challenge coins go by their progress date. A refund lowers the spending of the month that it refunds. */
export function readCoinMonths(ctx: MemberContext): CoinMonth[] {
  const { userId, zone, today } = localMember(ctx);
  const months = monthsEnding(today, CHART_MONTHS);
  const dayBefore = shiftDay(`${months[0]}-01`, -1);
  const monthAt = (instant: Instant): string => monthOf(dayOf(instant, zone));

  const reports = ctx.db
    .select({ coins: ledger.delta, at: ledger.createdAt })
    .from(ledger)
    .where(and(eq(ledger.userId, userId), eq(ledger.reason, 'bug_report'), gte(ledger.createdAt, dayBefore)))
    .all();
  const requests = ctx.db
    .select({ coins: redemptions.coins, at: redemptions.createdAt })
    .from(redemptions)
    .where(
      and(
        eq(redemptions.userId, userId),
        gte(redemptions.createdAt, dayBefore),
        ne(redemptions.status, 'rejected'),
      ),
    )
    .all();
  const earned = [
    ...daysPaidAfter(ctx, userId, dayBefore).map(({ date, coins }) => ({ month: monthOf(date), coins })),
    ...reports.map(({ at, coins }) => ({ month: monthAt(at), coins })),
  ];
  const spent = requests.map(({ at, coins }) => ({ month: monthAt(at), coins }));

  const totalIn = (month: string, rows: typeof spent): number =>
    rows.reduce((sum, row) => sum + (row.month === month ? row.coins : 0), 0);
  return months.map((month) => ({ month, earned: totalIn(month, earned), spent: totalIn(month, spent) }));
}
