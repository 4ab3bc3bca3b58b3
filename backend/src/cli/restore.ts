import { readSettings } from '../core/settings.ts';
import { restore } from '../services/backups.ts';

export async function restoreBackup(file: string): Promise<void> {
  const { heldBatches, flaggedRequests, keptAs } = await restore(readSettings(process.env), file);
  console.log(`Restored ${file}.`);
  if (keptAs) console.log(`The database that it replaced is kept as ${keptAs}.`);
  if (heldBatches > 0)
    console.log(
      `Redemptions are paused until an operator confirms or voids the batches with unsent codes (${heldBatches}), under Admin queue.`,
    );
  if (flaggedRequests > 0)
    console.log(
      `Pending requests (${flaggedRequests}) may have been sent since the backup, and are flagged in the queue.`,
    );
}
