import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  button,
  choice,
  chooseFile,
  confirm,
  expect,
  field,
  logPages,
  openTab,
  sees,
  signIn,
  test,
  text,
  tick,
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { issueResetCode } from '../backend/src/services/accounts/passwords.ts';

const picture = () =>
  sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

/** The error under a field, as opposed to one at the foot of its form. */
const errorAt = (page: Page, label: string) => text(page, label).locator('..').getByRole('alert');

test('a creator publishes a paid community; a member buys, adds, completes and ranks; and they meet live', async ({
  page,
  browser,
  baseURL,
  viewport,
  world,
}) => {
  test.slow();
  await signIn(page, await world.member({ displayName: 'the_host' }));
  await openTab(page, 'Profile');
  await inspect(page, 'profile');
  await page.getByRole('switch', { name: 'Creator mode' }).click();
  await button(page, 'Creator dashboard').click();
  await inspect(page, 'creator-empty');
  await button(page, 'New community').click();
  await field(page, 'Name').fill('Book Club');
  await choice(page, '$2.99 a month').click();
  await chooseFile(page, 'Choose a cover image', 'cover.png', await picture());
  await expect(button(page, /^Cover chosen/)).toBeVisible();
  await inspect(page, 'community-form');
  await button(page, 'Save').click();

  await button(page, 'New challenge').click();
  await button(page, 'Save').click();
  for (const label of ['Title', 'Daily goal']) await expect(errorAt(page, label)).toBeVisible();
  await field(page, 'Title').fill('Twenty pages');
  await choice(page, 'Reading').click();
  await field(page, 'Daily goal').fill('20,5');
  await button(page, 'Save').click();
  await sees(page, 'Enter a whole number');
  await inspect(page, 'challenge-form');
  await field(page, 'Daily goal').fill('20');
  await button(page, 'Save').click();
  await button(page, 'Schedule a session').click();
  await field(page, 'Title').fill('Read along');
  await field(page, /^Time/).fill('1 am');
  await confirm(page, 'Save');
  await expect(errorAt(page, 'Time, such as 18:30')).toHaveText('That time has passed');
  await field(page, /^Time/).fill(
    new Date(Date.now() + 300_000).toLocaleTimeString('en-GB', {
      timeZone: world.timezone,
      timeStyle: 'short',
    }),
  );
  await confirm(page, 'Save');
  await button(page, 'Join Read along').click();
  await button(page, 'Start a timer').click();
  await choice(page, '10:00').click();

  const phone = await browser.newPage({ baseURL, viewport });
  await signIn(phone, await world.member({ displayName: 'the_reader' }));
  await openTab(phone, 'Communities');
  await inspect(phone, 'communities');
  await button(phone, /Book Club/).click();
  await button(phone, 'Join').click();
  await confirm(phone, 'Buy');
  await button(phone, 'Add 1 challenge').click();
  await logPages(phone, '20');
  await sees(phone, 'Done');
  await phone.goto('/app/communities');
  await button(phone, /Book Club/).click();
  await inspect(phone, 'community');
  await button(phone, 'Leaderboard').click();
  await sees(phone, 'the_reader (You)');
  await inspect(phone, 'leaderboard');
  await phone.context().setOffline(true);
  await sees(phone, 'Offline');
  await phone.context().setOffline(false);
  await phone.goBack();

  await button(phone, 'Join Read along').click();
  await expect(phone.getByRole('timer')).toHaveText(/^9:/);
  await choice(phone, 'Questions').click();
  await field(phone, 'Your question').fill('Which chapter?');
  await button(phone, 'Send').click();
  await choice(page, 'Questions (1)').click();
  await button(page, 'Upvote').click();
  await phone.context().setOffline(true);
  await sees(phone, 'Offline');
  await button(page, 'Answer').click();
  await field(page, 'Your answer').fill('The third');
  await confirm(page, 'Send');
  await phone.context().setOffline(false);
  await sees(phone, 'The third');
  await inspect(page, 'live');
  await phone.close();

  await page.goBack();
  await sees(page, '$2.99');
  await inspect(page, 'studio');
});

test('check 8: past the limit, the coach offers an upgrade and sends no request', async ({ page, world }) => {
  const member = await world.member();
  for (let count = 0; count < 9; count++)
    await member.call('POST /coach', { body: { message: 'Any tips?' } });
  await signIn(page, member);
  await openTab(page, 'Coach');
  await page
    .context()
    .route('**/coach', (route) => (route.request().method() === 'POST' ? route.abort() : route.continue()));
  await field(page, 'Message').fill('My knee hurts');
  await button(page, 'Send').click();
  await sees(page, 'Coach is unavailable, try again');
  await page.context().unrouteAll();
  await button(page, 'Send').click();
  await sees(page, /consult a doctor/);
  await sees(page, '0 of 10 messages left today');
  await inspect(page, 'coach');

  const posts: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await field(page, 'Message').fill('One more');
  await button(page, 'Send').click();
  await confirm(page, 'Upgrade');
  expect(posts).toEqual([]);
  await button(page, 'Get Pro').click();
  await confirm(page, 'Buy');
  await button(page, 'Restore purchases').click();
  await sees(page, 'Your purchases are up to date');
  await inspect(page, 'paywall');
  await page.goBack();
  await sees(page, '40 of 50 messages left today');

  await page.goto('/app/subscriptions');
  await button(page, 'Cancel renewal').click();
  await sees(page, /Ends on/);
  await inspect(page, 'subscriptions');
});

test('check 11: a confirmed bug report pays 25 coins', async ({
  page,
  browser,
  baseURL,
  viewport,
  world,
}) => {
  const member = await world.member();
  await signIn(page, member);
  await page.goto('/app/report');
  await field(page, 'What went wrong?').fill('The chart is empty after midnight.');
  await chooseFile(page, 'Attach a screenshot', 'screen.png', Buffer.from('not a picture'));
  await expect(button(page, 'Remove the screenshot')).toBeVisible();
  await inspect(page, 'bug-report');
  await button(page, 'Send report').click();
  await sees(page, 'Thanks — coins will arrive when we confirm.');
  await sees(page, /^Your report arrived without its screenshot/);
  await inspect(page, 'bug-report-sent');
  await chooseFile(page, 'Attach a screenshot', 'screen.png', await picture());
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(button(page, 'Done')).toBeEnabled();

  const desk = await browser.newPage({ baseURL, viewport });
  await signIn(desk, await world.operator());
  await desk.goto('/app/admin');
  await choice(desk, 'Reports').click();
  await expect(desk.getByRole('img', { name: 'Screenshot' }).first()).toBeAttached();
  await inspect(desk, 'reports');
  await button(desk, 'Confirm').click();
  await sees(desk, 'No reports are waiting');
  await desk.close();
  expect(await member.me()).toMatchObject({ coins: 25 });
});

test('a member resets and changes the password, edits the profile, and deletes the account after a warning', async ({
  page,
  world,
}) => {
  const member = await world.member({ coins: 130 });
  await (await world.operator()).fulfil(await member.redeem(await world.pool('CODE-1')));
  await page.goto('/app/');
  await inspect(page, 'sign-in');
  await button(page, 'Forgot your password?').click();
  await field(page, 'Email').fill(member.email);
  await field(page, 'Reset code').fill(await world.runtime.write((ctx) => issueResetCode(ctx, member.email)));
  await field(page, 'New password').fill('first new one');
  await inspect(page, 'reset');
  await button(page, 'Reset password').click();

  await openTab(page, 'Profile');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('second new one');
  await button(page, 'Save').click();
  await expect(errorAt(page, 'Current password')).toHaveText('The password is wrong.');
  await field(page, 'Current password').fill('first new one');
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Save').click();
  await button(page, 'Edit profile').click();
  await tick(page, 'Reading').click();
  await button(page, 'Back').click();
  await confirm(page, 'Not now');
  await field(page, 'Display name').fill('person2');
  await button(page, 'Save').click();
  await expect(errorAt(page, 'Display name')).toHaveText('Someone already has that name.');
  await chooseFile(page, 'Choose a picture', 'me.png', await picture());
  await field(page, 'Display name').fill('WWWWWWWWWWWWWWWWWWWW');
  await inspect(page, 'edit-profile');
  await button(page, 'Save').click();
  await sees(page, 'WWWWWWWWWWWWWWWWWWWW');

  await button(page, 'Delete account').click();
  for (const warning of [/lose 30 coins/, /^Your wallet has codes/]) await sees(page, warning);
  await field(page, 'Password').fill('a guess');
  await confirm(page, 'Delete for good');
  await expect(errorAt(page, 'Password')).toHaveText('The password is wrong.');
  await field(page, 'Password').fill('second new one');
  await inspect(page, 'delete');
  await confirm(page, 'Delete for good');
  await sees(page, 'Welcome back');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});

test('the coach offers an upgrade when another device used the last message', async ({ page, world }) => {
  const member = await world.member();
  await signIn(page, member);
  await openTab(page, 'Coach');
  await sees(page, '10 of 10 messages left today');
  for (let count = 0; count < 10; count++)
    await member.call('POST /coach', { body: { message: `Tip ${count}?` } });
  await field(page, 'Message').fill('One more');
  await button(page, 'Send').click();
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expect(text(page, 'Tip 9?')).toBeInViewport();
});

test('restoring keeps the latest plan, not one whose purchase failed before it', async ({ page, world }) => {
  const member = await world.member();
  await signIn(page, member);
  await page.goto('/app/plans');
  await page.context().route('**/billing/entitlements', (route) => route.abort(), { times: 1 });
  await button(page, 'Get Pro').click();
  await confirm(page, 'Buy');
  await expect(page.getByRole('alert')).toBeVisible();
  await confirm(page, 'Not now');
  await button(page, 'Get Elite').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await confirm(page, 'Buy');
  await button(page, 'Restore purchases').click();
  await sees(page, 'Your purchases are up to date');
  expect(await member.me()).toMatchObject({ tier: 'elite' });
});

test('a lapsed member is told so, and can leave', async ({ page, world }) => {
  const member = await world.member();
  const { id } = await world.community({
    name: 'The Very Long Early Morning Reading Club',
    priceTier: 'monthly_1',
  });
  world.clock.advanceDays(-40);
  await member.buy(`community:${id}`);
  await member.add(await world.challenge({ communityId: id }));
  world.clock.advanceDays(40);
  await signIn(page, member);
  await page.goto(`/app/communities/${id}`);
  await expect(page).toHaveTitle('The Very Long Early Morning Reading Club');
  await sees(page, 'Your membership has ended');
  await inspect(page, 'community-lapsed');
  await button(page, 'Leave').click();
  await sees(page, 'Coming back costs $2.99 a month.');
  await confirm(page, 'Leave');
  await expect(button(page, 'Join')).toBeVisible();
  await button(page, 'Back').click();
  await sees(page, 'Join a community to add challenges');
  await expect(button(page, 'Renew')).toBeHidden();
});

test("a leaderboard fits the widest name, never shows another period's XP, and is fresh on return", async ({
  page,
  world,
}) => {
  const [member, rival] = [
    await world.member({ displayName: 'W'.repeat(20) }),
    await world.member({ displayName: 'rival' }),
  ];
  const challenge = await world.challenge();
  for (const person of [member, rival]) await person.take(challenge);
  await member.log('reading', 20);
  await signIn(page, member);
  await page.goto(`/app/communities/${challenge.communityId}`);
  await button(page, 'Leaderboard').click();
  await inspect(page, 'leaderboard-long');

  await page.context().route('**/leaderboard?*period=all*', () => undefined);
  await choice(page, 'All time').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await rival.log('reading', 20);
  await button(page, 'Back').click();
  await sees(page, 'rival');
});

test("a live room keeps the reader's place, outlasts an access token, and is gone once cancelled", async ({
  page,
  browser,
  baseURL,
  viewport,
  world,
}) => {
  const [host, member, community] = [await world.creator(), await world.member(), await world.community()];
  await member.join(community.id);
  const session = await host.call('POST /communities/:id/sessions', {
    params: community,
    body: { clientId: 's', title: 'Read along', kind: 'qa', startsAt: world.clock.now() },
  });
  const stage = await browser.newPage({ baseURL, viewport });
  for (const [screen, person] of [
    [stage, host],
    [page, member],
  ] as const) {
    await signIn(screen, person);
    await screen.goto(`/app/communities/${community.id}`);
    await button(screen, 'Join Read along').click();
  }
  const say = async (screen: Page, label: string, start: string) => {
    await field(screen, label).fill(`${start} ${'and so on '.repeat(45)}`);
    await screen.keyboard.press('Enter');
    await expect(field(screen, label)).toHaveValue('');
    await expect(field(screen, label)).toBeFocused();
  };

  for (const start of ['One', 'Two', 'Three', 'Four']) await say(stage, 'Message', start);
  await expect(text(page, /^Four/)).toBeInViewport();
  await text(page, /^One/).scrollIntoViewIfNeeded();
  await say(stage, 'Message', 'Five');
  await sees(page, /^Five/);
  await expect(text(page, /^One/)).toBeInViewport();

  await choice(page, 'Questions').click();
  for (const start of ['Who', 'What', 'When', 'Why']) await say(page, 'Your question', start);
  await expect(text(page, /^Why/)).toBeInViewport();
  await choice(stage, 'Questions (4)').click();
  await expect(text(stage, /^Who/)).toBeInViewport();
  await stage.context().setOffline(true);
  await expect(button(stage, 'Upvote')).toBeDisabled();
  await stage.close();

  await choice(page, 'Chat').click();
  await expect(text(page, /^Five/)).toBeInViewport();
  const renewal = page.waitForResponse('**/auth/refresh');
  world.clock.advance(31 * 60_000);
  await renewal;
  await sees(page, '1 person here');

  await host.call('DELETE /sessions/:id', { params: session });
  await sees(page, 'This session is over.');
  await button(page, 'Back').click();
  await sees(page, 'This week');
  await expect(button(page, 'Join Read along')).toBeHidden();
});
