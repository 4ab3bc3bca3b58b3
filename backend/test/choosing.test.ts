import { browseStored, CHALLENGE_ORDERS, type ChallengeFilter } from '@fitness/domain/rules/browsing';
import { hasRoomFor, planOfDay, realCoinGain } from '@fitness/domain/rules/dayPlan';
import { fitOf } from '@fitness/domain/rules/fit';
import type { Kind } from '@fitness/domain/rules/kinds';
import type { Sent } from '@fitness/domain/schemas/api';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Page } from '@fitness/domain/schemas/fields';
import type { Grant } from '@fitness/domain/schemas/progress';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

const titlesOf = ({ items }: { items: { title: string }[] }) => items.map(({ title }) => title);

test('contrasting members get different, sensible suggestions, whatever the coins', async () => {
  const world = await testWorld();
  for (const goal of [3000, 5000, 8000, 12_000])
    await world.challenge({
      title: `${goal} steps`,
      kind: 'steps',
      goal,
      coinReward: goal === 8000 ? 20 : 0,
    });
  for (const goal of [5, 20, 50]) await world.challenge({ title: `${goal} pages`, goal });
  const fortnight = (value: number) =>
    Array.from({ length: 14 }, (_, day) => (day % 4 === 0 ? value * 0.8 : value * 1.2));

  const firstFor = async (kind: Kind, value: number) => {
    const member = await world.member({ interests: ['steps'] });
    await world.history(member, kind, fortnight(value));
    return (await member.call('GET /challenges/suggested')).items;
  };
  expect((await firstFor('steps', 0)).slice(0, 2)).toMatchObject([
    { title: '3000 steps', reason: 'A gentle start for your interest in steps' },
    { title: '5 pages' },
  ]);
  expect((await firstFor('steps', 3000))[0]).toMatchObject({
    title: '3000 steps',
    reason: 'You reached this on 10 of the last 14 days',
  });
  expect((await firstFor('steps', 12_000))[0]).toMatchObject({ title: '12000 steps' });
  expect((await firstFor('reading', 20))[0]).toMatchObject({ title: '20 pages' });
});

test('fit needs five recorded days, and counts no day before the first record', async () => {
  const world = await testWorld();
  const challenge = await world.challenge();
  const fitAfter = async (pages: number[]) => {
    const member = await world.member();
    await world.history(member, 'reading', pages);
    return fitOf(challenge, await member.call('GET /me/habits'));
  };
  expect(await fitAfter([30, 30, 30, 30])).toEqual({ label: 'unknown' });
  expect(await fitAfter([30, 30, 30, 30, 30])).toMatchObject({ label: 'easy', reached: 5, days: 5 });
  expect(await fitAfter([30, 5, 0, 5, 5, 5])).toMatchObject({ label: 'stretch', reached: 1, days: 6 });
});

test('search goes by prefix, ignores case and accents, takes any character as text, and agrees with the offline rule', async () => {
  const world = await testWorld();
  const [joined, stranger] = [await world.member(), await world.member()];
  const { communityId } = await world.challenge({ title: 'Café crème, 10,000 pas', kind: 'steps' });
  await world.challenge({ title: 'Straße "NEAR" 読書', startDate: '2027-04-01' });
  await joined.join(communityId);
  const stored = (await joined.call('GET /challenges', { query: { joined: true } })).items;
  const chooser = {
    today: '2027-03-10',
    interests: [],
    habits: await joined.call('GET /me/habits'),
    communityIds: [],
  };

  const cases: [ChallengeFilter, number][] = [
    [{ q: 'CAFE cr' }, 1],
    [{ q: '10000' }, 1],
    [{ q: 'strass' }, 1],
    [{ q: '読' }, 1],
    [{ q: 'turn' }, 2],
    [{ q: '"near' }, 1],
    [{ q: 'afe' }, 0],
    [{ q: '*' }, 0],
    [{ q: 'cafe OR near' }, 0],
    [{ q: 'words:\0(' }, 0],
    [{ tracking: 'manual' }, 1],
    [{ kind: 'steps', tracking: 'manual' }, 0],
    [{ price: 'paid' }, 0],
    [{ price: 'free', upcoming: true }, 1],
  ];
  for (const [query, hits] of cases) {
    const found = [
      await joined.call('GET /challenges', { query }),
      await stranger.call('GET /challenges', { query }),
    ];
    expect(
      [...found.map(({ items }) => items.length), browseStored(stored, query, chooser, []).length],
      JSON.stringify(query),
    ).toEqual([hits, hits, hits]);
  }
});

test("every order pages through each challenge once, one's own communities first", async () => {
  const world = await testWorld();
  const member = await world.member();
  for (const size of [45, 45, 45, 45, 35]) {
    const { id: communityId } = await world.community();
    for (let goal = 1; goal <= size; goal++)
      await world.challenge({
        communityId,
        goal,
        title: size === 35 ? 'Own' : 'Other',
        endDate: goal % 2 ? `2028-01-${10 + (goal % 9)}` : null,
      });
    if (size === 35) await member.join(communityId);
  }
  for (const sort of CHALLENGE_ORDERS) {
    const items: Challenge[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<Challenge> = await member.call('GET /challenges', { query: { sort, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(
      [items.length, new Set(items.map(({ id }) => id)).size, titlesOf({ items }).lastIndexOf('Own')],
      sort,
    ).toEqual([215, 215, 34]);
  }
});

test('new terms apply from the next day, and what people have added keeps its kind and its past', async () => {
  const world = await testWorld();
  const [creator, member] = [await world.creator(), await world.member()];
  const params = await world.challenge();
  const edit = (body: Sent<'PATCH /challenges/:id'>['body']) =>
    creator.call('PATCH /challenges/:id', { params, body });
  await member.take(params);
  await edit({ goal: 30, coinReward: 3 });
  await edit({ goal: 40, title: 'Forty pages' });
  await expect(edit({ kind: 'meditation', unit: 'minutes' })).rejects.toThrow('already_added');
  await expect(edit({ endDate: '2027-03-09' })).rejects.toThrow('already_added');
  expect(titlesOf(await creator.call('GET /challenges', { query: { q: 'forty' } }))).toEqual(['Forty pages']);

  expect((await member.log('reading', 20)).grants).toMatchObject([{ coinsGranted: 10 }]);
  world.clock.advanceDays(1);
  expect([await member.log('reading', 20), await member.log('reading', 20)]).toMatchObject([
    { grants: [] },
    { grants: [{ coinsGranted: 3 }] },
  ]);
  await creator.call('DELETE /challenges/:id', { params });
  world.clock.advanceDays(1);
  expect((await member.call('GET /me/challenges/review')).results).toMatchObject([{ reached: 2, days: 2 }]);
});

test.each([
  ['added it there', 'Pacific/Auckland'],
  ['moved there since', 'UTC'],
])('a challenge runs to the end of the day of someone who is a day ahead, and %s', async (_, timezone) => {
  const world = await testWorld();
  const [creator, member] = [await world.creator(), await world.member({ timezone })];
  const params = await world.challenge();
  await member.take(params);
  await member.call('PATCH /me', { body: { timezone: 'Pacific/Auckland' } });
  expect(await creator.call('DELETE /challenges/:id', { params })).toMatchObject({ endDate: '2027-03-11' });
});

test('the finish rate needs three people', async () => {
  const world = await testWorld();
  const challenge = await world.challenge();
  const rates = [];
  for (const pages of [20, 20, 5, 5]) {
    const member = await world.member();
    await member.take(challenge);
    await member.log('reading', pages);
    world.clock.advanceDays(1);
    rates.push((await member.call('GET /challenges/:id', { params: challenge })).finishRate);
    world.clock.advanceDays(-1);
  }
  expect(rates).toEqual([null, null, 2 / 3, 0.5]);
});

test('two phones end alike whichever syncs first', async () => {
  const world = await testWorld();
  const [a, b] = [await world.challenge({ title: 'First' }), await world.challenge({ title: 'Second' })];
  for (const arrival of [
    [0, 1],
    [1, 0],
  ]) {
    const member = await world.member();
    await member.take(a, b);
    const phones = [
      { occurredAt: world.clock.now(), order: [a.id, b.id], plan: { weekdays: [1], reminder: '07:00' } },
      { occurredAt: world.clock.now(), order: [b.id, a.id], plan: { weekdays: [2] } },
    ];
    for (const { occurredAt, order, plan } of arrival.map((index) => phones[index]!)) {
      await member.call('PUT /me/challenge-order', { body: { occurredAt, challengeIds: order } });
      await member.call('PATCH /me/challenges/:challengeId', {
        params: { challengeId: a.id },
        body: { occurredAt, ...plan },
      });
    }
    expect((await member.today()).challenges).toMatchObject([
      { challengeId: b.id },
      { weekdays: [2], reminder: '07:00' },
    ]);
  }
});

test('adding, removing, swapping, undoing and logging, in any order and repeated, never doubles anything', async () => {
  const world = await testWorld();
  const challenges = [
    await world.challenge(),
    await world.challenge({ goal: 30 }),
    await world.challenge({ goal: 40 }),
  ];
  const step = fc.record({
    action: fc.constantFrom('add', 'remove', 'swap', 'log', 'undo'),
    which: fc.nat(2),
  });
  const orders = fc
    .array(step, { minLength: 10, maxLength: 10 })
    .chain((steps) => fc.shuffledSubarray([...steps.entries(), ...steps.entries()], { minLength: 15 }));

  await fc.assert(
    fc.asyncProperty(orders, async (deliveries) => {
      const member = await world.member();
      await member.join(challenges[0]!.communityId);
      const times = Array.from({ length: 10 }, world.clock.now);
      const paid: string[] = [];
      for (const [turn, { action, which }] of deliveries) {
        const params = { challengeId: challenges[which]!.id, clientId: `log${which}` };
        const body = {
          occurredAt: times[turn],
          to: challenges[(which + 1) % 3]!.id,
          clientId: `log${which}`,
          kind: 'reading',
          value: 15,
          source: 'manual',
        };
        const routes = {
          add: 'PUT /me/challenges/:challengeId',
          remove: 'DELETE /me/challenges/:challengeId',
          swap: 'POST /me/challenges/:challengeId/swap',
          log: 'POST /progress',
          undo: 'DELETE /progress/:clientId',
        } as const;
        const answer = await member.attempt(routes[action], { params, body });
        expect(answer.status).toBeLessThan(500);
        paid.push(...(answer.body.grants ?? []).map((grant: Grant) => grant.challengeId));
      }
      const shown = (await member.today()).challenges;
      expect(new Set(shown.map(({ challengeId }) => challengeId)).size).toBe(shown.length);
      expect(new Set(shown.map(({ position }) => position)).size).toBe(shown.length);
      expect([paid.length, (await member.me()).coins]).toEqual([new Set(paid).size, paid.length * 10]);
      expect(world.auditFailures()).toEqual([]);
    }),
    { seed: 4, numRuns: 30 },
  );
});

test('a goal is found by its figure, and an easy copy of an added challenge is not suggested', async () => {
  const world = await testWorld();
  const member = await world.member();
  await member.take(await world.challenge({ title: 'Long walk', kind: 'steps', goal: 8000 }));
  await world.challenge({ title: 'Short walk', kind: 'steps', goal: 5000 });
  await world.challenge({ title: 'Longer walk', kind: 'steps', goal: 9000 });
  await world.history(member, 'steps', [8500, 9500, 8500, 9500, 8500, 9500]);

  expect((await member.call('GET /challenges', { query: { q: '8,000 steps' } })).items).toMatchObject([
    { title: 'Long walk' },
  ]);
  expect((await member.call('GET /challenges/suggested')).items).toMatchObject([{ title: 'Longer walk' }]);
});

test('a kind is found by the words that people use for it, and a letter without its stroke', async () => {
  const world = await testWorld();
  const member = await world.member();
  await world.challenge({ title: 'Tromsø to Łódź', kind: 'walk' });
  await world.challenge({ title: 'Quiet time', kind: 'meditation' });
  const search = async (q: string) => titlesOf(await member.call('GET /challenges', { query: { q } }));
  expect([await search('walking tromso lodz'), await search('meditate')]).toEqual([
    ['Tromsø to Łódź'],
    ['Quiet time'],
  ]);
});

test("coins that a removed challenge has paid count against today's cap, and it keeps its slot", async () => {
  const world = await testWorld({ env: { DAILY_COIN_CAP: '25' } });
  const member = await world.member();
  const [paid, next] = [
    await world.challenge({ coinReward: 20 }),
    await world.challenge({ kind: 'meditation' }),
  ];
  await member.take(paid);
  await member.log('reading', 20);
  await member.remove(paid);
  expect(realCoinGain(next, await member.today(), '2027-03-11')).toEqual({ usual: 10, today: 5 });

  await member.add(next);
  expect(planOfDay(await member.today(), undefined)).toMatchObject({ coins: 25, overCap: true });
  expect((await member.log('meditation', 20)).grants).toMatchObject([{ coinsGranted: 5 }]);

  for (let goal = 100; hasRoomFor('another', await member.today()); goal++)
    await member.add(await world.challenge({ goal }));
  expect((await member.today()).challenges).toHaveLength(29);
  await expect(member.add(await world.challenge())).rejects.toThrow('too_many_added');
});

test.each([
  ['is the nearest', [20], [30, 35], [30]],
  ['is never a leap', [20], [500], []],
  ['is found for each challenge', [10, 20], [15, 30], [15, 30]],
  ['is offered once', [20, 50], [30], [30]],
  ['is left out where the member has it already', [20, 30], [35], []],
])('a step %s', async (_name, added, others, offered) => {
  const world = await testWorld();
  const member = await world.member();
  for (const goal of added) await member.take(await world.challenge({ goal }));
  for (const goal of others) await world.challenge({ goal });
  world.clock.advanceDays(8);
  await world.history(member, 'reading', Array(7).fill(32));
  expect((await member.call('GET /me/challenges/review')).advice.map(({ next }) => next.goal)).toEqual(
    offered,
  );
});
