import { setImmediate as yieldTurn } from 'node:timers/promises';

import { daysEnding, type Day } from '@fitness/domain/rules/days';
import type { CommunityFigures } from '@fitness/domain/schemas/communities';
import { sql } from 'drizzle-orm';

import { localMember } from '../accounts/users.ts';
import type { Context, MemberContext, Store } from '../context.ts';
import { loadOwnCommunity } from './ownership.ts';

const ACTIVE_DAYS = 7;
const CHUNK_MEMBERS = 500;

/** For each of the next members, the days since `from` on which they made progress here, joined by commas. */
function activityAfter(
  { db }: Context,
  communityId: string,
  from: Day,
  after: number,
): { place: number; days: string | null }[] {
  return db.all(sql`
    select rowid as place, (
      select group_concat(distinct date) from daily_progress cross join challenges on challenges.id = challenge_id
      where user_id = memberships.user_id and date >= ${from} and challenges.community_id = ${communityId} and value > 0
    ) as days
    from memberships where community_id = ${communityId} and rowid > ${after} order by rowid limit ${CHUNK_MEMBERS}`);
}

/** Reads the members in chunks, letting other requests in between. */
export async function readCommunityFigures(
  store: Store<MemberContext>,
  id: string,
): Promise<CommunityFigures> {
  const figures = store.read((ctx) => ({
    members: loadOwnCommunity(ctx, id).memberCount,
    active: 0,
    days: daysEnding(localMember(ctx).today, ACTIVE_DAYS).map((date) => ({ date, active: 0 })),
    revenueCents: ctx.db.get<{ cents: number }>(
      sql`select total(cents) as cents from purchases where community_id = ${id}`,
    ).cents,
  }));
  for (let after: number | undefined = 0; after !== undefined; await yieldTurn()) {
    const from: number = after;
    const chunk = store.read((ctx) => activityAfter(ctx, id, figures.days[0]?.date ?? '', from));
    figures.active += chunk.filter(({ days }) => days).length;
    for (const day of figures.days) day.active += chunk.filter(({ days }) => days?.includes(day.date)).length;
    after = chunk[CHUNK_MEMBERS - 1]?.place;
  }
  return figures;
}
