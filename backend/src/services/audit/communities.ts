import { sql } from 'drizzle-orm';

import { sqlCheck, type Check } from './check.ts';

export const communityChecks: Check[] = [
  sqlCheck(
    'a member count is the number of active memberships',
    sql`select id as offender from communities
        where member_count != (select count(*) from memberships where community_id = communities.id and status = 'active')`,
  ),
  sqlCheck(
    'the count of people taking part is the number who have the challenge added',
    sql`select id as offender from challenges
        where participant_count != (select count(*) from picks where challenge_id = challenges.id and added)`,
  ),
];
