import { api, type Route } from '@fitness/domain/schemas/api';
import type { Endpoint } from '@fitness/domain/schemas/endpoint';
import type { RequestParts } from '@fitness/domain/schemas/request';
import { expect, test } from 'vitest';

import { BAD_FILES, BAD_IDS, badValuesFor } from './support/badValues.ts';
import { Visitor } from './support/caller.ts';
import { testWorld } from './support/testWorld.ts';
import { tour, type Call } from './support/tour.ts';

/** The request with one thing changed in each. Where that can never be right, `culprit` is the field to be named. */
function spoiled(route: Route, sent: RequestParts): { parts: RequestParts; culprit?: string }[] {
  const { body, query, takesFile }: Endpoint = api[route];
  return [
    ...[...route.matchAll(/:(\w+)/g)].flatMap(([, name]) =>
      BAD_IDS.map((id) => ({ parts: { ...sent, params: { [name!]: id } } })),
    ),
    ...(takesFile ? BAD_FILES.map((file) => ({ parts: { ...sent, body: file } })) : []),
    // An import starts a thread, which is too slow to do for every value.
    ...(query ? badValuesFor(query).filter(({ wrong }) => wrong || !takesFile) : []).map(
      ({ field, value }) => ({ parts: { ...sent, query: { ...sent.query, [field]: value } } }),
    ),
    ...(body ? badValuesFor(body) : []).map(({ field, value, wrong }) => ({
      parts: { ...sent, body: { ...(sent.body as object), [field]: value } },
      culprit: wrong && field in (sent.body ?? {}) ? field : undefined,
    })),
  ];
}

test(
  'no input made from a schema gets a 500 or breaks a total, and an absurd value is refused by name',
  { timeout: 180_000 },
  async () => {
    const world = await testWorld({ env: { BILLING: 'local', LIVE_BETA: 'true' } });
    const [member, challenge] = [await world.member({ coins: 30 }), await world.challenge()];
    await member.take(challenge);
    const sqlite = world.runtime.read(({ db }) => db.$client);
    const visited = new Set<Route>();
    const faults: string[] = [];

    const as =
      (token: string): Call =>
      async (route, ...sent) => {
        const caller = new Visitor(world.app, () => token);
        for (const { parts, culprit } of visited.has(route)
          ? []
          : spoiled(route, (sent[0] ?? {}) as RequestParts)) {
          sqlite.exec('savepoint trial');
          const { status, body } = await caller.attempt(route, parts);
          const brokeTotal = status < 300 && !route.startsWith('GET') && world.auditFailures().length > 0;
          if (status >= 500 || brokeTotal || (culprit && !(status === 400 && body.detail.includes(culprit))))
            faults.push(`${route} gave ${status} for ${JSON.stringify(parts).slice(0, 300)}`);
          sqlite.exec('rollback to trial; release trial');
        }
        visited.add(route);
        return caller.call(route, ...sent);
      };
    await tour({
      as,
      store: world.runtime,
      now: world.clock.now(),
      member: member.accessToken()!,
      creator: (await world.creator()).accessToken()!,
      operator: (await world.operator()).accessToken()!,
      communityId: challenge.communityId,
    });

    expect(faults).toEqual([]);
    expect([...visited].sort()).toEqual(Object.keys(api).sort());
  },
);
