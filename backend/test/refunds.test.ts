import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

test('a rejection refunds once, with a ledger row that cannot be changed', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 100 });
  const { id } = await member.redeem(await world.reward({ stock: 1 }));
  const rejection = { params: { id }, body: { reason: 'Out of print' } };
  await operator.call('POST /admin/redemptions/:id/reject', rejection);
  await operator.attempt('POST /admin/redemptions/:id/reject', rejection);
  await expect(
    operator.call('POST /admin/redemptions/:id/fulfil', { params: { id }, body: { code: 'TEST-1' } }),
  ).rejects.toThrow('not_pending');

  expect((await member.call('GET /me/ledger')).items).toMatchObject([
    { delta: 100, balance: 100 },
    { delta: -100, balance: 0 },
    { delta: 100 },
  ]);
  expect((await member.call('GET /rewards')).items).toMatchObject([{ stock: 1 }]);
  expect(() => world.runtime.read(({ db }) => db.$client.exec('update ledger set delta = 1'))).toThrow(
    'append-only',
  );
});

test('a second fulfilment leaves the first code in place', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 100 });
  const params = { id: (await member.redeem(await world.reward())).id };
  const fulfil = (code: string) =>
    operator.call('POST /admin/redemptions/:id/fulfil', { params, body: { code } });
  await fulfil('TEST-1');
  await expect(fulfil('TEST-2')).rejects.toThrow('not_pending');
  expect(await member.call('POST /redemptions/:id/reveal', { params })).toMatchObject({ code: 'TEST-1' });
});
