import { DAY_MS, dayOf, shiftInstant } from '@fitness/domain/rules/days';
import { levelOf } from '@fitness/domain/rules/level';
import { comparisonKey, FORMER_MEMBER } from '@fitness/domain/rules/names';
import { streakShownOn } from '@fitness/domain/rules/streak';
import type { User } from '@fitness/domain/schemas/accounts';
import type { Body } from '@fitness/domain/schemas/api';
import { and, eq, ne } from 'drizzle-orm';

import { loadUser } from './users.ts';
import { clash, Problem } from '../../core/errors.ts';
import { cleanImage } from '../../core/images.ts';
import { users, type UserRow } from '../../models/accounts.ts';
import { eliteDaysOf, tierAt } from '../billing/tiers.ts';
import { pullPicksBackTo } from '../challenges/pickHistory.ts';
import type { MemberContext, Store } from '../context.ts';
import { savePicture } from '../pictures/pictures.ts';
import { loadReward } from '../rewards/catalog.ts';

const ZONE_LOCK_MS = DAY_MS;

export function readProfile(ctx: MemberContext): User {
  const user = loadUser(ctx, ctx.userId);
  const streakCurrent = streakShownOn(user, dayOf(ctx.now, user.timezone), eliteDaysOf(ctx, user.id));
  return { level: levelOf(user.xp), ...user, streakCurrent, tier: tierAt(user, ctx.now) };
}

function claimName({ db, userId }: MemberContext, displayName: string): Partial<UserRow> {
  const nameKey = comparisonKey(displayName);
  if (
    nameKey === comparisonKey(FORMER_MEMBER) ||
    db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.nameKey, nameKey), ne(users.id, userId)))
      .get()
  ) {
    throw clash('name_taken', { field: 'displayName', message: 'Someone already has that name.' });
  }
  return { displayName, nameKey };
}

function moveZone(ctx: MemberContext, user: UserRow, timezone: string): Partial<UserRow> {
  if (timezone === user.timezone) return {};
  const until = user.timezoneChangedAt && shiftInstant(user.timezoneChangedAt, ZONE_LOCK_MS);
  if (until && ctx.now < until)
    throw new Problem(409, 'timezone_locked', 'The time zone can change only once in 24 hours.', { until });
  pullPicksBackTo(ctx, dayOf(ctx.now, timezone));
  return { timezone, timezoneChangedAt: ctx.now };
}

export function updateProfile(ctx: MemberContext, change: Body<'PATCH /me'>): User {
  const user = loadUser(ctx, ctx.userId);
  const keepsRole = change.creatorMode === undefined || user.role === 'admin';
  ctx.db
    .update(users)
    .set({
      ...(change.displayName && claimName(ctx, change.displayName)),
      ...(change.timezone && moveZone(ctx, user, change.timezone)),
      interests: change.interests,
      country: change.country,
      savingFor: change.savingFor && loadReward(ctx, change.savingFor).id,
      onboarded: change.onboarded,
      morningReminder: change.morningReminder,
      streakReminder: change.streakReminder,
      modelNoticeRead: change.modelNoticeRead,
      role: keepsRole ? user.role : change.creatorMode ? 'creator' : 'member',
    })
    .where(eq(users.id, user.id))
    .run();
  return readProfile(ctx);
}

const AVATAR_SIDE = 256;

export async function setAvatar(store: Store<MemberContext>, file: Uint8Array): Promise<User> {
  const bytes = await cleanImage(file, AVATAR_SIDE);
  return store.write((ctx) => {
    const avatarUrl = savePicture(ctx, `avatar:${ctx.userId}`, bytes);
    ctx.db.update(users).set({ avatarUrl }).where(eq(users.id, ctx.userId)).run();
    return readProfile(ctx);
  });
}
