import { daysEnding, shiftDay } from '@fitness/domain/rules/days';
import { FIT_DAYS } from '@fitness/domain/rules/fit';
import type { Habits } from '@fitness/domain/schemas/progress';
import { and, eq, gte } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { dailyTotals } from '../../models/progress.ts';
import type { LocalMember } from '../accounts/users.ts';
import type { Context } from '../context.ts';

const totalsFrom = prepared((db) =>
  db
    .select()
    .from(dailyTotals)
    .where(and(eq(dailyTotals.userId, param('userId')), gte(dailyTotals.date, param('from'))))
    .prepare(),
);

const firstTotal = prepared((db) =>
  db
    .select({ date: dailyTotals.date })
    .from(dailyTotals)
    .where(eq(dailyTotals.userId, param('userId')))
    .orderBy(dailyTotals.date)
    .prepare(),
);

/** Today is left out, since it isn't over. */
export function readHabits(
  { db }: Context,
  { userId, today }: Pick<LocalMember, 'userId' | 'today'>,
): Habits {
  const days = daysEnding(shiftDay(today, -1), FIT_DAYS);
  const first = firstTotal(db).get({ userId })?.date ?? today;
  const tallies: Habits['tallies'] = {};
  for (const total of totalsFrom(db).all({ userId, from: days[0] })) {
    const index = days.indexOf(total.date);
    if (index >= 0) (tallies[total.track] ??= days.map(() => null))[index] = total;
  }
  return { days, knownDays: days.filter((day) => day >= first).length, tallies };
}
