import type { Router } from './http/router.ts';
import {
  listAccounts,
  moderateCommunity,
  pauseAccount,
  pauseEveryone,
} from '../services/rewards/controls.ts';
import { exportRequests } from '../services/rewards/exporting.ts';
import { readFigures } from '../services/rewards/figures.ts';
import { listTrail } from '../services/rewards/trail.ts';

export function programmeRoutes(route: Router): void {
  route.read('GET /admin/figures', readFigures);
  route.write('PUT /admin/pause', (ctx, { body }) => pauseEveryone(ctx, body.paused));
  route.read('GET /admin/members', (ctx, { query }) => listAccounts(ctx, query));
  route.write('PUT /admin/members/:id/pause', (ctx, { params, body }) =>
    pauseAccount(ctx, params.id, body.paused),
  );
  route.write('PATCH /admin/communities/:id', (ctx, { params, body }) =>
    moderateCommunity(ctx, params.id, body),
  );
  route.read('GET /admin/trail', (ctx, { query }) => listTrail(ctx, query));
  route.staged('GET /admin/redemptions/export', exportRequests);
}
