import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

const CLI = ['--import', 'tsx', 'backend/src/cli/main.ts'];

const run = (env: object, ...args: string[]) =>
  spawnSync(process.execPath, [...CLI, ...args], { env: { ...process.env, ...env }, encoding: 'utf8' });

async function start(command: string) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'fitness-'));
  const server = spawn(process.execPath, [...CLI, command], { env: { ...process.env, DATA_DIR, PORT: '0' } });
  onTestFinished(() => {
    server.kill('SIGKILL');
    rmSync(DATA_DIR, { recursive: true, force: true });
  });
  let output = '';
  server.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 40_000 }).toContain('/app/\n');
  const origin = /(http:\S+)\/app\//.exec(output)?.[1];
  const request = async (path: string, token = '', body?: object) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    return (
      await fetch(`${origin}${path}`, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })
    ).json();
  };
  return { DATA_DIR, server, output, request };
}

test('serve starts empty, takes an operator while it runs, answers 503 when locked, and stops cleanly', async () => {
  const { DATA_DIR, server, request } = await start('serve');
  const { accessToken } = await request('/auth/sign-up', '', {
    email: 'a@example.com',
    password: 'long enough',
    timezone: 'UTC',
  });
  expect(await request('/communities', accessToken)).toMatchObject({ items: [] });
  expect(run({ DATA_DIR }, 'admin', 'grant', 'a@example.com').status).toBe(0);
  expect(await request('/me', accessToken)).toMatchObject({ role: 'admin' });

  const sqlite = new Database(join(DATA_DIR, 'app.sqlite'));
  sqlite.exec('begin immediate; update users set xp = 5');
  expect(
    await request('/progress', accessToken, { clientId: 'a', kind: 'reading', value: 1, source: 'manual' }),
  ).toMatchObject({ status: 503 });
  sqlite.exec('commit').close();
  expect(run({ DATA_DIR }, 'audit')).toMatchObject({ status: 1, stdout: expect.stringContaining('FAIL') });

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('demo prints a sign-in that has history and coins, and its data passes the audit', async () => {
  const { DATA_DIR, output, request } = await start('demo');
  const [, email, password] = /(member@\S+) +(\S+)/.exec(output) ?? [];
  const { accessToken } = await request('/auth/sign-in', '', { email, password });
  expect((await request('/me', accessToken)).coins).toBeGreaterThan(250);
  expect((await request('/communities', accessToken)).items).toHaveLength(6);
  expect(run({ DATA_DIR: join(DATA_DIR, 'demo-data') }, 'audit').status).toBe(0);
});

test('a bad setting is named', () => {
  expect(run({ DAILY_COIN_CAP: 'lots' }, 'serve', '--memory')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DAILY_COIN_CAP'),
  });
});
