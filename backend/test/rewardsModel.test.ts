import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

const step = fc.record({
  action: fc.constantFrom(
    'earn',
    'earn',
    'redeem',
    'redeem',
    'redeem',
    'cancel',
    'reject',
    'fulfil',
    'fulfil',
    'repeat',
    'wait',
  ),
  choice: fc.nat(20),
});
const PRICE = 20;

test('any mix of earning, redeeming, deciding, importing and repeating agrees with a plain model', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
      const world = await testWorld();
      const operator = await world.operator();
      const members = [await world.member({ coins: 40 }), await world.member({ coins: 40 })];
      const challenge = await world.challenge({ coinReward: 20 });
      for (const member of members) await member.take(challenge);
      const card = await world.pool(undefined, { coinCost: PRICE });

      const model = {
        coins: [40, 40],
        stock: 0,
        day: 0,
        earned: new Set<string>(),
        imported: new Set<string>(),
      };
      const requests: { id: string; clientId: string; who: number; day: number; status: string }[] = [];

      for (const [turn, { action, choice }] of steps.entries()) {
        expect((await operator.call('GET /rewards')).items).toMatchObject([{ stock: model.stock }]);
        const who = choice % 2;
        const target = requests[choice % requests.length];
        if (turn % 30 === 5) {
          const codes = [0, 1, 2].map((offset) => `CODE-${(choice % 4) + offset}`);
          await operator.importCodes(card, codes.join('\n'));
          model.stock += codes.filter((code) => !model.imported.has(code) && model.imported.add(code)).length;
        } else if (action === 'wait') {
          world.clock.advanceDays(2);
          model.day += 2;
        } else if (action === 'earn') {
          await members[who]!.log('reading', 20);
          if (!model.earned.has(`${who}:${model.day}`)) model.coins[who]! += 20;
          model.earned.add(`${who}:${model.day}`);
        } else if (action === 'redeem') {
          const recent = requests.filter(
            (other) => other.who === who && other.status !== 'rejected' && model.day - other.day < 7,
          );
          const made = await members[who]!.redeem(card).catch(() => null);
          expect(made !== null).toBe(model.stock > 0 && model.coins[who]! >= PRICE && recent.length < 3);
          if (!made) continue;
          requests.push({ ...made, who, day: model.day });
          model.stock--;
          model.coins[who]! -= PRICE;
        } else if (target && action === 'repeat') {
          expect(await members[target.who]!.redeem(card, { clientId: target.clientId })).toMatchObject({
            id: target.id,
            status: target.status,
          });
        } else if (target) {
          const parts = { params: { id: target.id }, body: { reason: 'No' } };
          await (action === 'cancel'
            ? members[target.who]!.attempt('POST /redemptions/:id/cancel', parts)
            : operator.attempt(`POST /admin/redemptions/:id/${action as 'fulfil' | 'reject'}`, parts));
          if (target.status !== 'pending') continue;
          target.status = action === 'fulfil' ? 'fulfilled' : 'rejected';
          if (action === 'fulfil') continue;
          model.stock++;
          model.coins[target.who]! += PRICE;
        }
      }

      expect(world.stockOf(card)).toBe(model.stock);
      expect(await Promise.all(members.map(async (member) => (await member.me()).coins))).toEqual(
        model.coins,
      );
      const sent = requests.filter(({ status }) => status === 'fulfilled');
      const codes = await Promise.all(
        sent.map(async (request) => (await members[request.who]!.reveal(request)).code),
      );
      expect(new Set(codes).size).toBe(sent.length);
    }),
    { seed: 20_270_106, numRuns: 6, endOnFailure: true },
  );
});
