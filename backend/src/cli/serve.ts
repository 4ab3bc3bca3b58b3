import { listen } from './listen.ts';
import { readSettings } from '../core/settings.ts';
import { openRuntime } from '../services/runtime.ts';

export async function serve({ memory }: { memory?: boolean }): Promise<void> {
  const runtime = openRuntime(readSettings(process.env), { storage: memory ? 'memory' : 'disk' });
  const address = await listen(runtime, { sampleData: false });
  if (memory) console.log('This is the in-memory stand-in: nothing is kept after it stops.');
  console.log(`Listening at ${address}, with the app at ${address}/app/`);
}
