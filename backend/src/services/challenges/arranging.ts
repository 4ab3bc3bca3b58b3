import { earliest, shiftDay, type Instant } from '@fitness/domain/rules/days';
import { reordered } from '@fitness/domain/rules/pickList';
import type { Body } from '@fitness/domain/schemas/api';
import type { Grant } from '@fitness/domain/schemas/progress';
import { and, eq, inArray } from 'drizzle-orm';

import { found, invalid } from '../../core/errors.ts';
import { picks, type PickRow } from '../../models/picks.ts';
import { localMember } from '../accounts/users.ts';
import type { Context, MemberContext } from '../context.ts';
import { addPick, findPick, removePick } from './picks.ts';

const SNOOZE_DAYS = 14;

const timeOf = ({ now }: Context, occurredAt: Instant = now): Instant => earliest(now, occurredAt);

function updatePick({ db, userId }: MemberContext, challengeId: string, change: Partial<PickRow>): void {
  db.update(picks)
    .set({ challengeId, ...change })
    .where(and(eq(picks.userId, userId), eq(picks.challengeId, challengeId)))
    .run();
}

export function planPick(
  ctx: MemberContext,
  challengeId: string,
  change: Body<'PATCH /me/challenges/:challengeId'>,
): void {
  const { weekdaysAt, reminderAt } = found(findPick(ctx, challengeId), 'challenge');
  const at = timeOf(ctx, change.occurredAt);
  updatePick(ctx, challengeId, {
    ...(change.weekdays && at >= weekdaysAt && { weekdays: change.weekdays, weekdaysAt: at }),
    ...(change.reminder !== undefined && at >= reminderAt && { reminder: change.reminder, reminderAt: at }),
    ...(change.snoozeAdvice && { adviceFrom: shiftDay(localMember(ctx).today, SNOOZE_DAYS) }),
  });
}

export function orderPicks(
  ctx: MemberContext,
  { challengeIds, occurredAt }: Body<'PUT /me/challenge-order'>,
): void {
  const positionAt = timeOf(ctx, occurredAt);
  const named = ctx.db
    .select()
    .from(picks)
    .where(and(eq(picks.userId, ctx.userId), inArray(picks.challengeId, challengeIds)))
    .all();
  if (named.some((pick) => pick.positionAt > positionAt)) return;
  for (const { challengeId, position } of reordered(named, challengeIds))
    updatePick(ctx, challengeId, { position, positionAt });
}

/** If the new one is refused, the old one stays. */
export function swapPick(
  ctx: MemberContext,
  challengeId: string,
  { to, occurredAt }: Body<'POST /me/challenges/:challengeId/swap'>,
): Grant[] {
  if (to === challengeId) throw invalid({ field: 'to', message: 'Name another challenge' });
  const { added, position, weekdays, reminder } = found(findPick(ctx, challengeId), 'challenge');
  const wasThere = findPick(ctx, to)?.added;
  removePick(ctx, challengeId, occurredAt);
  const grants = addPick(ctx, to, occurredAt);
  if (added && !wasThere && !findPick(ctx, challengeId)?.added) {
    updatePick(ctx, challengeId, { position: findPick(ctx, to)?.position });
    updatePick(ctx, to, { position, weekdays, reminder });
  }
  return grants;
}
