import { readBarcode } from '@fitness/domain/rules/barcodes';
import { ESTIMATES_A_DAY, portionOf } from '@fitness/domain/rules/nutrition';
import { countPushUps, type Joint } from '@fitness/domain/rules/pushUps';
import { measureRoute, toRoutePoint, type RoutePoint } from '@fitness/domain/rules/route';
import { fitToSquare } from '@fitness/domain/rules/routeDrawing';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { mockModel } from './support/model.ts';
import { plankAt, repsOf } from './support/poses.ts';
import { testWorld } from './support/testWorld.ts';

const framesOf = (poses: (Joint[] | null)[]) => poses.map((points, index) => ({ t: index * 100, points }));

test('a push-up needs the full bend, the full stretch and a plank', () => {
  expect(
    [repsOf(10), repsOf(3, 95), repsOf(3, 70, 155)].map((poses) => countPushUps(framesOf(poses))),
  ).toEqual([10, 0, 0]);
  const upright = repsOf(5).map((joints) => joints.map(([x, y, seen]): Joint => [y, x, seen]));
  const bentOver = repsOf(5).map((joints) =>
    joints.map(([x, y, seen], index): Joint => [x, index >= 8 ? y + 120 : y, seen]),
  );
  const leftWhileDown = [plankAt(70), ...Array(30).fill(null), plankAt(172)];
  expect([upright, bentOver, leftWhileDown].map((poses) => countPushUps(framesOf(poses)))).toEqual([0, 0, 0]);
});

test('a vague fix is dropped, and a six-hour ride is drawn thinned and saved whole', async () => {
  expect([30, 31, null].map((accuracy) => toRoutePoint({ lat: 1, lng: 2, t: 3, accuracy }))).toEqual([
    [1, 2, 3],
    undefined,
    undefined,
  ]);
  const start = Date.parse('2027-03-10T05:00:00Z');
  const route = Array.from({ length: 21_601 }, (_, second): RoutePoint => [
    50 + second * 0.00005,
    8,
    start + second * 1000,
  ]);
  expect(fitToSquare(measureRoute('ride', route, []).lines).flat().length).toBeLessThan(510);
  const body = {
    clientId: 'ride',
    type: 'ride',
    route,
    startedAt: '2027-03-10T05:00:00Z',
    endedAt: '2027-03-10T11:00:00Z',
  } as const;
  expect(
    (await (await (await testWorld()).member()).call('POST /activities', { body })).distanceM / 1000,
  ).toBeCloseTo(120.1, 1);
});

test('every spelling of a barcode is one product, which only its author can change', async () => {
  const world = await testWorld();
  const [author, other] = [await world.member(), await world.member()];
  const body = {
    code: '04252614',
    symbology: 'upc_e',
    name: 'Oats',
    kcalPer100g: 200,
    proteinPer100g: 10,
    carbsPer100g: 30,
    fatPer100g: 4,
  };
  const product = await author.call('POST /products', { body });
  await other.call('POST /products', { body: { ...body, kcalPer100g: 1 } });
  for (const code of ['04252614', '042100005264', '0 042100 005264', '00042100005264'])
    expect(await other.call('GET /products/:code', { params: { code } })).toMatchObject({
      code: '042100005264',
      kcalPer100g: 200,
    });

  expect([readBarcode('96385074', 'ean8'), readBarcode('96385075'), portionOf(product, 93.5).kcal]).toEqual([
    ['96385074'],
    [],
    187,
  ]);
  await expect(author.call('POST /products', { body: { ...body, carbsPer100g: 100 } })).rejects.toThrow(
    'more than 100 g',
  );
});

test('editing and deleting a food moves its challenge, and a repeat does not bring it back', async () => {
  const world = await testWorld();
  const member = await world.member();
  await member.take(await world.challenge({ kind: 'nutrition', unit: 'g protein' }));
  const body = {
    clientId: 'soup',
    meal: 'lunch',
    name: 'Soup',
    grams: 300,
    kcal: 150,
    proteinG: 6,
    carbsG: 20,
    fatG: 4,
  } as const;
  await member.call('POST /food', { body });
  await member.call('PUT /food/:clientId', { params: body, body: { ...body, proteinG: 12 } });
  expect(await member.today()).toMatchObject({ foods: [{ proteinG: 12 }], challenges: [{ value: 12 }] });
  await member.call('DELETE /food/:clientId', { params: body });
  await member.call('POST /food', { body });
  expect(await member.today()).toMatchObject({ foods: [], challenges: [{ value: 0 }] });
});

test('a photo estimate is not stored, has an allowance, and a failure uses none of it', async () => {
  const model = await mockModel('I see no JSON here');
  const member = await (await testWorld({ env: model.env, logger: false })).member();
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } })
    .png()
    .toBuffer();
  await expect(member.call('POST /food/estimate', { body })).rejects.toThrow('coach_unavailable');

  model.reply =
    '```json\n{"items":[{"name":"Orange","grams":130,"kcal":60,"proteinG":1,"carbsG":15,"fatG":0}]}\n```';
  for (let count = 0; count < ESTIMATES_A_DAY; count++)
    expect((await member.call('POST /food/estimate', { body })).items).toMatchObject([{ name: 'Orange' }]);
  await expect(member.call('POST /food/estimate', { body })).rejects.toThrow('quota_reached');
  expect([(await member.today()).foods, model.requests[0]]).toMatchObject([
    [],
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer key',
      body: expect.stringContaining('data:image/jpeg'),
    },
  ]);
});
