import { fileURLToPath } from 'node:url';

import Database from 'better-sqlite3';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { StartupError } from '../core/errors.ts';
import type { Vault } from '../core/vault.ts';

export const MIGRATIONS = { migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)) };

// A database that has no key check yet may still hold codes.
const SEALED_TABLES = ['key_check', 'gift_codes'];

/** Reads a database file without changing it. */
export function readOnly<Result>(path: string, read: (sqlite: Database.Database) => Result): Result {
  let sqlite: Database.Database | undefined;
  try {
    sqlite = new Database(path, { readonly: true });
    return read(sqlite);
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    throw new StartupError(`${path}: ${error.message}`);
  } finally {
    sqlite?.close();
  }
}

function hasTable(sqlite: Database.Database, name: string): boolean {
  return sqlite.prepare('select 1 from sqlite_schema where name = ?').get(name) !== undefined;
}

/** When its newest migration was written, or undefined if it has had none. */
export function formatOf(sqlite: Database.Database): number | undefined {
  if (!hasTable(sqlite, '__drizzle_migrations')) return undefined;
  return (
    sqlite.prepare<[], number | null>('select max(created_at) from __drizzle_migrations').pluck().get() ??
    undefined
  );
}

/** An emptied file is a valid database to SQLite, and would pass for a new installation. Returns its format. */
export function requireData(path: string): number {
  const format = readOnly(path, formatOf);
  if (!format)
    throw new StartupError(`${path} holds no data. Restore a backup, or delete it to start afresh.`);
  return format;
}

function opensWith(sqlite: Database.Database, vault: Vault): boolean {
  const samples = SEALED_TABLES.filter((table) => hasTable(sqlite, table)).flatMap((table) =>
    sqlite.prepare<[], Buffer>(`select sealed from ${table} limit 1`).pluck().all(),
  );
  try {
    samples.forEach((sealed) => vault.open(sealed));
    return true;
  } catch {
    return false;
  }
}

/** Refuses a database that this release or this key would damage, before anything is written to it. */
export function admit(path: string, vault: Vault): void {
  const newestKnown = readMigrationFiles(MIGRATIONS).at(-1)?.folderMillis ?? 0;
  if (requireData(path) > newestKnown)
    throw new StartupError(`${path} comes from a newer release, and was left untouched. Run that release.`);
  if (!readOnly(path, (sqlite) => opensWith(sqlite, vault)))
    throw new StartupError(`${path} was made with another key. Put its own secret.key in the data folder.`);
}
