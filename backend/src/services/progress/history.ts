import { termsOn } from '@fitness/domain/rules/completion';
import { daysEnding } from '@fitness/domain/rules/days';
import { HISTORY_DAYS, type HistoryDay } from '@fitness/domain/schemas/progress';
import { and, eq, inArray } from 'drizzle-orm';

import { dailyProgress } from '../../models/progress.ts';
import { localMember } from '../accounts/users.ts';
import { readChallenge } from '../challenges/describe.ts';
import type { MemberContext } from '../context.ts';

export const progressColumns = {
  value: dailyProgress.value,
  completedAt: dailyProgress.completedAt,
  xpGranted: dailyProgress.xpGranted,
  coinsGranted: dailyProgress.coinsGranted,
};

/** A day without a row is a day without records. */
export function describeProgress(
  row: Pick<typeof dailyProgress.$inferSelect, keyof typeof progressColumns> | undefined,
  goal: number,
): Omit<HistoryDay, 'date'> {
  const { value = 0, completedAt = null, xpGranted = 0, coinsGranted = 0 } = row ?? {};
  return { value, goal, completed: completedAt !== null, xpGranted, coinsGranted };
}

export function readHistory(ctx: MemberContext, challengeId: string): HistoryDay[] {
  const challenge = readChallenge(ctx, challengeId);
  const days = daysEnding(localMember(ctx).today, HISTORY_DAYS);
  const rows = ctx.db
    .select()
    .from(dailyProgress)
    .where(
      and(
        eq(dailyProgress.userId, ctx.userId),
        inArray(dailyProgress.date, days),
        eq(dailyProgress.challengeId, challengeId),
      ),
    )
    .all();
  return days.map((date) => ({
    date,
    ...describeProgress(
      rows.find((row) => row.date === date),
      termsOn(challenge, date).goal,
    ),
  }));
}
