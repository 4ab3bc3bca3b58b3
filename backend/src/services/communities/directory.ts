import type { Kind } from '@fitness/domain/rules/kinds';
import { comparisonKey } from '@fitness/domain/rules/names';
import type { Query } from '@fitness/domain/schemas/api';
import type { Community } from '@fitness/domain/schemas/communities';
import type { Page } from '@fitness/domain/schemas/fields';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { found } from '../../core/errors.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { users } from '../../models/accounts.ts';
import { challenges } from '../../models/challenges.ts';
import { communities, memberships } from '../../models/communities.ts';
import type { MemberContext } from '../context.ts';
import { statusAt } from './standing.ts';

const position = z.tuple([z.number(), z.string()]);

function selectCommunities({ db, now, userId }: MemberContext, filter: SQL | undefined): Community[] {
  const kinds = sql`(select json_group_array(distinct ${challenges.kind}) from ${challenges} where ${challenges.communityId} = ${communities.id})`;
  return db
    .select({
      community: communities,
      creatorName: users.displayName,
      membership: memberships,
      kinds: kinds.mapWith((json: string) => JSON.parse(json) as Kind[]),
    })
    .from(communities)
    .innerJoin(users, eq(users.id, communities.creatorId))
    .leftJoin(memberships, and(eq(memberships.communityId, communities.id), eq(memberships.userId, userId)))
    .where(filter)
    .orderBy(desc(communities.memberCount), desc(communities.id))
    .limit(PAGE_FETCH)
    .all()
    .map(({ community, membership, ...rest }) => ({
      ...community,
      ...rest,
      membership: membership && statusAt(membership, now),
      paidUntil: membership?.expiresAt && membership.expiresAt > now ? membership.expiresAt : null,
    }));
}

export function readCommunity(ctx: MemberContext, communityId: string): Community {
  return found(selectCommunities(ctx, eq(communities.id, communityId))[0], 'community');
}

function pageOfCommunities(
  ctx: MemberContext,
  cursor: string | undefined,
  filter: SQL | undefined,
): Page<Community> {
  const after = readCursor(cursor, position);
  const rows = selectCommunities(
    ctx,
    and(filter, after && sql`(${communities.memberCount}, ${communities.id}) < (${after[0]}, ${after[1]})`),
  );
  return toPage(
    rows,
    ({ memberCount, id }) => [memberCount, id],
    (row) => row,
  );
}

/** A hidden community is listed only for operators, and for those who are in it. */
export function listCommunities(
  ctx: MemberContext,
  { q, cursor }: Query<'GET /communities'>,
): Page<Community> {
  const visible =
    ctx.role === 'admin' ? undefined : sql`(not ${communities.hidden} or ${memberships.status} != 'left')`;
  return pageOfCommunities(
    ctx,
    cursor,
    and(visible, q ? sql`instr(comparison_key(${communities.name}), ${comparisonKey(q)}) > 0` : undefined),
  );
}

export function listJoined(ctx: MemberContext, { cursor }: Query<'GET /me/communities'>): Page<Community> {
  return pageOfCommunities(
    ctx,
    cursor,
    sql`${communities.id} in (select community_id from memberships where user_id = ${ctx.userId} and status != 'left')`,
  );
}

export function listOwn(ctx: MemberContext, { cursor }: Query<'GET /me/own-communities'>): Page<Community> {
  return pageOfCommunities(ctx, cursor, eq(communities.creatorId, ctx.userId));
}
