import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

test('second tap: one redemption', async () => {
  const world = await testWorld();
  const member = await world.member({ coins: 30 });
  const reward = await world.reward({ coinCost: 15 });
  const [first, second] = await Promise.all([1, 2].map(() => member.redeem(reward, { clientId: 'tap' })));
  expect(second).toEqual(first);
  expect(await member.me()).toMatchObject({ coins: 15 });
});

test('stale screen: one of two phones succeeds, and the other is told the shortfall', async () => {
  const world = await testWorld();
  const member = await world.member({ coins: 100 });
  const results = await Promise.allSettled(
    [await world.reward(), await world.reward()].map((reward) => member.redeem(reward)),
  );
  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { message: expect.stringContaining('"shortfall":100') } },
  ]);
});

test('last card: one member gets it, and the other keeps their coins', async () => {
  const world = await testWorld();
  const members = [await world.member({ coins: 100 }), await world.member({ coins: 100 })];
  const reward = await world.reward({ stock: 1 });
  await Promise.allSettled(members.map((member) => member.redeem(reward)));
  expect(await Promise.all(members.map((member) => member.me()))).toMatchObject([
    { coins: 0 },
    { coins: 100 },
  ]);
});

test('three requests in 7 days, at the price shown; a cancellation frees its slot, coins and stock', async () => {
  const world = await testWorld();
  const member = await world.member({ coins: 1000 });
  const reward = await world.reward();
  await expect(member.redeem(reward, { coinCost: 1 })).rejects.toThrow('price_changed');
  const { id } = await member.redeem(reward);
  await member.redeem(reward);
  await member.redeem(reward);
  await expect(member.redeem(reward)).rejects.toThrow('weekly_limit');
  await member.call('POST /redemptions/:id/cancel', { params: { id } });
  await member.redeem(reward);
  world.clock.advanceDays(7);
  await member.redeem(reward);
  expect(await member.me()).toMatchObject({ coins: 600 });
  expect((await member.call('GET /rewards')).items).toMatchObject([{ stock: 6 }]);
});

test('a request ends once; its code is stored sealed and goes to nobody else', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 200 });
  const reward = await world.reward();
  const fulfil = (id: string) =>
    operator.call('POST /admin/redemptions/:id/fulfil', { params: { id }, body: { code: 'TEST-SECRET' } });
  const { id } = await member.redeem(reward);
  await fulfil(id);
  await expect(member.call('POST /redemptions/:id/cancel', { params: { id } })).rejects.toThrow(
    'not_pending',
  );
  await expect(fulfil((await member.redeem(reward)).id)).rejects.toThrow('duplicate_code');
  await world.giveCoins(operator, 100);
  await expect(fulfil((await operator.redeem(reward)).id)).rejects.toThrow('gave 403');

  const list = await member.call('GET /redemptions');
  expect(list.items).toMatchObject([{ status: 'pending' }, { status: 'fulfilled' }]);
  expect(JSON.stringify(list)).not.toContain('TEST-SECRET');
  expect(world.runtime.read(({ db }) => db.$client.serialize().includes('TEST-SECRET'))).toBe(false);
  expect(await member.call('POST /redemptions/:id/reveal', { params: { id } })).toMatchObject({
    code: 'TEST-SECRET',
  });
  expect(() => world.runtime.read(({ db }) => db.$client.exec('delete from ledger'))).toThrow('append-only');
});
