import { randomUUID } from 'node:crypto';

import type { Period } from '@fitness/domain/rules/leaderboard';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { Member } from './support/caller.ts';
import { mockModel } from './support/model.ts';
import { testWorld } from './support/testWorld.ts';
import { PASSWORD } from './support/world.ts';
import { issueResetCode } from '../src/services/accounts/passwords.ts';

test('a tie goes to whoever got there first, and the own row has its true rank beyond the page', async () => {
  const world = await testWorld();
  const challenge = await world.challenge();
  const members: Member[] = [];
  for (let count = 0; count < 33; count++) members.push(await world.member());
  for (const member of members) await member.take(challenge);
  world.clock.advanceDays(5);
  for (const member of members) await member.log('reading', 20);
  await members[5]!.log('reading', 20, { occurredAt: '2027-03-14T10:00:00Z' });

  const board = (period: Period, cursor?: string) =>
    members[32]!.call('GET /leaderboard', { query: { communityId: challenge.communityId, period, cursor } });
  const week = await board('week');
  expect([week.items[0], week.me]).toMatchObject([{ userId: members[0]!.id, xp: 20 }, { rank: 33 }]);
  expect((await board('week', week.nextCursor!)).items).toMatchObject([
    { rank: 31 },
    { rank: 32 },
    { rank: 33, userId: members[32]!.id },
  ]);
  expect((await board('month')).items[0]).toMatchObject({ userId: members[5]!.id, xp: 40 });

  const figures = await (
    await world.creator()
  ).call('GET /communities/:id/figures', { params: { id: challenge.communityId } });
  expect([figures.members, figures.active, figures.days.slice(-3).map(({ active }) => active)]).toEqual([
    34,
    33,
    [0, 1, 33],
  ]);
});

test('the coach gets the figures and no name; failures, repeats and medical questions are handled here', async () => {
  const model = await mockModel(500);
  const world = await testWorld({ env: { ...model.env, COACH_TIMEOUT_MS: '1000' }, logger: false });
  const member = await world.member({ displayName: 'Distinctive' });
  await member.take(await world.challenge());
  await member.log('reading', 17);
  const ask = (message: string, clientId?: string) =>
    member.call('POST /coach', { body: { message, clientId } });

  await expect(ask('Hello')).rejects.toThrow('Coach is unavailable, try again');
  model.reply = null;
  await expect(ask('Hello')).rejects.toThrow('coach_unavailable');
  model.reply = 'Three pages to go.';
  expect([await ask('How am I doing?', 'a'), await ask('How am I doing?', 'a')]).toEqual([
    { text: model.reply },
    { text: model.reply },
  ]);
  expect(model.requests.at(-1)!.body).toMatch(/Twenty pages.*0,17\]/);
  expect(JSON.stringify(model.requests)).not.toMatch(/Distinctive|example\.com/);
  expect((await ask('My chest HURTS when I run')).text).toContain('consult a doctor');
  expect([model.requests.length, (await member.call('GET /coach')).items.length]).toEqual([3, 4]);

  const burst = await Promise.allSettled(Array.from({ length: 12 }, () => ask('More?')));
  expect(burst.filter(({ status }) => status === 'fulfilled')).toHaveLength(8);
  world.clock.advanceDays(1);
  expect(await member.call('GET /coach/quota')).toMatchObject({ used: 0, limit: 10 });
});

test('a report pays once, five times a month, and never to the operator who confirms it', async () => {
  const world = await testWorld();
  const [member, operator] = [await world.member(), await world.operator()];
  const confirmFor = async (author: Member) => {
    const params = await author.call('POST /bug-reports', {
      body: { clientId: randomUUID(), text: 'The button does nothing at all.', device: 'Test' },
    });
    await operator.attempt('POST /admin/bug-reports/:id/confirm', { params: { id: params.id } });
    return (await operator.call('POST /admin/bug-reports/:id/confirm', { params })).coinsGranted;
  };
  const paid = [];
  for (let count = 0; count < 6; count++) paid.push(await confirmFor(member));
  world.clock.advanceDays(22);
  expect([...paid, await confirmFor(member), (await member.me()).coins]).toEqual([
    25, 25, 25, 25, 25, 0, 25, 150,
  ]);
  await expect(confirmFor(operator)).rejects.toThrow('403');
});

test('a reset code works once, for its own account, and signs other devices out', async () => {
  const world = await testWorld();
  const [member, other] = [await world.member(), await world.member()];
  const code = (await world.runtime.write((ctx) => issueResetCode(ctx, member.email))).toLowerCase();
  const reset = (email: string) =>
    world.visitor.attempt('POST /auth/reset', { body: { email, code, newPassword: 'a new password' } });
  expect(
    [
      await reset(other.email),
      await reset(member.email),
      await reset(member.email),
      await member.attempt('GET /me'),
    ].map(({ status }) => status),
  ).toEqual([403, 200, 403, 401]);
});

test('deletion leaves no email, name or picture, settles requests and anonymises the leaderboard', async () => {
  const world = await testWorld({ env: { BILLING: 'local' } });
  const member = await world.member({ displayName: 'Zebedee', coins: 200, creatorMode: true });
  const operator = await world.operator();
  const challenge = await world.challenge();
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await member.take(challenge);
  await member.log('reading', 20);
  await member.buy('pro');
  await member.call('POST /coach', { body: { message: 'I am Zebedee' } });
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const face = await sharp({ create: { width: 400, height: 400, channels: 3, background: 'red', noise } })
    .png()
    .toBuffer();
  const { avatarUrl } = await member.call('PUT /me/avatar', { body: face });
  const avatar = (await world.app.inject(avatarUrl!)).rawPayload;
  // One of two neighbouring pieces lies within a page.
  const holdsAvatar = () =>
    [20_000, 20_016].some((at) =>
      world.runtime.read(({ db }) => db.$client.serialize()).includes(avatar.subarray(at, at + 16)),
    );
  expect(holdsAvatar()).toBe(true);
  const own = await member.call('POST /communities', {
    body: { clientId: 'c', name: "Zebedee's club", description: member.email, priceTier: 'free' },
  });
  await member.call('PUT /communities/:id/cover', { params: own, body: picture });
  const report = await member.call('POST /bug-reports', {
    body: { clientId: 'b', text: `Write to me at ${member.email}`, device: "Zebedee's phone" },
  });
  await member.call('PUT /bug-reports/:id/screenshot', { params: report, body: picture });
  const card = await world.pool('CODE-1\nCODE-2');
  await member.reveal(await operator.fulfil(await member.redeem(card), { note: 'For Zebedee' }));
  await member.redeem(card);

  await expect(member.call('DELETE /me', { body: { password: 'wrong' } })).rejects.toThrow('403');
  await member.call('DELETE /me', { body: { password: PASSWORD } });
  expect([(await member.attempt('GET /me')).status, world.stockOf(card)]).toEqual([401, 1]);
  expect(
    (await operator.call('GET /leaderboard', { query: { communityId: challenge.communityId } })).items,
  ).toMatchObject([{ displayName: 'Former member', xp: 20 }]);

  const rows = world.runtime.read(({ db: { $client: sqlite } }) => {
    const tables = sqlite
      .prepare<[], string>("select name from pragma_table_list where schema = 'main' and type = 'table'")
      .pluck()
      .all();
    return Object.fromEntries(tables.map((table) => [table, sqlite.prepare(`select * from ${table}`).all()]));
  });
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`zebedee|${member.email}`, 'i'));
  expect([rows.pictures, holdsAvatar()]).toEqual([[], false]);
});
