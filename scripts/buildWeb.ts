import { execSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

const CAMERA_FILES = {
  'pose/model.tflite': '@mediapipe/pose/pose_landmark_full.tflite',
  'scanner/zxing_reader.wasm': 'zxing-wasm/dist/reader/zxing_reader.wasm',
  ...Object.fromEntries(
    ['internal.js', 'internal.wasm', 'compat_internal.js', 'compat_internal.wasm'].map((name) => [
      `pose/litert_wasm_${name}`,
      `@litertjs/core/wasm/litert_wasm_${name}`,
    ]),
  ),
};

async function addCameraFiles(outdir: string): Promise<void> {
  await build({
    entryPoints: ['mobile/src/services/device/poseWorker.ts'],
    outfile: join(outdir, 'pose/worker.js'),
    bundle: true,
    minify: true,
  });
  for (const [name, source] of Object.entries(CAMERA_FILES))
    cpSync(join('node_modules', source), join(outdir, name));
}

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

  // After the list for offline use is made: these are large, and load only when a camera opens.
  await addCameraFiles(outdir);

  for (const name of readdirSync(outdir, { recursive: true, encoding: 'utf8' })) {
    const file = join(outdir, name);
    if (/\.(js|css|ttf|wasm)$/.test(name))
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: name.endsWith('.wasm') ? 4 : 9 }));
  }
}
