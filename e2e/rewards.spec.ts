import type { Page } from '@playwright/test';

import {
  button,
  choice,
  confirm,
  expect,
  field,
  goOffline,
  logPages,
  openTab,
  sees,
  signIn,
  test,
  tick,
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';

import { shiftDay } from '@fitness/domain/rules/days';

async function openReward(page: Page, name: string) {
  await openTab(page, 'Rewards');
  await button(page, new RegExp(name)).click();
}

test('the catalog groups by brand, filters, sorts, follows the country and gives each reason', async ({
  page,
  world,
}) => {
  const coffee = {
    brand: 'Bean There',
    category: 'food',
    currency: 'USD',
    terms: 'One per visit.',
    arrival: 'Within a day',
  } as const;
  await world.reward({ ...coffee, title: 'Bean There $5', faceCents: 500, coinCost: 100 });
  await world.reward({ ...coffee, title: 'Bean There $10', faceCents: 1000, coinCost: 180, stock: 0 });
  await world.reward({
    title: 'Bücherei',
    category: 'books',
    countries: ['DE'],
    coinCost: 120,
    faceCents: 750,
    currency: 'EUR',
  });
  await world.reward({
    title: 'A running shirt with a very long name that goes on and on',
    kind: 'item',
    category: 'gear',
    minLevel: 10,
    coinCost: 2400,
  });
  const member = await world.member({ coins: 150 });
  await signIn(page, member);
  await openTab(page, 'Rewards');
  for (const words of ['$5 to $10', 'Needs level 10', 'Choose your country first']) await sees(page, words);
  await inspect(page, 'catalog');

  const cards = page.getByRole('button', { name: /Bean|Bücherei|shirt/ });
  await button(page, 'Sort: Lowest price').click();
  await choice(page, 'Highest price').click();
  const topOf = async (name: RegExp) => (await button(page, name).boundingBox())!.y;
  await expect.poll(async () => (await topOf(/shirt/)) < (await topOf(/Bücherei/))).toBe(true);
  await tick(page, 'I can afford').click();
  await expect(cards).toHaveCount(2);
  await field(page, 'Search rewards').fill('buch');
  await expect(cards).toHaveAccessibleName(/Bücherei/);
  await tick(page, 'Gear').click();
  await button(page, 'Clear search and filters').click();
  await button(page, 'Choose your country').click();
  await field(page, 'Search countries').fill('fra');
  await inspect(page, 'country');
  await choice(page, 'France').click();
  await expect(cards).toHaveCount(2);

  await button(page, /Bean There/).click();
  await sees(page, 'One per visit.');
  await choice(page, '$10 · 180').click();
  await sees(page, 'Sold out');
  await expect(button(page, 'Redeem')).toBeDisabled();
  await inspect(page, 'reward');

  await choice(page, '$5 · 100').click();
  await (await world.operator()).call('PUT /admin/pause', { body: { paused: true } });
  await page.reload();
  await sees(page, 'Redemptions are paused');
  await goOffline(page);
  await sees(page, 'Offline');
});

test('a saving goal shows on Today with an estimate, and a level-up says what it unlocked', async ({
  page,
  world,
}) => {
  world.clock.advanceDays(-3);
  const member = await world.member();
  await member.take(await world.challenge({ xpReward: 15 }));
  for (let day = 0; day < 3; day++) await member.log('reading', 20).then(() => world.clock.advanceDays(1));
  await world.reward({ minLevel: 2 });
  await signIn(page, member);
  await openReward(page, 'Coffee card');
  await button(page, 'Save for this').click();
  await expect(button(page, 'Stop saving for this')).toBeVisible();
  await page.goto('/app/today');
  await sees(page, 'about 7 days');
  await inspect(page, 'today-saving');
  await logPages(page, '20');
  await sees(page, 'Unlocked in Rewards: Coffee card');
  await inspect(page, 'level-up');
});

test('an item asks for an address, a changed price is shown again, and cancelling refunds', async ({
  page,
  world,
}) => {
  const bottle = await world.reward({ title: 'Steel bottle', kind: 'item' });
  const member = await world.member({ coins: 150 });
  await signIn(page, member);
  await openReward(page, 'Steel bottle');
  await button(page, 'Redeem').click();
  await confirm(page, 'Redeem');
  await sees(page, 'Enter your name and full address');
  await field(page, 'Delivery address').fill('12 Sample Street\nSampletown');
  await confirm(page, 'Close');
  await inspect(page, 'keep-editing');
  await confirm(page, 'Keep editing');
  await (
    await world.operator()
  ).call('PATCH /admin/rewards/:id', { params: bottle, body: { coinCost: 120 } });
  await confirm(page, 'Redeem');
  await sees(page, 'The price is now 120 coins.');
  await sees(page, '−120');
  await inspect(page, 'confirm');
  await confirm(page, 'Redeem');
  await sees(page, '120 coins held');

  await button(page, 'Cancel request').click();
  await confirm(page, 'Cancel request');
  await sees(page, '120 coins refunded');
  expect(await member.me()).toMatchObject({ coins: 150 });
});

test('after a lost reply and a restart, the app finds out what happened', async ({ page, world }) => {
  await world.reward();
  const member = await world.member({ coins: 200 });
  await signIn(page, member);
  await openReward(page, 'Coffee card');
  await page
    .context()
    .route('**/redemptions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Redeem').click();
  await confirm(page, 'Redeem');
  await sees(page, /^No answer came/);
  await page.goto('/app/today');
  await sees(page, /Coffee card went through/);
  await inspect(page, 'toast');
  expect(await member.me()).toMatchObject({ coins: 100 });
});

test('the wallet has a badge, hides its code, warns of expiry, takes a report and stores no code', async ({
  page,
  world,
}) => {
  const operator = await world.operator();
  const member = await world.member({ coins: 300 });
  const card = await world.pool(
    `code,pin,expiry\nSECRET-7K2M,0042,${shiftDay(world.clock.now().slice(0, 10), 12)}`,
  );
  await operator.call('POST /admin/redemptions/:id/reject', {
    params: await member.redeem(card),
    body: { reason: 'Asked for twice' },
  });
  await operator.fulfil(await member.redeem(card));
  await signIn(page, member);
  const tab = page.getByRole('tab', { name: 'Rewards' });
  await expect(tab).toContainText('2');
  await tab.click();
  await choice(page, 'Wallet (2)').click();
  await expect(tab).not.toContainText('2');
  for (const words of ['Asked for twice', '100 coins refunded', /^Expires in 1\d days/])
    await sees(page, words);

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Show code').click();
  await inspect(page, 'wallet');
  await button(page, 'Copy PIN').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('0042');
  await button(page, 'Mark as used').click();
  await sees(page, 'Used');
  await button(page, "This code doesn't work").click();
  await field(page, 'What happened?').fill('The till says it is empty');
  await confirm(page, 'Send report');
  await sees(page, 'An operator is looking into your report.');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('SECRET');
});

test('the statement has a chart, filters and capped grants, and says when it cannot load', async ({
  page,
  world,
}) => {
  const member = await world.member();
  for (let count = 0; count < 3; count++) await member.take(await world.challenge({ coinReward: 20 }));
  await member.log('reading', 20);
  await member.redeem(await world.reward({ coinCost: 30 }));
  await signIn(page, member);
  await page.goto('/app/rewards?view=coins');
  for (const words of ['The daily cap kept back 10 coins', 'Balance 20', /50 earned, 30 spent/])
    await sees(page, words);
  await inspect(page, 'statement');
  await choice(page, 'Refunds').click();
  await sees(page, 'No coins here yet');

  await page.context().route('**/me/ledger?*', (route) => route.fulfill({ status: 500 }));
  await choice(page, 'Redeemed').click();
  await sees(page, "That didn't load");
  await inspect(page, 'statement-failing');
});
