import {
  button,
  expect,
  goOffline,
  isStored,
  logPages,
  openTab,
  sees,
  signIn,
  test,
  text,
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';

test('long outage: five 500s and a restart, and the log waits throughout and is saved once', async ({
  page,
  world,
}) => {
  const member = await world.member();
  await member.take(await world.challenge({ goal: 40 }));
  await signIn(page, member);
  let failures = 0;
  await page.context().route('**/progress', (route) => route.fulfill({ status: 500 }).then(() => failures++));
  await logPages(page, '20');
  while (failures < 5) {
    await expect(text(page, '1 change waiting to sync: 20 pages')).toBeVisible();
    await expect(text(page, '20 / 40 pages')).toBeVisible();
    await page.reload();
  }
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await expect.poll(async () => (await member.today()).logs).toMatchObject([{ value: 20 }]);
  await expect(page.getByText(/waiting to sync/)).toHaveCount(0);
  await expect(text(page, '20 / 40 pages')).toBeVisible();
});

test('second tap: after a lost reply, redeeming again charges once', async ({ page, world }) => {
  const member = await world.member({ coins: 30 });
  await world.reward({ coinCost: 15 });
  await signIn(page, member);
  await openTab(page, 'Rewards');
  await button(page, /Coffee card/).click();
  await button(page, 'Redeem').click();
  let lost = false;
  await page.context().route('**/redemptions', async (route) => {
    if (lost || route.request().method() !== 'POST') return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Redeem' });
  await confirm.click();
  await expect(text(page, /^No answer came/)).toBeVisible();
  await confirm.click();
  await expect(text(page, 'Pending')).toBeVisible();
  expect(await member.me()).toMatchObject({ coins: 15 });
});

test('offline, redeeming says so, and a write that is later refused is dropped with its reason', async ({
  page,
  world,
}) => {
  const member = await world.member({ coins: 100 });
  const { communityId } = await world.challenge();
  await member.join(communityId);
  await world.reward();
  await signIn(page, member);
  await openTab(page, 'Rewards');
  await sees(page, 'Ready');
  await openTab(page, 'Communities');
  await button(page, /^Page Turners/).click();
  await expect(button(page, 'Add Twenty pages')).toBeVisible();
  await goOffline(page);
  await button(page, 'Add Twenty pages').click();
  await page.goBack();
  await openTab(page, 'Rewards');
  await button(page, /Coffee card/).click();
  await expect(button(page, 'Redeem')).toBeDisabled();
  await expect(text(page, 'Offline')).toBeVisible();
  await page.goBack();

  await member.call('DELETE /communities/:id/membership', { params: { id: communityId } });
  await page.context().setOffline(false);
  await expect(text(page, 'Not saved: Add Twenty pages. Join this community first.')).toBeVisible();
  await openTab(page, 'Today');
  await expect(button(page, /Twenty pages/)).toBeHidden();
});

test('failing lists say so, and no trace of a failure outlasts a restart', async ({ page, world }) => {
  await world.reward();
  await signIn(page, await world.member());
  await page.goto('/app/rewards');
  await isStored(page, 'Coffee card');
  await page.route(/\/(rewards|challenges(\/suggested)?)(\?|$)/, (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.fulfill({ status: 500 }),
  );
  await page.goto('/app/add');
  await sees(page, "That didn't load");
  await inspect(page, 'picker-failing');
  await page.goto('/app/rewards');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspect(page, 'catalog-failing');

  await page.unrouteAll();
  await goOffline(page);
  await page.reload();
  await sees(page, 'Coffee card');
  await expect(page.getByRole('alert')).toBeHidden();
  await inspect(page, 'catalog-offline');
});

test('a log that the device cannot store is reported, and stays in its field', async ({ page, world }) => {
  const member = await world.member();
  await member.take(await world.challenge());
  await signIn(page, member);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await logPages(page, '7');

  await sees(page, /^Not saved: 7 pages. This device could not store it/);
  await expect(page.getByLabel('Add pages')).toHaveValue('7');
});
