import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const CONTROLS =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';
const SQUEEZES = [
  { name: 'narrow', width: 320, textScale: 1 },
  { name: 'large', width: 390, textScale: 1.5 },
];

async function accessFaults(selector: string) {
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
}

/** A browser draws a string that is outside any `Text`, even a space. A phone reports an error. */
function bareText() {
  return [...document.querySelectorAll('div, button')]
    .filter((element) => !element.closest('[dir=auto]'))
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text && node.data !== ''))
    .map((node) => `outside Text: "${node.textContent}"`);
}

/** A phone's text-size setting has no twin in a browser, so this gives every text size in use a larger one. */
function largeTextRules(scale: number) {
  const rules = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule);
  const sources = [
    ...rules.map(({ selectorText, style }) => ({ style, selector: () => selectorText })),
    ...[...document.querySelectorAll<HTMLElement>('[dir=auto]')]
      .filter(({ style }) => !style.fontFamily.includes('ionicons'))
      .map(({ style }) => ({
        style,
        selector: (declaration: string) => `[style*="${declaration}"]:not([style*=ionicons])`,
      })),
  ];
  return sources
    .flatMap(({ style, selector }) =>
      ['font-size', 'line-height'].flatMap((name) => {
        const value = style.getPropertyValue(name);
        return value.endsWith('px')
          ? `${selector(`${name}: ${value}`)} { ${name}: ${parseFloat(value) * scale}px !important }`
          : [];
      }),
    )
    .join('\n');
}

/** Text that runs off the screen or out of its box, unless it is meant to scroll sideways. */
function spilledText() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
    .filter((text) => {
      if (
        text.offsetWidth === 0 ||
        getComputedStyle(text).position === 'absolute' ||
        text.closest('[aria-hidden=true], [inert]') ||
        scrollsSideways(text)
      )
        return false;
      const [box, holder] = [text.getBoundingClientRect(), text.parentElement!.getBoundingClientRect()];
      return (
        box.left < -1 || box.right > Math.min(innerWidth, holder.right) + 1 || box.bottom > holder.bottom + 1
      );
    })
    .map((text) => `spills: ${text.textContent}`);
}

/**
 * Holds the screen on show to the quality floor: no serious axe finding, thumb-sized controls, and text that
 * stays in place on a small phone and at a large size. With `SCREENSHOTS` set to a folder, it saves pictures there.
 */
export async function inspect(page: Page, name: string) {
  const photograph = (file: string) =>
    process.env.SCREENSHOTS && page.screenshot({ path: join(process.env.SCREENSHOTS, `${file}.png`) });
  // Lets sheets and bars finish moving.
  await page.waitForTimeout(450);
  await photograph(name);
  await page.evaluate(axe.source);
  expect.soft(await page.evaluate(accessFaults, CONTROLS), name).toEqual([]);
  expect.soft(await page.evaluate(bareText), name).toEqual([]);

  const viewport = page.viewportSize()!;
  for (const { name: squeeze, width, textScale } of SQUEEZES) {
    await page.setViewportSize({ ...viewport, width });
    const sheet = await page.addStyleTag({ content: await page.evaluate(largeTextRules, textScale) });
    await expect.soft
      .poll(() => page.evaluate(spilledText), { message: `${name}, ${squeeze}`, timeout: 2000 })
      .toEqual([]);
    await photograph(`${name}-${squeeze}`);
    await sheet.evaluate((element: Element) => element.remove());
  }
  await page.setViewportSize(viewport);
}
