import { sql } from 'drizzle-orm';

import { sqlCheck, type Check } from './check.ts';

export const coinChecks: Check[] = [
  sqlCheck(
    "a balance is its ledger's sum, and is not negative",
    sql`select id as offender from users where coins < 0 or coins != (select total(delta) from ledger where user_id = users.id)`,
  ),
  sqlCheck(
    "a ledger row's running balance is the sum so far",
    sql`select 'ledger row ' || id as offender
        from (select id, balance, sum(delta) over (partition by user_id order by id) as so_far from ledger) where balance != so_far`,
  ),
  sqlCheck(
    "a completion's coins match its ledger row",
    sql`select user_id || ' ' || ref as offender from (
          select user_id, date || ':' || challenge_id as ref, coins_granted as coins from daily_progress
          union all select user_id, ref_id, -delta from ledger where reason = 'challenge'
        ) group by user_id, ref having sum(coins) != 0`,
  ),
  sqlCheck(
    'a redemption is charged once, and refunded only when rejected',
    sql`select id as offender from redemptions r
        where -coins is not (select delta from ledger where user_id = r.user_id and reason = 'redemption' and ref_id = r.id)
           or iif(status = 'rejected', coins, null) is not (select delta from ledger where user_id = r.user_id and reason = 'refund' and ref_id = r.id)`,
  ),
];
