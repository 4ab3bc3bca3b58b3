import { eq, getTableColumns, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';
import { quickSelect } from '../src/db/quickSelect.ts';
import { users } from '../src/models/accounts.ts';
import { memberships } from '../src/models/communities.ts';

test("a quick select gives the rows that drizzle's own does", async () => {
  const world = await testWorld();
  await world.member();
  await (await world.member({ interests: ['run'] })).join((await world.community()).id);
  const fields = { shout: sql`upper(email)`, user: getTableColumns(users), paid: memberships.paid };
  const joined = eq(memberships.userId, users.id);

  world.runtime.read(({ db }) => {
    const plain = db.select(fields).from(users).leftJoin(memberships, joined).all();
    const quick = quickSelect(fields, (select) => select.from(users).leftJoin(memberships, joined))(db);
    expect(plain.map(({ paid }) => paid).sort()).toEqual([false, false, null]);
    expect([quick.all(), quick.get()]).toStrictEqual([plain, plain[0]]);
  });
});
