import { resolve } from 'node:path';

import { expect, test as base, type Page } from '@playwright/test';

import type { Member } from '../../backend/test/support/caller.ts';
import { createWorld, PASSWORD, type World } from '../../backend/test/support/world.ts';

// A zone in which it is about noon, so that no test runs across midnight by chance.
const hoursBehind = new Date().getUTCHours() - 12;
const timezone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;

/** Each test gets its own real server, with the built web app, on loopback. */
export const test = base.extend<{ world: World }>({
  timezoneId: timezone,
  world: async ({ timezoneId }, use) => {
    const world = await createWorld({
      start: new Date().toISOString(),
      timezone: timezoneId,
      env: { BILLING: 'local', LIVE_BETA: 'true' },
      webRoot: resolve('dist/web'),
    });
    await world.app.listen({ host: '127.0.0.1', port: 0 });
    await use(world);
    const failures = world.auditFailures();
    await world.close();
    expect(failures).toEqual([]);
  },
  baseURL: ({ world }, use) => use(world.app.listeningOrigin),
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true }).last();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function signIn(page: Page, { email }: Member) {
  await page.goto('/app/');
  await page.getByLabel('Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByTestId('figure-XP')).toBeVisible();
}

export async function logPages(page: Page, pages: string) {
  await button(page, /^Twenty pages/).click();
  await page.getByLabel('Add pages').fill(pages);
  await button(page, 'Log').click();
}

export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export const isStored = (page: Page, words: string) =>
  page.waitForFunction((wanted) => JSON.stringify(localStorage).includes(wanted), words);

export const choice = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).last();
export const tick = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true }).last();
export const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
export const sees = (page: Page, words: string | RegExp) => expect(text(page, words)).toBeVisible();
export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function chooseFile(page: Page, trigger: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, trigger).click();
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: name.endsWith('.png') ? 'image/png' : 'text/csv' });
}

export { expect };
