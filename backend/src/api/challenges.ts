import type { Router } from './http/router.ts';
import { readChallenge } from '../services/challenges/describe.ts';
import { createChallenge } from '../services/challenges/editing.ts';
import { listChallenges } from '../services/challenges/listing.ts';

export function challengeRoutes(route: Router): void {
  route.read('GET /challenges', (ctx, { query }) => listChallenges(ctx, query));
  route.read('GET /challenges/:id', (ctx, { params }) => readChallenge(ctx, params.id));
  route.write('POST /communities/:id/challenges', (ctx, { params, body }) =>
    readChallenge(ctx, createChallenge(ctx, params.id, body)),
  );
}
