import { spawn, spawnSync } from 'node:child_process';

import { expect, onTestFinished } from 'vitest';

const CLI = ['--import', 'tsx', 'backend/src/cli/main.ts'];

export const runCommand = (env: object, ...args: string[]) =>
  spawnSync(process.execPath, [...CLI, ...args], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
    timeout: 40_000,
  });

/** The real program in a process of its own, on loopback. */
export async function startServer(DATA_DIR: string, command = 'serve', env: object = {}) {
  const server = spawn(process.execPath, [...CLI, command], {
    env: { ...process.env, DATA_DIR, PORT: '0', RATE_LIMIT_SCALE: '1000', ...env },
  });
  onTestFinished(() => void server.kill('SIGKILL'));
  let output = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 40_000 }).toContain('/app/\n');
  const origin = /(http:\S+)\/app\//.exec(output)?.[1];

  async function request(path: string, token = '', body?: object) {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(`${origin}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
      },
      body: isFile ? body : JSON.stringify(body),
    });
    return response.json();
  }
  return { server, request, output: () => output };
}
