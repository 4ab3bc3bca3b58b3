import type { Route } from '@fitness/domain/schemas/api';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

const ABSURD = [{ nested: true }, [[[]]], -1e300, 1e300, 'x'.repeat(5000)];
const at = '2027-03-10T11:00:00Z';

test('an absurd value in any field gets a 400 that names the field, and changes nothing', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const clientId = 'c';
  const valid: [Route, object][] = [
    ['POST /auth/sign-up', { email: 'a@example.com', password: 'long enough', timezone: 'UTC' }],
    ['POST /auth/sign-in', { email: 'a@example.com', password: 'long enough' }],
    ['POST /auth/refresh', { refreshToken: 'r' }],
    ['PATCH /me', { displayName: 'name', interests: [], timezone: 'UTC', creatorMode: true }],
    ['POST /communities', { clientId, name: 'Name', description: '', priceTier: 'free' }],
    [
      'POST /communities/:id/challenges',
      {
        clientId,
        title: 'Title',
        kind: 'reading',
        goal: 1,
        unit: 'pages',
        xpReward: 5,
        coinReward: 0,
        startDate: '2027-01-01',
      },
    ],
    ['PUT /me/challenges/:challengeId', { occurredAt: at }],
    ['POST /progress', { clientId, kind: 'reading', value: 1, source: 'manual', occurredAt: at }],
    ['POST /activities', { clientId, type: 'pushups', startedAt: at, endedAt: at, reps: 1 }],
    ['POST /activities', { clientId, type: 'run', startedAt: at, endedAt: at, route: [], pauses: [] }],
    [
      'POST /food',
      { clientId, meal: 'lunch', name: 'Soup', grams: 1, kcal: 1, proteinG: 0, carbsG: 0, fatG: 0 },
    ],
    ['POST /redemptions', { clientId, rewardId: 'r', coinCost: 1 }],
    [
      'POST /admin/rewards',
      { clientId, title: 'Title', kind: 'item', coinCost: 1, delivery: 'manual', stock: 1 },
    ],
    ['POST /admin/redemptions/:id/fulfil', { code: 'c', note: 'n' }],
    ['POST /admin/redemptions/:id/reject', { reason: 'r' }],
  ];
  operator.accessToken();
  const changes = () =>
    world.runtime.read(({ db }) => db.$client.prepare('select total_changes()').pluck().get());
  const before = changes();

  for (const [route, body] of valid) {
    for (const field of Object.keys(body)) {
      for (const value of ABSURD) {
        const answer = await operator.attempt(route, {
          params: { id: 'x', challengeId: 'x' },
          body: { ...body, [field]: value },
        });
        expect(answer, `${route} ${field}`).toMatchObject({
          status: 400,
          body: { code: 'invalid_input', detail: expect.stringContaining(field) },
        });
      }
    }
  }
  expect(changes()).toBe(before);
});

test('a broken or oversized body, address or cursor is a problem detail', async () => {
  const world = await testWorld();
  const member = await world.member();
  const headers = { authorization: `Bearer ${member.accessToken()}`, 'content-type': 'application/json' };
  for (const [payload, status] of [
    ['{"a":', 400],
    ['[]', 400],
    ['{"__proto__":{}}', 400],
    [`"${'x'.repeat(70_000)}"`, 413],
  ] as const) {
    const answer = await world.app.inject({ method: 'POST', url: '/progress', headers, payload });
    expect(answer.headers['content-type']).toContain('application/problem+json');
    expect(answer.json()).toMatchObject({ status, errors: [{ field: 'body' }] });
  }
  for (const url of ['/me/ledger?cursor=nonsense', '/communities/%E0%A4%A', '/challenges?kind=flying']) {
    expect((await world.app.inject({ url, headers })).json(), url).toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  }
});

test('the rate limit holds one member back, and not the next', async () => {
  const world = await testWorld({ env: { RATE_LIMIT_SCALE: '0.005' } });
  const [eager, other] = [await world.member(), await world.member()];
  for (let count = 0; count < 3; count++) await eager.me();
  expect(await eager.attempt('GET /me')).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect((await other.attempt('GET /me')).status).toBe(200);
});

test('search ignores case beyond ASCII, and takes any character as text', async () => {
  const world = await testWorld();
  await world.community({ name: 'Équipe Matin' });
  const member = await world.member();
  const hits = async (q: string) => (await member.call('GET /communities', { query: { q } })).items.length;
  expect([await hits('équipe'), await hits('%'), await hits("' or 1=1 --")]).toEqual([1, 0, 0]);
});
