import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';
import { withRowMapper } from '../src/db/rowMapper.ts';
import { users } from '../src/models/accounts.ts';
import { memberships } from '../src/models/communities.ts';

test("the quick row mapper gives what drizzle's own does", async () => {
  const world = await testWorld();
  await world.member();
  await (await world.member({ interests: ['run'] })).join((await world.community()).id);

  world.runtime.read(({ db }) => {
    const query = db
      .select({
        user: users,
        membership: memberships,
        shout: sql`upper(email)`.as('shout'),
        extra: { one: sql`'1'`.mapWith(Number) },
      })
      .from(users)
      .leftJoin(memberships, eq(memberships.userId, users.id));
    const [plain, quick] = [query.prepare(), withRowMapper(query.prepare())];

    expect(Object.hasOwn(quick, 'get')).toBe(true);
    expect(
      plain
        .all()
        .map(({ membership }) => membership === null)
        .sort(),
    ).toEqual([false, false, true]);
    expect([quick.all(), quick.get()]).toStrictEqual([plain.all(), plain.get()]);
    expect(withRowMapper(query.where(sql`false`).prepare()).get()).toBeUndefined();
  });
});
