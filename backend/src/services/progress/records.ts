import { WHOLE_DAY } from '@fitness/domain/rules/counting';
import { dayOf, earliest, type Instant } from '@fitness/domain/rules/days';
import type { Meal } from '@fitness/domain/rules/kinds';
import { addToTally } from '@fitness/domain/rules/tally';
import type { Grant } from '@fitness/domain/schemas/progress';
import { and, eq } from 'drizzle-orm';

import { rowWriter } from '../../db/prepared.ts';
import { logs, type LogRow } from '../../models/progress.ts';
import { localMember } from '../accounts/users.ts';
import type { MemberContext } from '../context.ts';
import { settleTrack } from './settle.ts';
import { readTally, recountTally, saveTally } from './totals.ts';

type NewRecord = Pick<LogRow, 'clientId' | 'source' | 'requestHash' | 'track' | 'value'> & {
  occurredAt?: Instant;
  meal?: Meal;
};

const insertLog = rowWriter(logs);

/** The one way in for typed logs, health readings, activities and foods. */
export function addRecord(ctx: MemberContext, record: NewRecord): { log: LogRow; grants: Grant[] } {
  const member = localMember(ctx);
  const occurredAt = earliest(record.occurredAt ?? ctx.now, ctx.now);
  const key = {
    userId: member.userId,
    track: record.track,
    date: occurredAt === ctx.now ? member.today : dayOf(occurredAt, member.zone),
  };
  const log = { undone: false, ...record, ...key, occurredAt, meal: record.meal ?? null };
  insertLog(ctx.db, log);

  const tally = addToTally(readTally(ctx, key), log);
  saveTally(ctx, key, tally);
  return { log, grants: settleTrack(ctx, member, key.track, key.date, tally) };
}

export function reviseRecord(
  ctx: MemberContext,
  { clientId, source }: Pick<LogRow, 'clientId' | 'source'>,
  change: Partial<Pick<LogRow, 'value' | 'meal' | 'undone'>>,
): void {
  const key = ctx.db
    .update(logs)
    .set(change)
    .where(and(eq(logs.userId, ctx.userId), eq(logs.clientId, clientId), eq(logs.source, source)))
    .returning({ userId: logs.userId, track: logs.track, date: logs.date })
    .get();
  const tally = recountTally(ctx, key, WHOLE_DAY);
  saveTally(ctx, key, tally);
  settleTrack(ctx, localMember(ctx), key.track, key.date, tally);
}
