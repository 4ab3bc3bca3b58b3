import { setImmediate as yieldTurn } from 'node:timers/promises';

import { eq, gt } from 'drizzle-orm';
import Papa from 'papaparse';

import { users } from '../../models/accounts.ts';
import { redemptions } from '../../models/redemptions.ts';
import type { Context, MemberContext, Store } from '../context.ts';
import { recordAction } from './trail.ts';

const CHUNK_ROWS = 1000;
const HEADINGS = [
  'id',
  'requested',
  'ended',
  'status',
  'member',
  'reward',
  'coins',
  'face value',
  'currency',
  'codes sent',
  'reason',
];

/** A spreadsheet reads what doesn't start with a letter as a formula, number or date, unless an apostrophe leads. */
const asText = (text: string | null): string => (!text || /^\p{L}/u.test(text) ? (text ?? '') : `'${text}`);

function rowsAfter({ db }: Context, after: string): [string, ...unknown[]][] {
  return db
    .select({ request: redemptions, member: users.displayName })
    .from(redemptions)
    .innerJoin(users, eq(users.id, redemptions.userId))
    .where(gt(redemptions.id, after))
    .orderBy(redemptions.id)
    .limit(CHUNK_ROWS)
    .all()
    .map(({ request, member }) => [
      request.id,
      request.createdAt,
      request.endedAt,
      request.cancelled ? 'cancelled' : request.status,
      asText(member),
      asText(request.title),
      request.coins,
      request.faceCents && (request.faceCents / 100).toFixed(2),
      request.currency,
      request.codesSent,
      asText(request.reason),
    ]);
}

export async function exportRequests(store: Store<MemberContext>): Promise<Buffer> {
  await store.write((ctx) => recordAction(ctx, 'exported'));
  // The byte order mark tells Excel that this is UTF-8.
  const chunks = [Buffer.from(Papa.BYTE_ORDER_MARK + Papa.unparse([HEADINGS]))];
  for (let after: string | undefined = ''; after !== undefined; await yieldTurn()) {
    const from: string = after;
    const rows = store.read((ctx) => rowsAfter(ctx, from));
    chunks.push(Buffer.from(`\r\n${Papa.unparse(rows, { quotes: true })}`));
    after = rows.at(-1)?.[0];
  }
  return Buffer.concat(chunks);
}
