import type { Router } from './http/router.ts';
import { createReward } from '../services/rewards/catalogEditing.ts';
import { fulfilRequest, listQueue, rejectRequest } from '../services/rewards/queue.ts';

export function rewardAdminRoutes(route: Router): void {
  route.write('POST /admin/rewards', (ctx, { body }) => createReward(ctx, body));
  route.read('GET /admin/redemptions', (ctx, { query }) => listQueue(ctx, query));
  route.write('POST /admin/redemptions/:id/fulfil', (ctx, { params, body }) =>
    fulfilRequest(ctx, params.id, body),
  );
  route.write('POST /admin/redemptions/:id/reject', (ctx, { params, body }) =>
    rejectRequest(ctx, params.id, body.reason),
  );
}
