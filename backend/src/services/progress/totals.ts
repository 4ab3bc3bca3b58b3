import type { Day, Instant } from '@fitness/domain/rules/days';
import { EMPTY_TALLY, tallyOf, type Tally } from '@fitness/domain/rules/tally';
import { and, eq, lt } from 'drizzle-orm';

import { param, prepared, rowWriter } from '../../db/prepared.ts';
import { dailyTotals, logs } from '../../models/progress.ts';
import type { Context } from '../context.ts';

export type TrackDay = { userId: string; track: string; date: Day };

const writeTotal = rowWriter(dailyTotals, [dailyTotals.userId, dailyTotals.date, dailyTotals.track]);

export const tallyColumns = {
  health: dailyTotals.health,
  logged: dailyTotals.logged,
  meals: dailyTotals.meals,
};

const storedTotal = prepared((db) =>
  db
    .select(tallyColumns)
    .from(dailyTotals)
    .where(
      and(
        eq(dailyTotals.userId, param('userId')),
        eq(dailyTotals.date, param('date')),
        eq(dailyTotals.track, param('track')),
      ),
    )
    .prepare(),
);

const logsBefore = prepared((db) =>
  db
    .select({ source: logs.source, value: logs.value, meal: logs.meal })
    .from(logs)
    .where(
      and(
        eq(logs.userId, param('userId')),
        eq(logs.date, param('date')),
        eq(logs.track, param('track')),
        eq(logs.undone, false),
        lt(logs.occurredAt, param('cutoff')),
      ),
    )
    .prepare(),
);

export function readTally({ db }: Context, key: TrackDay): Tally {
  return storedTotal(db).get(key) ?? EMPTY_TALLY;
}

export function saveTally({ db }: Context, key: TrackDay, { health, logged, meals }: Tally): void {
  writeTotal(db, { health, logged, meals, ...key });
}

export function recountTally({ db }: Context, key: TrackDay, cutoff: Instant): Tally {
  return tallyOf(logsBefore(db).all({ ...key, cutoff }));
}
