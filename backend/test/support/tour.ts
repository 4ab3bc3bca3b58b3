import { randomUUID } from 'node:crypto';

import { HOUR_MS, shiftInstant, type Instant } from '@fitness/domain/rules/days';
import type { Answer, Route, SentArguments } from '@fitness/domain/schemas/api';
import sharp from 'sharp';

import { issueResetCode } from '../../src/services/accounts/passwords.ts';
import type { Store } from '../../src/services/context.ts';

export type Call = <R extends Route>(route: R, ...sent: SentArguments<R>) => Promise<Answer<R>>;

export interface TourParts {
  /** Sends with an access token, or with none. */
  as(token: string): Call;
  store: Store;
  now: Instant;
  /** Access tokens. The member is in `communityId`, and has 30 coins. The creator has creator mode on. */
  member: string;
  creator: string;
  operator: string;
  communityId: string;
}

const photo = sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const fresh = () => ({ clientId: randomUUID() });

async function accounts({ as, store, member }: TourParts) {
  const [visitor, call] = [as(''), as(member)];
  const [email, password] = [`${randomUUID()}@example.com`, 'long enough'];
  await visitor('GET /health');
  await visitor('GET /service');
  const first = await visitor('POST /auth/sign-up', { body: { email, password, timezone: 'UTC' } });
  await as(first.accessToken)('POST /auth/sign-out');
  const { refreshToken } = await visitor('POST /auth/sign-in', { body: { email, password } });
  const second = await visitor('POST /auth/refresh', { body: { refreshToken } });
  await as(second.accessToken)('POST /me/password', { body: { password, newPassword: password } });
  const code = await store.write((ctx) => issueResetCode(ctx, email));
  const third = await visitor('POST /auth/reset', { body: { email, code, newPassword: password } });
  await as(third.accessToken)('DELETE /me', { body: { password } });

  await call('GET /me');
  await call('PATCH /me', { body: { displayName: randomUUID().slice(0, 18) } });
  const { avatarUrl } = await call('PUT /me/avatar', { body: await photo });
  await visitor('GET /pictures/:id', { params: { id: avatarUrl!.split('/').at(-1)! } });
  await call('POST /billing/entitlements', { body: { ...fresh(), offerId: 'pro' } });
  await call('GET /billing/subscriptions');
  await call('DELETE /billing/subscriptions/:id', { params: { id: 'pro' } });
  await call('POST /coach', { body: { message: 'How do I keep my streak?' } });
  await call('GET /coach');
  await call('GET /coach/quota');
}

async function choosing({ as, now, member, creator, operator, communityId }: TourParts) {
  const [call, owner] = [as(member), as(creator)];
  const club = await owner('POST /communities', {
    body: { ...fresh(), name: 'Tour', description: '', priceTier: 'free' },
  });
  const params = { id: club.id };
  const terms = {
    title: 'Pages',
    kind: 'reading',
    unit: 'pages',
    xpReward: 5,
    coinReward: 1,
    startDate: '2020-01-01',
  } as const;
  const easy = await owner('POST /communities/:id/challenges', {
    params,
    body: { ...fresh(), ...terms, goal: 5 },
  });
  const hard = await owner('POST /communities/:id/challenges', {
    params,
    body: { ...fresh(), ...terms, goal: 9 },
  });
  await owner('PATCH /communities/:id', { params, body: { description: 'A little every day.' } });
  await owner('PUT /communities/:id/cover', { params, body: await photo });
  await owner('GET /me/own-communities');
  const session = await owner('POST /communities/:id/sessions', {
    params,
    body: { ...fresh(), title: 'Lunch', kind: 'qa', startsAt: shiftInstant(now, HOUR_MS) },
  });

  await call('GET /communities', { query: { q: 'morning' } });
  await call('GET /communities/:id', { params });
  await call('PUT /communities/:id/membership', { params });
  await call('GET /me/communities');
  await call('GET /communities/:id/sessions', { params });
  await call('GET /sessions/:id', { params: session });
  await call('GET /challenges', { query: { q: 'pages' } });
  await call('GET /challenges/suggested');
  await call('GET /challenges/:id', { params: easy });
  const pick = { challengeId: easy.id };
  await call('PUT /me/challenges/:challengeId', { params: pick });
  await call('PATCH /me/challenges/:challengeId', { params: pick, body: { weekdays: [1, 3] } });
  await call('PUT /me/challenge-order', { body: { challengeIds: [easy.id] } });
  const log = await call('POST /progress', {
    body: { ...fresh(), kind: 'reading', value: 5, source: 'manual' },
  });
  await call('GET /today');
  await call('GET /me/habits');
  await call('GET /me/challenges/review');
  await call('GET /me/challenges/:challengeId/history', { params: pick });
  await call('GET /leaderboard', { query: { communityId, period: 'all' } });
  await call('DELETE /progress/:clientId', { params: { clientId: log.clientId } });
  await call('POST /me/challenges/:challengeId/swap', { params: pick, body: { to: hard.id } });
  await call('DELETE /me/challenges/:challengeId', { params: { challengeId: hard.id } });
  await call('PUT /challenges/:id/dismissal', { params: hard });
  await call('DELETE /challenges/:id/dismissal', { params: hard });

  await owner('GET /communities/:id/figures', { params });
  await owner('PATCH /challenges/:id', { params: hard, body: { goal: 12 } });
  await owner('DELETE /challenges/:id', { params: hard });
  await owner('DELETE /sessions/:id', { params: session });
  await call('DELETE /communities/:id/membership', { params });
  await as(operator)('PATCH /admin/communities/:id', { params, body: { hidden: true } });
}

function randomBarcode() {
  const digits = Array.from({ length: 12 }, (_, place) => (place === 0 ? 4 : Math.floor(Math.random() * 10)));
  const sum = digits.reduce((total, digit, place) => total + digit * (place % 2 ? 3 : 1), 0);
  return [...digits, (10 - (sum % 10)) % 10].join('');
}

async function tracking({ as, now, member }: TourParts) {
  const call = as(member);
  const startedAt = shiftInstant(now, -HOUR_MS);
  const route = Array.from({ length: 600 }, (_, step): [number, number, number] => [
    48 + step / 20_000,
    2,
    Date.parse(startedAt) + step * 2000,
  ]);
  await call('POST /activities', { body: { ...fresh(), type: 'run', startedAt, endedAt: now, route } });
  const values = {
    meal: 'lunch',
    name: 'Soup',
    grams: 300,
    kcal: 150,
    proteinG: 6,
    carbsG: 20,
    fatG: 4,
  } as const;
  const { clientId } = await call('POST /food', { body: { ...fresh(), ...values } });
  await call('PUT /food/:clientId', { params: { clientId }, body: { ...values, grams: 250 } });
  await call('DELETE /food/:clientId', { params: { clientId } });
  await call('POST /food/estimate', { body: await photo });
  const code = randomBarcode();
  await call('POST /products', {
    body: { code, name: 'Oats', kcalPer100g: 370, proteinPer100g: 13, carbsPer100g: 60, fatPer100g: 7 },
  });
  await call('GET /products/:code', { params: { code } });
}

async function rewards({ as, now, member, operator }: TourParts) {
  const [call, staff] = [as(member), as(operator)];
  const card = await staff('POST /admin/rewards', {
    body: { ...fresh(), title: 'Card', kind: 'gift_card', delivery: 'pool', coinCost: 10 },
  });
  const params = { id: card.id };
  await staff('POST /admin/rewards/:id/codes', {
    params,
    body: Buffer.from([1, 2, 3].map(() => `TEST-${randomUUID()}`).join('\n')),
  });
  await staff('PUT /admin/rewards/:id/picture', { params, body: await photo });
  await staff('GET /admin/rewards');
  await staff('GET /admin/rewards/:id', { params });
  await call('GET /rewards');
  await call('GET /me/standing');

  const redeem = () => call('POST /redemptions', { body: { ...fresh(), rewardId: card.id, coinCost: 10 } });
  await call('POST /redemptions/:id/cancel', { params: await redeem() });
  await staff('POST /admin/redemptions/:id/reject', { params: await redeem(), body: { reason: 'Not now' } });
  await staff('POST /admin/redemptions/bulk', {
    body: { action: 'reject', ids: [(await redeem()).id], reason: 'Not now' },
  });
  const request = await redeem();
  await staff('GET /admin/redemptions');
  await staff('POST /admin/redemptions/:id/fulfil', { params: request });
  await call('GET /redemptions');
  await call('POST /redemptions/seen', { body: { through: now } });
  await call('POST /redemptions/:id/reveal', { params: request });
  await call('PUT /redemptions/:id/used', { params: request, body: { used: true } });
  await call('POST /redemptions/:id/report', { params: request, body: { problem: 'Refused at the till' } });
  await staff('POST /admin/redemptions/:id/answer', { params: request, body: { answer: 'Sorry' } });
  await staff('POST /admin/redemptions/:id/replace', { params: request, body: { codesSent: 1 } });
  await call('GET /me/ledger');
  await call('GET /me/ledger/months');

  const batch = (await staff('GET /admin/rewards/:id/batches', { params })).items[0]!;
  await staff('POST /admin/batches/:id/confirm', { params: batch });
  await staff('POST /admin/batches/:id/void', { params: batch });
  await staff('PATCH /admin/rewards/:id', { params, body: { archived: true } });
  await staff('GET /admin/figures');
  await staff('GET /admin/trail');
  await staff('GET /admin/members', { query: { q: 'm0' } });
  await staff('GET /admin/redemptions/export');
  await staff('PUT /admin/pause', { body: { paused: false } });
  await staff('PUT /admin/members/:id/pause', { params: { id: request.userId }, body: { paused: false } });
}

async function reports({ as, member, operator }: TourParts) {
  const [call, staff] = [as(member), as(operator)];
  const report = () =>
    call('POST /bug-reports', {
      body: { ...fresh(), text: 'The bar stays empty after a log.', device: 'web' },
    });
  const params = await report();
  await call('PUT /bug-reports/:id/screenshot', { params, body: await photo });
  await staff('GET /admin/bug-reports');
  await staff('GET /admin/bug-reports/:id/screenshot', { params });
  await staff('POST /admin/bug-reports/:id/confirm', { params });
  await staff('POST /admin/bug-reports/:id/dismiss', { params: await report() });
}

/** A request that succeeds to every route. The bad-input test spoils each one, and the benchmark times them. */
export async function tour(parts: TourParts) {
  for (const leg of [accounts, choosing, tracking, rewards, reports]) await leg(parts);
}
