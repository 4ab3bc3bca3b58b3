import type { Context } from '../context.ts';
import type { Check } from './check.ts';
import { coinChecks } from './coins.ts';
import { communityChecks } from './communities.ts';
import { progressChecks } from './progress.ts';
import { rewardChecks } from './rewards.ts';

const CHECKS: Check[] = [
  // One subject a line.
  ...coinChecks,
  ...communityChecks,
  ...progressChecks,
  ...rewardChecks,
];

export interface Finding {
  rule: string;
  offenders: string[];
}

/** Checks every stored total against its records. A read is one snapshot, so this is right beside a running server. */
export function audit(ctx: Context): Finding[] {
  return CHECKS.map((check) => ({ rule: check.rule, offenders: check.offenders(ctx) }));
}
