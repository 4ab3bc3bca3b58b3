import type { Day } from '@fitness/domain/rules/days';
import { boardOf, PERIODS } from '@fitness/domain/rules/leaderboard';
import { sql } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { counters, scores } from '../../models/progress.ts';
import type { Context } from '../context.ts';

const nextGrantNumber = prepared((db) =>
  db
    .insert(counters)
    .values({ name: 'grants', value: 1 })
    .onConflictDoUpdate({ target: counters.name, set: { value: sql`${counters.value} + 1` } })
    .returning({ value: counters.value })
    .prepare(),
);

const addToBoards = prepared((db) =>
  db
    .insert(scores)
    .values(
      PERIODS.map((period) => ({
        communityId: param('communityId'),
        board: param(period),
        userId: param('userId'),
        xp: param('xp'),
        reached: param('reached'),
      })),
    )
    .onConflictDoUpdate({
      target: [scores.userId, scores.communityId, scores.board],
      set: { xp: sql`${scores.xp} + excluded.xp`, reached: sql`excluded.reached` },
    })
    .prepare(),
);

export function addScore(
  { db }: Context,
  score: { userId: string; communityId: string; date: Day; xp: number },
): void {
  const boards = Object.fromEntries(PERIODS.map((period) => [period, boardOf(period, score.date)]));
  addToBoards(db).run({ reached: nextGrantNumber(db).get().value, ...score, ...boards });
}
