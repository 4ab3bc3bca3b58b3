import type { Router } from './http/router.ts';
import { listRewards } from '../services/rewards/catalog.ts';
import { redeem } from '../services/rewards/redeem.ts';
import { cancelRequest, listOwnRequests, revealCode } from '../services/rewards/wallet.ts';

export function rewardRoutes(route: Router): void {
  route.read('GET /rewards', (ctx, { query }) => listRewards(ctx, query));
  route.write('POST /redemptions', (ctx, { body }) => redeem(ctx, body));
  route.read('GET /redemptions', (ctx, { query }) => listOwnRequests(ctx, query));
  route.write('POST /redemptions/:id/cancel', (ctx, { params }) => cancelRequest(ctx, params.id));
  route.write('POST /redemptions/:id/reveal', (ctx, { params }) => revealCode(ctx, params.id));
}
