import type { WasEliteOn } from '@fitness/domain/rules/streak';
import { and, eq, gte, lte } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { tierPeriods } from '../../models/billing.ts';
import type { Context } from '../context.ts';

const elitePeriod = prepared((db) =>
  db
    .select({ id: tierPeriods.id })
    .from(tierPeriods)
    .where(
      and(
        eq(tierPeriods.userId, param('userId')),
        eq(tierPeriods.tier, 'elite'),
        lte(tierPeriods.firstDay, param('day')),
        gte(tierPeriods.lastDay, param('day')),
      ),
    )
    .prepare(),
);

export function eliteDaysOf({ db }: Context, userId: string): WasEliteOn {
  return (day) => elitePeriod(db).get({ userId, day }) !== undefined;
}
