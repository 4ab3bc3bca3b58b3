import { FORMER_MEMBER } from '@fitness/domain/rules/names';
import { and, eq } from 'drizzle-orm';

import { requirePassword } from './passwords.ts';
import { tokens, users } from '../../models/accounts.ts';
import { activities } from '../../models/activities.ts';
import { subscriptions } from '../../models/billing.ts';
import { challenges } from '../../models/challenges.ts';
import { coachMessages, modelUses } from '../../models/coach.ts';
import { communities, memberships } from '../../models/communities.ts';
import { foodEntries } from '../../models/food.ts';
import { liveSessions } from '../../models/live.ts';
import { dismissals, picks } from '../../models/picks.ts';
import { dailyProgress, dailyTotals, logs } from '../../models/progress.ts';
import { redemptions } from '../../models/redemptions.ts';
import { bugReports } from '../../models/reports.ts';
import { endChallenge } from '../challenges/editing.ts';
import { reindexChallenges } from '../challenges/search.ts';
import { leaveCommunity } from '../communities/membership.ts';
import type { MemberContext, Store } from '../context.ts';
import { deletePicture } from '../pictures/pictures.ts';
import { cancelRequest } from '../rewards/ending.ts';

const PERSONAL_TABLES = [
  tokens,
  logs,
  dailyTotals,
  activities,
  foodEntries,
  coachMessages,
  modelUses,
  bugReports,
  dismissals,
  subscriptions,
];

function settleRequests(ctx: MemberContext): void {
  const own = eq(redemptions.userId, ctx.userId);
  for (const request of ctx.db
    .select()
    .from(redemptions)
    .where(and(own, eq(redemptions.status, 'pending')))
    .all())
    cancelRequest(ctx, request);
  ctx.db
    .update(redemptions)
    .set({
      sealedAddress: null,
      note: null,
      reason: null,
      problem: null,
      reportedAt: null,
      answer: null,
      answeredAt: null,
    })
    .where(own)
    .run();
}

/** Its members keep their history, and nobody is charged for it again. */
function closeCommunity(ctx: MemberContext, id: string): void {
  const { db, now } = ctx;
  for (const challenge of db.select().from(challenges).where(eq(challenges.communityId, id)).all())
    endChallenge(ctx, challenge.id);
  db.update(liveSessions)
    .set({ closedAt: now, title: 'Closed' })
    .where(eq(liveSessions.communityId, id))
    .run();
  db.update(communities)
    .set({ hidden: true, name: 'Closed community', description: '', coverUrl: null })
    .where(eq(communities.id, id))
    .run();
  db.update(subscriptions).set({ renews: false }).where(eq(subscriptions.communityId, id)).run();
  reindexChallenges(ctx, eq(challenges.communityId, id));
  deletePicture(ctx, `cover:${id}`);
}

/** What stays is tied to no name or email: the ledger and grants, which the books need, and leaderboard rows. */
function eraseAccount(ctx: MemberContext): void {
  const { db, userId } = ctx;
  settleRequests(ctx);
  for (const { id } of db.select().from(communities).where(eq(communities.creatorId, userId)).all())
    closeCommunity(ctx, id);
  for (const { communityId } of db.select().from(memberships).where(eq(memberships.userId, userId)).all())
    leaveCommunity(ctx, communityId);
  for (const { id } of db.select().from(bugReports).where(eq(bugReports.userId, userId)).all())
    deletePicture(ctx, `report:${id}`);
  deletePicture(ctx, `avatar:${userId}`);

  for (const table of PERSONAL_TABLES) db.delete(table).where(eq(table.userId, userId)).run();
  db.update(dailyProgress).set({ value: 0 }).where(eq(dailyProgress.userId, userId)).run();
  db.update(picks).set({ reminder: null }).where(eq(picks.userId, userId)).run();
  // A control character, which no email or name can hold.
  const key = `\n${userId}`;
  db.update(users)
    .set({
      email: '',
      emailKey: key,
      displayName: FORMER_MEMBER,
      nameKey: key,
      passwordHash: '',
      role: 'member',
      avatarUrl: null,
      interests: [],
      timezone: 'UTC',
      country: null,
      savingFor: null,
      morningReminder: null,
      streakReminder: null,
      redemptionsPaused: false,
      deletedAt: ctx.now,
    })
    .where(eq(users.id, userId))
    .run();
}

export async function deleteAccount(store: Store<MemberContext>, password: string): Promise<void> {
  await requirePassword(store, password);
  await store.write(eraseAccount);
}
