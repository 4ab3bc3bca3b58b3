import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { clientId, line, pageOf, pageQuery } from './fields.ts';
import { DELIVERIES, redemption, reward, REWARD_KINDS } from './rewards.ts';

const rewardInput = z.object({
  title: line(3, 60),
  kind: z.enum(REWARD_KINDS),
  coinCost: z.int().min(1).max(1_000_000),
  delivery: z.enum(DELIVERIES),
  stock: z.int().min(0).max(1_000_000).default(0),
});

const queuedRequest = redemption.extend({ memberName: z.string() });
export type QueuedRequest = z.infer<typeof queuedRequest>;

export const rewardAdminEndpoints = {
  'POST /admin/rewards': {
    summary: 'Create a reward',
    access: 'admin',
    body: rewardInput.extend({ clientId }),
    response: reward,
  },
  'GET /admin/redemptions': {
    summary: 'Pending requests, oldest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(queuedRequest),
  },
  'POST /admin/redemptions/:id/fulfil': {
    summary: 'Send the code, or a tracking note',
    access: 'admin',
    body: z.object({ code: line(1, 200).optional(), note: line(1, 300).optional() }),
    response: redemption,
  },
  'POST /admin/redemptions/:id/reject': {
    summary: 'Reject and refund',
    access: 'admin',
    body: z.object({ reason: line(1, 300) }),
    response: redemption,
  },
} as const satisfies Endpoints;
