import type { Router } from './http/router.ts';
import { addPick, removePick } from '../services/challenges/picks.ts';

export function pickRoutes(route: Router): void {
  route.write('PUT /me/challenges/:challengeId', (ctx, { params, query, body }) => ({
    grants: addPick(ctx, params.challengeId, body.occurredAt ?? query.occurredAt),
  }));
  route.write('DELETE /me/challenges/:challengeId', (ctx, { params, query, body }) =>
    removePick(ctx, params.challengeId, body.occurredAt ?? query.occurredAt),
  );
}
