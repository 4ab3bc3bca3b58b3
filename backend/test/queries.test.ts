import { api, type Route } from '@fitness/domain/schemas/api';
import type { Endpoint } from '@fitness/domain/schemas/endpoint';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { testWorld } from './support/testWorld.ts';

test('an oversized value in any query field gets a 400 that names the field', async () => {
  expect.hasAssertions();
  const operator = await (await testWorld()).operator();
  for (const route of Object.keys(api) as Route[]) {
    const { query, takesFile }: Endpoint = api[route];
    if (!(query instanceof z.ZodObject)) continue;
    for (const field of Object.keys(query.shape)) {
      const answer = await operator.attempt(route, {
        params: { code: 'x', id: 'x', challengeId: 'x' },
        body: takesFile && Buffer.from('file'),
        query: { communityId: 'x', [field]: 'x'.repeat(5000) },
      });
      expect.soft(answer, `${route} ${field}`).toMatchObject({ status: 400, body: { errors: [{ field }] } });
    }
  }
});
