import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

export async function buildServer(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      main: 'backend/src/cli/main.ts',
      parseWorker: 'backend/src/services/codeImport/parseThread.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    // V8 keeps the source in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The root package's dependencies are the native modules; all else is bundled.
    external: Object.keys(manifest.dependencies),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  cpSync('backend/src/db/migrations', join(outdir, 'migrations'), {
    recursive: true,
    filter: (path) => !path.endsWith('_snapshot.json'),
  });
}
