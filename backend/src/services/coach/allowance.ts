import type { Day } from '@fitness/domain/rules/days';
import { and, eq, sql } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { modelUses } from '../../models/coach.ts';
import { localMember } from '../accounts/users.ts';
import type { Context, MemberContext, Store } from '../context.ts';

type Purpose = (typeof modelUses.$inferSelect)['purpose'];
type Use = { userId: string; date: Day; purpose: Purpose };

function shiftUses({ db }: Context, use: Use, change: 1 | -1): number {
  return db
    .insert(modelUses)
    .values({ ...use, used: 1 })
    .onConflictDoUpdate({
      target: [modelUses.userId, modelUses.date, modelUses.purpose],
      set: { used: sql`${modelUses.used} + ${change}` },
    })
    .returning()
    .get().used;
}

/** Takes one use before the work starts, so that requests at once can't pass the limit, and gives it back if the work fails. */
export async function withinAllowance<Result>(
  store: Store<MemberContext>,
  purpose: Purpose,
  limit: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const use = await store.write((ctx) => {
    const taken = { userId: ctx.userId, date: localMember(ctx).today, purpose };
    if (shiftUses(ctx, taken, 1) > limit)
      throw new Problem(
        429,
        'quota_reached',
        `You have used today's ${limit}. There are more after midnight.`,
      );
    return taken;
  });
  try {
    return await work();
  } catch (error) {
    await store.write((ctx) => shiftUses(ctx, use, -1));
    throw error;
  }
}

export function usesOf({ db }: Context, { userId, date, purpose }: Use): number {
  return (
    db
      .select()
      .from(modelUses)
      .where(and(eq(modelUses.userId, userId), eq(modelUses.date, date), eq(modelUses.purpose, purpose)))
      .get()?.used ?? 0
  );
}
