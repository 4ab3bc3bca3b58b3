import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { barcodeScene, cameraBrowser } from './support/camera.ts';
import {
  button,
  choice,
  chooseFile,
  expect,
  field,
  goOffline,
  sees,
  signIn,
  test,
  text,
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { mockModel } from '../backend/test/support/model.ts';
import { repsOf } from '../backend/test/support/poses.ts';

const METRES_A_DEGREE = 111_195;

test('check 5: a 2 km walk is saved within 5%, through a pause, a restart and an outage', async ({
  page,
  context,
  world,
}) => {
  const member = await world.member();
  await member.take(await world.challenge({ title: 'Short walk', kind: 'walk', goal: 1.5 }));
  await page.clock.install();
  await signIn(page, member);
  await button(page, /Short walk/).click();
  await button(page, 'Start tracking').click();
  await sees(page, 'Location is needed for this');
  await inspect(page, 'no-location');

  let [north, east] = [0, 0];
  const moveBy = async (up: number, across: number, accuracy = 5) => {
    await page.clock.fastForward(60_000);
    await context.setGeolocation({
      latitude: (north += up) / METRES_A_DEGREE,
      longitude: (east += across) / METRES_A_DEGREE,
      accuracy,
    });
    await page.waitForTimeout(150);
  };
  await context.grantPermissions(['geolocation']);
  await moveBy(0, 0);
  await page.reload();
  await button(page, 'Start').click();
  await expect(page.getByText(/Waiting for a GPS/)).toBeHidden();
  await button(page, 'Finish').click();
  await sees(page, /^Not saved: an activity needs/);
  await page.reload();
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(page.getByText(/Waiting for a GPS/)).toBeHidden();
  for (let leg = 0; leg < 4; leg++) await moveBy(200, leg % 2 ? 150 : -150);
  await button(page, 'Pause').click();
  await moveBy(0, 900);
  await button(page, 'Resume').click();
  await moveBy(0, 0, 4);

  await goOffline(page);
  await page.goto('/app/today');
  await button(page, 'Back to your recording').click();
  await moveBy(0, 300, 80);
  await sees(page, /^The GPS signal is too vague/);
  await moveBy(-250, -300);
  for (let leg = 0; leg < 3; leg++) await moveBy(-250, 0);
  await inspect(page, 'tracking');
  await button(page, 'Finish').click();
  await sees(page, 'Walk saved');
  await context.setOffline(false);
  await expect.poll(async () => (await member.today()).challenges[0]!.value).toBeCloseTo(2, 1);
});

const cameraTest = test.extend<{ film: (scene: string) => Promise<() => Promise<Page>> }>({
  film: async ({ launchOptions, baseURL, timezoneId, viewport }, use, { outputDir }) => {
    const browsers: { close(): Promise<void> }[] = [];
    await use(async (scene) => {
      const browser = await cameraBrowser(launchOptions, outputDir, scene);
      browsers.push(browser);
      return () =>
        browser.newPage({ baseURL, timezoneId, viewport, permissions: ['camera'], serviceWorkers: 'block' });
    });
    for (const browser of browsers) await browser.close();
  },
});

cameraTest('check 6: ten push-ups are counted and added', async ({ film, world }) => {
  const member = await world.member();
  await member.take(await world.challenge({ title: 'Floor work', kind: 'pushups' }));
  const page = await (await film(''))();
  const body = `const poses = ${JSON.stringify(repsOf(10))}; onmessage = () => postMessage(poses.length > 1 ? poses.shift() : poses[0]);`;
  await page
    .context()
    .route('**/pose/worker.js', (route) => route.fulfill({ contentType: 'text/javascript', body }));
  await signIn(page, member);
  await button(page, 'Add or log').click();
  await inspect(page, 'plus');
  await button(page, 'Push-ups').click();
  await sees(page, '10 push-ups');
  await inspect(page, 'push-ups');
  await button(page, 'Finish').click();
  await sees(page, '10 / 20 reps');
  await expect.poll(async () => (await member.today()).challenges).toMatchObject([{ value: 10 }]);
});

cameraTest(
  'the real pose model loads, and asks to step back from an empty scene',
  async ({ film, world }) => {
    const page = await (await film(''))();
    await signIn(page, await world.member());
    await page.goto('/app/push-ups');
    await expect(text(page, 'Step back so your whole upper body is visible')).toBeVisible({
      timeout: 40_000,
    });
  },
);

cameraTest(
  'check 7: an unknown barcode is added, and the next member sees it filled in',
  async ({ film, world, baseURL }) => {
    const newPage = await film(barcodeScene('042100005264'));
    const strangers: string[] = [];
    async function scan() {
      const page = await newPage();
      page.on(
        'request',
        (request) =>
          request.url().startsWith('http') &&
          !request.url().startsWith(baseURL!) &&
          strangers.push(request.url()),
      );
      await signIn(page, await world.member());
      await page.goto('/app/food');
      await choice(page, 'Barcode').click();
      await button(page, 'Scan with the camera').click();
      return page;
    }

    const first = await scan();
    await field(first, 'Name').fill('Oat bar');
    await field(first, 'Calories per 100 g').fill('200');
    await inspect(first, 'product');
    await button(first, 'Save product').click();
    await field(first, 'Grams').fill('1,2,3');
    await button(first, 'Save').click();
    await sees(first, 'Enter a number, such as 20');
    await field(first, 'Grams').fill('93,5');
    await button(first, 'Save').click();
    await sees(first, '93.5 g · 187 kcal');
    await inspect(first, 'food');
    await button(first, /^Oat bar/).click();
    await field(first, 'Grams').fill('200');
    await button(first, 'Save').click();
    await sees(first, '200 g · 400 kcal');

    await sees(await scan(), '200 kcal per 100 g');
    expect(strangers).toEqual([]);
  },
);

cameraTest(
  'the scanner shows its picture; a typed food outlasts a look at it, and must be possible',
  async ({ film, world }) => {
    const page = await (await film(''))();
    await signIn(page, await world.member());
    await page.goto('/app/food');
    for (const [label, value] of Object.entries({ Name: 'Soup', Grams: '10', 'Calories (kcal)': '900' }))
      await field(page, label).fill(value);
    await choice(page, 'Barcode').click();
    await button(page, 'Scan with the camera').click();
    await expect(page.locator('video')).toBeVisible();
    await inspect(page, 'scanner');

    await choice(page, 'Manual').click();
    await button(page, 'Save').click();
    await sees(page, /^That weight is too little/);
  },
);

test('offline, foods are added, edited and deleted; with no model, a photo opens the form', async ({
  page,
  world,
}) => {
  const member = await world.member();
  await signIn(page, member);
  await choice(page, 'Food').click();
  await inspect(page, 'food-empty');
  await goOffline(page);
  for (const name of ['Soup', 'Cake']) {
    await button(page, 'Log food').click();
    await choice(page, 'Photo').click();
    await sees(page, /^This server has no model/);
    for (const [label, value] of [
      ['Name', name],
      ['Grams', '300'],
      ['Calories (kcal)', '150'],
    ])
      await field(page, label!).fill(value!);
    await button(page, 'Save').click();
  }
  await button(page, /^Cake/).click();
  await button(page, 'Delete').click();
  await button(page, /^Soup/).click();
  await field(page, 'Protein (g)').fill('8');
  await button(page, 'Save').click();
  await sees(page, /^4 changes waiting/);
  await page.context().setOffline(false);
  await expect.poll(async () => (await member.today()).foods).toMatchObject([{ name: 'Soup', proteinG: 8 }]);
});

test('a photo estimate is saved only when confirmed', async ({ page, world }) => {
  const item = { grams: 130, kcal: 60, proteinG: 1, carbsG: 15, fatG: 0 };
  Object.assign(
    world.runtime.settings,
    (
      await mockModel(
        JSON.stringify({
          items: [
            { ...item, name: 'Orange' },
            { ...item, name: 'Plate' },
          ],
        }),
      )
    ).env,
  );
  const member = await world.member();
  await signIn(page, member);
  await page.goto('/app/food');
  await choice(page, 'Photo').click();
  await button(page, 'I understand').click();
  await chooseFile(
    page,
    'Choose a picture',
    'meal.png',
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } })
      .png()
      .toBuffer(),
  );
  await field(page, 'Grams').fill('150');
  await inspect(page, 'estimate');
  await button(page, 'Save').click();
  await sees(page, /^Estimate 2 of 2/);
  await button(page, 'Skip this one').click();
  await expect
    .poll(async () => (await member.today()).foods)
    .toMatchObject([{ name: 'Orange', grams: 150, method: 'photo' }]);
});
