import { api, type Route } from '@fitness/domain/schemas/api';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

const PUBLIC: Route[] = [
  'GET /health',
  'GET /service',
  'GET /pictures/:id',
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/refresh',
  'POST /auth/reset',
];
const ROUTES = Object.keys(api) as Route[];
const params = { code: 'x', id: 'x', challengeId: 'x', clientId: 'x' };

test('every route is described, closed unless listed, and for operators only under /admin', async () => {
  const world = await testWorld();
  const { paths } = (await world.app.inject('/openapi.json')).json();
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(served.sort()).toEqual([...ROUTES].sort());

  const members = [await world.member(), await world.creator()];
  for (const route of ROUTES) {
    expect((await world.visitor.attempt(route, { params })).status === 401, route).toBe(
      !PUBLIC.includes(route),
    );
    if (!route.includes(' /admin/')) continue;
    for (const member of members) expect((await member.attempt(route, { params })).status, route).toBe(403);
  }
});

test("nobody reads or changes another member's records", async () => {
  const world = await testWorld();
  const owner = await world.member({ coins: 200 });
  const stranger = await world.member({ creatorMode: true });
  const challenge = await world.challenge();
  await owner.take(challenge);
  await owner.log('reading', 20, { clientId: 'log' });
  const { id } = await owner.redeem(await world.reward());
  await (
    await world.operator()
  ).call('POST /admin/redemptions/:id/fulfil', { params: { id }, body: { code: 'TEST-1' } });

  for (const route of [
    'POST /redemptions/:id/cancel',
    'POST /redemptions/:id/reveal',
    'DELETE /progress/:clientId',
  ] as const) {
    expect((await stranger.attempt(route, { params: { id, clientId: 'log' } })).status, route).toBe(404);
  }
  for (const route of ['GET /redemptions', 'GET /me/ledger'] as const)
    expect((await stranger.call(route)).items).toEqual([]);
  expect(await stranger.today()).toMatchObject({ challenges: [], logs: [] });
  expect(
    (
      await stranger.attempt('POST /communities/:id/challenges', {
        params: { id: challenge.communityId },
        body: { ...challenge, clientId: 'c' },
      })
    ).status,
  ).toBe(403);
  expect(
    (await stranger.attempt('PATCH /me', { body: { role: 'admin', coins: 9, tier: 'elite' } })).body,
  ).toMatchObject({ role: 'creator', coins: 0, tier: 'free' });
});
