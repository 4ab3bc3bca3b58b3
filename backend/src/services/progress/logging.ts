import type { Answer, Body } from '@fitness/domain/schemas/api';
import { and, eq, inArray } from 'drizzle-orm';

import { found, invalid } from '../../core/errors.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { param, prepared } from '../../db/prepared.ts';
import { logs } from '../../models/progress.ts';
import { readChallenge } from '../challenges/describe.ts';
import type { MemberContext } from '../context.ts';
import { addRecord, reviseRecord } from './records.ts';

const logByClientId = prepared((db) =>
  db
    .select()
    .from(logs)
    .where(
      and(
        eq(logs.userId, param('userId')),
        eq(logs.clientId, param('clientId')),
        inArray(logs.source, ['manual', 'health']),
      ),
    )
    .prepare(),
);

function trackFor(ctx: MemberContext, { kind, challengeId }: Body<'POST /progress'>): string {
  if (kind !== 'custom' || !challengeId) return kind;
  if (readChallenge(ctx, challengeId).kind !== 'custom')
    throw invalid({ field: 'challengeId', message: 'Not a custom challenge' });
  return challengeId;
}

export function logProgress(ctx: MemberContext, request: Body<'POST /progress'>): Answer<'POST /progress'> {
  const { clientId, source, value, occurredAt } = request;
  const earlier = logByClientId(ctx.db).get({ userId: ctx.userId, clientId });
  if (isRepeat(earlier, request)) return { grants: [], ...earlier };

  const { log, grants } = addRecord(ctx, {
    clientId,
    source,
    value,
    occurredAt,
    track: trackFor(ctx, request),
    requestHash: requestHashOf(request),
  });
  return { grants, ...log };
}

export function undoLog(ctx: MemberContext, clientId: string): void {
  const log = found(logByClientId(ctx.db).get({ userId: ctx.userId, clientId }), 'log');
  if (log.source !== 'manual')
    throw invalid({ field: 'clientId', message: 'Only a manual log can be undone' });
  reviseRecord(ctx, log, { undone: true });
}
