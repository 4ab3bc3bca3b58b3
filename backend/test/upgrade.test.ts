import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { expect, test } from 'vitest';

import { scratchFolder } from './support/folders.ts';
import { testWorld } from './support/testWorld.ts';

test('a database of release 0.1.0 opens whole', async () => {
  const DATA_DIR = scratchFolder();
  const dump = readFileSync('backend/test/fixtures/release-0.1.0.sql', 'utf8');
  writeFileSync(join(DATA_DIR, 'secret.key'), /key: (\w+)/.exec(dump)![1]!);
  new Database(join(DATA_DIR, 'app.sqlite')).exec(`pragma foreign_keys = off; ${dump}`).close();

  const world = await testWorld({ env: { DATA_DIR }, start: '2027-03-10T13:00:00.000Z' });
  const [member, operator] = [
    await world.signIn('person1@example.com'),
    await world.signIn('person3@example.com'),
  ];

  expect(await member.me()).toMatchObject({ coins: 10, xp: 20, streakCurrent: 1 });
  const { challenges } = await member.today();
  expect(challenges).toMatchObject([{ value: 20, completed: true }]);
  const creator = await world.signIn('person2@example.com');
  await expect(
    creator.call('PATCH /challenges/:id', {
      params: challenges[0]!.challenge,
      body: { kind: 'meditation', unit: 'minutes' },
    }),
  ).rejects.toThrow('already_added');
  expect((await member.call('GET /challenges', { query: { q: 'twenty' } })).items).toHaveLength(1);
  const [pending, sent] = (await member.call('GET /redemptions')).items;
  expect([pending, sent]).toMatchObject([
    { status: 'pending', codesSent: 0 },
    { status: 'fulfilled', codesSent: 1 },
  ]);
  expect(await member.reveal(sent!)).toMatchObject({ code: 'Test-Old-1' });
  await expect(operator.fulfil(pending!, { code: 'TEST OLD 1' })).rejects.toThrow('duplicate_code');

  const [reward] = (await member.call('GET /rewards')).items;
  expect(reward).toMatchObject({ stock: 8 });
  expect(await member.redeem(reward!, { clientId: 'second' })).toEqual(pending);
});
