import { join } from 'node:path';

import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { scratchFolder } from './support/folders.ts';
import { testWorld } from './support/testWorld.ts';
import { createReadQueue, createWriteQueue } from '../src/db/queues.ts';
import { DATABASE_FILE } from '../src/services/runtime.ts';

test('a failing command is undone, and the others in its batch are kept', async () => {
  const sqlite = new Database(':memory:').exec('create table notes (text)');
  onTestFinished(() => void sqlite.close());
  const enqueue = createWriteQueue(sqlite);
  const results = await Promise.allSettled(
    ['first', 'bad', 'last'].map((text) =>
      enqueue(() => {
        sqlite.prepare('insert into notes values (?)').run(text);
        if (text === 'bad') throw new Error('refused');
      }),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(sqlite.prepare('select text from notes').pluck().all()).toEqual(['first', 'last']);
});

test('a failing query leaves the others in its batch alone, and a closed database gives 503', async () => {
  const sqlite = new Database(':memory:');
  const enqueue = createReadQueue(sqlite);
  const select = (value: string) => enqueue(() => sqlite.prepare(`select ${value}`).pluck().get());
  expect(await Promise.allSettled(['1', 'nothing', '3'].map(select))).toMatchObject([
    { value: 1 },
    { status: 'rejected' },
    { value: 3 },
  ]);

  const late = select('1');
  sqlite.close();
  await expect(late).rejects.toMatchObject({ status: 503 });
});

test('a locked database gives 503, and the retry is saved once', async () => {
  const directory = scratchFolder();
  const world = await testWorld({ env: { DATA_DIR: directory }, logger: false });
  const member = await world.member();
  await member.take(await world.challenge());
  const body = { clientId: 'log', kind: 'reading', value: 5, source: 'manual' } as const;

  const rival = new Database(join(directory, DATABASE_FILE)).exec('begin immediate');
  const refusal = await member.attempt('POST /progress', { body });
  rival.close();
  expect(refusal.status).toBe(503);
  expect(refusal.headers).toHaveProperty('retry-after');
  await member.call('POST /progress', { body });
  expect((await member.today()).challenges).toMatchObject([{ value: 5 }]);
});

test('a full disk gives 503 and saves no part of the write; with room again, the retry is saved once', async () => {
  const world = await testWorld({ env: { DATA_DIR: scratchFolder() }, logger: false });
  const member = await world.member();
  await member.take(await world.challenge({ goal: 1000 }));
  const sqlite = world.runtime.read(({ db }) => db.$client);
  const send = (count: number) =>
    member.attempt('POST /progress', {
      body: { clientId: `log ${count}`, kind: 'reading', value: 1, source: 'manual' },
    });

  // SQLite reports this limit just as it does a full disk.
  sqlite.pragma('max_page_count = 1');
  let saved = 0;
  while ((await send(saved)).status === 200) saved++;
  expect(await send(saved)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect([(await member.today()).challenges[0]?.value, world.auditFailures()]).toEqual([saved, []]);

  sqlite.pragma('max_page_count = 1000000');
  expect([(await send(saved)).status, (await send(saved)).status]).toEqual([200, 200]);
  expect((await member.today()).challenges).toMatchObject([{ value: saved + 1 }]);
});
