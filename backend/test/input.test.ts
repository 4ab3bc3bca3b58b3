import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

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

test('behind a proxy, visitors are limited by their own address, which they cannot forge', async () => {
  const world = await testWorld({ env: { RATE_LIMIT_SCALE: '0.03' } });
  const signIn = async (remoteAddress: string, forwardedFor: string) => {
    const [headers, payload] = [
      { 'x-forwarded-for': forwardedFor },
      { email: 'a@example.com', password: 'wrong' },
    ];
    return (await world.app.inject({ method: 'POST', url: '/auth/sign-in', remoteAddress, headers, payload }))
      .statusCode;
  };

  expect([await signIn('127.0.0.1', '192.0.2.1'), await signIn('127.0.0.1', '192.0.2.2')]).toEqual([
    401, 401,
  ]);
  expect(await signIn('127.0.0.1', '192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await signIn('192.0.2.2', '192.0.2.8')).toBe(429);
});

test('search ignores case beyond ASCII, and takes any character as text', async () => {
  const world = await testWorld();
  await world.community({ name: 'Équipe Matin' });
  const member = await world.member();
  const hits = async (q: string) => (await member.call('GET /communities', { query: { q } })).items.length;
  expect([await hits('équipe'), await hits('%'), await hits("' or 1=1 --")]).toEqual([1, 0, 0]);
});
