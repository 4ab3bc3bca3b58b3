import { z } from 'zod';

import type { Endpoints } from './endpoint.ts';
import { instantInput } from './fields.ts';
import { outcome } from './progress.ts';

const when = z.object({ occurredAt: instantInput.optional() });

export const pickEndpoints = {
  'PUT /me/challenges/:challengeId': {
    summary: 'Add a challenge',
    query: when,
    body: when,
    response: outcome,
  },
  'DELETE /me/challenges/:challengeId': {
    summary: 'Remove a challenge, keeping its history',
    query: when,
    body: when,
  },
} as const satisfies Endpoints;
