import proxyAddress from '@fastify/proxy-addr';
import { z } from 'zod';

import { StartupError } from './errors.ts';

function namesProxies(list: string): boolean {
  try {
    proxyAddress.compile(list.split(',').map((entry) => entry.trim()));
    return true;
  } catch {
    return false;
  }
}

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().default('data'),
  DAILY_COIN_CAP: z.coerce.number().int().min(0).default(50),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  TRUST_PROXY: z
    .string()
    .refine(namesProxies, 'Give IP addresses or ranges, such as 10.0.0.0/8, with commas between them')
    .default('loopback'),
  BILLING: z.enum(['none', 'local']).default('none'),
  LIVE_BETA: z.stringbool().default(false),
  COACH_URL: z.url({ protocol: /^https?$/ }).optional(),
  COACH_MODEL: z.string().optional(),
  COACH_KEY: z.string().optional(),
  COACH_TIMEOUT_MS: z.coerce.number().int().min(1).max(25_000).default(25_000),
});

export type Settings = z.infer<typeof environment>;

export function readSettings(variables: Record<string, string | undefined>): Settings {
  // `NAME=` in a shell or an env file means "not set"; coerced, it would be a cap or a port of 0.
  const set = Object.entries(variables).filter(([, value]) => value?.trim());
  const result = environment.safeParse(Object.fromEntries(set));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}
