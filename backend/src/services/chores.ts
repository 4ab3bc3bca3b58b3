import { forgetExpiredTokens } from './accounts/tokens.ts';
import { renewSubscriptions } from './billing/purchasing.ts';
import { recordLapses } from './communities/membership.ts';
import type { Context, Store } from './context.ts';
import { eraseOldAddresses } from './rewards/addresses.ts';
import { reserveForWaiting } from './rewards/pool.ts';

const CHORES: ((ctx: Context) => void)[] = [
  // One a line, run in this order.
  forgetExpiredTokens,
  eraseOldAddresses,
  reserveForWaiting,
  renewSubscriptions,
  recordLapses,
];

/** Work that falls due with time alone. The server runs it at start and every few minutes. */
export async function runChores(store: Store): Promise<void> {
  for (const chore of CHORES) await store.write(chore);
}
