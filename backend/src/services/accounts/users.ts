import { dayOf, type Day } from '@fitness/domain/rules/days';
import { comparisonKey } from '@fitness/domain/rules/names';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import { found } from '../../core/errors.ts';
import { param } from '../../db/prepared.ts';
import { quickSelect } from '../../db/quickSelect.ts';
import { users, type UserRow } from '../../models/accounts.ts';
import type { Context, MemberContext } from '../context.ts';

// A request that was under way as its account was deleted finds nobody, and so stores nothing.
const isLivingUser = and(eq(users.id, param('userId')), isNull(users.deletedAt));

const userById = quickSelect(getTableColumns(users), (select) => select.from(users).where(isLivingUser));
const userByEmail = quickSelect(getTableColumns(users), (select) =>
  select.from(users).where(eq(users.emailKey, param('key'))),
);
const zoneById = quickSelect({ zone: users.timezone }, (select) => select.from(users).where(isLivingUser));

export function loadUser({ db }: Context, userId: string): UserRow {
  return found(userById(db).get({ userId }), 'account');
}

export function findByEmail({ db }: Context, email: string): UserRow | undefined {
  return userByEmail(db).get({ key: comparisonKey(email) });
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
