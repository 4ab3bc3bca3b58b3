import { MAX_RUNNING_PER_COMMUNITY } from '@fitness/domain/rules/counting';
import { dayOf } from '@fitness/domain/rules/days';
import { KINDS, trackOf, type Kind } from '@fitness/domain/rules/kinds';
import { suggest, type Chooser } from '@fitness/domain/rules/ranking';
import type { Suggestion } from '@fitness/domain/schemas/challenges';
import type { Page } from '@fitness/domain/schemas/fields';
import { and, eq } from 'drizzle-orm';

import { memberships } from '../../models/communities.ts';
import { dismissals } from '../../models/picks.ts';
import { loadUser } from '../accounts/users.ts';
import type { MemberContext } from '../context.ts';
import { describeChallenge, readChallenge } from './describe.ts';
import { searchChallenges, type Scope, type SearchRow } from './search.ts';
import { readHabits } from '../progress/habits.ts';
import { readToday } from '../progress/today.ts';

const SUGGESTIONS = 10;
const OWN_CANDIDATES = 200;
const POPULAR_CANDIDATES = 25;

export function readChooser(ctx: MemberContext): Chooser {
  const { interests, timezone } = loadUser(ctx, ctx.userId);
  const today = dayOf(ctx.now, timezone);
  const joined = ctx.db
    .select({ id: memberships.communityId })
    .from(memberships)
    .where(and(eq(memberships.userId, ctx.userId), eq(memberships.status, 'active')))
    .all();
  return {
    today,
    interests,
    habits: readHabits(ctx, { userId: ctx.userId, today }),
    communityIds: joined.map(({ id }) => id),
  };
}

export function withoutDismissed<Item extends { id: string }>(
  { db, userId }: MemberContext,
  items: Item[],
): Item[] {
  const dismissed = new Set(
    db
      .select()
      .from(dismissals)
      .where(eq(dismissals.userId, userId))
      .all()
      .map(({ challengeId }) => challengeId),
  );
  return items.filter(({ id }) => !dismissed.has(id));
}

/** Candidates are the member's own communities' challenges, the most popular, and the most popular of each kind that they like or do. */
export function listSuggestions(ctx: MemberContext, communityId: string | undefined): Page<Suggestion> {
  const chooser = readChooser(ctx);
  const { today, interests, habits } = chooser;
  const find = (scope: Scope, limit: number, kind?: Kind): SearchRow[] =>
    searchChallenges(ctx, { today, scope, limit, filter: { communityId, kind, notAdded: true } });
  const liked = communityId ? [] : KINDS.filter((kind) => interests.includes(kind) || kind in habits.tallies);
  const candidates = [
    ...find('own', OWN_CANDIDATES),
    ...find('others', MAX_RUNNING_PER_COMMUNITY),
    ...liked.flatMap((kind) => find('others', POPULAR_CANDIDATES, kind)),
  ];
  const addedTracks = readToday(ctx).challenges.map(({ challenge }) => trackOf(challenge));
  const items = suggest(
    withoutDismissed(ctx, candidates).map(describeChallenge),
    chooser,
    addedTracks,
    SUGGESTIONS,
  );
  return { items, nextCursor: null };
}

export function dismissSuggestion(ctx: MemberContext, id: string): void {
  ctx.db
    .insert(dismissals)
    .values({ userId: ctx.userId, challengeId: readChallenge(ctx, id).id })
    .onConflictDoNothing()
    .run();
}

export function undoDismissal({ db, userId }: MemberContext, id: string): void {
  db.delete(dismissals)
    .where(and(eq(dismissals.userId, userId), eq(dismissals.challengeId, id)))
    .run();
}
