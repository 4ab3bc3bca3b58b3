import { MAX_IMPORT_BYTES } from '@fitness/domain/rules/giftCodes';
import { expect, test } from 'vitest';

import { testWorld } from './support/testWorld.ts';

test('a dry run changes nothing, duplicates are caught across rewards, and a large file is refused', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const [card, other] = [await world.pool(), await world.pool('AAAA-BBBB-0001')];
  const file = 'aaaabbbb0001\nAAAA-BBBB-0002\nAAAA-BBBB-0002';

  const preview = await operator.importCodes(card, file, { dryRun: true });
  expect([preview, world.stockOf(card)]).toMatchObject([{ imported: 1, duplicates: 2 }, 0]);
  expect(JSON.stringify(preview)).not.toMatch(/AAAA/i);
  await operator.importCodes(card, file);
  expect([world.stockOf(card), world.stockOf(other)]).toEqual([1, 1]);
  await expect(operator.importCodes(card, Buffer.alloc(MAX_IMPORT_BYTES + 1, 'A'))).rejects.toThrow('413');
});

test('an import that fails midway leaves no stock, and can be repeated', async () => {
  const world = await testWorld({ logger: false });
  const operator = await world.operator();
  const card = await world.pool();
  const file = Array.from({ length: 2500 }, (_, index) => `CODE-${index}`).join('\n');
  const exec = (statement: string) => world.runtime.read(({ db }) => db.$client.exec(statement));

  exec(
    `create trigger outage after insert on gift_codes when new.id > 1500 begin select raise(abort, 'outage'); end`,
  );
  await expect(operator.importCodes(card, file)).rejects.toThrow('500');
  expect(world.stockOf(card)).toBe(0);
  exec('drop trigger outage');
  expect(await operator.importCodes(card, file)).toMatchObject({ imported: 2500, duplicates: 0 });
});

test('the earliest expiry goes first; an expired or voided code gives way, and with none left the request is flagged', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 300 });
  const card = await world.pool(
    'code,expiry\nNEVER-1,\nLATE-1,2027-06-01\nSOON-1,2027-03-17\nSOON-2,2027-03-18\nSTALE-1,2027-03-16',
  );
  expect(world.stockOf(card)).toBe(4);

  const [first, second, third] = [
    await member.redeem(card),
    await member.redeem(card),
    await member.redeem(card),
  ];
  await expect(member.reveal(first)).rejects.toThrow('404');
  expect(await operator.fulfil(first)).toMatchObject({ expiresOn: '2027-03-17' });
  world.clock.advanceDays(9);
  await operator.fulfil(second);
  expect([await member.reveal(first), await member.reveal(second)]).toMatchObject([
    { code: 'SOON-1' },
    { code: 'NEVER-1' },
  ]);

  const [batch] = (await operator.call('GET /admin/rewards/:id/batches', { params: card })).items;
  await operator.call('POST /admin/batches/:id/void', { params: batch! });
  await expect(operator.fulfil(third)).rejects.toThrow('no_code');
  expect((await operator.call('GET /admin/redemptions', { query: { view: 'flagged' } })).items).toMatchObject(
    [{ flags: ['noCode'] }],
  );

  await operator.importCodes(card, 'FRESH-1');
  expect(world.stockOf(card)).toBe(0);
  await operator.fulfil(third);
  expect(await member.reveal(third)).toMatchObject({ code: 'FRESH-1' });
});

test('a replacement costs nothing, happens once, and the bad code never returns', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 100 });
  const card = await world.pool('BAD-1\nGOOD-1\nSPARE-1');
  const request = await operator.fulfil(await member.redeem(card));
  const replace = () =>
    operator.call('POST /admin/redemptions/:id/replace', { params: request, body: { codesSent: 1 } });

  await replace();
  await expect(replace()).rejects.toThrow('already_replaced');
  expect([await member.reveal(request), await member.me(), world.stockOf(card)]).toMatchObject([
    { code: 'GOOD-1' },
    { coins: 0 },
    1,
  ]);
});

test('a wrong import is repaired by voiding it and asking for its unsent codes again', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const member = await world.member({ coins: 200 });
  const [wrong, right] = [await world.pool('CARD-1\nCARD-2'), await world.pool()];
  await operator.fulfil(await member.redeem(wrong));
  const [batch] = (await operator.call('GET /admin/rewards/:id/batches', { params: wrong })).items;
  await operator.call('POST /admin/batches/:id/void', { params: batch! });

  const file = 'code,pin\nCARD-1,1111\nCARD-2,2222';
  expect(await operator.importCodes(right, file)).toMatchObject({ imported: 0, duplicates: 2, voided: 1 });
  expect(await operator.importCodes(right, file, { reuseVoided: true })).toMatchObject({
    imported: 1,
    duplicates: 1,
  });
  expect(await member.reveal(await operator.fulfil(await member.redeem(right)))).toMatchObject({
    code: 'CARD-2',
    pin: '2222',
  });
});

test('a pending request is paid at the value that it was made for, and a typed PIN is never dropped', async () => {
  const world = await testWorld();
  const operator = await world.operator();
  const card = await world.pool('code,expiry\nCARD-1,2098-11-30');
  const request = await (await world.member({ coins: 100 })).redeem(card);
  await expect(operator.fulfil(request, { pin: '1111' })).rejects.toThrow('needs its code');

  const [batch] = (await operator.call('GET /admin/rewards/:id/batches', { params: card })).items;
  expect(batch).toMatchObject({ free: 0, reserved: 1, firstExpiry: '2098-11-30' });
  await operator.call('POST /admin/batches/:id/void', { params: batch! });
  await expect(
    operator.call('PATCH /admin/rewards/:id', { params: card, body: { faceCents: 5000 } }),
  ).rejects.toThrow('old value');
  await expect(world.reward({ faceCents: 500, currency: 'UDS' })).rejects.toThrow('three-letter code');
});
