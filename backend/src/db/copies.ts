import { closeSync, existsSync, fdatasyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

import Database from 'better-sqlite3';

import { StartupError } from '../core/errors.ts';

const SIDE_FILES = ['-wal', '-shm'];
const PAGES_A_FLUSH = 500;

export function removeDatabase(path: string): void {
  for (const suffix of ['', ...SIDE_FILES]) rmSync(path + suffix, { force: true });
}

async function copyPages(from: string, to: string): Promise<void> {
  const file = openSync(to, 'w', 0o600);
  const source = new Database(from, { readonly: true });
  try {
    // Without a snapshot, each of the server's commits would start the copy afresh.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to, {
      // One flush of the whole file would keep the disk from the server's commits.
      progress() {
        fdatasyncSync(file);
        return PAGES_A_FLUSH;
      },
    });
  } finally {
    source.close();
    closeSync(file);
  }
}

/** Makes the copy a file that needs no log beside it. Returns whether it is sound. */
function finishCopy(path: string): boolean {
  const copy = new Database(path);
  try {
    copy.pragma('journal_mode = DELETE');
    return copy.pragma('integrity_check', { simple: true }) === 'ok';
  } finally {
    copy.close();
  }
}

/** Copies one moment of a database, without holding up its writers. `to` appears only once it is whole and checked. */
export async function copyDatabase(from: string, to: string): Promise<void> {
  const draft = `${resolve(to)}.${process.pid}.partial`;
  try {
    await copyPages(from, draft);
    if (!finishCopy(draft)) throw new StartupError(`${from} is damaged.`);
    renameSync(draft, to);
  } catch (error) {
    throw error instanceof Database.SqliteError
      ? new StartupError(`${from} was not copied: ${error.message}`)
      : error;
  } finally {
    removeDatabase(draft);
  }
}

/** Leaving WAL mode needs the only connection. A damaged file, which can't even say, is not in use. */
export function requireUnused(path: string): void {
  if (!existsSync(path)) return;
  const sqlite = new Database(path, { timeout: 0 });
  try {
    sqlite.pragma('journal_mode = DELETE');
  } catch (error) {
    if (error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY'))
      throw new StartupError(`${path} is in use. Stop the server, and any replication, first.`);
  } finally {
    sqlite.close();
  }
}

/** Takes the log along: beside another database it would corrupt that one. Returns whether there was a database. */
export function moveDatabase(from: string, to: string): boolean {
  const present = [...SIDE_FILES, ''].filter((suffix) => existsSync(from + suffix));
  for (const suffix of present) renameSync(from + suffix, to + suffix);
  return present.includes('');
}
