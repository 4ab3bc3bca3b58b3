import type { Query } from '@fitness/domain/schemas/api';
import type { LedgerRow } from '@fitness/domain/schemas/coins';
import type { Page } from '@fitness/domain/schemas/fields';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';

import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { ledger } from '../../models/coins.ts';
import type { MemberContext } from '../context.ts';

export function listLedger(
  { db, userId }: MemberContext,
  { cursor }: Query<'GET /me/ledger'>,
): Page<LedgerRow> {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = db
    .select()
    .from(ledger)
    .where(and(eq(ledger.userId, userId), lt(ledger.id, before)))
    .orderBy(desc(ledger.id))
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => ({ ...row, id: String(row.id) }),
  );
}
