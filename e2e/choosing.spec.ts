import {
  button,
  confirm,
  expect,
  field,
  goOffline,
  isStored,
  openTab,
  sees,
  signIn,
  test,
  tick,
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { Member } from '../backend/test/support/caller.ts';
import type { World } from '../backend/test/support/world.ts';

import { dayOf, instantAt, shiftDay } from '@fitness/domain/rules/days';

const FORTNIGHT = [25, 8, 30, 22, 0, 28, 24, 12, 26, 30, 9, 22, 15, 27];
const todayTitles = async (member: Member) =>
  (await member.today()).challenges.map(({ challenge }) => challenge.title);
const dayFromNow = (world: World, days: number) => shiftDay(dayOf(world.clock.now(), world.timezone), days);

test('a new member fills Today in three taps, from a starter set', async ({ page, world }) => {
  await world.challenge({ title: 'Five pages', goal: 5 });
  await world.challenge({ title: 'Fifty pages', goal: 50 });
  await world.challenge({ title: 'Short walk', kind: 'steps', goal: 3000 });
  const member = await world.member({ interests: ['reading'] });
  await signIn(page, member);
  await inspect(page, 'today-empty');
  await openTab(page, 'Communities');

  await button(page, /Page Turners/).click();
  await button(page, 'Join').click();
  await expect(tick(page, /Five pages/)).toBeChecked();
  await inspect(page, 'starter');
  await button(page, 'Add 2 challenges').click();
  await sees(page, '0 of 2 done');
  await expect.poll(() => todayTitles(member)).toEqual(['Five pages', 'Short walk']);
});

test('the picker suggests with reasons, searches, filters, previews, and pays at once for a goal already met', async ({
  page,
  world,
}) => {
  const member = await world.member();
  await member.join((await world.challenge()).communityId);
  await world.challenge({
    title: 'Märchen: a story a night, read aloud to whoever will listen',
    goal: 60,
    startDate: dayFromNow(world, 3),
  });
  await world.challenge({ title: 'Daily run', kind: 'run', goal: 3, endDate: dayFromNow(world, 2) });
  await world.history(member, 'reading', FORTNIGHT);
  await member.log('reading', 25);
  await signIn(page, member);
  await button(page, 'Choose challenges').click();
  await sees(page, 'You reached this on 9 of the last 14 days');
  await inspect(page, 'picker');
  await button(page, 'Never suggest Daily run').click();
  await expect(button(page, 'Never suggest Daily run')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'Never suggest Daily run').click();
  await expect(button(page, 'Never suggest Daily run')).toBeHidden();

  await field(page, 'Search challenges').fill('MARCH');
  await expect(page.getByRole('button', { name: /^Add .*(pages|listen|run)$/ })).toHaveCount(1);
  await sees(page, 'A stretch');
  await tick(page, 'Automatic').click();
  await sees(page, 'No challenges match');
  await inspect(page, 'picker-empty');
  await button(page, 'Clear search and filters').click();

  await button(page, /Daily run 3 km/).click();
  await sees(page, /^Location, not/);
  await page.goBack();
  await button(page, /Twenty pages 20 pages/).click();
  for (const words of ['Good fit', '25 pages', '20 XP and 10 coins a day']) await sees(page, words);
  await inspect(page, 'preview');
  await button(page, 'Add to Today').click();
  await sees(page, 'Done');
  expect(await member.me()).toMatchObject({ coins: 10 });
});

test('adding joins a free community, and buys a paid one, which lapses and renews', async ({
  page,
  world,
}) => {
  await world.challenge();
  const { id: communityId } = await world.community({ name: 'Book Club', priceTier: 'monthly_2' });
  await world.challenge({ communityId, title: 'Forty pages', goal: 40 });
  const member = await world.member();
  await signIn(page, member);
  await button(page, 'Add or log').click();
  await button(page, 'Add a challenge').click();
  await button(page, 'Join and add Twenty pages').click();
  await sees(page, 'Your day: 1 challenge · 20 XP');
  await button(page, 'Join for $4.99 a month and add Forty pages').click();
  await inspect(page, 'buy');
  await confirm(page, 'Buy');
  await sees(page, 'The same pages count for Twenty pages and Forty pages.');

  await expect.poll(() => todayTitles(member)).toHaveLength(2);
  world.clock.advanceDays(32);
  await page.goto('/app/today');
  await sees(page, /^Your membership of Book Club has lapsed/);
  await button(page, 'Renew').click();
  await confirm(page, 'Buy');
  await sees(page, '0 / 40 pages');
});

test('managing: drag and buttons, days, a reminder, Undo, and a warning about the last one', async ({
  page,
  world,
}) => {
  const member = await world.member();
  await member.take(
    await world.challenge(),
    await world.challenge({ title: 'Quiet time', kind: 'meditation' }),
  );
  await page.clock.install();
  await signIn(page, member);
  await button(page, 'Manage').click();
  await inspect(page, 'manage');
  const handle = (await button(page, 'Drag Twenty pages').boundingBox())!;
  await page.mouse.move(handle.x + 20, handle.y + 20);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(handle.x + 20, handle.y + 150, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => todayTitles(member)).toEqual(['Quiet time', 'Twenty pages']);
  await button(page, 'Move Twenty pages up').click();

  await button(page, /Twenty pages Every day/).click();
  const restDay = new Date(`${dayFromNow(world, 1)}T12:00Z`).toLocaleDateString('en', {
    weekday: 'short',
    timeZone: 'UTC',
  });
  await tick(page, restDay).click();
  await button(page, /^Reminder/).click();
  await field(page, /^Time/).fill('2.30 pm');
  await confirm(page, 'Save');
  await inspect(page, 'plan');
  await page.goBack();
  await button(page, 'Remove Twenty pages').click();
  await inspect(page, 'undo');
  await button(page, 'Undo').click();
  await expect
    .poll(async () => (await member.today()).challenges)
    .toMatchObject([{ reminder: '14:30', weekdays: { length: 6 } }, {}]);

  await button(page, 'Remove Quiet time').click();
  await sees(page, /^Nothing is planned on/);
  await button(page, 'Remove Twenty pages').click();
  await sees(page, 'Remove your last challenge?');
  await confirm(page, 'Not now');
  await page.clock.pauseAt(Date.parse(instantAt(dayFromNow(world, 0), '14:30', world.timezone)) - 1000);
  await page.clock.resume();
  await sees(page, 'Time for Twenty pages');
});

test('a run of wins offers a step up, and ended, upcoming and changed challenges are explained', async ({
  page,
  world,
}) => {
  world.clock.advanceDays(-8);
  const member = await world.member();
  const changed = await world.challenge({
    title: 'Quiet time',
    kind: 'meditation',
    endDate: dayFromNow(world, 10),
  });
  await member.take(
    await world.challenge(),
    changed,
    await world.challenge({ title: 'Short read', goal: 5, endDate: dayFromNow(world, 3) }),
    await world.challenge({ title: 'Spring walk', kind: 'walk', startDate: dayFromNow(world, 20) }),
  );
  await world.challenge({ title: 'Thirty pages', goal: 30 });
  world.clock.advanceDays(8);
  await world.history(member, 'reading', Array(7).fill(32));
  await (await world.creator()).call('PATCH /challenges/:id', { params: changed, body: { goal: 25 } });
  await signIn(page, member);
  for (const words of ['Ends in 2 days', 'Changed', /^Starts /]) await sees(page, words);
  await inspect(page, 'today-full');

  await button(page, 'Manage').click();
  await sees(page, 'You met it on 3 of 4 days');
  await inspect(page, 'advice');
  await button(page, 'Swap for Thirty pages').click();
  await expect.poll(() => todayTitles(member)).toEqual(['Thirty pages', 'Quiet time']);
  await button(page, /Quiet time Every day/).click();
  await sees(page, /^The creator changed this challenge.*25 minutes a day/);
  await page.goBack();
  await button(page, 'Find similar').click();
  await expect(button(page, 'Add Twenty pages')).toBeVisible();
});

test("offline, one's communities' challenges are searched, added and reordered, and sync in order", async ({
  page,
  world,
}) => {
  const member = await world.member();
  await member.take(await world.challenge());
  await world.challenge({ title: 'Quiet time', kind: 'meditation' });
  await signIn(page, member);
  await isStored(page, 'Quiet time');
  await goOffline(page);
  await page.goto('/app/add');
  await field(page, 'Search challenges').fill('qui');
  await button(page, 'Add Quiet time').click();
  await inspect(page, 'picker-offline');
  await button(page, 'Done').click();
  await button(page, 'Manage').click();
  await button(page, 'Move Quiet time up').click();
  await sees(page, /^2 changes waiting to sync/);
  await page.context().setOffline(false);
  await expect.poll(() => todayTitles(member)).toEqual(['Quiet time', 'Twenty pages']);
});

test('a double tap adds once and removes once, and a failing server leaves the stored challenges to choose from', async ({
  page,
  world,
}) => {
  const member = await world.member();
  for (const title of ['First', 'Second', 'Third']) await member.take(await world.challenge({ title }));
  await world.challenge({ title: 'Quiet time', kind: 'meditation' });
  await signIn(page, member);
  await isStored(page, 'Quiet time');
  await page.context().route(/\/challenges\?.*sort=/, (route) => route.fulfill({ status: 500 }));

  await button(page, 'Manage').click();
  await button(page, 'Remove First').dblclick({ delay: 60 });
  await button(page, 'Add').click();
  await sees(page, /^The server isn't answering/);
  await button(page, 'Add Quiet time').dblclick({ delay: 60 });
  await button(page, 'Done').dblclick({ delay: 60 });
  await sees(page, '0 of 3 done');
  await expect.poll(() => todayTitles(member)).toEqual(['Second', 'Third', 'Quiet time']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger drags a challenge by its handle', async ({ page, world }) => {
    const member = await world.member();
    for (const title of ['First', 'Second']) await member.take(await world.challenge({ title }));
    await signIn(page, member);
    await button(page, 'Manage').click();
    await button(page, 'Drag First').tap({ trial: true });
    const { x, y } = (await button(page, 'Drag First').boundingBox())!;
    const screen = await page.context().newCDPSession(page);
    for (let moved = 0; moved <= 140; moved += 7)
      await screen.send('Input.dispatchTouchEvent', {
        type: moved ? 'touchMove' : 'touchStart',
        touchPoints: [{ x: x + 20, y: y + 20 + moved }],
      });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(() => todayTitles(member)).toEqual(['Second', 'First']);
  });
});
