import { once } from 'node:events';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { expect, test } from 'vitest';

import { scratchFolder } from './support/folders.ts';
import { runCommand, startServer } from './support/process.ts';

test('serve starts empty, takes an operator while it runs, answers 503 when locked, and stops cleanly', async () => {
  const DATA_DIR = scratchFolder();
  const { server, request } = await startServer(DATA_DIR);
  const { accessToken } = await request('/auth/sign-up', '', {
    email: 'a@example.com',
    password: 'long enough',
    timezone: 'UTC',
  });
  expect(await request('/communities', accessToken)).toMatchObject({ items: [] });
  expect(runCommand({ DATA_DIR }, 'admin', 'grant', 'a@example.com').status).toBe(0);
  expect(await request('/me', accessToken)).toMatchObject({ role: 'admin' });

  const sqlite = new Database(join(DATA_DIR, 'app.sqlite'));
  sqlite.exec('begin immediate; update users set xp = 5');
  expect(
    await request('/progress', accessToken, { clientId: 'a', kind: 'reading', value: 1, source: 'manual' }),
  ).toMatchObject({ status: 503 });
  sqlite.exec('commit').close();
  expect(runCommand({ DATA_DIR }, 'audit')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('FAIL'),
  });

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('demo prints a sign-in that has history and coins, and its data passes the audit', async () => {
  const DATA_DIR = scratchFolder();
  const { output, request } = await startServer(DATA_DIR, 'demo');
  const [, email, password] = /(member@\S+) +(\S+)/.exec(output()) ?? [];
  const { accessToken } = await request('/auth/sign-in', '', { email, password });
  expect((await request('/me', accessToken)).coins).toBeGreaterThan(250);
  expect((await request('/communities', accessToken)).items).toHaveLength(6);
  expect(runCommand({ DATA_DIR: join(DATA_DIR, 'demo-data') }, 'audit').status).toBe(0);
});

test.each(['DAILY_COIN_CAP', 'TRUST_PROXY'])('a bad %s is named', (name) => {
  expect(runCommand({ [name]: 'lots' }, 'serve', '--memory')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(`^${name}: `),
  });
});
