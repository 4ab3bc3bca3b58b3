import { DAY_MS, shiftInstant } from '@fitness/domain/rules/days';
import { LOW_STOCK } from '@fitness/domain/rules/giftCodes';
import type { ProgrammeFigures } from '@fitness/domain/schemas/programme';
import { and, count, eq, lte, sql, type SQL } from 'drizzle-orm';

import { redemptions } from '../../models/redemptions.ts';
import { rewards } from '../../models/rewards.ts';
import type { Context } from '../context.ts';
import { rewardsOnHold } from './holds.ts';
import { hasOpenReport } from './requests.ts';
import { freshFrom, stockOnHand } from './stock.ts';
import { isOn } from './switches.ts';

const FULFILMENT_WINDOW_DAYS = 30;

function medianMinutesToFulfil({ db, now }: Context): number | null {
  const { minutes } = db.get<{ minutes: number | null }>(sql`
    select median(unixepoch(ended_at) - unixepoch(created_at)) / 60 as minutes from redemptions
    where status = 'fulfilled' and ended_at > ${shiftInstant(now, -FULFILMENT_WINDOW_DAYS * DAY_MS)}`);
  return minutes;
}

export function readFigures(ctx: Context): ProgrammeFigures {
  const { db } = ctx;
  const requestsWhere = (filter: SQL): number =>
    db.select({ total: count() }).from(redemptions).where(filter).get()?.total ?? 0;
  return {
    paused: isOn(ctx, 'redemptionsPaused'),
    onHold: rewardsOnHold(ctx),
    coinsOutstanding: db.get<{ coins: number }>(
      sql`select total(coins) as coins from users where deleted_at is null`,
    ).coins,
    pending: requestsWhere(eq(redemptions.status, 'pending')),
    problems: requestsWhere(hasOpenReport),
    faceValues: db.all(sql`
      select currency,
        total(face_cents) filter (where status = 'pending') as pending,
        total(face_cents * max(codes_sent, 1)) filter (where status = 'fulfilled') as delivered
      from redemptions where face_cents is not null and status != 'rejected' group by currency order by currency`),
    lowStock: db
      .select({ id: rewards.id, title: rewards.title, stock: stockOnHand })
      .from(rewards)
      .where(and(eq(rewards.archived, false), lte(stockOnHand, LOW_STOCK)))
      .orderBy(stockOnHand)
      .all({ freshFrom: freshFrom(ctx) }),
    medianMinutesToFulfil: medianMinutesToFulfil(ctx),
  };
}
