import { randomBytes } from 'node:crypto';
import { accessSync, constants, existsSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { Context, Store } from './context.ts';
import { systemClock, type Clock } from '../core/clock.ts';
import { StartupError } from '../core/errors.ts';
import { loadKey } from '../core/keyFile.ts';
import type { Settings } from '../core/settings.ts';
import { createVault, KEY_BYTES } from '../core/vault.ts';
import { openDatabase } from '../db/connection.ts';
import { createReadQueue, createWriteQueue } from '../db/queues.ts';

export const DATABASE_FILE = 'app.sqlite';
export const KEY_FILE = 'secret.key';

/** An open database with all that its services need. */
export interface Runtime extends Store {
  settings: Settings;
  close(): Promise<void>;
}

export interface RuntimeOptions {
  /** `existing` refuses to make a database where there is none. */
  storage: 'memory' | 'disk' | 'existing';
  clock?: Clock;
  lockWaitMs?: number;
}

export function existingDatabase(directory: string): string {
  const path = join(directory, DATABASE_FILE);
  // Unlike existsSync, this reports a folder that can't be entered.
  if (!statSync(path, { throwIfNoEntry: false }))
    throw new StartupError(`There is no database at ${path}. Set DATA_DIR to the server's folder.`);
  return path;
}

/** SQLite would open a file that it can't write, and fail only at the first write. */
function prepareFolder(directory: string, database: string): void {
  try {
    mkdirSync(directory, { recursive: true, mode: 0o700 });
    for (const path of [directory, database].filter(existsSync))
      accessSync(path, constants.R_OK | constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `DATA_DIR must be a folder whose files this user can write (${(error as Error).message}).`,
    );
  }
}

function locateData(directory: string, storage: RuntimeOptions['storage']): { path: string; key: Buffer } {
  if (storage === 'memory') return { path: ':memory:', key: randomBytes(KEY_BYTES) };
  const path = storage === 'existing' ? existingDatabase(directory) : join(directory, DATABASE_FILE);
  prepareFolder(directory, path);
  return { path, key: loadKey(join(directory, KEY_FILE), { mayCreate: !existsSync(path) }) };
}

export function openRuntime(
  settings: Settings,
  { storage, clock = systemClock, lockWaitMs }: RuntimeOptions,
): Runtime {
  const { path, key } = locateData(settings.DATA_DIR, storage);
  const vault = createVault(key);
  const db = openDatabase(path, vault, lockWaitMs);
  const enqueueRead = createReadQueue(db.$client);
  const enqueueWrite = createWriteQueue(db.$client);
  const context = (): Context => ({ db, now: clock(), settings, vault });
  // One snapshot for all of a read's queries, which also takes SQLite's lock only once.
  const inSnapshot = db.$client.transaction((query: (ctx: Context) => unknown) => query(context()));

  return {
    settings,
    read: (query) => inSnapshot(query) as ReturnType<typeof query>,
    readSoon: (query) => enqueueRead(() => query(context())),
    write: (command) => enqueueWrite(() => command(context())),
    // An empty command lets the ones before it finish.
    close: () => Promise.allSettled([enqueueWrite(() => undefined)]).then(() => void db.$client.close()),
  };
}
