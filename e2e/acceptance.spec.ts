import { button, expect, goOffline, logPages, openTab, signIn, test, text } from './support/fixtures.ts';

test('check 1: new user gets started', async ({ page, world }) => {
  await world.challenge();
  await signIn(page, await world.member());
  await expect(text(page, 'Join a community to add challenges')).toBeVisible();
  await button(page, 'Browse communities').click();
  await button(page, /^Page Turners/).click();
  await button(page, 'Join').click();
  await button(page, 'Add 1 challenge').click();
  await expect(text(page, '0 / 20 pages')).toBeVisible();
});

for (const { name, daysAgo, before, after } of [
  { name: 'check 3: streak continues', daysAgo: 1, before: '4 days', after: '5 days' },
  { name: 'check 4: streak resets after a gap', daysAgo: 2, before: '0 days', after: '1 day' },
]) {
  test(name, async ({ page, world }) => {
    world.clock.advanceDays(-3 - daysAgo);
    const member = await world.member();
    await member.take(await world.challenge({ xpReward: 5 }));
    for (const step of [1, 1, 1, daysAgo]) {
      await member.log('reading', 20);
      world.clock.advanceDays(step);
    }
    await signIn(page, member);
    await expect(text(page, before)).toBeVisible();
    await logPages(page, '20');
    await page.goBack();
    await expect(text(page, after)).toBeVisible();
  });
}

test('check 9: redemption blocked by balance', async ({ page, world }) => {
  await world.reward({ coinCost: 150 });
  await signIn(page, await world.member({ coins: 100 }));
  await openTab(page, 'Rewards');
  await button(page, /Coffee card/).click();
  await expect(button(page, 'Redeem')).toBeDisabled();
  await expect(text(page, '50 coins short')).toBeVisible();
});

test('check 10: rejected redemption is refunded', async ({ page, world }) => {
  const member = await world.member({ coins: 100 });
  await member.redeem(await world.reward());
  await signIn(page, await world.operator());
  await page.goto('/app/admin');
  await button(page, 'Reject').click();
  await page.getByLabel('Reason, shown to the member').fill('Not available in your country');
  await button(page, 'Reject and refund').click();
  await expect(text(page, 'No requests are waiting')).toBeVisible();
  expect(await member.me()).toMatchObject({ coins: 100 });
  expect((await member.call('GET /me/ledger')).items[0]).toMatchObject({ reason: 'refund', delta: 100 });
});

test('check 12: offline log syncs later', async ({ page, world }) => {
  const member = await world.member();
  await member.take(await world.challenge());
  await signIn(page, member);
  await goOffline(page);
  await logPages(page, '20');
  await expect(text(page, '20 / 20 pages')).toBeVisible();

  await page.goto('/app/today');
  await expect(text(page, '20 / 20 pages')).toBeVisible();
  await expect(text(page, '1 change waiting to sync: 20 pages')).toBeVisible();
  expect(await member.me()).toMatchObject({ coins: 0 });

  await page.context().setOffline(false);
  await expect(page.getByTestId('figure-Coins')).toContainText('10');
  expect((await member.today()).challenges).toMatchObject([{ value: 20, completed: true }]);
});
