import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { scratchFolder } from './support/folders.ts';
import { startServer } from './support/process.ts';
import { testWorld } from './support/testWorld.ts';
import { createWorld } from './support/world.ts';

const KILLS = Number(process.env.KILLS ?? 3);
const MEMBERS_A_ROUND = 6;
const BATCH = 1200;

test(`every acknowledged write outlives ${KILLS} kills under load`, { timeout: KILLS * 40_000 }, async () => {
  const DATA_DIR = scratchFolder();
  const options = { env: { DATA_DIR }, start: new Date().toISOString() };
  const setUp = await createWorld(options);
  const challenge = await setUp.challenge({ goal: 3 });
  const codes = (count: number) => Array.from({ length: count }, () => `TEST-${randomUUID()}`).join('\n');
  const card = await setUp.pool(codes(BATCH), { coinCost: 10 });
  const operator = (await setUp.operator()).accessToken();
  const tokens: (string | undefined)[] = [];
  while (tokens.length < KILLS * MEMBERS_A_ROUND) {
    const member = await setUp.member({ coins: 100 });
    await member.take(challenge);
    tokens.push(member.accessToken());
  }
  await setUp.close();

  /** Each is a table, and a condition that one of its rows must meet. */
  const acknowledged: string[] = [];
  for (let round = 0; round < KILLS; round++) {
    const { server, request } = await startServer(DATA_DIR);
    const before = acknowledged.length;

    async function useApp(token: string | undefined, turn: number) {
      const clientId = randomUUID();
      const log = await request('/progress', token, {
        clientId,
        kind: 'reading',
        value: 1,
        source: 'manual',
      });
      if (log.grants) acknowledged.push(`logs where client_id = '${clientId}'`);
      const { id } = await request('/redemptions', token, { clientId, rewardId: card.id, coinCost: 10 });
      if (!id) return;
      acknowledged.push(`redemptions where id = '${id}'`);
      const { status } = await (turn % 9 === 8
        ? request(`/admin/redemptions/${id}/fulfil`, operator, {})
        : request(`/redemptions/${id}/cancel`, token, {}));
      acknowledged.push(`redemptions where id = '${id}' and status = '${status}'`);
    }
    const load = Promise.allSettled([
      ...tokens.splice(0, MEMBERS_A_ROUND).map(async (token) => {
        for (let turn = 0; ; turn++) await useApp(token, turn);
      }),
      request(`/admin/rewards/${card.id}/codes`, operator, Buffer.from(codes(BATCH))),
    ]);

    await expect.poll(() => acknowledged.length, { timeout: 20_000 }).toBeGreaterThan(before);
    await sleep((round * 617) % 1500);
    server.kill('SIGKILL');
    await Promise.all([once(server, 'exit'), load]);
  }

  const sqlite = (await testWorld(options)).runtime.read(({ db }) => db.$client);
  sqlite.exec('create index by_client_id on logs (client_id)');
  expect(acknowledged.filter((row) => !sqlite.prepare(`select 1 from ${row}`).get())).toEqual([]);
  expect(sqlite.prepare('select distinct size from code_lots').pluck().all()).toEqual([BATCH]);
  expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
  console.log(`${acknowledged.length} acknowledged writes`);
});
