import type { Router } from './http/router.ts';
import { readChallenge } from '../services/challenges/describe.ts';
import { createChallenge, editChallenge, endChallenge } from '../services/challenges/editing.ts';
import { listChallenges } from '../services/challenges/listing.ts';
import { finishRateOf } from '../services/challenges/review.ts';
import { dismissSuggestion, listSuggestions, undoDismissal } from '../services/challenges/suggesting.ts';

export function challengeRoutes(route: Router): void {
  route.read('GET /challenges', (ctx, { query }) => listChallenges(ctx, query));
  route.read('GET /challenges/suggested', (ctx, { query }) => listSuggestions(ctx, query.communityId));
  route.write('PUT /challenges/:id/dismissal', (ctx, { params }) => dismissSuggestion(ctx, params.id));
  route.write('DELETE /challenges/:id/dismissal', (ctx, { params }) => undoDismissal(ctx, params.id));
  route.read('GET /challenges/:id', (ctx, { params }) => {
    const challenge = readChallenge(ctx, params.id);
    return { ...challenge, finishRate: finishRateOf(ctx, challenge) };
  });
  route.write('PATCH /challenges/:id', (ctx, { params, body }) => editChallenge(ctx, params.id, body));
  route.write('DELETE /challenges/:id', (ctx, { params }) => endChallenge(ctx, params.id));
  route.write('POST /communities/:id/challenges', (ctx, { params, body }) =>
    readChallenge(ctx, createChallenge(ctx, params.id, body)),
  );
}
