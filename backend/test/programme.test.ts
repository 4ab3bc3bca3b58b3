import { earningRate } from '@fitness/domain/rules/saving';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';
import { runChores } from '../src/services/chores.ts';
import { loadRequest } from '../src/services/rewards/requests.ts';

test('level, country, pauses and archiving each refuse with their own code', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 500, country: 'de' });
  await expect(member.redeem(await world.reward({ minLevel: 2 }))).rejects.toThrow('level_too_low');
  await expect(member.redeem(await world.reward({ countries: ['US'] }))).rejects.toThrow('wrong_country');

  const reward = await world.reward({ countries: ['DE'] });
  for (const route of ['PUT /admin/pause', 'PUT /admin/members/:id/pause'] as const) {
    await operator.attempt(route, { params: { id: member.id }, body: { paused: true } });
    await expect(member.redeem(reward)).rejects.toThrow('"paused"');
    await operator.attempt(route, { params: { id: member.id }, body: { paused: false } });
  }
  await member.redeem(reward);
  await operator.call('PATCH /admin/rewards/:id', {
    params: reward,
    body: { title: 'Tea card', coinCost: 5, archived: true },
  });
  await expect(member.redeem(reward, { coinCost: 5 })).rejects.toThrow('archived');
  expect((await member.call('GET /redemptions')).items).toMatchObject([{ title: 'Coffee card', coins: 100 }]);
  await expect(
    operator.call('PATCH /admin/rewards/:id', { params: reward, body: { stock: 20, stockWas: 10 } }),
  ).rejects.toThrow('stock_changed');
});

test('an address is sealed, and erased 30 days after the request ends', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 100 });
  const request = await member.redeem(await world.reward({ kind: 'item' }), { address: '12 Sample Street' });
  world.clock.advanceDays(40);
  await operator.fulfil(request, { note: 'Posted' });
  expect(world.runtime.read(({ db }) => db.$client.serialize().includes('Sample Street'))).toBe(false);

  for (const [days, kept] of [
    [29, true],
    [1, false],
  ] as const) {
    world.clock.advanceDays(days);
    await runChores(world.runtime);
    expect(world.runtime.read((ctx) => loadRequest(ctx, request.id).sealedAddress !== null)).toBe(kept);
  }
});

test('a picture loses its location, and what is not a picture is refused', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const params = await world.reward();
  const photo = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'red' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { imageUrl } = await operator.call('PUT /admin/rewards/:id/picture', { params, body: photo });
  const { width, exif } = await sharp((await world.app.inject(imageUrl!)).rawPayload).metadata();
  expect({ width, exif }).toEqual({ width: 1024, exif: undefined });
  for (const body of [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    photo.subarray(0, 2000),
    Buffer.alloc(0),
  ])
    await expect(operator.call('PUT /admin/rewards/:id/picture', { params, body })).rejects.toThrow(
      'gave 400',
    );
});

test("the statement says what the cap kept back, and a stopped community's challenges pay XP only", async () => {
  const world = await testWorld({ env: { DAILY_COIN_CAP: '15' } });
  const member = await world.member();
  const challenges = [await world.challenge(), await world.challenge(), await world.challenge()];
  await member.take(...challenges);
  await member.log('reading', 20);
  expect((await member.call('GET /me/ledger', { query: { reason: 'challenge' } })).items).toMatchObject([
    { delta: 0, withheld: 10 },
    { delta: 5, withheld: 5 },
    { delta: 10, withheld: 0 },
  ]);

  await (
    await world.operator()
  ).call('PATCH /admin/communities/:id', {
    params: { id: challenges[0]!.communityId },
    body: { coinsStopped: true },
  });
  world.clock.advanceDays(1);
  await member.log('reading', 20);
  expect(await member.me()).toMatchObject({ coins: 15, xp: 120 });
  expect((await member.call('GET /me/ledger/months')).months.at(-1)).toEqual({
    month: '2027-03',
    earned: 15,
    spent: 0,
  });
});

test('the export keeps what people typed as text', async () => {
  const world = await testWorld();
  const member = await world.member({ coins: 100, displayName: '=1+1' });
  await member.redeem(await world.reward({ title: '007, "gold"', faceCents: 550, currency: 'usd' }));
  expect(String(await (await world.operator()).call('GET /admin/redemptions/export'))).toContain(
    `"'=1+1","'007, ""gold""","100","5.50","USD"`,
  );
});

test('an estimate needs three days that paid, and counts the idle days since the first', () => {
  const days = (...dates: number[]) => dates.map((date) => ({ date: `2027-03-${date}`, coins: 20 }));
  expect([earningRate(days(18, 19, 20), '2027-03-20'), earningRate(days(14, 18, 19), '2027-03-20')]).toEqual([
    null,
    10,
  ]);
});

test('the catalog shows each change at once, and codes as they age', async () => {
  const world = await testWorld();
  const [member, operator] = [await world.member({ coins: 100 }), await world.operator()];
  const shown = async () =>
    (await member.call('GET /rewards')).items.map(({ stock, coinCost }) => [stock, coinCost]);
  expect(await shown()).toEqual([]);

  const card = await world.pool('code,expiry\nTEST-1,2027-03-17\nTEST-2,2027-03-17');
  expect(await shown()).toEqual([[2, 100]]);
  await member.redeem(card);
  expect(await shown()).toEqual([[1, 100]]);
  await operator.call('PATCH /admin/rewards/:id', { params: card, body: { coinCost: 90 } });
  expect(await shown()).toEqual([[1, 90]]);
  world.clock.advanceDays(1);
  expect(await shown()).toEqual([[0, 90]]);
});
