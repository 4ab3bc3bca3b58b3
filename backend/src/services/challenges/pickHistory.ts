import type { PickChange } from '@fitness/domain/rules/counting';
import type { Day } from '@fitness/domain/rules/days';
import { and, desc, eq, gt, lt } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { pickChanges, picks } from '../../models/picks.ts';
import type { Context, MemberContext } from '../context.ts';

const ofPick = and(
  eq(pickChanges.userId, param('userId')),
  eq(pickChanges.challengeId, param('challengeId')),
);

const lastChangeBefore = prepared((db) =>
  db
    .select()
    .from(pickChanges)
    .where(and(ofPick, lt(pickChanges.on, param('day'))))
    .orderBy(desc(pickChanges.at))
    .limit(1)
    .prepare(),
);
const changesAfter = prepared((db) =>
  db
    .select()
    .from(pickChanges)
    .where(and(ofPick, gt(pickChanges.at, param('at'))))
    .orderBy(pickChanges.at)
    .prepare(),
);

/** The changes that bear on `day`: the last one before it, and all since. */
export function changesFrom(
  { db }: Context,
  key: { userId: string; challengeId: string },
  day: Day,
): PickChange[] {
  const before = lastChangeBefore(db).all({ ...key, day });
  return [...before, ...changesAfter(db).all({ ...key, at: before[0]?.at ?? '' })];
}

/** Moving west can turn the date back. What the member has added must still count on their new today. */
export function pullPicksBackTo({ db, userId }: MemberContext, today: Day): void {
  for (const table of [picks, pickChanges]) {
    db.update(table)
      .set({ on: today })
      .where(and(eq(table.userId, userId), gt(table.on, today)))
      .run();
  }
}
