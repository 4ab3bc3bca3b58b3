import { describe, expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';
import type { World } from './support/world.ts';

/** A member who has met a 20-page goal on each of the four days that end with the instant's day. */
async function readerOnStreak(world: World, lastInstant: string, timezone = 'UTC') {
  world.clock.set(lastInstant);
  world.clock.advanceDays(-4);
  const member = await world.member({ timezone });
  await member.take(await world.challenge());
  for (let day = 0; day < 4; day++) {
    world.clock.advanceDays(1);
    await member.log('reading', 20);
  }
  return member;
}

describe('completing', () => {
  test('one log counts for every added challenge of its kind, and each pays once', async () => {
    const world = await testWorld();
    const member = await world.member();
    await member.take(await world.challenge({ goal: 10 }), await world.challenge({ goal: 30 }));

    await member.log('reading', 15);
    expect((await member.today()).challenges).toMatchObject([
      { value: 15, completed: true },
      { value: 15, completed: false },
    ]);
    await member.log('reading', 15);
    await member.log('reading', 15);
    expect(await member.me()).toMatchObject({ xp: 40, coins: 20, streakCurrent: 1 });
  });

  test('steps are the larger of the highest reading and the manual sum', async () => {
    const world = await testWorld();
    const member = await world.member();
    await member.take(await world.challenge({ kind: 'steps', goal: 5000 }));
    await member.log('steps', 3000, { source: 'health' });
    await member.log('steps', 2500, { source: 'health' });
    await member.log('steps', 2000);
    expect((await member.today()).challenges).toMatchObject([{ value: 3000, completed: false }]);
    await member.log('steps', 3000);
    expect((await member.today()).challenges).toMatchObject([{ value: 5000, completed: true }]);
  });

  test('a custom log counts for its own challenge alone', async () => {
    const world = await testWorld();
    const member = await world.member();
    const water = await world.challenge({ kind: 'custom', goal: 0.8, unit: 'litres' });
    await member.take(water, await world.challenge({ kind: 'custom' }));
    for (const value of [0.1, 0.7]) await member.log('custom', value, { challengeId: water.id });
    expect((await member.today()).challenges).toMatchObject([{ value: 0.8, completed: true }, { value: 0 }]);
  });

  test('the grant that crosses the cap pays the remainder, and XP is never capped', async () => {
    const world = await testWorld();
    const member = await world.member();
    for (const goal of [1, 2, 3, 4]) await member.take(await world.challenge({ goal, coinReward: 20 }));
    await member.log('reading', 4);
    expect(await member.me()).toMatchObject({ xp: 80, coins: 50, level: 2 });
    expect((await member.call('GET /me/ledger')).items).toMatchObject([
      { delta: 0, withheld: 20, balance: 50 },
      { delta: 10, withheld: 10, balance: 50 },
      { delta: 20 },
      { delta: 20 },
    ]);
  });

  test('undo lowers the value, and what was paid stays paid once', async () => {
    const world = await testWorld();
    const member = await world.member();
    await member.take(await world.challenge());
    await member.log('reading', 200, { clientId: 'typo' });
    await member.call('DELETE /progress/:clientId', { params: { clientId: 'typo' } });
    expect(await member.log('reading', 200, { clientId: 'typo' })).toMatchObject({ undone: true });
    expect((await member.today()).challenges).toMatchObject([{ value: 0, completed: true }]);
    await member.log('reading', 20);
    expect(await member.me()).toMatchObject({ xp: 20, coins: 10 });
  });

  test('lost reply: sending a log again changes nothing, and another body under its id is refused', async () => {
    const world = await testWorld();
    const member = await world.member();
    await member.take(await world.challenge({ goal: 40 }));
    await member.log('reading', 20, { clientId: 'a' });
    await member.log('reading', 20, { clientId: 'a' });
    await expect(member.log('reading', 21, { clientId: 'a' })).rejects.toThrow('client_id_reused');
    expect((await member.today()).challenges).toMatchObject([{ value: 20, completed: false }]);
  });

  test('activities and foods feed their kinds, in the unit of each challenge', async () => {
    const world = await testWorld();
    const member = await world.member();
    await member.take(
      await world.challenge({ kind: 'walk', goal: 1, unit: 'km' }),
      await world.challenge({ kind: 'walk', goal: 1, unit: 'mi' }),
      await world.challenge({ kind: 'nutrition', goal: 2, unit: 'meals' }),
      await world.challenge({ kind: 'nutrition', goal: 40, unit: 'g protein' }),
    );
    const start = Date.parse('2027-03-10T11:00:00Z');
    const route = Array.from({ length: 101 }, (_, i): [number, number, number] => [
      50 + i / 10_000,
      8,
      start + i * 9000,
    ]);
    const walk = await member.call('POST /activities', {
      body: {
        clientId: 'w',
        type: 'walk',
        startedAt: '2027-03-10T11:00:00Z',
        endedAt: '2027-03-10T11:15:00Z',
        route,
      },
    });
    for (const clientId of ['eggs', 'skyr']) {
      await member.call('POST /food', {
        body: {
          clientId,
          meal: 'breakfast',
          name: clientId,
          grams: 150,
          kcal: 200,
          proteinG: 20,
          carbsG: 5,
          fatG: 9,
        },
      });
    }
    expect(walk).toMatchObject({ distanceM: 1112, durationS: 900 });
    expect((await member.today()).challenges.map(({ completed }) => completed)).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });
});

describe('days', () => {
  test('clock change: both ends of a 25-hour day are one day', async () => {
    const world = await testWorld();
    const member = await readerOnStreak(world, '2026-10-31T16:00:00Z', 'America/New_York');
    for (const instant of ['2026-11-01T04:30:00Z', '2026-11-02T04:30:00Z']) {
      world.clock.set(instant);
      await member.log('reading', 20);
    }
    expect(await member.me()).toMatchObject({ streakCurrent: 5, lastStreakDate: '2026-11-01', coins: 50 });
  });

  test.each(['Monday first', 'Tuesday first'])('late log: %s gives a streak of 6', async (order) => {
    const world = await testWorld();
    const member = await readerOnStreak(world, '2027-03-07T12:00:00Z');
    world.clock.set('2027-03-09T09:00:00Z');
    expect(await member.me()).toMatchObject({ streakCurrent: 0, streakBest: 4 });
    const monday = () => member.log('reading', 20, { occurredAt: '2027-03-08T23:50:00Z' });
    if (order === 'Monday first') {
      await monday();
      expect(await member.me()).toMatchObject({ streakCurrent: 5 });
      expect((await member.today()).challenges).toMatchObject([{ value: 0 }]);
    }
    await member.log('reading', 20);
    if (order === 'Tuesday first') await monday();
    expect(await member.me()).toMatchObject({
      streakCurrent: 6,
      streakBest: 6,
      lastStreakDate: '2027-03-09',
    });
  });

  test('a log pays 7 days late; an older one is unpaid history; a future one counts now', async () => {
    const world = await testWorld();
    const member = await world.member();
    const challenge = await world.challenge();
    await member.take(challenge);
    world.clock.set('2027-03-20T12:00:00Z');
    for (const day of ['12', '13', '25'])
      await member.log('reading', 20, { occurredAt: `2027-03-${day}T12:00:00Z` });
    const { days } = await member.call('GET /me/challenges/:challengeId/history', {
      params: { challengeId: challenge.id },
    });
    expect(days.filter(({ value }) => value > 0)).toMatchObject([
      { date: '2027-03-12', xpGranted: 0 },
      { date: '2027-03-13', xpGranted: 20 },
      { date: '2027-03-20', xpGranted: 20 },
    ]);
  });

  test('the zone changes once in 24 hours, and a challenge still counts when the date turns back', async () => {
    const world = await testWorld();
    const member = await world.member({ timezone: 'Pacific/Auckland' });
    await member.take(await world.challenge());
    const move = (timezone: string) => member.call('PATCH /me', { body: { timezone } });
    await move('America/Los_Angeles');
    await member.log('reading', 20);
    expect(await member.today()).toMatchObject({ date: '2027-03-10', challenges: [{ completed: true }] });
    await expect(move('Asia/Tokyo')).rejects.toThrow('timezone_locked');
    world.clock.advanceDays(1);
    expect(await move('Asia/Tokyo')).toMatchObject({ timezone: 'Asia/Tokyo' });
  });
});

describe('adding and removing', () => {
  test("adding counts today's records, never earlier days", async () => {
    const world = await testWorld();
    const member = await world.member();
    await member.log('reading', 20);
    world.clock.advanceDays(1);
    await member.log('reading', 20);
    await member.take(await world.challenge());
    await member.log('reading', 20, { occurredAt: '2027-03-10T13:00:00Z' });
    expect(await member.me()).toMatchObject({ coins: 10, streakCurrent: 1 });
  });

  test('remove and re-add pays once', async () => {
    const world = await testWorld();
    const member = await world.member();
    const challenge = await world.challenge();
    await member.take(challenge);
    await member.log('reading', 20);
    await member.remove(challenge);
    await member.add(challenge);
    await member.log('reading', 20);
    expect((await member.call('GET /me/ledger')).items).toMatchObject([{ delta: 10 }]);
  });

  test('a record from before a removal counts when it arrives after it; a later one does not', async () => {
    const world = await testWorld();
    const member = await world.member();
    const challenge = await world.challenge();
    await member.take(challenge);
    const beforeRemoval = world.clock.now();
    await member.remove(challenge);
    expect((await member.log('reading', 20)).grants).toEqual([]);
    expect((await member.log('reading', 20, { occurredAt: beforeRemoval })).grants).toHaveLength(1);
  });

  test('leaving: challenges leave Today, history stays, later logs earn nothing', async () => {
    const world = await testWorld();
    const member = await world.member();
    const challenge = await world.challenge();
    await member.take(challenge, await world.challenge({ goal: 40 }));
    await member.log('reading', 20);
    await member.call('DELETE /communities/:id/membership', { params: { id: challenge.communityId } });
    await member.log('reading', 20);
    const { days } = await member.call('GET /me/challenges/:challengeId/history', {
      params: { challengeId: challenge.id },
    });
    expect((await member.today()).challenges).toEqual([]);
    expect(days.at(-1)).toMatchObject({ value: 20, completed: true });
    expect(await member.me()).toMatchObject({ coins: 10 });
  });

  test('30 challenges at most, counting removed ones that paid today', async () => {
    const world = await testWorld();
    const member = await world.member();
    const first = await world.challenge({ goal: 1 });
    await member.take(first);
    for (let count = 1; count < 30; count++) await member.take(await world.challenge());
    await member.log('reading', 1);
    await member.remove(first);
    const another = await world.challenge();
    await expect(member.add(another)).rejects.toThrow('too_many_added');
    world.clock.advanceDays(1);
    await member.add(another);
  });

  test('a paid community answers 402, and its challenges need membership', async () => {
    const world = await testWorld();
    const member = await world.member();
    const { id } = await world.community({ priceTier: 'monthly_1' });
    await expect(member.join(id)).rejects.toThrow('gave 402');
    await expect(member.add(await world.challenge({ communityId: id }))).rejects.toThrow('not_a_member');
  });
});
