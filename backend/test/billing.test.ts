import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';
import { runChores } from '../src/services/chores.ts';

const env = { BILLING: 'local' };

test('nothing can be bought unless billing is local', async () => {
  await expect((await (await testWorld()).member()).buy('pro')).rejects.toThrow('billing_unavailable');
});

test('a membership renews until it is cancelled, then lapses, and comes back as it was', async () => {
  const world = await testWorld({ env });
  const member = await world.member();
  const { id: communityId } = await world.community({ priceTier: 'monthly_1' });
  const offerId = `community:${communityId}` as const;
  await expect(member.join(communityId)).rejects.toThrow('payment_required');
  await member.buy(offerId);
  await member.add(await world.challenge({ communityId }));

  world.clock.set('2027-04-10T11:30:00Z');
  await runChores(world.runtime);
  await member.call('DELETE /billing/subscriptions/:id', { params: { id: offerId } });
  world.clock.set('2027-05-09T12:00:00Z');
  expect((await member.log('reading', 20)).grants).toHaveLength(1);

  world.clock.set('2027-05-13T12:00:00Z');
  await runChores(world.runtime);
  expect(await member.today()).toMatchObject({ challenges: [], inactive: [{ lapsed: true }] });
  expect((await member.log('reading', 20)).grants).toEqual([]);

  await member.buy(offerId);
  expect((await member.today()).challenges).toMatchObject([{ completed: true }]);
  expect((await member.log('reading', 20, { occurredAt: '2027-05-12T12:00:00Z' })).grants).toEqual([]);
});

test('Elite bridges one missed day a month, and a plan ends with its month', async () => {
  const world = await testWorld({ env });
  const member = await world.member();
  await member.take(await world.challenge());
  await member.buy('elite');
  const streaks = [];
  for (const gap of [0, 2, 2]) {
    world.clock.advanceDays(gap);
    await member.log('reading', 20);
    streaks.push((await member.me()).streakCurrent);
  }
  expect(streaks).toEqual([1, 2, 1]);
  world.clock.advanceDays(28);
  expect(await member.me()).toMatchObject({ tier: 'free' });
});

test('a cancelled membership resumes at its own price, for nothing now, until its community is hidden', async () => {
  const world = await testWorld({ env });
  const [member, creator, operator] = [await world.member(), await world.creator(), await world.operator()];
  const params = await world.community({ priceTier: 'monthly_1' });
  const offerId = `community:${params.id}` as const;
  const held = async () => (await member.call('GET /billing/subscriptions')).items;
  await member.buy(offerId);
  await member.call('DELETE /billing/subscriptions/:id', { params: { id: offerId } });
  await creator.call('PATCH /communities/:id', { params, body: { priceTier: 'monthly_3' } });

  const body = { clientId: 'again', offerId, cents: 299 };
  await member.call('POST /billing/entitlements', { body });
  await expect((await world.member()).call('POST /billing/entitlements', { body })).rejects.toThrow(
    'price_changed',
  );
  expect(await held()).toMatchObject([{ cents: 299, renews: true, renewable: true }]);
  expect(await creator.call('GET /communities/:id/figures', { params })).toMatchObject({ revenueCents: 299 });

  await operator.call('PATCH /admin/communities/:id', { params, body: { hidden: true } });
  expect(await held()).toMatchObject([{ renews: false, renewable: false }]);
});

test('paid time shows while it lasts, and a lapsed member can leave', async () => {
  const world = await testWorld({ env });
  const member = await world.member();
  const params = await world.community({ priceTier: 'monthly_1' });
  await member.buy(`community:${params.id}`);
  await member.add(await world.challenge({ communityId: params.id }));
  expect((await member.call('GET /communities/:id', { params })).paidUntil).toMatch(/^2027-04-10T12/);

  world.clock.advanceDays(40);
  expect(await member.call('DELETE /communities/:id/membership', { params })).toMatchObject({
    membership: 'left',
    paidUntil: null,
    memberCount: 1,
  });
  expect((await member.call('GET /me/communities')).items).toEqual([]);
});
