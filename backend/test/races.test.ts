import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Reward } from '@fitness/domain/schemas/rewards';
import { expect, test } from 'vitest';

import { Member } from './support/caller.ts';
import { scratchFolder } from './support/folders.ts';
import { startServer } from './support/process.ts';
import { testWorld } from './support/testWorld.ts';

test('races against a real server process never pay twice, and no code reaches its files or its log', async () => {
  const DATA_DIR = scratchFolder();
  const world = await testWorld({ env: { DATA_DIR }, start: new Date().toISOString() });
  const operator = await world.operator();
  const crowd = await Promise.all(Array.from({ length: 50 }, () => world.member({ coins: 100 })));
  const [poor, rich] = [await world.member({ coins: 100 }), await world.member({ coins: 1000 })];
  const [lastCard, plenty] = [await world.pool('SECRET-LAST-1'), await world.pool()];
  for (const person of [operator, poor, rich, ...crowd]) person.accessToken();

  const { request, output } = await startServer(DATA_DIR);
  const post = (person: Member, path: string, body: object = {}) => request(path, person.accessToken(), body);
  const redeem = (person: Member, { id }: Reward) =>
    post(person, '/redemptions', { clientId: randomUUID(), rewardId: id, coinCost: 100 });
  const winners = async (tries: Promise<{ id?: string }>[]) =>
    (await Promise.all(tries)).filter(({ id }) => id);
  const codes = Array.from({ length: 40 }, (_, index) => `SECRET-${index}`).join('\n');
  expect(await post(operator, `/admin/rewards/${plenty.id}/codes`, Buffer.from(codes))).toMatchObject({
    imported: 40,
  });

  expect(await winners(crowd.map((member) => redeem(member, lastCard)))).toHaveLength(1);
  expect(await winners(Array.from({ length: 10 }, () => redeem(poor, plenty)))).toHaveLength(1);
  expect(await winners(Array.from({ length: 10 }, () => redeem(rich, plenty)))).toHaveLength(3);

  for (const [index, member] of crowd.slice(0, 13).entries()) {
    const { id } = await redeem(member, plenty);
    if (!id) continue;
    const moves = [
      () => post(operator, `/admin/redemptions/${id}/fulfil`),
      () => post(operator, `/admin/redemptions/${id}/reject`, { reason: 'No' }),
      () => post(member, `/redemptions/${id}/cancel`),
    ];
    expect(await winners(moves.map((_, turn) => moves[(turn + index) % 3]!()))).toHaveLength(1);
    const gotCode = String((await post(member, `/redemptions/${id}/reveal`)).code).startsWith('SECRET');
    expect((await member.me()).coins).toBe(gotCode ? 0 : 100);
  }

  const lists = [
    '/admin/redemptions',
    '/admin/redemptions?view=fulfilled',
    '/admin/trail',
    '/admin/rewards',
    `/admin/rewards/${plenty.id}/batches`,
  ];
  const seen = [
    output(),
    ...readdirSync(DATA_DIR).map((name) => readFileSync(join(DATA_DIR, name), 'latin1')),
    JSON.stringify(await Promise.all(lists.map((path) => request(path, operator.accessToken())))),
    JSON.stringify(await Promise.all(crowd.map((member) => member.call('GET /redemptions')))),
    String(await operator.call('GET /admin/redemptions/export')),
  ];
  expect(seen.filter((text) => text.includes('SECRET'))).toEqual([]);
});
