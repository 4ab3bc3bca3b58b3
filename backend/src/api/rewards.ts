import type { Router } from './http/router.ts';
import { readCatalog } from '../services/rewards/catalogCache.ts';
import { redeem } from '../services/rewards/redeem.ts';
import { readStanding } from '../services/rewards/standing.ts';
import {
  cancelOwnRequest,
  listOwnRequests,
  markSeen,
  markUsed,
  reportProblem,
  revealCode,
} from '../services/rewards/wallet.ts';

export function rewardRoutes(route: Router): void {
  route.read('GET /rewards', (ctx, { query }) => readCatalog(ctx, query));
  route.read('GET /me/standing', readStanding);
  route.write('POST /redemptions', (ctx, { body }) => redeem(ctx, body));
  route.read('GET /redemptions', (ctx, { query }) => listOwnRequests(ctx, query));
  route.write('POST /redemptions/seen', (ctx, { body }) => markSeen(ctx, body.through));
  route.write('POST /redemptions/:id/cancel', (ctx, { params }) => cancelOwnRequest(ctx, params.id));
  route.write('POST /redemptions/:id/reveal', (ctx, { params }) => revealCode(ctx, params.id));
  route.write('PUT /redemptions/:id/used', (ctx, { params, body }) => markUsed(ctx, params.id, body.used));
  route.write('POST /redemptions/:id/report', (ctx, { params, body }) =>
    reportProblem(ctx, params.id, body.problem),
  );
}
