import { dayOf, type Day } from '@fitness/domain/rules/days';
import { comparisonKey } from '@fitness/domain/rules/names';
import { and, eq, isNull } from 'drizzle-orm';

import { found } from '../../core/errors.ts';
import { param, prepared } from '../../db/prepared.ts';
import { users, type UserRow } from '../../models/accounts.ts';
import type { Context, MemberContext } from '../context.ts';

// A request that was under way as its account was deleted finds nobody, and so stores nothing.
const isLivingUser = and(eq(users.id, param('userId')), isNull(users.deletedAt));

const userById = prepared((db) => db.select().from(users).where(isLivingUser).prepare());
const zoneById = prepared((db) =>
  db.select({ zone: users.timezone }).from(users).where(isLivingUser).prepare(),
);

export function loadUser({ db }: Context, userId: string): UserRow {
  return found(userById(db).get({ userId }), 'account');
}

export function findByEmail({ db }: Context, email: string): UserRow | undefined {
  return db
    .select()
    .from(users)
    .where(eq(users.emailKey, comparisonKey(email)))
    .get();
}

/** A member with their own calendar, which every rule about days goes by. */
export interface LocalMember {
  userId: string;
  zone: string;
  today: Day;
}

export function localMember({ db, now, userId }: Context & Pick<MemberContext, 'userId'>): LocalMember {
  const { zone } = found(zoneById(db).get({ userId }), 'account');
  return { userId, zone, today: dayOf(now, zone) };
}
