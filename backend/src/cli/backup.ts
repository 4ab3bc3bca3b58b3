import { readSettings } from '../core/settings.ts';
import { backUp } from '../services/backups.ts';
import { KEY_FILE } from '../services/runtime.ts';

export async function backup(file: string): Promise<void> {
  await backUp(readSettings(process.env), file);
  console.log(
    `Saved the database and uploads as ${file}. Restoring it needs ${KEY_FILE}, which it doesn't hold.`,
  );
}
