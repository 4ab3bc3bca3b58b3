import type { Query } from '@fitness/domain/schemas/api';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Page } from '@fitness/domain/schemas/fields';
import { and, eq, gt, gte, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';

import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { challenges } from '../../models/challenges.ts';
import { communities } from '../../models/communities.ts';
import { localMember } from '../accounts/users.ts';
import type { MemberContext } from '../context.ts';
import { challengeColumns, describeChallenge } from './describe.ts';

/** Running and upcoming challenges, oldest first. */
export function listChallenges(
  ctx: MemberContext,
  { q, kind, communityId, cursor }: Query<'GET /challenges'>,
): Page<Challenge> {
  const rows = ctx.db
    .select(challengeColumns)
    .from(challenges)
    .innerJoin(communities, eq(communities.id, challenges.communityId))
    .where(
      and(
        gt(challenges.id, readCursor(cursor, z.string()) ?? ''),
        or(isNull(challenges.endDate), gte(challenges.endDate, localMember(ctx).today)),
        kind && eq(challenges.kind, kind),
        communityId ? eq(challenges.communityId, communityId) : undefined,
        q ? sql`instr(comparison_key(${challenges.title}), comparison_key(${q})) > 0` : undefined,
      ),
    )
    .orderBy(challenges.id)
    .limit(PAGE_FETCH)
    .all();
  return toPage(rows, ({ id }) => id, describeChallenge);
}
