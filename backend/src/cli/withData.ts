import { readSettings } from '../core/settings.ts';
import { openRuntime, type Runtime } from '../services/runtime.ts';

// A busy server lets go of the write lock only for moments.
const LOCK_WAIT_MS = 30_000;

/** Runs a one-off command on the server's data folder. */
export async function withData<Result>(
  command: (runtime: Runtime) => Result | Promise<Result>,
): Promise<Result> {
  const runtime = openRuntime(readSettings(process.env), { storage: 'existing', lockWaitMs: LOCK_WAIT_MS });
  try {
    return await command(runtime);
  } finally {
    await runtime.close();
  }
}
