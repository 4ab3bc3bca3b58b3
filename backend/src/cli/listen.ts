import { fileURLToPath } from 'node:url';

import { MINUTE_MS } from '@fitness/domain/rules/days';

import { buildApp } from '../api/app.ts';
import { StartupError } from '../core/errors.ts';
import { runChores } from '../services/chores.ts';
import type { Runtime } from '../services/runtime.ts';

const CHORE_INTERVAL_MS = 5 * MINUTE_MS;
const SHUTDOWN_GRACE_MS = 10_000;

/** Serves until SIGINT or SIGTERM, then answers the requests under way and closes the database. Returns the address. */
export async function listen(runtime: Runtime, { sampleData }: { sampleData: boolean }): Promise<string> {
  const { HOST: host, PORT: port } = runtime.settings;
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const app = await buildApp(runtime, { webRoot, sampleData, logger: { level: 'warn' } });

  const doChores = (): void =>
    void runChores(runtime).catch((error: unknown) => app.log.error({ err: error }, 'A chore failed'));
  const timer = setInterval(doChores, CHORE_INTERVAL_MS);
  app.addHook('onClose', () => {
    clearInterval(timer);
    return runtime.close();
  });

  const address = await app.listen({ host, port }).catch((error: Error) => {
    throw new StartupError(`Could not listen on ${host}:${port} (${error.message}). Set HOST or PORT.`);
  });
  doChores();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
      void app.close();
    });
  }
  return address;
}
