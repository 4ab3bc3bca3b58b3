import { readBarcode } from '@fitness/domain/rules/barcodes';
import { ESTIMATES_A_DAY, portionOf } from '@fitness/domain/rules/nutrition';
import { countFrame, countPushUps, NO_PUSH_UPS, type Joint } from '@fitness/domain/rules/pushUps';
import { measureRoute, toRoutePoint, type RoutePoint } from '@fitness/domain/rules/route';
import { fitToSquare } from '@fitness/domain/rules/routeDrawing';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { mockModel } from './support/model.ts';
import { plankAt, repsOf } from './support/poses.ts';
import { testWorld } from './support/testWorld.ts';

const phone = vi.hoisted(() => ({
  app: { currentState: 'active' },
  granted: true,
  switchedOn: true,
  starts: 0,
  task: undefined as ((body: { data: null; error: Error }) => Promise<void>) | undefined,
}));

// These answer as the libraries' native sources do.
vi.mock('react-native', () => ({ AppState: phone.app }));
vi.mock('expo-task-manager', () => ({
  defineTask: (_: string, task: typeof phone.task) => (phone.task = task),
}));
vi.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: async () => ({ granted: phone.granted }),
  hasServicesEnabledAsync: async () => phone.switchedOn,
  hasStartedLocationUpdatesAsync: async () => phone.starts > 0,
  async startLocationUpdatesAsync() {
    if (phone.app.currentState !== 'active') throw new Error('ForegroundServiceStartNotAllowedException');
    phone.starts++;
  },
}));

const photo = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } })
    .png()
    .toBuffer();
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

test('hints hold still while the arms come and go, and a stray frame raises none', () => {
  const hintsOf = (poses: (Joint[] | null)[]) => {
    let count = NO_PUSH_UPS;
    return framesOf(poses).map((frame) => (count = countFrame(count, frame)).hints);
  };
  const fromAbove = plankAt(170).map(([x, y, seen]): Joint => [y, x, seen]);
  const armsHidden = fromAbove.map(([x, y], index): Joint => [x, y, index < 2 ? 1 : 0.2]);
  const none = { placePhone: false, stepBack: false };
  expect(hintsOf([fromAbove, armsHidden, fromAbove, armsHidden, fromAbove]).slice(1)).toEqual(
    Array(4).fill({ placePhone: true, stepBack: true }),
  );
  expect(hintsOf([armsHidden, ...Array(30).fill(fromAbove)]).at(-1)).toEqual({ ...none, placePhone: true });
  expect(hintsOf([fromAbove, plankAt(170), null, fromAbove, plankAt(170)]).slice(1)).toEqual(
    Array(4).fill(none),
  );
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

test('a phone keeps its location task when woken in the background, and reports only a real loss', async () => {
  const { locationSource } = await import('../../mobile/src/services/device/location.ts');
  const onLost = vi.fn();
  locationSource.listen({ onFixes: async () => undefined, onLost });
  await locationSource.start();
  phone.app.currentState = 'background';
  await locationSource.start();
  await phone.task!({ data: null, error: new Error('kCLErrorLocationUnknown') });
  expect([phone.starts, onLost.mock.calls.length]).toEqual([1, 0]);

  phone.granted = false;
  await phone.task!({ data: null, error: new Error('kCLErrorDenied') });
  Object.assign(phone, { granted: true, switchedOn: false });
  await locationSource.start();
  expect(onLost).toHaveBeenCalledTimes(2);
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
  await other.call('POST /products', { body: { ...body, kcalPer100g: 300 } });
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

test('a product needs the calories that its macros hold, and its author can correct it', async () => {
  const author = await (await testWorld()).member();
  const save = (kcalPer100g: number, proteinPer100g: number, carbsPer100g: number, fatPer100g: number) =>
    author.call('POST /products', {
      body: { code: '96385074', name: 'Bran', kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g },
    });
  await expect(save(4, 30, 30, 30)).rejects.toThrow('Too few calories');
  await expect(save(40, 0, 90, 0)).rejects.toThrow('Too few calories');
  // A diet drink, a spirit, and wheat bran with its fibre among the carbs.
  await save(0, 0.1, 0.5, 0);
  await save(231, 0, 0, 0);
  await save(216, 15.6, 64.5, 4.3);
  expect(await author.call('GET /products/:code', { params: { code: '96385074' } })).toMatchObject({
    kcalPer100g: 216,
    carbsPer100g: 64.5,
  });
});

test('one odd item does not fail an estimate', async () => {
  const food = { name: 'Rice', grams: 100, kcal: 130, proteinG: 0, carbsG: 0, fatG: 0 };
  const broken = { ...food, name: 'Plate', grams: 0 };
  const model = await mockModel(
    JSON.stringify({ items: [food, { ...food, name: 'Pepper', grams: 0.5, kcal: 1.5 }, broken] }),
  );
  const member = await (await testWorld({ env: model.env, logger: false })).member();
  const body = await photo();
  expect((await member.call('POST /food/estimate', { body })).items).toEqual([
    food,
    { ...food, name: 'Pepper', grams: 1, kcal: 3 },
  ]);
  model.reply = JSON.stringify({ items: [broken] });
  await expect(member.call('POST /food/estimate', { body })).rejects.toThrow('coach_unavailable');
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
  const body = await photo();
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
