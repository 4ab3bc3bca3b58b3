import { button, expect, sees, signIn, test } from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';

test('the screens that no other test inspects meet the floor', async ({ page, world }) => {
  await page.goto('/app/sign-up');
  await inspect(page, 'sign-up');
  await signIn(page, await world.operator());
  for (const path of ['permissions', 'privacy', 'password', 'track', 'admin/accounts']) {
    await page.goto(`/app/${path}`);
    await expect(button(page, 'Back')).toBeVisible();
    await inspect(page, path.replace('/', '-'));
  }
});

test('with reduced motion, bars and sheets do not move', async ({ page, world }) => {
  const member = await world.member();
  await member.take(await world.challenge());
  const moving = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('*')]
        .filter((element) => {
          const { transitionDuration, animationDuration } = getComputedStyle(element);
          return (
            element.clientHeight > 0 && parseFloat(transitionDuration) + parseFloat(animationDuration) > 0
          );
        })
        .map(({ outerHTML }) => outerHTML.slice(0, 300)),
    );
  await signIn(page, member);
  expect(await moving()).not.toEqual([]);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await button(page, 'Add or log').click();
  await sees(page, 'Log food');
  expect(await moving()).toEqual([]);
});
