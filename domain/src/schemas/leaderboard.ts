import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { id, idInput, pageOf, pageQuery } from './fields.ts';
import { PERIODS } from '../rules/leaderboard.ts';

const standingRow = z.object({
  userId: id,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  xp: z.number(),
  rank: z.number(),
});
export type BoardRow = z.infer<typeof standingRow>;

export const leaderboardEndpoints = {
  'GET /leaderboard': {
    summary: "A community's XP ranking. A tie goes to whoever reached the score first.",
    query: pageQuery.extend({ communityId: idInput, period: z.enum(PERIODS).default('week') }),
    response: pageOf(standingRow).extend({
      me: standingRow.nullable().describe('Null without XP in the period'),
    }),
  },
} as const satisfies Endpoints;
