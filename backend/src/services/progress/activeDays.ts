import type { Day } from '@fitness/domain/rules/days';
import { advanceStreak, NO_STREAK, type Streak } from '@fitness/domain/rules/streak';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';

import { param, prepared, rowWriter } from '../../db/prepared.ts';
import { users } from '../../models/accounts.ts';
import { activeDays } from '../../models/progress.ts';
import { eliteDaysOf } from '../billing/tiers.ts';
import type { Context } from '../context.ts';

type Earning = { userId: string; date: Day; xp: number; coins: number };

const ofMember = eq(activeDays.userId, param('userId'));
const onDay = and(ofMember, eq(activeDays.date, param('date')));

const writeDay = rowWriter(activeDays, [activeDays.userId, activeDays.date]);
const dayCoins = prepared((db) =>
  db.select({ coins: activeDays.coins }).from(activeDays).where(onDay).prepare(),
);
const daysAfter = prepared((db) =>
  db
    .select()
    .from(activeDays)
    .where(and(ofMember, gt(activeDays.date, param('date'))))
    .orderBy(activeDays.date)
    .prepare(),
);

const addToDay = prepared((db) =>
  db
    .update(activeDays)
    .set({ xp: sql`${activeDays.xp} + ${param('xp')}`, coins: sql`${activeDays.coins} + ${param('coins')}` })
    .where(onDay)
    .prepare(),
);

const streakBefore = prepared((db) =>
  db
    .select({
      streakCurrent: activeDays.streakCurrent,
      streakBest: activeDays.streakBest,
      lastStreakDate: activeDays.date,
      lastFrozenDate: activeDays.lastFrozenDate,
    })
    .from(activeDays)
    .where(and(ofMember, lt(activeDays.date, param('date'))))
    .orderBy(desc(activeDays.date))
    .prepare(),
);

const saveStreak = prepared((db) =>
  db
    .update(users)
    .set({
      streakCurrent: param('streakCurrent'),
      streakBest: param('streakBest'),
      lastStreakDate: param('lastStreakDate'),
      lastFrozenDate: param('lastFrozenDate'),
    })
    .where(eq(users.id, param('userId')))
    .prepare(),
);

export function coinsEarnedOn({ db }: Context, userId: string, date: Day): number {
  return dayCoins(db).get({ userId, date })?.coins ?? 0;
}

/** A day's first completion recounts the streak from the day before it, so the order of arrival makes no difference. */
export function creditDay(ctx: Context, earning: Earning): void {
  const { db } = ctx;
  if (addToDay(db).run(earning).changes > 0) return;

  const wasEliteOn = eliteDaysOf(ctx, earning.userId);
  let streak: Streak = streakBefore(db).get(earning) ?? NO_STREAK;
  for (const { userId, date, xp, coins } of [earning, ...daysAfter(db).all(earning)]) {
    streak = advanceStreak(streak, date, wasEliteOn);
    writeDay(db, { userId, date, xp, coins, ...streak });
  }
  saveStreak(db).run({ userId: earning.userId, ...streak });
}

export function daysPaidAfter({ db }: Context, userId: string, date: Day): { date: Day; coins: number }[] {
  return daysAfter(db).all({ userId, date });
}
