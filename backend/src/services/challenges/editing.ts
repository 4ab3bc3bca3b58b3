import { MAX_RUNNING_PER_COMMUNITY } from '@fitness/domain/rules/counting';
import type { Day } from '@fitness/domain/rules/days';
import type { Body } from '@fitness/domain/schemas/api';
import { and, count, eq, gte, isNull, or } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { challenges } from '../../models/challenges.ts';
import { localMember } from '../accounts/users.ts';
import { loadOwnCommunity } from '../communities/ownership.ts';
import type { Context, MemberContext } from '../context.ts';

function requireRoom({ db }: Context, communityId: string, today: Day): void {
  const open = db
    .select({ total: count() })
    .from(challenges)
    .where(
      and(
        eq(challenges.communityId, communityId),
        or(isNull(challenges.endDate), gte(challenges.endDate, today)),
      ),
    )
    .get();
  if (open && open.total >= MAX_RUNNING_PER_COMMUNITY) {
    throw new Problem(
      409,
      'too_many_challenges',
      `A community can run ${MAX_RUNNING_PER_COMMUNITY} challenges at once. End one first.`,
    );
  }
}

/** Returns the challenge's id. */
export function createChallenge(
  ctx: MemberContext,
  communityId: string,
  request: Body<'POST /communities/:id/challenges'>,
): string {
  loadOwnCommunity(ctx, communityId);
  const earlier = ctx.db
    .select()
    .from(challenges)
    .where(and(eq(challenges.communityId, communityId), eq(challenges.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier.id;
  requireRoom(ctx, communityId, localMember(ctx).today);

  const id = newId();
  ctx.db
    .insert(challenges)
    .values({ ...request, id, communityId, requestHash: requestHashOf(request), createdAt: ctx.now })
    .run();
  return id;
}
