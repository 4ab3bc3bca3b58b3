import { once } from 'node:events';
import {
  copyFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import Database from 'better-sqlite3';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { scratchFolder } from './support/folders.ts';
import { runCommand, startServer } from './support/process.ts';
import { testWorld } from './support/testWorld.ts';
import { createWorld } from './support/world.ts';
import { readSettings } from '../src/core/settings.ts';
import { backUp, restore } from '../src/services/backups.ts';
import { openRuntime } from '../src/services/runtime.ts';

async function newData() {
  const settings = readSettings({ DATA_DIR: scratchFolder() });
  const open = () => openRuntime(settings, { storage: 'disk' }).close();
  await open();
  const [database, key, backup] = ['app.sqlite', 'secret.key', 'backup'].map((name) =>
    join(settings.DATA_DIR, name),
  ) as [string, string, string];
  return { settings, open, database, key, backup };
}

test('a restore brings back records and uploads, and never hands out a code that was sent after the backup', async () => {
  const [first, DATA_DIR, file] = [scratchFolder(), scratchFolder(), join(scratchFolder(), 'backup')];
  const before = await createWorld({ env: { DATA_DIR: first } });
  const [early, late] = [await before.member({ coins: 300 }), await before.member({ coins: 300 })];
  const [used, untouched] = [await before.pool('TEST-A1\nTEST-A2'), await before.pool('TEST-B1')];
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { avatarUrl } = await early.call('PUT /me/avatar', { body: photo });
  const waiting = await early.redeem(used);

  expect(runCommand({ DATA_DIR: first }, 'backup', file).status).toBe(0);
  expect(statSync(file).mode & 0o077).toBe(0);
  await (await before.operator()).fulfil(waiting);
  await (await before.operator()).fulfil(await late.redeem(used));
  const { email } = await before.operator();
  await before.close();

  copyFileSync(join(first, 'secret.key'), join(DATA_DIR, 'secret.key'));
  expect(runCommand({ DATA_DIR }, 'restore', file)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('paused'),
  });
  const world = await testWorld({ env: { DATA_DIR } });
  const [member, operator] = [await world.signIn(early.email), await world.signIn(email)];
  expect(await member.me()).toMatchObject({ coins: 200, avatarUrl });
  expect((await world.app.inject(avatarUrl!)).statusCode).toBe(200);

  await operator.call('PUT /admin/pause', { body: { paused: false } });
  await expect(member.redeem(untouched)).rejects.toThrow('paused');
  await expect(operator.fulfil(waiting)).rejects.toThrow('codes_on_hold');
  expect((await operator.call('GET /admin/figures')).onHold).toHaveLength(2);

  const batchOf = async (params: { id: string }) =>
    (await operator.call('GET /admin/rewards/:id/batches', { params })).items[0]!;
  await operator.call('POST /admin/batches/:id/confirm', { params: await batchOf(untouched) });
  await expect(member.redeem(untouched)).rejects.toThrow('paused');
  await operator.call('POST /admin/batches/:id/void', { params: await batchOf(used) });
  await expect(
    operator.call('POST /admin/batches/:id/confirm', { params: await batchOf(used) }),
  ).rejects.toThrow('batch_closed');

  expect(await operator.importCodes(used, 'TEST-A1', { reuseVoided: true })).toMatchObject({
    imported: 0,
    duplicates: 1,
  });
  await expect(operator.fulfil(waiting)).rejects.toThrow('no_code');
  expect(await member.reveal(await operator.fulfil(await member.redeem(untouched)))).toMatchObject({
    code: 'TEST-B1',
  });
});

test('a request that was sent after the backup gets neither a refund nor a second card unchecked', async () => {
  const { settings, backup } = await newData();
  const env = { DATA_DIR: settings.DATA_DIR };
  const before = await createWorld({ env });
  const [buyer, staff] = [await before.member({ coins: 300 }), await before.operator()];
  const pool = await before.pool('TEST-A1');
  const requests = [await buyer.redeem(pool), await buyer.redeem(await before.reward())];
  await backUp(settings, backup);
  await before.close();
  expect(await restore(settings, backup)).toMatchObject({ flaggedRequests: 2 });

  const world = await testWorld({ env });
  const [member, operator] = [await world.signIn(buyer.email), await world.signIn(staff.email)];
  const [batch] = (await operator.call('GET /admin/rewards/:id/batches', { params: pool })).items;
  await operator.call('POST /admin/batches/:id/void', { params: batch! });
  await operator.importCodes(pool, 'TEST-NEW');
  const flagged = { flags: expect.arrayContaining(['restored']) };
  expect((await operator.call('GET /admin/redemptions')).items).toMatchObject([flagged, flagged]);

  for (const request of requests) {
    await expect(member.call('POST /redemptions/:id/cancel', { params: request })).rejects.toThrow(
      'needs_checking',
    );
    const bulk = await operator.call('POST /admin/redemptions/bulk', {
      body: { action: 'fulfil', ids: [request.id] },
    });
    expect(bulk.results[0]!.refusal).toContain('must check');
    expect(await operator.fulfil(request, { note: 'Sent earlier' })).toMatchObject({
      status: 'fulfilled',
      codesSent: 0,
    });
  }
  expect(await member.reveal(await operator.fulfil(await member.redeem(pool)))).toMatchObject({
    code: 'TEST-NEW',
  });
});

test('a restore waits for the server to stop, and keeps the database that it replaces, a damaged one too', async () => {
  const { settings, open, database, backup } = await newData();
  await backUp(settings, backup);
  const { server } = await startServer(settings.DATA_DIR);
  await expect(restore(settings, backup)).rejects.toThrow('in use');
  server.kill('SIGKILL');
  await once(server, 'exit');

  expect(existsSync((await restore(settings, backup)).keptAs!)).toBe(true);
  writeFileSync(database, 'damaged'.repeat(1000));
  expect(open).toThrow('not a database');
  expect(readFileSync((await restore(settings, backup)).keptAs!, 'utf8')).toContain('damaged');
  await open();
});

test('a backup overwrites nothing, and a file that is no whole backup changes nothing', async () => {
  const { settings, database, key, backup } = await newData();
  await expect(backUp(settings, key)).rejects.toThrow('already exists');
  await backUp(settings, backup);
  const [stored, whole] = [readFileSync(database), readFileSync(backup)];

  for (const bytes of [
    Buffer.from(''),
    Buffer.from('code,pin\n'.repeat(100)),
    whole.subarray(0, whole.length / 2),
    Buffer.from(whole).fill(7, whole.length / 2, whole.length / 2 + 20_000),
  ]) {
    writeFileSync(backup, bytes);
    await expect(restore(settings, backup)).rejects.toThrow(/not a backup|not a database|malformed|damaged/);
  }
  expect(readFileSync(database).equals(stored)).toBe(true);
  expect(readdirSync(settings.DATA_DIR).join()).not.toMatch(/replaced|restoring|partial/);
});

test('a row that no longer matches its index is damage', async () => {
  const { settings, database, backup } = await newData();
  new Database(database)
    .exec("create table names (name unique); insert into names values ('needle')")
    .close();
  await backUp(settings, backup);
  const bytes = readFileSync(backup);
  bytes.write('N', bytes.indexOf('needle'));
  writeFileSync(backup, bytes);
  await expect(restore(settings, backup)).rejects.toThrow('damaged');
});

test('an emptied database is neither served nor backed up, and a wrong path is named', async () => {
  const { settings, open, database, backup } = await newData();
  await expect(backUp(settings, join(backup, 'file'))).rejects.toThrow('no folder');
  await expect(restore(settings, settings.DATA_DIR)).rejects.toThrow('not a backup');
  expect(() => openRuntime({ ...settings, DATA_DIR: database }, { storage: 'disk' })).toThrow('DATA_DIR');

  writeFileSync(database, '');
  expect(open).toThrow('holds no data');
  await expect(backUp(settings, backup)).rejects.toThrow('holds no data');
});

test('a backup is one moment, however often the server commits meanwhile', async () => {
  const { settings, database, backup } = await newData();
  const server = new Database(database).exec('create table filler as select zeroblob(8000000) as bytes');
  let isDone = false;
  const copied = backUp(settings, backup).finally(() => (isDone = true));
  for (; !isDone; await setImmediate()) server.exec('insert into filler values (1)');
  await copied;

  const copy = new Database(backup);
  const rowsIn = (sqlite: Database.Database) => sqlite.prepare('select count(*) from filler').pluck().get();
  expect(rowsIn(server)).toBeGreaterThan(4);
  expect(rowsIn(copy)).toBe(1);
  for (const sqlite of [server, copy]) sqlite.close();
});

test('a wrong or missing key stops the server and a restore, and is named', async () => {
  const { settings, open, key, backup } = await newData();
  await backUp(settings, backup);

  writeFileSync(key, 'ab'.repeat(32));
  expect(runCommand({ DATA_DIR: settings.DATA_DIR }, 'serve')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('another key'),
  });
  await expect(restore(settings, backup)).rejects.toThrow('another key');
  rmSync(key);
  expect(open).toThrow('is missing');
  await expect(restore(settings, backup)).rejects.toThrow('is missing');
});

test('a database from a newer release is refused, untouched', async () => {
  const { open, database } = await newData();
  new Database(database)
    .exec("insert into __drizzle_migrations (hash, created_at) values ('next', 9e12)")
    .close();
  const stored = readFileSync(database);

  expect(open).toThrow('newer release');
  expect(readFileSync(database).equals(stored)).toBe(true);
});
