import type { Router } from './http/router.ts';
import { orderPicks, planPick, swapPick } from '../services/challenges/arranging.ts';
import { addPick, removePick } from '../services/challenges/picks.ts';
import { reviewPicks } from '../services/challenges/review.ts';

export function pickRoutes(route: Router): void {
  route.read('GET /me/challenges/review', reviewPicks);
  route.write('PATCH /me/challenges/:challengeId', (ctx, { params, body }) =>
    planPick(ctx, params.challengeId, body),
  );
  route.write('PUT /me/challenge-order', (ctx, { body }) => orderPicks(ctx, body));
  route.write('POST /me/challenges/:challengeId/swap', (ctx, { params, body }) => ({
    grants: swapPick(ctx, params.challengeId, body),
  }));
  route.write('PUT /me/challenges/:challengeId', (ctx, { params, query, body }) => ({
    grants: addPick(ctx, params.challengeId, body.occurredAt ?? query.occurredAt),
  }));
  route.write('DELETE /me/challenges/:challengeId', (ctx, { params, query, body }) =>
    removePick(ctx, params.challengeId, body.occurredAt ?? query.occurredAt),
  );
}
