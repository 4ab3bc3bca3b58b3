import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Target {
  name: string;
  inputs: string[];
  build(): Promise<void>;
}

const SHARED_INPUTS = ['package-lock.json', 'domain/src', 'scripts'];

const TARGETS: Target[] = [
  {
    name: 'server',
    inputs: ['backend/src'],
    build: async () => (await import('./buildServer.ts')).buildServer('dist/server'),
  },
  {
    name: 'web',
    inputs: [
      'src',
      'assets',
      'public',
      'index.ts',
      'app.config.ts',
      'babel.config.js',
      'metro.config.js',
    ].map((path) => join('mobile', path)),
    build: async () => (await import('./buildWeb.ts')).buildWeb('dist/web'),
  },
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => (name === '__tests__' ? [] : filesUnder(join(path, name))));
}

function hashOf(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

// `npm run build -- server` builds one target.
const chosen = process.argv.slice(2);
mkdirSync('dist', { recursive: true });

for (const target of TARGETS.filter(({ name }) => chosen.length === 0 || chosen.includes(name))) {
  const stamp = join('dist', `.${target.name}-sources`);
  const sources = hashOf([...SHARED_INPUTS, ...target.inputs]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) continue;

  console.log(`Building the ${target.name} app…`);
  for (const stale of [stamp, join('dist', target.name)]) rmSync(stale, { recursive: true, force: true });
  await target.build();
  writeFileSync(stamp, sources);
}
