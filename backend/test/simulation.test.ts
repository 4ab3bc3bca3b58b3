import { randomUUID } from 'node:crypto';

import { dayOf, HOUR_MS } from '@fitness/domain/rules/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPhone } from './support/phone.ts';
import { testWorld } from './support/testWorld.ts';
import { PASSWORD } from './support/world.ts';
import { revokeTokens } from '../src/services/accounts/tokens.ts';

const ZONE = 'America/New_York';
const GOAL = 20;

const steps = fc.array(
  fc.record({
    phone: fc.constantFrom(0, 1),
    action: fc.constantFrom(
      'read',
      'read',
      'meditate',
      'undo',
      'add',
      'remove',
      'wait',
      'restart',
      'revoke',
      'signIn',
    ),
    network: fc.constantFrom('works', 'down', 'down', 'lostReply', 'fails', 'stopsBeforeRemoval'),
    amount: fc.integer({ min: 1, max: 12 }),
  }),
  { minLength: 80, maxLength: 80 },
);

test.each([1, 2, 3, 4])(
  "two phones' outboxes end where a plain model does, whatever fails (seed %i)",
  async (seed) => {
    // The days include a change of the clocks.
    const world = await testWorld({ timezone: ZONE, start: '2027-03-13T02:00:00.000Z' });
    let network = 'works';
    world.app.addHook('onRequest', async (request, reply) => {
      if (network === 'down') reply.hijack().raw.destroy();
      if (network === 'fails') return reply.code(502).send('Bad gateway');
    });
    world.app.addHook(
      'onSend',
      async (request) => void (network === 'lostReply' && request.raw.socket.destroy()),
    );
    const origin = await world.app.listen({ host: '127.0.0.1', port: 0 });

    const member = await world.member();
    const [reading, meditation, spare] = [
      await world.challenge({ goal: GOAL }),
      await world.challenge({ kind: 'meditation', goal: 1000 }),
      await world.challenge({ kind: 'run' }),
    ];
    await member.take(reading, meditation);
    const phones = [await createPhone(origin, member.id), await createPhone(origin, member.id)];
    async function signIn(phone: (typeof phones)[number]) {
      network = 'works';
      if (!(await phone.loadTokens()))
        await phone.saveTokens(
          await world.visitor.call('POST /auth/sign-in', {
            body: { email: member.email, password: PASSWORD },
          }),
        );
      await phone.restart();
    }
    for (const phone of phones) await signIn(phone);

    const model = {
      logs: [] as { phone: number; clientId: string; kind: string; day: string; value: number }[],
      added: false,
    };
    let hours = 0;
    for (const { phone: index, action, amount, ...step } of fc.sample(steps, { seed, numRuns: 1 })[0]!) {
      const phone = phones[index]!;
      const push = (write: object) => phone.outbox().push({ label: action, ...write } as never);
      const occurredAt = world.clock.now();
      network = step.network;
      phone.faults.removalFails = network === 'stopsBeforeRemoval';

      if (action === 'read' || action === 'meditate') {
        const log = {
          clientId: randomUUID(),
          kind: action === 'read' ? 'reading' : 'meditation',
          value: amount,
        };
        await push({ route: 'POST /progress', sent: { body: { ...log, source: 'manual', occurredAt } } });
        model.logs.push({ ...log, phone: index, day: dayOf(occurredAt, ZONE) });
      } else if (action === 'undo') {
        const log = model.logs.findLast((other) => other.phone === index && other.kind === 'meditation');
        if (log)
          await push({ route: 'DELETE /progress/:clientId', sent: { params: { clientId: log.clientId } } });
        model.logs = model.logs.filter((other) => other !== log);
      } else if (action === 'add' || action === 'remove') {
        model.added = action === 'add';
        await push({
          route: `${model.added ? 'PUT' : 'DELETE'} /me/challenges/:challengeId`,
          sent: { params: { challengeId: spare.id }, body: { occurredAt } },
        });
      } else if (action === 'wait' && hours < 120) {
        hours += amount;
        world.clock.advance(amount * HOUR_MS);
      } else if (action === 'revoke') {
        await world.runtime.write((ctx) => revokeTokens(ctx, member.id));
      } else if (action === 'signIn') await signIn(phone);
      else await phone.restart();
      await phone.outbox().flush();
    }

    for (const phone of phones) {
      phone.faults.removalFails = false;
      // The first try may only find out that the sign-in has ended.
      await signIn(phone);
      await signIn(phone);
      expect([phone.outbox().state.getState().writes, phone.toasts]).toEqual([[], []]);
      phone.outbox().stop();
    }

    const reader = await world.signIn(member.email);
    const totalOf = (kind: string, day: string) =>
      model.logs.reduce((sum, log) => sum + (log.kind === kind && log.day === day ? log.value : 0), 0);
    for (const { id: challengeId, kind } of [reading, meditation]) {
      const { days } = await reader.call('GET /me/challenges/:challengeId/history', {
        params: { challengeId },
      });
      expect(days.map(({ value }) => value)).toEqual(days.map(({ date }) => totalOf(kind, date)));
    }
    const daysMet = [...new Set(model.logs.map(({ day }) => day))].filter(
      (day) => totalOf('reading', day) >= GOAL,
    );
    expect(await reader.me()).toMatchObject({ coins: daysMet.length * 10, xp: daysMet.length * 20 });
    expect((await reader.today()).challenges.some(({ challengeId }) => challengeId === spare.id)).toBe(
      model.added,
    );
    expect(hours).toBeGreaterThan(24);
  },
);
