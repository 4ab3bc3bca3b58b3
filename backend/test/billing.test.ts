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
