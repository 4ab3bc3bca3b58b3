import { DAY_MS, shiftInstant } from '@fitness/domain/rules/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Member } from './support/caller.ts';
import { testWorld } from './support/testWorld.ts';

const NOW = '2027-03-18T12:00:00.000Z';
const log = fc.record({
  what: fc.constantFrom('pages', 'typed steps', 'read steps'),
  value: fc.integer({ min: 1, max: 25 }),
  daysAgo: fc.nat(7),
});
const arrivals = fc.array(log, { minLength: 5, maxLength: 30, size: 'max' }).chain((drawn) => {
  const logs = drawn.map((entry, index) => ({ ...entry, clientId: `log${index}` }));
  return fc.tuple(fc.constant(logs), fc.shuffledSubarray([...logs, ...logs], { minLength: logs.length * 2 }));
});

test('any order or repetition of logs gives the same values, streak, XP and coins per day', async () => {
  const world = await testWorld({ env: { DAILY_COIN_CAP: '25' } });
  const challenges = [
    await world.challenge({ goal: 10, coinReward: 20 }),
    await world.challenge(),
    await world.challenge({ kind: 'steps', goal: 15, coinReward: 12 }),
  ];

  async function outcome(member: Member) {
    const histories = await Promise.all(
      challenges.map(({ id }) =>
        member.call('GET /me/challenges/:challengeId/history', { params: { challengeId: id } }),
      ),
    );
    const coinsByDay: Record<string, number> = {};
    for (const { date, coinsGranted } of histories.flatMap(({ days }) => days))
      coinsByDay[date] = (coinsByDay[date] ?? 0) + coinsGranted;
    const { xp, coins, streakCurrent, streakBest, lastStreakDate } = await member.me();
    return {
      xp,
      coins,
      streakCurrent,
      streakBest,
      lastStreakDate,
      coinsByDay,
      days: histories.map(({ days }) => days.map(({ value, xpGranted }) => [value, xpGranted])),
    };
  }

  await fc.assert(
    fc.asyncProperty(arrivals, async (orders) => {
      const outcomes = [];
      for (const logs of orders) {
        world.clock.set(shiftInstant(NOW, -8 * DAY_MS));
        const member = await world.member();
        await member.take(...challenges);
        world.clock.set(NOW);
        for (const { what, value, daysAgo, clientId } of logs) {
          await member.log(what === 'pages' ? 'reading' : 'steps', value, {
            clientId,
            source: what === 'read steps' ? 'health' : 'manual',
            occurredAt: shiftInstant(NOW, -daysAgo * DAY_MS),
          });
        }
        outcomes.push(await outcome(member));
      }
      expect(outcomes[1]).toEqual(outcomes[0]);
    }),
    { seed: 7, numRuns: 30 },
  );
});
