import { button, expect, field, logPages, openTab, sees, signIn, test, text } from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { PASSWORD } from '../backend/test/support/world.ts';

test('a new account joins, completes, earns, redeems and sees its code', async ({
  page,
  world,
  browser,
  baseURL,
}) => {
  await world.challenge({ xpReward: 60, coinReward: 20 });
  await world.reward({ coinCost: 15 });

  await page.goto('/');
  await button(page, 'New here? Create an account').click();
  await page.getByLabel('Email').last().fill('new@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByLabel('Display name').fill('newcomer');
  await page.getByRole('checkbox', { name: 'Reading' }).click();
  await button(page, 'Continue').click();
  for (const step of [2, 3, 4, 5]) {
    await sees(page, `Step ${step} of 5`);
    if (step === 4) await inspect(page, 'onboarding');
    await button(page, 'Skip').click();
  }

  await expect(text(page, 'Suggested for you')).toBeVisible();
  await button(page, /^Page Turners/).click();
  await button(page, 'Join').click();
  await button(page, 'Add 1 challenge').click();
  await logPages(page, '20');
  await expect(text(page, 'Level 2!')).toBeVisible();
  await button(page, 'Keep going').click();
  await page.goBack();
  await expect(page.getByTestId('figure-XP')).toContainText('60');
  await expect(page.getByTestId('figure-Coins')).toContainText('20');
  await expect(text(page, '1 day')).toBeVisible();

  await openTab(page, 'Rewards');
  await button(page, /Coffee card/).click();
  await button(page, 'Redeem').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Redeem' }).click();
  await expect(text(page, 'Pending')).toBeVisible();

  const desk = await browser.newPage({ baseURL });
  await signIn(desk, await world.operator());
  await openTab(desk, 'Profile');
  await button(desk, 'Admin queue').click();
  await button(desk, 'Fulfil').click();
  await desk.getByLabel('Gift code').fill('TEST-1234');
  await button(desk, 'Send').click();
  await expect(text(desk, 'No requests are waiting')).toBeVisible();
  await desk.close();

  await page.reload();

  await button(page, 'Show code').click();
  await expect(text(page, 'TEST-1234')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('TEST-1234');
});

test('a mistyped log is explained or undone, and leaving names what goes', async ({ page, world }) => {
  const member = await world.member();
  const challenge = await world.challenge();
  await member.take(challenge, await world.challenge({ title: 'Forty pages', goal: 40 }));
  await signIn(page, member);
  await logPages(page, '1,2,3');
  await expect(text(page, 'Enter a number, such as 20')).toBeVisible();
  await page.getByLabel('Add pages').fill('12');
  await button(page, 'Log').click();
  await expect(text(page, '12 / 20 pages')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, '0 / 20 pages')).toBeVisible();

  await page.goto(`/app/communities/${challenge.communityId}`);
  await button(page, 'Leave').click();
  await expect(text(page, 'These leave Today: Twenty pages, Forty pages.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect(button(page, 'Join')).toBeVisible();
  expect((await member.today()).challenges).toEqual([]);
});

test('an expired access token is renewed, and the next account sees nothing of the last', async ({
  page,
  world,
}) => {
  await signIn(page, await world.member({ coins: 77 }));
  world.clock.advance(3_600_000);
  await openTab(page, 'Communities');
  await expect(text(page, 'No communities found')).toBeVisible();
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(text(page, 'Welcome back')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('@example.com');
  await signIn(page, await world.member());
  await expect(page.getByTestId('figure-Coins')).not.toContainText('77');
});

test('steps typed with a thousands mark are read and shown as thousands', async ({ page, world }) => {
  const member = await world.member();
  await member.take(await world.challenge({ title: 'Long walk', kind: 'steps', goal: 12_000 }));
  await signIn(page, member);
  await button(page, 'Add or log').click();
  await button(page, 'Add progress Long walk').click();
  await page.getByLabel('Add steps').fill('10,000');
  await button(page, 'Log').click();
  await expect(text(page, '10,000 / 12,000 steps')).toBeVisible();
});
