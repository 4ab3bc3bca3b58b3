import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { systemClock } from '../core/clock.ts';
import { StartupError } from '../core/errors.ts';
import { loadKey } from '../core/keyFile.ts';
import type { Settings } from '../core/settings.ts';
import { createVault } from '../core/vault.ts';
import { admit, formatOf, readOnly } from '../db/admission.ts';
import { openDatabase } from '../db/connection.ts';
import { copyDatabase, moveDatabase, removeDatabase, requireUnused } from '../db/copies.ts';
import { holdUnsentCodes } from './rewards/holds.ts';
import { DATABASE_FILE, existingDatabase, KEY_FILE } from './runtime.ts';

/** Needs no key and runs no migration, so a new release can back up its predecessor's data. */
export function backUp({ DATA_DIR }: Settings, file: string): void {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Give the backup a new name.`);
  copyDatabase(existingDatabase(DATA_DIR), file);
}

function requireWholeBackup(file: string): void {
  if (!existsSync(file)) throw new StartupError(`There is no backup at ${file}.`);
  readOnly(file, (sqlite) => {
    if (!formatOf(sqlite)) throw new StartupError(`${file} is not a backup of this server.`);
    if (sqlite.pragma('quick_check', { simple: true }) !== 'ok')
      throw new StartupError(`${file} is damaged.`);
  });
}

/** The backup is checked, upgraded and put on hold under another name, and only then takes the database's place. */
export function restore({ DATA_DIR }: Settings, file: string): { heldBatches: number; keptAs?: string } {
  const path = join(DATA_DIR, DATABASE_FILE);
  const draft = `${path}.restoring`;
  const keptAs = `${path}.replaced-${systemClock().replaceAll(':', '')}`;
  const vault = createVault(loadKey(join(DATA_DIR, KEY_FILE), { mayCreate: false }));
  requireWholeBackup(file);
  admit(file, vault);
  requireUnused(path);

  removeDatabase(draft);
  copyDatabase(file, draft);
  const db = openDatabase(draft, vault);
  const heldBatches = holdUnsentCodes({ db });
  db.$client.close();

  requireUnused(path);
  const replaced = moveDatabase(path, keptAs);
  moveDatabase(draft, path);
  return { heldBatches, keptAs: replaced ? keptAs : undefined };
}
