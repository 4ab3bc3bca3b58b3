import { sql } from 'drizzle-orm';

import { sqlCheck, type Check } from './check.ts';

export const rewardChecks: Check[] = [
  sqlCheck(
    'stock is not negative, and a lot counts its free codes',
    sql`select id as offender from rewards where stock < 0
      union all select batch_id || ' ' || expires_on from code_lots lot where free != (
        select count(*) from gift_codes where batch_id = lot.batch_id and expires_on = lot.expires_on and redemption_id is null)`,
  ),
  sqlCheck(
    'a code goes to one request: reserved while that is pending, and sent only when it is fulfilled',
    sql`select 'code ' || code.id as offender from gift_codes code left join redemptions r on r.id = redemption_id
      where r.status is not (case when sent_at is not null then 'fulfilled' when redemption_id is not null then 'pending' end)`,
  ),
  sqlCheck(
    'a request was sent as many codes as it says',
    sql`select id as offender from (
      select id, codes_sent as codes from redemptions
      union all select redemption_id, -1 from gift_codes where sent_at is not null
    ) group by id having sum(codes) != 0`,
  ),
];
