import { randomUUID } from 'node:crypto';

import { DAY_MS, shiftInstant } from '@fitness/domain/rules/days';
import { KIND_RULES, type Kind } from '@fitness/domain/rules/kinds';
import type { Sent } from '@fitness/domain/schemas/api';
import type { Reward } from '@fitness/domain/schemas/rewards';

import { Member, Visitor } from './caller.ts';
import { TestClock } from './clock.ts';
import { buildApp, type AppOptions } from '../../src/api/app.ts';
import { hashPassword } from '../../src/core/passwords.ts';
import { readSettings } from '../../src/core/settings.ts';
import { grantOperator } from '../../src/services/accounts/operators.ts';
import { createAccount } from '../../src/services/accounts/signIn.ts';
import { issueTokens } from '../../src/services/accounts/tokens.ts';
import { audit } from '../../src/services/audit/audit.ts';
import { moveCoins } from '../../src/services/coins/ledger.ts';
import { loadReward } from '../../src/services/rewards/catalog.ts';
import { openRuntime } from '../../src/services/runtime.ts';

export const PASSWORD = 'correct horse battery';
const passwordHash = hashPassword(PASSWORD);

export interface WorldOptions extends AppOptions {
  start?: string;
  timezone?: string;
  /** With `DATA_DIR`, the database is a file there. */
  env?: Record<string, string>;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** The real backend on real SQLite, with a clock that the test moves. It starts on a Wednesday at noon. */
export async function createWorld({
  start = '2027-03-10T12:00:00.000Z',
  timezone = 'UTC',
  env = {},
  ...appOptions
}: WorldOptions = {}) {
  const clock = new TestClock();
  clock.set(start);
  const runtime = openRuntime(readSettings({ RATE_LIMIT_SCALE: '1000', ...env }), {
    storage: env.DATA_DIR ? 'disk' : 'memory',
    clock: clock.now,
  });
  const app = await buildApp(runtime, { logger: { level: 'error' }, ...appOptions });
  let people = 0;
  let firstCreator: Promise<Member> | undefined;
  let firstOperator: Promise<Member> | undefined;
  let firstCommunity: Promise<{ id: string }> | undefined;

  async function member({
    coins = 0,
    timezone: zone = timezone,
    ...profile
  }: { coins?: number } & NonNullable<Sent<'PATCH /me'>['body']> = {}) {
    const name = `person${++people}`;
    const email = `${name}@example.com`;
    const account = { email, passwordHash: await passwordHash, timezone: zone };
    const id = await runtime.write((ctx) => createAccount(ctx, account));
    let token = { text: '', issuedAt: 0 };
    const accessToken = () => {
      const now = Date.parse(clock.now());
      // Stays signed in however far the clock has moved.
      if (Math.abs(now - token.issuedAt) > 600_000)
        token = { text: runtime.read((ctx) => issueTokens(ctx, id)).accessToken, issuedAt: now };
      return token.text;
    };
    const person = new Member(app, accessToken, id, email);
    await person.call('PATCH /me', { body: { displayName: name, onboarded: true, ...profile } });
    if (coins > 0) await giveCoins(person, coins);
    return person;
  }

  async function signIn(email: string) {
    const { accessToken, userId } = await new Visitor(app).call('POST /auth/sign-in', {
      body: { email, password: PASSWORD },
    });
    return new Member(app, () => accessToken, userId, email);
  }

  function giveCoins({ id }: Member, coins: number) {
    return runtime.write((ctx) =>
      moveCoins(ctx, {
        userId: id,
        delta: coins,
        reason: 'bug_report',
        refId: randomUUID(),
        title: 'Test coins',
      }),
    );
  }

  async function newOperator() {
    const person = await member();
    await runtime.write((ctx) => grantOperator(ctx, person.email));
    return person;
  }

  const creator = () => (firstCreator ??= member({ creatorMode: true }));
  const operator = () => (firstOperator ??= newOperator());

  async function community(fields: Partial<Sent<'POST /communities'>['body']> = {}) {
    const body = {
      clientId: randomUUID(),
      name: 'Page Turners',
      description: 'A little every day.',
      priceTier: 'free' as const,
      ...fields,
    };
    return (await creator()).call('POST /communities', { body });
  }

  /** By default 20 pages for 20 XP and 10 coins, in one shared free community. */
  async function challenge({
    communityId,
    kind = 'reading',
    ...fields
  }: Partial<Sent<'POST /communities/:id/challenges'>['body']> & { communityId?: string } = {}) {
    const id = communityId ?? (await (firstCommunity ??= community())).id;
    const unit = KIND_RULES[kind].units[0] ?? 'times';
    const body = {
      clientId: randomUUID(),
      title: 'Twenty pages',
      kind,
      goal: 20,
      unit,
      xpReward: 20,
      coinReward: 10,
      startDate: '2020-01-01',
      ...fields,
    };
    return (await creator()).call('POST /communities/:id/challenges', { params: { id }, body });
  }

  async function reward(fields: Partial<Sent<'POST /admin/rewards'>['body']> = {}) {
    const body = {
      clientId: randomUUID(),
      title: 'Coffee card',
      kind: 'gift_card' as const,
      coinCost: 100,
      delivery: 'manual' as const,
      stock: 10,
      ...fields,
    };
    return (await operator()).call('POST /admin/rewards', { body });
  }

  /** Logs one value for each of the days before today, oldest first. 0 skips a day. */
  async function history(person: Member, kind: Kind, values: number[]) {
    for (const [index, value] of values.entries()) {
      const occurredAt = shiftInstant(clock.now(), (index - values.length) * DAY_MS);
      if (value > 0) await person.log(kind, value, { occurredAt });
    }
  }

  /** A $5 card whose pool holds the codes of `file`. */
  async function pool(file?: string, fields: Partial<Sent<'POST /admin/rewards'>['body']> = {}) {
    const card = await reward({ delivery: 'pool', stock: 0, faceCents: 500, currency: 'USD', ...fields });
    if (file) await (await operator()).importCodes(card, file);
    return card;
  }

  return {
    app,
    runtime,
    history,
    pool,
    stockOf: ({ id }: Reward) => runtime.read((ctx) => loadReward(ctx, id).stock),
    clock,
    timezone,
    visitor: new Visitor(app),
    member,
    signIn,
    creator,
    operator,
    newOperator,
    giveCoins,
    community,
    challenge,
    reward,
    auditFailures: () => runtime.read(audit).filter(({ offenders }) => offenders.length > 0),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await runtime.close();
    },
  };
}
