import { existsSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { systemClock } from '../core/clock.ts';
import { StartupError } from '../core/errors.ts';
import { loadKey } from '../core/keyFile.ts';
import type { Settings } from '../core/settings.ts';
import { createVault } from '../core/vault.ts';
import { admit, formatOf, readOnly, requireData } from '../db/admission.ts';
import { openDatabase } from '../db/connection.ts';
import { copyDatabase, moveDatabase, removeDatabase, requireUnused } from '../db/copies.ts';
import { flagPendingRequests, holdUnsentCodes } from './rewards/holds.ts';
import { DATABASE_FILE, existingDatabase, KEY_FILE } from './runtime.ts';

/** Needs no key and runs no migration, so a new release can back up its predecessor's data. */
export async function backUp({ DATA_DIR }: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file)))
    throw new StartupError(`There is no folder ${dirname(file)}. Make it first.`);
  const path = existingDatabase(DATA_DIR);
  requireData(path);
  await copyDatabase(path, file);
}

function requireBackup(file: string): void {
  if (!existsSync(file)) throw new StartupError(`There is no backup at ${file}.`);
  if (!statSync(file).isFile() || !readOnly(file, formatOf))
    throw new StartupError(`${file} is not a backup of this server.`);
}

/** The backup is checked, upgraded and put on hold under another name, and only then takes the database's place. */
export async function restore(
  { DATA_DIR }: Settings,
  file: string,
): Promise<{ heldBatches: number; flaggedRequests: number; keptAs?: string }> {
  const path = join(DATA_DIR, DATABASE_FILE);
  const draft = `${path}.restoring`;
  const keptAs = `${path}.replaced-${systemClock().replaceAll(':', '')}`;
  const vault = createVault(loadKey(join(DATA_DIR, KEY_FILE), { mayCreate: false }));
  requireBackup(file);
  admit(file, vault);

  try {
    removeDatabase(draft);
    await copyDatabase(file, draft);
    const db = openDatabase(draft, vault);
    const heldBatches = holdUnsentCodes({ db });
    const flaggedRequests = flagPendingRequests({ db });
    db.$client.close();

    requireUnused(path);
    const replaced = moveDatabase(path, keptAs);
    moveDatabase(draft, path);
    return { heldBatches, flaggedRequests, keptAs: replaced ? keptAs : undefined };
  } finally {
    removeDatabase(draft);
  }
}
