import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  button,
  choice,
  chooseFile,
  confirm,
  expect,
  field,
  sees,
  signIn,
  test,
  tick,
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { flagPendingRequests, holdUnsentCodes } from '../backend/src/services/rewards/holds.ts';
import type { World } from '../backend/test/support/world.ts';

async function openAdmin(page: Page, world: World, section?: string) {
  await signIn(page, await world.operator());
  await page.goto('/app/admin');
  if (section) await choice(page, section).click();
}

test('the queue shows fraud signals, sends in one tap, acts on many and replaces a code', async ({
  page,
  world,
}) => {
  const card = await world.pool('CODE-1\nCODE-2\nCODE-3', { coinCost: 10 });
  const [walker, reader] = [
    await world.member({ displayName: 'walker', coins: 300 }),
    await world.member({ displayName: 'reader' }),
  ];
  await reader.take(await world.challenge());
  await reader.log('reading', 20);
  const first = await reader.redeem(card);
  await walker.redeem(card);
  await walker.redeem(await world.reward({ title: 'Bottle', kind: 'item' }), { address: '12 Sample Street' });
  await openAdmin(page, world);
  await sees(page, '100% manual');
  await inspect(page, 'queue');

  await field(page, 'Search by member or reward').fill('read');
  await expect(button(page, 'Fulfil')).toBeHidden();
  await button(page, 'Send code').click();
  await sees(page, 'No requests match');
  await field(page, 'Search by member or reward').fill('');
  await tick(page, 'Select Coffee card for walker').click();
  await tick(page, 'Select Bottle for walker').click();
  await button(page, 'Send 2').click();
  await sees(page, 'Bottle · walker: It needs a typed code or a tracking note.');
  await inspect(page, 'bulk');
  await confirm(page, 'Close');

  await reader.reveal(first);
  await reader.call('POST /redemptions/:id/report', { params: first, body: { problem: 'Empty card' } });
  await choice(page, /^Problems/).click();
  await sees(page, 'Code first shown');
  await inspect(page, 'problem');
  await button(page, 'Replace code').click();
  await inspect(page, 'replace');
  await confirm(page, 'Replace code');
  await sees(page, 'No requests match');
  expect(await reader.reveal(first)).toMatchObject({ code: 'CODE-3' });
  expect((await (await world.operator()).call('GET /admin/figures')).faceValues).toMatchObject([
    { delivered: 1500 },
  ]);
});

test('a double tap on Send code pays one member', async ({ page, world }) => {
  const card = await world.pool('CODE-1\nCODE-2', { coinCost: 10 });
  for (const displayName of ['walker', 'reader'])
    await (await world.member({ displayName, coins: 10 })).redeem(card);
  await openAdmin(page, world);
  const send = page.getByRole('button', { name: 'Send code' });
  await expect(send).toHaveCount(2);
  // Taps the moment that the next card arrives, however slow the machine.
  const secondTap = page.waitForFunction(() => {
    const buttons = document.querySelectorAll<HTMLElement>('[aria-label="Send code"]');
    if (buttons.length === 1) buttons[0]!.click();
    return buttons.length === 1;
  });
  await send.first().click();
  await secondTap;

  await sees(page, 'Sent Coffee card for walker');
  await expect(send).toBeEnabled();
  expect((await (await world.operator()).call('GET /admin/figures')).pending).toBe(1);
});

test('after a restore, the queue leads to each held batch', async ({ page, world }) => {
  await world.pool('CODE-1');
  await world.runtime.write(holdUnsentCodes);
  await openAdmin(page, world);
  await sees(page, /^A backup was restored/);
  await inspect(page, 'restored');
  await button(page, 'Review Coffee card').click();
  await sees(page, 'On hold');
  await inspect(page, 'held');
  await button(page, 'Confirm unsent').click();
  await confirm(page, 'Confirm unsent');
  await sees(page, '1 in stock');
});

test('a restored request is flagged, and a note closes it without a second code', async ({ page, world }) => {
  const member = await world.member({ coins: 100 });
  await member.redeem(await world.pool('CODE-1'));
  await world.runtime.write(flagPendingRequests);
  await openAdmin(page, world);
  await sees(page, 'May have been sent');
  await button(page, 'Fulfil').click();
  await page.getByLabel('Tracking note').fill('Sent on Monday');
  await inspect(page, 'restored-request');
  await confirm(page, 'Send');
  await sees(page, 'No requests are waiting');
  expect((await member.call('GET /redemptions')).items).toMatchObject([
    { status: 'fulfilled', codesSent: 0 },
  ]);
});

test('a reward is created, pictured, restocked and archived', async ({ page, world }) => {
  await openAdmin(page, world, 'Catalog');
  await sees(page, 'The catalog is empty');
  await button(page, 'New reward').click();
  await choice(page, 'Sent by hand').click();
  await button(page, 'Save').click();
  await sees(page, 'Use at least 3 characters');
  await inspect(page, 'reward-form');
  for (const [label, value] of [
    ['Title', 'Cinema'],
    ['Price in coins', '1,200'],
    ['Face value', '7,50'],
  ])
    await field(page, label!).fill(value!);
  await button(page, 'Save').click();

  const picture = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await chooseFile(page, 'Choose a picture', 'card.png', picture);
  await expect(page.locator('img[src*="/pictures/"]')).toBeAttached();
  await field(page, 'Stock').fill('25');
  await button(page, 'Save').click();
  await sees(page, '25 in stock');
  await inspect(page, 'reward-editor');
  await button(page, 'Archive').click();
  await expect(button(page, 'Offer again')).toBeVisible();
  expect((await (await world.operator()).call('GET /admin/rewards')).items).toMatchObject([
    { coinCost: 1200, faceCents: 750, stock: 25, archived: true },
  ]);
});

test('codes are previewed masked, corrected, imported and voided', async ({ page, world }) => {
  const card = await world.pool();
  await openAdmin(page, world, 'Catalog');
  await button(page, /Coffee card/).click();
  await button(page, 'Import and manage codes').click();
  await inspect(page, 'codes-empty');
  await chooseFile(
    page,
    'Choose a file',
    'order.csv',
    Buffer.from('Code;Secret;Valid until\nSECRET-0001;77;2/6/2098\n6,1E+15;78;2/6/2098'),
  );
  await choice(page, 'Day first').click();
  await sees(page, /^Line 3: A spreadsheet has damaged/);
  await button(page, 'PIN: None').click();
  await choice(page, 'Secret').click();
  await sees(page, '••••0001 · with PIN · Jun 2, 2098');
  await inspect(page, 'import');
  await button(page, 'Import 1 code').click();
  await sees(page, '1 of 1 unused');

  await field(page, /^Paste codes/).fill('SECRET-0001');
  await button(page, 'Preview').click();
  await sees(page, '0 new · 1 already known · 0 refused');
  await button(page, 'Start again').click();
  await button(page, 'Void unused').click();
  await confirm(page, 'Void unused');
  await sees(page, 'Voided');
  expect(world.stockOf(card)).toBe(0);
});

test('control has figures, pauses, a stop on coins, a trail and an export', async ({ page, world }) => {
  const member = await world.member({ displayName: 'walker', coins: 250 });
  await member.redeem(await world.pool('CODE-1'));
  const { communityId } = await world.challenge();
  await openAdmin(page, world, 'Control');
  for (const words of ['150', 'Pending in USD', /imported codes for Coffee card/]) await sees(page, words);
  await page.getByRole('switch', { name: 'Pause all redemptions' }).click();
  await sees(page, /paused redemptions$/);
  await inspect(page, 'control');

  const download = page.waitForEvent('download');
  await button(page, 'Export requests as CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^\ufeffid,.*"walker"/s);

  await button(page, 'Accounts').click();
  await field(page, 'Search by name or email').fill('wal');
  for (const name of ['Pause redemptions for walker', "Stop this community's coins"]) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
    await inspect(page, name.slice(0, 4));
    await page.goto(`/app/communities/${communityId}`);
  }
});
