import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const CONTROLS =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';

/**
 * Holds the screen on show to the quality floor: no serious axe finding, and thumb-sized controls.
 * With `SCREENSHOTS` set to a folder, it also saves a picture there.
 */
export async function inspect(page: Page, name: string) {
  // Lets sheets and bars finish moving.
  await page.waitForTimeout(450);
  if (process.env.SCREENSHOTS) await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });

  await page.evaluate(axe.source);
  const faults = await page.evaluate(async (selector) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      resultTypes: ['violations'],
    });
    const small = [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (control) =>
        control.offsetWidth > 0 &&
        !control.closest('[aria-hidden=true]') &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    );
    return [
      ...violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
      ...small.map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
    ];
  }, CONTROLS);
  expect.soft(faults, name).toEqual([]);
}
