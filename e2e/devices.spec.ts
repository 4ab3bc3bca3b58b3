import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { barcodeScene, cameraBrowser } from './support/camera.ts';
import {
  button,
  choice,
  chooseFile,
  confirm,
  expect,
  field,
  goOffline,
  openTab,
  sees,
  signIn,
  test,
  text,
} from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { mockModel } from '../backend/test/support/model.ts';
import { repsOf } from '../backend/test/support/poses.ts';

const METRES_A_DEGREE = 111_195;

/** Two taps on one spot, with time between them for another button to get there. */
async function doubleTap(page: Page, name: string) {
  await button(page, name).click({ trial: true });
  const { x, y, width, height } = (await button(page, name).boundingBox())!;
  for (let tap = 0; tap < 2; tap++) {
    await page.mouse.click(x + width * 0.75, y + height / 2);
    await page.waitForTimeout(200);
  }
}

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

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

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 0, longitude: 0, accuracy: 5 } });

  async function startRecording(page: Page, type: string) {
    await button(page, 'Add or log').click();
    await button(page, 'Run, walk or ride').click();
    await choice(page, type).click();
    await doubleTap(page, 'Start');
    await sees(page, `${type} · Recording`);
  }

  async function signOut(page: Page) {
    await page.goto('/app/today');
    await expect.poll(() => page.evaluate('watches.size')).toBe(1);
    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();
    await confirm(page, 'Sign out');
    await sees(page, 'Welcome back');
    await expect.poll(() => page.evaluate('watches.size')).toBe(0);
  }

  test('signing out stops location, and each account keeps its own recording', async ({ page, world }) => {
    await page.addInitScript(() => {
      const { geolocation } = navigator;
      const { watchPosition, clearWatch } = geolocation;
      const watches = new Set<number>();
      Object.assign(window, { watches });
      geolocation.watchPosition = (...given) => {
        const id = watchPosition.apply(geolocation, given);
        watches.add(id);
        return id;
      };
      geolocation.clearWatch = (id) => {
        watches.delete(id);
        clearWatch.call(geolocation, id);
      };
    });
    const [first, second] = [await world.member(), await world.member()];
    await signIn(page, first);
    await startRecording(page, 'Run');
    await signOut(page);
    await signIn(page, second);
    await startRecording(page, 'Ride');
    await signOut(page);
    await signIn(page, first);
    await button(page, 'Back to your recording').click();
    await sees(page, 'Run · Paused');
    expect(await page.evaluate('watches.size')).toBe(0);
  });

  test('losing the permission pauses the recording and says so', async ({ page, context, world }) => {
    await signIn(page, await world.member());
    await startRecording(page, 'Walk');
    await context.clearPermissions();
    await sees(page, 'Walk · Paused');
    await page.reload();
    await sees(page, /^Location is off or no longer allowed/);
    await inspect(page, 'location-lost');
    await context.grantPermissions(['geolocation']);
    await button(page, 'Resume').click();
    await sees(page, 'Walk · Recording');
    await expect(text(page, /^Location is off/)).toBeHidden();
    await doubleTap(page, 'Finish');
    await sees(page, /^Not saved: an activity needs/);
  });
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
  await member.take(
    await world.challenge({ title: 'Floor work', kind: 'pushups' }),
    await world.challenge({ title: '5,000 steps', kind: 'steps', goal: 5000 }),
  );
  const page = await (await film(''))();
  const body = `const poses = ${JSON.stringify(repsOf(10))}; onmessage = () => postMessage(poses.length > 1 ? poses.shift() : poses[0]);`;
  await page
    .context()
    .route('**/pose/worker.js', (route) => route.fulfill({ contentType: 'text/javascript', body }));
  await signIn(page, member);
  await button(page, 'Add or log').click();
  await expect(button(page, 'Add progress 5,000 steps')).toBeVisible();
  await inspect(page, 'plus');
  await button(page, 'Push-ups').click();
  await sees(page, '10 push-ups');
  await inspect(page, 'push-ups');
  await button(page, 'Finish').click();
  await sees(page, '10 / 20 reps');
  await expect
    .poll(async () => (await member.today()).challenges)
    .toMatchObject([{ value: 10 }, { value: 0 }]);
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

    const second = await scan();
    await sees(second, '200 kcal per 100 g');
    await expect(button(second, 'Correct the label')).toBeHidden();
    expect(strangers).toEqual([]);
  },
);

cameraTest(
  'the scanner shows its picture; a typed food outlasts a look at it, and must be possible',
  async ({ film, world }) => {
    const page = await (await film(''))();
    await signIn(page, await world.member());
    await page.goto('/app/food');
    await fill(page, { Name: 'Soup', Grams: '10', 'Calories (kcal)': '900' });
    await choice(page, 'Barcode').click();
    await button(page, 'Scan with the camera').click();
    await expect(page.locator('video')).toBeVisible();
    await inspect(page, 'scanner');

    await choice(page, 'Manual').click();
    await expect(page.locator('video')).toHaveCount(0);
    await button(page, 'Save').click();
    await sees(page, /^That weight is too little/);
  },
);

test('a label outlasts a look elsewhere, is corrected by its author, and is logged once', async ({
  page,
  world,
}) => {
  const member = await world.member();
  await signIn(page, member);
  await choice(page, 'Food').click();
  await button(page, 'Log food').click();
  await field(page, 'Name').fill('Half typed');
  await choice(page, 'Barcode').click();
  await field(page, 'Barcode digits').fill('96385074');
  await button(page, 'Look up').click();
  await fill(page, { 'Calories per 100 g': '4', Name: 'Muesli', 'Carbs per 100 g': '90' });
  await choice(page, 'Manual').click();
  await choice(page, 'Barcode').click();
  await button(page, 'Save product').click();
  await sees(page, /^Too few calories/);
  await field(page, 'Calories per 100 g').fill('460');
  await button(page, 'Save product').click();
  await button(page, 'Correct the label').click();
  await field(page, 'Calories per 100 g').fill('400');
  await inspect(page, 'correct');
  await button(page, 'Save product').click();
  await field(page, 'Grams').fill('20');
  await button(page, 'Use another barcode').click();
  await confirm(page, 'Discard');
  await button(page, 'Look up').click();
  await field(page, 'Grams').fill('50');
  await expect(page.getByTestId('figure-kcal')).toHaveText('200kcal');
  await inspect(page, 'portion');
  await button(page, 'Save').click();

  await confirm(page, 'Not now');
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await choice(page, 'Barcode').click();
  await expect(field(page, 'Barcode digits')).toHaveValue('');
  await choice(page, 'Manual').click();
  await fill(page, { Name: 'Milk', Grams: '100', 'Calories (kcal)': '60' });
  await doubleTap(page, 'Save');
  await sees(page, '100 g · 60 kcal');
  await inspect(page, 'foods');
  await expect
    .poll(async () => (await member.today()).foods)
    .toMatchObject([{ name: 'Muesli', kcal: 200 }, { name: 'Milk' }]);
});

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
    await choice(page, 'Barcode').click();
    await field(page, 'Barcode digits').fill('96385074');
    await button(page, 'Look up').click();
    await sees(page, /Choose Manual to log this food now/);
    await choice(page, 'Photo').click();
    await sees(page, /^This server has no model/);
    await fill(page, { Name: name, Grams: '300', 'Calories (kcal)': '150' });
    await button(page, 'Save').click();
  }
  await button(page, /^Cake/).click();
  await field(page, 'Grams').fill('1');
  await button(page, 'Delete').click();
  await inspect(page, 'food-delete');
  await confirm(page, 'Delete');
  await button(page, /^Soup/).click();
  await sees(page, 'Edit food');
  await fill(page, { 'Protein (g)': '8', Grams: '600' });
  await inspect(page, 'food-edit');
  await button(page, 'Save').click();
  await sees(page, /^4 changes waiting/);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await member.today()).foods)
    .toMatchObject([{ name: 'Soup', grams: 600, kcal: 300, proteinG: 8 }]);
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
  await chooseFile(page, 'Choose a picture', 'huge.png', Buffer.alloc(11 * 2 ** 20));
  await sees(page, /^That photo is over 10 MB/);
  await chooseFile(
    page,
    'Choose a picture',
    'meal.png',
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } })
      .png()
      .toBuffer(),
  );
  await field(page, 'Grams').clear();
  await field(page, 'Grams').pressSequentially('195');
  await choice(page, 'Manual').click();
  await choice(page, 'Photo').click();
  await expect(field(page, 'Calories (kcal)')).toHaveValue('90');
  await inspect(page, 'estimate');
  await doubleTap(page, 'Save');
  await sees(page, /^Estimate 2 of 2/);
  await button(page, 'Skip this one').click();
  await expect
    .poll(async () => (await member.today()).foods)
    .toMatchObject([{ name: 'Orange', grams: 195, kcal: 90, proteinG: 1.5, carbsG: 22.5, method: 'photo' }]);
});
