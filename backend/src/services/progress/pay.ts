import { coinsUnderCap, termsOn } from '@fitness/domain/rules/completion';
import type { Day } from '@fitness/domain/rules/days';
import type { Grant } from '@fitness/domain/schemas/progress';
import { eq, sql } from 'drizzle-orm';

import { param, prepared } from '../../db/prepared.ts';
import { users } from '../../models/accounts.ts';
import type { LocalMember } from '../accounts/users.ts';
import type { SelectedChallenge } from '../challenges/describe.ts';
import { moveCoins } from '../coins/ledger.ts';
import type { Context } from '../context.ts';
import { coinsEarnedOn, creditDay } from './activeDays.ts';
import { addScore } from './scores.ts';

interface Completion {
  challenge: SelectedChallenge;
  date: Day;
  typedIn: boolean;
  ownCommunity: boolean;
}

const creditUser = prepared((db) =>
  db
    .update(users)
    .set({
      xp: sql`${users.xp} + ${param('xp')}`,
      coinsEarned: sql`${users.coinsEarned} + ${param('coins')}`,
      coinsFromManual: sql`${users.coinsFromManual} + ${param('manual')}`,
      coinsFromLate: sql`${users.coinsFromLate} + ${param('late')}`,
      coinsFromOwn: sql`${users.coinsFromOwn} + ${param('own')}`,
    })
    .where(eq(users.id, param('userId')))
    .prepare(),
);

export function payCompletion(
  ctx: Context,
  { userId, today }: LocalMember,
  { challenge, date, typedIn, ownCommunity }: Completion,
): Grant {
  const { xpReward: xp, coinReward } = termsOn(challenge, date);
  const coins = coinsUnderCap(coinReward, coinsEarnedOn(ctx, userId, date), ctx.settings.DAILY_COIN_CAP);

  creditUser(ctx.db).run({
    userId,
    xp,
    coins,
    manual: typedIn ? coins : 0,
    late: date < today ? coins : 0,
    own: ownCommunity ? coins : 0,
  });
  creditDay(ctx, { userId, date, xp, coins });
  addScore(ctx, { userId, communityId: challenge.communityId, date, xp });
  // A grant that the cap took whole gets its row too, so that the statement can say so.
  if (coinReward > 0) {
    moveCoins(ctx, {
      userId,
      delta: coins,
      reason: 'challenge',
      refId: `${date}:${challenge.id}`,
      title: challenge.title,
      withheld: coinReward - coins,
    });
  }
  return { challengeId: challenge.id, date, xpGranted: xp, coinsGranted: coins };
}
