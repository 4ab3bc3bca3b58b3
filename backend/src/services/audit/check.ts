import type { SQL } from 'drizzle-orm';

import type { Context } from '../context.ts';

export interface Check {
  /** What should hold. */
  rule: string;
  /** Names each place where it doesn't. */
  offenders(ctx: Context): string[];
}

/** `query` selects one column, named `offender`. */
export function sqlCheck(rule: string, query: SQL): Check {
  return { rule, offenders: ({ db }) => db.all<{ offender: string }>(query).map(({ offender }) => offender) };
}
