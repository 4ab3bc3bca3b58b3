import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { generateSW } from 'workbox-build';

export async function buildWeb(outdir: string): Promise<void> {
  execSync(`npx expo export --platform web --output-dir ../${outdir}`, {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  // Lets the web app open with no network, as the phone app does.
  await generateSW({
    swDest: join(outdir, 'offline.js'),
    globDirectory: outdir,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });

  for (const name of readdirSync(outdir, { recursive: true, encoding: 'utf8' })) {
    const file = join(outdir, name);
    if (/\.(js|css|ttf|wasm)$/.test(name))
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}
