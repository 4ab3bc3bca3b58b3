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
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { issueResetCode } from '../backend/src/services/accounts/passwords.ts';

const picture = () =>
  sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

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
  await chooseFile(page, 'Attach a screenshot', 'screen.png', await picture());
  await expect(button(page, 'Remove the screenshot')).toBeVisible();
  await inspect(page, 'bug-report');
  await button(page, 'Send report').click();
  await sees(page, 'Thanks — coins will arrive when we confirm.');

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
  await field(page, 'Current password').fill('first new one');
  await field(page, 'New password').fill('second new one');
  await button(page, 'Save').click();
  await button(page, 'Edit profile').click();
  await chooseFile(page, 'Choose a picture', 'me.png', await picture());
  await field(page, 'Display name').fill('WWWWWWWWWWWWWWWWWWWW');
  await inspect(page, 'edit-profile');
  await button(page, 'Save').click();
  await sees(page, 'WWWWWWWWWWWWWWWWWWWW');

  await button(page, 'Delete account').click();
  for (const warning of [/lose 30 coins/, /^Your wallet has codes/]) await sees(page, warning);
  await field(page, 'Password').fill('second new one');
  await inspect(page, 'delete');
  await confirm(page, 'Delete for good');
  await sees(page, 'Welcome back');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});
