import { projectToday, type PendingChange } from '@fitness/domain/rules/projection';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

test('a waiting log shows once, whether or not the server has it, and Today turns over at midnight', async () => {
  const world = await testWorld();
  const member = await world.member();
  await member.take(await world.challenge());
  const occurredAt = world.clock.now();
  const pending: PendingChange[] = [
    {
      type: 'log',
      log: { clientId: 'a', track: 'reading', source: 'manual', value: 20, occurredAt, undone: false },
    },
  ];
  const before = await member.today();
  await member.log('reading', 20, { clientId: 'a', occurredAt });
  const after = await member.today();

  for (const today of [before, after]) {
    expect(projectToday(today, pending, occurredAt).challenges).toMatchObject([
      { value: 20, completed: true },
    ]);
    expect(
      projectToday(today, [...pending, { type: 'undo', clientId: 'a' }], occurredAt).challenges,
    ).toMatchObject([{ value: 0 }]);
    expect(projectToday(today, pending, '2027-03-11T00:01:00.000Z')).toMatchObject({
      date: '2027-03-11',
      coinsEarned: 0,
      challenges: [{ value: 0, completed: false }],
    });
  }
});
