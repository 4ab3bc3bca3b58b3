import { existsSync } from 'node:fs';

import { searchableText } from '@fitness/domain/rules/browsing';
import type { Kind } from '@fitness/domain/rules/kinds';
import { comparisonKey } from '@fitness/domain/rules/names';
import Database from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

import { admit, MIGRATIONS } from './admission.ts';
import { openCode, sealCode } from '../core/codeSealing.ts';
import type { Vault } from '../core/vault.ts';

export type Db = BetterSQLite3Database & { $client: Database.Database };

// Waiting for a lock stops the whole process, so wait briefly and let the caller retry.
const LOCK_WAIT_MS = 200;

export function openDatabase(path: string, vault: Vault, lockWaitMs: number = LOCK_WAIT_MS): Db {
  if (existsSync(path)) admit(path, vault);
  const sqlite = new Database(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('temp_store = MEMORY');
  // Fewer, larger checkpoints write a busy page to the database once instead of many times.
  sqlite.pragma('wal_autocheckpoint = 4000');
  sqlite.pragma('journal_size_limit = 64000000');
  // FAST would leave a deleted account's pictures and long texts in free pages.
  sqlite.pragma('secure_delete = ON');
  // SQLite's own lower() knows only ASCII.
  sqlite.function('comparison_key', { deterministic: true }, comparisonKey);
  sqlite.function(
    'code_fingerprint',
    (sealed: Buffer) => sealCode(vault, openCode(vault, sealed)).fingerprint,
  );
  sqlite.function(
    'searchable_text',
    (title: string, kind: Kind, goal: number, unit: string, communityName: string) =>
      searchableText({ title, kind, goal, unit, communityName }),
  );
  sqlite.function('seal', (text: string) => vault.seal(text));
  const db = drizzle(sqlite, { casing: 'snake_case' });
  migrate(db, MIGRATIONS);
  sqlite.pragma(`busy_timeout = ${lockWaitMs}`);
  return db;
}
