import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import Database from 'better-sqlite3';

import { readOnly } from './admission.ts';
import { StartupError } from '../core/errors.ts';

const SIDE_FILES = ['-wal', '-shm'];

export function removeDatabase(path: string): void {
  for (const suffix of ['', ...SIDE_FILES]) rmSync(path + suffix, { force: true });
}

/** Copies one moment of a database, without holding up its writers. `to` appears only once it is whole. */
export function copyDatabase(from: string, to: string): void {
  const draft = `${to}.${process.pid}.partial`;
  try {
    writeFileSync(draft, '', { mode: 0o600 });
    readOnly(from, (sqlite) => {
      sqlite.pragma('synchronous = FULL');
      sqlite.prepare('vacuum into ?').run(draft);
    });
    renameSync(draft, to);
  } finally {
    rmSync(draft, { force: true });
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
